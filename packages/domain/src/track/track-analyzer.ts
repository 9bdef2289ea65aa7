import { computeBounds } from '../geo';
import { MIN_FIX_INTERVAL_MS } from './jump-filter';
import { hasUsableTimes, isValidPosition, MAX_TRACK_ACCURACY_M } from './point-validation';
import type { Step } from './step-measurement';
import { TrackPipeline } from './track-pipeline';
import type {
  ExcludedPart,
  FlaggedTrackPoint,
  PathPoint,
  RejectionReason,
  TimeRange,
  TrackAnalysis,
  TrackOptions,
  TrackPoint,
  TrackStats,
} from './types';

/** More points than this that run on from an earlier time mean that the clock was set back. */
const MAX_REWOUND_POINT_COUNT = 5;

interface TrackAnalyzerOptions extends TrackOptions {
  /** True for a recording, and the result of hasUsableTimes for an import. */
  hasTimes: boolean;
}

/** The result that finishing the track now would give. */
interface TrackPreview {
  stats: TrackStats;
  /** The vertices after `TrackAnalyzer.path`, which later points can still change. */
  pendingPath: PathPoint[];
  lastAcceptedPoint: FlaggedTrackPoint | null;
}

function computeTimeRange(points: readonly TrackPoint[]): TimeRange | null {
  if (points.length === 0) return null;
  const range = { startedAt: Infinity, endedAt: -Infinity };
  for (let index = 0; index < points.length; index++) {
    const t = points[index]!.t!;
    if (t < range.startedAt) range.startedAt = t;
    if (t > range.endedAt) range.endedAt = t;
  }
  return range;
}

/** Analyzes a track one point at a time, at a constant cost per point. */
export class TrackAnalyzer {
  /** The final vertices so far. Entries are only appended. */
  readonly path: PathPoint[] = [];
  private readonly points: FlaggedTrackPoint[] = [];
  private readonly acceptedPoints: FlaggedTrackPoint[] = [];
  private readonly excludedParts: ExcludedPart[] = [];
  private readonly pipeline: TrackPipeline;
  private takenPointCount = 0;
  private rewoundPointCount = 0;

  constructor(private readonly options: TrackAnalyzerOptions) {
    this.pipeline = new TrackPipeline(
      { hasTimes: options.hasTimes, onFootRanges: options.onFootRanges ?? [] },
      {
        onPoint: (point, speedMps, isExcluded) => {
          point.rejection = null;
          point.speedMps = speedMps;
          point.excluded = isExcluded;
          this.acceptedPoints.push(point);
        },
        onStep: (step, pathPoint) => this.appendStep(step, pathPoint),
      },
    );
  }

  addPoint(point: TrackPoint): void {
    this.endSegmentIfInterrupted(point);
    const invalidReason = this.validatePoint(point);
    const flaggedPoint: FlaggedTrackPoint = {
      lat: point.lat,
      lon: point.lon,
      t: point.t,
      altM: point.altM,
      accM: point.accM,
      segmentIndex: point.segmentIndex,
      speedMps: 0,
      excluded: false,
      // The jump filter drops points silently, so a valid point is a jump until it is accepted.
      rejection: invalidReason ?? 'jump',
    };
    this.points.push(flaggedPoint);
    if (invalidReason === null) this.pipeline.addPoint(flaggedPoint);
  }

  /** Returns the points whose flags became final since the last call. A walking fix is at once. */
  takeFinalPoints(): FlaggedTrackPoint[] {
    const lastAcceptedPoint = this.acceptedPoints.at(-1);
    if (lastAcceptedPoint === undefined) return [];
    const lastFinalIndex = this.points.lastIndexOf(lastAcceptedPoint);
    const finalPoints = this.points.slice(this.takenPointCount, lastFinalIndex + 1);
    this.takenPointCount += finalPoints.length;
    return finalPoints;
  }

  computePreview(): TrackPreview {
    const pendingPath: PathPoint[] = [];
    let lastAcceptedPoint = this.acceptedPoints.at(-1) ?? null;
    const pipeline = this.pipeline.clone({
      onPoint: (point, speedMps, excluded) => {
        lastAcceptedPoint = { ...point, speedMps, excluded, rejection: null };
      },
      onStep: (_step, pathPoint) => pendingPath.push(pathPoint),
    });
    pipeline.endSegment();
    return { stats: pipeline.getStats(), pendingPath, lastAcceptedPoint };
  }

  finishAnalysis(): TrackAnalysis {
    this.pipeline.endSegment();
    return {
      stats: this.pipeline.getStats(),
      timeRange: this.options.hasTimes ? computeTimeRange(this.acceptedPoints) : null,
      bounds: computeBounds(this.acceptedPoints),
      points: this.points,
      path: this.path,
      excludedParts: this.excludedParts,
    };
  }

  private endSegmentIfInterrupted({ t, segmentIndex }: TrackPoint): void {
    const previous = this.points[this.points.length - 1];
    if (previous === undefined) return;
    const isRewound =
      previous.rejection === 'invalidTime' &&
      (t ?? 0) - (previous.t ?? Infinity) >= MIN_FIX_INTERVAL_MS;
    this.rewoundPointCount = isRewound ? this.rewoundPointCount + 1 : 0;
    if (
      segmentIndex !== previous.segmentIndex ||
      this.rewoundPointCount > MAX_REWOUND_POINT_COUNT
    ) {
      this.pipeline.endSegment();
    }
  }

  private validatePoint(point: TrackPoint): RejectionReason | null {
    const { hasTimes, startedAt = -Infinity } = this.options;
    const { t, accM } = point;
    if (!isValidPosition(point)) return 'invalidPosition';
    if (hasTimes && (t === null || t < startedAt || !this.pipeline.isTimeAdvancing(t))) {
      return 'invalidTime';
    }
    return accM !== null && accM > MAX_TRACK_ACCURACY_M ? 'lowAccuracy' : null;
  }

  private appendStep({ vertex, distanceM }: Step, pathPoint: PathPoint): void {
    this.path.push(pathPoint);
    const startedAt = vertex.partStartedAt;
    if (startedAt === null) return;
    if (this.excludedParts.at(-1)?.startedAt !== startedAt) {
      this.excludedParts.push({ startedAt, endedAt: startedAt, distanceM: 0, isOnFoot: false });
    }
    const part = this.excludedParts.at(-1)!;
    part.endedAt = vertex.t;
    part.distanceM += distanceM;
    part.isOnFoot ||= !pathPoint.excluded;
  }
}

/** Returns the analyzer for a complete track. The caller adds the points. */
export function createTrackAnalyzer(
  points: readonly TrackPoint[],
  options: TrackOptions,
): TrackAnalyzer {
  const hasTimes = options.startedAt !== undefined || hasUsableTimes(points);
  return new TrackAnalyzer({ ...options, hasTimes });
}

export function analyzeTrack(
  points: readonly TrackPoint[],
  options: TrackOptions = {},
): TrackAnalysis {
  const analyzer = createTrackAnalyzer(points, options);
  for (const point of points) analyzer.addPoint(point);
  return analyzer.finishAnalysis();
}
