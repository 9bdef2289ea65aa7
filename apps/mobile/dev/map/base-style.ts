import type { StyleSpecification } from 'maplibre-gl';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import landTopologyUrl from 'world-atlas/land-50m.json?url';
import type { MapViewProps } from '../../src/platform/map-view';

const BASE_COLORS = {
  light: { water: '#BFDCEB', land: '#F3F1E7' },
  dark: { water: '#10222C', land: '#19211D' },
  satellite: { water: '#0B2239', land: '#33482C' },
};

/** Rewrites a ring that crosses the antimeridian with continuous longitudes. */
function unwrapRing(ring: GeoJSON.Position[]): GeoJSON.Position[] {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

async function createLandUrl(): Promise<string> {
  const response = await fetch(landTopologyUrl);
  const topology = (await response.json()) as Topology<{ land: GeometryCollection }>;
  const coordinates = feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
    )
    .map((polygon) => polygon.map(unwrapRing));
  return URL.createObjectURL(new Blob([JSON.stringify({ type: 'MultiPolygon', coordinates })]));
}

const landUrl = await createLandUrl();

/** Land outlines, which replace the Apple or Google base map. */
export function buildBaseStyle({
  baseLayer,
  colorScheme,
}: Pick<MapViewProps, 'baseLayer' | 'colorScheme'>): StyleSpecification {
  const colors = BASE_COLORS[baseLayer === 'satellite' ? baseLayer : colorScheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { land: { type: 'geojson', data: landUrl, maxzoom: 8 } },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.land } },
    ],
  };
}
