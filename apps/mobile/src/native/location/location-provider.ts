import { AppState, Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {
  LocationErrorCode,
  LocationProvider,
  LocationWatchOptions,
} from '../../platform/location-provider';
import type { PermissionService } from '../../platform/permission-service';
import type { Unsubscribe } from '../../platform/subscription';
import type { GeoidGrid } from './geoid';
import { toLocationErrorCode, toLocationFix } from './location-events';

interface LocationProviderDependencies {
  permissionService: PermissionService;
  isBackgroundTaskRunning: () => boolean;
  loadGeoidGrid: () => GeoidGrid;
}

interface Watch extends LocationWatchOptions {
  reportedErrorCode: LocationErrorCode | null;
}

interface NativeWatch {
  id: number;
  intervalMs: number;
  /** Android registers asynchronously, and a watch cleared while `starting` would never stop. */
  status: 'starting' | 'active' | 'failed';
  lastFixTimeMs: number;
}

const START_TIMEOUT_MS = 2000;
const RETRY_DELAY_MS = 5000;

/** iOS has no interval option, so a fix that is early by more than this is dropped. */
const INTERVAL_TOLERANCE_MS = 500;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  // The default of 100 m would deliver no fixes at rest.
  distanceFilter: 0,
  // Proceeds with GPS alone, and without a dialog, when network location is switched off.
  forceRequestLocation: true,
  showLocationDialog: false,
  showsBackgroundLocationIndicator: true,
};

/** Serves all watches from one native watch, because the library ignores later watches' options. */
export class NativeLocationProvider implements LocationProvider {
  private readonly watches = new Set<Watch>();
  private nativeWatch: NativeWatch | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: LocationProviderDependencies) {
    AppState.addEventListener('change', () => this.updateNativeWatch());
    dependencies.permissionService.subscribe(() => this.retryFailedWatch());
  }

  watchPosition(options: LocationWatchOptions): Unsubscribe {
    const watch = { ...options, reportedErrorCode: null };
    this.watches.add(watch);
    this.retryFailedWatch();
    return () => {
      this.watches.delete(watch);
      // Deferred, so that replacing a watch does not stop the receiver: iOS cannot restart it in
      // the background.
      queueMicrotask(() => this.updateNativeWatch());
    };
  }

  private retryFailedWatch(): void {
    if (this.nativeWatch?.status === 'failed') this.stopNativeWatch();
    this.updateNativeWatch();
  }

  private updateNativeWatch(): void {
    if (this.nativeWatch?.status === 'starting') return;
    const intervalMs = this.getRequiredIntervalMs();
    if (intervalMs === null) {
      this.stopNativeWatch();
    } else if (this.nativeWatch && Platform.OS === 'ios') {
      this.nativeWatch.intervalMs = intervalMs;
    } else if (this.nativeWatch?.intervalMs !== intervalMs) {
      this.stopNativeWatch();
      this.startNativeWatch(intervalMs);
    }
  }

  /** Returns null when the receiver must be off. */
  private getRequiredIntervalMs(): number | null {
    // Every iOS watch continues in the background, so an open map would drain the battery.
    const canRun =
      AppState.currentState !== 'background' || this.dependencies.isBackgroundTaskRunning();
    if (!canRun || this.watches.size === 0) return null;
    return Math.min(...Array.from(this.watches, (watch) => watch.intervalMs));
  }

  private startNativeWatch(intervalMs: number): void {
    const id = Geolocation.watchPosition(
      (position) => this.handlePosition(position),
      (error) => this.handleError(error),
      { ...WATCH_OPTIONS, interval: intervalMs, fastestInterval: intervalMs },
    );
    this.nativeWatch = { id, intervalMs, status: 'starting', lastFixTimeMs: -Infinity };
    this.timer = setTimeout(() => this.setStatus('active'), START_TIMEOUT_MS);
  }

  private stopNativeWatch(): void {
    clearTimeout(this.timer);
    if (this.nativeWatch) Geolocation.clearWatch(this.nativeWatch.id);
    this.nativeWatch = null;
  }

  private setStatus(status: NativeWatch['status']): void {
    clearTimeout(this.timer);
    if (this.nativeWatch) this.nativeWatch.status = status;
    this.updateNativeWatch();
  }

  private handlePosition(position: GeoPosition): void {
    this.setStatus('active');
    const fix = toLocationFix(position, this.dependencies.loadGeoidGrid);
    if (!fix || !this.nativeWatch) return;
    const elapsedMs = Math.abs(fix.t - this.nativeWatch.lastFixTimeMs);
    if (elapsedMs < this.nativeWatch.intervalMs - INTERVAL_TOLERANCE_MS) return;
    this.nativeWatch.lastFixTimeMs = fix.t;
    for (const watch of [...this.watches]) {
      watch.reportedErrorCode = null;
      watch.onFix(fix);
    }
  }

  private handleError(error: GeoError): void {
    const code = toLocationErrorCode(error);
    // iOS keeps its request after a lost signal. Android may never have registered one, and sends
    // no event when location is switched on.
    const isRecovering = Platform.OS === 'ios' && code === 'positionUnavailable';
    this.setStatus(isRecovering ? 'active' : 'failed');
    const isRetryable = Platform.OS === 'android' && code !== 'permissionDenied';
    if (isRetryable && this.nativeWatch?.status === 'failed') {
      this.timer = setTimeout(() => this.retryFailedWatch(), RETRY_DELAY_MS);
    }
    for (const watch of [...this.watches]) {
      if (watch.reportedErrorCode === code) continue;
      watch.reportedErrorCode = code;
      watch.onError(code);
    }
  }
}
