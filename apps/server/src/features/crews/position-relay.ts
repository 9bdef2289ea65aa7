import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';
import { crewChannel, type PositionReport } from '@hiking/api/crew-events';
import type { CrewDependencies } from './dependencies';
import { listChangedPositions, upsertPositions, type StoredPosition } from './position-repository';
import type { MemberKey } from './tables';

// Together they delay a position by at most 5 s.
const WRITE_DELAY_MS = 250;
const BROADCAST_INTERVAL_MS = 4750;

interface WriteBatch {
  positionsByUserId: Map<string, StoredPosition>;
  completion: Promise<void>;
}

/**
 * Stores positions in batches, and sends each crew's new positions to this instance's subscribers.
 * It reads them back from PostgreSQL, so it also sends those that other instances stored.
 */
export class PositionRelay {
  private openBatch: WriteBatch | null = null;
  private cursor: string | null = null;
  private broadcastTimer: NodeJS.Timeout | undefined;
  private runningBroadcast: Promise<void> | null = null;

  constructor(private readonly dependencies: CrewDependencies) {}

  start(): void {
    this.broadcastTimer = setInterval(() => {
      this.runningBroadcast ??= this.broadcastPositions()
        .catch((error) =>
          this.dependencies.logger.error({ err: error }, 'position broadcast failed'),
        )
        .finally(() => (this.runningBroadcast = null));
    }, BROADCAST_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.broadcastTimer);
    await Promise.allSettled([this.openBatch?.completion, this.runningBroadcast]);
  }

  /** Resolves when the batch that contains the position has committed. */
  storePosition(member: MemberKey, { ageMs, ...report }: PositionReport): Promise<void> {
    const t = this.dependencies.clock.getTimeMs() - ageMs;
    this.openBatch ??= this.createBatch();
    const { positionsByUserId, completion } = this.openBatch;
    if (t >= (positionsByUserId.get(member.userId)?.t ?? -Infinity)) {
      positionsByUserId.set(member.userId, { ...member, ...report, t });
    }
    return completion;
  }

  async broadcastPositions(): Promise<void> {
    const { clock, database, realtime } = this.dependencies;
    const crewIds = realtime.listLocalChannelIds(crewChannel);
    if (crewIds.length === 0) return;

    const { crews, nextCursor } = await listChangedPositions(database, crewIds, this.cursor);
    this.cursor = nextCursor;
    const serverTime = clock.getTimeMs();
    for (const { crewId, positions } of crews) {
      realtime.sendLocalEvent(crewChannel, crewId, { type: 'positions', positions, serverTime });
      // An SOS that arrives meanwhile must not wait for the remaining crews.
      await yieldToEventLoop();
    }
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
