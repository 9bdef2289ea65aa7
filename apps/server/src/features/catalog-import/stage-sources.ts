import { computeBounds, getBoundsAround } from '@hiking/domain/geo';
import type { Database } from '../../database/database';
import type { ProgressListener } from '../../progress';
import { assignCourse } from './courses/assign-course';
import type { Course, TrailDraft } from './courses/course';
import { readTrailFile } from './courses/trail-file';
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

/** Covers the mountains that other sources list near the peaks of an OSM extract. */
const EXTRACT_COVERAGE_RADIUS_M = 2000;

export interface StagedSources {
  ways: StagingTable<WalkableWay>;
  landmarks: StagingTable<Landmark>;
  drafts: StagingTable<TrailDraft>;
  /** The mountains that have a draft or lie in an OSM extract. */
  coveredMountainIds: Set<string>;
}

/** Stores the map features, and stages everything from which trails and POIs are built. */
export async function stageSources(
  transaction: Database,
  sources: { outlines: OsmOutline[]; trailPaths: string[] },
  mountainGrid: SpatialGrid<MergedMountain>,
  onProgress: ProgressListener,
): Promise<StagedSources> {
  const staged: StagedSources = {
    ways: await createStagingTable(transaction, 'staged_ways', (way) => computeBounds(way.nodes)!),
    landmarks: await createStagingTable(transaction, 'staged_landmarks', (landmark) =>
      getBoundsAround(landmark, 0),
    ),
    drafts: await createStagingTable(transaction, 'staged_drafts', (draft) =>
      computeBounds(draft.line)!,
    ),
    coveredMountainIds: new Set(),
  };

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
    for (const { id } of mountainGrid.listItemsAlong(outline.peaks, EXTRACT_COVERAGE_RADIUS_M)) {
      staged.coveredMountainIds.add(id);
    }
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
    const { courses, landmarks } = await readSourceFile(filePath, readTrailFile);
    await staged.landmarks.insertItems(landmarks);
    await stageCourses(courses);
  }
  return staged;
}
