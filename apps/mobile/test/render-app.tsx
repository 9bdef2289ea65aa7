import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import type { Services } from '../src/platform/services';
import { getAppRuntime } from '../src/runtime/app-runtime';
import { OverlayProvider } from '../src/ui/overlays/OverlayProvider';
import { addCleanup } from './cleanup';
import { storeSession } from './test-session';

async function renderRoot(root: ReactElement, services: Services) {
  const runtime = await getAppRuntime(services);
  const view = await renderAsync(root);
  addCleanup(runtime.stop);
  return { runtime, account: runtime.accountStore.getState().account, view };
}

/** Renders the whole app. It starts signed out unless `storeSession` was called. */
export function renderApp(services: Services) {
  return renderRoot(<App services={services} />, services);
}

/** Renders one component in the app's providers, for a signed-in account. */
export async function renderSignedIn(element: ReactElement, services: Services) {
  await storeSession(services);
  return renderRoot(
    <AppProviders services={services}>
      <NavigationContainer>
        <OverlayProvider>{element}</OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
    services,
  );
}
