import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, Text } from '../../../ui';
import type { LocalPlant } from '../storage/tables';
import { PlantTile, TILE_PADDING } from './PlantTile';

type ListProps = Pick<
  FlashListProps<LocalPlant>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshing' | 'onRefresh'
>;

function renderTile({ item }: { item: LocalPlant }) {
  return <PlantTile plant={item} />;
}

function Disclaimer() {
  const { t } = useTranslation('plants');
  return (
    <Text variant="label" color="textSecondary" align="center">
      {t('collection.disclaimer')}
    </Text>
  );
}

export function PlantGrid({ plants, ...listProps }: ListProps & { plants: LocalPlant[] }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={plants}
      numColumns={2}
      renderItem={renderTile}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      ListHeaderComponentStyle={styles.fullWidthRow}
      ListFooterComponentStyle={styles.fullWidthRow}
      ListFooterComponent={plants.length > 0 ? Disclaimer : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg - TILE_PADDING },
  fullWidthRow: { paddingHorizontal: TILE_PADDING },
});
