import { getPeriodKey, RANKING_METRICS, RANKING_PERIODS } from '@hiking/domain/mission';
import { replaceScores } from '../src/features/rankings/repository';
import type { RankingDependencies } from '../src/features/rankings/service';
import { updateUser } from '../src/features/users/repository';
import { findOrCreateSampleAccount } from './sample-accounts';

/** The lower numbers belong to the sample meetups, whose records would replace these scores. */
const FIRST_ACCOUNT_NUMBER = 6;

/** Each hiker's average hike, and their number of hikes in each period. */
const SAMPLE_HIKERS = [
  { distance: 11_830, elevGain: 742, summits: 0.9, thisMonth: 7, lastMonth: 5, allTime: 64 },
  { distance: 8_410, elevGain: 868, summits: 1, thisMonth: 8, lastMonth: 9, allTime: 112 },
  { distance: 14_260, elevGain: 415, summits: 0.4, thisMonth: 4, lastMonth: 6, allTime: 37 },
  { distance: 7_940, elevGain: 633, summits: 0.8, thisMonth: 5, lastMonth: 3, allTime: 81 },
  { distance: 9_320, elevGain: 571, summits: 0.7, thisMonth: 3, lastMonth: 4, allTime: 22 },
  { distance: 5_180, elevGain: 394, summits: 0.5, thisMonth: 4, lastMonth: 2, allTime: 45 },
  { distance: 6_070, elevGain: 486, summits: 1, thisMonth: 2, lastMonth: 3, allTime: 9 },
  { distance: 2_350, elevGain: 157, summits: 0.5, thisMonth: 1, lastMonth: 1, allTime: 2 },
];

/** Gives sample accounts invented scores in every ranking. No record lies behind them. */
export async function seedSampleRankings({ database, clock }: RankingDependencies): Promise<void> {
  for (const [index, hiker] of SAMPLE_HIKERS.entries()) {
    const user = await findOrCreateSampleAccount({ database, clock }, FIRST_ACCOUNT_NUMBER + index);
    const scores = RANKING_PERIODS.flatMap((period) =>
      RANKING_METRICS.map((metric) => ({
        periodKey: getPeriodKey(period, clock.getTimeMs(), user.timeZone),
        metric,
        score: Math.ceil(hiker[metric] * hiker[period]),
      })),
    );
    await updateUser(database, user.id, { isRankingVisible: true });
    await database
      .transaction()
      .execute((transaction) => replaceScores(transaction, user.id, scores));
  }
}
