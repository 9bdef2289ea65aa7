export interface DeviceLocale {
  /** ISO 639 codes in order of preference. */
  languageCodes: string[];
  /** The ISO 3166 code of the device's region setting. */
  regionCode: string;
  /** An IANA time zone name. */
  timeZone: string;
  usesMetricSystem: boolean;
}

export interface BatteryState {
  /** From 0 to 100, or null when the device does not report it. */
  levelPercent: number | null;
  isCharging: boolean;
}

export interface DeviceInfo {
  getLocale(): DeviceLocale;
  /** Returns a name such as "Pixel 9", of at most MAX_DEVICE_NAME_LENGTH characters. */
  getModelName(): string;
  getBatteryState(): Promise<BatteryState>;
}
