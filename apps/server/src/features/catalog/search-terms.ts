import type { NamedEntity } from '@hiking/domain/locale';
import { toSearchWords } from '@hiking/domain/search';

const MAX_TERM_LENGTH = 40;

function joinWords(words: string[]): string {
  return [...words.join('')].slice(0, MAX_TERM_LENGTH).join('');
}

/** Spaces are removed because Korean spacing varies: 북한산 둘레길, 북한산둘레길. */
export function toSearchPrefix(text: string): string {
  return joinWords(toSearchWords(text));
}

/** Returns, for each word of each name, the rest of the name from that word on. */
export function listSearchTerms({ name, names }: NamedEntity): string[] {
  const terms = [name, ...Object.values(names)]
    .map(toSearchWords)
    .flatMap((words) => words.map((_word, wordIndex) => joinWords(words.slice(wordIndex))));
  return [...new Set(terms)];
}
