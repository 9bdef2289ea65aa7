import type { TrackPoint } from '@hiking/domain/track';
import { Q } from '@nozbe/watermelondb';
import type { AccountDatabase } from '../../../database/account-database';
import type { Services } from '../../../platform/services';
import { recordsTable, trackPointsTable } from './tables';
import type { TrackStore } from './track-store';

/** WatermelonDB rebuilds every index for a batch of 1,000 or more operations. */
const DELETION_BATCH_SIZE = 500;

interface PointRepositoryDependencies extends Pick<Services, 'createUuid'> {
  database: AccountDatabase;
  trackStore: TrackStore;
}

/**
 * The fixes of recordings, one row each. The file system API cannot flush a file, so a power loss
 * can truncate a new track file. The rows therefore stay until its upload or the next launch.
 */
export class PointRepository {
  private readonly dependencies: PointRepositoryDependencies;
  private readonly nextPointIndexByRecordId = new Map<string, number>();
  private recovery: Promise<void> | undefined;

  constructor(dependencies: PointRepositoryDependencies) {
    this.dependencies = dependencies;
  }

  /** Stores all of `points` or, when it rejects, none. */
  appendPoints(recordId: string, points: readonly TrackPoint[]): Promise<void> {
    const { database, createUuid } = this.dependencies;
    return database.write(async (transaction) => {
      const firstIndex = await this.getNextPointIndex(recordId);
      points.forEach((point, offset) => {
        transaction.insertRow(trackPointsTable, {
          ...point,
          id: createUuid(),
          recordId,
          pointIndex: firstIndex + offset,
        });
      });
      this.nextPointIndexByRecordId.set(recordId, firstIndex + points.length);
    });
  }

  /** Returns the points in the order in which they were appended. */
  async getPoints(recordId: string): Promise<TrackPoint[]> {
    const rows = await this.dependencies.database.fetchUncachedRows(
      trackPointsTable,
      trackPointsTable.where('recordId', recordId),
      trackPointsTable.sortBy('pointIndex'),
    );
    return rows.map(({ t, lat, lon, altM, accM, segmentIndex }) => ({
      t,
      lat,
      lon,
      altM,
      accM,
      segmentIndex,
    }));
  }

  /** Deletes in batches that let other writes through. Never rejects. */
  async deletePoints(recordId: string): Promise<void> {
    try {
      while ((await this.deletePointBatch(recordId)) === DELETION_BATCH_SIZE);
    } catch {
      // `recoverTracks` deletes the remaining rows at the next launch.
    }
  }

  /**
   * Writes each damaged track file again from its rows, and deletes the rows that are no longer
   * needed. It runs once for each launch, or until it succeeds.
   */
  recoverTracks(): Promise<void> {
    this.recovery ??= this.recoverEachTrack().catch((error: unknown) => {
      this.recovery = undefined;
      throw error;
    });
    return this.recovery;
  }

  private async recoverEachTrack(): Promise<void> {
    const { database, trackStore } = this.dependencies;
    for (const recordId of await this.listRecordIds()) {
      const record = await database.findRow(recordsTable, recordId);
      if (record !== null && record.state !== 'finished') continue;
      if (record === null || (await trackStore.hasReadableTrack(recordId))) {
        await this.deletePoints(recordId);
      } else {
        await trackStore.saveTrack(recordId, await this.getPoints(recordId));
      }
    }
  }

  /** Returns the id of each record that has rows. WatermelonDB has no DISTINCT. */
  private async listRecordIds(knownIds: string[] = []): Promise<string[]> {
    const [row] = await this.dependencies.database.fetchRows(
      trackPointsTable,
      trackPointsTable.where('recordId', Q.notIn(knownIds)),
      Q.take(1),
    );
    return row === undefined ? knownIds : this.listRecordIds([...knownIds, row.recordId]);
  }

  private deletePointBatch(recordId: string): Promise<number> {
    const { database } = this.dependencies;
    return database.write(async (transaction) => {
      const rows = await database.fetchRows(
        trackPointsTable,
        trackPointsTable.where('recordId', recordId),
        Q.take(DELETION_BATCH_SIZE),
      );
      for (const row of rows) transaction.deleteRow(trackPointsTable, row.id);
      return rows.length;
    });
  }

  private async getNextPointIndex(recordId: string): Promise<number> {
    const cachedIndex = this.nextPointIndexByRecordId.get(recordId);
    if (cachedIndex !== undefined) return cachedIndex;
    const [lastRow] = await this.dependencies.database.fetchRows(
      trackPointsTable,
      trackPointsTable.where('recordId', recordId),
      trackPointsTable.sortBy('pointIndex', Q.desc),
      Q.take(1),
    );
    return lastRow === undefined ? 0 : lastRow.pointIndex + 1;
  }
}
