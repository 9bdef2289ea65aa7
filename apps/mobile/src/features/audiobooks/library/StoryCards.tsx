import Check from 'lucide-react-native/icons/check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Card, Column, Icon, radii, Row, spacing, Tag, Text, Touchable } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import { StoryCover } from '../covers/StoryCover';
import type { LibraryItem } from './use-library';

export function FeaturedStoryCard({ item }: { item: LibraryItem }) {
  const { t } = useTranslation('audiobooks');
  return (
    <Card variant="brand" onPress={item.onPress} style={styles.featuredCard}>
      <StoryCover storyId={item.storyId} style={styles.featuredCover} />
      <Column flex={1} gap="xs">
        <Row gap="xs">
          <Icon icon={CirclePlay} size={16} color="accent" />
          <Text variant="caption" weight="bold" color="accent" style={styles.featuredLabel}>
            {t(item.fraction > 0 ? 'library.continue' : 'library.suggestion')}
          </Text>
        </Row>
        <Text variant="rowTitle" color="onBrand">
          {item.title}
        </Text>
        <Text variant="label" color="onBrand">
          {item.summary}
        </Text>
      </Column>
    </Card>
  );
}

/** One of two columns. */
export function StoryCard({ item }: { item: LibraryItem }) {
  const { t } = useTranslation('audiobooks');
  const { formatDuration } = useFormatter();
  const { fraction, durationMin } = item;
  const remaining = formatDuration(Math.max(1, Math.round((1 - fraction) * durationMin)) * 60);
  const progressTag =
    fraction === 1
      ? ({ tone: 'accent', icon: Check, label: t('finished') } as const)
      : ({
          tone: 'imageOverlay',
          icon: Headphones,
          label: t('library.remaining', { remaining }),
        } as const);

  return (
    <Touchable onPress={item.onPress} style={styles.card}>
      <View>
        <StoryCover storyId={item.storyId} style={styles.cover} />
        {fraction > 0 && <Tag {...progressTag} style={styles.progressTag} />}
      </View>
      <Column gap="xxs">
        <Text variant="caption" weight="bold" color="primary">
          {joinDetails([
            t(`categories.${item.category}`),
            formatDuration(durationMin * 60),
            item.hasNarration && t('library.narrated'),
          ])}
        </Text>
        <Text variant="rowTitle">{item.title}</Text>
        <Text variant="label" color="textSecondary">
          {item.summary}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  featuredCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  featuredCover: { width: 104, height: 104, borderRadius: radii.tag },
  featuredLabel: { flexShrink: 1 },
  card: { width: '48%', gap: spacing.sm },
  cover: { aspectRatio: 1, borderRadius: radii.card },
  progressTag: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
