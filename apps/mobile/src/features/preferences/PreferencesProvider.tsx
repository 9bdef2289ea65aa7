import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { FormatterContext } from '../../i18n';
import { useAppRuntime } from '../../runtime/runtime-context';
import { ThemeContext, themes } from '../../ui';
import { usePreferences } from './use-preferences';

/** Applies the language, the units and the theme to `children`. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { i18n, getFormatter, services } = useAppRuntime();
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => services.setSystemTheme(theme), [services, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={getFormatter()}>
        <ThemeContext value={themes[scheme]}>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          {children}
        </ThemeContext>
      </FormatterContext>
    </I18nextProvider>
  );
}
