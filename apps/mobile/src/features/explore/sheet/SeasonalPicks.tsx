import type { Mountain } from '@hiking/domain/catalog';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { getCurrentSeasonTag, isInSeason, sortByDistance } from '@hiking/domain/suggestion';
import type { Season } from '@hiking/terrain/season';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, radii, SectionHeader, spacing, Text, Touchable } from '../../../ui';
import { Top100Tag } from '../../catalog/CatalogTags';
import { HorizontalList } from '../../catalog/HorizontalList';
import type { MountainLookup } from '../../catalog/mountain-lookup';
import { SEASON_APPEARANCES, useCurrentMonth } from '../../catalog/seasons';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { MountainReliefImage } from '../../terrain/ReliefImage';

const CARD_COUNT = 6;
const NEAR_USER_RADIUS_M = 60_000;

interface SeasonalPicksProps {
  mountains: MountainLookup;
  center: LatLon;
  userPosition: LatLon | null;
  onOpenMountain: (mountain: Mountain) => void;
}

/** The mountains nearest to `center` that are in season. Renders nothing when there are none. */
export function SeasonalPicks({
  mountains,
  center,
  userPosition,
  onOpenMountain,
}: SeasonalPicksProps) {
  const { t } = useTranslation(['explore', 'common']);
  const navigation = useNavigation();
  const { formatSeason } = useCatalogText();
  const month = useCurrentMonth();
  const tag = getCurrentSeasonTag(month, center.lat);
  const candidates = useMemo(
    () => mountains.listByTag(tag).filter((mountain) => isInSeason(tag, month, mountain.lat)),
    [mountains, tag, month],
  );
  const picks = useMemo(
    () => sortByDistance(candidates, center).slice(0, CARD_COUNT),
    [candidates, center],
  );

  const [nearestPick] = picks;
  if (nearestPick === undefined) return null;
  const isNearUser =
    userPosition !== null && computeDistanceM(userPosition, nearestPick) <= NEAR_USER_RADIUS_M;

  return (
    <Column gap="md">
      <SectionHeader
        title={t(isNearUser ? 'seasonalPicksNearUser' : 'seasonalPicks', {
          season: formatSeason(tag),
        })}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('MountainList', { tag, mapCenter: center }),
        }}
      />
      <HorizontalList gap="md">
        {picks.map((mountain) => (
          <MountainCard
            key={mountain.id}
            mountain={mountain}
            season={SEASON_APPEARANCES[tag].reliefSeason}
            userPosition={userPosition}
            onPress={onOpenMountain}
          />
        ))}
      </HorizontalList>
    </Column>
  );
}

interface MountainCardProps {
  mountain: Mountain;
  season: Season;
  userPosition: LatLon | null;
  onPress: (mountain: Mountain) => void;
}

function MountainCard({ mountain, season, userPosition, onPress }: MountainCardProps) {
  const { formatName, formatMountainFigures } = useCatalogText();
  return (
    <Touchable onPress={() => onPress(mountain)} style={styles.card}>
      <MountainReliefImage mountain={mountain} size="card" season={season} style={styles.image}>
        {mountain.tags.includes('top100') && <Top100Tag tone="surface" />}
      </MountainReliefImage>
      <Text variant="rowTitle" numberOfLines={1}>
        {formatName(mountain)}
      </Text>
      <Text variant="label" color="textSecondary">
        {formatMountainFigures(mountain, userPosition)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: 224 },
  image: { height: 134, marginBottom: spacing.sm, padding: spacing.sm, borderRadius: radii.card },
});
