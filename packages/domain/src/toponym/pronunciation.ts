import { disassembleCompleteCharacter } from 'es-hangul';

/** The jamo of one syllable. A diphthong or a cluster has two, and `coda` may be empty. */
export interface Syllable {
  onset: string;
  vowel: string;
  coda: string;
}

export const SILENT_ONSET = 'ㅇ';

/** Every written coda is pronounced as one of ㄱ, ㄴ, ㄷ, ㄹ, ㅁ, ㅂ and ㅇ. */
const SOUND_BY_CODA: Record<string, string> = {
  ㄲ: 'ㄱ',
  ㅋ: 'ㄱ',
  ㄱㅅ: 'ㄱ',
  ㄹㄱ: 'ㄱ',
  ㄴㅈ: 'ㄴ',
  ㄴㅎ: 'ㄴ',
  ㅅ: 'ㄷ',
  ㅆ: 'ㄷ',
  ㅈ: 'ㄷ',
  ㅊ: 'ㄷ',
  ㅌ: 'ㄷ',
  ㅎ: 'ㄷ',
  ㄹㅂ: 'ㄹ',
  ㄹㅅ: 'ㄹ',
  ㄹㅌ: 'ㄹ',
  ㄹㅎ: 'ㄹ',
  ㄹㅁ: 'ㅁ',
  ㅍ: 'ㅂ',
  ㅂㅅ: 'ㅂ',
  ㄹㅍ: 'ㅂ',
};

const NASAL_BY_STOP: Record<string, string> = { ㄱ: 'ㅇ', ㄷ: 'ㄴ', ㅂ: 'ㅁ' };
const PALATAL_BY_STOP: Record<string, string> = { ㄷ: 'ㅈ', ㅌ: 'ㅊ' };

/** In a toponym these start a suffix (높은, 곶이). Any other vowel starts a word (섯알오름). */
const SUFFIX_VOWELS = ['ㅡ', 'ㅣ'];

function parseSyllable(character: string): Syllable {
  const { choseong, jungseong, jongseong } = disassembleCompleteCharacter(character)!;
  return { onset: choseong, vowel: jungseong, coda: jongseong };
}

function neutralizeCoda(syllable: Syllable): void {
  syllable.coda = SOUND_BY_CODA[syllable.coda] ?? syllable.coda;
}

/** Moves the last consonant of `syllable` to `next` when that starts with a vowel: 설악 is 서락. */
function linkCoda(syllable: Syllable, next: Syllable): void {
  if (next.onset !== SILENT_ONSET || syllable.coda === 'ㅇ') return;
  syllable.coda = syllable.coda.replace('ㅎ', '');
  if (syllable.coda === '') return;
  if (!SUFFIX_VOWELS.includes(next.vowel)) neutralizeCoda(syllable);

  const consonant = syllable.coda.slice(-1);
  next.onset = next.vowel === 'ㅣ' ? (PALATAL_BY_STOP[consonant] ?? consonant) : consonant;
  syllable.coda = syllable.coda.slice(0, -1);
}

/** Applies lateralization (한라 is 할라) and nasalization (속리 is 송니). */
function assimilateConsonants(syllable: Syllable, next: Syllable): void {
  if (syllable.coda === '') return;
  if (['ㄴㄹ', 'ㄹㄴ', 'ㄹㄹ'].includes(syllable.coda + next.onset)) {
    syllable.coda = 'ㄹ';
    next.onset = 'ㄹ';
  } else if (['ㄴ', 'ㄹ', 'ㅁ'].includes(next.onset)) {
    syllable.coda = NASAL_BY_STOP[syllable.coda] ?? syllable.coda;
    if (next.onset === 'ㄹ') next.onset = 'ㄴ';
  }
}

/**
 * Returns the syllables of `word`, which is all Hangul, after the sound changes of proper nouns.
 * es-hangul's `standardizePronunciation` treats 덕유산 as a common compound and gives 덩뉴산.
 */
export function pronounceWord(word: string): Syllable[] {
  const syllables = [...word].map(parseSyllable);
  syllables.forEach((syllable, index) => {
    const next = syllables[index + 1];
    if (next) linkCoda(syllable, next);
    neutralizeCoda(syllable);
    if (next) assimilateConsonants(syllable, next);
  });
  return syllables;
}
