import { createStore } from 'zustand/vanilla';
import type { BackgroundNotification } from '../../platform/background-task';
import type {
  LocationErrorCode,
  LocationFix,
  LocationProvider,
} from '../../platform/location-provider';
import type { Unsubscribe } from '../../platform/subscription';
import type { PermissionStore } from '../permissions/permission-store';
import type { BackgroundTaskCoordinator } from './background-task-coordinator';

export interface BackgroundLocationDependencies {
  locationProvider: LocationProvider;
  backgroundTaskCoordinator: BackgroundTaskCoordinator;
  permissions: PermissionStore;
}

interface LocationRequest {
  intervalMs: number;
  notification: BackgroundNotification;
}

interface BackgroundLocationState {
  /** Why no fixes arrive. An approximate grant is `permissionDenied`. */
  errorCode: LocationErrorCode | null;
  /** True when the task did not start, so fixes can stop while the screen is off. */
  isForegroundOnly: boolean;
}

/**
 * Delivers fixes with the screen off, for as long as it is requested and location is granted.
 * A failure is retried only when the permissions are read again, that is, in the foreground.
 */
export class BackgroundLocationWatch {
  readonly store = createStore<BackgroundLocationState>(() => ({
    errorCode: null,
    isForegroundOnly: false,
  }));

  private request: LocationRequest | null = null;
  private activeWatch: { intervalMs: number; stopWatch: Unsubscribe } | null = null;

  constructor(
    private readonly dependencies: BackgroundLocationDependencies,
    private readonly onFix: (fix: LocationFix) => void,
  ) {}

  start(): Unsubscribe {
    const unsubscribe = this.dependencies.permissions.store.subscribe(() => this.retryRequest());
    return () => {
      unsubscribe();
      this.setRequest(null);
    };
  }

  /** Starts or updates the watch, or stops it when `request` is null. */
  setRequest(request: LocationRequest | null): void {
    const isNewRequest = this.request === null && request !== null;
    this.request = request;
    if (isNewRequest) this.store.setState({ errorCode: null, isForegroundOnly: false });
    this.applyRequest();
  }

  retryRequest(): void {
    const { errorCode } = this.store.getState();
    const isGrantRestored = errorCode === 'permissionDenied' && this.isLocationGranted();
    this.store.setState({ errorCode: isGrantRestored ? null : errorCode, isForegroundOnly: false });
    this.applyRequest();
  }

  private isLocationGranted(): boolean {
    return this.dependencies.permissions.store.getState().location === 'granted';
  }

  private applyRequest(): void {
    const { backgroundTaskCoordinator } = this.dependencies;
    if (this.request !== null && !this.isLocationGranted()) this.setErrorCode('permissionDenied');
    const { errorCode, isForegroundOnly } = this.store.getState();

    if (this.request === null || errorCode === 'permissionDenied') {
      this.activeWatch?.stopWatch();
      this.activeWatch = null;
      // A task that fails to stop has already been stopped by the system.
      backgroundTaskCoordinator.releaseTask(this).catch(() => undefined);
      return;
    }
    this.watchAtInterval(this.request.intervalMs);
    if (isForegroundOnly) return;
    backgroundTaskCoordinator
      .acquireTask(this, this.request.notification)
      .catch(() => this.store.setState({ isForegroundOnly: true }));
  }

  private watchAtInterval(intervalMs: number): void {
    const previousWatch = this.activeWatch;
    if (previousWatch?.intervalMs === intervalMs) return;
    const stopWatch = this.dependencies.locationProvider.watchPosition({
      intervalMs,
      onFix: (fix) => {
        this.setErrorCode(null);
        this.onFix(fix);
      },
      onError: (errorCode) => {
        this.setErrorCode(errorCode);
        this.applyRequest();
      },
    });
    this.activeWatch = { intervalMs, stopWatch };
    // Stopped last, so that the receiver stays on: iOS cannot restart it in the background.
    previousWatch?.stopWatch();
  }

  private setErrorCode(errorCode: LocationErrorCode | null): void {
    if (errorCode !== this.store.getState().errorCode) this.store.setState({ errorCode });
  }
}
