import { randomInt } from 'node:crypto';
import type { Crew, CrewSummary, RouteSummary } from '@hiking/api/crews';
import { PIN_DIGIT_COUNT } from '@hiking/domain/crew';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import { listMembers } from './member-repository';
import type { CrewRow } from './tables';

const MAX_LISTED_CREW_COUNT = 200;
const MAX_PIN_DRAW_COUNT = 100;

const routeSummaryColumn = sql<RouteSummary | null>`(
  select json_build_object(
    'version', version, 'name', name, 'names', names, 'distanceM', distance_m, 'outline', outline
  )
  from crew_routes where crew_id = crews.id
)`.as('route');

/** Returns a random PIN that no other active crew can have until `transaction` ends. */
export async function reservePin(transaction: Database): Promise<string> {
  for (let drawCount = 0; drawCount < MAX_PIN_DRAW_COUNT; drawCount++) {
    const pin = String(randomInt(10 ** PIN_DIGIT_COUNT)).padStart(PIN_DIGIT_COUNT, '0');
    await sql`select pg_advisory_xact_lock(hashtext(${`crewPin:${pin}`}))`.execute(transaction);
    if ((await findActiveCrewByPin(transaction, pin)) === undefined) return pin;
  }
  throw new Error(`No free PIN in MAX_PIN_DRAW_COUNT (${MAX_PIN_DRAW_COUNT}) draws`);
}

export function findActiveCrewByPin(database: Database, pin: string) {
  return database
    .selectFrom('crews')
    .select(['id', 'expiresAt'])
    .where('pin', '=', pin)
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Returns false when `crew.id` exists. */
export async function insertCrew(database: Database, crew: Omit<CrewRow, 'active' | 'changedAt'>) {
  const createdAt = toTimestamp(crew.createdAt);
  const row = await database
    .insertInto('crews')
    .values({ ...crew, expiresAt: toTimestamp(crew.expiresAt), createdAt, changedAt: createdAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function lockCrew(transaction: Database, crewId: string): Promise<CrewRow | undefined> {
  return transaction
    .selectFrom('crews')
    .selectAll()
    .where('id', '=', crewId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateCrew(
  database: Database,
  crewId: string,
  { expiresAt, changedAt, ...changes }: Partial<Omit<CrewRow, 'id' | 'createdAt'>>,
): Promise<void> {
  await database
    .updateTable('crews')
    .set({
      ...changes,
      expiresAt: expiresAt === undefined ? undefined : toTimestamp(expiresAt),
      changedAt: changedAt === undefined ? undefined : toTimestamp(changedAt),
    })
    .where('id', '=', crewId)
    .execute();
}

export async function deactivateCrew(transaction: Database, crewId: string): Promise<void> {
  await updateCrew(transaction, crewId, { active: false });
  // This waits for the writers of positions and alerts, which lock their member's row.
  await transaction
    .updateTable('crewMembers')
    .set({ isCrewActive: false })
    .where('crewId', '=', crewId)
    .execute();
  for (const table of ['crewPositions', 'alerts', 'crewInvitations'] as const) {
    await transaction.deleteFrom(table).where('crewId', '=', crewId).execute();
  }
}

export async function deleteCrew(database: Database, crewId: string): Promise<void> {
  await database.deleteFrom('crews').where('id', '=', crewId).execute();
}

export async function findCrew(database: Database, crewId: string): Promise<Crew | undefined> {
  const crew = await database
    .selectFrom('crews')
    .selectAll()
    .select(routeSummaryColumn)
    .where('id', '=', crewId)
    .executeTakeFirst();
  return crew && { ...crew, members: await listMembers(database, crewId) };
}

function selectSummaries(
  database: Database,
  table: 'crewMembers' | 'crewInvitations',
  userId: string,
) {
  const memberCount = sql<number>`(select count(*) from crew_members where crew_id = crews.id)`;
  return database
    .selectFrom('crews')
    .select(['id', 'name', 'createdAt', routeSummaryColumn, memberCount.as('memberCount')])
    .where('id', 'in', database.selectFrom(table).select('crewId').where('userId', '=', userId))
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_CREW_COUNT);
}

export function listEndedCrews(database: Database, userId: string): Promise<CrewSummary[]> {
  return selectSummaries(database, 'crewMembers', userId).where('active', '=', false).execute();
}

export function listInvitingCrews(database: Database, userId: string): Promise<CrewSummary[]> {
  return selectSummaries(database, 'crewInvitations', userId).where('active', '=', true).execute();
}

/** Returns the active crews, or only `crewId`, with no position, alert or change after `sinceMs`. */
export function listIdleCrews(database: Database, sinceMs: number, crewId?: string) {
  const since = toTimestamp(sinceMs);
  const hasNoRecentRow = (table: 'crewPositions' | 'alerts') =>
    sql<boolean>`not exists (select from ${sql.table(table)} where crew_id = crews.id and t > ${since})`;
  const query = database
    .selectFrom('crews')
    .select('id')
    .where('active', '=', true)
    .where('changedAt', '<=', since)
    .where(hasNoRecentRow('crewPositions'))
    .where(hasNoRecentRow('alerts'));
  return (crewId === undefined ? query : query.where('id', '=', crewId)).execute();
}
