import type { SharedRecord } from '@hiking/api/shared-records';
import { isRoute, type HikeRecord } from '@hiking/domain/record';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useAccountRuntime } from '../../runtime/runtime-context';
import {
  Button,
  Column,
  ErrorNotice,
  IconButton,
  ListRow,
  ModalSheet,
  SectionHeader,
  SkeletonList,
  Tag,
  Text,
  useIsOnline,
} from '../../ui';
import { useMountain } from '../catalog/hooks';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { OutlineThumbnail } from './OutlineThumbnail';
import { RecordPicker } from './RecordPicker';
import { useSharedRecords } from './use-shared-records';

function SummitTag({ summitId }: { summitId: string }) {
  const { formatName } = useCatalogText();
  const mountain = useMountain(summitId);
  return mountain ? <Tag icon={Flag} tone="accent" label={formatName(mountain)} /> : null;
}

function SharedRecordRow({ record, onUnshare }: { record: SharedRecord; onUnshare: () => void }) {
  const { t } = useTranslation('sharedRecords');
  const { formatDate, formatDistance, formatDuration, formatElevation } = useFormatter();
  const isOwn = useAccountRuntime().userId === record.userId;
  const {
    title,
    startedAt,
    summitIds: [summitId],
  } = record;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        record.displayName,
        startedAt !== null && formatDate(startedAt, record.timeZone),
      ])}
      leading={<OutlineThumbnail outline={record.outline} />}
      trailing={
        isOwn && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('unshare', { title })}
            onPress={onUnshare}
          />
        )
      }
    >
      <Text variant="label" weight="medium">
        {joinDetails([
          formatDistance(record.distanceM),
          formatDuration(record.movingSec),
          `↑ ${formatElevation(record.elevGainM)}`,
        ])}
      </Text>
      {summitId !== undefined && <SummitTag summitId={summitId} />}
    </ListRow>
  );
}

/** The hikes that the members of a crew or a meetup have shared, and a way to add one. */
export function SharedRecordsSection({ threadId }: { threadId: string }) {
  const { t } = useTranslation('sharedRecords');
  const { query, shareRecord, unshareRecord, isSaving } = useSharedRecords(threadId);
  const [isPicking, setIsPicking] = useState(false);
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;
  const records = data?.records ?? [];

  function selectRecord({ id }: HikeRecord): void {
    setIsPicking(false);
    shareRecord(id);
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('title')} />
      {!data && !error && <SkeletonList rowCount={1} />}
      {error && (isOnline || !data) && <ErrorNotice error={error} onRetry={refetch} />}
      {data && records.length === 0 && <Text color="textSecondary">{t('empty')}</Text>}
      <Column>
        {records.map((record) => (
          <SharedRecordRow
            key={record.id}
            record={record}
            onUnshare={() => unshareRecord(record.id)}
          />
        ))}
      </Column>
      <Button
        icon={Plus}
        variant="secondary"
        label={t('share')}
        isLoading={isSaving}
        onPress={() => setIsPicking(true)}
      />
      <ModalSheet isOpen={isPicking} title={t('share')} onClose={() => setIsPicking(false)}>
        <Text color="textSecondary">{t('disclosure')}</Text>
        <RecordPicker
          isEligible={(record) => !isRoute(record) && !records.some(({ id }) => id === record.id)}
          emptyTitle={t('noHikes')}
          emptyMessage={t('noHikesMessage')}
          onSelect={selectRecord}
        />
      </ModalSheet>
    </Column>
  );
}
