import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { createThemedStyles, radii, spacing, Text, TRANSITION_DURATION_MS } from '../../../ui';
import { LABEL_HEIGHT, LABEL_STEM_HEIGHT, type FrameGeometry } from './frame-geometry';

const STEM_WIDTH = 1.5;

interface PeakLabelProps {
  text: string;
  width: number;
  /** The peak's index in `FrameGeometry.labels`. */
  index: number;
  frame: DerivedValue<FrameGeometry>;
}

export function PeakLabel({ text, width, index, frame }: PeakLabelProps) {
  const styles = useStyles();
  const isVisible = useDerivedValue(() => frame.get().labels[index]!.isVisible);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible.get() ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  const positionStyle = useAnimatedStyle(() => {
    const { labelX, y } = frame.get().labels[index]!;
    return { transform: [{ translateX: labelX - width / 2 }, { translateY: y }] };
  });
  const stemStyle = useAnimatedStyle(() => {
    const { x, labelX } = frame.get().labels[index]!;
    return { transform: [{ translateX: x - labelX }] };
  });

  return (
    <Animated.View style={[styles.label, { width }, opacityStyle, positionStyle]}>
      <View style={styles.pill}>
        <Text
          variant="caption"
          weight="bold"
          color="onImageOverlay"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </View>
      <Animated.View style={[styles.stem, stemStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { position: 'absolute', top: -LABEL_HEIGHT - LABEL_STEM_HEIGHT, left: 0 },
  pill: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
  stem: {
    alignSelf: 'center',
    width: STEM_WIDTH,
    height: LABEL_STEM_HEIGHT,
    backgroundColor: colors.imageOverlay,
  },
}));
