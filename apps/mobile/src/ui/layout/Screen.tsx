import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { createThemedStyles, MAX_HEADER_FONT_SCALE, sizes, spacing, useTheme } from '../theme';
import { ActionBar } from './ActionBar';
import { KeyboardInsetView } from './KeyboardInsetView';
import { BackButton } from './NavigationButtons';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  /** Defaults to a BackButton. A tab screen passes a MenuButton. */
  leading?: ReactNode;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** The content of the ActionBar, which stays above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen and supply their own scrolling, margins and bottom inset. */
  isScrollable?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

export function Screen({
  children,
  title,
  subtitle,
  leading = <BackButton />,
  actions,
  footer,
  isScrollable = true,
  refresh,
}: ScreenProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <KeyboardInsetView
      allowedOverlap={insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        {leading}
        <View style={styles.titleContainer}>
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text
              variant="label"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                tintColor={colors.textSecondary}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardInsetView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titleContainer: { flex: 1, padding: spacing.xs },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  fixedContent: { flex: 1 },
}));
