import { randomUUID } from 'node:crypto';
import { FakePurchaseService } from '../dev/device/fake-purchase-service';
import type { Services } from '../src/platform/services';
import {
  createFakeOrientationSensor,
  FakeAudioPlayer,
  FakeBackgroundTask,
  FakeCameraView,
  FakeClock,
  FakeDateTimePicker,
  FakeDeviceInfo,
  FakeDocumentPicker,
  FakeExternalApps,
  FakeHaptics,
  FakeLocalNotifier,
  FakeLocationProvider,
  FakeMapView,
  FakeNetworkMonitor,
  FakePasskeyAuthenticator,
  FakePermissionService,
  FakePhotoPicker,
  FakePushService,
  FakeSecureStorage,
  FakeShareSheet,
  FakeSockets,
  FakeSpeechSession,
  FakeSpeechSynthesizer,
  FakeViewCapture,
  fetchOffline,
} from './fakes';
import { FakeVideoView } from './fakes/FakeVideoView';
import { NodeFileSystem } from './node-file-system';
import { createSqliteAdapterFactory } from './sqlite-adapter';

/**
 * Returns the services of one phone, with real files and real SQLite. Requests fail unless
 * `overrides.fetch` is given. Passing the same services to a new runtime simulates a restart.
 */
export function createTestServices<Overrides extends Partial<Services>>(
  overrides = {} as Overrides,
) {
  const { fetch = fetchOffline } = overrides;
  const sockets = new FakeSockets();
  const services = {
    serverUrl: 'https://api.example.com',
    clock: new FakeClock(),
    fetch,
    openSocket: sockets.openSocket,
    createUuid: () => randomUUID(),
    createDatabaseAdapter: createSqliteAdapterFactory(),
    loadCatalogBundle: () => null,
    loadLocalityTable: async () => ({}),
    setSystemTheme: () => {},
    keepScreenAwake: () => () => {},
    audioPlayer: new FakeAudioPlayer(),
    backgroundTask: new FakeBackgroundTask(),
    deviceInfo: new FakeDeviceInfo(),
    documentPicker: new FakeDocumentPicker(),
    externalApps: new FakeExternalApps(),
    fileSystem: new NodeFileSystem({ fetch }),
    haptics: new FakeHaptics(),
    localNotifier: new FakeLocalNotifier(),
    locationProvider: new FakeLocationProvider(),
    networkMonitor: new FakeNetworkMonitor(),
    passkeyAuthenticator: new FakePasskeyAuthenticator(),
    permissionService: new FakePermissionService(),
    photoPicker: new FakePhotoPicker(),
    pushService: new FakePushService(),
    secureStorage: new FakeSecureStorage(),
    shareSheet: new FakeShareSheet(),
    speechSession: new FakeSpeechSession(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    viewCapture: new FakeViewCapture(),
    CameraView: FakeCameraView,
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    OrientationSensor: createFakeOrientationSensor(),
    VideoView: FakeVideoView,
  } satisfies Omit<Services, 'purchaseService'>;
  const purchaseService = new FakePurchaseService({ ...services, ...overrides });
  return { ...services, purchaseService, sockets, ...overrides };
}
