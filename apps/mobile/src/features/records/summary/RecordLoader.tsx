import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, NoResultsIllustration, Screen, SkeletonList } from '../../../ui';
import { useRecord } from '../use-hikes';

interface RecordLoaderProps {
  recordId: string;
  Content: ComponentType<{ record: HikeRecord }>;
}

/** Renders `Content` for the record, or the screen for its loading, error or deleted state. */
export function RecordLoader({ recordId, Content }: RecordLoaderProps) {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const record = useRecord(recordId);
  if (record.data) return <Content key={recordId} record={record.data} />;

  return (
    <Screen>
      {record.status === 'loading' && <SkeletonList />}
      {record.status === 'error' && <ErrorState error={record.error} onRetry={record.retry} />}
      {record.status === 'ready' && (
        <EmptyState
          illustration={<NoResultsIllustration />}
          title={t('summary.deleted')}
          action={{ label: t('common:actions.close'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
