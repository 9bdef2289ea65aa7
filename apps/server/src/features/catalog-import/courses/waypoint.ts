import type { LatLon } from '@hiking/domain/geo';
import { TRAILHEAD_NAME_PATTERN, type Landmark, type LandmarkKind } from '../landmark';
import { normalizeName } from '../names/localize-name';

/** The head noun of a Korean name is its last word: 주차장 화장실 is a toilet, not a car park. */
const KIND_PATTERNS: [LandmarkKind, RegExp][] = [
  ['trailhead', TRAILHEAD_NAME_PATTERN],
  ['trailhead', /(매표소|분소)$/],
  ['parking', /주차장$/],
  ['busStop', /(정류장|정류소|버스 ?종점|터미널)$/],
  ['station', /^[가-힣]{2,6}(?<![지구묘유영])역$/],
  ['viewpoint', /(전망대|전망바위|전망데크|조망점|조망터|조망대|조망바위)$/],
  ['spring', /(약수터?|샘터?)$/],
  ['campsite', /(야영장|캠핑장|캠프장)$/],
  ['hut', /대피소$/],
  ['shelter', /(정자|팔각정)( ?쉼터)?$/],
  ['temple', /^(?!.*(경사|공사|축사|막사|청사|기암))[가-힣]{2,3}[사암]$/],
  ['settlement', /^[가-힣]{2,4} ?마을$/],
  ['pass', /^[가-힣]{1,4}(?<!문화)(재|령|고개)$/],
  ['locality', /^[가-힣]{2,5} ?(자연휴양림|휴양림|폭포|계곡|저수지|휴게소|공원|입구)$/],
];

const GENERIC_WORD_PATTERN =
  /시내|마을|셔틀|버스|간이|공영|공용|유료|무료|대형|소형|임시|등산로|입구|들머리|매표소|주차장|정류[장소]|종점|[전조]망(대|점|터|바위|데크)|약수터?|샘터?|야영장|캠핑장|대피소|정자|팔각정|쉼터|[\s\d]/g;

/** Infers the kind from the name. Returns null for junctions, benches, signs and the like. */
export function parseWaypoint(text: string, position: LatLon): Landmark | null {
  const name = normalizeName(text.replace(/\(.*?\)/g, ' ')).replace(/ ?\d+(번 ?출구)?$/, '');
  const [kind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(name)) ?? [];
  if (kind === undefined) return null;
  const isGeneric = name.replace(GENERIC_WORD_PATTERN, '') === '';
  return { kind, name: isGeneric ? '' : name, translations: {}, ...position };
}
