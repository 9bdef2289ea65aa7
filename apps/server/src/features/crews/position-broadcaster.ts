import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { crewChannel } from '@hiking/api/crew-events';
import type { CrewDependencies } from './dependencies';
import { listChangedPositions } from './position-repository';
import { WRITE_DELAY_MS } from './position-writer';

const MAX_POSITION_DELAY_MS = 5000;
/** The shards are sent at different times, because one burst of every frame would delay an SOS. */
export const SHARD_COUNT = 8;
const SHARD_INTERVAL_MS = (MAX_POSITION_DELAY_MS - WRITE_DELAY_MS) / SHARD_COUNT;

/** The last digit of a UUID is random. */
function getShardIndex(crewId: string): number {
  return Number.parseInt(crewId.slice(-1), 16) % SHARD_COUNT;
}

/**
 * Sends each crew's new positions to this instance's subscribers, in one frame. It reads them from
 * PostgreSQL, so it also sends those that other instances stored.
 */
export class PositionBroadcaster {
  private readonly cursorsByShardIndex = new Map<number, string>();
  private nextShardIndex = 0;
  private timer: NodeJS.Timeout | undefined;
  private runningBroadcast: Promise<void> | null = null;

  constructor(private readonly dependencies: CrewDependencies) {}

  start(): void {
    const { logger } = this.dependencies;
    this.timer = setInterval(() => {
      this.runningBroadcast ??= this.broadcastNextShard()
        .catch((error: unknown) => logger.error({ err: error }, 'position broadcast failed'))
        .finally(() => (this.runningBroadcast = null));
    }, SHARD_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.runningBroadcast;
  }

  async broadcastNextShard(): Promise<void> {
    const { clock, database, realtime } = this.dependencies;
    const shardIndex = this.nextShardIndex;
    this.nextShardIndex = (shardIndex + 1) % SHARD_COUNT;
    const crewIds = realtime
      .listLocalChannelIds(crewChannel)
      .filter((crewId) => getShardIndex(crewId) === shardIndex);
    if (crewIds.length === 0) return;

    const cursor = this.cursorsByShardIndex.get(shardIndex) ?? null;
    const { crews, nextCursor } = await listChangedPositions(database, crewIds, cursor);
    this.cursorsByShardIndex.set(shardIndex, nextCursor);
    const serverTime = clock.getTimeMs();
    for (const { crewId, positions } of crews) {
      realtime.sendLocalEvent(crewChannel, crewId, { type: 'positions', positions, serverTime });
      // An SOS that arrives meanwhile must not wait for the remaining crews.
      await yieldToEventLoop();
    }
  }
}
