import type { LatLon } from '@hiking/domain/geo';
import { SECOND_MS, type Clock } from '@hiking/domain/time';
import type {
  LocationErrorCode,
  LocationProvider,
  LocationWatchOptions,
} from '../../src/platform/location-provider';
import { createPersistentStore } from './persistent-store';
import type { SimulatedPermissionService } from './simulated-permission-service';

const APPROXIMATE_ACCURACY_M = 2000;

/** Timer jitter must not make a watch skip every second fix. */
const INTERVAL_TOLERANCE_MS = 200;

export interface SimulatedPosition extends LatLon {
  altM: number | null;
}

interface ReceiverState {
  position: SimulatedPosition | null;
  accM: number;
  isEnabled: boolean;
}

export class SimulatedLocationProvider implements LocationProvider {
  readonly store = createPersistentStore<ReceiverState>('location', {
    position: null,
    accM: 6,
    isEnabled: true,
  });

  private readonly lastFixTimeByWatch = new Map<LocationWatchOptions, number>();

  constructor(
    private readonly clock: Clock,
    private readonly permissionService: SimulatedPermissionService,
  ) {
    setInterval(() => this.emitFix(), SECOND_MS);
  }

  watchPosition(watch: LocationWatchOptions) {
    this.lastFixTimeByWatch.set(watch, -Infinity);
    setTimeout(() => this.emitFix());
    return () => void this.lastFixTimeByWatch.delete(watch);
  }

  setPosition(position: SimulatedPosition): void {
    this.store.setState({ position });
    this.emitFix();
  }

  private getErrorCode(): LocationErrorCode | null {
    const status = this.permissionService.store.getState().location;
    if (status === 'blocked' || status === 'requestable') return 'permissionDenied';
    return this.store.getState().isEnabled ? null : 'providerDisabled';
  }

  private getAccuracyM(): number {
    const isApproximate = this.permissionService.store.getState().location === 'approximate';
    return isApproximate ? APPROXIMATE_ACCURACY_M : this.store.getState().accM;
  }

  private emitFix(): void {
    const t = this.clock.getTimeMs();
    const errorCode = this.getErrorCode();
    const { position } = this.store.getState();
    if (errorCode === null && position === null) return;

    for (const [watch, lastFixTimeMs] of [...this.lastFixTimeByWatch]) {
      const isDue = t - lastFixTimeMs >= watch.intervalMs - INTERVAL_TOLERANCE_MS;
      // An earlier listener may have removed this watch.
      if (!isDue || !this.lastFixTimeByWatch.has(watch)) continue;
      this.lastFixTimeByWatch.set(watch, t);
      if (errorCode !== null) watch.onError(errorCode);
      else if (position !== null) watch.onFix({ ...position, t, accM: this.getAccuracyM() });
    }
  }
}
