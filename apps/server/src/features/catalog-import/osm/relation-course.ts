import { joinMainLine, type Course } from '../courses/course';
import type { Line } from '../geometry/lines';
import { localizeName, normalizeName } from '../names/localize-name';
import { getOsmTranslations } from './osm-file';
import type { WayRelation } from './osm-outline';

const MIN_PRESENT_MEMBER_FRACTION = 0.95;

/** Returns null for a route that is unnamed, clipped by the extract or not one continuous line. */
export function createRelationCourse(relation: WayRelation, memberLines: Line[]): Course | null {
  const { id, tags, wayIds } = relation;
  const name = normalizeName((tags.name ?? tags.ref ?? '').replace(/[[\]]| \/ /g, ' '));
  if (name === '' || memberLines.length < wayIds.length * MIN_PRESENT_MEMBER_FRACTION) return null;
  const line = joinMainLine(memberLines);
  if (line === null) return null;
  return {
    id: `osm-r${id}`,
    source: 'relation',
    title: localizeName(name, getOsmTranslations(tags)),
    mountainHint: name,
    forestTrailId: null,
    parts: [line],
  };
}
