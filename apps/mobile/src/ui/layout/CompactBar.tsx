import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { sizes, spacing, toneColors, useTheme, type Tone } from '../theme';

interface CompactBarProps {
  icon: IconComponent;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress: () => void;
  /** IconButtons that replace the chevron. */
  actions?: ReactNode;
}

/** A bar above the tabs that leads to an ongoing activity. */
export function CompactBar({
  icon,
  title,
  detail,
  tone = 'neutral',
  onPress,
  actions,
}: CompactBarProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.bar, { backgroundColor: colors[background] }]}>
      <Touchable onPress={() => onPress()} style={styles.link}>
        <Icon icon={icon} color={foreground} />
        <Text
          variant="control"
          weight="bold"
          color={foreground}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="control"
            color={foreground}
            isTabular
            numberOfLines={1}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
        {!actions && <Icon icon={ChevronRight} size={18} color={foreground} />}
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
});
