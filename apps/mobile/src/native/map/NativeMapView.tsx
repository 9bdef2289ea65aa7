import { useState } from 'react';
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import ReactNativeMap, { type MapPressEvent } from 'react-native-maps';
import type { MapSize } from '../../platform/map-camera';
import type { MapViewProps } from '../../platform/map-view';
import { GOOGLE_MAP_STYLES } from './google-map-style';
import { MarkerLayer } from './MarkerLayer';
import { PolylineLayer } from './PolylineLayer';
import { TileLayer } from './TileLayer';
import { useMapCamera } from './use-map-camera';

const MAX_INSET_HEIGHT_RATIO = 0.45;

/** Google Maps on Android and MapKit on iOS, mounted once the size of the view is known. */
export function NativeMapView(props: MapViewProps) {
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID="map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({ size, ...props }: MapViewProps & { size: MapSize }) {
  const { colorScheme, tileOverlay, logoInsetBottom = 0, onPan, onPress } = props;
  const { isReady, cameraProps } = useMapCamera(props, size);
  // Padding moves the logo and also the camera center; equal top padding restores the center.
  const inset = Math.min(logoInsetBottom, size.height * MAX_INSET_HEIGHT_RATIO);

  function handlePress({ nativeEvent: { coordinate } }: MapPressEvent) {
    onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <ReactNativeMap
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      mapType={props.baseLayer === 'satellite' ? 'hybrid' : 'standard'}
      mapPadding={isReady ? { top: inset, right: 0, bottom: inset, left: 0 } : undefined}
      userInterfaceStyle={Platform.OS === 'ios' ? colorScheme : 'light'}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onPanDrag={onPan && (() => onPan())}
      onPress={handlePress}
    >
      {tileOverlay && <TileLayer overlay={tileOverlay} />}
      {/* MapKit adds a new tile overlay on top, so the key adds the polylines again after it. */}
      <PolylineLayer key={tileOverlay ? 'tiles' : 'base'} polylines={props.polylines} />
      <MarkerLayer markers={props.markers} />
    </ReactNativeMap>
  );
}
