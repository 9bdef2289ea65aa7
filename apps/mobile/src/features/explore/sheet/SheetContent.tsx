import type { Mountain } from '@hiking/domain/catalog';
import { isFilterActive, type MountainFilter } from '@hiking/domain/filter';
import type { LatLon } from '@hiking/domain/geo';
import { rankNearbyMountains } from '@hiking/domain/suggestion';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../../runtime/runtime-context';
import { Column, EmptyState, ErrorNotice, SectionHeader, SkeletonList } from '../../../ui';
import { useCatalogState } from '../../catalog/hooks';
import type { MountainLookup } from '../../catalog/mountain-lookup';
import { MountainRow } from '../../catalog/MountainRow';
import { CatalogCounts, Collections } from './Collections';
import { SeasonalPicks } from './SeasonalPicks';

const NEARBY_CANDIDATE_COUNT = 50;
const NEARBY_ROW_COUNT = 12;

interface NearbyMountainsProps {
  mountains: MountainLookup;
  center: LatLon;
  userPosition: LatLon | null;
  /** Images are downloaded only for a visible list. */
  isListVisible: boolean;
  onOpenMountain: (mountain: Mountain) => void;
}

interface SheetContentProps extends Omit<NearbyMountainsProps, 'mountains'> {
  mountains: MountainLookup | null;
  filter: MountainFilter;
  onClearFilter: () => void;
}

export function SheetContent({
  mountains,
  filter,
  onClearFilter,
  ...listProps
}: SheetContentProps) {
  const { t } = useTranslation(['explore', 'catalog']);
  const { catalog } = useAppRuntime();
  const catalogState = useCatalogState();
  const clearAction = { label: t('filters.clear'), onPress: onClearFilter };

  if (catalogState.mountains === null && catalogState.updateError !== null) {
    return <ErrorNotice error={catalogState.updateError} onRetry={() => catalog.updateIndex()} />;
  }
  if (mountains === null) return <SkeletonList rowCount={3} />;

  if (!isFilterActive(filter)) {
    return (
      <Column gap="xl">
        <SeasonalPicks mountains={mountains} {...listProps} />
        <Collections mountains={mountains} center={listProps.center} />
        <Column gap="xs">
          <SectionHeader title={t('nearby')} />
          <NearbyMountains mountains={mountains} {...listProps} />
        </Column>
        <CatalogCounts info={mountains.catalogInfo} />
      </Column>
    );
  }
  if (mountains.mountainCount === 0) {
    return (
      <EmptyState
        title={t('filters.noMatchTitle')}
        message={t('filters.noMatchMessage')}
        action={clearAction}
      />
    );
  }
  return (
    <Column gap="xs">
      <SectionHeader
        title={t('catalog:mountainCount', { count: mountains.mountainCount })}
        action={clearAction}
      />
      <NearbyMountains mountains={mountains} {...listProps} isListVisible />
    </Column>
  );
}

function NearbyMountains({
  mountains,
  center,
  userPosition,
  isListVisible,
  onOpenMountain,
}: NearbyMountainsProps) {
  const nearbyMountains = useMemo(
    () =>
      rankNearbyMountains(mountains.findNearest(center, NEARBY_CANDIDATE_COUNT), center).slice(
        0,
        NEARBY_ROW_COUNT,
      ),
    [mountains, center],
  );

  return (
    <Column>
      {nearbyMountains.map((mountain) => (
        <MountainRow
          key={mountain.id}
          mountain={mountain}
          userPosition={userPosition}
          hasImage={isListVisible}
          onPress={onOpenMountain}
        />
      ))}
    </Column>
  );
}
