import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { SUMMIT_RADIUS_M, SummitDetector } from '@hiking/domain/summit';
import {
  analyzeTrack,
  buildSpeedRuns,
  SpeedRunBuilder,
  StopDetector,
  TrackAnalyzer,
  type FlaggedTrackPoint,
  type PathPoint,
  type SpeedRun,
  type TrackPoint,
  type TrackStats,
} from '@hiking/domain/track';
import type { Catalog } from '../../catalog/catalog';

/** A smaller change to the end of the line is not redrawn, so the map is idle during a rest. */
const MIN_REDRAW_DISTANCE_M = 2;

export interface TrackSnapshot {
  /** Equal to the figures that saving the hike now would give. */
  stats: TrackStats;
  /** Keeps its identity until the path has a new final vertex. */
  finalRuns: readonly SpeedRun[];
  /** The end of the line, which later fixes can still change. */
  pendingRuns: readonly SpeedRun[];
  startPosition: LatLon | null;
  lastAcceptedPoint: FlaggedTrackPoint | null;
  altM: number | null;
  summitIds: readonly string[];
  isLongStop: boolean;
}

export const EMPTY_TRACK: TrackSnapshot = {
  stats: analyzeTrack([]).stats,
  finalRuns: [],
  pendingRuns: [],
  startPosition: null,
  lastAcceptedPoint: null,
  altM: null,
  summitIds: [],
  isLongStop: false,
};

/** Everything derived from the points of the hike in progress, at a constant cost per point. */
export class LiveTrack {
  private readonly analyzer: TrackAnalyzer;
  private readonly summitDetector: SummitDetector;
  private readonly runBuilder = new SpeedRunBuilder();
  private stopDetector = new StopDetector();
  private finalRuns: readonly SpeedRun[] = [];
  private drawnVertexCount = 0;
  private pendingRuns: readonly SpeedRun[] = [];
  private drawnEnd: LatLon | null = null;
  private summitIds: readonly string[] = [];
  private isLongStop = false;

  constructor(startedAt: number, catalog: Pick<Catalog, 'findSummitsNear'>) {
    this.analyzer = new TrackAnalyzer({ hasTimes: true, startedAt });
    this.summitDetector = new SummitDetector((position) =>
      catalog.findSummitsNear(position, SUMMIT_RADIUS_M),
    );
  }

  addPoints(points: readonly TrackPoint[]): void {
    for (const point of points) this.analyzer.addPoint(point);
    for (const point of this.analyzer.takeFinalPoints()) this.addFinalPoint(point);
  }

  /** Resets the current stop, so that the time of a pause does not count towards it. */
  resetStop(): void {
    this.stopDetector = new StopDetector();
    this.isLongStop = false;
  }

  computeSnapshot(): TrackSnapshot {
    const { stats, pendingPath, lastAcceptedPoint } = this.analyzer.computePreview();
    this.updateRuns(pendingPath);
    return {
      stats,
      finalRuns: this.finalRuns,
      pendingRuns: this.pendingRuns,
      startPosition: this.analyzer.path[0] ?? pendingPath[0] ?? null,
      lastAcceptedPoint,
      altM: pendingPath.findLast((vertex) => vertex.altM !== null)?.altM ?? null,
      summitIds: this.summitIds,
      isLongStop: this.isLongStop,
    };
  }

  computePath(): PathPoint[] {
    return [...this.analyzer.path, ...this.analyzer.computePreview().pendingPath];
  }

  private updateRuns(pendingPath: readonly PathPoint[]): void {
    const { path } = this.analyzer;
    if (path.length > this.drawnVertexCount) {
      for (const vertex of path.slice(this.drawnVertexCount)) this.runBuilder.addPoint(vertex);
      this.finalRuns = this.runBuilder.getRuns();
      this.drawnVertexCount = path.length;
      this.drawnEnd = null;
    }

    const end = pendingPath.at(-1) ?? null;
    if (end && this.drawnEnd && computeDistanceM(this.drawnEnd, end) < MIN_REDRAW_DISTANCE_M)
      return;
    this.pendingRuns = buildSpeedRuns([...path.slice(-1), ...pendingPath]);
    this.drawnEnd = end;
  }

  private addFinalPoint(point: FlaggedTrackPoint): void {
    for (const { summitId } of this.summitDetector.addPoint(point)) {
      this.summitIds = [...this.summitIds, summitId];
    }
    if (point.rejection === null && point.t !== null) {
      this.isLongStop = this.stopDetector.addPosition(point, point.t);
    }
  }
}
