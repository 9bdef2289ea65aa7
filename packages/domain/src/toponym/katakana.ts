import { pronounceWord, SILENT_ONSET, type Syllable } from './pronunciation';

type KanaVowel = 'a' | 'i' | 'u' | 'e' | 'o';
type KanaRow = Record<KanaVowel, string>;

function createRow(a: string, i: string, u: string, e: string, o: string): KanaRow {
  return { a, i, u, e, o };
}

const K_ROW = createRow('カ', 'キ', 'ク', 'ケ', 'コ');
const T_ROW = createRow('タ', 'ティ', 'トゥ', 'テ', 'ト');
const P_ROW = createRow('パ', 'ピ', 'プ', 'ペ', 'ポ');
const CH_ROW = createRow('チャ', 'チ', 'チュ', 'チェ', 'チョ');
const S_ROW = createRow('サ', 'シ', 'ス', 'セ', 'ソ');
const Y_ROW = createRow('ヤ', 'イ', 'ユ', 'イェ', 'ヨ');
const W_ROW = createRow('ワ', 'ウィ', 'ウ', 'ウェ', 'ウォ');
const SMALL_Y_ROW = createRow('ャ', 'ィ', 'ュ', 'ェ', 'ョ');
const SMALL_VOWEL_ROW = createRow('ァ', 'ィ', 'ゥ', 'ェ', 'ォ');

const ROW_BY_ONSET: Record<string, KanaRow> = {
  ㄱ: K_ROW,
  ㄲ: K_ROW,
  ㅋ: K_ROW,
  ㄷ: T_ROW,
  ㄸ: T_ROW,
  ㅌ: T_ROW,
  ㅂ: P_ROW,
  ㅃ: P_ROW,
  ㅍ: P_ROW,
  ㅈ: CH_ROW,
  ㅉ: CH_ROW,
  ㅊ: CH_ROW,
  ㅅ: S_ROW,
  ㅆ: S_ROW,
  ㄴ: createRow('ナ', 'ニ', 'ヌ', 'ネ', 'ノ'),
  ㄹ: createRow('ラ', 'リ', 'ル', 'レ', 'ロ'),
  ㅁ: createRow('マ', 'ミ', 'ム', 'メ', 'モ'),
  ㅎ: createRow('ハ', 'ヒ', 'フ', 'ヘ', 'ホ'),
  ㅇ: createRow('ア', 'イ', 'ウ', 'エ', 'オ'),
};

/** These onsets are voiced after a vowel, a nasal or ㄹ. */
const VOICED_ROW_BY_ONSET: Record<string, KanaRow> = {
  ㄱ: createRow('ガ', 'ギ', 'グ', 'ゲ', 'ゴ'),
  ㄷ: createRow('ダ', 'ディ', 'ドゥ', 'デ', 'ド'),
  ㅂ: createRow('バ', 'ビ', 'ブ', 'ベ', 'ボ'),
  ㅈ: createRow('ジャ', 'ジ', 'ジュ', 'ジェ', 'ジョ'),
};

const SOUND_BY_VOWEL: Record<string, [vowel: KanaVowel, glide?: 'y' | 'w']> = {
  ㅏ: ['a'],
  ㅣ: ['i'],
  ㅡㅣ: ['i'],
  ㅜ: ['u'],
  ㅡ: ['u'],
  ㅐ: ['e'],
  ㅔ: ['e'],
  ㅓ: ['o'],
  ㅗ: ['o'],
  ㅑ: ['a', 'y'],
  ㅠ: ['u', 'y'],
  ㅒ: ['e', 'y'],
  ㅖ: ['e', 'y'],
  ㅕ: ['o', 'y'],
  ㅛ: ['o', 'y'],
  ㅗㅏ: ['a', 'w'],
  ㅜㅣ: ['i', 'w'],
  ㅗㅐ: ['e', 'w'],
  ㅗㅣ: ['e', 'w'],
  ㅜㅔ: ['e', 'w'],
  ㅜㅓ: ['o', 'w'],
};

const KANA_BY_CODA: Record<string, string> = {
  '': '',
  ㄱ: 'ク',
  ㄴ: 'ン',
  ㄷ: 'ッ',
  ㄹ: 'ル',
  ㅁ: 'ム',
  ㅂ: 'プ',
  ㅇ: 'ン',
};

const ASPIRATE_BY_STOP: Record<string, string> = { ㄱ: 'ㅋ', ㄷ: 'ㅌ', ㅂ: 'ㅍ' };

/** Matches a coda and the next onset that form a long consonant, written ッ. */
const GEMINATE_PATTERN = /^([ㄲㄸㅃㅆㅉ]|ㄱ[ㄱㄲㅋ]|ㅂ[ㅂㅃㅍ])$/;

/** Merges a stop with a following ㅎ (북한 is 부칸), which romanization does not. */
function aspirateStops(syllables: Syllable[]): void {
  syllables.forEach((syllable, index) => {
    const next = syllables[index + 1];
    const aspirate = ASPIRATE_BY_STOP[syllable.coda];
    if (next?.onset !== 'ㅎ' || aspirate === undefined) return;
    next.onset = aspirate;
    syllable.coda = '';
  });
}

function selectRow(onset: string, previous: Syllable | undefined): KanaRow {
  const followsVoicedSound = previous !== undefined && !(previous.coda in ASPIRATE_BY_STOP);
  const voicedRow = followsVoicedSound ? VOICED_ROW_BY_ONSET[onset] : undefined;
  return voicedRow ?? ROW_BY_ONSET[onset]!;
}

function transcribeOnsetAndVowel(syllable: Syllable, previous: Syllable | undefined): string {
  const [vowel, glide] = SOUND_BY_VOWEL[syllable.vowel]!;
  if (syllable.onset === SILENT_ONSET) {
    if (glide === 'y') return Y_ROW[vowel];
    if (glide === 'w' || syllable.vowel === 'ㅡㅣ') return W_ROW[vowel];
  }
  const row = selectRow(syllable.onset, previous);
  if (glide === 'y' && vowel !== 'e') return row.i.charAt(0) + SMALL_Y_ROW[vowel];
  if (glide === 'w') return row.u + SMALL_VOWEL_ROW[vowel];
  return row[vowel];
}

function transcribeCoda({ coda }: Syllable, next: Syllable | undefined): string {
  return next && GEMINATE_PATTERN.test(coda + next.onset) ? 'ッ' : KANA_BY_CODA[coda]!;
}

/** Transcribes `word`, which is all Hangul, as Japanese maps and guides do. */
export function transcribeToKatakana(word: string): string {
  const syllables = pronounceWord(word);
  aspirateStops(syllables);
  return syllables
    .map(
      (syllable, index) =>
        transcribeOnsetAndVowel(syllable, syllables[index - 1]) +
        transcribeCoda(syllable, syllables[index + 1]),
    )
    .join('');
}
