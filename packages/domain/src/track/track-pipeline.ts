import { createAltitudeFilter } from './altitude-filters';
import { DriftFilter } from './drift-filter';
import { isPossibleStep, JumpFilter } from './jump-filter';
import { createScatterFilter } from './scatter-filter';
import type { Fix } from './stage';
import { createStepMeasurement, type Step } from './step-measurement';
import { TrackTotals } from './track-totals';
import type { PathPoint, TimeRange, TrackStats } from './types';
import { VehicleDetector } from './vehicle-detector';

export interface PipelineOptions {
  /** Without times, only the altitude filter and the step measurement apply. */
  hasTimes: boolean;
  onFootRanges: readonly TimeRange[];
}

/** Receives results, in order, as they become final. */
export interface PipelineListener {
  onFix(fix: Fix, isExcluded: boolean): void;
  onStep(step: Step, pathPoint: PathPoint): void;
}

/**
 * Connects the stages, in the order of the fields below. Their state is bounded, so a fix or a
 * clone costs the same on a track of any length.
 */
export class TrackPipeline {
  private jumpFilter = new JumpFilter();
  private vehicleDetector = new VehicleDetector();
  private altitudeFilter = createAltitudeFilter();
  private scatterFilter = createScatterFilter();
  private driftFilter = new DriftFilter();
  private stepMeasurement = createStepMeasurement();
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

  addFix(fix: Fix): void {
    if (!this.options.hasTimes) return this.addClassifiedFix(fix);
    for (const acceptedFix of this.jumpFilter.push(fix)) this.addAcceptedFix(acceptedFix);
  }

  /** Decides on every held fix. Nothing is counted between them and the next fix. */
  endSegment(): void {
    for (const fix of this.jumpFilter.flush()) this.addAcceptedFix(fix);
    this.endPathSegment();
  }

  getStats(): TrackStats {
    return this.totals.getStats();
  }

  clone(listener: PipelineListener): TrackPipeline {
    const copy = new TrackPipeline(this.options, listener);
    copy.jumpFilter = this.jumpFilter.clone();
    copy.vehicleDetector = this.vehicleDetector.clone();
    copy.altitudeFilter = this.altitudeFilter.clone();
    copy.scatterFilter = this.scatterFilter.clone();
    copy.driftFilter = this.driftFilter.clone();
    copy.stepMeasurement = this.stepMeasurement.clone();
    copy.totals = this.totals.clone();
    copy.lastAccepted = this.lastAccepted;
    copy.segmentIndex = this.segmentIndex;
    return copy;
  }

  private addAcceptedFix(fix: Fix): void {
    // The position shifted and stayed there: both sides are kept, but the shift is not a distance.
    if (this.lastAccepted && !isPossibleStep(this.lastAccepted, fix)) this.endPathSegment();
    this.lastAccepted = fix;
    for (const classifiedFix of this.vehicleDetector.push(fix))
      this.addClassifiedFix(classifiedFix);
  }

  private addClassifiedFix(fix: Fix): void {
    this.listener.onFix(fix, this.isExcluded(fix));
    for (const filteredFix of this.altitudeFilter.push(fix)) this.addFilteredFix(filteredFix);
  }

  private addFilteredFix(fix: Fix): void {
    this.totals.addFix(fix, this.isExcluded(fix));
    if (!this.options.hasTimes) return this.addVertex(fix);
    for (const smoothedFix of this.scatterFilter.push(fix)) this.addSmoothedFix(smoothedFix);
  }

  private addSmoothedFix(fix: Fix): void {
    for (const vertex of this.driftFilter.push(fix)) this.addVertex(vertex);
  }

  private addVertex(vertex: Fix): void {
    for (const step of this.stepMeasurement.push(vertex)) this.addStep(step);
  }

  private addStep(step: Step): void {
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
  }

  private endPathSegment(): void {
    for (const fix of this.vehicleDetector.flush()) this.addClassifiedFix(fix);
    for (const fix of this.altitudeFilter.flush()) this.addFilteredFix(fix);
    for (const fix of this.scatterFilter.flush()) this.addSmoothedFix(fix);
    for (const vertex of this.driftFilter.flush()) this.addVertex(vertex);
    for (const step of this.stepMeasurement.flush()) this.addStep(step);
    this.totals.endSegment();
    this.lastAccepted = null;
    this.segmentIndex++;
  }

  private isExcluded({ partStartedAt, t }: Fix): boolean {
    if (partStartedAt === null) return false;
    return !this.options.onFootRanges.some((range) => t > range.startedAt && t <= range.endedAt);
  }
}
