import { Appearance } from 'react-native';
import type { Services } from '../platform/services';
import { NativeAudioPlayer } from './audio/audio-player';
import { NativeSpeechSession } from './audio/speech-session';
import { NativeSpeechSynthesizer } from './audio/speech-synthesizer';
import { createNativeDatabaseAdapter } from './database-adapter';
import { nativeDeviceInfo } from './device-info';
import { nativeExternalApps } from './external-apps';
import { NativeDocumentPicker } from './files/document-picker';
import { nativeFileSystem } from './files/file-system';
import { nativeShareSheet } from './files/share-sheet';
import { nativeHaptics } from './haptics';
import { nativeLocalNotifier } from './local-notifier';
import { NativeBackgroundTask } from './location/background-task';
import type { GeoidGrid } from './location/geoid';
import { NativeLocationProvider } from './location/location-provider';
import { NativeMapView } from './map/NativeMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeVideoView } from './NativeVideoView';
import { createNativeNetworkMonitor } from './network-monitor';
import { nativePasskeyAuthenticator } from './passkey-authenticator';
import { createNativePermissionService } from './permission-service';
import { NativeCameraView } from './photos/NativeCameraView';
import { createNativePhotoPicker } from './photos/photo-picker';
import { nativeViewCapture } from './photos/view-capture';
import { NativePurchaseService } from './purchase-service';
import { keepScreenAwake } from './screen-wake';
import { nativeSecureStorage } from './secure-storage';
import { NativeOrientationSensor } from './sensors/NativeOrientationSensor';
import { createUuid } from './uuid';
import { openWebSocket } from './web-socket';

/** The settings, generated tables and push provider that are compiled into the bundle. */
interface BuildInputs extends Pick<
  Services,
  'serverUrl' | 'loadCatalogBundle' | 'loadLocalityTable' | 'pushService'
> {
  loadGeoidGrid: () => GeoidGrid;
}

/** Call once per process: the services subscribe to OS events and never unsubscribe. */
export function createNativeServices({ loadGeoidGrid, ...buildInputs }: BuildInputs): Services {
  const permissionService = createNativePermissionService();
  const backgroundTask = new NativeBackgroundTask(permissionService);
  const speechSession = new NativeSpeechSession();
  return {
    ...buildInputs,
    clock: { getTimeMs: () => Date.now() },
    fetch: (url, init) => fetch(url, init),
    openSocket: openWebSocket,
    createUuid,
    createDatabaseAdapter: createNativeDatabaseAdapter,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    keepScreenAwake,
    audioPlayer: new NativeAudioPlayer(),
    backgroundTask,
    deviceInfo: nativeDeviceInfo,
    documentPicker: new NativeDocumentPicker(),
    externalApps: nativeExternalApps,
    fileSystem: nativeFileSystem,
    haptics: nativeHaptics,
    localNotifier: nativeLocalNotifier,
    locationProvider: new NativeLocationProvider({
      permissionService,
      isBackgroundTaskRunning: () => backgroundTask.isRunning(),
      loadGeoidGrid,
    }),
    networkMonitor: createNativeNetworkMonitor(),
    passkeyAuthenticator: nativePasskeyAuthenticator,
    permissionService,
    photoPicker: createNativePhotoPicker(permissionService),
    purchaseService: new NativePurchaseService(),
    secureStorage: nativeSecureStorage,
    shareSheet: nativeShareSheet,
    speechSession,
    speechSynthesizer: new NativeSpeechSynthesizer(speechSession),
    viewCapture: nativeViewCapture,
    CameraView: NativeCameraView,
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
    OrientationSensor: NativeOrientationSensor,
    VideoView: NativeVideoView,
  };
}
