import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { createThemedStyles, radii, sizes, useTheme, type ColorName } from '../theme';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` lies on a map or an image. */
  variant?: 'plain' | 'floating' | 'muted' | 'accent';
  /** `large` is for controls that are used while walking. */
  size?: 'medium' | 'large';
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isDisabled = false,
  isLoading = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variant !== 'plain' && styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={size === 'large' ? 24 : 22} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.walkingTouchTarget, height: sizes.walkingTouchTarget },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  muted: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accent },
}));
