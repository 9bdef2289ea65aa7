import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../src/platform/map-view';

export function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const { position, width, height, anchor, zIndex, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));

  const handleClick = useEffectEvent((event: Event) => {
    event.stopPropagation();
    onPress?.();
  });

  useEffect(() => {
    const container = document.createElement('div');
    container.append(element);
    container.addEventListener('click', (event) => handleClick(event));
    container.role = 'presentation';
    container.ariaLabel = '';
    Object.assign(container.style, { zIndex, pointerEvents: 'none' });

    const offset: [number, number] = [-anchor.x * width, -anchor.y * height];
    const mapLibreMarker = new Marker({ element: container, anchor: 'top-left', offset })
      .setLngLat([position.lon, position.lat])
      .addTo(map);
    return () => void mapLibreMarker.remove();
  }, [map, element, position.lat, position.lon, width, height, anchor.x, anchor.y, zIndex]);

  // Android rasterizes a marker at its declared size, so overflow is clipped here too.
  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{
        width,
        height,
        display: 'flex',
        flexDirection: 'column',
        overflow: 'hidden',
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {marker.content}
    </div>,
    element,
  );
}
