import type { LatLon } from '../geo';
import type { NamedEntity } from '../locale';

export const POI_TYPES = [
  'trailhead',
  'parking',
  'transit',
  'viewpoint',
  'spring',
  'campsite',
  'shelter',
] as const;
export type PoiType = (typeof POI_TYPES)[number];

/** `name` is an empty string when the point has none. */
export interface Poi extends NamedEntity, LatLon {
  id: string;
  mountainId: string;
  type: PoiType;
}
