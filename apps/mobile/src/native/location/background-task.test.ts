import { NativeModules } from 'react-native';
import { FakePermissionService } from '../../../test/fakes';
import {
  createNativeModuleMock,
  resetNativeEnvironment,
  setAppState,
} from '../../../test/native-environment';
import { NativeBackgroundTask } from './background-task';

const NOTIFICATION = { title: 'Recording', body: '1.2 km' };

const service = createNativeModuleMock('start', 'stop', 'updateNotification');
NativeModules.RNBackgroundActions = service;

let permissionService, task;

beforeEach(() => {
  resetNativeEnvironment();
  permissionService = new FakePermissionService();
  task = new NativeBackgroundTask(permissionService);
});

afterEach(() => task.stop());

test('starts a foreground service of type location', async () => {
  await task.start(NOTIFICATION);

  expect(service.start.mock.calls[0][0]).toMatchObject({
    taskTitle: 'Recording',
    taskDesc: '1.2 km',
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: ['location'],
  });
});

test('does not start the service without the location permission', async () => {
  permissionService.setStatus('location', 'blocked');

  await expect(task.start(NOTIFICATION)).rejects.toThrow('location permission');
  expect(service.start).not.toHaveBeenCalled();
});

test('does not start the service in the background', async () => {
  setAppState('background');

  await expect(task.start(NOTIFICATION)).rejects.toThrow('AppState is background');
  expect(service.start).not.toHaveBeenCalled();
});

test('a second start only updates the notification', async () => {
  await task.start(NOTIFICATION);

  await task.start({ title: 'Paused', body: '1.3 km' });

  expect(service.start).toHaveBeenCalledTimes(1);
  expect(service.updateNotification.mock.calls[0][0].taskTitle).toBe('Paused');
});

test('ignores a notification update after stop', async () => {
  await task.start(NOTIFICATION);
  await task.stop();

  await task.updateNotification(NOTIFICATION);

  expect(service.updateNotification).not.toHaveBeenCalled();
});
