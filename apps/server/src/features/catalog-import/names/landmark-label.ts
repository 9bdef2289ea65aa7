import type { LatLon } from '@hiking/domain/geo';
import { containsHangul, containsProperNoun } from '@hiking/domain/toponym';
import type { Neighbor, SpatialGrid } from '../geometry/spatial-grid';
import type { Landmark, LandmarkKind } from '../landmark';
import type { MergedMountain } from '../mountains/merge-peaks';
import { listAllNames, localizeName } from './localize-name';
import { getNameKey } from './name-key';
import { toTranslations, type Translations } from './trail-name-formats';

const SETTLEMENT_RADIUS_M = 1500;
const BUS_STOP_RADIUS_M = 250;

/** In order of preference, each kind with the distance within which it names a position. */
const LABEL_RADII_M: [LandmarkKind, number][] = [
  ['trailhead', 300],
  ['station', 250],
  ['temple', 450],
  ['shelter', 300],
  ['pass', 250],
  ['settlement', 1100],
  ['parking', 250],
  ['locality', 400],
  ['busStop', BUS_STOP_RADIUS_M],
  ['station', 700],
  ['trailhead', 700],
  ['temple', 900],
  ['parking', 500],
  ['busStop', 500],
  ['campsite', 400],
  ['spring', 300],
  ['settlement', SETTLEMENT_RADIUS_M],
];

/** The words of a facility's name that are not part of a toponym, in `RegExp` syntax. */
const KOREAN_FACILITY_WORDS = [
  '탐방 ?(지원)? ?센터|탐방 ?안내소|(공원 ?)?지킴터|매표소|분소',
  '들머리|날머리|등산로?|탐방로|산행|코스|입구|출발점|지구',
  '주차장?|제 ?\\d|\\d번?(?= ?주차장)|공영|공용|유료|무료|대형|소형|간이|임시|노상|사설|신설|승용|공터|작은',
  '(장애인|방문[자객]|등산객) ?전?용|전용',
  '(시내|시외|마을|순환)?버스|셔틀|전동차|지하철역|정류[장소]|종점',
  '앞| (내|옆|건너)',
].join('|');
const KOREAN_FACILITY_SUFFIX_PATTERN = new RegExp(`( ?(${KOREAN_FACILITY_WORDS}))+$`);
const KOREAN_FACILITY_PREFIX_PATTERN = /^(.*([국도군]립공원|사무소)|들머리|날머리) ?/;
const KOREAN_LABEL_PATTERN = /^[가-힣][가-힣\d ]{1,9}$/;
const KOREAN_PEAK_PATTERN = /..[산봉대]$/;

/** Returns the toponym in a facility's name, such as 정릉 in 정릉탐방지원센터, or null. */
function extractKoreanToponym(name: string, mountainName: string): string | null {
  const facilityName = name.replace(KOREAN_FACILITY_PREFIX_PATTERN, '');
  const toponym = facilityName
    .replace(KOREAN_FACILITY_SUFFIX_PATTERN, '')
    .replace(`${mountainName} `, '');
  // 천왕봉 주차장 is not on the peak 천왕봉, so it keeps its whole name.
  const label = KOREAN_PEAK_PATTERN.test(toponym) ? facilityName : toponym;
  return KOREAN_LABEL_PATTERN.test(label) && containsProperNoun(label) ? label : null;
}

/** Returns null when `landmark` has no toponym, or only repeats the name of `mountain`. */
export function getLandmarkLabel(
  landmark: Landmark,
  mountain: MergedMountain,
): Translations | null {
  const name = containsHangul(landmark.name)
    ? extractKoreanToponym(landmark.name, mountain.name)
    : landmark.name;
  if (!name) return null;

  const nameKey = getNameKey(name);
  const mountainKeys = [...listAllNames(mountain), ...mountain.aliases].map(getNameKey);
  const repeatsMountainName = mountainKeys.some((key) => key !== '' && nameKey.endsWith(key));
  if (repeatsMountainName && landmark.kind !== 'shelter') return null;
  return toTranslations(localizeName(name, name === landmark.name ? landmark.translations : {}));
}

function listLandmarksWithin(neighbors: Neighbor<Landmark>[], kind: LandmarkKind, radiusM: number) {
  return neighbors
    .filter(({ item, distanceM }) => item.kind === kind && distanceM <= radiusM)
    .map(({ item }) => item);
}

/** A bus stop that has the name of a settlement marks what hikers call by that name. */
function findSettlementOfBusStop(neighbors: Neighbor<Landmark>[]) {
  const busStops = listLandmarksWithin(neighbors, 'busStop', BUS_STOP_RADIUS_M);
  return listLandmarksWithin(neighbors, 'settlement', SETTLEMENT_RADIUS_M).find((settlement) =>
    busStops.some(({ name }) => name === settlement.name),
  );
}

/** Returns the best name for the start or the end of a trail, or null without a named landmark. */
export function findPositionLabel(
  position: LatLon,
  mountain: MergedMountain,
  landmarkGrid: SpatialGrid<Landmark>,
): Translations | null {
  const neighbors = landmarkGrid.listNeighbors(position, SETTLEMENT_RADIUS_M);
  const landmarks = LABEL_RADII_M.flatMap(([kind, radiusM]) =>
    listLandmarksWithin(neighbors, kind, radiusM),
  );
  const settlement = findSettlementOfBusStop(neighbors);
  if (settlement) landmarks.unshift(settlement);

  for (const landmark of landmarks) {
    const label = getLandmarkLabel(landmark, mountain);
    if (label) return label;
  }
  return null;
}
