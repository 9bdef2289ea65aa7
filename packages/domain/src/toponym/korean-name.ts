import { GENERIC_TERMS } from './generic-terms';
import { transcribeToKatakana } from './katakana';
import { romanizeWord } from './romanization';

type TargetLanguage = 'en' | 'ja';

/** A pattern and its replacements. A language without a replacement keeps the matched text. */
interface NameRule extends Partial<Record<TargetLanguage, string>> {
  pattern: RegExp;
}

const HANGUL_WORD_PATTERN = /[가-힣]+/g;
/** Matches between two words that will both be in katakana, except before コース. */
const KATAKANA_WORD_BOUNDARY_PATTERN =
  /(?<=[가-힣]) (?=[가-힣])|(?<=[가-힣]) ?(?=[ァ-ヶ])(?!コース)|(?<=[ァ-ヶー]) ?(?=[가-힣])/g;

/** The end of a proper noun that only contains a generic term: 약수산, 골마을뒷산, 약수암. */
const PROPER_NOUN_ENDING = '[가-힣]?[산봉](?![가-힣])|동(?![가-힣])|암(?!릉)|사(?!무소|거리)';

const TERM_PATTERN = new RegExp(
  `(?<!새)(?:${GENERIC_TERMS.map(([ko]) => ko)
    .sort((first, second) => second.length - first.length)
    .join('|')
    .replace(/ /g, ' ?')})(?!${PROPER_NOUN_ENDING})`,
  'g',
);

const TRANSLATIONS_BY_TERM = new Map(
  GENERIC_TERMS.map(([ko, en, ja]) => [removeSpaces(ko), { en: ` ${en} `, ja }]),
);

const RULES_BEFORE_TERMS: NameRule[] = [
  // Warnings that mappers append to the name of a spring.
  { pattern: /[ -]*부적합/g, en: ' (not drinkable)', ja: '（飲用不適）' },
  { pattern: /[ -]*폐쇄/g, en: ' (closed)', ja: '（閉鎖）' },
  // English puts a number after its noun.
  { pattern: /제?(\d[\d.]*) ?봉/g, en: ' Peak $1', ja: '$1峰' },
  { pattern: /(\d+) ?고지/g, en: ' Peak $1', ja: '$1高地' },
  { pattern: /(\d[\d.]*)단지/g, en: ' Complex $1 ', ja: '$1団地' },
  { pattern: /제 ?(\d+) ?([가-힣]+)/g, en: ' $2 $1 ', ja: '第$1$2' },
  { pattern: /(\d+)번? ?(코스|구간|주차장|야영장)/g, en: ' $2 $1 ', ja: '$1$2' },
  // Particles and words of position.
  { pattern: /(?<=[가-힣]{2}|山)[과와] /g, en: ' and ', ja: 'と' },
  { pattern: /(?<=[가-힣]{2}|山) ?앞(?![가-힣])/g, en: '', ja: '前' },
  { pattern: / (?:옆|건너|근처|인근|아래|위|내)(?![가-힣])/g, en: '', ja: '付近' },
  // Suffixes that can be next to a term: 솔밭공원역, 눌천샘 약수터.
  { pattern: /(?<=[가-힣]{2}|山)(?<!암릉지)역(?![가-힣])/g, en: ' Station', ja: '駅' },
  { pattern: /(?<=[가-힣]{2})샘(?![가-힣]| 약수)/g, en: ' Spring', ja: '泉' },
];

/** Suffixes, which are generic only at the end of a word. */
const RULES_AFTER_TERMS: NameRule[] = [
  { pattern: /(?<=[가-힣]{2}\d?)동(?![가-힣])/g, en: '-dong ', ja: '洞' },
  { pattern: /(?<=[가-힣]{2})면(?![가-힣])/g, en: '-myeon ', ja: '面' },
  { pattern: /(?<=[가-힣]{2})읍(?![가-힣])/g, en: '-eup ', ja: '邑' },
  // Not the end of a native word such as 거리, 다리, 머리 or 뿌리.
  { pattern: /(?<=[가-힣]{2}\d?)(?<![거다머부뿌아오우자])리(?![가-힣])/g, en: '-ri ', ja: '里' },
  { pattern: /(?<=[가-힣]{2})지구(?![가-힣])/g, en: ' Area ', ja: '地区' },
  { pattern: /오름(?![가-힣])/g, en: ' Oreum ', ja: 'オルム' },
  { pattern: /(?<=[가-힣])고개(?![가-힣])/g, en: '고개 Pass ', ja: '峠' },
  { pattern: /(?<=[가-힣]{2})(?<![청역])사(?![가-힣])/g, ja: '寺' },
  { pattern: /(?<=[가-힣]{2})산성(?![가-힣])|山성/g, ja: '山城' },
  { pattern: /바위(?![가-힣])/g, ja: '岩' },
  // A mountain name is a word of its own: 도봉산주봉.
  { pattern: /(?<=[가-힣]{2}산)(?=[가-힣]{2})/g, en: ' ', ja: ' ' },
];

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

function applyRules(name: string, rules: NameRule[], language: TargetLanguage): string {
  return rules.reduce((text, rule) => text.replace(rule.pattern, rule[language] ?? '$&'), name);
}

/** Leaves the proper nouns of `name` in Hangul. */
function translateGenericWords(name: string, language: TargetLanguage): string {
  const text = applyRules(name, RULES_BEFORE_TERMS, language).replace(
    TERM_PATTERN,
    (term) => TRANSLATIONS_BY_TERM.get(removeSpaces(term))![language],
  );
  return applyRules(text, RULES_AFTER_TERMS, language);
}

export function containsHangul(text: string): boolean {
  return /[가-힣]/.test(text);
}

/** Returns false for a Korean name that has only generic words, such as 자연휴양림 입구. */
export function containsProperNoun(name: string): boolean {
  return /[가-힣]{2}/.test(name.replace(TERM_PATTERN, ' '));
}

/** Romanizes a Korean toponym and translates its generic words: Jeongneung Visitor Center. */
export function translateToEnglish(name: string): string {
  return translateGenericWords(name, 'en')
    .replace(/(?<=[가-힣])(?=\w)|(?<=[\w,])(?=[가-힣])|(?=\()/g, ' ')
    .replace(HANGUL_WORD_PATTERN, romanizeWord)
    .replace(/~/g, ' – ')
    .replace(/·/g, ' / ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[),.])/g, '')
    .trim();
}

/**
 * Writes a Korean toponym in katakana and translates its generic words: ソンパナク駐車場. A mountain
 * in `name` may already be in kanji.
 */
export function translateToJapanese(name: string): string {
  return translateGenericWords(name, 'ja')
    .replace(KATAKANA_WORD_BOUNDARY_PATTERN, '・')
    .replace(/ ?[·,] ?/g, '・')
    .replace(HANGUL_WORD_PATTERN, transcribeToKatakana)
    .replace(/~/g, '〜')
    .replace(/(?<!\w) | (?!\w)/g, '');
}
