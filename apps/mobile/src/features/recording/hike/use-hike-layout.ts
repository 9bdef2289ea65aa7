import { useWindowDimensions } from 'react-native';
import { useIsShortScreen } from '../../../ui';

// Window sizes in points at a font scale of 1.
const MIN_COMPACT_HEIGHT = 600;
const MIN_COMPACT_WIDTH = 330;

/** Each layout after `regular` shows less over the map, so that enough of it stays visible. */
export type HikeLayout = 'regular' | 'compact' | 'minimal';

export function useHikeLayout(): HikeLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  if (width / fontScale < MIN_COMPACT_WIDTH || height / fontScale < MIN_COMPACT_HEIGHT) {
    return 'minimal';
  }
  return isShortScreen ? 'compact' : 'regular';
}
