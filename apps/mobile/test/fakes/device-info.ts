import type { BatteryState, DeviceInfo, DeviceLocale } from '../../src/platform/device-info';

export class FakeDeviceInfo implements DeviceInfo {
  locale: DeviceLocale = {
    languageCodes: ['en'],
    regionCode: 'KR',
    timeZone: 'Asia/Seoul',
    usesMetricSystem: true,
  };
  batteryState: BatteryState = { levelPercent: 80, isCharging: false };

  getLocale() {
    return this.locale;
  }

  getModelName() {
    return 'Test phone';
  }

  async getBatteryState() {
    return this.batteryState;
  }
}
