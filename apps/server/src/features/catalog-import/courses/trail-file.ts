import { computeLineLengthM, splitLineAtGaps, type Line } from '../geometry/lines';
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
/** A link is named after its two ends, as in 오세암~봉정암. */
const LINK_NAME_PATTERN = /[~∼-]/;
const MIN_LINK_LENGTH_M = 5000;

interface TrailFileContent {
  landmarks: Landmark[];
  parkSections: Line[];
  courses: Course[];
}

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
    const name = normalizeName(feature.properties.name);
    const title = name === '' ? null : localizeName(name);
    return [{ id, source: 'course', title, forestTrailId: null, mountainHint: groupName, parts }];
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

function isOpenSection({ properties }: TrailFeature): boolean {
  return properties.closedNote !== YEAR_ROUND_CLOSURE_NOTE;
}

/** Joins the sections that have one name, unless they are a short link between two junctions. */
function createParkCourses(sections: TrailFeature[]): Course[] {
  const { park, name } = sections[0]!.properties;
  if (name.trim() === '' || !sections.every(isOpenSection)) return [];
  const line = joinMainLine(sections.flatMap(listContinuousLines));
  if (line === null) return [];
  if (LINK_NAME_PATTERN.test(name) && computeLineLengthM(line) < MIN_LINK_LENGTH_M) return [];
  const id = `course-${computeShortHash(park, name)}`;
  const title = localizeName(normalizeName(name));
  return [{ id, source: 'course', title, forestTrailId: null, mountainHint: park, parts: [line] }];
}

export async function readTrailFile(filePath: string): Promise<TrailFileContent> {
  const features = await readTrailFeatures(filePath);
  const landmarks = features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point' ? (parseWaypoint(properties.이름, geometry.coordinates) ?? []) : [],
  );

  const lineFeatures = features.filter(({ geometry }) => geometry.type !== 'Point');
  const sections = lineFeatures.filter(({ properties }) => properties.park !== '');
  const recordedFeatures = lineFeatures.filter(({ properties }) => properties.park === '');
  const sectionsByName = groupItems(
    sections,
    ({ properties }) => properties.park + properties.name,
  );
  return {
    landmarks,
    parkSections: sections.filter(isOpenSection).flatMap(listContinuousLines),
    courses: [
      ...[...sectionsByName.values()].flatMap(createParkCourses),
      ...recordedFeatures.flatMap(createRecordedCourses),
    ],
  };
}
