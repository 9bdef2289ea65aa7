import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 720;

/** True where the full set of overlays would leave too little of the map visible. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
