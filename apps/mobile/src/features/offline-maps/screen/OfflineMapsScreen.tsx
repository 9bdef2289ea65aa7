import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppRuntime } from '../../../runtime/runtime-context';
import { Column, EmptyState, OfflineIllustration, Screen, SectionHeader } from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { OfflineMapRow } from './OfflineMapRow';
import { CacheCard, StorageCard } from './StorageCards';
import { useStorageUsage } from './use-storage-usage';

export function OfflineMapsScreen({ navigation }: RootScreenProps<'OfflineMaps'>) {
  const { t } = useTranslation('offlineMaps');
  const { formatName } = useCatalogText();
  const manifests = useStore(useAppRuntime().offlineMaps.manifests.store);
  const { usage, ...cacheProps } = useStorageUsage(manifests);
  const mountains = Object.values({ ...manifests.savedMaps, ...manifests.downloads })
    .map(({ mountain }) => mountain)
    .sort((first, second) => formatName(first).localeCompare(formatName(second)));
  const openSearch = () => navigation.navigate('Search');

  return (
    <Screen title={t('title')}>
      {mountains.length === 0 ? (
        <EmptyState
          illustration={<OfflineIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: Search, onPress: openSearch }}
        />
      ) : (
        <>
          <StorageCard usage={usage} />
          <Column>
            <SectionHeader
              title={t('list.title')}
              action={{ label: t('list.add'), onPress: openSearch }}
            />
            {mountains.map((mountain) => (
              <OfflineMapRow key={mountain.id} mountain={mountain} />
            ))}
          </Column>
        </>
      )}
      <CacheCard usage={usage} {...cacheProps} />
    </Screen>
  );
}
