import type { LatLon } from '@hiking/domain/geo';
import {
  parseLandmarkName,
  TRAILHEAD_NAME_PATTERN,
  type Landmark,
  type LandmarkKind,
} from '../landmark';
import { containsHangul } from '../names/korean';
import { findTagEntry, getOsmTranslations, hasTagValue, type OsmTags } from './osm-file';

const STOP_NUMBER_PATTERN = /^\d{3,} /;

const KIND_BY_TAG: Record<string, LandmarkKind> = {
  'highway=trailhead': 'trailhead',
  'amenity=parking': 'parking',
  'highway=bus_stop': 'busStop',
  'amenity=bus_station': 'busStop',
  'railway=station': 'station',
  'railway=halt': 'station',
  'tourism=viewpoint': 'viewpoint',
  'natural=spring': 'spring',
  'amenity=drinking_water': 'spring',
  'tourism=camp_site': 'campsite',
  'amenity=shelter': 'shelter',
  'tourism=alpine_hut': 'hut',
  'tourism=wilderness_hut': 'hut',
  'religion=buddhist': 'temple',
  'religion=shinto': 'temple',
  'place=town': 'settlement',
  'place=village': 'settlement',
  'place=hamlet': 'settlement',
  'place=suburb': 'settlement',
  'place=quarter': 'settlement',
  'place=neighbourhood': 'settlement',
  'natural=saddle': 'pass',
  'mountain_pass=yes': 'pass',
  'historic=city_gate': 'pass',
  'place=locality': 'locality',
  'place=isolated_dwelling': 'locality',
};

export function getLandmarkKind(tags: OsmTags): LandmarkKind | undefined {
  if (hasTagValue(tags, 'access', ['no', 'private'])) return undefined;
  if (tags.shelter_type === 'public_transport' || tags.drinking_water === 'no') return undefined;
  const hasTrailheadName = !tags.public_transport && TRAILHEAD_NAME_PATTERN.test(tags.name ?? '');
  return findTagEntry(tags, KIND_BY_TAG) ?? (hasTrailheadName ? 'trailhead' : undefined);
}

function getLandmarkName(kind: LandmarkKind, tags: OsmTags): string {
  const name = parseLandmarkName(tags.name ?? '');
  if (kind === 'busStop') return name.replace(STOP_NUMBER_PATTERN, '');
  // Korean stations are mapped without 역, which distinguishes 도봉산역 from the mountain.
  return kind === 'station' && containsHangul(name) ? name.replace(/역?$/, '역') : name;
}

export function createOsmLandmark(kind: LandmarkKind, tags: OsmTags, position: LatLon): Landmark {
  const name = getLandmarkName(kind, tags);
  const translations = name === tags.name ? getOsmTranslations(tags) : {};
  return { source: 'osm', kind, name, translations, lat: position.lat, lon: position.lon };
}
