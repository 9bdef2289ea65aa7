import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../../platform/services';

const LOW_BATTERY_PERCENT = 20;
const CHECK_INTERVAL_MS = MINUTE_MS;
const NORMAL_FIX_INTERVAL_SEC = 1;
export const SAVING_FIX_INTERVAL_SEC = 10;

interface BatterySaverState {
  isEnabled: boolean;
  /** The mode is offered once per hike. */
  offer: 'none' | 'open' | 'answered';
}

const INITIAL_STATE: BatterySaverState = { isEnabled: false, offer: 'none' };

/** Lowers the fix rate on request, and offers to do so when the battery is low. */
export class BatterySaver {
  readonly store = createStore(() => INITIAL_STATE);

  private nextCheckAt = -Infinity;

  constructor(private readonly services: Pick<Services, 'clock' | 'deviceInfo'>) {}

  getFixIntervalMs(): number {
    const { isEnabled } = this.store.getState();
    return (isEnabled ? SAVING_FIX_INTERVAL_SEC : NORMAL_FIX_INTERVAL_SEC) * SECOND_MS;
  }

  /** Reads the battery at most once per CHECK_INTERVAL_MS, so it can be called for each fix. */
  async checkBattery(): Promise<void> {
    const nowMs = this.services.clock.getTimeMs();
    if (nowMs < this.nextCheckAt) return;
    this.nextCheckAt = nowMs + CHECK_INTERVAL_MS;

    const battery = await this.services.deviceInfo.getBatteryState().catch(() => null);
    if (battery === null || battery.levelPercent === null || battery.isCharging) return;
    const { isEnabled, offer } = this.store.getState();
    if (battery.levelPercent <= LOW_BATTERY_PERCENT && !isEnabled && offer === 'none') {
      this.store.setState({ offer: 'open' });
    }
  }

  /** Also answers an open offer. */
  setEnabled(isEnabled: boolean): void {
    this.store.setState(({ offer }) => ({
      isEnabled,
      offer: offer === 'open' ? 'answered' : offer,
    }));
  }

  reset(): void {
    this.nextCheckAt = -Infinity;
    this.store.setState(INITIAL_STATE);
  }
}
