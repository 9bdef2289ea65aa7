import type { UnitSystem } from '../locale';

interface LengthUnit {
  symbol: string;
  lengthM: number;
}

/** The unit of elevations and short distances, and the unit of long distances. */
export const LENGTH_UNITS: Record<UnitSystem, { short: LengthUnit; long: LengthUnit }> = {
  metric: { short: { symbol: 'm', lengthM: 1 }, long: { symbol: 'km', lengthM: 1000 } },
  imperial: { short: { symbol: 'ft', lengthM: 0.3048 }, long: { symbol: 'mi', lengthM: 1609.344 } },
};
