import { useEffect, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  EdgePadding,
  MapCamera,
  MapViewHandle,
  MapViewport,
  MapViewProps,
} from '../../platform/map-view';
import { useServices } from '../../platform/services-context';
import { useIsOnline, useTheme } from '../../ui';
import { MapAttribution } from './MapAttribution';
import { layOutMarkers, type ControlSizes, type TopoMarker } from './markers/marker-layout';
import { FallbackMapView } from './static-map/FallbackMapView';
import { useMapCamera, type MapTarget, type TopoMapHandle } from './use-map-camera';
import { useMeasuredSize } from './use-measured-size';
import { useTileOverlay } from './use-tile-overlay';

export type { ControlSizes, TopoMapHandle, TopoMarker };
export type MapLayer = 'topographic' | 'standard' | 'satellite';

export const NATIVE_MAP_TIMEOUT_MS = 4000;

const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
const NO_ITEMS = [] as const;

type ForwardedProp = 'polylines' | 'onViewportChange' | 'onPan' | 'onPress';

interface TopoMapProps extends Partial<Pick<MapViewProps, ForwardedProp>> {
  ref?: Ref<TopoMapHandle>;
  initialView: MapTarget;
  /** In descending order of priority; see `layOutMarkers`. */
  markers?: readonly TopoMarker[];
  /** The edges that other views cover. Camera moves, labels and the attribution avoid them. */
  padding?: Partial<EdgePadding>;
  /** The controls above `padding.bottom`. Labels and optional markers avoid them. */
  controlSizes?: ControlSizes;
  /** The space inside `padding` that fitted bounds leave free, as for floating buttons. */
  fitMargin?: Partial<EdgePadding>;
  layer?: MapLayer;
}

function useNativeMapStatus() {
  const [status, setStatus] = useState<'loading' | 'ready' | 'timedOut'>('loading');
  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(
      () => setStatus((current) => (current === 'loading' ? 'timedOut' : current)),
      NATIVE_MAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [status]);
  return { status, onReady: () => setStatus('ready') };
}

/** The app's map. It fills its parent, and draws cached tiles itself if the native map fails. */
export function TopoMap(props: TopoMapProps) {
  const {
    ref,
    initialView,
    layer = 'topographic',
    polylines = NO_ITEMS,
    controlSizes = {},
  } = props;
  const padding = { ...NO_PADDING, ...props.padding };
  const { MapView } = useServices();
  const { scheme, colors } = useTheme();
  const isOffline = !useIsOnline();
  const tileOverlay = useTileOverlay(isOffline);
  const { status, onReady } = useNativeMapStatus();
  const { measuredSize, onLayout } = useMeasuredSize();
  const nativeMapRef = useRef<MapViewHandle>(null);
  const fallbackMapRef = useRef<MapViewHandle>(null);
  const { size, initialCamera, cameraRef } = useMapCamera({
    handleRef: ref,
    activeMapRef: { loading: null, ready: nativeMapRef, timedOut: fallbackMapRef }[status],
    initialView,
    measuredSize,
    padding,
    fitMargin: props.fitMargin,
  });
  const [camera, setCamera] = useState<MapCamera>(initialCamera);
  const markers = layOutMarkers(props.markers ?? NO_ITEMS, {
    camera,
    size,
    padding,
    controlSizes,
    polylines,
  });

  const sharedProps = {
    initialCamera,
    polylines,
    onPan: props.onPan,
    onPress: props.onPress,
    onViewportChange(viewport: MapViewport) {
      cameraRef.current = viewport;
      setCamera(viewport);
      props.onViewportChange?.(viewport);
    },
  };

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceMuted }]}
      onLayout={onLayout}
    >
      <MapView
        {...sharedProps}
        ref={nativeMapRef}
        markers={status === 'timedOut' ? NO_ITEMS : markers}
        baseLayer={layer === 'satellite' ? 'satellite' : 'standard'}
        colorScheme={scheme}
        // Only our own tiles are cached, so every layer shows them offline.
        tileOverlay={layer === 'topographic' || isOffline ? tileOverlay : null}
        logoInsetBottom={padding.bottom}
        onReady={onReady}
      />
      {status === 'timedOut' && (
        <FallbackMapView {...sharedProps} ref={fallbackMapRef} markers={markers} size={size} />
      )}
      <MapAttribution bottom={padding.bottom} />
    </View>
  );
}
