import { getLocalDate, getLocalDateParts } from '../time-zone';
import { sortHikes, type MissionHike } from './hike';
import { computeCountedDistancesM, sumDistanceM } from './walked-distance';

export const RANKING_METRICS = ['distance', 'elevGain', 'summits'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];

export const RANKING_PERIODS = ['thisMonth', 'lastMonth', 'allTime'] as const;
export type RankingPeriod = (typeof RANKING_PERIODS)[number];

const ALL_TIME_KEY = 'allTime';
const MAX_SCORE = 2 ** 31 - 1;

export interface RankingScore {
  /** A month as YYYY-MM, or `allTime`. */
  periodKey: string;
  metric: RankingMetric;
  /** A positive 32-bit integer: meters, or a count of distinct summits. */
  score: number;
}

function getMonthKey(timeMs: number, timeZone: string): string {
  return getLocalDate(timeMs, timeZone).slice(0, 'YYYY-MM'.length);
}

export function getPeriodKey(period: RankingPeriod, nowMs: number, timeZone: string): string {
  if (period === 'allTime') return ALL_TIME_KEY;
  if (period === 'thisMonth') return getMonthKey(nowMs, timeZone);
  const { year, month } = getLocalDateParts(nowMs, timeZone);
  const monthStartMs = Date.UTC(year, month - 1);
  return getMonthKey(monthStartMs - 1, 'UTC');
}

/** A hike belongs to the month in which it started, in its own time zone. */
export function computeRankingScores(hikes: readonly MissionHike[]): RankingScore[] {
  const rankedHikes = sortHikes(hikes).flatMap(({ ranked, hikedAt, timeZone }) =>
    ranked === null ? [] : [{ ...ranked, monthKey: getMonthKey(hikedAt, timeZone) }],
  );
  const totalsByPeriod = new Map<
    string,
    { distanceM: number; elevGainM: number; summitIds: Set<string> }
  >();
  for (const [hike, countedM] of computeCountedDistancesM(rankedHikes)) {
    const countedFraction = countedM === 0 ? 0 : countedM / sumDistanceM(hike);
    for (const periodKey of [hike.monthKey, ALL_TIME_KEY]) {
      const totals = totalsByPeriod.get(periodKey) ?? {
        distanceM: 0,
        elevGainM: 0,
        summitIds: new Set(),
      };
      totals.distanceM += countedM;
      totals.elevGainM += hike.elevGainM * countedFraction;
      for (const summitId of hike.summitIds) totals.summitIds.add(summitId);
      totalsByPeriod.set(periodKey, totals);
    }
  }

  return [...totalsByPeriod].flatMap(([periodKey, { distanceM, elevGainM, summitIds }]) => {
    const values = {
      distance: distanceM,
      elevGain: Math.round(elevGainM),
      summits: summitIds.size,
    };
    return RANKING_METRICS.filter((metric) => values[metric] > 0).map((metric) => ({
      periodKey,
      metric,
      score: Math.min(values[metric], MAX_SCORE),
    }));
  });
}
