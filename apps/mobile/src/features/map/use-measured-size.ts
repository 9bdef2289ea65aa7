import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapSize } from '../../platform/map-camera';

/** Returns the last non-empty size of the view that receives `onLayout`, or null before it. */
export function useMeasuredSize() {
  const [measuredSize, setMeasuredSize] = useState<MapSize | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setMeasuredSize({ width, height });
  }
  return { measuredSize, onLayout };
}
