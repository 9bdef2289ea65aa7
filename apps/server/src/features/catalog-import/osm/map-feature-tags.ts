import type { MapAreaKind, MapFeatureKind, MapLineKind } from '../../catalog/map-feature';
import { findTagEntry, type OsmTags } from './osm-file';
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

const LINE_KIND_BY_TAG: Record<string, MapLineKind> = {
  'highway=path': 'path',
  'highway=bridleway': 'path',
  'highway=steps': 'steps',
  'highway=track': 'track',
  'highway=footway': 'footway',
  'highway=motorway': 'majorRoad',
  'highway=trunk': 'majorRoad',
  'highway=primary': 'majorRoad',
  'highway=motorway_link': 'mediumRoad',
  'highway=trunk_link': 'mediumRoad',
  'highway=primary_link': 'mediumRoad',
  'highway=secondary': 'mediumRoad',
  'highway=tertiary': 'mediumRoad',
  'highway=secondary_link': 'minorRoad',
  'highway=tertiary_link': 'minorRoad',
  'highway=unclassified': 'minorRoad',
  'highway=residential': 'minorRoad',
  'highway=living_street': 'minorRoad',
  'highway=pedestrian': 'serviceRoad',
  'highway=service': 'serviceRoad',
  'railway=rail': 'railway',
  'railway=narrow_gauge': 'railway',
  'waterway=river': 'river',
  'waterway=canal': 'river',
  'waterway=stream': 'stream',
};

const AREA_KIND_BY_TAG: Record<string, MapAreaKind> = {
  'natural=water': 'water',
  'landuse=reservoir': 'water',
  'waterway=riverbank': 'water',
  'natural=wood': 'forest',
  'landuse=forest': 'forest',
  'natural=bare_rock': 'rock',
  'natural=scree': 'rock',
  'landuse=residential': 'builtUp',
  'landuse=commercial': 'builtUp',
  'landuse=industrial': 'builtUp',
  'landuse=retail': 'builtUp',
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
