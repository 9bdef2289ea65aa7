import { memo, useMemo, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapPolyline } from '../../platform/map-view';
import { updatePolylineStack } from './polyline-stack';
import { toLatLng } from './region';

interface PolylineLayerProps {
  polylines: readonly MapPolyline[];
}

const NativePolyline = memo(function NativePolyline({
  positions,
  color,
  width,
  isDashed,
  zIndex,
}: MapPolyline) {
  const coordinates = useMemo(() => positions.map(toLatLng), [positions]);
  // Android takes the pattern in physical pixels, and draws dots instead when the cap is round.
  const dashLength = 2 * width * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return (
    <Polyline
      // Android cannot remove a pattern from an existing polyline.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
      zIndex={zIndex}
    />
  );
});

function MapKitPolylineLayer({ polylines }: PolylineLayerProps) {
  const [state, setState] = useState(() => ({
    polylines,
    stack: updatePolylineStack([], polylines),
  }));
  if (state.polylines !== polylines) {
    setState({ polylines, stack: updatePolylineStack(state.stack, polylines) });
  }
  return state.stack.map(({ polyline, revision }) => (
    <NativePolyline key={`${polyline.id}:${revision}`} {...polyline} />
  ));
}

export function PolylineLayer({ polylines }: PolylineLayerProps) {
  if (Platform.OS === 'ios') return <MapKitPolylineLayer polylines={polylines} />;
  return polylines.map((polyline) => <NativePolyline key={polyline.id} {...polyline} />);
}
