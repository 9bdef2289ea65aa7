import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { createThemedStyles, radii, spacing } from '../theme';

interface CardProps {
  children: ReactNode;
  /** Text on a `brand` card uses the `onBrand` color. */
  variant?: 'outlined' | 'muted' | 'brand' | 'floating';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'outlined', onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  brand: { backgroundColor: colors.brand },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
