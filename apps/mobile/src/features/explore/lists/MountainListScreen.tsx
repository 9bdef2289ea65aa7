import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import { getLocalizedName, type Language } from '@hiking/domain/locale';
import { sortByDistance } from '@hiking/domain/suggestion';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import { Column, Screen, SegmentedControl, spacing, Text } from '../../../ui';
import { useCatalogState } from '../../catalog/hooks';
import { MountainRow } from '../../catalog/MountainRow';
import { SEASON_APPEARANCES } from '../../catalog/seasons';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { useOpenMountain } from '../../catalog/use-open-mountain';
import { useUserPosition } from '../../catalog/use-user-position';
import { EmptyListState } from './EmptyListState';

const SORT_ORDERS = ['distance', 'elevation', 'name'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

function sortMountains(
  mountains: readonly Mountain[],
  order: SortOrder,
  origin: LatLon,
  language: Language,
): Mountain[] {
  if (order === 'distance') return sortByDistance(mountains, origin);
  if (order === 'elevation')
    return [...mountains].sort((first, second) => second.summitElevM - first.summitElevM);
  const collator = new Intl.Collator(language);
  return [...mountains].sort((first, second) =>
    collator.compare(getLocalizedName(first, language), getLocalizedName(second, language)),
  );
}

/** The famous 100, or all picks of one season. */
export function MountainListScreen({ route }: RootScreenProps<'MountainList'>) {
  const { tag, mapCenter } = route.params;
  const { t } = useTranslation(['explore', 'catalog']);
  const insets = useSafeAreaInsets();
  const { language } = useFormatter();
  const { formatSeason } = useCatalogText();
  const { mountains } = useCatalogState();
  const userPosition = useUserPosition();
  const openMountain = useOpenMountain();
  const [order, setOrder] = useState<SortOrder>('distance');

  const taggedMountains = useMemo(() => mountains?.listByTag(tag) ?? [], [mountains, tag]);
  const sortedMountains = useMemo(
    () => sortMountains(taggedMountains, order, userPosition ?? mapCenter, language),
    [taggedMountains, order, userPosition, mapCenter, language],
  );
  const season = tag === 'top100' ? undefined : SEASON_APPEARANCES[tag].reliefSeason;

  return (
    <Screen
      isScrollable={false}
      title={tag === 'top100' ? t('top100') : t('seasonalPicks', { season: formatSeason(tag) })}
    >
      <FlashList
        data={sortedMountains}
        keyExtractor={(mountain) => mountain.id}
        renderItem={({ item }) => (
          <MountainRow
            hasImage
            mountain={item}
            season={season}
            userPosition={userPosition}
            onPress={openMountain}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        ListEmptyComponent={EmptyListState}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <SegmentedControl
              label={t('sort.label')}
              options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
              value={order}
              onChange={setOrder}
            />
            <Text variant="label" color="textSecondary">
              {t('catalog:mountainCount', { count: taggedMountains.length })}
            </Text>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
});
