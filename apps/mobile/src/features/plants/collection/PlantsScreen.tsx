import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Icon,
  MenuButton,
  NoResultsIllustration,
  Row,
  Screen,
  SkeletonList,
  spacing,
  Text,
} from '../../../ui';
import { QuotaTag } from '../../quota/QuotaTag';
import { SearchField } from '../../search/SearchField';
import { PlantIllustration } from '../PlantIllustration';
import type { LocalPlant } from '../storage/tables';
import { useOpenScanner } from '../use-open-scanner';
import { usePlants } from '../use-plants';
import { CollectionNotice } from './CollectionNotice';
import { PlantGrid } from './PlantGrid';
import { createPlantSearch } from './search-plants';
import { useCollectionSync, type CollectionSync } from './use-collection-sync';

function Collection({ plants, sync }: { plants: LocalPlant[]; sync: CollectionSync }) {
  const { t } = useTranslation('plants');
  const [query, setQuery] = useState('');
  const searchPlants = useMemo(() => createPlantSearch(plants), [plants]);
  const foundPlants = useMemo(() => searchPlants(query), [searchPlants, query]);

  return (
    <PlantGrid
      plants={foundPlants}
      refreshing={sync.isRefreshing}
      onRefresh={sync.refreshCollection}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <CollectionNotice sync={sync} />
          <SearchField
            autoFocus={false}
            label={t('collection.search')}
            value={query}
            onChange={setQuery}
            leading={
              <View style={styles.searchIcon}>
                <Icon icon={Search} color="textSecondary" />
              </View>
            }
          />
          <Row gap="sm" justify="space-between" canWrap>
            <Text variant="rowTitle">{t('collection.count', { count: foundPlants.length })}</Text>
            <QuotaTag feature="plant" />
          </Row>
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<NoResultsIllustration />}
          title={t('collection.noResultsTitle')}
          message={t('collection.noResultsMessage')}
        />
      }
    />
  );
}

function EmptyCollection({ sync }: { sync: CollectionSync }) {
  const { t } = useTranslation('plants');
  if (sync.isFirstPullPending) return <SkeletonList />;
  return (
    <>
      <CollectionNotice sync={sync} />
      <EmptyState
        illustration={<PlantIllustration />}
        title={t('collection.emptyTitle')}
        message={t('collection.emptyMessage')}
      />
      <QuotaTag feature="plant" style={styles.quotaTag} />
    </>
  );
}

export function PlantsScreen() {
  const { t } = useTranslation('plants');
  const plants = usePlants();
  const sync = useCollectionSync();
  const openScanner = useOpenScanner();
  const hasPlants = plants.status === 'ready' && plants.data.length > 0;

  return (
    <Screen
      title={t('collection.title')}
      leading={<MenuButton />}
      isScrollable={!hasPlants}
      refresh={{ isRefreshing: sync.isRefreshing, onRefresh: sync.refreshCollection }}
      footer={<Button icon={Camera} label={t('actions.scan')} onPress={openScanner} />}
    >
      {plants.status === 'loading' && <SkeletonList />}
      {plants.status === 'error' && <ErrorState error={plants.error} onRetry={plants.retry} />}
      {plants.data?.length === 0 && <EmptyCollection sync={sync} />}
      {hasPlants && <Collection plants={plants.data} sync={sync} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  searchIcon: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  quotaTag: { alignSelf: 'center' },
});
