import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { getDevicePreferences } from '../features/preferences/preference-store';
import { createI18n } from '../i18n/create-i18n';
import { useServices } from '../platform/services-context';
import { createThemedStyles, ErrorState } from '../ui';

/** Replaces the screens after a rendering error. The runtime, and so a recording, continues. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </View>
  );
}

/** The CrashScreen of a runtime that failed to start, in the language of the device. */
export function StartupCrashScreen(fallbackProps: FallbackProps) {
  const { deviceInfo } = useServices();
  const [i18n] = useState(() => createI18n(getDevicePreferences(deviceInfo.getLocale()).language));
  return (
    <I18nextProvider i18n={i18n}>
      <CrashScreen {...fallbackProps} />
    </I18nextProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
