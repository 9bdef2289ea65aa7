import { toFineFuelMoisture, type MoistureCodes } from './moisture-codes';

export const FIRE_RISKS = ['low', 'moderate', 'high', 'veryHigh'] as const;
export type FireRisk = (typeof FIRE_RISKS)[number];

interface FireIndexes {
  /** Initial Spread Index. */
  isi: number;
  /** Buildup Index. */
  bui: number;
  /** Fire Weather Index. */
  fwi: number;
}

const CLASS_LIMITS: { fireRisk: FireRisk; minFwi: number; minIsi: number }[] = [
  { fireRisk: 'veryHigh', minFwi: 38, minIsi: 13 },
  { fireRisk: 'high', minFwi: 21.3, minIsi: 9 },
  { fireRisk: 'moderate', minFwi: 11.2, minIsi: 5 },
];

function computeIsi(ffmc: number, windKmPerHour: number): number {
  const moisture = toFineFuelMoisture(ffmc);
  const fuelFactor = 91.9 * Math.exp(-0.1386 * moisture) * (1 + moisture ** 5.31 / 4.93e7);
  return 0.208 * Math.exp(0.05039 * windKmPerHour) * fuelFactor;
}

function computeBui({ dmc, dc }: MoistureCodes): number {
  if (dmc === 0) return 0;
  const droughtWeight = (0.8 * dc) / (dmc + 0.4 * dc);
  if (dmc <= 0.4 * dc) return dmc * droughtWeight;
  return Math.max(0, dmc - (1 - droughtWeight) * (0.92 + (0.0114 * dmc) ** 1.7));
}

function computeFwi(isi: number, bui: number): number {
  const duffFactor =
    bui <= 80 ? 0.626 * bui ** 0.809 + 2 : 1000 / (25 + 108.64 * Math.exp(-0.023 * bui));
  const intensity = 0.1 * isi * duffFactor;
  return intensity <= 1 ? intensity : Math.exp(2.72 * (0.434 * Math.log(intensity)) ** 0.647);
}

export function computeFireIndexes(codes: MoistureCodes, windKmPerHour: number): FireIndexes {
  const isi = computeIsi(codes.ffmc, windKmPerHour);
  const bui = computeBui(codes);
  return { isi, bui, fwi: computeFwi(isi, bui) };
}

/**
 * Returns the higher of the FWI class and the ISI class. Without weeks of history the FWI
 * understates drought, while the ISI depends only on the last few days.
 */
export function classifyFireRisk({ fwi, isi }: FireIndexes): FireRisk {
  return (
    CLASS_LIMITS.find(({ minFwi, minIsi }) => fwi >= minFwi || isi >= minIsi)?.fireRisk ?? 'low'
  );
}
