import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PreferencesProvider } from './features/preferences/PreferencesProvider';
import type { Services } from './platform/services';
import { ServicesContext } from './platform/services-context';
import { CrashScreen, StartupCrashScreen } from './runtime/CrashScreen';
import { RuntimeProvider } from './runtime/RuntimeProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ErrorBoundary FallbackComponent={StartupCrashScreen}>
          <RuntimeProvider>
            <PreferencesProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
            </PreferencesProvider>
          </RuntimeProvider>
        </ErrorBoundary>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
