import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  IconButton,
  MenuButton,
  Screen,
  SkeletonList,
  useHasLargeText,
} from '../../../ui';
import { ExportAllButton } from '../../gpx/ExportAllButton';
import { usePickGpxFiles } from '../../gpx/use-gpx-import';
import { useRecords } from '../use-hikes';
import { RecordList } from './RecordList';
import { RecordListEmptyState } from './RecordListEmptyState';
import { SyncNotice } from './SyncNotice';
import { useRecordRefresh } from './use-record-refresh';

/** With large text, the label would leave no room for the screen's title. */
function ImportButton() {
  const { t } = useTranslation('records');
  const action = { label: t('actions.import'), icon: FileDown, onPress: usePickGpxFiles() };
  if (useHasLargeText()) return <IconButton {...action} />;
  return <Button {...action} variant="secondary" size="small" />;
}

export function MyRecordsScreen() {
  const { t } = useTranslation('records');
  const records = useRecords();
  const refresh = useRecordRefresh();
  const isEmpty = records.data?.length === 0;

  return (
    <Screen
      title={t('list.title')}
      leading={<MenuButton />}
      isScrollable={records.status !== 'ready' || isEmpty}
      refresh={refresh}
      actions={
        <>
          <ImportButton />
          <ExportAllButton records={records.data ?? []} />
        </>
      }
    >
      {records.status === 'loading' && <SkeletonList />}
      {records.status === 'error' && <ErrorState error={records.error} onRetry={records.retry} />}
      {isEmpty && (
        <>
          <SyncNotice onRetry={refresh.onRefresh} />
          <RecordListEmptyState />
        </>
      )}
      {records.status === 'ready' && !isEmpty && <RecordList records={records.data} {...refresh} />}
    </Screen>
  );
}
