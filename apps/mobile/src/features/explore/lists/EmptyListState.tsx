import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation/use-open-tab';
import { EmptyState, TrailIllustration } from '../../../ui';

export function EmptyListState() {
  const { t } = useTranslation('explore');
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title={t('emptyList.title')}
      message={t('emptyList.message')}
      action={{ label: t('backToMap'), onPress: () => openTab('Map') }}
    />
  );
}
