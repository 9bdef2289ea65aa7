import { setTimeout as delay } from 'node:timers/promises';
import type { PositionReport } from '@hiking/api/crew-events';
import type { CrewDependencies } from './dependencies';
import { upsertPositions, type StoredPosition } from './position-repository';
import type { MemberKey } from './tables';

export const WRITE_DELAY_MS = 250;

interface WriteBatch {
  positionsByUserId: Map<string, StoredPosition>;
  completion: Promise<void>;
}

/** Stores the positions of all crews in one statement every WRITE_DELAY_MS. */
export class PositionWriter {
  private openBatch: WriteBatch | null = null;

  constructor(private readonly dependencies: CrewDependencies) {}

  /** Resolves when the batch that contains the position has committed. */
  storePosition({ crewId, userId }: MemberKey, report: PositionReport): Promise<void> {
    // Rest and spread syntax here took 5% of the server's CPU time in the crew benchmark.
    const { lat, lon, accM, ageMs, batteryPercent, progress } = report;
    const t = this.dependencies.clock.getTimeMs() - ageMs;
    const position = { crewId, userId, lat, lon, accM, t, batteryPercent, progress };

    this.openBatch ??= this.createBatch();
    const { positionsByUserId, completion } = this.openBatch;
    if (t >= (positionsByUserId.get(userId)?.t ?? -Infinity)) {
      positionsByUserId.set(userId, position);
    }
    return completion;
  }

  async waitForOpenBatch(): Promise<void> {
    await Promise.allSettled([this.openBatch?.completion]);
  }

  private createBatch(): WriteBatch {
    const positionsByUserId = new Map<string, StoredPosition>();
    const completion = delay(WRITE_DELAY_MS).then(() => {
      this.openBatch = null;
      return upsertPositions(this.dependencies.database, [...positionsByUserId.values()]);
    });
    return { positionsByUserId, completion };
  }
}
