// Monthly values, January first, by latitude band (Lawson and Armitage, 2008).

const DAY_LENGTHS_46N = [6.5, 7.5, 9, 12.8, 13.9, 13.9, 12.4, 10.9, 9.4, 8, 7, 6];
const DAY_LENGTHS_20N = [7.9, 8.4, 8.9, 9.5, 9.9, 10.2, 10.1, 9.7, 9.1, 8.6, 8.1, 7.8];
const EQUATORIAL_DAY_LENGTH = 9;
const DAY_LENGTHS_20S = [10.1, 9.6, 9.1, 8.5, 8.1, 7.8, 7.9, 8.3, 8.9, 9.4, 9.9, 10.2];
const DAY_LENGTHS_40S = [11.5, 10.5, 9.2, 7.9, 6.8, 6.2, 6.5, 7.4, 8.7, 10, 11.2, 11.8];

const NORTHERN_DAY_LENGTH_FACTORS = [-1.6, -1.6, -1.6, 0.9, 3.8, 5.8, 6.4, 5, 2.4, 0.4, -1.6, -1.6];
const TROPICAL_DAY_LENGTH_FACTOR = 1.4;

/** Returns Le, the drying hours of the Duff Moisture Code. `month` is 1 to 12. */
export function getEffectiveDayLength(lat: number, month: number): number {
  if (lat > 30) return DAY_LENGTHS_46N[month - 1]!;
  if (lat > 10) return DAY_LENGTHS_20N[month - 1]!;
  if (lat > -10) return EQUATORIAL_DAY_LENGTH;
  if (lat > -30) return DAY_LENGTHS_20S[month - 1]!;
  return DAY_LENGTHS_40S[month - 1]!;
}

/** Returns Lf, the seasonal term of the Drought Code. `month` is 1 to 12. */
export function getDayLengthFactor(lat: number, month: number): number {
  if (lat > 20) return NORTHERN_DAY_LENGTH_FACTORS[month - 1]!;
  if (lat > -20) return TROPICAL_DAY_LENGTH_FACTOR;
  return NORTHERN_DAY_LENGTH_FACTORS[(month - 1 + 6) % 12]!;
}
