import type { CrewMember } from '@hiking/api/crews';
import type { Database } from '../../database/database';
import type { MemberKey } from './tables';

function selectMember(database: Database, { crewId, userId }: MemberKey) {
  return database
    .selectFrom('crewMembers')
    .select('isCrewActive')
    .where('crewId', '=', crewId)
    .where('userId', '=', userId);
}

export function findMember(database: Database, key: MemberKey) {
  return selectMember(database, key).executeTakeFirst();
}

/** Delays the member's removal and the end of the crew until `transaction` ends. */
export function lockMember(transaction: Database, key: MemberKey) {
  return selectMember(transaction, key).forShare().executeTakeFirst();
}

export async function findActiveCrewId(database: Database, userId: string) {
  const member = await database
    .selectFrom('crewMembers')
    .select('crewId')
    .where('userId', '=', userId)
    .where('isCrewActive', '=', true)
    .executeTakeFirst();
  return member?.crewId;
}

export function listMemberships(database: Database, userId: string): Promise<MemberKey[]> {
  return database
    .selectFrom('crewMembers')
    .select(['crewId', 'userId'])
    .where('userId', '=', userId)
    .execute();
}

export function listMembers(database: Database, crewId: string): Promise<CrewMember[]> {
  return database
    .selectFrom('crewMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName'])
    .where('crewId', '=', crewId)
    .orderBy('sequenceNumber')
    .execute();
}

/** Returns false when the user already has an active crew. */
export async function insertMember(database: Database, { crewId, userId }: MemberKey) {
  const row = await database
    .insertInto('crewMembers')
    .values({ crewId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns true when the row existed. Deleting a member also deletes their position and alerts. */
export async function deleteMemberRow(
  database: Database,
  table: 'crewMembers' | 'crewInvitations' | 'crewPositions',
  { crewId, userId }: MemberKey,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom(table)
    .where('crewId', '=', crewId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function insertInvitations(
  database: Database,
  crewId: string,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await database
    .insertInto('crewInvitations')
    .values(userIds.map((userId) => ({ crewId, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
