import type { Trail } from '@hiking/domain/catalog';
import { computeBearingDeg, computeDistanceM } from '@hiking/domain/geo';
import { decimateLine } from '../geometry/lines';
import type { SpatialGrid } from '../geometry/spatial-grid';
import type { Landmark, LandmarkKind } from '../landmark';
import type { MergedMountain } from '../mountains/merge-peaks';
import { findPositionLabel, getLandmarkLabel } from '../names/landmark-label';
import { createLocalEntity } from '../names/localize-name';
import {
  formatAscentName,
  formatLoopName,
  formatNumberedName,
  formatSectionName,
  formatSideName,
  formatTraverseName,
  formatViaName,
  toTranslations,
  type Translations,
} from '../names/trail-name-formats';
import type { MeasuredTrail } from './measure-trail';

const MAX_SUMMIT_END_DISTANCE_M = 400;
const VIA_PEAK_RADIUS_M = 80;
const VIA_LANDMARK_RADIUS_M = 200;
const VIA_KINDS: LandmarkKind[] = ['pass', 'temple', 'shelter', 'trailhead', 'locality'];

export type ImportedTrail = Omit<Trail, 'popularity'>;

interface NamingContext {
  mountain: MergedMountain;
  mountainGrid: SpatialGrid<MergedMountain>;
  landmarkGrid: SpatialGrid<Landmark>;
}

function createBaseName(trail: MeasuredTrail, { mountain, landmarkGrid }: NamingContext) {
  if (trail.title) {
    const title = toTranslations(trail.title);
    return trail.forestTrailId ? formatSectionName(title, toTranslations(mountain)) : title;
  }

  const isLoop = trail.shape === 'loop';
  const startLabel = findPositionLabel(trail.trailhead, mountain, landmarkGrid);
  if (!startLabel) return formatSideName(computeBearingDeg(mountain, trail.trailhead), isLoop);
  if (isLoop) return formatLoopName(startLabel);

  const end = trail.route.vertices.at(-1)!;
  const endsAtSummit = computeDistanceM(end, mountain) <= MAX_SUMMIT_END_DISTANCE_M;
  const endLabel = endsAtSummit ? null : findPositionLabel(end, mountain, landmarkGrid);
  return endLabel && endLabel.en !== startLabel.en
    ? formatTraverseName(startLabel, endLabel)
    : formatAscentName(startLabel);
}

/** Returns the other peaks that `trail` crosses, highest first, and then its landmarks. */
function listViaLabels(trail: MeasuredTrail, context: NamingContext): Translations[] {
  const { mountain, mountainGrid, landmarkGrid } = context;
  const positions = decimateLine(trail.route.vertices, VIA_PEAK_RADIUS_M);
  const peakLabels = mountainGrid
    .listItemsAlong(positions, VIA_PEAK_RADIUS_M)
    .filter((peak) => peak.name !== mountain.name)
    .sort((first, second) => second.summitElevM - first.summitElevM)
    .map(toTranslations);
  const landmarkLabels = landmarkGrid
    .listItemsAlong(positions, VIA_LANDMARK_RADIUS_M)
    .filter(({ kind }) => VIA_KINDS.includes(kind))
    .flatMap((landmark) => getLandmarkLabel(landmark, mountain) ?? []);
  return [...peakLabels, ...landmarkLabels];
}

function createUniqueName(
  trail: MeasuredTrail,
  context: NamingContext,
  trailByEnglishName: ReadonlyMap<string, MeasuredTrail>,
): Translations {
  const baseName = createBaseName(trail, context);
  const sameNameTrail = trailByEnglishName.get(baseName.en);
  if (sameNameTrail === undefined) return baseName;

  const sharedLabels = listViaLabels(sameNameTrail, context).map(({ en }) => en);
  const viaName = listViaLabels(trail, context)
    .filter(({ en }) => !sharedLabels.includes(en) && !baseName.en.includes(en))
    .map((label) => formatViaName(baseName, label))
    .find(({ en }) => !trailByEnglishName.has(en));
  if (viaName) return viaName;

  let ordinal = 2;
  while (trailByEnglishName.has(formatNumberedName(baseName, ordinal).en)) ordinal++;
  return formatNumberedName(baseName, ordinal);
}

/** Gives each trail of one mountain a name that is unique on that mountain. */
export function assignTrailNames(
  trails: readonly MeasuredTrail[],
  context: NamingContext,
): ImportedTrail[] {
  const trailByEnglishName = new Map<string, MeasuredTrail>();
  // The shortest summit trail gets the unqualified name.
  const orderedTrails = trails.toSorted(
    (first, second) =>
      Number(second.reachesSummit) - Number(first.reachesSummit) ||
      first.distanceM - second.distanceM,
  );
  return orderedTrails.map((trail) => {
    const translations = createUniqueName(trail, context, trailByEnglishName);
    trailByEnglishName.set(translations.en, trail);
    const { title, route, ...figures } = trail;
    return { ...figures, ...createLocalEntity(translations, context.mountain.countryCode) };
  });
}
