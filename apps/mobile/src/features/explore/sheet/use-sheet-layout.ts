import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCollapsedSheetHeight, useLineHeight } from '../../../ui';
import { CARD_IMAGE_HEIGHT } from './MountainCarousel';

/** On a shorter screen, the sheet starts at its title to leave room for the map. */
const MIN_CARD_WINDOW_HEIGHT = 700;

/** The sheet stops below its title, below its first row of cards, and at full height. */
export function useSheetLayout() {
  const titleHeight = useCollapsedSheetHeight();
  const cardTextHeight = useLineHeight('rowTitle') + useLineHeight('label');
  const cardHeight = Math.ceil(titleHeight + CARD_IMAGE_HEIGHT + cardTextHeight);
  const snapPoints = useMemo(() => [titleHeight, cardHeight, '100%'], [titleHeight, cardHeight]);
  const isShortScreen = useWindowDimensions().height < MIN_CARD_WINDOW_HEIGHT;
  const initialHeight = isShortScreen ? titleHeight : cardHeight;
  const [height, setHeight] = useState(initialHeight);

  return {
    sheetProps: {
      snapPoints,
      initialIndex: snapPoints.indexOf(initialHeight),
      onHeightChange: setHeight,
    },
    /** The map's bottom padding, which stays at `cardHeight` while the sheet hides the whole map. */
    coveredHeight: Math.min(height, cardHeight),
    isExpanded: Math.floor(height) > cardHeight,
  };
}
