import { computeAngleDeltaDeg, type CameraOrientation } from '@hiking/domain/ar';
import { getCompassPoint } from '@hiking/domain/rescue';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles, radii, Text } from '../../ui';

const WIDTH = 216;
const MARK_WIDTH = 30;
const MARK_INTERVAL_DEG = 15;
const NAMED_MARK_INTERVAL_DEG = 45;
/** Extends past south on both sides by half of the visible range. */
const MAX_MARK_DEG = 240;
const MARK_BEARINGS_DEG = Array.from(
  { length: (2 * MAX_MARK_DEG) / MARK_INTERVAL_DEG + 1 },
  (_, index) => index * MARK_INTERVAL_DEG - MAX_MARK_DEG,
);

/** A strip of compass points that is centered on the true heading. */
export function CompassTape({
  orientation,
}: {
  orientation: SharedValue<CameraOrientation | null>;
}) {
  const { t } = useTranslation('ar');
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => {
    const headingDeg = computeAngleDeltaDeg(0, orientation.value?.headingDeg ?? 0);
    return { transform: [{ translateX: (-headingDeg * MARK_WIDTH) / MARK_INTERVAL_DEG }] };
  });

  return (
    <View aria-hidden style={styles.window}>
      <Animated.View style={[styles.tape, scrollStyle]}>
        {MARK_BEARINGS_DEG.map((bearingDeg) => (
          <View key={bearingDeg} style={styles.mark}>
            {bearingDeg % NAMED_MARK_INTERVAL_DEG === 0 ? (
              <Text
                variant="caption"
                weight="bold"
                allowFontScaling={false}
                color={bearingDeg === 0 ? 'accent' : 'onImageOverlay'}
              >
                {t(`compassPoints.${getCompassPoint((bearingDeg + 360) % 360)}`)}
              </Text>
            ) : (
              <View style={styles.tick} />
            )}
          </View>
        ))}
      </Animated.View>
      <View style={styles.pointer} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: {
    alignSelf: 'center',
    alignItems: 'center',
    width: WIDTH,
    height: 32,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
    pointerEvents: 'none',
  },
  tape: {
    width: MARK_BEARINGS_DEG.length * MARK_WIDTH,
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  mark: { width: MARK_WIDTH, alignItems: 'center' },
  tick: { width: 1, height: 8, opacity: 0.6, backgroundColor: colors.onImageOverlay },
  pointer: { position: 'absolute', top: 0, width: 2, height: 7, backgroundColor: colors.accent },
}));
