import type { Poi, PoiType } from '@hiking/domain/catalog';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { decimateLine, roundCoordinate } from '../geometry/lines';
import type { SpatialGrid } from '../geometry/spatial-grid';
import { groupItems } from '../group-items';
import { computeShortHash } from '../hash';
import type { Landmark, LandmarkKind } from '../landmark';
import type { MergedMountain } from '../mountains/merge-peaks';
import { findPositionLabel } from '../names/landmark-label';
import { createLocalEntity, localizeName } from '../names/localize-name';
import type { MeasuredTrail } from './measure-trail';

const MAX_POI_COUNT_PER_TYPE = 20;
const MIN_POI_SPACING_M = 200;
const TRAILSIDE_RADIUS_M = 100;
const SUMMIT_AREA_RADIUS_M = 500;
const TRAILHEAD_FACILITY_RADIUS_M = 150;
const ACCESS_RADIUS_M = 1000;

const TRAILSIDE_KINDS: LandmarkKind[] = ['viewpoint', 'spring', 'campsite', 'shelter'];
const ACCESS_KINDS: LandmarkKind[] = ['station', 'busStop', 'parking', 'campsite'];

const POI_TYPE_BY_KIND: Partial<Record<LandmarkKind, PoiType>> = {
  trailhead: 'trailhead',
  parking: 'parking',
  station: 'transit',
  busStop: 'transit',
  viewpoint: 'viewpoint',
  spring: 'spring',
  campsite: 'campsite',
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
  const label = findPositionLabel(position, mountain, landmarkGrid);
  const name = label ? createLocalEntity(label, mountain.countryCode).name : '';
  return { kind: 'trailhead', name, translations: label ?? {}, ...position };
}

/** Returns the nearest landmark of each access kind. */
function listAccessLandmarks(trailhead: LatLon, landmarkGrid: SpatialGrid<Landmark>): Landmark[] {
  const landmarks = landmarkGrid.listNearbyItems(trailhead, ACCESS_RADIUS_M);
  return ACCESS_KINDS.flatMap((kind) => landmarks.find((landmark) => landmark.kind === kind) ?? []);
}

/** Prefers named landmarks. */
function selectSpacedLandmarks(landmarks: readonly PoiCandidate[]): PoiCandidate[] {
  const selectedLandmarks: PoiCandidate[] = [];
  const candidates = landmarks.toSorted(
    (first, second) => Number(first.name === '') - Number(second.name === ''),
  );
  for (const landmark of candidates) {
    const isSpaced = selectedLandmarks.every(
      (other) => computeDistanceM(landmark, other) >= MIN_POI_SPACING_M,
    );
    if (isSpaced) selectedLandmarks.push(landmark);
  }
  return selectedLandmarks;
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
    selectSpacedLandmarks(typeLandmarks)
      // The app shows the number of shelters, so they are not limited.
      .slice(0, type === 'shelter' ? Infinity : MAX_POI_COUNT_PER_TYPE)
      .map((landmark) => toPoi(landmark, type, mountain.id)),
  );
}
