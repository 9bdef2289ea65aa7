import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLineHeight } from '../content/Text';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

/** Without a vertical threshold, the sheet takes the drags of a horizontal list on Android. */
const DRAG_THRESHOLD_Y: [number, number] = [-8, 8];

export type MapSheetHandle = BottomSheet;

interface MapSheetProps {
  ref?: RefObject<MapSheetHandle | null>;
  children: ReactNode;
  /** Ascending heights: points, or percentages of the space below the FloatingHeader. */
  snapPoints?: (number | string)[];
  /** Adds a snap point at the height of the content. Defaults to true without `snapPoints`. */
  fitsContent?: boolean;
  initialIndex?: number;
  /** Map controls that follow the top edge. They are hidden when they would reach the header. */
  accessory?: ReactNode;
  /** The bottom edge of a header that neither the accessory nor the fitted content may cover. */
  headerBottom?: number;
  /** Set it when an ActionBar below the sheet's parent covers the bottom inset. */
  hasFooter?: boolean;
  /** When false, `children` supply their own bottom-sheet scrollable and margins. */
  isScrollable?: boolean;
  /** Called with the height of the sheet each time it stops at another snap index. */
  onHeightChange?: (height: number) => void;
}

/** Returns the snap point that shows a heading of two lines at the system's text size. */
export function useCollapsedSheetHeight(): number {
  return SHEET_HANDLE_HEIGHT + Math.ceil(2 * useLineHeight('heading')) + spacing.lg;
}

/** A draggable sheet. Render it after the map, in a parent that they both fill. */
export function MapSheet({
  ref,
  children,
  snapPoints,
  fitsContent = snapPoints === undefined,
  initialIndex = 0,
  accessory,
  headerBottom,
  hasFooter,
  isScrollable = true,
  onHeightChange,
}: MapSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + sizes.header;
  const paddingBottom = spacing.lg + (hasFooter ? 0 : insets.bottom);
  const minTop = Math.max(topInset, headerBottom ?? 0);
  const [parentHeight, setParentHeight] = useState(0);
  // BottomSheet calls the `onChange` of the render in which its animation started.
  const parentHeightRef = useRef(0);
  const sheetTop = useSharedValue(0);
  const accessoryHeight = useSharedValue(0);
  const accessoryStyle = useAnimatedStyle(() => {
    const top = sheetTop.value - accessoryHeight.value;
    // Without room above the sheet, the accessory moves behind it.
    return top < minTop
      ? { opacity: 0, transform: [{ translateY: sheetTop.value }] }
      : { opacity: 1, transform: [{ translateY: top }] };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    parentHeightRef.current = layout.height;
    setParentHeight(layout.height);
  }

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View
        onLayout={({ nativeEvent }) => accessoryHeight.set(nativeEvent.layout.height)}
        pointerEvents="box-none"
        style={[styles.accessory, accessoryStyle]}
      >
        {accessory}
      </Animated.View>
      <BottomSheet
        ref={ref}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={initialIndex}
        snapPoints={snapPoints}
        enableDynamicSizing={fitsContent}
        maxDynamicContentSize={parentHeight > minTop ? parentHeight - minTop : undefined}
        topInset={topInset}
        activeOffsetY={DRAG_THRESHOLD_Y}
        animatedPosition={sheetTop}
        handleComponent={AccessibleHandle}
        backgroundComponent={SheetBackground}
        onChange={(_index, position) =>
          onHeightChange?.(parentHeightRef.current - topInset - position)
        }
      >
        {isScrollable ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom }]}>{children}</View>
          </BottomSheetScrollView>
        ) : (
          children
        )}
      </BottomSheet>
    </View>
  );
}

/** A screen reader cannot drag, so its activation gesture expands or collapses the sheet. */
function AccessibleHandle() {
  const { t } = useTranslation();
  const { animatedIndex, expand, collapse } = useBottomSheet();

  return (
    <View
      accessible
      aria-label={t('actions.resizeSheet')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => (animatedIndex.get() > 0 ? collapse() : expand())}
    >
      <SheetHandle />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { overflow: 'hidden', pointerEvents: 'box-none' },
  accessory: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    paddingBottom: spacing.md,
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
