import type { Language, UnitSystem } from '../locale';
import { LENGTH_UNITS } from './units';

const SECONDS_PER_HOUR = 3600;
const MILLIMETERS_PER_INCH = 25.4;

/** The count of short units (1 km, 0.1 mi) from which a distance uses the long unit. */
const LONG_UNIT_THRESHOLD: Record<UnitSystem, number> = { metric: 1000, imperial: 528 };

export function createQuantityFormatter(language: Language, units: UnitSystem) {
  const isMetric = units === 'metric';
  const { short, long } = LENGTH_UNITS[units];
  const numberFormats = new Map<number, Intl.NumberFormat>();

  /** "1,947" */
  function formatNumber(value: number, fractionDigits = 0): string {
    let numberFormat = numberFormats.get(fractionDigits);
    if (!numberFormat) {
      numberFormat = new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      numberFormats.set(fractionDigits, numberFormat);
    }
    // Rounding first gives one result on all platforms, and adding 0 turns -0 into 0.
    return numberFormat.format(Number(value.toFixed(fractionDigits)) + 0);
  }

  /** "836 m" or "2,743 ft" */
  function formatElevation(elevM: number): string {
    return `${formatNumber(elevM / short.lengthM)} ${short.symbol}`;
  }

  /** "0.45 km": always in the long unit, for a figure that changes while it is shown. */
  function formatLongDistance(distanceM: number, fractionDigits = 2): string {
    return `${formatNumber(distanceM / long.lengthM, fractionDigits)} ${long.symbol}`;
  }

  /** "450 m", "3.6 km" or "289 km" */
  function formatDistance(distanceM: number): string {
    const isShort = Math.round(distanceM / short.lengthM) < LONG_UNIT_THRESHOLD[units];
    if (isShort) return formatElevation(distanceM);
    return formatLongDistance(distanceM, distanceM / long.lengthM < 99.95 ? 1 : 0);
  }

  /** "1.4 km/h" or "0.9 mph" */
  function formatSpeed(speedMps: number, fractionDigits = 1): string {
    const speed = formatNumber((speedMps * SECONDS_PER_HOUR) / long.lengthM, fractionDigits);
    return `${speed} ${isMetric ? 'km/h' : 'mph'}`;
  }

  /** "18 km/h" or "11 mph", and "5 m/s" in Korean and Japanese, whose forecasts use that unit. */
  function formatWindSpeed(speedMps: number): string {
    if (isMetric && language !== 'en') return `${formatNumber(speedMps)} m/s`;
    return formatSpeed(speedMps, 0);
  }

  /** "14°", in Celsius or Fahrenheit */
  function formatTemperature(temperatureC: number): string {
    return `${formatNumber(isMetric ? temperatureC : temperatureC * 1.8 + 32)}°`;
  }

  /** "0.4 mm", "12 mm" or "0.47 in" */
  function formatRain(rainMm: number): string {
    if (!isMetric) return `${formatNumber(rainMm / MILLIMETERS_PER_INCH, rainMm > 0 ? 2 : 0)} in`;
    return `${formatNumber(rainMm, rainMm > 0 && rainMm < 1 ? 1 : 0)} mm`;
  }

  /** "820 KB", "12.4 MB" or "1.2 GB", in the decimal units that both platforms show */
  function formatByteCount(byteCount: number): string {
    if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 1)} GB`;
    if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6, 1)} MB`;
    return `${formatNumber(Math.ceil(byteCount / 1e3))} KB`;
  }

  return {
    formatNumber,
    formatElevation,
    formatLongDistance,
    formatDistance,
    formatSpeed,
    formatWindSpeed,
    formatTemperature,
    formatRain,
    formatByteCount,
  };
}
