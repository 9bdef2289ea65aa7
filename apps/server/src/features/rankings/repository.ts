import { MAX_RANKING_ENTRY_COUNT } from '@hiking/api/rankings';
import type { RankingScore } from '@hiking/domain/mission';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { getUser, lockUser } from '../users/repository';
import type { RankingKey } from './tables';

/** Writes only the scores that differ from the stored ones. */
export async function replaceScores(
  transaction: Database,
  userId: string,
  scores: readonly RankingScore[],
): Promise<void> {
  // With the lock, a concurrent opt-out is either read here or applied to the new rows afterwards.
  await lockUser(transaction, userId);
  const { isRankingVisible } = await getUser(transaction, userId);
  await sql`
    with new_scores (period_key, metric, score) as (
      select * from json_to_recordset(${JSON.stringify(scores)}::json)
        as ("periodKey" text, metric text, score integer)
    ), deletion as (
      delete from ranking_scores
      where user_id = ${userId} and (period_key, metric) not in (select period_key, metric from new_scores)
    )
    insert into ranking_scores (user_id, period_key, metric, score, is_visible)
    select ${userId}::uuid, period_key, metric, score, ${isRankingVisible}::boolean from new_scores
    on conflict (user_id, period_key, metric)
    do update set score = excluded.score where ranking_scores.score <> excluded.score
  `.execute(transaction);
}

function selectScores(database: Database, { periodKey, metric }: RankingKey) {
  return database
    .selectFrom('rankingScores')
    .where('periodKey', '=', periodKey)
    .where('metric', '=', metric);
}

export function findScore(database: Database, key: RankingKey, userId: string) {
  return selectScores(database, key)
    .select(['score', 'isVisible'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function listLeaders(database: Database, key: RankingKey) {
  const leaders = selectScores(database, key)
    .select(['userId', 'score'])
    .where('isVisible', '=', sql.lit(true))
    .orderBy('score', 'desc')
    .orderBy('userId')
    .limit(MAX_RANKING_ENTRY_COUNT);
  return database
    .selectFrom(leaders.as('leaders'))
    .innerJoin('users', 'users.id', 'leaders.userId')
    .leftJoin('contentAuthors', 'contentAuthors.userId', 'leaders.userId')
    .select(['leaders.userId', 'displayName', 'score', 'isSuspended'])
    .orderBy('score', 'desc')
    .orderBy('leaders.userId')
    .execute();
}

/**
 * Counts the visible scores above `score` from at most 4 x 255 rows, whatever the number of hikers.
 * Each higher score is counted in the histogram of the highest byte in which it differs.
 */
export async function countHigherScores(
  database: Database,
  { periodKey, metric }: RankingKey,
  score: number,
): Promise<number> {
  const { rows } = await sql<{ hikerCount: number }>`
    select coalesce(sum(histogram.hiker_count), 0)::integer as hiker_count
    from generate_series(0, 24, 8) as shift, lateral (
      select sum(hiker_count) as hiker_count from ranking_counts
      where period_key = ${periodKey} and metric = ${metric} and bit_shift = shift
        and bucket > (${score}::integer >> shift) and bucket <= ((${score}::integer >> shift) | 255)
    ) as histogram
  `.execute(database);
  return rows[0]!.hikerCount;
}

/** Returns the users whom `userId` has blocked, and those who have blocked `userId`. */
export async function listHiddenUserIds(database: Database, userId: string): Promise<Set<string>> {
  const blocks = await database
    .selectFrom('userBlocks')
    .select(['userId', 'blockedUserId'])
    .where((builder) => builder.or({ userId, blockedUserId: userId }))
    .execute();
  return new Set(
    blocks.map((block) => (block.userId === userId ? block.blockedUserId : block.userId)),
  );
}

/** Returns undefined for a user who has not opted in. */
export async function findRankedName(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .where('isRankingVisible', '=', true)
    .executeTakeFirst();
  return user?.displayName;
}

export async function hideFromRankings(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('users')
    .set({ isRankingVisible: false })
    .where('id', '=', userId)
    .execute();
}
