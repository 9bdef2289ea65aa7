import { splitLineAtGaps, type Line } from '../geometry/lines';
import { groupItems } from '../group-items';
import { computeShortHash } from '../hash';
import type { Landmark } from '../landmark';
import { localizeName, normalizeName } from '../names/localize-name';
import { joinMainLine, type Course } from './course';
import { findForestTrailByName } from './forest-trails';
import { readTrailFeatures, type TrailFeature } from './geojson';
import { parseWaypoint } from './waypoint';

/** A longer segment is a GPS gap, or a jump between two tracks that were concatenated. */
const MAX_SEGMENT_M = 500;
const YEAR_ROUND_CLOSURE_NOTE = '통제구간';

function listContinuousLines({ geometry }: TrailFeature): Line[] {
  if (geometry.type === 'Point') return [];
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.flatMap((line) => splitLineAtGaps(line, MAX_SEGMENT_M));
}

/** Every continuous part of a forest trail is a section. Any other feature is one course. */
function createRecordedCourses(feature: TrailFeature): Course[] {
  const { 그룹: groupName, 코스ID: courseId, source_file: sourceFileName } = feature.properties;
  const parts = listContinuousLines(feature);
  const id = `course-${computeShortHash(sourceFileName, courseId || JSON.stringify(parts))}`;
  const forestTrail = findForestTrailByName(groupName);
  if (forestTrail === undefined) {
    return [
      { id, source: 'course', title: null, forestTrailId: null, mountainHint: groupName, parts },
    ];
  }
  return parts.map((part, partIndex) => ({
    id: `${id}-${partIndex + 1}`,
    source: 'course',
    title: { name: forestTrail.name, names: forestTrail.names },
    forestTrailId: forestTrail.id,
    mountainHint: '',
    parts: [part],
  }));
}

/** Joins the sections of one named route. One with a section closed all year is omitted. */
function createNamedCourses(sections: TrailFeature[]): Course[] {
  if (sections.some(({ properties }) => properties.closedNote === YEAR_ROUND_CLOSURE_NOTE)) {
    return [];
  }
  const { park, name } = sections[0]!.properties;
  const line = joinMainLine(sections.flatMap(listContinuousLines));
  if (line === null) return [];
  const id = `course-${computeShortHash(park, name)}`;
  const title = localizeName(normalizeName(name));
  return [{ id, source: 'course', title, forestTrailId: null, mountainHint: park, parts: [line] }];
}

export async function readTrailFile(
  filePath: string,
): Promise<{ courses: Course[]; landmarks: Landmark[] }> {
  const features = await readTrailFeatures(filePath);
  const landmarks = features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point' ? (parseWaypoint(properties.이름, geometry.coordinates) ?? []) : [],
  );

  const lineFeatures = features.filter(({ geometry }) => geometry.type !== 'Point');
  const namedFeatures = lineFeatures.filter(({ properties }) => properties.name.trim() !== '');
  const recordedFeatures = lineFeatures.filter(
    ({ properties }) => !properties.name.trim() && !properties.park,
  );
  const sectionsByRoute = groupItems(
    namedFeatures,
    ({ properties }) => `${properties.park}/${properties.name}`,
  );
  const courses = [
    ...[...sectionsByRoute.values()].flatMap(createNamedCourses),
    ...recordedFeatures.flatMap(createRecordedCourses),
  ];
  return { courses, landmarks };
}
