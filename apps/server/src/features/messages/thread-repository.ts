import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ThreadKind } from './tables';

export async function insertThread(database: Database, id: string, kind: ThreadKind) {
  await database.insertInto('threads').values({ id, kind }).execute();
}

export function findThread(database: Database, threadId: string) {
  return database.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst();
}

/** Every change holds this lock until it commits, so changes commit in revision order. */
export function lockThread(transaction: Database, threadId: string) {
  return transaction
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Takes the lock of `lockThread`, and returns the new values. */
export function incrementCounters(
  transaction: Database,
  threadId: string,
  increments: { lastSequenceNumber: number; revision: number },
) {
  return transaction
    .updateTable('threads')
    .set((builder) => ({
      lastSequenceNumber: builder('lastSequenceNumber', '+', increments.lastSequenceNumber),
      revision: builder('revision', '+', increments.revision),
    }))
    .where('id', '=', threadId)
    .returning(['lastSequenceNumber', 'revision'])
    .executeTakeFirstOrThrow();
}

export async function deleteThread(database: Database, threadId: string): Promise<void> {
  await database.deleteFrom('threads').where('id', '=', threadId).execute();
}

export async function getReadMarker(database: Database, threadId: string, userId: string) {
  const row = await database
    .selectFrom('readMarkers')
    .select('sequenceNumber')
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.sequenceNumber ?? 0;
}

/** Has no effect when the stored marker is higher. */
export async function advanceReadMarker(
  database: Database,
  marker: { threadId: string; userId: string; sequenceNumber: number },
): Promise<void> {
  await database
    .insertInto('readMarkers')
    .values(marker)
    .onConflict((conflict) =>
      conflict.columns(['threadId', 'userId']).doUpdateSet({
        sequenceNumber: sql`greatest(read_markers.sequence_number, excluded.sequence_number)`,
      }),
    )
    .execute();
}

/** Returns the users who have read the message at `sequenceNumber`. */
export async function listReaderIds(database: Database, threadId: string, sequenceNumber: number) {
  const rows = await database
    .selectFrom('readMarkers')
    .select('userId')
    .where('threadId', '=', threadId)
    .where('sequenceNumber', '>=', sequenceNumber)
    .execute();
  return rows.map(({ userId }) => userId);
}
