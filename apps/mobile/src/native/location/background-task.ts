import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { BackgroundNotification, BackgroundTask } from '../../platform/background-task';
import type { PermissionService } from '../../platform/permission-service';
import type { Unsubscribe } from '../../platform/subscription';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON_NAME } from '../notification-style';
import { ControlsNotification } from './controls-notification';

/** A settled task makes the library stop the service, even one that a later `start` created. */
const waitIndefinitely = () => new Promise<void>(() => {});

/** A foreground service on Android. On iOS, the location watch itself keeps the process running. */
export class NativeBackgroundTask implements BackgroundTask {
  private readonly controlsNotification = new ControlsNotification();

  constructor(private readonly permissionService: PermissionService) {}

  isRunning(): boolean {
    return BackgroundService.isRunning();
  }

  async start(notification: BackgroundNotification): Promise<void> {
    if (this.isRunning()) return this.updateNotification(notification);
    // The library resolves in both cases below; Android then crashes or stops the service.
    const status = await this.permissionService.getStatus('location');
    if (status !== 'granted' && status !== 'approximate') {
      throw new Error(`The background task requires the location permission, which is ${status}`);
    }
    if (AppState.currentState === 'background') {
      throw new Error('The background task cannot start while AppState is background');
    }
    await BackgroundService.start(waitIndefinitely, {
      taskName: 'location',
      taskTitle: notification.title,
      taskDesc: notification.body,
      taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
      color: NOTIFICATION_COLOR,
      foregroundServiceType: ['location'],
    });
    await this.controlsNotification.setControls(notification.controls);
  }

  async updateNotification({ title, body, controls }: BackgroundNotification): Promise<void> {
    if (!this.isRunning()) return;
    await BackgroundService.updateNotification({ taskTitle: title, taskDesc: body });
    await this.controlsNotification.setControls(controls);
  }

  async stop(): Promise<void> {
    await this.controlsNotification.setControls(undefined);
    await BackgroundService.stop();
  }

  subscribeToActions(listener: (actionId: string) => void): Unsubscribe {
    return this.controlsNotification.subscribeToActions(listener);
  }
}
