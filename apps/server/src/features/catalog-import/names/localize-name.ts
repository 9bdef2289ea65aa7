import {
  LANGUAGES,
  type Language,
  type LocalizedNames,
  type NamedEntity,
} from '@hiking/domain/locale';
import { containsHangul, translateToEnglish, translateToJapanese } from '@hiking/domain/toponym';
import { toRomaji } from 'wanakana';
import { KOREA_TOP100_ROWS } from '../mountains/featured-korea';

const MAX_NAME_LENGTH = 120;
const LANGUAGE_BY_COUNTRY_CODE: Record<string, Language> = { KR: 'ko', JP: 'ja' };
const LATIN_LETTER_PATTERN = /[a-z]/i;

const KANJI_BY_FAMOUS_MOUNTAIN = new Map(KOREA_TOP100_ROWS.map(([, ko, , ja]) => [ko, ja]));
/** A mountain name that starts a longer name, such as 도봉산역, but not a lodge (산장). */
const MOUNTAIN_PREFIX_PATTERN = /^[가-힣]{2}산(?=[^장])/;

/** Composes Unicode, collapses whitespace and removes control characters, which include U+0000. */
export function normalizeName(text: string): string {
  const name = text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
  if (name.length <= MAX_NAME_LENGTH) return name.trim();
  return [...name].slice(0, MAX_NAME_LENGTH).join('').trim();
}

export function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns Hepburn romanization without macrons, as on Japanese signs. */
export function romanizeKana(reading: string): string {
  return capitalizeName(toRomaji(reading).replace(/o[ou]/g, 'o').replace(/uu/g, 'u'));
}

/** A famous mountain keeps its kanji inside another name: 道峰山駅. */
function createJapaneseName(koreanName: string): string {
  return translateToJapanese(
    koreanName.replace(MOUNTAIN_PREFIX_PATTERN, (ko) => KANJI_BY_FAMOUS_MOUNTAIN.get(ko) ?? ko),
  );
}

/**
 * Completes `translations` so that no reader gets a foreign script where a Latin form exists, and
 * omits the translations that equal `name`.
 */
export function localizeName(name: string, translations: LocalizedNames = {}): NamedEntity {
  const isKorean = containsHangul(name);
  const en = translations.en || (isKorean ? translateToEnglish(name) : name);
  const latinName = !isKorean && LATIN_LETTER_PATTERN.test(name) ? name : en;
  const nameByLanguage = {
    en,
    ko: translations.ko || (isKorean ? name : latinName),
    ja: translations.ja || (isKorean ? createJapaneseName(name) : latinName),
  };

  const names: LocalizedNames = {};
  for (const language of LANGUAGES) {
    if (nameByLanguage[language] !== name)
      names[language] = normalizeName(nameByLanguage[language]);
  }
  return { name, names };
}

/** Uses the translation in the language of `countryCode`, or else English, as the local name. */
export function createLocalEntity(
  translations: Record<Language, string>,
  countryCode: string,
): NamedEntity {
  return localizeName(translations[LANGUAGE_BY_COUNTRY_CODE[countryCode] ?? 'en'], translations);
}

export function listAllNames({ name, names }: NamedEntity): string[] {
  return [name, ...Object.values(names)];
}
