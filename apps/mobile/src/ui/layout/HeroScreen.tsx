import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import {
  createThemedStyles,
  MAX_HEADER_FONT_SCALE,
  radii,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from '../theme';
import { ActionBar } from './ActionBar';
import { FloatingHeader } from './FloatingHeader';
import { ScreenStatusBar } from './ScreenStatusBar';

interface HeroScreenProps {
  /** Fills the top of the screen. The sheet covers its lowest `radii.sheet` points. */
  hero: ReactNode;
  /** The visible height of `hero` between the status bar and the sheet. */
  heroHeight?: number;
  /** The status bar style that is legible on `hero`. */
  statusBarContent?: 'light' | 'dark';
  /** Shown in the header after `hero` has scrolled out of view. */
  title: string;
  /** Defaults to a floating BackButton. */
  leading?: ReactNode;
  /** Floating IconButtons. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** An image that extends under the status bar, followed by a rounded sheet of content. */
export function HeroScreen({
  hero,
  heroHeight = 180,
  statusBarContent = 'light',
  title,
  leading,
  actions,
  footer,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - sizes.header;
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <View style={styles.screen}>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.hero, { height: insets.top + heroHeight + radii.sheet }]}>{hero}</View>
        <View style={[styles.sheet, { paddingBottom }]}>{children}</View>
      </ScrollView>
      {isCollapsed ? (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[styles.headerBackground, { height: insets.top + sizes.header }]}
        />
      ) : (
        <ScreenStatusBar content={statusBarContent} />
      )}
      <FloatingHeader leading={leading} actions={actions}>
        {isCollapsed && (
          <Text
            aria-hidden
            variant="rowTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </FloatingHeader>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  hero: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  headerBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
