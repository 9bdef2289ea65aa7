import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { Season } from '@hiking/terrain/season';
import { StyleSheet } from 'react-native';
import {
  Column,
  radii,
  SectionHeader,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  type Action,
} from '../../../ui';
import { Top100Tag } from '../../catalog/CatalogTags';
import { HorizontalList } from '../../catalog/HorizontalList';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { MountainReliefImage } from '../../terrain/ReliefImage';

export const CARD_IMAGE_HEIGHT = 134;
const MAX_CARD_COUNT = 6;

interface MountainCarouselProps extends Omit<MountainCardProps, 'mountain'> {
  title: string;
  action?: Action;
  mountains: readonly Mountain[];
}

/** Renders nothing without mountains. */
export function MountainCarousel({
  title,
  action,
  mountains,
  ...cardProps
}: MountainCarouselProps) {
  // A large title fills the collapsed sheet, where the edge of the cards must not show.
  const gap = useHasLargeText() ? 'lg' : 'md';
  if (mountains.length === 0) return null;
  return (
    <Column gap={gap}>
      <SectionHeader title={title} action={action} />
      <HorizontalList gap="md">
        {mountains.slice(0, MAX_CARD_COUNT).map((mountain) => (
          <MountainCard key={mountain.id} mountain={mountain} {...cardProps} />
        ))}
      </HorizontalList>
    </Column>
  );
}

interface MountainCardProps {
  mountain: Mountain;
  season?: Season;
  userPosition: LatLon | null;
  onPress: (mountain: Mountain) => void;
}

function MountainCard({ mountain, season, userPosition, onPress }: MountainCardProps) {
  const { formatName, formatMountainFigures } = useCatalogText();
  const cardStyle = useHasLargeText() ? styles.wideCard : styles.card;
  return (
    <Touchable onPress={() => onPress(mountain)} style={cardStyle}>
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
  wideCard: { width: 288 },
  image: {
    height: CARD_IMAGE_HEIGHT,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
});
