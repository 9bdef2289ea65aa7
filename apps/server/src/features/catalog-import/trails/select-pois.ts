import type { Poi, PoiType } from '@hiking/domain/catalog';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { decimateLine, roundCoordinate } from '../geometry/lines';
import type { SpatialGrid } from '../geometry/spatial-grid';
import { groupItems } from '../group-items';
import { computeShortHash } from '../hash';
import type { Landmark, LandmarkKind } from '../landmark';
import type { MergedMountain } from '../mountains/merge-peaks';
import { listPositionLabels } from '../names/landmark-label';
import { createLocalEntity, localizeName } from '../names/localize-name';
import type { MeasuredTrail } from './measure-trail';

const MAX_POI_COUNT_PER_TYPE = 20;
const MIN_POI_SPACING_M = 200;
const TRAILSIDE_RADIUS_M = 100;
const SUMMIT_AREA_RADIUS_M = 500;
const TRAILHEAD_FACILITY_RADIUS_M = 150;
const ACCESS_RADIUS_M = 1000;

const TRAILSIDE_KINDS: LandmarkKind[] = ['hut', 'viewpoint', 'spring', 'campsite', 'shelter'];
const ACCESS_KINDS: LandmarkKind[] = ['station', 'busStop', 'parking', 'campsite'];

const POI_TYPE_BY_KIND: Partial<Record<LandmarkKind, PoiType>> = {
  trailhead: 'trailhead',
  parking: 'parking',
  station: 'transit',
  busStop: 'transit',
  viewpoint: 'viewpoint',
  spring: 'spring',
  campsite: 'campsite',
  hut: 'shelter',
  shelter: 'shelter',
};

type PoiCandidate = Omit<Landmark, 'source'>;

function createTrailhead(
  position: LatLon,
  mountain: MergedMountain,
  landmarkGrid: SpatialGrid<Landmark>,
): PoiCandidate {
  const facility = landmarkGrid
    .listNearbyItems(position, TRAILHEAD_FACILITY_RADIUS_M)
    .find(({ kind, name }) => kind === 'trailhead' && name !== '');
  if (facility) return { ...facility, ...position };
  const [label] = listPositionLabels(position, mountain, landmarkGrid);
  const name = label ? createLocalEntity(label, mountain.countryCode).name : '';
  return { kind: 'trailhead', name, translations: label ?? {}, ...position };
}

/** Returns the nearest landmark of each access kind. */
function listAccessLandmarks(trailhead: LatLon, landmarkGrid: SpatialGrid<Landmark>): Landmark[] {
  const landmarks = landmarkGrid.listNearbyItems(trailhead, ACCESS_RADIUS_M);
  return ACCESS_KINDS.flatMap((kind) => landmarks.find((landmark) => landmark.kind === kind) ?? []);
}

/** Huts matter for safety, so they precede other named landmarks, which precede unnamed ones. */
function getPrecedenceRank({ kind, name }: PoiCandidate): number {
  return [kind === 'hut', name !== '', true].indexOf(true);
}

function selectSpacedLandmarks(landmarks: readonly PoiCandidate[]): PoiCandidate[] {
  const selectedLandmarks: PoiCandidate[] = [];
  const candidates = landmarks.toSorted(
    (first, second) => getPrecedenceRank(first) - getPrecedenceRank(second),
  );
  for (const landmark of candidates) {
    const isSpaced = selectedLandmarks.every(
      (other) => computeDistanceM(landmark, other) >= MIN_POI_SPACING_M,
    );
    if (isSpaced) selectedLandmarks.push(landmark);
  }
  return selectedLandmarks.slice(0, MAX_POI_COUNT_PER_TYPE);
}

function toPoi(landmark: PoiCandidate, type: PoiType, mountainId: string): Poi {
  const lat = roundCoordinate(landmark.lat);
  const lon = roundCoordinate(landmark.lon);
  const id = `poi-${computeShortHash(mountainId)}-${computeShortHash(type, lat, lon)}`;
  return { id, mountainId, type, ...localizeName(landmark.name, landmark.translations), lat, lon };
}

/** Selects the trailheads, the access to each, and the facilities along the trails. */
export function selectPois(
  trails: readonly MeasuredTrail[],
  mountain: MergedMountain,
  landmarkGrid: SpatialGrid<Landmark>,
): Poi[] {
  const trailPositions = trails.flatMap(({ route }) =>
    decimateLine(route.vertices, TRAILSIDE_RADIUS_M),
  );
  const trailsideLandmarks = [
    ...landmarkGrid.listNearbyItems(mountain, SUMMIT_AREA_RADIUS_M),
    ...landmarkGrid.listItemsAlong(trailPositions, TRAILSIDE_RADIUS_M),
  ].filter(({ kind }) => TRAILSIDE_KINDS.includes(kind));
  const landmarks = [
    ...trails.map(({ trailhead }) => createTrailhead(trailhead, mountain, landmarkGrid)),
    ...trails.flatMap(({ trailhead }) => listAccessLandmarks(trailhead, landmarkGrid)),
    ...trailsideLandmarks,
  ];

  const landmarksByType = groupItems(landmarks, ({ kind }) => POI_TYPE_BY_KIND[kind]!);
  return [...landmarksByType].flatMap(([type, typeLandmarks]) =>
    selectSpacedLandmarks(typeLandmarks).map((landmark) => toPoi(landmark, type, mountain.id)),
  );
}
