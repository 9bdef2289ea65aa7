import {
  LANGUAGES,
  type Language,
  type LocalizedNames,
  type NamedEntity,
} from '@hiking/domain/locale';
import { toRomaji } from 'wanakana';
import { capitalizeWord, containsHangul, translateKoreanName } from './korean';

const MAX_NAME_LENGTH = 120;
const LANGUAGE_BY_COUNTRY_CODE: Record<string, Language> = { KR: 'ko', JP: 'ja' };
const LATIN_LETTER_PATTERN = /[a-z]/i;

/** Composes Unicode, collapses whitespace and removes control characters, which include U+0000. */
export function normalizeName(text: string): string {
  const name = text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
  if (name.length <= MAX_NAME_LENGTH) return name.trim();
  return [...name].slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Returns Hepburn romanization without macrons, as on Japanese signs. */
export function romanizeKana(reading: string): string {
  return capitalizeWord(toRomaji(reading).replace(/o[ou]/g, 'o').replace(/uu/g, 'u'));
}

/**
 * Completes `translations` so that no reader gets a foreign script where a Latin form exists, and
 * omits the translations that equal `name`.
 */
export function localizeName(name: string, translations: LocalizedNames = {}): NamedEntity {
  const isKorean = containsHangul(name);
  const en = translations.en || (isKorean ? translateKoreanName(name) : name);
  const latinName = !isKorean && LATIN_LETTER_PATTERN.test(name) ? name : en;
  const nameByLanguage = {
    en,
    ko: translations.ko || (isKorean ? name : latinName),
    ja: translations.ja || (isKorean ? latinName.replace(/ (Trail|Course)$/, 'コース') : latinName),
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
