import type { MapAreaKind, MapFeatureKind, MapLineKind } from '../../catalog/map-feature';
import { findTagEntry, type OsmTags, type TagTable } from './osm-file';
import { classifyWalkableWay } from './walkable-way';

export const MIN_ZOOM_BY_KIND: Record<MapFeatureKind, number> = {
  water: 8,
  forest: 8,
  majorRoad: 9,
  river: 9,
  builtUp: 10,
  rock: 11,
  mediumRoad: 11,
  railway: 11,
  path: 11,
  track: 12,
  stream: 12,
  steps: 12,
  minorRoad: 13,
  footway: 13,
  serviceRoad: 14,
};

const LINE_KIND_BY_TAG: TagTable<MapLineKind> = {
  highway: {
    path: 'path',
    bridleway: 'path',
    steps: 'steps',
    track: 'track',
    footway: 'footway',
    motorway: 'majorRoad',
    trunk: 'majorRoad',
    primary: 'majorRoad',
    motorway_link: 'mediumRoad',
    trunk_link: 'mediumRoad',
    primary_link: 'mediumRoad',
    secondary: 'mediumRoad',
    tertiary: 'mediumRoad',
    secondary_link: 'minorRoad',
    tertiary_link: 'minorRoad',
    unclassified: 'minorRoad',
    residential: 'minorRoad',
    living_street: 'minorRoad',
    pedestrian: 'serviceRoad',
    service: 'serviceRoad',
  },
  railway: { rail: 'railway', narrow_gauge: 'railway' },
  waterway: { river: 'river', canal: 'river', stream: 'stream' },
};

const AREA_KIND_BY_TAG: TagTable<MapAreaKind> = {
  natural: { water: 'water', wood: 'forest', bare_rock: 'rock', scree: 'rock' },
  landuse: {
    reservoir: 'water',
    forest: 'forest',
    residential: 'builtUp',
    commercial: 'builtUp',
    industrial: 'builtUp',
    retail: 'builtUp',
  },
  waterway: { riverbank: 'water' },
};

const TRAIL_KINDS: MapLineKind[] = ['path', 'steps', 'track', 'footway'];

/** Omits tunnels, sidewalks, and closed or climbing paths, which would look like open trails. */
export function getMapLineKind(tags: OsmTags): MapLineKind | undefined {
  const kind = findTagEntry(tags, LINE_KIND_BY_TAG);
  if (kind === undefined || tags.tunnel === 'yes' || tags.tunnel === 'culvert') return undefined;
  return TRAIL_KINDS.includes(kind) && classifyWalkableWay(tags) !== 'trail' ? undefined : kind;
}

export function getMapAreaKind(tags: OsmTags): MapAreaKind | undefined {
  return findTagEntry(tags, AREA_KIND_BY_TAG);
}
