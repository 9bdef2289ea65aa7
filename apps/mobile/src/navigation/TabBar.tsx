import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, radii, sizes, spacing, Text, Touchable } from '../ui';
import { TABS } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  /** The CompactBars above the tabs. */
  children: ReactNode;
}

export function TabBar({ state, navigation, insets, children }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}>
      {children}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, labelKey, icon }, tabIndex) => {
          const isSelected = tabIndex === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: state.routes[tabIndex]?.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && styles.selectedIndicator]}
              >
                <Icon icon={icon} size={22} color={isSelected ? 'onAccent' : 'textSecondary'} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: {
    flex: 1,
    minHeight: sizes.walkingTouchTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accent },
}));
