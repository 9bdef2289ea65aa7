import { MAX_DEVICE_NAME_LENGTH } from '@hiking/api/auth';
import { getModel, getPowerState } from 'react-native-device-info';
import { getCountry, getLocales, getTimeZone, usesMetricSystem } from 'react-native-localize';
import type { DeviceInfo } from '../platform/device-info';

export const nativeDeviceInfo: DeviceInfo = {
  getLocale: () => ({
    languageCodes: getLocales().map((locale) => locale.languageCode),
    regionCode: getCountry(),
    timeZone: getTimeZone(),
    usesMetricSystem: usesMetricSystem(),
  }),
  getModelName: () => getModel().slice(0, MAX_DEVICE_NAME_LENGTH),
  async getBatteryState() {
    const { batteryLevel = -1, batteryState } = await getPowerState();
    return {
      levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging: batteryState === 'charging' || batteryState === 'full',
    };
  },
};
