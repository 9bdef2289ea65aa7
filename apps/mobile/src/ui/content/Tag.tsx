import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A static status or category label, as wide as its text in both a row and a column. */
export function Tag({ label, icon, tone = 'neutral', style }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={14} color={foreground} />}
        <Text variant="caption" weight="bold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
