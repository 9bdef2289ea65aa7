import {
  computeDistanceM,
  getBoundsAround,
  METERS_PER_DEGREE,
  wrapDegrees,
  type LatLon,
} from '../geo';
import type { NamedEntity } from '../locale';

const MAX_LOCALITY_DISTANCE_M = 25_000;

const UNITS_PER_DEGREE = 1000;
const RADIX = 36;
const MAX_LON_CELL_COUNT = 360;

export interface Locality extends LatLon, NamedEntity {
  countryCode: string;
}

/**
 * Localities by one-degree cell, so that a lookup decodes only the cells near it. A cell has one
 * line per locality: its offsets from the cell's south-west corner (two base-36 digits each), its
 * country code, its name and, after tabs, its Korean and Japanese names where they are known.
 */
export type LocalityTable = Record<string, string>;

function getCellKey(south: number, west: number): string {
  return `${south},${wrapDegrees(west)}`;
}

function encodeOffset(degrees: number): string {
  return Math.round((degrees - Math.floor(degrees)) * UNITS_PER_DEGREE)
    .toString(RADIX)
    .padStart(2, '0');
}

function decodeLat(line: string, south: number): number {
  return south + parseInt(line.slice(0, 2), RADIX) / UNITS_PER_DEGREE;
}

function decodeLon(line: string, west: number): number {
  return wrapDegrees(west + parseInt(line.slice(2, 4), RADIX) / UNITS_PER_DEGREE);
}

function decodeLocality(line: string, position: LatLon): Locality {
  const [name = '', ko, ja] = line.slice(6).split('\t');
  return {
    ...position,
    countryCode: line.slice(4, 6),
    name,
    names: { ko: ko || undefined, ja },
  };
}

export function encodeLocalityTable(localities: readonly Locality[]): LocalityTable {
  const table: LocalityTable = {};
  for (const { lat, lon, countryCode, name, names } of localities) {
    const key = getCellKey(Math.floor(lat), Math.floor(lon));
    const nameText = [name, names.ko, names.ja].join('\t').trimEnd();
    const line = encodeOffset(lat) + encodeOffset(lon) + countryCode + nameText;
    table[key] = table[key] === undefined ? line : `${table[key]}\n${line}`;
  }
  return table;
}

/** Returns null when no locality is within MAX_LOCALITY_DISTANCE_M. */
export function findNearestLocality(table: LocalityTable, position: LatLon): Locality | null {
  const bounds = getBoundsAround(position, MAX_LOCALITY_DISTANCE_M);
  // Near a pole, the bounds span more than the whole parallel.
  const firstWest = Math.floor(Math.max(bounds.west, position.lon - MAX_LON_CELL_COUNT / 2));
  const lastWest = Math.min(bounds.east, firstWest + MAX_LON_CELL_COUNT);
  let nearest: Locality | null = null;
  let nearestDistanceM = MAX_LOCALITY_DISTANCE_M;

  for (let south = Math.floor(bounds.south); south <= bounds.north; south++) {
    for (let west = firstWest; west <= lastWest; west++) {
      for (const line of table[getCellKey(south, west)]?.split('\n') ?? []) {
        const lat = decodeLat(line, south);
        if (Math.abs(lat - position.lat) * METERS_PER_DEGREE > nearestDistanceM) continue;
        const candidate = { lat, lon: decodeLon(line, west) };
        const distanceM = computeDistanceM(position, candidate);
        if (distanceM > nearestDistanceM) continue;
        nearest = decodeLocality(line, candidate);
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearest;
}
