import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height, radius = radii.tag }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true);
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

/** The loading state of a list of rows with thumbnails. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton width={92} height={72} radius={radii.field} />
          <View style={styles.textColumn}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textColumn: { flex: 1, gap: spacing.sm },
});
