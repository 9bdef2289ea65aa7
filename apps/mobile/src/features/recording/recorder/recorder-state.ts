import { SECOND_MS } from '@hiking/domain/time';
import type { LocationFix } from '../../../platform/location-provider';
import { EMPTY_TRACK, type TrackSnapshot } from './live-track';

/** `interrupted` is a hike that was found unfinished at launch. */
export type RecorderStatus =
  | 'loading'
  | 'loadFailed'
  | 'idle'
  | 'starting'
  | 'recording'
  | 'paused'
  | 'interrupted'
  | 'closing';

export interface RecorderState {
  status: RecorderStatus;
  /** Null while there is no hike in progress. */
  recordId: string | null;
  track: TrackSnapshot;
  /** The latest fix of any quality, also while paused. */
  latestFix: LocationFix | null;
  /** The recorded time before the current segment. */
  completedMs: number;
  /** Null unless the status is `recording`. */
  segmentStartedAt: number | null;
  /** True while points are held in memory because they cannot be written. */
  isStorageFailing: boolean;
  loadError: unknown;
}

export const IDLE_STATE: RecorderState = {
  status: 'idle',
  recordId: null,
  track: EMPTY_TRACK,
  latestFix: null,
  completedMs: 0,
  segmentStartedAt: null,
  isStorageFailing: false,
  loadError: null,
};

/** Returns the recorded time at `nowMs`, without pauses. */
export function getElapsedSec(
  { completedMs, segmentStartedAt }: RecorderState,
  nowMs: number,
): number {
  return (completedMs + Math.max(0, nowMs - (segmentStartedAt ?? nowMs))) / SECOND_MS;
}
