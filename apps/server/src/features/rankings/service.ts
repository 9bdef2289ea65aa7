import type { Ranking } from '@hiking/api/rankings';
import { getPeriodKey, type RankingMetric, type RankingPeriod } from '@hiking/domain/mission';
import { containsProhibitedText } from '@hiking/domain/moderation';
import type { Clock } from '@hiking/domain/time';
import { readSnapshot, type Database } from '../../database/database';
import { getUser } from '../users/repository';
import * as repository from './repository';
import type { RankingKey } from './tables';

export interface RankingDependencies {
  database: Database;
  clock: Clock;
}

async function readRanking(snapshot: Database, key: RankingKey, userId: string): Promise<Ranking> {
  const leaders = await repository.listLeaders(snapshot, key);
  const hiddenUserIds = await repository.listHiddenUserIds(snapshot, userId);
  const ownScore = await repository.findScore(snapshot, key, userId);
  return {
    // A hidden hiker keeps their position, so that every viewer sees the same numbers.
    entries: leaders
      .map((leader) => ({
        ...leader,
        position: leaders.findIndex(({ score }) => score === leader.score) + 1,
      }))
      .filter((leader) => !hiddenUserIds.has(leader.userId))
      .filter((leader) => !leader.isSuspended && !containsProhibitedText(leader.displayName)),
    hikerCount: await repository.countHigherScores(snapshot, key, 0),
    own: ownScore
      ? {
          ...ownScore,
          position: (await repository.countHigherScores(snapshot, key, ownScore.score)) + 1,
        }
      : null,
  };
}

export async function getRanking(
  { database, clock }: RankingDependencies,
  userId: string,
  { period, metric }: { period: RankingPeriod; metric: RankingMetric },
): Promise<Ranking> {
  const { timeZone } = await getUser(database, userId);
  const periodKey = getPeriodKey(period, clock.getTimeMs(), timeZone);
  return readSnapshot(database, (snapshot) => readRanking(snapshot, { periodKey, metric }, userId));
}
