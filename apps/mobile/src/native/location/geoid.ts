import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { LatLon } from '@hiking/domain/geo';

/**
 * Geoid heights in whole meters on the 15-minute grid of EGM96: one base64 string per parallel,
 * southward from 90° N and eastward from 180° W. A lookup decodes two rows, not the whole model.
 */
export type GeoidGrid = string[];

const SAMPLES_PER_DEGREE = 4;
const ROW_COUNT = 180 * SAMPLES_PER_DEGREE + 1;
const COLUMN_COUNT = 360 * SAMPLES_PER_DEGREE;

/** Maps the model's range, -107 to 86 m, to an unsigned byte. */
const HEIGHT_OFFSET_M = 128;

export function encodeGeoidGrid(getHeightM: (lat: number, lon: number) => number): GeoidGrid {
  return Array.from({ length: ROW_COUNT }, (_row, rowIndex) => {
    const lat = 90 - rowIndex / SAMPLES_PER_DEGREE;
    const samples = Uint8Array.from({ length: COLUMN_COUNT }, (_sample, columnIndex) =>
      Math.round(getHeightM(lat, columnIndex / SAMPLES_PER_DEGREE - 180) + HEIGHT_OFFSET_M),
    );
    return toBase64(samples);
  });
}

/** Returns the height of mean sea level above the WGS84 ellipsoid. */
export function getGeoidHeightM(grid: GeoidGrid, { lat, lon }: LatLon): number {
  const sample = interpolateAtIndex((90 - lat) * SAMPLES_PER_DEGREE, (rowIndex) => {
    const samples = fromBase64(grid[Math.min(rowIndex, ROW_COUNT - 1)]!);
    return interpolateAtIndex(
      (lon + 180) * SAMPLES_PER_DEGREE,
      (columnIndex) => samples[columnIndex % COLUMN_COUNT]!,
    );
  });
  return sample - HEIGHT_OFFSET_M;
}

function interpolateAtIndex(fractionalIndex: number, getValue: (index: number) => number): number {
  const index = Math.floor(fractionalIndex);
  const fraction = fractionalIndex - index;
  return getValue(index) * (1 - fraction) + getValue(index + 1) * fraction;
}
