import { isRoute, type HikeRecord } from './hike-record';

export interface RecordTotals {
  hikeCount: number;
  distanceM: number;
  elevGainM: number;
  /** Distinct summits. */
  summitCount: number;
}

interface RecordMonth {
  /** YYYY-MM, in each hike's own time zone. */
  month: string;
  /** Newest first. */
  hikes: HikeRecord[];
  totals: RecordTotals;
}

/** Routes are omitted. */
export function computeTotals(records: readonly HikeRecord[]): RecordTotals {
  const hikes = records.filter((record) => !isRoute(record));
  return {
    hikeCount: hikes.length,
    distanceM: hikes.reduce((sum, hike) => sum + hike.distanceM, 0),
    elevGainM: hikes.reduce((sum, hike) => sum + hike.elevGainM, 0),
    summitCount: new Set(hikes.flatMap((hike) => hike.summitIds)).size,
  };
}

/** Returns the months that have a hike, newest first. Routes are omitted. */
export function groupByMonth(records: readonly HikeRecord[]): RecordMonth[] {
  const hikesByMonth = new Map<string, HikeRecord[]>();
  for (const record of records) {
    if (record.startDate === null) continue;
    const month = record.startDate.slice(0, 'YYYY-MM'.length);
    const hikes = hikesByMonth.get(month) ?? [];
    hikes.push(record);
    hikesByMonth.set(month, hikes);
  }
  return [...hikesByMonth]
    .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? 1 : -1))
    .map(([month, hikes]) => ({
      month,
      hikes: hikes.sort((first, second) => (second.startedAt ?? 0) - (first.startedAt ?? 0)),
      totals: computeTotals(hikes),
    }));
}
