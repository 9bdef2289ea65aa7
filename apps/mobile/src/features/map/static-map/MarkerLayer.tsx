import { StyleSheet, View } from 'react-native';
import type { MapSize } from '../../../platform/map-camera';
import type { MapCamera, MapMarker } from '../../../platform/map-view';
import { Touchable } from '../../../ui';
import { projectToView } from '../camera-math';

interface MarkerLayerProps {
  markers: readonly MapMarker[];
  camera: MapCamera;
  size: MapSize;
}

export function MarkerLayer({ markers, camera, size }: MarkerLayerProps) {
  return markers.map((marker) => {
    const { id, width, height, anchor, zIndex, accessibilityLabel, content, onPress } = marker;
    const { x, y } = projectToView(marker.position, camera, size);
    const frame = { left: x - anchor.x * width, top: y - anchor.y * height, width, height, zIndex };

    return onPress ? (
      <Touchable
        key={id}
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.marker, frame]}
      >
        {content}
      </Touchable>
    ) : (
      <View
        key={id}
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[styles.marker, styles.passive, frame]}
      >
        {content}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});
