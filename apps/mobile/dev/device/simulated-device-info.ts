import type { BatteryState, DeviceInfo, DeviceLocale } from '../../src/platform/device-info';
import { createPersistentStore } from './persistent-store';

/** Takes languages and time zone from the browser. The panel sets region and battery level. */
export class SimulatedDeviceInfo implements DeviceInfo {
  readonly store = createPersistentStore('deviceInfo', { regionCode: 'KR', batteryPercent: 80 });

  getLocale(): DeviceLocale {
    const { regionCode } = this.store.getState();
    return {
      languageCodes: navigator.languages.map((languageTag) => languageTag.slice(0, 2)),
      regionCode,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      usesMetricSystem: regionCode !== 'US',
    };
  }

  getModelName(): string {
    return 'Browser preview';
  }

  async getBatteryState(): Promise<BatteryState> {
    return { levelPercent: this.store.getState().batteryPercent, isCharging: false };
  }
}
