import type { BlockedUser, Report } from '@hiking/api/moderation';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { UserContent } from './tables';

export function findAuthor(database: Database, userId: string) {
  return database
    .selectFrom('contentAuthors')
    .select('isSuspended')
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function insertAuthor(database: Database, userId: string, nowMs: number) {
  await database
    .insertInto('contentAuthors')
    .values({ userId, termsAcceptedAt: toTimestamp(nowMs) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when `userId` has never accepted the terms. */
export async function setSuspension(database: Database, userId: string, isSuspended: boolean) {
  const { numUpdatedRows } = await database
    .updateTable('contentAuthors')
    .set({ isSuspended })
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function listBlockedUsers(database: Database, userId: string): Promise<BlockedUser[]> {
  return database
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'userBlocks.blockedUserId')
    .select(['users.id', 'users.displayName'])
    .where('userBlocks.userId', '=', userId)
    .orderBy('users.displayName')
    .execute();
}

/** Returns the users who block `blockedUserId`. */
export async function listBlockerIds(database: Database, blockedUserId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('userBlocks')
    .select('userId')
    .where('blockedUserId', '=', blockedUserId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Has no effect when `blockedUserId` does not exist. */
export async function insertBlock(database: Database, userId: string, blockedUserId: string) {
  await sql`
    insert into user_blocks (user_id, blocked_user_id)
    select ${userId}, id from users where id = ${blockedUserId}
    on conflict do nothing
  `.execute(database);
}

export async function deleteBlock(database: Database, userId: string, blockedUserId: string) {
  await database
    .deleteFrom('userBlocks')
    .where('userId', '=', userId)
    .where('blockedUserId', '=', blockedUserId)
    .execute();
}

/** Returns false when the reporter has an open report about the content. */
export async function insertReport(
  database: Database,
  report: Report & UserContent & { reporterId: string },
  nowMs: number,
): Promise<boolean> {
  const row = await database
    .insertInto('reports')
    .values({ ...report, createdAt: toTimestamp(nowMs) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function listReports(database: Database) {
  return database
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .selectAll('reports')
    .select('users.displayName as authorName')
    .orderBy('reports.createdAt')
    .execute();
}

export function findReport(database: Database, reportId: string): Promise<Report | undefined> {
  return database.selectFrom('reports').selectAll().where('id', '=', reportId).executeTakeFirst();
}

/** Returns the ids of the reports' photo copies. */
export async function deleteReportsOfContent(
  database: Database,
  { contentType, contentId }: Report,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('reports')
    .where('contentType', '=', contentType)
    .where('contentId', '=', contentId)
    .returning('photoId')
    .execute();
  return rows.flatMap(({ photoId }) => photoId ?? []);
}
