import type { TrackPoint } from '../track';

/** The stored integer units per millisecond, degree or meter. */
const SCALE_BY_FIELD = { t: 1, lat: 1e7, lon: 1e7, altM: 1e3, accM: 1e3, segmentIndex: 1 };

/** The difference of two integers below this is exact. */
const MAX_UNIT_COUNT = 2 ** 52;

type Field = keyof typeof SCALE_BY_FIELD;

/**
 * A number is the difference, in the field's units, from the previous value that was stored as a
 * number. A value that the units cannot represent exactly is stored as its decimal string.
 */
type Column = (number | string | null)[];

/** Consecutive points as one column per field. The encoding is lossless. */
export type TrackBlock = Record<Field, Column>;

function encodeColumn(points: readonly TrackPoint[], field: Field): Column {
  const scale = SCALE_BY_FIELD[field];
  let previousUnitCount = 0;
  return points.map((point) => {
    const value = point[field];
    if (value === null) return null;
    const unitCount = Math.round(value * scale);
    if (unitCount / scale !== value || Math.abs(unitCount) >= MAX_UNIT_COUNT) return String(value);
    const difference = unitCount - previousUnitCount;
    previousUnitCount = unitCount;
    return difference;
  });
}

function decodeColumn(block: TrackBlock, field: Field): (number | null)[] {
  if (block[field].length !== block.t.length)
    throw new Error(`Track columns ${field} and t differ in length`);
  const scale = SCALE_BY_FIELD[field];
  let unitCount = 0;
  return block[field].map((entry) => {
    if (entry === null) return null;
    if (typeof entry === 'number') unitCount += entry;
    const value = typeof entry === 'number' ? unitCount / scale : Number(entry);
    if (!Number.isFinite(value))
      throw new Error(`Track column ${field} has a value that is not finite`);
    return value;
  });
}

function decodeRequiredColumn(block: TrackBlock, field: Field): number[] {
  if (block[field].includes(null)) throw new Error(`Track column ${field} has a null value`);
  return decodeColumn(block, field) as number[];
}

export function encodeBlock(points: readonly TrackPoint[]): TrackBlock {
  const fields = Object.keys(SCALE_BY_FIELD) as Field[];
  return Object.fromEntries(
    fields.map((field) => [field, encodeColumn(points, field)]),
  ) as TrackBlock;
}

/** Throws unless `block` holds valid points. */
export function decodeBlock(block: TrackBlock): TrackPoint[] {
  const lats = decodeRequiredColumn(block, 'lat');
  const lons = decodeRequiredColumn(block, 'lon');
  const segmentIndexes = decodeRequiredColumn(block, 'segmentIndex');
  const altitudesM = decodeColumn(block, 'altM');
  const accuraciesM = decodeColumn(block, 'accM');
  return decodeColumn(block, 't').map((t, index) => ({
    t,
    lat: lats[index]!,
    lon: lons[index]!,
    altM: altitudesM[index] ?? null,
    accM: accuraciesM[index] ?? null,
    segmentIndex: segmentIndexes[index]!,
  }));
}
