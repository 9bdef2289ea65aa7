import { DriftFilter } from './drift-filter';
import { createFix, type Fix } from './fix';
import { isPossibleStep, JumpFilter } from './jump-filter';
import { NoiseFilter } from './noise-filter';
import { StepMeasurement, type Step } from './step-measurement';
import { TrackTotals } from './track-totals';
import type { FlaggedTrackPoint, PathPoint, TimeRange, TrackStats } from './types';
import { VehicleDetector, type ClassifiedFix } from './vehicle-detector';

type TimedPoint = FlaggedTrackPoint & { t: number };

interface PipelineOptions {
  /** Without times, only the noise filter and the step measurement apply. */
  hasTimes: boolean;
  onFootRanges: readonly TimeRange[];
}

/** Receives results, in order, as they become final. */
interface PipelineListener {
  onPoint(point: FlaggedTrackPoint, speedMps: number, isExcluded: boolean): void;
  onStep(step: Step, pathPoint: PathPoint): void;
}

/**
 * Connects the stages, in the order of the fields below. Their state is bounded, so a fix or a
 * clone costs the same on a track of any length.
 */
export class TrackPipeline {
  private jumpFilter = new JumpFilter<TimedPoint>();
  private vehicleDetector = new VehicleDetector();
  private noiseFilter = new NoiseFilter();
  private driftFilter = new DriftFilter();
  private stepMeasurement = new StepMeasurement();
  private totals = new TrackTotals();
  private lastAccepted: Fix | null = null;
  private segmentIndex = 0;

  constructor(
    private readonly options: PipelineOptions,
    private readonly listener: PipelineListener,
  ) {}

  isTimeAdvancing(t: number): boolean {
    return this.jumpFilter.isTimeAdvancing(t);
  }

  /** With `hasTimes`, `point` must have a time for which `isTimeAdvancing` is true. */
  addPoint(point: FlaggedTrackPoint): void {
    if (this.options.hasTimes)
      return this.jumpFilter.push(point as TimedPoint, this.addAcceptedPoint);
    this.lastAccepted = createFix(point, 0, this.lastAccepted);
    this.addClassifiedFix({ fix: this.lastAccepted, speedMps: 0 });
  }

  /** Decides on every held fix. Nothing is counted between them and the next fix. */
  endSegment(): void {
    this.jumpFilter.flush(this.addAcceptedPoint);
    this.endPathSegment();
  }

  getStats(): TrackStats {
    return this.totals.getStats();
  }

  clone(listener: PipelineListener): TrackPipeline {
    const copy = new TrackPipeline(this.options, listener);
    copy.jumpFilter = this.jumpFilter.clone();
    copy.vehicleDetector = this.vehicleDetector.clone();
    copy.noiseFilter = this.noiseFilter.clone();
    copy.driftFilter = this.driftFilter.clone();
    copy.stepMeasurement = this.stepMeasurement.clone();
    copy.totals = this.totals.clone();
    copy.lastAccepted = this.lastAccepted;
    copy.segmentIndex = this.segmentIndex;
    return copy;
  }

  private readonly addAcceptedPoint = (point: TimedPoint): void => {
    // The position shifted and stayed there: both sides are kept, but the shift is not a distance.
    if (this.lastAccepted && !isPossibleStep(this.lastAccepted, point)) this.endPathSegment();
    this.lastAccepted = createFix(point, point.t, this.lastAccepted);
    this.vehicleDetector.push(this.lastAccepted, this.addClassifiedFix);
  };

  private readonly addClassifiedFix = ({ fix, speedMps }: ClassifiedFix): void => {
    this.listener.onPoint(fix.point, speedMps, this.isExcluded(fix));
    this.noiseFilter.push(fix, this.addFilteredFix);
  };

  private readonly addFilteredFix = (fix: Fix): void => {
    this.totals.addFix(fix, this.isExcluded(fix));
    if (this.options.hasTimes) this.driftFilter.push(fix, this.addVertex);
    else this.addVertex(fix);
  };

  private readonly addVertex = (vertex: Fix): void => {
    this.stepMeasurement.push(vertex, this.addStep);
  };

  private readonly addStep = (step: Step): void => {
    const { vertex, distanceM, movingSec } = step;
    const excluded = this.isExcluded(vertex);
    const speedMps = movingSec === 0 ? 0 : distanceM / movingSec;
    this.totals.addStep(step, excluded);
    this.listener.onStep(step, {
      lat: vertex.lat,
      lon: vertex.lon,
      t: this.options.hasTimes ? vertex.t : null,
      altM: step.smoothedAltM,
      segmentIndex: this.segmentIndex,
      distanceM: this.totals.distanceM,
      speedMps: this.options.hasTimes ? speedMps : null,
      excluded,
    });
  };

  private endPathSegment(): void {
    this.vehicleDetector.flush(this.addClassifiedFix);
    this.noiseFilter.flush(this.addFilteredFix);
    this.driftFilter.flush(this.addVertex);
    this.stepMeasurement.flush(this.addStep);
    this.totals.endSegment();
    this.lastAccepted = null;
    this.segmentIndex++;
  }

  /** A mark applies to the rest of its part, which a newer rule version can have extended. */
  private isExcluded({ partStartedAt, t }: Fix): boolean {
    if (partStartedAt === null) return false;
    return !this.options.onFootRanges.some(
      (range) => range.startedAt < t && range.endedAt > partStartedAt,
    );
  }
}
