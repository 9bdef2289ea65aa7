import type { Mountain } from '@hiking/domain/catalog';
import { isFilterActive, type MountainFilter } from '@hiking/domain/filter';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../../runtime/runtime-context';
import {
  Column,
  EmptyState,
  Notice,
  SectionHeader,
  SkeletonList,
  Text,
  useDescribeError,
} from '../../../ui';
import { useCatalogState } from '../../catalog/hooks';
import type { MountainLookup } from '../../catalog/mountain-lookup';
import { MountainSection } from '../../catalog/MountainSection';
import { SEASON_APPEARANCES } from '../../catalog/seasons';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { CatalogCounts, Collections } from './Collections';
import { MountainCarousel } from './MountainCarousel';
import { useNearbyMountains, useSeasonalPicks } from './use-sheet-mountains';

const NEAR_PICK_RADIUS_M = 80_000;

interface ListProps {
  mountains: MountainLookup;
  center: LatLon;
  userPosition: LatLon | null;
  onOpenMountain: (mountain: Mountain) => void;
}

interface SheetContentProps extends Omit<ListProps, 'mountains'> {
  mountains: MountainLookup | null;
  filter: MountainFilter;
  isExpanded: boolean;
  onClearFilter: () => void;
}

export function SheetContent({
  mountains,
  filter,
  isExpanded,
  onClearFilter,
  ...listProps
}: SheetContentProps) {
  const catalogState = useCatalogState();

  if (catalogState.mountains === null && catalogState.updateError !== null) {
    return <IndexFailure error={catalogState.updateError} />;
  }
  if (mountains === null) return <SkeletonList rowCount={3} />;
  if (isFilterActive(filter))
    return <FilterResults {...listProps} mountains={mountains} onClear={onClearFilter} />;
  return <Suggestions {...listProps} mountains={mountains} isExpanded={isExpanded} />;
}

/** The retry is in the heading, because a collapsed sheet shows nothing else. */
function IndexFailure({ error }: { error: unknown }) {
  const { t } = useTranslation(['explore', 'common']);
  const { catalog } = useAppRuntime();
  const describeError = useDescribeError();
  return (
    <Column gap="md">
      <SectionHeader
        title={t('indexFailed')}
        action={{ label: t('common:actions.retry'), onPress: () => catalog.updateIndex() }}
      />
      <Notice {...describeError(error)} icon={CloudOff} tone="warning" />
    </Column>
  );
}

/** Starts with the seasonal picks, or with the nearby mountains where no pick is near. */
function Suggestions(props: ListProps & { isExpanded: boolean }) {
  const { mountains, center, userPosition } = props;
  const { t } = useTranslation(['explore', 'common']);
  const navigation = useNavigation();
  const { formatSeason } = useCatalogText();
  const { tag, picks } = useSeasonalPicks(mountains, center);
  const rowProps = { userPosition, onPress: props.onOpenMountain };
  const nearbyProps = {
    ...rowProps,
    title: t('nearby'),
    mountains: useNearbyMountains(mountains, center),
  };

  const [firstPick] = picks;
  const isPickNear = (position: LatLon | null) =>
    firstPick !== undefined &&
    position !== null &&
    computeDistanceM(position, firstPick) <= NEAR_PICK_RADIUS_M;
  const titleKey = isPickNear(userPosition) ? 'seasonalPicksNearUser' : 'seasonalPicks';

  return (
    <Column gap="xl">
      {!isPickNear(center) && <MountainCarousel {...nearbyProps} />}
      <MountainCarousel
        {...rowProps}
        title={t(titleKey, { season: formatSeason(tag) })}
        mountains={picks}
        season={SEASON_APPEARANCES[tag].reliefSeason}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('MountainList', { tag, mapCenter: center }),
        }}
      />
      <Collections mountains={mountains} center={center} />
      {isPickNear(center) && <MountainSection {...nearbyProps} hasImages={props.isExpanded} />}
      <CatalogCounts info={mountains.catalogInfo} />
    </Column>
  );
}

function FilterResults({
  mountains,
  center,
  userPosition,
  onOpenMountain,
  onClear,
}: ListProps & { onClear: () => void }) {
  const { t } = useTranslation(['explore', 'catalog']);
  const nearbyMountains = useNearbyMountains(mountains, center);
  const title = t('catalog:mountainCount', { count: mountains.mountainCount });
  const action = { label: t('filters.clear'), onPress: onClear };

  if (nearbyMountains.length === 0) {
    return (
      <Column>
        <SectionHeader title={title} action={action} />
        <EmptyState title={t('filters.noMatchTitle')} message={t('filters.noMatchMessage')} />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <MountainSection
        hasImages
        title={title}
        action={action}
        mountains={nearbyMountains}
        userPosition={userPosition}
        onPress={onOpenMountain}
      />
      {mountains.mountainCount > nearbyMountains.length && (
        <Text variant="label" color="textSecondary" align="center">
          {t('filters.moreResults')}
        </Text>
      )}
    </Column>
  );
}
