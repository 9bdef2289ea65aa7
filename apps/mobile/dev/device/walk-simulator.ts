import { computeDistanceM, toLatLon, type PolylinePoint } from '@hiking/domain/geo';
import { SECOND_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import type { SimulatedClock } from './simulated-clock';
import type { SimulatedLocationProvider, SimulatedPosition } from './simulated-location-provider';

const MIN_WALKING_SPEED_MPS = 0.3;
const MIN_TIMER_DELAY_MS = 100;
const MAX_FIXES_PER_TASK = 50;

interface WalkOptions {
  /** A constant speed. The default is a walking speed that depends on the slope. */
  speedMps?: number;
  fixIntervalSec?: number;
}

/** Tobler's hiking function. */
function estimateWalkingSpeedMps(slope: number): number {
  return Math.max(MIN_WALKING_SPEED_MPS, (6 / 3.6) * Math.exp(-3.5 * Math.abs(slope + 0.05)));
}

function interpolatePosition(from: PolylinePoint, to: PolylinePoint, fraction: number) {
  const interpolateValue = (start: number, end: number) => start + (end - start) * fraction;
  return {
    lat: interpolateValue(from[0], to[0]),
    lon: interpolateValue(from[1], to[1]),
    altM: from[2] === null || to[2] === null ? null : interpolateValue(from[2], to[2]),
  };
}

function samplePositions(polyline: PolylinePoint[], fixIntervalSec: number, speedMps?: number) {
  const positions: SimulatedPosition[] = [];
  let offsetSec = 0;
  polyline.forEach((from, index) => {
    const to = polyline[index + 1];
    if (to === undefined) {
      positions.push(interpolatePosition(from, from, 0));
      return;
    }
    const lengthM = computeDistanceM(toLatLon(from), toLatLon(to));
    if (lengthM === 0) return;
    const slope = ((to[2] ?? 0) - (from[2] ?? 0)) / lengthM;
    const durationSec = lengthM / (speedMps ?? estimateWalkingSpeedMps(slope));
    for (; offsetSec < durationSec; offsetSec += fixIntervalSec) {
      positions.push(interpolatePosition(from, to, offsetSec / durationSec));
    }
    offsetSec -= durationSec;
  });
  return positions;
}

/** Moves the simulated position along a polyline, advancing the clock at `rate` times real time. */
export class WalkSimulator {
  readonly store = createStore(() => ({ rate: 120, isWalking: false, fixIndex: 0, fixCount: 0 }));

  private positions: SimulatedPosition[] = [];
  private fixIntervalMs = 0;
  private abortController = new AbortController();

  constructor(
    private readonly clock: SimulatedClock,
    private readonly locationProvider: SimulatedLocationProvider,
  ) {}

  /** Stops any walk and moves to the start of `polyline`. */
  setRoute(polyline: PolylinePoint[], { speedMps, fixIntervalSec = 3 }: WalkOptions = {}): void {
    this.pauseWalk();
    this.positions = samplePositions(polyline, fixIntervalSec, speedMps);
    this.fixIntervalMs = fixIntervalSec * SECOND_MS;
    this.store.setState({ fixIndex: 0, fixCount: this.positions.length });
    if (this.positions[0]) this.locationProvider.setPosition(this.positions[0]);
  }

  pauseWalk(): void {
    this.abortController.abort();
    this.store.setState({ isWalking: false });
  }

  /** Resolves at the end of the route or when paused. */
  async startWalk(): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({ isWalking: true });

    while (!signal.aborted) {
      const realIntervalMs = this.fixIntervalMs / this.store.getState().rate;
      const fullBatchMs = MAX_FIXES_PER_TASK * realIntervalMs;
      const delayMs = Math.max(realIntervalMs, Math.min(MIN_TIMER_DELAY_MS, fullBatchMs));
      const batchStartMs = this.clock.getTimeMs();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      // A timer that rendering delayed delivers more fixes, which keeps the rate.
      const elapsedMs = Math.max(delayMs, this.clock.getTimeMs() - batchStartMs);
      const batchSize = Math.round(Math.min(elapsedMs, fullBatchMs) / realIntervalMs);
      if (!signal.aborted) this.emitBatch(batchSize, batchStartMs);
    }
  }

  private emitBatch(batchSize: number, batchStartMs: number): void {
    const { fixIndex, fixCount } = this.store.getState();
    const batch = this.positions.slice(fixIndex, fixIndex + batchSize);
    batch.forEach((position, batchIndex) => {
      const fixTimeMs = batchStartMs + (batchIndex + 1) * this.fixIntervalMs;
      this.clock.advanceTime(Math.max(0, fixTimeMs - this.clock.getTimeMs()));
      this.locationProvider.setPosition(position);
    });
    this.store.setState({ fixIndex: fixIndex + batch.length });
    if (fixIndex + batch.length === fixCount) this.pauseWalk();
  }
}
