import { setImmediate } from 'node:timers/promises';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { getApps } from '@react-native-firebase/app';
import * as firebase from '@react-native-firebase/messaging';
import notifee, { EventType } from 'react-native-notify-kit';
import { resetNativeEnvironment } from '../../../test/native-environment';
import { createApnsPushService } from './apns-push-service';
import { createFcmPushService } from './fcm-push-service';

jest.mock('@react-native-community/push-notification-ios', () => ({
  abandonPermissions: jest.fn(),
  addEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/messaging', () => ({
  deleteToken: jest.fn(),
  getInitialNotification: jest.fn(),
  getMessaging: () => ({}),
  getToken: async () => 'fcm-token',
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const data = {
  title: 'SOS',
  body: '<b>Hiker B</b>',
  category: 'sos',
  linkType: 'crew',
  linkId: '00000000-0000-4000-8000-000000000001',
};

/** Returns the listener that was last passed to a mocked library function. */
function getListener(mockFunction) {
  return mockFunction.mock.lastCall.at(-1);
}

async function listOpenedPushes(service) {
  const pushes = [];
  service.subscribeToOpenedPushes((push) => pushes.push(push));
  await setImmediate();
  return pushes;
}

beforeEach(resetNativeEnvironment);

describe('Android', () => {
  test('returns the FCM token', async () => {
    expect(await createFcmPushService().getToken()).toEqual({
      provider: 'fcm',
      token: 'fcm-token',
    });
  });

  test('reports a refreshed token', () => {
    const listener = jest.fn();
    createFcmPushService().subscribeToTokenChanges(listener);

    getListener(firebase.onTokenRefresh)('fcm-token-2');

    expect(listener).toHaveBeenCalledWith();
  });

  test('deletes the token at Firebase', async () => {
    await createFcmPushService().deleteToken();

    expect(firebase.deleteToken).toHaveBeenCalled();
  });

  test('has no token in a build without Firebase', async () => {
    getApps.mockReturnValueOnce([]);

    expect(await createFcmPushService().getToken()).toBeNull();
  });

  test.each(['onMessage', 'setBackgroundMessageHandler'])(
    'displays data from %s as plain text on its channel',
    async (name) => {
      createFcmPushService();

      await getListener(firebase[name])({ data });

      expect(notifee.displayNotification.mock.lastCall).toMatchObject([
        { body: '&lt;b>Hiker B&lt;/b>', data, android: { channelId: 'sos' } },
      ]);
    },
  );

  test('replaces the notification that has the same tag', async () => {
    createFcmPushService();

    await getListener(firebase.onMessage)({ data: { ...data, tag: 'alert-a' } });

    expect(notifee.displayNotification.mock.lastCall[0].id).toBe('alert-a');
  });

  test('does not repeat a notification that Firebase displayed', async () => {
    createFcmPushService();

    await getListener(firebase.setBackgroundMessageHandler)({ data, notification: {} });

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('reports the push that launched the app', async () => {
    firebase.getInitialNotification.mockResolvedValueOnce({ data });

    expect(await listOpenedPushes(createFcmPushService())).toEqual([data]);
  });
});

describe('iOS', () => {
  test('returns the token once APNs has issued it', async () => {
    const service = createApnsPushService();
    expect(await service.getToken()).toBeNull();

    getListener(PushNotificationIOS.addEventListener)('abcdef');

    expect(await service.getToken()).toEqual({ provider: 'apns', token: 'abcdef' });
  });

  test('unregisters from APNs to delete the token', async () => {
    await createApnsPushService().deleteToken();

    expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalled();
  });

  test.each([
    { kind: 'a push', notification: { data }, expectedPushes: [data] },
    { kind: 'a local notification', notification: {}, expectedPushes: [] },
  ])(
    'reports $expectedPushes.length early taps on $kind',
    async ({ notification, expectedPushes }) => {
      const service = createApnsPushService();

      await getListener(notifee.onBackgroundEvent)({
        type: EventType.PRESS,
        detail: { notification },
      });

      expect(await listOpenedPushes(service)).toEqual(expectedPushes);
    },
  );
});
