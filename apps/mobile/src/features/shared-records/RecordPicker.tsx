import type { HikeRecord } from '@hiking/domain/record';
import { useFormatter } from '../../i18n';
import {
  Button,
  Column,
  EmptyRecordsIllustration,
  EmptyState,
  ErrorNotice,
  ListRow,
  SkeletonList,
  type ButtonProps,
} from '../../ui';
import { joinDetails } from '../catalog/use-catalog-text';
import { usePagedRows } from '../mountain/use-paged-rows';
import { useRecords } from '../records/use-hikes';
import { OutlineThumbnail } from './OutlineThumbnail';

interface RecordPickerProps {
  isEligible: (record: HikeRecord) => boolean;
  emptyTitle: string;
  emptyMessage: string;
  emptyAction?: ButtonProps;
  onSelect: (record: HikeRecord) => void;
}

/** Lists the user's records, the most recently recorded or imported first. */
export function RecordPicker({
  isEligible,
  emptyTitle,
  emptyMessage,
  emptyAction,
  onSelect,
}: RecordPickerProps) {
  const { formatDistance, formatFullDate } = useFormatter();
  const query = useRecords();
  const records = (query.data ?? [])
    .filter(isEligible)
    .sort((first, second) => second.createdAt - first.createdAt);
  const { visibleRows, showMore } = usePagedRows(records);

  if (query.status === 'loading') return <SkeletonList />;
  if (query.status === 'error') return <ErrorNotice error={query.error} onRetry={query.retry} />;
  if (records.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyRecordsIllustration />}
        title={emptyTitle}
        message={emptyMessage}
        action={emptyAction}
      />
    );
  }
  return (
    <Column>
      {visibleRows.map((record) => (
        <ListRow
          key={record.id}
          title={record.title}
          subtitle={joinDetails([
            record.startedAt !== null && formatFullDate(record.startedAt, record.timeZone),
            formatDistance(record.distanceM),
          ])}
          leading={<OutlineThumbnail outline={record.outline} />}
          onPress={() => onSelect(record)}
        />
      ))}
      {showMore && <Button variant="plain" {...showMore} />}
    </Column>
  );
}
