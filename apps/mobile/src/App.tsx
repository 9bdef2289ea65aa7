import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './platform/services';

/** The entry point supplies the SafeAreaProvider, and the same `services` object on each mount. */
export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}
