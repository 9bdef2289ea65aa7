import { computeDistanceM, type LatLon } from '../geo';
import { getHangulInitials, toSearchWords, transliterateJapanese } from './normalize';
import { PrefixIndex, type Posting } from './prefix-index';

/** Longer queries are truncated. */
export const MAX_QUERY_LENGTH = 100;

// An item's score is the sum of its match score, its fame and its proximity.
const NAME_START_MATCH_SCORE = 1;
const LATER_WORD_MATCH_SCORE = 0;
/** Added when the query reaches the end of the name. */
const COMPLETE_MATCH_BONUS = 0.8;
const SEPARATE_WORDS_MATCH_SCORE = -0.5;
const TYPO_MATCH_SCORE = -5;
/** The score lost each time the fame rank grows tenfold. */
const FAME_SCORE_PER_DECADE = 1.2;
/** Flattens the differences among the most famous items. */
const FAME_RANK_OFFSET = 100;
const MAX_PROXIMITY_SCORE = 1.5;
/** The proximity score halves at this distance. */
const PROXIMITY_SCALE_M = 40_000;

const MIN_TYPO_QUERY_LENGTH = 4;
/** Typos are considered only when the query has fewer matches than this. */
const SUFFICIENT_MATCH_COUNT = 3;
const HANGUL_INITIALS_PATTERN = /^[ㄱ-ㅎ]+$/;

/** Words that users add or omit freely: "Mt Fuji" must find "Fujisan". */
const GENERIC_WORDS = new Set([
  'mount',
  'mt',
  'mountain',
  'peak',
  'mont',
  'monte',
  'pic',
  'pico',
  'cerro',
  'the',
  'de',
  'del',
  'di',
  'la',
]);

export interface SearchOptions {
  maxCount: number;
  /** Items near this position rank higher. */
  origin: LatLon | null;
}

/** The match score of each matching item, by item index. */
type MatchScores = Map<number, number>;

/** An in-memory name index for search as you type. */
export class SearchIndex<Item extends LatLon> {
  private readonly items: Item[] = [];
  private readonly prefixIndex = new PrefixIndex();
  private readonly getNames: (item: Item) => readonly string[];

  constructor(getNames: (item: Item) => readonly string[]) {
    this.getNames = getNames;
  }

  /** Items must be added in descending order of fame. */
  addItems(items: readonly Item[]): void {
    for (const item of items) {
      const itemIndex = this.items.push(item) - 1;
      this.getNames(item).forEach((name, nameIndex, names) => {
        if (names.indexOf(name) === nameIndex) this.addName(name, itemIndex);
      });
    }
  }

  /** Returns the best matches, best first. */
  findItems(query: string, options: SearchOptions): Item[] {
    const text = query.slice(0, MAX_QUERY_LENGTH).normalize('NFC');
    const words = toSearchWords(text);
    const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));

    const scores: MatchScores = new Map();
    if (words.length > 1) this.matchEveryWord(specificWords, scores);
    this.matchText(text, scores);
    if (scores.size === 0 && specificWords.length < words.length) {
      this.matchText(specificWords.join(' '), scores);
    }
    return this.rankMatches(scores, options);
  }

  /** Adds the text from each word to the end, without spaces: `montblanc` and `blanc`. */
  private addName(name: string, itemIndex: number): void {
    const words = toSearchWords(name);
    const firstSpecificIndex = words.findIndex((word) => !GENERIC_WORDS.has(word));
    words.forEach((word, wordIndex) => {
      const isNameStart = wordIndex === 0 || wordIndex === firstSpecificIndex;
      if (!isNameStart && GENERIC_WORDS.has(word)) return;
      const score = isNameStart ? NAME_START_MATCH_SCORE : LATER_WORD_MATCH_SCORE;
      this.prefixIndex.addPosting({ key: words.slice(wordIndex).join(''), itemIndex, score });
    });
    const initials = getHangulInitials(name);
    if (initials.length > 1) {
      this.prefixIndex.addPosting({ key: initials, itemIndex, score: NAME_START_MATCH_SCORE });
    }
  }

  private matchText(text: string, scores: MatchScores): void {
    const key = toSearchWords(text).join('');
    if (key === '') return;
    this.matchPrefix(key, scores);
    const transliteratedKey = toSearchWords(transliterateJapanese(text)).join('');
    if (transliteratedKey !== key && transliteratedKey.length > 1) {
      this.matchPrefix(transliteratedKey, scores);
    }
    if (scores.size < SUFFICIENT_MATCH_COUNT) this.matchWithTypo(key, scores);
  }

  private matchPrefix(prefix: string, scores: MatchScores): void {
    for (const { key, itemIndex, score } of this.prefixIndex.findByPrefix(prefix)) {
      const matchScore = key.length === prefix.length ? score + COMPLETE_MATCH_BONUS : score;
      if (matchScore > (scores.get(itemIndex) ?? -Infinity)) scores.set(itemIndex, matchScore);
    }
  }

  /** Matches the items that have every word, in any order and in any of their names. */
  private matchEveryWord(words: readonly string[], scores: MatchScores): void {
    const [firstWord, ...otherWords] = words;
    if (firstWord === undefined) return;
    let postings = this.prefixIndex.findByPrefix(firstWord);
    for (const word of otherWords) {
      if (postings.length === 0) return;
      const itemIndexes = new Set(postings.map(({ itemIndex }) => itemIndex));
      postings = this.prefixIndex
        .findByPrefix(word)
        .filter(({ itemIndex }) => itemIndexes.has(itemIndex));
    }
    addMissingScores(scores, postings, SEPARATE_WORDS_MATCH_SCORE);
  }

  private matchWithTypo(key: string, scores: MatchScores): void {
    if (key.length < MIN_TYPO_QUERY_LENGTH || HANGUL_INITIALS_PATTERN.test(key)) return;
    addMissingScores(scores, this.prefixIndex.findByApproximatePrefix(key), TYPO_MATCH_SCORE);
  }

  /** Keeps a sorted list of `maxCount` results, because one letter can match 20,000 items. */
  private rankMatches(scores: MatchScores, { maxCount, origin }: SearchOptions): Item[] {
    const results: { item: Item; score: number }[] = [];
    let minScore = -Infinity;
    scores.forEach((matchScore, itemIndex) => {
      const item = this.items[itemIndex];
      const baseScore =
        matchScore - FAME_SCORE_PER_DECADE * Math.log10(itemIndex + FAME_RANK_OFFSET);
      if (item === undefined || baseScore + MAX_PROXIMITY_SCORE <= minScore) return;
      const score = baseScore + (origin === null ? 0 : computeProximityScore(origin, item));
      if (score <= minScore) return;
      const insertionIndex = results.findIndex((result) => result.score < score);
      results.splice(insertionIndex === -1 ? results.length : insertionIndex, 0, { item, score });
      if (results.length > maxCount) results.pop();
      minScore = results[maxCount - 1]?.score ?? -Infinity;
    });
    return results.map(({ item }) => item);
  }
}

function addMissingScores(scores: MatchScores, postings: readonly Posting[], score: number): void {
  for (const { itemIndex } of postings) {
    if (!scores.has(itemIndex)) scores.set(itemIndex, score);
  }
}

function computeProximityScore(origin: LatLon, position: LatLon): number {
  return MAX_PROXIMITY_SCORE / (1 + computeDistanceM(origin, position) / PROXIMITY_SCALE_M);
}
