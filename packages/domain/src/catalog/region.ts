import type { NamedEntity } from '../locale';
import type { Mountain } from './mountain';

/** A country or a province. Search matches its `names` and `aliases`. */
export interface Region extends NamedEntity {
  aliases: string[];
}

export interface RegionTable {
  countryByCode: Record<string, Region>;
  /** Only some featured mountains have a province. */
  provinceByMountainId: Record<string, Region>;
}

export const EMPTY_REGION_TABLE: RegionTable = { countryByCode: {}, provinceByMountainId: {} };

/** Returns the mountain's province, or else its country. */
export function findRegion(table: RegionTable, { id, countryCode }: Mountain): Region | null {
  return table.provinceByMountainId[id] ?? table.countryByCode[countryCode] ?? null;
}
