import type { HikeRecord } from '@hiking/domain/record';
import type { TrackPoint } from '@hiking/domain/track';
import { defineTable } from '../../../database/table';

export const recordsTable = defineTable<HikeRecord>('records', {
  state: { type: 'string', isIndexed: true },
  source: { type: 'string' },
  trailId: { type: 'string', isOptional: true },
  title: { type: 'string' },
  onFootRanges: { type: 'json' },
  startedAt: { type: 'number', isOptional: true },
  endedAt: { type: 'number', isOptional: true },
  timeZone: { type: 'string' },
  startDate: { type: 'string', isOptional: true },
  distanceM: { type: 'number' },
  excludedDistanceM: { type: 'number' },
  durationSec: { type: 'number' },
  movingSec: { type: 'number' },
  elevGainM: { type: 'number' },
  elevLossM: { type: 'number' },
  maxAltM: { type: 'number', isOptional: true },
  summitIds: { type: 'json' },
  pointCount: { type: 'number' },
  outline: { type: 'json' },
  trackHash: { type: 'string', isIndexed: true },
  ruleVersion: { type: 'number' },
  createdAt: { type: 'number' },
});

interface TrackPointRow extends TrackPoint {
  id: string;
  recordId: string;
  /** The order of arrival, because `t` can repeat or decrease. */
  pointIndex: number;
}

/** The fixes of the unfinished record, and of a finished one until its track file is durable. */
export const trackPointsTable = defineTable<TrackPointRow>('track_points', {
  recordId: { type: 'string', isIndexed: true },
  pointIndex: { type: 'number' },
  t: { type: 'number', isOptional: true },
  lat: { type: 'number' },
  lon: { type: 'number' },
  altM: { type: 'number', isOptional: true },
  accM: { type: 'number', isOptional: true },
  segmentIndex: { type: 'number' },
});

export const RECORD_TABLES = [recordsTable, trackPointsTable];
