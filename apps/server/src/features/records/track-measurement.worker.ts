import { readFile } from 'node:fs/promises';
import { computeBounds, type Bounds, type LatLon } from '@hiking/domain/geo';
import {
  computeTrackHash,
  decodeTrackFile,
  getTrackOptions,
  summarizeTrack,
  type TrackContext,
  type TrackSummary,
} from '@hiking/domain/record';
import { analyzeTrack, isValidPosition, type TrackPoint } from '@hiking/domain/track';
import type { RankedFigures } from './tables';

/** Almost six days at one fix a second, and more than a GPX file of 10 MB can hold. */
const MAX_TRACK_POINT_COUNT = 500_000;

type Summit = LatLon & { id: string };

export type TrackMeasurement = TrackSummary & RankedFigures & { trackHash: string };

export interface TrackTask {
  filePath: string;
  /** Omitted to read only the bounds, with which the caller finds `summits`. */
  measure?: { context: TrackContext; summits: Summit[] };
}

export interface TrackTaskResult {
  bounds?: Bounds | null;
  measurement?: TrackMeasurement;
  /** Set when the content of the file is invalid, which no retry can change. */
  contentError?: string;
}

function measureTrack(
  points: TrackPoint[],
  context: TrackContext,
  summits: Summit[],
): TrackMeasurement {
  const summarizeWithRanges = (onFootRanges: TrackContext['onFootRanges']) =>
    summarizeTrack(
      analyzeTrack(points, getTrackOptions({ ...context, onFootRanges })),
      context,
      summits,
    );
  const summary = summarizeWithRanges(context.onFootRanges);
  const rankedSummary = context.onFootRanges.length === 0 ? summary : summarizeWithRanges([]);
  return {
    ...summary,
    rankedDistanceM: rankedSummary.distanceM,
    rankedElevGainM: rankedSummary.elevGainM,
    rankedSummitIds: rankedSummary.summitIds,
    trackHash: computeTrackHash(points),
  };
}

export default async function runTrackTask({
  filePath,
  measure,
}: TrackTask): Promise<TrackTaskResult> {
  const bytes = await readFile(filePath);
  try {
    const points = await decodeTrackFile(bytes, { maxPointCount: MAX_TRACK_POINT_COUNT });
    if (measure === undefined) return { bounds: computeBounds(points.filter(isValidPosition)) };
    return { measurement: measureTrack(points, measure.context, measure.summits) };
  } catch (error) {
    return { contentError: (error as Error).message };
  }
}
