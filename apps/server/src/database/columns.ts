import { sql, type ColumnType, type RawBuilder } from 'kysely';

/** A jsonb column: read parsed, written with JSON.stringify. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;

/**
 * A timestamptz column is typed as `number` and read as Unix milliseconds. Write it, and compare
 * with it, through this function: `.where('expiresAt', '>', toTimestamp(nowMs))`.
 */
export function toTimestamp<TimeMs extends number | null>(timeMs: TimeMs): RawBuilder<TimeMs> {
  return sql<TimeMs>`${timeMs === null ? null : new Date(timeMs).toISOString()}::timestamptz`;
}
