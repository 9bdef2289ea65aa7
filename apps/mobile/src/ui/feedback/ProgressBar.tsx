import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps) {
  const backgroundColor = useTheme().colors[color];
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  track: { opacity: 0.18 },
});
