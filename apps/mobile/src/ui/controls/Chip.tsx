import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Without it, the chip is static. */
  onPress?: () => void;
  icon?: IconComponent;
  /** `floating` lies on a map or an image. */
  variant?: 'outlined' | 'floating';
  isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
  /** Replaces the text of `label`, which remains the accessible name. */
  children?: ReactNode;
}

export function Chip({
  label,
  onPress,
  icon,
  variant = 'outlined',
  isSelected,
  hasMenu,
  children,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const pill = (
    <View style={[styles.pill, styles[variant], isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      {children ?? (
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
    </View>
  );

  if (!onPress) return <View style={styles.touchTarget}>{pill}</View>;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  floating: { boxShadow: shadows.raised },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
