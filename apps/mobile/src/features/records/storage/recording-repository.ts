import {
  computeTrackHash,
  normalizeTitle,
  summarizeTrack,
  type HikeRecord,
  type TrackContext,
  type TrackSummary,
} from '@hiking/domain/record';
import { analyzeTrack, type TrackPoint } from '@hiking/domain/track';
import { Q } from '@nozbe/watermelondb';
import type { AccountDatabase } from '../../../database/account-database';
import type { Services } from '../../../platform/services';
import type { Catalog } from '../../catalog/catalog';
import type { PointRepository } from './point-repository';
import type { RecordRepository } from './record-repository';
import { recordsTable } from './tables';
import { computeTrackSummary } from './track-summarizer';

export interface UnfinishedRecord {
  id: string;
  startedAt: number;
  state: 'recording' | 'paused';
  trailId: string | null;
}

interface RecordingRepositoryDependencies extends Pick<Services, 'createUuid' | 'deviceInfo'> {
  database: AccountDatabase;
  catalog: Catalog;
  pointRepository: PointRepository;
  recordRepository: RecordRepository;
  createDefaultTitle: (summary: TrackSummary) => Promise<string>;
}

/** The recorder's storage: the record in progress and its fixes. */
export class RecordingRepository {
  private readonly dependencies: RecordingRepositoryDependencies;

  constructor(dependencies: RecordingRepositoryDependencies) {
    this.dependencies = dependencies;
  }

  /** Returns the id of the new record. Without a `title`, it gets a default one when finished. */
  async createRecording({
    trailId,
    title,
    startedAt,
  }: {
    trailId: string | null;
    title?: string | null;
    startedAt: number;
  }): Promise<string> {
    const { database, createUuid, deviceInfo } = this.dependencies;
    const { timeZone } = deviceInfo.getLocale();
    const context: TrackContext = {
      source: 'recorded',
      startedAt,
      endedAt: null,
      timeZone,
      onFootRanges: [],
    };
    const record: HikeRecord = {
      ...context,
      ...summarizeTrack(analyzeTrack([]), context, []),
      id: createUuid(),
      state: 'recording',
      trailId,
      title: normalizeTitle(title ?? ''),
      trackHash: '',
      createdAt: startedAt,
    };
    await database.write((transaction) => transaction.insertRow(recordsTable, record));
    return record.id;
  }

  async findUnfinishedRecord(): Promise<UnfinishedRecord | null> {
    const isUnfinished = recordsTable.where('state', Q.oneOf(['recording', 'paused']));
    const [record] = await this.dependencies.database.fetchRows(recordsTable, isUnfinished);
    if (record === undefined || record.state === 'finished') return null;
    return {
      id: record.id,
      startedAt: record.createdAt,
      state: record.state,
      trailId: record.trailId,
    };
  }

  /** Stores all of `points` or, when it rejects, none. */
  appendPoints(recordId: string, points: readonly TrackPoint[]): Promise<void> {
    return this.dependencies.pointRepository.appendPoints(recordId, points);
  }

  /** Returns the points in the order in which they were appended. */
  getPoints(recordId: string): Promise<TrackPoint[]> {
    return this.dependencies.pointRepository.getPoints(recordId);
  }

  setState(recordId: string, state: UnfinishedRecord['state']): Promise<void> {
    return this.updateRecord(recordId, { state });
  }

  setTrailId(recordId: string, trailId: string | null): Promise<void> {
    return this.updateRecord(recordId, { trailId });
  }

  /** Derives the summary and queues the backup. On rejection, the record stays unfinished. */
  async finishRecording(recordId: string, endedAt: number): Promise<void> {
    const { catalog, recordRepository, createDefaultTitle } = this.dependencies;
    const record = await recordRepository.findRecord(recordId);
    if (record === null || record.state === 'finished') return;

    const points = await this.getPoints(recordId);
    const summary = await computeTrackSummary(points, { ...record, endedAt }, catalog);
    const title = record.title === '' ? await createDefaultTitle(summary) : record.title;
    const trackHash = computeTrackHash(points);
    await recordRepository.saveRecord(
      { ...record, ...summary, state: 'finished', title, trackHash },
      points,
    );
  }

  /** Deletes an unfinished record, which was never uploaded. */
  async discardRecording(recordId: string): Promise<void> {
    await this.dependencies.database.write((transaction) =>
      transaction.deleteRow(recordsTable, recordId),
    );
    await this.dependencies.pointRepository.deletePoints(recordId);
  }

  private updateRecord(recordId: string, fields: Partial<HikeRecord>): Promise<void> {
    return this.dependencies.database.write((transaction) =>
      transaction.updateRow(recordsTable, recordId, fields),
    );
  }
}
