import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenTab } from '../../../navigation/use-open-tab';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { EmptyRecordsIllustration, EmptyState, SkeletonList } from '../../../ui';
import { usePickGpxFiles } from '../../gpx/use-gpx-import';

export function RecordListEmptyState() {
  const { t } = useTranslation('records');
  const openTab = useOpenTab();
  const pickGpxFiles = usePickGpxFiles();
  const { pullStatus } = useStore(useAccountRuntime().records.sync.store);

  // On a new phone, the list is empty until the first pull.
  if (pullStatus === 'pending') return <SkeletonList />;
  return (
    <EmptyState
      illustration={<EmptyRecordsIllustration />}
      title={t(pullStatus === 'failed' ? 'list.emptyPhoneTitle' : 'list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.startHike'), onPress: () => openTab('Hike') }}
      secondaryAction={{ label: t('list.importPastHikes'), icon: FileDown, onPress: pickGpxFiles }}
    />
  );
}
