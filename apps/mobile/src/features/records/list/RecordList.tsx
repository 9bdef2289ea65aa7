import { computeTotals, type HikeRecord } from '@hiking/domain/record';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, SegmentedControl, spacing, Text } from '../../../ui';
import { buildHikeItems, buildRouteItems, type RecordListItem } from './list-items';
import { MonthHeader } from './MonthHeader';
import { RecordListEmptyState } from './RecordListEmptyState';
import { RecordRow } from './RecordRow';
import { SyncNotice } from './SyncNotice';
import { TotalsCard } from './TotalsCard';

const SECTIONS = ['hikes', 'routes'] as const;

function renderItem({ item }: { item: RecordListItem }) {
  return item.type === 'month' ? (
    <MonthHeader month={item.month} totals={item.totals} />
  ) : (
    <RecordRow record={item.record} />
  );
}

interface RecordListProps {
  records: readonly HikeRecord[];
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function RecordList({ records, isRefreshing, onRefresh }: RecordListProps) {
  const { t } = useTranslation('records');
  const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>();
  const hikeItems = useMemo(() => buildHikeItems(records), [records]);
  const routeItems = useMemo(() => buildRouteItems(records), [records]);
  const totals = useMemo(() => computeTotals(records), [records]);

  const hasRoutes = routeItems.length > 0;
  const defaultSection = totals.hikeCount > 0 ? 'hikes' : 'routes';
  const section = hasRoutes ? (selectedSection ?? defaultSection) : 'hikes';
  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`list.${value}`) }));

  return (
    <FlashList
      data={section === 'hikes' ? hikeItems : routeItems}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
      ListEmptyComponent={RecordListEmptyState}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SyncNotice onRetry={onRefresh} />
          {hasRoutes && (
            <SegmentedControl
              label={t('list.sections')}
              options={sectionOptions}
              value={section}
              onChange={setSelectedSection}
            />
          )}
          {section === 'routes' && (
            <Text variant="label" color="textSecondary">
              {t('list.routesExplanation')}
            </Text>
          )}
          {section === 'hikes' && totals.hikeCount > 0 && <TotalsCard totals={totals} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingVertical: spacing.xs },
});
