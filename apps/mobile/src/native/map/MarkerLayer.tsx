import { memo } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../platform/map-view';
import { toLatLng } from './region';

const NativeMarker = memo(function NativeMarker({ marker }: { marker: MapMarker }) {
  const { anchor, width, height, onPress } = marker;
  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      // Google Maps reads anchor and MapKit reads centerOffset.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * width, y: (0.5 - anchor.y) * height }}
      zIndex={marker.zIndex}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        // Both platforms take the marker's size from its first child, which must not be flattened.
        collapsable={false}
        style={{ width, height }}
        pointerEvents="none"
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
      >
        {marker.content}
      </View>
    </Marker>
  );
});

export function MarkerLayer({ markers }: { markers: readonly MapMarker[] }) {
  // Android reads zIndex and rasterizes the content at mount, so a change needs a new marker.
  return markers.map((marker) => (
    <NativeMarker key={`${marker.id}:${marker.contentKey}:${marker.zIndex}`} marker={marker} />
  ));
}
