import { MAX_DEVICE_NAME_LENGTH } from '@hiking/api/auth';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, NativeModules, Vibration } from 'react-native';
import { getModel, getPowerState } from 'react-native-device-info';
import ReactNativeHaptics from 'react-native-haptic-feedback';
import notifee from 'react-native-notify-kit';
import {
  createNativeModuleMock,
  resetNativeEnvironment,
  setAppState,
  setPlatform,
} from '../../test/native-environment';
import { createNativeDatabaseAdapter } from './database-adapter';
import { nativeDeviceInfo } from './device-info';
import { nativeExternalApps } from './external-apps';
import { nativeHaptics } from './haptics';
import { nativeLocalNotifier } from './local-notifier';
import { createNativeNetworkMonitor } from './network-monitor';
import { keepScreenAwake } from './screen-wake';
import { nativeSecureStorage } from './secure-storage';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({ getModel: jest.fn(), getPowerState: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const keychain = createNativeModuleMock(
  'getGenericPasswordForOptions',
  'resetGenericPasswordForOptions',
  'setGenericPasswordForOptions',
);
NativeModules.RNKeychainManager = keychain;

beforeEach(resetNativeEnvironment);

test('opens the database without JSI', () => {
  createNativeDatabaseAdapter({ databaseName: 'account', schema: {}, migrations: {} });

  expect(SQLiteAdapter.mock.calls[0][0]).toMatchObject({ dbName: 'account', jsi: false });
});

describe('secure storage', () => {
  test('stores an item that is readable while the phone is locked', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'session' });

    await nativeSecureStorage.setItem('session', 'token');

    expect(keychain.setGenericPasswordForOptions.mock.calls[0]).toMatchObject([
      {
        service: 'session',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
      'session',
      'token',
    ]);
  });

  test('rejects when the keychain stores nothing', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(nativeSecureStorage.setItem('session', 'token')).rejects.toThrow('session');
  });

  test('removes only the item of a key', async () => {
    await nativeSecureStorage.removeItem('session');

    expect(keychain.resetGenericPasswordForOptions.mock.calls[0][0].service).toBe('session');
  });

  test('returns null for a missing item', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await nativeSecureStorage.getItem('session')).toBeNull();
  });
});

describe('network monitor', () => {
  test('disables reachability polling', () => {
    createNativeNetworkMonitor();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test('reads the state again when the app returns to the foreground', () => {
    createNativeNetworkMonitor();

    setAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  test('emits only changes of a known state', () => {
    const listener = jest.fn();
    createNativeNetworkMonitor().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.calls[0];

    for (const isConnected of [true, null, false, false, true]) emitState({ isConnected });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('local notifier', () => {
  const notification = { id: 'summit', title: 'Summit', body: '<A> & B' };

  test('shows a time-sensitive notification in the hike alerts channel', async () => {
    await nativeLocalNotifier.showNotification(notification);

    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      id: 'summit',
      android: { channelId: 'hike_alerts', smallIcon: 'ic_notification' },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  });

  test.each([
    ['android', '&lt;A> &amp; B'],
    ['ios', '<A> & B'],
  ])('passes the body to %s as %s', async (os, expectedBody) => {
    setPlatform(os);

    await nativeLocalNotifier.showNotification(notification);

    expect(notifee.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
  });

  test('shows nothing without the permission', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 0 });

    await nativeLocalNotifier.showNotification(notification);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('device info', () => {
  test('reads the locale', () => {
    expect(nativeDeviceInfo.getLocale()).toMatchObject({
      languageCodes: ['en', 'fr'],
      regionCode: 'US',
    });
  });

  test('truncates the model name to MAX_DEVICE_NAME_LENGTH', () => {
    getModel.mockReturnValue('a'.repeat(MAX_DEVICE_NAME_LENGTH + 1));

    expect(nativeDeviceInfo.getModelName()).toHaveLength(MAX_DEVICE_NAME_LENGTH);
  });

  test.each([
    [0.199_999, 'unplugged', { levelPercent: 20, isCharging: false }],
    [1, 'full', { levelPercent: 100, isCharging: true }],
    [-1, 'unknown', { levelPercent: null, isCharging: false }],
  ])('maps battery level %d and state %s', async (batteryLevel, batteryState, expectedState) => {
    getPowerState.mockResolvedValue({ batteryLevel, batteryState });

    expect(await nativeDeviceInfo.getBatteryState()).toEqual(expectedState);
  });
});

describe('haptics', () => {
  test('maps feedback to its system type', () => {
    nativeHaptics.playFeedback('success');

    expect(ReactNativeHaptics.trigger).toHaveBeenCalledWith('notificationSuccess');
  });

  test.each([
    ['android', [0, 500, 250, 500, 250, 500]],
    ['ios', [0, 700, 700]],
  ])('an alert vibrates three times on %s', (os, expectedPatternMs) => {
    setPlatform(os);

    nativeHaptics.playAlertVibration();

    expect(Vibration.vibrate).toHaveBeenCalledWith(expectedPatternMs);
  });
});

describe('external apps', () => {
  test.each([
    ['android', 'geo:37.655100,126.949500?q=37.655100,126.949500(Gate%20west)'],
    ['ios', 'https://maps.apple.com/?daddr=37.655100,126.949500'],
  ])('opens directions on %s', async (os, expectedUrl) => {
    setPlatform(os);

    await nativeExternalApps.openDirections({ lat: 37.6551, lon: 126.9495 }, 'Gate (west)');

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test.each([
    ['android', 'sms:119?body=A%20%26%20B'],
    ['ios', 'sms:119&body=A%20%26%20B'],
  ])('opens an SMS draft on %s', async (os, expectedUrl) => {
    setPlatform(os);

    await nativeExternalApps.openSms({ phoneNumber: '119', body: 'A & B' });

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('opens the dialer without separators in the number', async () => {
    await nativeExternalApps.openDialer('+1 202-555-0100');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550100');
  });

  test('rejects a web page URL of another scheme', async () => {
    await expect(nativeExternalApps.openWebPage('tel:119')).rejects.toThrow('not an HTTP(S) URL');
  });
});

test('keeps the screen awake until the returned function is called', () => {
  const releaseScreen = keepScreenAwake();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseScreen();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
