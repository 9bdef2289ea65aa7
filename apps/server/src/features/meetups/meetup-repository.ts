import { NEARBY_RADIUS_M, type MeetupQuery } from '@hiking/api/meetups';
import {
  EARTH_RADIUS_M,
  getBoundsAround,
  getMetersPerLonDegree,
  type LatLon,
} from '@hiking/domain/geo';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { MeetupFields, MeetupRow } from './tables';

type MeetupChanges = Partial<Omit<MeetupRow, 'id' | 'date' | 'endsAt'>>;

export type MeetupListing = MeetupRow & { hostName: string | null; isCrewActive: boolean | null };

function toColumnValues(fields: MeetupFields) {
  return { ...fields, date: toTimestamp(fields.date), endsAt: toTimestamp(fields.endsAt) };
}

function selectListings(database: Database) {
  return database
    .selectFrom('meetups')
    .leftJoin('users', 'users.id', 'hostId')
    .leftJoin('crews', 'crews.id', 'crewId')
    .selectAll('meetups')
    .select(['displayName as hostName', 'crews.active as isCrewActive']);
}

/** Selects the meetups that `userId` hosts, or has a request for in one of `states`. */
function selectOwnMeetupIds(
  database: Database,
  userId: string,
  states: readonly ('pending' | 'approved')[],
) {
  const requestedIds = database
    .selectFrom('meetupRequests')
    .select('meetupId as id')
    .where('userId', '=', userId)
    .where('state', 'in', states);
  return database
    .selectFrom('meetups')
    .select('id')
    .where('hostId', '=', userId)
    .unionAll(requestedIds);
}

function selectScope(
  database: Database,
  userId: string,
  scope: MeetupQuery['scope'],
  nowMs: number,
) {
  const listings = selectListings(database);
  switch (scope) {
    case 'upcoming':
      return listings
        .where('date', '>', toTimestamp(nowMs))
        .where('isCanceled', '=', sql.lit(false))
        .where(
          'hostId',
          'not in',
          database.selectFrom('userBlocks').select('blockedUserId').where('userId', '=', userId),
        );
    case 'mine':
      return listings
        .where('endsAt', '>', toTimestamp(nowMs))
        .where('meetups.id', 'in', selectOwnMeetupIds(database, userId, ['pending', 'approved']));
    case 'past':
      return listings
        .where('endsAt', '<=', toTimestamp(nowMs))
        .where('meetups.id', 'in', selectOwnMeetupIds(database, userId, ['approved']));
  }
}

/** The ranges, which wrap at the antimeridian, serve the index; the law of cosines decides. */
function createNearbyCondition(center: LatLon) {
  const { south, north } = getBoundsAround(center, NEARBY_RADIUS_M);
  const polewardLat = Math.min(Math.max(-south, north), 90);
  const lonMarginDeg = Math.min(NEARBY_RADIUS_M / getMetersPerLonDegree(polewardLat), 180);
  const west = center.lon - lonMarginDeg;
  const east = center.lon + lonMarginDeg;
  return sql<boolean>`
    lat between ${south} and ${north}
    and (lon between ${west} and ${east} or lon >= ${west + 360} or lon <= ${east - 360})
    and sind(lat) * sind(${center.lat}) + cosd(lat) * cosd(${center.lat}) * cosd(lon - ${center.lon})
      >= ${Math.cos(NEARBY_RADIUS_M / EARTH_RADIUS_M)}
  `;
}

export function listMeetups(
  database: Database,
  userId: string,
  { scope, mountainId, lat, lon, afterDate, afterId }: MeetupQuery,
  { nowMs, limit }: { nowMs: number; limit: number },
): Promise<MeetupListing[]> {
  const direction = scope === 'past' ? 'desc' : 'asc';
  let query = selectScope(database, userId, scope, nowMs);
  if (mountainId !== undefined) query = query.where('mountainId', '=', mountainId);
  if (lat !== undefined && lon !== undefined) {
    query = query.where(createNearbyCondition({ lat, lon }));
  }
  if (afterDate !== undefined) {
    const cursor = sql`(${toTimestamp(afterDate)}, ${afterId}::uuid)`;
    query = query.where(sql`(date, meetups.id)`, direction === 'asc' ? '>' : '<', cursor);
  }
  return query.orderBy('date', direction).orderBy('meetups.id', direction).limit(limit).execute();
}

export function findMeetup(
  database: Database,
  meetupId: string,
): Promise<MeetupListing | undefined> {
  return selectListings(database).where('meetups.id', '=', meetupId).executeTakeFirst();
}

export function lockMeetup(
  transaction: Database,
  meetupId: string,
): Promise<MeetupRow | undefined> {
  return transaction
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', meetupId)
    .forUpdate()
    .executeTakeFirst();
}

export async function listHostedMeetupIds(database: Database, hostId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('meetups')
    .select('id')
    .where('hostId', '=', hostId)
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns false when `meetup.id` exists. */
export async function insertMeetup(
  database: Database,
  { id, hostId, ...fields }: MeetupFields & { id: string; hostId: string },
): Promise<boolean> {
  const row = await database
    .insertInto('meetups')
    .values({ id, hostId, ...toColumnValues(fields) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Also increments the revision. */
export async function replaceFields(
  database: Database,
  meetupId: string,
  fields: MeetupFields,
): Promise<void> {
  await database
    .updateTable('meetups')
    .set((builder) => ({ ...toColumnValues(fields), revision: builder('revision', '+', 1) }))
    .where('id', '=', meetupId)
    .execute();
}

export async function updateMeetup(
  database: Database,
  meetupId: string,
  changes: MeetupChanges,
): Promise<void> {
  await database.updateTable('meetups').set(changes).where('id', '=', meetupId).execute();
}
