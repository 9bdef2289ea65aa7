import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import { computeLineLengthM, decimateLine, findLongestLine, type Line } from '../geometry/lines';
import type { SpatialGrid } from '../geometry/spatial-grid';
import type { MergedMountain } from '../mountains/merge-peaks';
import { MIN_COURSE_LENGTH_M, type Course, type TrailDraft } from './course';

const SEARCH_SPACING_M = 3000;
export const MAX_MOUNTAIN_DISTANCE_M = 5000;

function computeDistanceToLineM(position: LatLon, line: Line): number {
  return line.reduce(
    (minM, vertex) => Math.min(minM, computeDistanceM(position, vertex)),
    Infinity,
  );
}

function isNamedIn(mountain: MergedMountain, text: string): boolean {
  return [mountain.name, ...mountain.aliases].some(
    (name) => name.length > 1 && text.startsWith(name),
  );
}

/** Prefers the mountain that the course names, then the highest one it climbs, then the nearest. */
function findCourseMountain(
  mountainHint: string,
  vertices: Line,
  mountainGrid: SpatialGrid<MergedMountain>,
): MergedMountain | undefined {
  const neighbors = decimateLine(vertices, SEARCH_SPACING_M)
    .flatMap((vertex) => mountainGrid.listNeighbors(vertex, MAX_MOUNTAIN_DISTANCE_M))
    .sort((first, second) => first.distanceM - second.distanceM);
  const nearbyMountains = [...new Set(neighbors.map(({ item }) => item))];
  const namedMountains = nearbyMountains.filter((mountain) => isNamedIn(mountain, mountainHint));
  const namedMountain =
    namedMountains.find((mountain) => mountain.tags.includes('featured')) ?? namedMountains[0];
  if (namedMountain) return namedMountain;

  const [highestClimbed] = mountainGrid
    .listItemsAlong(decimateLine(vertices, SUMMIT_RADIUS_M / 2), SUMMIT_RADIUS_M)
    .sort((first, second) => second.summitElevM - first.summitElevM);
  return highestClimbed ?? nearbyMountains[0];
}

/** Returns null when the course is too short or has no mountain within MAX_MOUNTAIN_DISTANCE_M. */
export function assignCourse(
  { mountainHint, parts, ...identity }: Course,
  mountainGrid: SpatialGrid<MergedMountain>,
): TrailDraft | null {
  const usableParts = parts.filter((part) => computeLineLengthM(part) >= MIN_COURSE_LENGTH_M);
  const mountain = findCourseMountain(mountainHint, usableParts.flat(), mountainGrid);
  if (mountain === undefined) return null;

  const summitParts = usableParts.filter(
    (part) => computeDistanceToLineM(mountain, part) <= SUMMIT_RADIUS_M,
  );
  const line = findLongestLine(summitParts) ?? findLongestLine(usableParts)!;
  return { ...identity, mountainId: mountain.id, line };
}
