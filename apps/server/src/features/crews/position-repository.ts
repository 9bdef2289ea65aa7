import type { CrewPosition } from '@hiking/domain/crew';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

export type StoredPosition = CrewPosition & { crewId: string };

interface ChangedPositions {
  crews: { crewId: string; positions: CrewPosition[] }[];
  nextCursor: string;
}

// One JSON array for each crew is several times cheaper to parse than a row for each position.
const positionsColumn = sql<CrewPosition[]>`json_agg(json_build_object(
  'userId', user_id, 'lat', lat, 'lon', lon, 'accM', acc_m,
  't', round(extract(epoch from t) * 1000),
  'batteryPercent', battery_percent, 'progress', progress
))`.as('positions');

/**
 * Stores at most one position per user. It skips a position that is older than the stored one, and
 * one whose member is leaving or whose crew is ending.
 */
export async function upsertPositions(
  database: Database,
  positions: readonly StoredPosition[],
): Promise<void> {
  await sql`
    insert into crew_positions (crew_id, user_id, lat, lon, acc_m, t, battery_percent, progress)
    select crew_id, user_id, lat, lon, "accM", to_timestamp(t / 1000), "batteryPercent", progress
    from json_to_recordset(${JSON.stringify(positions)}) as report(
      "crewId" uuid, "userId" uuid, lat float8, lon float8, "accM" float8, t float8,
      "batteryPercent" smallint, progress jsonb
    )
    cross join lateral (
      select crew_id, user_id from crew_members
      where crew_id = "crewId" and user_id = "userId" and is_crew_active
      for share skip locked
    ) as member
    order by user_id
    on conflict (crew_id, user_id) do update
    set lat = excluded.lat, lon = excluded.lon, acc_m = excluded.acc_m, t = excluded.t,
      battery_percent = excluded.battery_percent, progress = excluded.progress,
      transaction_id = excluded.transaction_id
    where excluded.t >= crew_positions.t
  `.execute(database);
}

export async function listPositions(database: Database, crewId: string): Promise<CrewPosition[]> {
  const crew = await database
    .selectFrom('crewPositions')
    .select(positionsColumn)
    .where('crewId', '=', crewId)
    .groupBy('crewId')
    .executeTakeFirst();
  return crew?.positions ?? [];
}

/**
 * Returns the positions that were committed after `cursor`, or all when it is null. The cursor is a
 * PostgreSQL snapshot, because a time would miss a transaction that commits late.
 */
export async function listChangedPositions(
  database: Database,
  crewIds: readonly string[],
  cursor: string | null,
): Promise<ChangedPositions> {
  const { rows } = await sql<ChangedPositions>`
    select pg_current_snapshot() as next_cursor, coalesce(json_agg(crew), '[]') as crews
    from (
      select crew_id as "crewId", ${positionsColumn}
      from crew_positions
      where crew_id = any(${crewIds})
        and pg_visible_in_snapshot(transaction_id, ${cursor}) is not true
      group by crew_id
    ) as crew
  `.execute(database);
  return rows[0]!;
}
