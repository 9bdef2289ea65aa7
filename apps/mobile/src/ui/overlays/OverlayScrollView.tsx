import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from '../content/Icon';
import { spacing, useTheme, type ColorName } from '../theme';

/** Content ends with at least this much padding, so a smaller overflow hides nothing. */
const MIN_OVERFLOW_HEIGHT = spacing.lg;
const INDICATOR_HEIGHT = 44;

interface OverlayScrollViewProps {
  children: ReactNode;
  /** The color behind `children`, which they fade into. */
  backgroundColor: ColorName;
  contentStyle: StyleProp<ViewStyle>;
}

/** The body of a dialog or a sheet. Its bottom edge fades while more content is below it. */
export function OverlayScrollView({
  children,
  backgroundColor,
  contentStyle,
}: OverlayScrollViewProps) {
  const metrics = useRef({ viewportHeight: Infinity, contentHeight: 0, offset: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    metrics.current = { ...metrics.current, ...changes };
    const { viewportHeight, contentHeight, offset } = metrics.current;
    setHasOverflow(contentHeight - offset - viewportHeight > MIN_OVERFLOW_HEIGHT);
  }

  return (
    <View style={styles.container}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {hasOverflow && <OverflowIndicator color={backgroundColor} />}
    </View>
  );
}

function OverflowIndicator({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden testID="overflow-indicator" style={styles.indicator}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors[color]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon icon={ChevronDown} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: INDICATOR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
