import type { Language } from '../locale';

/** Typical for system voices at their normal speed, counting spaces and punctuation. */
const CHARACTERS_PER_SEC: Record<Language, number> = { en: 15, ko: 7, ja: 6 };
const SENTENCE_PAUSE_SEC = 0.5;

const SENTENCE_PATTERN = /\S.*?(?:[。！？]+[」』]?|[.!?]+["”’]?(?=\s)|$)/gm;

/** Splits at sentence-final punctuation and at line ends. Abbreviations are not detected. */
export function splitSentences(text: string): string[] {
  return text.match(SENTENCE_PATTERN) ?? [];
}

export function estimateSpeechDurationSec(sentence: string, language: Language): number {
  return sentence.length / CHARACTERS_PER_SEC[language] + SENTENCE_PAUSE_SEC;
}
