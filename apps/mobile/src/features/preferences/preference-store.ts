import { languageSchema } from '@hiking/api/common';
import type { User, UserSettings } from '@hiking/api/users';
import { UNIT_SYSTEMS } from '@hiking/domain/locale';
import { isTimeZone } from '@hiking/domain/time-zone';
import * as v from 'valibot';
import type { DeviceLocale } from '../../platform/device-info';
import type { Services } from '../../platform/services';
import { loadPersistentStore } from '../../storage/persistent-store';

const PREFERENCES_STORAGE_KEY = 'preferences';
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = v.object({
  language: languageSchema,
  units: v.picklist(UNIT_SYSTEMS),
  theme: v.picklist(THEME_PREFERENCES),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type PreferenceStore = Awaited<ReturnType<typeof loadPreferenceStore>>;

export function getDevicePreferences({
  languageCodes,
  usesMetricSystem,
}: DeviceLocale): Preferences {
  return {
    language: languageCodes.find((code) => v.is(languageSchema, code)) ?? 'en',
    units: usesMetricSystem ? 'metric' : 'imperial',
    theme: 'system',
  };
}

/** Stores only what the user chose. Every other preference follows the device. */
export async function loadPreferenceStore({
  secureStorage,
  deviceInfo,
}: Pick<Services, 'secureStorage' | 'deviceInfo'>) {
  const devicePreferences = getDevicePreferences(deviceInfo.getLocale());
  const { store, updateState } = await loadPersistentStore<Partial<Preferences>>({
    schema: v.partial(preferencesSchema),
    defaultState: {},
    readText: () => secureStorage.getItem(PREFERENCES_STORAGE_KEY),
    writeText: (text) => secureStorage.setItem(PREFERENCES_STORAGE_KEY, text),
  });

  function getPreferences(): Preferences {
    return { ...devicePreferences, ...store.getState() };
  }

  return {
    store,
    getPreferences,

    updatePreferences: (changes: Partial<Preferences>) =>
      updateState((choices) => ({ ...choices, ...changes })),

    /** Takes the language and units of an account, except where the user chose one on this phone. */
    adoptAccountPreferences: ({ lang, units }: Pick<User, 'lang' | 'units'>) =>
      updateState((choices) => ({
        ...(lang !== devicePreferences.language && { language: lang }),
        ...(units !== devicePreferences.units && { units }),
        ...choices,
      })),

    /** Returns the settings that the server keeps for e-mails, pushes and daily limits. */
    getUserSettings(): UserSettings {
      const { language, units } = getPreferences();
      const { timeZone } = deviceInfo.getLocale();
      // Android can report a bare offset such as GMT+09:00, which the server would refuse.
      return { lang: language, units, timeZone: isTimeZone(timeZone) ? timeZone : 'UTC' };
    },
  };
}
