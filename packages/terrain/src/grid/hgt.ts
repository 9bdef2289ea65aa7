import type { Bounds } from '@hiking/domain/geo';
import { createGrid, type ElevationGrid } from './elevation-grid';

const HGT_VOID = -32768;
const HGT_SIDE_LENGTHS = [1201, 3601];
const HGT_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})\.hgt(\.gz)?$/i;

export const MAX_HGT_BYTES = 2 * Math.max(...HGT_SIDE_LENGTHS) ** 2;

/** Returns the 1° cell that a name such as `N37E126.hgt.gz` denotes, or null for another name. */
export function parseHgtFileName(fileName: string): Bounds | null {
  const match = HGT_NAME_PATTERN.exec(fileName.toUpperCase());
  if (match === null) return null;
  const [, latHemisphere, latDigits, lonHemisphere, lonDigits] = match;
  const south = Number(latDigits) * (latHemisphere === 'S' ? -1 : 1);
  const west = Number(lonDigits) * (lonHemisphere === 'W' ? -1 : 1);
  return { west, south, east: west + 1, north: south + 1 };
}

/** Parses a square grid of big-endian int16 meters. */
export function parseHgt(bytes: Uint8Array, bounds: Bounds): ElevationGrid {
  const sideLength = Math.sqrt(bytes.length / 2);
  if (!HGT_SIDE_LENGTHS.includes(sideLength)) {
    throw new Error(
      `HGT size ${bytes.length} is not that of a square of ${HGT_SIDE_LENGTHS.join(' or ')} samples`,
    );
  }
  const grid = createGrid(bounds, sideLength, sideLength);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let index = 0; index < grid.elevations.length; index++) {
    const elevationM = view.getInt16(index * 2);
    if (elevationM !== HGT_VOID) grid.elevations[index] = elevationM;
  }
  return grid;
}
