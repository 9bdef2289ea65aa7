import { clamp } from '@hiking/terrain/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createThemedStyles, radii, Row, sizes, spacing, Text } from '../../../ui';
import { usePlayer } from '../use-audiobooks';

const THUMB_SIZE = 16;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** "3:07" */
function formatPosition(positionSec: number): string {
  const wholeSec = Math.round(positionSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

/** A drag previews its position, and seeks when it ends. */
export function SeekBar({ fraction, durationSec }: { fraction: number; durationSec: number }) {
  const { t } = useTranslation('audiobooks');
  const styles = useStyles();
  const player = usePlayer();
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const getTouchFraction = ({ x }: { x: number }) => clamp(x / width, 0, 1);
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-4, 4],
      onUpdate: (event) => setDragFraction(getTouchFraction(event)),
      onDeactivate: (event) => {
        player.seekTo(getTouchFraction(event));
        setDragFraction(null);
      },
    }),
    useTapGesture({ runOnJS: true, onActivate: (event) => player.seekTo(getTouchFraction(event)) }),
  );
  const shownFraction = dragFraction ?? fraction;
  const elapsed = formatPosition(shownFraction * durationSec);
  const total = formatPosition(durationSec);

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('player.position')}
          aria-valuetext={t('player.positionValue', { elapsed, total })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            player.skipSentences(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.touchTarget}
        >
          <View style={[styles.track, styles.elapsedTrack, { flex: shownFraction }]} />
          <View style={styles.thumb} />
          <View style={[styles.track, { flex: 1 - shownFraction }]} />
        </View>
      </GestureDetector>
      <Row aria-hidden justify="space-between" style={styles.times}>
        <Text variant="caption" color="textSecondary" isTabular>
          {elapsed}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {total}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    height: sizes.touchTarget,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  elapsedTrack: { backgroundColor: colors.primary },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  times: { marginTop: -spacing.sm, pointerEvents: 'none' },
}));
