import { clamp } from '@hiking/terrain/math';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { computeViewport, type MapSize } from '../../../platform/map-camera';
import type { MapViewProps } from '../../../platform/map-view';
import { createThemedStyles } from '../../../ui';
import { translateCamera } from '../camera-math';
import { MarkerLayer } from './MarkerLayer';
import { PolylineLayer } from './PolylineLayer';
import { TileLayer } from './TileLayer';

const MIN_ZOOM = 2;
const MAX_ZOOM = 19;
const CAMERA_IDLE_DELAY_MS = 150;

interface FallbackMapViewProps extends Omit<
  MapViewProps,
  'baseLayer' | 'colorScheme' | 'tileOverlay' | 'onReady'
> {
  size: MapSize;
}

/** A map made of plain views, for a device on which the native map does not start. */
export function FallbackMapView(props: FallbackMapViewProps) {
  const { ref, initialCamera, size, polylines, markers, onViewportChange, onPan, onPress } = props;
  const styles = useStyles();
  const [camera, setCamera] = useState(initialCamera);

  useImperativeHandle(ref, () => ({
    moveCamera: (nextCamera) => setCamera(nextCamera),
  }));

  const reportViewport = useEffectEvent(() => onViewportChange?.(computeViewport(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportViewport(), CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  const pan = usePanGesture({
    runOnJS: true,
    onActivate: () => onPan?.(),
    onUpdate: ({ changeX, changeY }) =>
      setCamera((current) => translateCamera(current, -changeX, -changeY)),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      setCamera(({ center, zoom }) => ({
        center,
        zoom: clamp(zoom + Math.log2(scaleChange), MIN_ZOOM, MAX_ZOOM),
      })),
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  function handlePress({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    onPress?.(
      translateCamera(camera, locationX - size.width / 2, locationY - size.height / 2).center,
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="fallback-map" style={[StyleSheet.absoluteFill, styles.map]}>
        <TileLayer camera={camera} size={size} />
        <PolylineLayer polylines={polylines} camera={camera} size={size} />
        <Pressable aria-hidden onPress={handlePress} style={StyleSheet.absoluteFill} />
        <MarkerLayer markers={markers} camera={camera} size={size} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
