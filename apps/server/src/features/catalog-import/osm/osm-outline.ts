import { parseElevationM, type Peak } from '../mountains/peak';
import { parsePeakName } from '../mountains/peak-names';
import { normalizeName } from '../names/localize-name';
import { getMapAreaKind } from './map-feature-tags';
import {
  getOsmTranslations,
  hasTagValue,
  readOsmBlocks,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
} from './osm-file';

const ALIAS_KEYS = ['alt_name', 'official_name', 'name:ja-Hira'];
const SIDE_ROUTE_ROLES = ['alternative', 'excursion', 'approach', 'connection'];

/** A multipolygon or a hiking route. */
export interface WayRelation {
  id: number;
  tags: OsmTags;
  wayIds: number[];
}

/** The result of the first pass over an extract, which the second pass needs in advance. */
export interface OsmOutline {
  filePath: string;
  nodeCount: number;
  peaks: Peak[];
  relations: WayRelation[];
}

export function isHikingRoute(tags: OsmTags): boolean {
  return hasTagValue(tags, 'route', ['hiking', 'foot']);
}

function toPeak({ id, lat, lon, tags }: OsmNode): Peak | null {
  if (!tags?.name?.trim() || !hasTagValue(tags, 'natural', ['peak', 'volcano'])) return null;
  const names = parsePeakName(tags.name, getOsmTranslations(tags));
  const taggedAliases = ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  return {
    ...names,
    aliases: [...names.aliases, ...taggedAliases.map(normalizeName)],
    id: `osm-n${id}`,
    source: 'osm',
    lat,
    lon,
    elevM: parseElevationM(tags.ele),
  };
}

function toWayRelation({ id, members, tags = {} }: OsmRelation): WayRelation | null {
  const isMapArea = tags.type === 'multipolygon' && getMapAreaKind(tags) !== undefined;
  if (!isMapArea && !isHikingRoute(tags)) return null;
  const wayIds = members
    .filter((member) => member.type === 'way' && !SIDE_ROUTE_ROLES.includes(member.role))
    .map((member) => member.ref);
  return { id, tags, wayIds };
}

export async function readOsmOutline(filePath: string): Promise<OsmOutline> {
  const outline: OsmOutline = { filePath, nodeCount: 0, peaks: [], relations: [] };
  function addElements(elements: OsmElement[]): void {
    for (const element of elements) {
      if (element.type === 'node') {
        outline.nodeCount++;
        const peak = toPeak(element);
        if (peak) outline.peaks.push(peak);
      } else if (element.type === 'relation') {
        const relation = toWayRelation(element);
        if (relation) outline.relations.push(relation);
      }
    }
  }
  await readOsmBlocks(filePath, addElements, { hasWayTags: false });
  return outline;
}
