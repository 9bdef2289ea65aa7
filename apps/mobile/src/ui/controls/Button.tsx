import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'onAccent', background: 'accent' },
  danger: { foreground: 'onDanger', background: 'danger' },
  plain: { foreground: 'primary', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

/** A labeled command that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is for controls that are used while walking. */
  size?: 'small' | 'medium' | 'large';
  isDisabled?: boolean;
  isLoading?: boolean;
  /** The button's share of the free width in a row. */
  flex?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  flex,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        flex !== undefined && { flexGrow: flex, flexShrink: 1 },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={foreground} />}
      <Text
        variant={isSmall ? 'control' : 'rowTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget },
  medium: { minHeight: sizes.button },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
});
