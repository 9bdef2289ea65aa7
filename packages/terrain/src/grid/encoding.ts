import { createGrid, type ElevationGrid } from './elevation-grid';

// Header, big-endian: version (uint8); west, south, east, north (float64); columnCount, rowCount
// (uint16). Then one varint per sample: 0 for no data, otherwise 1 plus the zigzag-encoded
// difference from the previous sample, in units of ENCODING_STEP_M.
const FORMAT_VERSION = 1;
const BOUNDS_OFFSETS = { west: 1, south: 9, east: 17, north: 25 };
const COLUMN_COUNT_OFFSET = 33;
const ROW_COUNT_OFFSET = 35;
const HEADER_BYTE_COUNT = 37;
const MAX_BYTES_PER_SAMPLE = 3;
const NO_DATA_CODE = 0;

export const ENCODING_STEP_M = 0.5;

/** Returns the stored and transmitted form of `grid`, about one byte per sample. */
export function encodeGrid(grid: ElevationGrid): Uint8Array {
  const { bounds, elevations } = grid;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + elevations.length * MAX_BYTES_PER_SAMPLE);
  const header = new DataView(bytes.buffer);
  header.setUint8(0, FORMAT_VERSION);
  header.setFloat64(BOUNDS_OFFSETS.west, bounds.west);
  header.setFloat64(BOUNDS_OFFSETS.south, bounds.south);
  header.setFloat64(BOUNDS_OFFSETS.east, bounds.east);
  header.setFloat64(BOUNDS_OFFSETS.north, bounds.north);
  header.setUint16(COLUMN_COUNT_OFFSET, grid.columnCount);
  header.setUint16(ROW_COUNT_OFFSET, grid.rowCount);

  let offset = HEADER_BYTE_COUNT;
  let previousValue = 0;
  for (let index = 0; index < elevations.length; index++) {
    let code = NO_DATA_CODE;
    if (!Number.isNaN(elevations[index])) {
      const value = Math.round(elevations[index]! / ENCODING_STEP_M);
      const delta = value - previousValue;
      code = 1 + ((delta << 1) ^ (delta >> 31));
      previousValue = value;
    }
    for (; code >= 0x80; code >>>= 7) bytes[offset++] = (code & 0x7f) | 0x80;
    bytes[offset++] = code;
  }
  return bytes.slice(0, offset);
}

function decodeHeader(bytes: Uint8Array): ElevationGrid {
  if (bytes.length < HEADER_BYTE_COUNT || bytes[0] !== FORMAT_VERSION) {
    throw new Error(`bytes is not an elevation grid of format version ${FORMAT_VERSION}`);
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const bounds = {
    west: header.getFloat64(BOUNDS_OFFSETS.west),
    south: header.getFloat64(BOUNDS_OFFSETS.south),
    east: header.getFloat64(BOUNDS_OFFSETS.east),
    north: header.getFloat64(BOUNDS_OFFSETS.north),
  };
  const columnCount = header.getUint16(COLUMN_COUNT_OFFSET);
  const rowCount = header.getUint16(ROW_COUNT_OFFSET);
  if (columnCount * rowCount > bytes.length) {
    throw new Error(`Elevation grid is truncated at byte ${bytes.length}`);
  }
  return createGrid(bounds, columnCount, rowCount);
}

export function decodeGrid(bytes: Uint8Array): ElevationGrid {
  const grid = decodeHeader(bytes);
  let offset = HEADER_BYTE_COUNT;
  let value = 0;
  for (let index = 0; index < grid.elevations.length; index++) {
    let code = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[offset++];
      if (byte === undefined)
        throw new Error(`Elevation grid is truncated at byte ${bytes.length}`);
      code |= (byte & 0x7f) << shift;
      if (byte < 0x80) break;
    }
    if (code === NO_DATA_CODE) continue;
    const zigzag = code - 1;
    value += (zigzag >>> 1) ^ -(zigzag & 1);
    grid.elevations[index] = value * ENCODING_STEP_M;
  }
  return grid;
}
