import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { readJsonFile, writeJsonFile } from '../../../platform/json-file';
import type { Services } from '../../../platform/services';

const LOW_BATTERY_PERCENT = 20;
const CHECK_INTERVAL_MS = MINUTE_MS;
const NORMAL_FIX_INTERVAL_SEC = 1;
export const SAVING_FIX_INTERVAL_SEC = 10;

const choiceSchema = v.object({
  recordId: v.string(),
  isEnabled: v.boolean(),
  isOfferAnswered: v.boolean(),
});

interface BatterySaverState {
  isEnabled: boolean;
  /** The mode is offered once per hike. */
  offer: 'none' | 'open' | 'answered';
}

const INITIAL_STATE: BatterySaverState = { isEnabled: false, offer: 'none' };

/** Lowers the fix rate on request, and offers to do so when the battery is low. */
export class BatterySaver {
  readonly store = createStore(() => INITIAL_STATE);

  private readonly choicePath: string;
  private recordId: string | null = null;
  private nextCheckAt = -Infinity;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'deviceInfo' | 'fileSystem'>,
    accountDirectory: string,
  ) {
    this.choicePath = `${accountDirectory}/battery-saver.json`;
  }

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

  /** Also answers an open offer. The mode changes at once, even if the choice cannot be stored. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    const isOfferAnswered = this.store.getState().offer !== 'none';
    this.applyChoice(isEnabled, isOfferAnswered);
    const choice = { recordId: this.recordId, isEnabled, isOfferAnswered };
    await writeJsonFile(this.services.fileSystem, this.choicePath, choice).catch(() => undefined);
  }

  /** A new hike starts with the mode off; one that a kill interrupted keeps its choice. */
  async switchHike(recordId: string | null): Promise<void> {
    this.recordId = recordId;
    // An offer must wait for the stored choice, which may have answered it.
    this.nextCheckAt = Infinity;
    this.store.setState(INITIAL_STATE);
    const choice = await readJsonFile(this.services.fileSystem, this.choicePath, choiceSchema);
    this.nextCheckAt = -Infinity;
    if (choice?.recordId === this.recordId)
      this.applyChoice(choice.isEnabled, choice.isOfferAnswered);
  }

  private applyChoice(isEnabled: boolean, isOfferAnswered: boolean): void {
    this.store.setState({ isEnabled, offer: isOfferAnswered ? 'answered' : 'none' });
  }
}
