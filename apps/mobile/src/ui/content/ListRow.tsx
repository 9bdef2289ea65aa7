import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { useHasLargeText } from '../layout/use-has-large-text';
import { createThemedStyles, radii, sizes, spacing, type ColorName } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  icon?: IconComponent;
  /** A thumbnail or an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Like `trailing`, for content that has text. With large text, it moves below the subtitle. */
  accessory?: ReactNode;
  /** The color of the title and the icon. */
  color?: ColorName;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

/** A row without horizontal padding; its container supplies the margin. */
export function ListRow({
  title,
  subtitle,
  children,
  icon,
  leading,
  trailing,
  accessory,
  color,
  onPress,
  onLongPress,
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && (
        <View style={styles.iconBackground}>
          <Icon icon={icon} color={color} />
        </View>
      )}
      {leading}
      <View style={styles.textColumn}>
        <Text
          variant="rowTitle"
          weight={leading ? 'bold' : 'semiBold'}
          color={color}
          numberOfLines={hasLargeText ? 3 : 2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
        {hasLargeText && accessory && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {!hasLargeText && accessory}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} onLongPress={onLongPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.walkingTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconBackground: { padding: 10, borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.xxs },
  textColumn: { flex: 1, gap: spacing.xxs },
}));
