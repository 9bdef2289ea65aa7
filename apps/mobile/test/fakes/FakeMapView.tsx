import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import { computeViewport } from '../../src/platform/map-camera';
import type { MapCamera, MapViewProps } from '../../src/platform/map-view';

const MAP_SIZE = { width: 390, height: 844 };

/**
 * Becomes ready on mount, moves its camera at once and renders each marker as a button. Read the
 * other props from `screen.getByTestId('map').props`.
 */
export function FakeMapView({ ref, markers, onReady, onViewportChange, ...props }: MapViewProps) {
  const moveCamera = (camera: MapCamera) => onViewportChange?.(computeViewport(camera, MAP_SIZE));
  useImperativeHandle(ref, () => ({ moveCamera }));

  const reportReady = useEffectEvent(() => {
    moveCamera(props.initialCamera);
    onReady?.();
  });
  useEffect(() => reportReady(), []);

  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
