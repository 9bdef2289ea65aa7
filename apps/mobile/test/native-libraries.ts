// Replaces the device libraries, or only their native halves, so that the phone entry can run.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import { fetchOffline } from './fakes';
import { createNativeModuleMock } from './native-environment';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, promises: fs } = jest.requireActual('node:fs');
  const { createTemporaryDirectory } = jest.requireActual('./temporary-directory');
  return {
    CachesDirectoryPath: createTemporaryDirectory(),
    DocumentDirectoryPath: createTemporaryDirectory(),
    exists: async (path) => existsSync(path),
    mkdir: (path) => fs.mkdir(path, { recursive: true }),
    moveFile: fs.rename,
    readFile: fs.readFile,
    unlink: (path) => fs.rm(path, { recursive: true }),
    writeFile: fs.writeFile,
  };
});
jest.mock('@mhpdev/react-native-speech', () =>
  jest
    .requireActual('./native-environment')
    .createNativeModuleMock('onFinish', 'onStopped', 'onPause', 'onError'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// A build without google-services.json.
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: () => {} }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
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

Object.assign(NativeModules, {
  NativeAudioFocus: createNativeModuleMock('onFocusLost'),
  RNBackgroundActions: createNativeModuleMock('start', 'stop', 'updateNotification'),
  RNCPushNotificationIOS: createNativeModuleMock('abandonPermissions', 'requestPermissions'),
  RNFusedLocation: createNativeModuleMock('startObserving', 'stopObserving'),
  RNKeychainManager: createNativeModuleMock('getGenericPasswordForOptions'),
});

// React Native's fetch also reads file URIs.
global.fetch = async (url) =>
  url.startsWith('file:') ? new Response(await readFile(fileURLToPath(url))) : fetchOffline(url);
