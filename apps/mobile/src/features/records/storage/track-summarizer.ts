import { expandBounds } from '@hiking/domain/geo';
import {
  forEachSlice,
  getTrackOptions,
  summarizeTrack,
  type SliceListener,
  type TrackContext,
  type TrackSummary,
} from '@hiking/domain/record';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import { createTrackAnalyzer, type TrackAnalysis, type TrackPoint } from '@hiking/domain/track';
import type { Catalog } from '../../catalog/catalog';
import { yieldToEventLoop } from './yield-to-event-loop';

/** Equivalent to `analyzeTrack`, in slices that keep the screen responsive. */
export async function analyzeRecordTrack(
  points: readonly TrackPoint[],
  context: TrackContext,
  onSlice: SliceListener = yieldToEventLoop,
): Promise<TrackAnalysis> {
  const analyzer = createTrackAnalyzer(points, getTrackOptions(context));
  const addPoints = (slice: TrackPoint[]) => slice.forEach((point) => analyzer.addPoint(point));
  await forEachSlice(points, addPoints, onSlice);
  return analyzer.finishAnalysis();
}

/** Derives the figures and summits of a record offline, from the phone's catalog. */
export async function computeTrackSummary(
  points: readonly TrackPoint[],
  context: TrackContext,
  catalog: Catalog,
  onSlice?: SliceListener,
): Promise<TrackSummary> {
  const analysis = await analyzeRecordTrack(points, context, onSlice);
  await catalog.waitUntilLoaded();
  const { bounds } = analysis;
  const summits =
    bounds === null ? [] : catalog.findSummitsInBounds(expandBounds(bounds, SUMMIT_RADIUS_M));
  return summarizeTrack(analysis, context, summits);
}
