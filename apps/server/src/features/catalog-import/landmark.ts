import type { PoiType } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { LocalizedNames } from '@hiking/domain/locale';

export type LandmarkKind =
  | Exclude<PoiType, 'transit'>
  | 'station'
  | 'busStop'
  | 'hut'
  | 'temple'
  | 'settlement'
  | 'pass'
  | 'locality';

/** A point that can become a POI or give a trail its name. `name` is empty when it has none. */
export interface Landmark extends LatLon {
  kind: LandmarkKind;
  name: string;
  translations: LocalizedNames;
}

/** Korean and Japanese names of park entrances, which OSM rarely tags as `highway=trailhead`. */
export const TRAILHEAD_NAME_PATTERN =
  /(탐방 ?지원 ?센터|탐방 ?안내소|지킴터|들머리|등산로 ?입구|登山口)$/;
