import type { LocalityTable } from '@hiking/domain/locality';
import localityTableUrl from '../src/generated/localities.json?url';
import type { Services } from '../src/platform/services';
import { BrowserAudioPlayer } from './device/browser-audio-player';
import { browserDocumentPicker } from './device/browser-document-picker';
import { createBrowserFileSystem } from './device/browser-file-system';
import { browserPasskeyAuthenticator } from './device/browser-passkey-authenticator';
import { browserPhotoPicker } from './device/browser-photo-picker';
import { createBrowserShareSheet } from './device/browser-share-sheet';
import { browserSecureStorage } from './device/browser-storage';
import { browserViewCapture } from './device/browser-view-capture';
import { BrowserDateTimePicker } from './device/BrowserDateTimePicker';
import { BrowserVideoView } from './device/BrowserVideoView';
import { createSimulatedSocketFactory } from './device/simulated-socket';
import type { Simulator } from './simulator';

export function createPreviewServices(simulator: Simulator): Services {
  const { eventLog, network, permissionService } = simulator;
  return {
    serverUrl: window.location.origin,
    clock: simulator.clock,
    fetch: network.fetch,
    openSocket: createSimulatedSocketFactory(network),
    createUuid: () => crypto.randomUUID(),
    createDatabaseAdapter: simulator.databases.createAdapter,
    loadCatalogBundle: () => null,
    loadLocalityTable: async () => (await fetch(localityTableUrl)).json() as Promise<LocalityTable>,
    setSystemTheme: () => {},
    keepScreenAwake: () => () => {},
    audioPlayer: new BrowserAudioPlayer(),
    backgroundTask: simulator.backgroundTask,
    deviceInfo: simulator.deviceInfo,
    documentPicker: browserDocumentPicker,
    externalApps: {
      openWebPage: async (url) => eventLog.addEvent('web page', url),
      openDirections: async ({ lat, lon }, label) =>
        eventLog.addEvent('directions', `${label} (${lat}, ${lon})`),
      openDialer: async (phoneNumber) => eventLog.addEvent('dialer', phoneNumber),
      openSms: async ({ body }) => eventLog.addEvent('sms', body),
    },
    fileSystem: createBrowserFileSystem(network.fetch),
    haptics: {
      playFeedback: () => {},
      playAlertVibration: () => eventLog.addEvent('vibration', 'Alert pattern'),
    },
    localNotifier: {
      async showNotification({ title, body }) {
        const status = await permissionService.getStatus('notifications');
        if (status === 'granted') eventLog.addEvent('notification', `${title}: ${body}`);
      },
      cancelNotification: async () => {},
    },
    locationProvider: simulator.locationProvider,
    networkMonitor: network,
    passkeyAuthenticator: browserPasskeyAuthenticator,
    permissionService,
    photoPicker: browserPhotoPicker,
    purchaseService: simulator.purchaseService,
    pushService: simulator.pushService,
    secureStorage: browserSecureStorage,
    shareSheet: createBrowserShareSheet(eventLog),
    speechSession: simulator.speechSession,
    speechSynthesizer: simulator.speechSynthesizer,
    viewCapture: browserViewCapture,
    CameraView: simulator.camera.CameraView,
    DateTimePicker: BrowserDateTimePicker,
    MapView: simulator.map.MapView,
    OrientationSensor: simulator.orientation.OrientationSensor,
    VideoView: BrowserVideoView,
  };
}
