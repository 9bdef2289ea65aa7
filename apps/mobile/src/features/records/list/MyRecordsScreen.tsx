import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { Button, ErrorState, MenuButton, Screen, SkeletonList } from '../../../ui';
import { ExportAllButton } from '../../gpx/ExportAllButton';
import { usePickGpxFiles } from '../../gpx/use-gpx-import';
import { useRecords } from '../use-hikes';
import { RecordList } from './RecordList';

export function MyRecordsScreen() {
  const { t } = useTranslation('records');
  const records = useRecords();
  const pickGpxFiles = usePickGpxFiles();

  return (
    <Screen
      title={t('list.title')}
      leading={<MenuButton />}
      isScrollable={records.status !== 'ready'}
      actions={
        <>
          <Button
            label={t('actions.import')}
            icon={FileDown}
            variant="secondary"
            size="small"
            onPress={pickGpxFiles}
          />
          <ExportAllButton records={records.data ?? []} />
        </>
      }
    >
      {records.status === 'loading' && <SkeletonList />}
      {records.status === 'error' && <ErrorState error={records.error} onRetry={records.retry} />}
      {records.status === 'ready' && <RecordList records={records.data} />}
    </Screen>
  );
}
