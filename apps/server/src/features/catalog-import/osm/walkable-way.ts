import type { PositionedNode } from './node-store';
import { hasTagValue, type OsmTags } from './osm-file';

/** A `road` is open to cars. A `link`, such as a sidewalk, is neither a road nor a trail. */
export type WayClass = 'trail' | 'road' | 'link';

export interface WalkableWay {
  wayClass: WayClass;
  nodes: PositionedNode[];
}

const TRAIL_HIGHWAYS = ['path', 'track', 'steps', 'footway', 'bridleway'];
const LINK_HIGHWAYS = ['pedestrian', 'cycleway'];
const ROAD_HIGHWAYS = [
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
];
const STREET_FOOTWAYS = ['sidewalk', 'crossing', 'traffic_island', 'access_aisle'];

const DENIED_ACCESS = ['no', 'private', 'military', 'permit', 'discouraged', 'customers'];
const CLIMBING_SAC_SCALES = ['demanding_alpine_hiking', 'difficult_alpine_hiking'];
const PATHLESS_VISIBILITIES = ['horrible', 'no', 'dangerous'];

/** Korean mappers mark unauthorized, closed and climbing routes in the name alone. */
const CLOSED_NAME_PATTERN = /비법정|비탐|폐쇄|금지|통제|릿지|암벽/;

function isClosedToHikers(tags: OsmTags): boolean {
  return (
    DENIED_ACCESS.includes(tags.foot ?? tags.access ?? '') ||
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    CLOSED_NAME_PATTERN.test(tags.name ?? '')
  );
}

function requiresClimbing(tags: OsmTags): boolean {
  return (
    hasTagValue(tags, 'sac_scale', CLIMBING_SAC_SCALES) ||
    hasTagValue(tags, 'trail_visibility', PATHLESS_VISIBILITIES) ||
    tags.sport === 'climbing' ||
    tags.climbing !== undefined ||
    tags.via_ferrata_scale !== undefined
  );
}

/** Returns null for a way that a route must not use. */
export function classifyWalkableWay(tags: OsmTags): WayClass | null {
  if (!tags.highway || isClosedToHikers(tags) || requiresClimbing(tags)) return null;
  if (hasTagValue(tags, 'footway', STREET_FOOTWAYS)) return 'link';
  if (hasTagValue(tags, 'highway', LINK_HIGHWAYS)) return 'link';
  if (hasTagValue(tags, 'highway', TRAIL_HIGHWAYS)) return 'trail';
  if (!hasTagValue(tags, 'highway', ROAD_HIGHWAYS) || tags.tunnel === 'yes') return null;
  const carAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '';
  return DENIED_ACCESS.includes(carAccess) ? 'trail' : 'road';
}
