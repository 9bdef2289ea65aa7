import { forEachSlice } from '@hiking/domain/record';
import { SECOND_MS, type Clock } from '@hiking/domain/time';
import type { PathPoint, TrackPoint } from '@hiking/domain/track';
import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../../platform/location-provider';
import type { Catalog } from '../../catalog/catalog';
import type {
  RecordingRepository,
  UnfinishedRecord,
} from '../../records/storage/recording-repository';
import { yieldToEventLoop } from '../../records/storage/yield-to-event-loop';
import { FixTimeCorrector } from './fix-time-corrector';
import { LiveTrack } from './live-track';
import { PointWriter } from './point-writer';
import {
  getElapsedSec,
  IDLE_STATE,
  type RecorderState,
  type RecorderStatus,
} from './recorder-state';

interface RecorderDependencies {
  clock: Clock;
  catalog: Pick<Catalog, 'findSummitsNear' | 'waitUntilLoaded'>;
  recordingRepository: RecordingRepository;
}

interface ActiveHike {
  recordId: string;
  track: LiveTrack;
  writer: PointWriter;
  segmentIndex: number;
  /** The end of the latest segment. */
  endedAt: number;
}

/**
 * The hike in progress. Fixes drive it, so it needs no screen and no timer. A command that does
 * not apply to the current status has no effect.
 */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ ...IDLE_STATE, status: 'loading' }));

  private readonly timeCorrector = new FixTimeCorrector();
  private hike: ActiveHike | null = null;

  constructor(private readonly dependencies: RecorderDependencies) {}

  /** Reopens a hike that a kill left unfinished. Never rejects: a failure sets `loadError`. */
  async loadUnfinishedHike(): Promise<void> {
    if (!this.hasStatus('loading', 'loadFailed')) return;
    this.store.setState({ status: 'loading', loadError: null });
    try {
      const record = await this.dependencies.recordingRepository.findUnfinishedRecord();
      if (record === null) this.store.setState(IDLE_STATE);
      else await this.reopenHike(record);
    } catch (loadError) {
      this.store.setState({ status: 'loadFailed', loadError });
    }
  }

  async startRecording(): Promise<void> {
    if (!this.hasStatus('idle')) return;
    const { clock, recordingRepository } = this.dependencies;
    const startedAt = clock.getTimeMs();
    this.store.setState({ status: 'starting' });
    try {
      const recordId = await recordingRepository.createRecording({ trailId: null, startedAt });
      this.hike = this.createHike(recordId, startedAt);
      this.store.setState({ status: 'recording', recordId, segmentStartedAt: startedAt });
    } catch (error) {
      this.store.setState(IDLE_STATE);
      throw error;
    }
  }

  /** Resolves once `fix` is stored and counted. */
  async addFix(fix: LocationFix): Promise<void> {
    if (this.hike === null) return;
    const t = this.timeCorrector.correctTime(fix.t, this.dependencies.clock.getTimeMs());
    this.store.setState({ latestFix: { ...fix, t } });
    const { segmentStartedAt } = this.store.getState();
    // A cached fix from before the segment would add the movement made during the pause.
    if (segmentStartedAt === null || t < segmentStartedAt) return;
    const { lat, lon, altM, accM } = fix;
    await this.hike.writer.addPoint({
      lat,
      lon,
      t,
      altM,
      accM,
      segmentIndex: this.hike.segmentIndex,
    });
  }

  pauseRecording(): void {
    if (this.hike === null || !this.hasStatus('recording')) return;
    this.hike.endedAt = this.dependencies.clock.getTimeMs();
    const completedMs = getElapsedSec(this.store.getState(), this.hike.endedAt) * SECOND_MS;
    this.store.setState({ status: 'paused', completedMs, segmentStartedAt: null });
    this.storeRecordState(this.hike, 'paused');
  }

  resumeRecording(): void {
    if (this.hike === null || !this.hasStatus('paused', 'interrupted')) return;
    this.hike.segmentIndex++;
    this.hike.track.resetStop();
    this.store.setState({
      status: 'recording',
      segmentStartedAt: this.dependencies.clock.getTimeMs(),
      track: this.hike.track.computeSnapshot(),
    });
    this.storeRecordState(this.hike, 'recording');
  }

  /** Resolves with the id of the saved record, or null when there was no hike to finish. */
  finishRecording(): Promise<string | null> {
    return this.closeHike(async ({ recordId, writer, endedAt }) => {
      await writer.flush();
      await this.dependencies.recordingRepository.finishRecording(recordId, endedAt);
    });
  }

  async discardRecording(): Promise<void> {
    const { recordingRepository } = this.dependencies;
    await this.closeHike(({ recordId }) => recordingRepository.discardRecording(recordId));
  }

  computePath(): PathPoint[] {
    return this.hike?.track.computePath() ?? [];
  }

  private hasStatus(...statuses: RecorderStatus[]): boolean {
    return statuses.includes(this.store.getState().status);
  }

  private createHike(recordId: string, startedAt: number): ActiveHike {
    const { clock, catalog, recordingRepository } = this.dependencies;
    const writer = new PointWriter({
      clock,
      storePoints: (points) => recordingRepository.appendPoints(recordId, points),
      onAttempted: (points, isFailing) => this.countPoints(recordId, points, isFailing),
    });
    const track = new LiveTrack(startedAt, catalog);
    return { recordId, track, writer, segmentIndex: 0, endedAt: startedAt };
  }

  private countPoints(
    recordId: string,
    points: readonly TrackPoint[],
    isStorageFailing: boolean,
  ): void {
    if (this.hike?.recordId !== recordId) return;
    this.hike.track.addPoints(points);
    this.store.setState({ track: this.hike.track.computeSnapshot(), isStorageFailing });
  }

  private async reopenHike({ id: recordId, startedAt }: UnfinishedRecord): Promise<void> {
    const { catalog, recordingRepository } = this.dependencies;
    const points = await recordingRepository.getPoints(recordId);
    // The replay finds the summits that were reached, so that none is announced twice.
    await catalog.waitUntilLoaded();
    const hike = this.createHike(recordId, startedAt);
    await forEachSlice(points, (slice) => hike.track.addPoints(slice), yieldToEventLoop);

    const track = hike.track.computeSnapshot();
    const segmentIndex = points.at(-1)?.segmentIndex ?? 0;
    this.hike = { ...hike, segmentIndex, endedAt: track.lastAcceptedPoint?.t ?? startedAt };
    const completedMs = track.stats.durationSec * SECOND_MS;
    this.store.setState({ status: 'interrupted', recordId, track, completedMs });
  }

  /** When `writeRecord` rejects, the hike stays paused with all of its points. */
  private async closeHike(
    writeRecord: (hike: ActiveHike) => Promise<void>,
  ): Promise<string | null> {
    const { hike } = this;
    if (hike === null || this.hasStatus('closing')) return null;
    this.pauseRecording();
    const { status } = this.store.getState();
    this.store.setState({ status: 'closing' });
    try {
      await writeRecord(hike);
    } catch (error) {
      this.store.setState({ status });
      throw error;
    }
    this.hike = null;
    this.store.setState(IDLE_STATE);
    return hike.recordId;
  }

  private storeRecordState({ recordId }: ActiveHike, state: UnfinishedRecord['state']): void {
    // Both states are recovered in the same way, so a failed write loses nothing.
    this.dependencies.recordingRepository.setState(recordId, state).catch(() => undefined);
  }
}
