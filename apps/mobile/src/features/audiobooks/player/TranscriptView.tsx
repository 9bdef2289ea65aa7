import type { Sentence } from '@hiking/domain/audiobook';
import { SECOND_MS } from '@hiking/domain/time';
import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../../platform/services-context';
import { createThemedStyles, radii, sizes, spacing, Text, Touchable } from '../../../ui';
import { usePlayer } from '../use-audiobooks';

/** After the user scrolls, the text stays where it is for this long. */
const FOLLOW_DELAY_MS = 6 * SECOND_MS;

interface TranscriptViewProps {
  sentences: readonly Sentence[];
  currentIndex: number;
}

/** Keeps the current sentence at the top of the scroll view. */
function useFollowingScroll(currentIndex: number) {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsets = useRef<number[]>([]);
  const draggedAtMs = useRef(0);

  useEffect(() => {
    const y = scrollOffsets.current[currentIndex];
    if (y === undefined || clock.getTimeMs() - draggedAtMs.current < FOLLOW_DELAY_MS) return;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [clock, currentIndex, isMotionReduced]);

  return {
    scrollRef,
    handleDrag() {
      draggedAtMs.current = clock.getTimeMs();
    },
    handleSentenceLayout(sentenceIndex: number, sentenceY: number) {
      const y = sentenceY - spacing.sm;
      scrollOffsets.current[sentenceIndex] = y;
      if (sentenceIndex === currentIndex) scrollRef.current?.scrollTo({ y, animated: false });
    },
  };
}

/** The story's text. Pressing a sentence moves the playback to it. */
export const TranscriptView = memo(function TranscriptView({
  sentences,
  currentIndex,
}: TranscriptViewProps) {
  const styles = useStyles();
  const player = usePlayer();
  const { scrollRef, handleDrag, handleSentenceLayout } = useFollowingScroll(currentIndex);

  return (
    <ScrollView
      ref={scrollRef}
      onScrollBeginDrag={handleDrag}
      onScrollEndDrag={handleDrag}
      contentContainerStyle={styles.content}
    >
      {sentences.map(({ text, isParagraphStart, startFraction }, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={index}
            aria-selected={isCurrent}
            onPress={() => player.seekTo(startFraction)}
            onLayout={({ nativeEvent }) => handleSentenceLayout(index, nativeEvent.layout.y)}
            style={[
              styles.sentence,
              isParagraphStart && styles.paragraphStart,
              isCurrent && styles.current,
            ]}
          >
            <Text weight="medium" color={isCurrent ? 'text' : 'textSecondary'} style={styles.text}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  sentence: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  paragraphStart: { marginTop: spacing.md },
  current: { backgroundColor: colors.successSurface },
  text: { fontSize: 17, lineHeight: 26 },
}));
