import { AppState, Platform } from 'react-native';
import Permissions, {
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../platform/permission-service';
import { ListenerSet } from '../platform/subscription';

type PermissionHandler = Record<'check' | 'request', () => Promise<PermissionStatus>>;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function createNativePermissionService(): PermissionService {
  const handlers = createHandlers();
  const listeners = new ListenerSet();
  // Android reports `blocked` only as the result of a request, never of a check.
  const blockedNames = new Set<PermissionName>();

  AppState.addEventListener('change', (state) => {
    if (state === 'active') listeners.emit();
  });

  return {
    async getStatus(name) {
      const status = await handlers[name].check();
      return status === 'requestable' && blockedNames.has(name) ? 'blocked' : status;
    },
    async requestPermission(name) {
      const status = await handlers[name].request();
      if (status === 'blocked') blockedNames.add(name);
      else blockedNames.delete(name);
      listeners.emit();
      return status;
    },
    openSettings() {
      // The user can select "Ask every time" there, which makes a permission requestable again.
      blockedNames.clear();
      return Permissions.openSettings('application');
    },
    subscribe: (listener) => listeners.add(listener),
  };
}

function createHandlers(): Record<PermissionName, PermissionHandler> {
  const isIos = Platform.OS === 'ios';
  const camera = isIos ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return {
    location: isIos
      ? { check: checkIosLocation, request: requestIosLocation }
      : {
          check: () => queryAndroidLocation(Permissions.checkMultiple),
          request: () => queryAndroidLocation(Permissions.requestMultiple),
        },
    notifications: {
      check: async () => STATUSES[(await Permissions.checkNotifications()).status],
      request: async () =>
        STATUSES[(await Permissions.requestNotifications(['alert', 'badge', 'sound'])).status],
    },
    camera: {
      check: async () => STATUSES[await Permissions.check(camera)],
      request: async () => STATUSES[await Permissions.request(camera)],
    },
  };
}

/** Android 12 ignores a request for fine location that does not include coarse location. */
async function queryAndroidLocation(
  queryStatuses: typeof Permissions.checkMultiple,
): Promise<PermissionStatus> {
  const statuses = await queryStatuses([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = STATUSES[statuses[ACCESS_FINE_LOCATION]];
  const isApproximate = fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'approximate' : fineStatus;
}

async function checkIosLocation(): Promise<PermissionStatus> {
  const status = STATUSES[await Permissions.check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') return status;
  return (await Permissions.checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function requestIosLocation(): Promise<PermissionStatus> {
  if ((await checkIosLocation()) === 'approximate') {
    await Permissions.requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
  } else {
    await Permissions.request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  return checkIosLocation();
}
