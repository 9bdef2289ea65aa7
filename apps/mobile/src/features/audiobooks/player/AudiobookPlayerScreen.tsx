import { CATEGORY_BY_STORY_ID, findSentenceIndex } from '@hiking/domain/audiobook';
import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  ActionBar,
  Column,
  createThemedStyles,
  FloatingHeader,
  IconButton,
  Notice,
  radii,
  ScreenStatusBar,
  sizes,
  spacing,
  Text,
  useHasLargeText,
} from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import { LANGUAGE_NAMES } from '../../preferences/language-names';
import { COVERS, StoryCover } from '../covers/StoryCover';
import { usePlayerState } from '../use-audiobooks';
import { usePlaybackProblem } from '../use-playback-problem';
import { PlayerControls } from './PlayerControls';
import { SeekBar } from './SeekBar';
import { TranscriptView } from './TranscriptView';

const COVER_HEIGHT_FRACTION = 0.38;

export function AudiobookPlayerScreen({ navigation }: RootScreenProps<'AudiobookPlayer'>) {
  const { t } = useTranslation('audiobooks');
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const { top } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const { edition, narration, fraction } = usePlayerState();
  const problem = usePlaybackProblem();

  // The mini-player of a screen that was opened above this one can close the story.
  const isObsolete = useIsFocused() && edition === null;
  useEffect(() => {
    if (isObsolete) navigation.goBack();
  }, [isObsolete, navigation]);

  if (edition === null) return null;
  const { storyId, language, title, transcript } = edition;
  // With large text, the cover shrinks to the header, which leaves the space to the story.
  const coverHeight = hasLargeText
    ? top + sizes.header + radii.sheet
    : windowHeight * COVER_HEIGHT_FRACTION;
  return (
    <View style={styles.screen}>
      <ScreenStatusBar content={COVERS[storyId].scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ height: coverHeight }}>
        <StoryCover storyId={storyId} style={StyleSheet.absoluteFill} />
      </View>
      <FloatingHeader
        leading={
          <IconButton
            variant="floating"
            icon={ChevronDown}
            label={t('player.minimize')}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <View style={styles.sheet}>
        <Column gap="xxs" style={styles.heading}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="label" color="textSecondary">
            {joinDetails([
              t(`categories.${CATEGORY_BY_STORY_ID[storyId]}`),
              LANGUAGE_NAMES[language],
              t(narration ? 'sources.narration' : 'sources.voice'),
            ])}
          </Text>
        </Column>
        <TranscriptView
          sentences={transcript.sentences}
          currentIndex={findSentenceIndex(transcript, fraction)}
        />
      </View>
      <ActionBar>
        {problem ? (
          <Notice icon={VolumeX} tone="warning" {...problem} />
        ) : (
          <SeekBar
            fraction={fraction}
            durationSec={narration?.durationSec ?? transcript.estimatedDurationSec}
          />
        )}
        <PlayerControls />
      </ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  heading: {
    paddingTop: 20,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
