import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 720;

/** Returns true when the screen is too short for the regular layouts at the system's text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
