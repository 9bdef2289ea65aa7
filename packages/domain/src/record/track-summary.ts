import type { LatLon } from '../geo';
import { detectSummits } from '../summit';
import { getLocalDate, getTimeZone } from '../time-zone';
import { TRACK_RULE_VERSION, type TrackAnalysis, type TrackOptions } from '../track';
import type { HikeRecord, RecordTiming, TrackSummary } from './hike-record';
import { encodeOutline } from './outline';

/** The fields of a record, besides its points, on which its summary depends. */
export type TrackContext = RecordTiming & Pick<HikeRecord, 'source' | 'onFootRanges'>;

export function getTrackOptions({ source, startedAt, onFootRanges }: TrackContext): TrackOptions {
  return source === 'recorded' && startedAt !== null
    ? { startedAt, onFootRanges }
    : { onFootRanges };
}

/** The time of a fix has a fractional part on iOS, and the API accepts only integers. */
function roundTime(timeMs: number | null = null): number | null {
  return timeMs === null ? null : Math.round(timeMs);
}

/**
 * A recording keeps the times at which it was started and stopped; an import takes them from its
 * points. `context.timeZone` applies only to a track without an accepted point.
 */
export function summarizeTrack(
  analysis: TrackAnalysis,
  context: TrackContext,
  summits: readonly (LatLon & { id: string })[],
): TrackSummary {
  const [start] = analysis.path;
  const timeZone = start === undefined ? context.timeZone : getTimeZone(start);
  const timeRange = context.source === 'recorded' ? context : analysis.timeRange;
  const startedAt = roundTime(timeRange?.startedAt);
  return {
    ...analysis.stats,
    startedAt,
    endedAt: roundTime(timeRange?.endedAt),
    timeZone,
    startDate: startedAt === null ? null : getLocalDate(startedAt, timeZone),
    summitIds:
      startedAt === null
        ? []
        : detectSummits(analysis.points, summits).map(({ summitId }) => summitId),
    pointCount: analysis.points.length,
    outline: encodeOutline(analysis.path),
    ruleVersion: TRACK_RULE_VERSION,
  };
}
