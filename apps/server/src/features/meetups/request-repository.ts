import type { MeetupRequest } from '@hiking/api/meetups';
import type { Database } from '../../database/database';
import type { MeetupUserKey } from './tables';

type RequestRow = MeetupRequest & { meetupId: string };

/** Returns the requests in the order in which they were made. */
export async function listRequests(
  database: Database,
  meetupIds: readonly string[],
): Promise<RequestRow[]> {
  if (meetupIds.length === 0) return [];
  return database
    .selectFrom('meetupRequests')
    .innerJoin('users', 'users.id', 'userId')
    .select(['meetupId', 'userId', 'displayName', 'state'])
    .where('meetupId', 'in', meetupIds)
    .orderBy('sequenceNumber')
    .execute();
}

export async function listRequestedMeetupIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('meetupRequests')
    .select('meetupId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ meetupId }) => meetupId);
}

export async function upsertRequest(
  database: Database,
  { meetupId, userId }: MeetupUserKey,
  state: MeetupRequest['state'],
): Promise<void> {
  await database
    .insertInto('meetupRequests')
    .values({ meetupId, userId, state })
    .onConflict((conflict) => conflict.columns(['meetupId', 'userId']).doUpdateSet({ state }))
    .execute();
}

export async function deleteRequest(
  database: Database,
  { meetupId, userId }: MeetupUserKey,
): Promise<void> {
  await database
    .deleteFrom('meetupRequests')
    .where('meetupId', '=', meetupId)
    .where('userId', '=', userId)
    .execute();
}
