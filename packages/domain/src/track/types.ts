import type { Bounds, LatLon } from '../geo';

/** Increment on any change to a figure or flag: stored records are then recalculated. */
export const TRACK_RULE_VERSION = 3;

/** A raw fix or GPX track point. It is stored as received and never modified. */
export interface TrackPoint extends LatLon {
  /** Unix milliseconds; null for an imported point without a time. */
  t: number | null;
  /** Altitude above mean sea level. */
  altM: number | null;
  /** Horizontal accuracy radius; null for imported points. */
  accM: number | null;
  /** Increments after a pause or a restart. Nothing is counted between two segments. */
  segmentIndex: number;
}

export type RejectionReason = 'invalidPosition' | 'invalidTime' | 'lowAccuracy' | 'jump';

export interface FlaggedTrackPoint extends TrackPoint {
  /** The speed over the preceding 10 s; 0 for a rejected point or a track without times. */
  speedMps: number;
  /** True inside a vehicle or bicycle part that is not marked as on foot. */
  excluded: boolean;
  rejection: RejectionReason | null;
}

export interface TrackStats {
  distanceM: number;
  excludedDistanceM: number;
  /** The sum of the segments' durations, so pauses are omitted and rests are not. */
  durationSec: number;
  movingSec: number;
  elevGainM: number;
  elevLossM: number;
  maxAltM: number | null;
}

/** An interval in Unix milliseconds. */
export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

/** A part of the track at vehicle or bicycle speed. */
export interface ExcludedPart extends TimeRange {
  distanceM: number;
  /** True when the part overlaps one of `onFootRanges`, in which case it is counted. */
  isOnFoot: boolean;
}

/** A vertex of the filtered path. `speedMps` and `excluded` describe the step that ends at it. */
export interface PathPoint extends LatLon {
  t: number | null;
  /** Smoothed altitude. */
  altM: number | null;
  /** Changes wherever the line is interrupted: at a new track segment or a position shift. */
  segmentIndex: number;
  /** The counted distance from the start of the track. */
  distanceM: number;
  /** Null for a track without usable times. */
  speedMps: number | null;
  excluded: boolean;
}

export interface TrackOptions {
  /** The start of a recording; omit it for an import. Earlier points are cached fixes. */
  startedAt?: number;
  /** The parts that the hiker marked "I was on foot". Omit for figures used in rankings. */
  onFootRanges?: readonly TimeRange[];
}

export interface TrackAnalysis {
  stats: TrackStats;
  /** The times of the first and last accepted points; null when the times are missing or unusable. */
  timeRange: TimeRange | null;
  /** The bounds of the accepted points; null when there are none. */
  bounds: Bounds | null;
  /** One entry per input point, in the same order. */
  points: FlaggedTrackPoint[];
  path: PathPoint[];
  excludedParts: ExcludedPart[];
}

export type SpeedClass = 'slow' | 'medium' | 'fast' | 'excluded' | 'unknown';

/** Consecutive steps of one speed class. Adjacent runs of a segment share a position. */
export interface SpeedRun {
  /** Unique in a track, and stable while the track grows. */
  id: number;
  speedClass: SpeedClass;
  positions: readonly LatLon[];
}
