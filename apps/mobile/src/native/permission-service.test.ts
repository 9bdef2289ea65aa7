import Permissions, { PERMISSIONS } from 'react-native-permissions';
import { resetNativeEnvironment, setAppState, setPlatform } from '../../test/native-environment';
import { createNativePermissionService } from './permission-service';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

beforeEach(resetNativeEnvironment);

test.each([
  ['granted', 'granted', 'granted'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
])('maps Android fine %s and coarse %s to %s', async (fineStatus, coarseStatus, expectedStatus) => {
  Permissions.requestMultiple.mockResolvedValue({
    [ACCESS_FINE_LOCATION]: fineStatus,
    [ACCESS_COARSE_LOCATION]: coarseStatus,
  });

  expect(await createNativePermissionService().requestPermission('location')).toBe(expectedStatus);
  expect(Permissions.requestMultiple).toHaveBeenCalledWith([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
});

describe('with reduced accuracy on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    Permissions.check.mockResolvedValue('granted');
    Permissions.checkLocationAccuracy.mockResolvedValue('reduced');
  });

  test('reports location as approximate', async () => {
    expect(await createNativePermissionService().getStatus('location')).toBe('approximate');
  });

  test('a request asks for temporary full accuracy', async () => {
    await createNativePermissionService().requestPermission('location');

    expect(Permissions.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'PreciseLocation',
    });
  });
});

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])('after a blocked request, a %s check reports %s', async (checkResult, expectedStatus) => {
  const service = createNativePermissionService();
  Permissions.request.mockResolvedValue('blocked');
  Permissions.check.mockResolvedValue(checkResult);

  await service.requestPermission('camera');

  expect(await service.getStatus('camera')).toBe(expectedStatus);
});

test('notifies subscribers when the app returns to the foreground', () => {
  const listener = jest.fn();
  createNativePermissionService().subscribe(listener);

  setAppState('background');
  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('requests the camera on %s as %s', async (os, expectedPermission) => {
  setPlatform(os);

  await createNativePermissionService().requestPermission('camera');

  expect(Permissions.request).toHaveBeenCalledWith(expectedPermission);
});

test('maps a missing camera to blocked', async () => {
  Permissions.check.mockResolvedValue('unavailable');

  expect(await createNativePermissionService().getStatus('camera')).toBe('blocked');
});

test('requests notifications with sound', async () => {
  await createNativePermissionService().requestPermission('notifications');

  expect(Permissions.requestNotifications).toHaveBeenCalledWith(['alert', 'badge', 'sound']);
});

test('a blocked permission is requestable again after the settings were opened', async () => {
  const service = createNativePermissionService();
  Permissions.request.mockResolvedValue('blocked');
  Permissions.check.mockResolvedValue('denied');
  await service.requestPermission('camera');

  await service.openSettings();

  expect(await service.getStatus('camera')).toBe('requestable');
});
