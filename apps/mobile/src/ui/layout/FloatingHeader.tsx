import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { BackButton } from './NavigationButtons';

interface FloatingHeaderProps {
  /** Defaults to a floating BackButton. */
  leading?: ReactNode;
  /** The content between `leading` and `actions`. */
  children?: ReactNode;
  /** Floating IconButtons. */
  actions?: ReactNode;
}

/** Controls on a map or an image, `sizes.header` high, directly below the status bar. */
export function FloatingHeader({
  leading = <BackButton variant="floating" />,
  children,
  actions,
}: FloatingHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top }]}>
      {leading}
      <View style={styles.center}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  center: { flex: 1, pointerEvents: 'box-none' },
});
