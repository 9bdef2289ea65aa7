import Flatbush from 'flatbush';
import { computeBounds, expandBounds, toLatLon, type LatLon, type PolylinePoint } from '../geo';
import { createRoute, getPointAtDistance } from '../route';
import { computeDistanceToStepM } from '../route/step-distance';
import type { PathPoint } from '../track';
import { computeCoveredFraction, mergeRanges, type Range } from './ranges';
import { listWalkedSteps } from './steps';

/** The walked share from which a section is complete. The rest allows for detours and closures. */
export const COMPLETE_SECTION_SHARE = 0.9;

const SAMPLE_SPACING_M = 20;

/** Allows for GPS error under trees, and for the error of the published line. */
const MAX_OFFSET_M = 50;

/** A longer step is a gap in the track, and does not show which way the hiker went. */
const MAX_STEP_M = 500;

/** Divides `polyline` into parts of equal length, and returns their midpoints. */
function samplePolyline(polyline: readonly PolylinePoint[]): LatLon[] {
  const route = createRoute(polyline);
  const sampleCount = Math.max(1, Math.round(route.lengthM / SAMPLE_SPACING_M));
  return Array.from({ length: sampleCount }, (_, index) =>
    toLatLon(getPointAtDistance(route, ((index + 0.5) / sampleCount) * route.lengthM)),
  );
}

/** Returns the parts of a section that `path` covers on foot, as fractions of its length. */
export function findWalkedRanges(
  path: readonly PathPoint[],
  sectionPolyline: readonly PolylinePoint[],
): Range[] {
  const samples = samplePolyline(sectionPolyline);
  const sampleTree = new Flatbush(samples.length);
  for (const { lat, lon } of samples) sampleTree.add(lon, lat);
  sampleTree.finish();

  const walkedIndexes = new Set<number>();
  for (const step of listWalkedSteps(path)) {
    if (step.distanceM > MAX_STEP_M) continue;
    const { west, south, east, north } = expandBounds(
      computeBounds([step.from, step.to])!,
      MAX_OFFSET_M,
    );
    for (const index of sampleTree.search(west, south, east, north)) {
      const offsetM = computeDistanceToStepM(samples[index]!, step.from, step.to);
      if (offsetM <= MAX_OFFSET_M) walkedIndexes.add(index);
    }
  }
  return mergeRanges(
    [...walkedIndexes].map((index) => [index / samples.length, (index + 1) / samples.length]),
  );
}

/** Returns the area outside which a path cannot cover any part of the section. */
export function computeSectionBounds(sectionPolyline: readonly PolylinePoint[]) {
  return expandBounds(computeBounds(sectionPolyline.map(toLatLon))!, MAX_OFFSET_M + MAX_STEP_M);
}

/** Returns the share, from 0 to 1 in steps of 0.001, of a section that `disjointRanges` cover. */
export function computeWalkedShare(disjointRanges: readonly Range[]): number {
  return Math.round(computeCoveredFraction([0, 1], disjointRanges) * 1000) / 1000;
}
