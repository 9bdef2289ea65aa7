import { NativeModules } from 'react-native';
import notifee, { AndroidVisibility, EventType } from 'react-native-notify-kit';
import { addCleanup } from '../../../test/cleanup';
import { FakePermissionService } from '../../../test/fakes';
import {
  createNativeModuleMock,
  resetNativeEnvironment,
  setAppState,
  setPlatform,
} from '../../../test/native-environment';
import { NativeBackgroundTask } from './background-task';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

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

describe('controls', () => {
  function buildNotification(actionId = 'pause') {
    const actions = [{ id: actionId, label: 'Label' }];
    return { ...NOTIFICATION, controls: { title: 'Controls', actions } };
  }

  function pressAction(notificationId, actionId) {
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    return handleEvent({
      type: EventType.ACTION_PRESS,
      detail: { notification: { id: notificationId }, pressAction: { id: actionId } },
    });
  }

  test('are buttons that do not open the app', async () => {
    await task.start(buildNotification());

    expect(notifee.displayNotification.mock.lastCall[0].android.actions).toEqual([
      { title: 'Label', pressAction: { id: 'pause' } },
    ]);
  });

  test('are hidden on the lock screen', async () => {
    await task.start(buildNotification());

    expect(notifee.displayNotification.mock.lastCall[0].android.visibility).toBe(
      AndroidVisibility.SECRET,
    );
  });

  test('are displayed again only when they change', async () => {
    await task.start(buildNotification('pause'));

    await task.updateNotification(buildNotification('pause'));
    await task.updateNotification(buildNotification('resume'));

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('are removed when the task stops', async () => {
    await task.start(buildNotification());
    notifee.cancelNotification.mockClear();

    await task.stop();

    expect(notifee.cancelNotification).toHaveBeenCalledWith('controls');
  });

  test('that a killed process left are removed at launch', () => {
    expect(notifee.cancelNotification).toHaveBeenCalledWith('controls');
  });

  test('are not displayed on iOS', async () => {
    setPlatform('ios');

    await task.start(buildNotification());

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('that cannot be displayed do not fail the task', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notifee.displayNotification.mockRejectedValueOnce(new Error('Invalid notification'));

    await expect(task.start(buildNotification())).resolves.toBeUndefined();
  });

  test('report only their own actions', async () => {
    const listener = jest.fn();
    addCleanup(task.subscribeToActions(listener));

    await pressAction('playback', 'pause');
    await pressAction('controls', 'finish');

    expect(listener.mock.calls).toEqual([['finish']]);
  });
});
