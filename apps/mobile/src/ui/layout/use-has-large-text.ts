import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Returns true when the system's text size is too large for the regular layouts on this screen. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
