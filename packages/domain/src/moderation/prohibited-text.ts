// These model-labelled lists hold slurs, insults aimed at a person, threats and sexual
// solicitation. They omit plain expletives, so that a message from an injured hiker is never refused.

const ENGLISH_PATTERNS = [
  'niggers?',
  'faggots?',
  'kikes',
  'wetbacks?',
  'cunts?',
  'whores?',
  'sluts?',
  'assholes?',
  'mother ?fuckers?',
  'fuck (you|u)(?=\\s*($|[.!,]))',
  'fuck (off|yourself)',
  'kill yourself',
  'rape you',
  'porn(o|hub)?',
  'blow ?jobs?',
  'send nudes',
];

const KOREAN_PATTERNS = [
  '(씨발|시발|씨팔) ?(놈|년|새끼)',
  '(?<!날|조|물)개(새끼|색기|세끼)',
  '(?<!질|염|발)병신(?!년|고|청)',
  '미친 ?(놈|년|새끼)',
  '니 ?(애미|에미)',
  '느금마',
  '좆 ?까',
  '창녀',
  '깜둥이',
  '쪽바리',
  '짱깨',
  '조건 ?만남',
  '출장 ?안마',
  '포르노',
];

const JAPANESE_PATTERNS = [
  '(?<!必)死ね(?![なるばまずたてそ])',
  'ぶっ殺',
  '殺すぞ',
  'キチガイ',
  '(?<![ぁ-ん一-龠])きちがい',
  'クソ野郎',
  'くたばれ',
  'ヤリマン',
  '援助交際',
  'セフレ',
  '児童ポルノ',
  'エロ動画',
];

const PROHIBITED_PATTERN = new RegExp(
  [`\\b(${ENGLISH_PATTERNS.join('|')})\\b`, ...KOREAN_PATTERNS, ...JAPANESE_PATTERNS].join('|'),
);
const ZERO_WIDTH_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** Checks English, Korean and Japanese, ignoring case, character width and zero-width characters. */
export function containsProhibitedText(text: string): boolean {
  return PROHIBITED_PATTERN.test(
    text.replace(ZERO_WIDTH_PATTERN, '').normalize('NFKC').toLowerCase(),
  );
}
