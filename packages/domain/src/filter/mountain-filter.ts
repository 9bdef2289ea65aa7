import {
  getTagFlag,
  listTrailFiguresAt,
  type MountainIndex,
  type SeasonTag,
  type TrailFigures,
} from '../catalog';

/** The interval [min, max). A null `max` is unbounded. */
export interface NumberRange {
  min: number;
  max: number | null;
}

/** A null criterion accepts everything. */
export interface MountainFilter {
  distanceM: NumberRange | null;
  estDurationMin: NumberRange | null;
  elevGainM: NumberRange | null;
  seasonTag: SeasonTag | null;
}

export const EMPTY_MOUNTAIN_FILTER: MountainFilter = {
  distanceM: null,
  estDurationMin: null,
  elevGainM: null,
  seasonTag: null,
};

/** Returns the consecutive ranges that the ascending `limits` divide [0, Infinity) into. */
export function createRanges(limits: readonly number[]): NumberRange[] {
  return [0, ...limits].map((min, index) => ({ min, max: limits[index] ?? null }));
}

function hasTrailCriteria(filter: MountainFilter): boolean {
  return filter.distanceM !== null || filter.estDurationMin !== null || filter.elevGainM !== null;
}

export function isFilterActive(filter: MountainFilter): boolean {
  return hasTrailCriteria(filter) || filter.seasonTag !== null;
}

function isInRange(value: number | null, range: NumberRange | null): boolean {
  if (range === null) return true;
  return value !== null && value >= range.min && (range.max === null || value < range.max);
}

/** A trail with unknown gain has no reliable duration, so it matches neither criterion. */
export function doesTrailMatch(trail: TrailFigures, filter: MountainFilter): boolean {
  return (
    isInRange(trail.distanceM, filter.distanceM) &&
    isInRange(trail.elevGainM, filter.elevGainM) &&
    isInRange(trail.elevGainM === null ? null : trail.estDurationMin, filter.estDurationMin)
  );
}

/** A row matches when it has the season tag and a single trail that meets every trail criterion. */
export function createRowPredicate(
  index: MountainIndex,
  filter: MountainFilter,
): (rowIndex: number) => boolean {
  const { flags, trailOffsets } = index;
  const seasonFlag = filter.seasonTag === null ? 0 : getTagFlag(filter.seasonTag);
  const needsTrail = hasTrailCriteria(filter);
  return (rowIndex) => {
    if ((flags[rowIndex]! & seasonFlag) !== seasonFlag) return false;
    if (!needsTrail) return true;
    if (trailOffsets[rowIndex] === trailOffsets[rowIndex + 1]) return false;
    return listTrailFiguresAt(index, rowIndex).some((trail) => doesTrailMatch(trail, filter));
  };
}
