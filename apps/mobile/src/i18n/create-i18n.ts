// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@hiking/domain/locale';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { localesByNamespace } from './resources';

function getNamespaces(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(localesByNamespace).map(([namespace, locales]) => [
      namespace,
      locales[language],
    ]),
  );
}

/** Returns an instance that is ready at once, because all messages are bundled. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    ns: Object.keys(localesByNamespace),
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, getNamespaces(code)])),
    initAsync: false,
    // Messages are rendered as native text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
