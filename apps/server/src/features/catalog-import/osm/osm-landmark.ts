import type { LatLon } from '@hiking/domain/geo';
import { containsHangul } from '@hiking/domain/toponym';
import {
  parseLandmarkName,
  TRAILHEAD_NAME_PATTERN,
  type Landmark,
  type LandmarkKind,
} from '../landmark';
import {
  findTagEntry,
  getOsmTranslations,
  hasTagValue,
  type OsmTags,
  type TagTable,
} from './osm-file';

const STOP_NUMBER_PATTERN = /^\d{3,} /;

const MOUNTAIN_SHELTER_TYPES = ['basic_hut', 'lean_to', 'rock_shelter'];
const MOUNTAIN_SHELTER_NAME_PATTERN =
  /대피소|산장|小屋|山荘|r[ei]fug|caban|biva|bivouac|hütte|\bhut\b|bothy/i;

const KIND_BY_TAG: TagTable<LandmarkKind> = {
  highway: { trailhead: 'trailhead', bus_stop: 'busStop' },
  amenity: { parking: 'parking', bus_station: 'busStop', drinking_water: 'spring' },
  railway: { station: 'station', halt: 'station' },
  tourism: {
    viewpoint: 'viewpoint',
    camp_site: 'campsite',
    alpine_hut: 'shelter',
    wilderness_hut: 'shelter',
  },
  natural: { spring: 'spring', saddle: 'pass' },
  religion: { buddhist: 'temple', shinto: 'temple' },
  place: {
    town: 'settlement',
    village: 'settlement',
    hamlet: 'settlement',
    suburb: 'settlement',
    quarter: 'settlement',
    neighbourhood: 'settlement',
    locality: 'locality',
    isolated_dwelling: 'locality',
  },
  mountain_pass: { yes: 'pass' },
  historic: { city_gate: 'pass' },
};

/** `amenity=shelter` alone is more often a pavilion, a picnic roof or a bus shelter. */
function isMountainShelter(tags: OsmTags): boolean {
  if (tags.amenity !== 'shelter' || tags.shelter_type === 'public_transport') return false;
  return (
    hasTagValue(tags, 'shelter_type', MOUNTAIN_SHELTER_TYPES) ||
    MOUNTAIN_SHELTER_NAME_PATTERN.test(tags.name ?? '')
  );
}

export function getLandmarkKind(tags: OsmTags): LandmarkKind | undefined {
  if (hasTagValue(tags, 'access', ['no', 'private'])) return undefined;
  const kind = findTagEntry(tags, KIND_BY_TAG);
  if (kind === 'spring' && tags.drinking_water === 'no') return undefined;
  if (kind) return kind;
  if (isMountainShelter(tags)) return 'shelter';
  const isTransit = tags.public_transport !== undefined || tags.shelter_type === 'public_transport';
  return !isTransit && TRAILHEAD_NAME_PATTERN.test(tags.name ?? '') ? 'trailhead' : undefined;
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
