import type { PreferenceStore } from '../features/preferences/preference-store';
import { createFormatter } from '../i18n';
import { createI18n } from '../i18n/create-i18n';

/** Returns the translator and the formatter, both of which follow `preferences`. */
export function createLocalization(preferences: PreferenceStore) {
  let formatter = createFormatter(preferences.getPreferences());
  const i18n = createI18n(formatter.language);

  preferences.store.subscribe(() => {
    const { language, units } = preferences.getPreferences();
    if (language === formatter.language && units === formatter.units) return;
    formatter = createFormatter({ language, units });
    void i18n.changeLanguage(language);
  });

  return { i18n, getFormatter: () => formatter };
}
