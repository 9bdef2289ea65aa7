import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../src/App';
import { getAppRuntime } from '../src/runtime/app-runtime';
import { addCleanup } from './cleanup';
import { fetchOffline } from './fakes';
import { createNativeModuleMock } from './native-environment';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
}));
jest.mock('@mhpdev/react-native-speech', () =>
  jest
    .requireActual('./native-environment')
    .createNativeModuleMock('onFinish', 'onStopped', 'onPause', 'onError'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      addPurchaseUpdatedListener: () => 1,
      initConnection: async () => false,
    }),
  },
}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
// This file exists only after `npm run catalog:bundle`.
jest.mock('../src/generated/catalog-bundle.json', () => null, { virtual: true });

NativeModules.NativeAudioFocus = createNativeModuleMock('onFocusLost');
NativeModules.RNKeychainManager = createNativeModuleMock('getGenericPasswordForOptions');
NativeModules.RNCPushNotificationIOS = createNativeModuleMock('abandonPermissions');
global.fetch = fetchOffline;

test('the first launch shows the welcome screen on the native adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [componentName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  await renderAsync(<Root />);
  const runtime = await getAppRuntime(screen.UNSAFE_getByType(App).props.services);
  addCleanup(runtime.stop);

  expect(componentName).toBe('HikingMapGps');
  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});
