import { groupByMonth, isRoute, type HikeRecord, type RecordTotals } from '@hiking/domain/record';

export type RecordListItem =
  | { type: 'month'; key: string; month: string; totals: RecordTotals }
  | { type: 'record'; key: string; record: HikeRecord };

function toRecordItem(record: HikeRecord): RecordListItem {
  return { type: 'record', key: record.id, record };
}

export function buildHikeItems(records: readonly HikeRecord[]): RecordListItem[] {
  return groupByMonth(records).flatMap(({ month, hikes, totals }): RecordListItem[] => [
    { type: 'month', key: month, month, totals },
    ...hikes.map(toRecordItem),
  ]);
}

export function buildRouteItems(records: readonly HikeRecord[]): RecordListItem[] {
  return records
    .filter(isRoute)
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(toRecordItem);
}
