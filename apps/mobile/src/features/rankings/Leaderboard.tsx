import type { RankingEntry } from '@hiking/api/rankings';
import type { RankingMetric } from '@hiking/domain/mission';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAccountRuntime } from '../../runtime/runtime-context';
import {
  Avatar,
  Column,
  createThemedStyles,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  useHasLargeText,
} from '../../ui';
import { TIER_COLORS } from '../missions/badges/badge-colors';
import { EntryButton, type EntryProps } from './EntryButton';
import { useRankingText } from './use-ranking-text';

/** By position, from first to third. */
const PODIUM_PEAKS = [
  { colors: TIER_COLORS.gold, height: 92 },
  { colors: TIER_COLORS.silver, height: 70 },
  { colors: TIER_COLORS.bronze, height: 56 },
];
const PODIUM_ENTRY_INDEXES = [1, 0, 2];

function PodiumEntry({ entry, metric }: EntryProps) {
  const { formatScore } = useRankingText(metric);
  const isOwn = entry.userId === useAccountRuntime().userId;
  const styles = useStyles();
  const { colors, height } = PODIUM_PEAKS[entry.position - 1]!;

  return (
    <EntryButton entry={entry} metric={metric} style={styles.podiumEntry}>
      <Avatar
        name={entry.displayName}
        size={40}
        backgroundColor={isOwn ? 'accent' : 'onBrand'}
        color="brand"
      />
      <Text
        variant="label"
        color="onBrand"
        align="center"
        numberOfLines={2}
        style={styles.podiumName}
      >
        {entry.displayName}
      </Text>
      <Text variant="rowTitle" color="accent" align="center" maxFontSizeMultiplier={1.2}>
        {formatScore(entry.score)}
      </Text>
      <View style={styles.peak}>
        <Svg width="100%" height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d="M0 100 20 52l7 5L50 0l24 52 6-5 20 53Z" fill={colors.field} />
          <Path d="m50 0 24 52 6-5 20 53H70L58 56l2-14Z" fill={colors.shade} />
          <Path d="M50 0 37 32l9-6 5 10 5-11 8 6Z" fill={colors.highlight} />
        </Svg>
        <Text
          variant="numeralSmall"
          allowFontScaling={false}
          style={[styles.peakNumber, { color: colors.ink }]}
        >
          {entry.position}
        </Text>
      </View>
    </EntryButton>
  );
}

function EntryRow({ entry, metric }: EntryProps) {
  const { formatScore } = useRankingText(metric);
  const isOwn = entry.userId === useAccountRuntime().userId;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <EntryButton entry={entry} metric={metric} style={[styles.row, isOwn && styles.ownRow]}>
      <Text
        variant="control"
        color="textSecondary"
        align="center"
        isTabular
        style={styles.position}
      >
        {entry.position}
      </Text>
      {!hasLargeText && (
        <Avatar
          name={entry.displayName}
          backgroundColor={isOwn ? 'accent' : 'surfaceMuted'}
          color={isOwn ? 'onAccent' : 'text'}
        />
      )}
      <Text weight="semiBold" numberOfLines={1} style={styles.name}>
        {entry.displayName}
      </Text>
      <Text variant="rowTitle" isTabular>
        {formatScore(entry.score)}
      </Text>
    </EntryButton>
  );
}

/** Renders the first three entries as a podium, unless there are fewer or one is blocked. */
export function Leaderboard({
  entries,
  metric,
}: {
  entries: RankingEntry[];
  metric: RankingMetric;
}) {
  const styles = useStyles();
  const hasPodium =
    entries.filter(({ position }) => position <= PODIUM_PEAKS.length).length >= PODIUM_PEAKS.length;

  return (
    <Column>
      {hasPodium && (
        <Row align="flex-end" style={styles.podium}>
          {PODIUM_ENTRY_INDEXES.map((index) => (
            <PodiumEntry key={index} entry={entries[index]!} metric={metric} />
          ))}
        </Row>
      )}
      {entries.slice(hasPodium ? PODIUM_PEAKS.length : 0).map((entry) => (
        <EntryRow key={entry.userId} entry={entry} metric={metric} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  podium: {
    marginBottom: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  podiumEntry: { flex: 1, alignItems: 'center' },
  podiumName: { marginTop: spacing.xs, paddingHorizontal: spacing.xxs },
  peak: { alignSelf: 'stretch', marginTop: spacing.xs },
  peakNumber: { position: 'absolute', bottom: spacing.xs, alignSelf: 'center' },
  row: {
    minHeight: sizes.walkingTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  ownRow: { backgroundColor: colors.successSurface },
  position: { minWidth: 24 },
  name: { flex: 1 },
}));
