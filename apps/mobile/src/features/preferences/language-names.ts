import { LANGUAGES, type Language } from '@hiking/domain/locale';

/** Each language under its own name, so that its speakers find it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
