import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

/** Atomically counts one attempt, starting a new window when the previous one has ended. */
export function incrementCounter(database: Database, key: string, nowMs: number, windowMs: number) {
  const isActive = sql`attempt_counters.expires_at > ${toTimestamp(nowMs)}`;
  return database
    .insertInto('attemptCounters')
    .values({ key, attemptCount: 1, expiresAt: toTimestamp(nowMs + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${isActive} then attempt_counters.attempt_count + 1 else 1 end`,
        expiresAt: sql`case when ${isActive} then attempt_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

/** Refused attempts, which are those above `maxAttempts`, are discarded as well. */
export async function decrementCounter(database: Database, key: string, maxAttempts: number) {
  await database
    .updateTable('attemptCounters')
    .set({ attemptCount: sql`least(attempt_count, ${maxAttempts}) - 1` })
    .where('key', '=', key)
    .where('attemptCount', '>', 0)
    .execute();
}

export async function deleteExpiredCounters(database: Database, nowMs: number) {
  await database
    .deleteFrom('attemptCounters')
    .where('expiresAt', '<=', toTimestamp(nowMs))
    .execute();
}
