import type { RankingScore } from '@hiking/domain/mission';

export type RankingKey = Pick<RankingScore, 'periodKey' | 'metric'>;

export interface RankingTables {
  /** A trigger keeps `isVisible` equal to the user's `isRankingVisible`. */
  rankingScores: RankingScore & { userId: string; isVisible: boolean };
  /**
   * Histograms of the visible scores at four resolutions, which a trigger maintains: `hikerCount`
   * scores have `score >> bitShift` equal to `bucket`, for a `bitShift` of 0, 8, 16 and 24.
   */
  rankingCounts: RankingKey & { bitShift: number; bucket: number; hikerCount: number };
}
