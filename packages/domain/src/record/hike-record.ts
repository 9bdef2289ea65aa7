import { estimateDurationMin } from '../catalog';
import type { TimeRange, TrackStats } from '../track';

const SECONDS_PER_MINUTE = 60;

export const MAX_TITLE_LENGTH = 120;

export const RECORD_SOURCES = ['recorded', 'imported'] as const;
export type RecordSource = (typeof RECORD_SOURCES)[number];

export type RecordState = 'recording' | 'paused' | 'finished';

/** The fields that the hiker can change. */
export interface RecordEdits {
  title: string;
  /** The excluded parts that were marked "I was on foot". */
  onFootRanges: TimeRange[];
}

export interface RecordTiming {
  /** Null for a route: an imported track without usable times. */
  startedAt: number | null;
  endedAt: number | null;
  /** The IANA time zone at the start of the track, in which its dates are shown. */
  timeZone: string;
}

/** The fields that the phone and the server each derive from the track. */
export interface TrackSummary extends TrackStats, RecordTiming {
  /** The date of `startedAt` in `timeZone`, as YYYY-MM-DD. */
  startDate: string | null;
  summitIds: string[];
  pointCount: number;
  /** See `encodeOutline`. */
  outline: number[];
  ruleVersion: number;
}

export interface HikeRecord extends RecordEdits, TrackSummary {
  id: string;
  state: RecordState;
  source: RecordSource;
  trailId: string | null;
  /** See `computeTrackHash`. */
  trackHash: string;
  createdAt: number;
}

/** A route can be followed, but counts towards no total. */
export function isRoute(record: Pick<HikeRecord, 'startedAt'>): boolean {
  return record.startedAt === null;
}

/** Returns the moving time of a hike, or the estimated time of a route. */
export function getWalkingDurationSec(record: HikeRecord): number {
  if (!isRoute(record)) return record.movingSec;
  return estimateDurationMin(record.distanceM, record.elevGainM) * SECONDS_PER_MINUTE;
}

/** Returns `text` as one NFC line of at most MAX_TITLE_LENGTH UTF-16 code units. */
export function normalizeTitle(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
