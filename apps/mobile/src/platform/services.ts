import type { FetchFunction } from '@hiking/api/client';
import type { CatalogBundle } from '@hiking/domain/catalog';
import type { LocalityTable } from '@hiking/domain/locality';
import type { Clock } from '@hiking/domain/time';
import type { AudioPlayer } from './audio-player';
import type { BackgroundTask } from './background-task';
import type { CameraView } from './camera-view';
import type { DatabaseAdapterFactory } from './database-adapter';
import type { DateTimePicker } from './date-time-picker';
import type { DeviceInfo } from './device-info';
import type { DocumentPicker } from './document-picker';
import type { ExternalApps } from './external-apps';
import type { FileSystem } from './file-system';
import type { Haptics } from './haptics';
import type { LocalNotifier } from './local-notifier';
import type { LocationProvider } from './location-provider';
import type { MapView } from './map-view';
import type { NetworkMonitor } from './network-monitor';
import type { OrientationSensor } from './orientation-sensor';
import type { PasskeyAuthenticator } from './passkey-authenticator';
import type { PermissionService } from './permission-service';
import type { PhotoPicker } from './photo-picker';
import type { PurchaseService } from './purchase-service';
import type { PushService } from './push-service';
import type { SecureStorage } from './secure-storage';
import type { ShareSheet } from './share-sheet';
import type { SocketFactory } from './socket';
import type { SpeechSession } from './speech-session';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { VideoView } from './video-view';
import type { ViewCapture } from './view-capture';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface Services {
  /** The API origin, without a trailing slash. */
  serverUrl: string;
  clock: Clock;
  fetch: FetchFunction;
  openSocket: SocketFactory;
  createUuid: () => string;
  createDatabaseAdapter: DatabaseAdapterFactory;
  /** Returns the catalog that is built into the app, or null when there is none. */
  loadCatalogBundle: () => CatalogBundle | null;
  loadLocalityTable: () => Promise<LocalityTable>;
  /** Sets the theme of the keyboard, pickers and other system UI inside the app. */
  setSystemTheme: (theme: 'system' | 'light' | 'dark') => void;
  /** Prevents the automatic screen lock until the result is called. Calls do not nest. */
  keepScreenAwake: () => () => void;
  audioPlayer: AudioPlayer;
  backgroundTask: BackgroundTask;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  externalApps: ExternalApps;
  fileSystem: FileSystem;
  haptics: Haptics;
  localNotifier: LocalNotifier;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  passkeyAuthenticator: PasskeyAuthenticator;
  permissionService: PermissionService;
  photoPicker: PhotoPicker;
  purchaseService: PurchaseService;
  pushService: PushService;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speechSession: SpeechSession;
  speechSynthesizer: SpeechSynthesizer;
  viewCapture: ViewCapture;
  CameraView: CameraView;
  DateTimePicker: DateTimePicker;
  MapView: MapView;
  OrientationSensor: OrientationSensor;
  VideoView: VideoView;
}
