import { findSentenceIndex } from '@hiking/domain/audiobook';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  createThemedStyles,
  IconButton,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
} from '../../ui';
import { StoryCover } from './covers/StoryCover';
import { PlayButton } from './PlayButton';
import { useOpenEdition, usePlayer, usePlayerState } from './use-audiobooks';
import { usePlaybackProblem } from './use-playback-problem';

/** Leads to the player. Renders nothing while no story is open. */
export function MiniPlayer() {
  const { t } = useTranslation('audiobooks');
  const styles = useStyles();
  const navigation = useNavigation();
  const player = usePlayer();
  const { edition, fraction } = usePlayerState();
  const problem = usePlaybackProblem();
  // With large text, the title needs both lines.
  const hasCaption = !useHasLargeText() || problem !== null;

  if (edition === null) return null;
  const { storyId, title, transcript } = edition;
  const sentence = transcript.sentences[findSentenceIndex(transcript, fraction)];
  const caption = fraction === 1 ? t('finished') : sentence?.text;
  return (
    <View style={styles.surface}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
      </View>
      <Row gap="xs" style={styles.row}>
        <Touchable
          aria-label={t('player.open', { title })}
          onPress={() => navigation.navigate('AudiobookPlayer')}
          style={styles.link}
        >
          <StoryCover storyId={storyId} style={styles.cover} />
          <Column flex={1}>
            <Text variant="control" weight="bold" numberOfLines={hasCaption ? 1 : 2}>
              {title}
            </Text>
            {hasCaption && (
              <Text variant="label" color={problem ? 'warning' : 'textSecondary'} numberOfLines={1}>
                {problem?.title ?? caption}
              </Text>
            )}
          </Column>
        </Touchable>
        <PlayButton size="small" />
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('player.stop')}
          onPress={() => player.closeEdition()}
        />
      </Row>
    </View>
  );
}

/** Puts the MiniPlayer below a screen that has no tab bar. It then takes the bottom inset. */
export function MiniPlayerLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useOpenEdition() !== null;
  const screenInsets = useMemo(
    () => (isVisible ? { ...insets, bottom: 0 } : insets),
    [insets, isVisible],
  );

  return (
    <Column flex={1}>
      <Column flex={1}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </Column>
      {isVisible && (
        <View style={[styles.surface, { paddingBottom: insets.bottom }]}>
          <MiniPlayer />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  track: { backgroundColor: colors.border },
  progress: { height: 2, backgroundColor: colors.primary },
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  link: {
    flex: 1,
    minHeight: sizes.walkingTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  cover: { width: 40, height: 40, borderRadius: radii.tag },
}));
