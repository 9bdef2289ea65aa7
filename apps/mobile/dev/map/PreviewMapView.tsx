import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { MapCamera, MapViewport, MapViewProps } from '../../src/platform/map-view';
import { buildMapStyle } from './map-style';
import { PreviewMarker } from './PreviewMarker';

/** MapLibre's world is 512 px wide at zoom 0, and MapCamera's is 256 px. */
const ZOOM_OFFSET = 1;
const CAMERA_ANIMATION_MS = 400;

setWorkerUrl(workerUrl);

function toCameraOptions({ center, zoom }: MapCamera) {
  return { center: { lat: center.lat, lon: center.lon }, zoom: zoom - ZOOM_OFFSET };
}

function getAnimationOptions(isAnimated: boolean) {
  return { duration: isAnimated ? CAMERA_ANIMATION_MS : 0 };
}

function getViewport(map: MapLibreMap): MapViewport {
  const center = map.getCenter().wrap();
  const bounds = map.getBounds();
  const lonShift = bounds.getSouthWest().wrap().lng - bounds.getWest();
  return {
    center: { lat: center.lat, lon: center.lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: {
      west: bounds.getWest() + lonShift,
      south: bounds.getSouth(),
      east: bounds.getEast() + lonShift,
      north: bounds.getNorth(),
    },
  };
}

export function PreviewMapView(props: MapViewProps) {
  const { ref, baseLayer, colorScheme, tileOverlay, polylines, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [readyMap, setReadyMap] = useState<MapLibreMap | null>(null);
  const style = useMemo(
    () => buildMapStyle({ baseLayer, colorScheme, tileOverlay, polylines }),
    [baseLayer, colorScheme, tileOverlay, polylines],
  );

  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    props.onViewportChange?.(getViewport(map));
  });
  const reportReady = useEffectEvent(() => props.onReady?.());
  const reportPan = useEffectEvent(() => props.onPan?.());
  const reportPress = useEffectEvent((lat: number, lon: number) => props.onPress?.({ lat, lon }));
  const getInitialOptions = useEffectEvent(() => ({
    style,
    ...toCameraOptions(props.initialCamera),
  }));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new MapLibreMap({
      ...getInitialOptions(),
      container,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    map.once('style.load', () => setReadyMap(map));
    map.on('moveend', () => reportViewport(map));
    map.on('dragstart', () => reportPan());
    map.on('click', ({ lngLat }) => reportPress(lngLat.lat, lngLat.wrap().lng));
    map.on('dataloading', () => container.toggleAttribute('data-loading', true));
    map.on('idle', () => container.toggleAttribute('data-loading', false));
    return () => map.remove();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, { isAnimated }) {
        readyMap?.easeTo({ ...toCameraOptions(camera), ...getAnimationOptions(isAnimated) });
      },
    }),
    [readyMap],
  );

  useEffect(() => {
    if (!readyMap) return;
    reportReady();
    reportViewport(readyMap);
  }, [readyMap]);

  useEffect(() => void readyMap?.setStyle(style, { validate: false }), [readyMap, style]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {readyMap &&
        markers.map((marker) => <PreviewMarker key={marker.id} map={readyMap} marker={marker} />)}
    </div>
  );
}
