import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapPolyline, MapViewProps } from '../../src/platform/map-view';
import { buildBaseStyle } from './base-style';
import { buildOverlaySource } from './tile-overlay';

function buildLineLayer(isDashed: boolean): LineLayerSpecification {
  return {
    id: isDashed ? 'dashed-polylines' : 'solid-polylines',
    type: 'line',
    source: 'polylines',
    filter: ['==', ['get', 'isDashed'], isDashed],
    layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'zIndex'] },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(isDashed && { 'line-dasharray': [1, 2] }),
    },
  };
}

function toLineFeature({ positions, isDashed = false, ...style }: MapPolyline): GeoJSON.Feature {
  return {
    type: 'Feature',
    properties: { ...style, isDashed },
    geometry: { type: 'LineString', coordinates: positions.map(({ lat, lon }) => [lon, lat]) },
  };
}

export function buildMapStyle({
  tileOverlay,
  polylines,
  ...baseOptions
}: Pick<
  MapViewProps,
  'baseLayer' | 'colorScheme' | 'tileOverlay' | 'polylines'
>): StyleSpecification {
  const style = buildBaseStyle(baseOptions);
  if (tileOverlay) {
    style.sources.overlay = buildOverlaySource(tileOverlay);
    style.layers.push({
      id: 'overlay',
      type: 'raster',
      source: 'overlay',
      paint: { 'raster-fade-duration': 0 },
    });
  }
  style.sources.polylines = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: polylines.map(toLineFeature) },
  };
  style.layers.push(buildLineLayer(false), buildLineLayer(true));
  return style;
}
