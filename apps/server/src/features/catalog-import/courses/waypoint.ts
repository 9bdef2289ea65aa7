import type { LatLon } from '@hiking/domain/geo';
import {
  parseLandmarkName,
  TRAILHEAD_NAME_PATTERN,
  type Landmark,
  type LandmarkKind,
} from '../landmark';
import { normalizeName } from '../names/localize-name';

/** The head noun of a Korean name is its last word: 주차장 화장실 is a toilet, not a parking lot. */
const KIND_PATTERNS: [LandmarkKind, RegExp][] = [
  ['trailhead', TRAILHEAD_NAME_PATTERN],
  ['trailhead', /(매표소|분소)$/],
  ['parking', /주차장$/],
  ['busStop', /(정류장|정류소|종점|터미널)$/],
  ['station', /^[가-힣]{2,6}(?<![지구묘유영])역$/],
  ['viewpoint', /(전망대|전망바위|전망데크|조망점|조망터|조망대|조망바위)$/],
  ['spring', /(약수터?|샘터?)$/],
  ['campsite', /(야영장|캠핑장|캠프장)$/],
  ['shelter', /대피소$/],
  ['temple', /^(?!.*(경사|공사|축사|막사|청사|기암))[가-힣]{2,3}[사암]$/],
  ['settlement', /^([가-힣]{2,4} ?마을(회관)?|[가-힣]{2}(?<![거다머자우])\d?리)$/],
  ['pass', /^[가-힣]{1,4}(?<!문화)(재|령|고개)$/],
  [
    'locality',
    /^[가-힣]{2,5} ?(자연휴양림|휴양림|폭포|계곡|저수지|휴게소|공원|입구|골|지구|삼거리|서원|아파트)$/,
  ],
];

/** Matches remarks in parentheses, and a trailing serial number or station exit. */
const ANNOTATION_PATTERN = /\(.*?\)|\d+(번 ?출구)?$/g;

function correctSpelling(text: string): string {
  return text.replace('센타', '센터').replace('사사지구', '사지구');
}

/** Infers the kind from the name. Returns null for junctions, benches, signs and the like. */
export function parseWaypoint(text: string, position: LatLon): Landmark | null {
  const name = normalizeName(correctSpelling(text).replace(ANNOTATION_PATTERN, ' '));
  const [kind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(name)) ?? [];
  if (kind === undefined) return null;
  return { source: 'waypoint', kind, name: parseLandmarkName(name), translations: {}, ...position };
}
