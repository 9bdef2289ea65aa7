import { pronounceWord, type Syllable } from './pronunciation';

const LATIN_BY_ONSET: Record<string, string> = {
  ㄱ: 'g',
  ㄲ: 'kk',
  ㄴ: 'n',
  ㄷ: 'd',
  ㄸ: 'tt',
  ㄹ: 'r',
  ㅁ: 'm',
  ㅂ: 'b',
  ㅃ: 'pp',
  ㅅ: 's',
  ㅆ: 'ss',
  ㅇ: '',
  ㅈ: 'j',
  ㅉ: 'jj',
  ㅊ: 'ch',
  ㅋ: 'k',
  ㅌ: 't',
  ㅍ: 'p',
  ㅎ: 'h',
};

const LATIN_BY_VOWEL: Record<string, string> = {
  ㅏ: 'a',
  ㅐ: 'ae',
  ㅑ: 'ya',
  ㅒ: 'yae',
  ㅓ: 'eo',
  ㅔ: 'e',
  ㅕ: 'yeo',
  ㅖ: 'ye',
  ㅗ: 'o',
  ㅗㅏ: 'wa',
  ㅗㅐ: 'wae',
  ㅗㅣ: 'oe',
  ㅛ: 'yo',
  ㅜ: 'u',
  ㅜㅓ: 'wo',
  ㅜㅔ: 'we',
  ㅜㅣ: 'wi',
  ㅠ: 'yu',
  ㅡ: 'eu',
  ㅡㅣ: 'ui',
  ㅣ: 'i',
};

const LATIN_BY_CODA: Record<string, string> = {
  '': '',
  ㄱ: 'k',
  ㄴ: 'n',
  ㄷ: 't',
  ㄹ: 'l',
  ㅁ: 'm',
  ㅂ: 'p',
  ㅇ: 'ng',
};

function romanizeSyllable({ onset, vowel, coda }: Syllable): string {
  return LATIN_BY_ONSET[onset]! + LATIN_BY_VOWEL[vowel]! + LATIN_BY_CODA[coda]!;
}

/** Returns the capitalized Revised Romanization of `word`, which is all Hangul. */
export function romanizeWord(word: string): string {
  const text = pronounceWord(word).map(romanizeSyllable).join('').replace(/lr/g, 'll');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
