import type { PoiType } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { LocalizedNames } from '@hiking/domain/locale';
import { containsHangul } from '@hiking/domain/toponym';
import { normalizeName } from './names/localize-name';

export type LandmarkKind =
  | Exclude<PoiType, 'transit'>
  | 'station'
  | 'busStop'
  | 'temple'
  | 'settlement'
  | 'pass'
  | 'locality';

/** A point that can become a POI or give a trail its name. `name` is empty when it has none. */
export interface Landmark extends LatLon {
  source: 'osm' | 'waypoint';
  kind: LandmarkKind;
  name: string;
  translations: LocalizedNames;
}

/** Korean and Japanese names of park entrances, which OSM rarely tags as `highway=trailhead`. */
export const TRAILHEAD_NAME_PATTERN =
  /(탐방 ?(지원)? ?센터|탐방 ?안내소|지킴터|들머리|등산로 ?입구|登山口)$/;

const GENERIC_KOREAN_WORD_PATTERN =
  /시내|마을|셔틀|버스|간이|공영|공용|유료|무료|대형|소형|임시|등산로|입구|들머리|매표소|주차장|정류[장소]|종점|[전조]망(대|점|터|바위|데크)|약수터?|샘터?|야영장|캠핑장|대피소|정자|팔각정|쉼터|[\s\d]/g;

/** Returns an empty string for a name that only states the kind, which the app translates. */
export function parseLandmarkName(text: string): string {
  if (!containsHangul(text)) return normalizeName(text);
  const name = normalizeName(text.replace(/\(.*?\)/g, ' ').replace(/(?<=[가-힣])\.(?=.)/g, '·'));
  return name.replace(GENERIC_KOREAN_WORD_PATTERN, '') === '' ? '' : name;
}
