import { useMemo, useState, type ComponentProps, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionBar,
  createThemedStyles,
  FloatingHeader,
  MapSheet,
  sizes,
  useCollapsedSheetHeight,
  type MapSheetHandle,
} from '../../ui';
import { TopoMap } from '../map/TopoMap';
import { useMeasuredSize } from '../map/use-measured-size';

const INITIAL_SHEET_FRACTION = 0.56;
export const INITIAL_SNAP_INDEX = 1;

interface MapSheetScreenProps {
  map: Omit<ComponentProps<typeof TopoMap>, 'padding'>;
  sheetRef?: RefObject<MapSheetHandle | null>;
  /** Floating IconButtons. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A map with a back button, under a sheet that starts at about half of the screen. */
export function MapSheetScreen({ map, sheetRef, actions, footer, children }: MapSheetScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { measuredSize, onLayout } = useMeasuredSize();
  const [sheetHeight, setSheetHeight] = useState(Infinity);
  const hasFooter = footer !== undefined;
  const collapsedHeight = useCollapsedSheetHeight() + (hasFooter ? 0 : insets.bottom);
  const initialHeight = Math.round((measuredSize ?? windowSize).height * INITIAL_SHEET_FRACTION);
  const snapPoints = useMemo(
    () => [collapsedHeight, initialHeight, '100%'],
    [collapsedHeight, initialHeight],
  );

  return (
    <View style={styles.screen}>
      <View style={styles.screen} onLayout={onLayout}>
        <TopoMap
          {...map}
          padding={{
            top: insets.top + sizes.touchTarget,
            bottom: Math.min(sheetHeight, initialHeight),
          }}
        />
        <MapSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          initialIndex={INITIAL_SNAP_INDEX}
          hasFooter={hasFooter}
          onHeightChange={setSheetHeight}
        >
          {children}
        </MapSheet>
      </View>
      <FloatingHeader actions={actions} />
      {hasFooter && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
