import type { LatLon } from '@hiking/domain/geo';
import type { Database } from '../../database/database';
import type { ProgressListener } from '../../progress';
import { assignCourse } from './courses/assign-course';
import type { Course, TrailDraft } from './courses/course';
import { readTrailFile } from './courses/trail-file';
import type { Line } from './geometry/lines';
import type { SpatialGrid } from './geometry/spatial-grid';
import type { Landmark } from './landmark';
import type { MergedMountain } from './mountains/merge-peaks';
import { readOsmContent } from './osm/osm-content';
import type { OsmOutline } from './osm/osm-outline';
import type { WalkableWay } from './osm/walkable-way';
import { insertMapFeatures } from './repository';
import { readSourceFile } from './source-files';
import { createStagingTable, type StagingTable } from './staging-repository';
import { trackProgress } from './track-progress';

/** A mountain this close to an OSM peak or a park section can have a routed trail. */
const COVERAGE_RADIUS_M = 2000;

export interface StagedSources {
  ways: StagingTable<WalkableWay>;
  parkSections: StagingTable<Line>;
  landmarks: StagingTable<Landmark>;
  drafts: StagingTable<TrailDraft>;
  /** The mountains that have a draft or can have a routed trail. */
  coveredMountainIds: Set<string>;
}

async function createStagedSources(transaction: Database): Promise<StagedSources> {
  return {
    ways: await createStagingTable(transaction, 'staged_ways', (way) => way.nodes),
    parkSections: await createStagingTable(transaction, 'staged_park_sections', (line) => line),
    landmarks: await createStagingTable(transaction, 'staged_landmarks', (landmark) => [landmark]),
    drafts: await createStagingTable(transaction, 'staged_drafts', (draft) => draft.line),
    coveredMountainIds: new Set(),
  };
}

/** Stores the map features, and stages everything from which trails and POIs are built. */
export async function stageSources(
  transaction: Database,
  sources: { outlines: OsmOutline[]; trailPaths: string[] },
  mountainGrid: SpatialGrid<MergedMountain>,
  onProgress: ProgressListener,
): Promise<StagedSources> {
  const staged = await createStagedSources(transaction);
  function markCoverage(positions: readonly LatLon[]): void {
    const mountains = mountainGrid.listItemsAlong(positions, COVERAGE_RADIUS_M);
    for (const { id } of mountains) staged.coveredMountainIds.add(id);
  }

  const courseIds = new Set<string>();
  async function stageCourses(courses: Course[]): Promise<void> {
    const drafts: TrailDraft[] = [];
    for (const course of courses) {
      const draft = courseIds.has(course.id) ? null : assignCourse(course, mountainGrid);
      if (draft === null) continue;
      courseIds.add(course.id);
      staged.coveredMountainIds.add(draft.mountainId);
      drafts.push(draft);
    }
    await staged.drafts.insertItems(drafts);
  }

  for (const outline of trackProgress('Reading paths', sources.outlines, onProgress)) {
    markCoverage(outline.peaks);
    await readSourceFile(outline.filePath, () =>
      readOsmContent(outline, async (batch) => {
        await insertMapFeatures(transaction, batch.mapFeatures);
        await staged.ways.insertItems(batch.ways);
        await staged.landmarks.insertItems(batch.landmarks);
        await stageCourses(batch.courses);
      }),
    );
  }

  for (const filePath of trackProgress('Reading courses', sources.trailPaths, onProgress)) {
    const { courses, landmarks, parkSections } = await readSourceFile(filePath, readTrailFile);
    markCoverage(parkSections.map((section) => section[0]!));
    await staged.parkSections.insertItems(parkSections);
    await staged.landmarks.insertItems(landmarks);
    await stageCourses(courses);
  }
  return staged;
}
