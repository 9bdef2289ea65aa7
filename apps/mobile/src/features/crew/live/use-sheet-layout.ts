import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCollapsedSheetHeight, useIsShortScreen, type MapSheetHandle } from '../../../ui';
import { useMeasuredSize } from '../../map/use-measured-size';
import type { MemberView } from '../state/member-views';

const RESTING_FRACTION = 0.5;
const SHORT_SCREEN_RESTING_FRACTION = 0.45;
const RESTING_SNAP_INDEX = 1;

/**
 * Sizes the member sheet so that `minMapHeight` stays uncovered at rest, and lowers it when it would
 * hide the sender of a new SOS.
 */
export function useSheetLayout(members: readonly MemberView[], minMapHeight: number) {
  const windowSize = useWindowDimensions();
  const { measuredSize, onLayout } = useMeasuredSize();
  const ref = useRef<MapSheetHandle>(null);
  const [height, setHeight] = useState<number | null>(null);
  const fraction = useIsShortScreen() ? SHORT_SCREEN_RESTING_FRACTION : RESTING_FRACTION;
  const parentHeight = (measuredSize ?? windowSize).height;
  const collapsedHeight = useCollapsedSheetHeight();
  const preferredHeight = Math.min(parentHeight * fraction, parentHeight - minMapHeight);
  const restingHeight = Math.max(Math.floor(preferredHeight), collapsedHeight + 1);
  const snapPoints = useMemo(
    () => [collapsedHeight, restingHeight, '100%'],
    [collapsedHeight, restingHeight],
  );

  function revealMap(): void {
    if (height !== null && height > restingHeight) ref.current?.snapToIndex(RESTING_SNAP_INDEX);
  }

  const sosCount = members.filter(({ sos }) => sos).length;
  const handleSosChange = useEffectEvent(revealMap);
  useEffect(() => handleSosChange(), [sosCount]);

  return {
    revealMap,
    coveredHeight: Math.min(height ?? Infinity, restingHeight),
    sheetProps: { ref, snapPoints, initialIndex: RESTING_SNAP_INDEX, onHeightChange: setHeight },
    onParentLayout: onLayout,
  };
}
