import { computeBearingDeg, computeDistanceM } from '@hiking/domain/geo';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import { decimateLine } from '../geometry/lines';
import type { SpatialGrid } from '../geometry/spatial-grid';
import type { Landmark, LandmarkKind } from '../landmark';
import type { MergedMountain } from '../mountains/merge-peaks';
import type { MeasuredTrail } from '../trails/measure-trail';
import { findPositionLabel, getLandmarkLabel } from './landmark-label';
import {
  formatAscentName,
  formatCrossingName,
  formatDestinationName,
  formatLoopName,
  formatPeakPairLabel,
  formatRouteName,
  formatSectionName,
  formatSideLabel,
  formatTraverseName,
  formatViaName,
  getDirection,
  toTranslations,
  type Translations,
} from './trail-name-formats';

const MAX_SUMMIT_END_DISTANCE_M = 400;
const VIA_SAMPLE_SPACING_M = 50;
const VIA_LANDMARK_RADIUS_M = 200;
const VIA_KINDS: LandmarkKind[] = ['pass', 'temple', 'shelter', 'trailhead', 'locality'];

export interface NamingContext {
  mountain: MergedMountain;
  mountainGrid: SpatialGrid<MergedMountain>;
  landmarkGrid: SpatialGrid<Landmark>;
}

/** Returns the peaks that `trail` crosses, in order along it. */
function listCrossedPeaks(trail: MeasuredTrail, { mountainGrid }: NamingContext): MergedMountain[] {
  const positions = decimateLine(trail.route.vertices, VIA_SAMPLE_SPACING_M);
  return mountainGrid.listItemsAlong(positions, SUMMIT_RADIUS_M);
}

/** Returns the `peaks` other than `mountain`, highest first. */
function rankOtherPeaks(peaks: MergedMountain[], mountain: MergedMountain): MergedMountain[] {
  return peaks
    .filter((peak) => peak.name !== mountain.name)
    .sort((first, second) => second.summitElevM - first.summitElevM);
}

function listLandmarkLabels(trail: MeasuredTrail, context: NamingContext): Translations[] {
  return context.landmarkGrid
    .listItemsAlong(decimateLine(trail.route.vertices, VIA_SAMPLE_SPACING_M), VIA_LANDMARK_RADIUS_M)
    .filter(({ kind }) => VIA_KINDS.includes(kind))
    .flatMap((landmark) => getLandmarkLabel(landmark, context.mountain) ?? []);
}

/** Returns the other peaks that `trail` crosses, highest first, and then its landmarks. */
export function listViaLabels(trail: MeasuredTrail, context: NamingContext): Translations[] {
  const peaks = rankOtherPeaks(listCrossedPeaks(trail, context), context.mountain);
  return [...peaks.map(toTranslations), ...listLandmarkLabels(trail, context)];
}

/** Returns the end of `trail`, or null when it ends at its start or at the summit. */
function findTraverseEnd(trail: MeasuredTrail, mountain: MergedMountain) {
  const end = trail.route.vertices.at(-1)!;
  const endsAtSummit = computeDistanceM(end, mountain) <= MAX_SUMMIT_END_DISTANCE_M;
  return trail.shape === 'loop' || endsAtSummit ? null : end;
}

function formatShapeName(trail: MeasuredTrail, label: Translations): Translations {
  return trail.shape === 'loop' ? formatLoopName(label) : formatRouteName(label);
}

function describeByTitle({ title, forestTrailId }: MeasuredTrail, { mountain }: NamingContext) {
  if (title === null) return null;
  const name = toTranslations(title);
  return forestTrailId ? formatSectionName(name, toTranslations(mountain)) : name;
}

function describeByEnds(trail: MeasuredTrail, { mountain, landmarkGrid }: NamingContext) {
  const startLabel = findPositionLabel(trail.trailhead, mountain, landmarkGrid);
  const end = findTraverseEnd(trail, mountain);
  const endLabel = end && findPositionLabel(end, mountain, landmarkGrid);
  if (!startLabel) return endLabel && formatDestinationName(endLabel);
  if (trail.shape === 'loop') return formatLoopName(startLabel);
  return endLabel && endLabel.en !== startLabel.en
    ? formatTraverseName(startLabel, endLabel)
    : formatAscentName(startLabel);
}

/** Names the highest other peak of `trail`, and its own mountain when it climbs that too. */
function describeByPeaks(trail: MeasuredTrail, context: NamingContext) {
  const crossedPeaks = listCrossedPeaks(trail, context);
  const [otherPeak] = rankOtherPeaks(crossedPeaks, context.mountain);
  if (otherPeak === undefined) return null;
  const [first, second] = crossedPeaks
    .filter(({ id }) => id === otherPeak.id || id === context.mountain.id)
    .map(toTranslations);
  // A subsidiary peak such as 용문산 장군봉 already has the mountain in its name.
  const namesBothPeaks = first && second && !otherPeak.name.startsWith(context.mountain.name);
  const label = namesBothPeaks ? formatPeakPairLabel(first, second) : toTranslations(otherPeak);
  return formatShapeName(trail, label);
}

function formatSideName(trail: MeasuredTrail, mountain: MergedMountain): Translations {
  const mountainName = toTranslations(mountain);
  const startDirection = getDirection(computeBearingDeg(mountain, trail.trailhead));
  const end = findTraverseEnd(trail, mountain);
  const endDirection = end && getDirection(computeBearingDeg(mountain, end));
  return trail.reachesSummit && endDirection && endDirection !== startDirection
    ? formatCrossingName(mountainName, startDirection, endDirection)
    : formatShapeName(trail, formatSideLabel(mountainName, startDirection));
}

function describeBySide(trail: MeasuredTrail, context: NamingContext): Translations {
  const sideName = formatSideName(trail, context.mountain);
  const [viaLabel] = listLandmarkLabels(trail, context);
  return viaLabel ? formatViaName(sideName, viaLabel) : sideName;
}

/** Names `trail` after its most specific known fact. The name may not be unique. */
export function describeTrail(trail: MeasuredTrail, context: NamingContext): Translations {
  return (
    describeByTitle(trail, context) ??
    describeByEnds(trail, context) ??
    describeByPeaks(trail, context) ??
    describeBySide(trail, context)
  );
}
