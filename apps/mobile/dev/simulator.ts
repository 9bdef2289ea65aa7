import { waitForFileOperations } from './device/browser-file-system';
import { BrowserSpeechSynthesizer } from './device/browser-speech-synthesizer';
import { BrowserDatabases, browserSecureStorage } from './device/browser-storage';
import { EventLog } from './device/event-log';
import { FakePurchaseService } from './device/fake-purchase-service';
import { SimulatedBackgroundTask } from './device/simulated-background-task';
import { createSimulatedCamera } from './device/simulated-camera';
import { SimulatedClock } from './device/simulated-clock';
import { SimulatedDeviceInfo } from './device/simulated-device-info';
import { SimulatedLocationProvider } from './device/simulated-location-provider';
import { SimulatedMap } from './device/simulated-map';
import { SimulatedNetwork } from './device/simulated-network';
import { createSimulatedOrientation } from './device/simulated-orientation';
import { SimulatedPermissionService } from './device/simulated-permission-service';
import { SimulatedPushService } from './device/simulated-push-service';
import { SimulatedSpeechSession } from './device/simulated-speech-session';
import { WalkSimulator } from './device/walk-simulator';

/** The controllable parts of the simulated phone. The panel and the e2e tests both drive them. */
export function createSimulator() {
  const clock = new SimulatedClock();
  const eventLog = new EventLog();
  const network = new SimulatedNetwork();
  const permissionService = new SimulatedPermissionService(eventLog);
  const locationProvider = new SimulatedLocationProvider(clock, permissionService);
  const orientation = createSimulatedOrientation(clock, locationProvider);
  const purchaseService = new FakePurchaseService({
    clock,
    createUuid: () => crypto.randomUUID(),
    fetch: network.fetch,
    networkMonitor: network,
    secureStorage: browserSecureStorage,
    serverUrl: window.location.origin,
  });
  return {
    backgroundTask: new SimulatedBackgroundTask(),
    camera: createSimulatedCamera(orientation, locationProvider),
    clock,
    databases: new BrowserDatabases(),
    deviceInfo: new SimulatedDeviceInfo(),
    eventLog,
    locationProvider,
    map: new SimulatedMap(),
    network,
    orientation,
    permissionService,
    pushService: new SimulatedPushService(network, permissionService),
    purchaseService,
    speechSession: new SimulatedSpeechSession(),
    speechSynthesizer: new BrowserSpeechSynthesizer(eventLog),
    waitForFileOperations,
    walkSimulator: new WalkSimulator(clock, locationProvider),
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
