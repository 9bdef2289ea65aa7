import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Button, Divider, Screen, spacing } from '../../ui';
import type { ImportResult } from './gpx-importer';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportResultRow } from './ImportResultRow';

/** A failure needs the user's attention, and would be hard to find among hundreds of results. */
function sortFailuresFirst(results: readonly ImportResult[]): ImportResult[] {
  return [
    ...results.filter((result) => result.outcome === 'failed'),
    ...results.filter((result) => result.outcome !== 'failed'),
  ];
}

/** Shows the latest import. Leaving the screen does not stop it. */
export function GpxImportScreen({ navigation }: RootScreenProps<'GpxImport'>) {
  const { t } = useTranslation(['gpx', 'common', 'records']);
  const { gpxImporter } = useAccountRuntime().records;
  const results = useStore(gpxImporter.store, (state) => state.results);
  const isRunning = useStore(gpxImporter.store, (state) => state.remainingFiles.length > 0);
  const canCancel = useStore(gpxImporter.store, (state) => state.remainingFiles.length > 1);
  const sortedResults = useMemo(() => sortFailuresFirst(results), [results]);

  const footer = canCancel ? (
    <Button
      label={t('import.stop')}
      variant="secondary"
      onPress={() => gpxImporter.cancelImport()}
    />
  ) : (
    <Button
      label={t('common:actions.done')}
      isLoading={isRunning}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen title={t('records:actions.import')} isScrollable={false} footer={footer}>
      <FlashList
        data={sortedResults}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ImportResultRow result={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={ImportProgressCard}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingVertical: spacing.sm },
});
