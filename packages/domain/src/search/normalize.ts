import { disassemble } from 'es-hangul';
import { toHiragana, toRomaji } from 'wanakana';

const NON_ASCII_WORD_PATTERN = /[^a-z0-9 ]/g;
const HANGUL_PATTERN = /[가-힣ㄱ-ㅣ]/;
const HANGUL_SYLLABLES_PATTERN = /[가-힣]/g;
const KANA_PATTERN = /[ぁ-ゖァ-ヶ]/;
const IDEOGRAPH_PATTERN = /[\u3400-\u9fff]/;
/** Latin diacritics and the kana voicing marks, so that たけ also matches だけ. */
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]|\u3099|\u309a/g;
const SEPARATORS_PATTERN = /[\s!-/:-@[-`{-~·\u2010-\u206f\u3001-\u3004\u3008-\u301f・]/g;

/** Characters whose search form Unicode decomposition does not give. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ʻ: '',
  ー: '',
  ｰ: '',
  // 槍ヶ岳 and 槍ケ岳 are spellings of one name.
  ヶ: 'け',
};

// The catalog has a few thousand distinct characters, and the libraries are slow per call.
const foldedCharacterCache = new Map(Object.entries(REPLACEMENTS));

function computeFoldedCharacter(character: string): string {
  // Jamo in typing order make an unfinished syllable a prefix: 북하 of 북한, 돕 of 도봉.
  if (HANGUL_PATTERN.test(character)) return disassemble(character);
  // Ideographs are written without spaces, so each one starts a word.
  if (IDEOGRAPH_PATTERN.test(character)) return ` ${character}`;
  const baseText = character
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS_PATTERN, '')
    .replace(SEPARATORS_PATTERN, ' ');
  return KANA_PATTERN.test(baseText) ? toHiragana(baseText) : baseText;
}

function foldCharacter(character: string): string {
  let foldedText = foldedCharacterCache.get(character);
  if (foldedText === undefined) {
    foldedText = computeFoldedCharacter(character);
    foldedCharacterCache.set(character, foldedText);
  }
  return foldedText;
}

/** Splits `text` into lowercase words without accents, with Hangul as jamo and kana as hiragana. */
export function toSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(NON_ASCII_WORD_PATTERN, foldCharacter)
    .split(' ')
    .filter(Boolean);
}

/** Returns the initial consonant of each Hangul syllable: ㅂㅎㅅ for 북한산. */
export function getHangulInitials(text: string): string {
  const syllables = text.match(HANGUL_SYLLABLES_PATTERN);
  return syllables?.map((syllable) => foldCharacter(syllable)[0]).join('') ?? '';
}

/** Converts kana to romaji, and romaji to hiragana without its unfinished last syllable. */
export function transliterateJapanese(text: string): string {
  return KANA_PATTERN.test(text) ? toRomaji(text) : toHiragana(text).replace(/[a-z]{1,2}$/, '');
}
