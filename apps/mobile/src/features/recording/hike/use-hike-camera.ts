import {
  computeBounds,
  expandBounds,
  isInBounds,
  toLatLon,
  type Bounds,
  type LatLon,
} from '@hiking/domain/geo';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { MapCamera, MapViewport } from '../../../platform/map-view';
import { useFollowerState } from '../../follow/use-follower-state';
import { projectToView } from '../../map/camera-math';
import type { ControlSizes, TopoMapHandle } from '../../map/TopoMap';
import { useMeasuredSize } from '../../map/use-measured-size';

const HIKING_ZOOM = 15;
const MIN_HIKING_ZOOM = 10;
const EDGE_MARGIN = 20;
const OVERVIEW_MARGIN_M = 100;
/** Keeps both ends of a route clear of the MapControls. */
const CONTROL_MARGIN = { right: 92, bottom: 88 };
const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 110 }, zoom: 2 };

export type HikeCamera = ReturnType<typeof useHikeCamera>;

/**
 * Shows a new route in full, and keeps the hiker in view until they drag the map. The camera moves
 * only when the hiker nears an edge or the buttons, because each move redraws the whole map.
 */
export function useHikeCamera(
  position: LatLon | null,
  padding: { top: number; bottom: number },
  controlSizes: ControlSizes,
) {
  const mapRef = useRef<TopoMapHandle>(null);
  const { route } = useFollowerState();
  const { measuredSize, onLayout } = useMeasuredSize();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [isTracking, setIsTracking] = useState(true);
  const routeBounds = useMemo(() => computeBounds(route?.polyline.map(toLatLon) ?? []), [route]);
  const [dismissedBounds, setDismissedBounds] = useState<Bounds | null>(null);
  const overviewBounds = routeBounds === dismissedBounds ? null : routeBounds;

  function centerPosition(zoom?: number) {
    setDismissedBounds(routeBounds);
    if (position !== null) mapRef.current?.moveTo(position, zoom);
  }

  const fitVisibleArea = useEffectEvent(() => {
    if (overviewBounds !== null) mapRef.current?.fitBounds(overviewBounds);
    else if (isTracking) centerPosition();
  });
  useEffect(() => fitVisibleArea(), [routeBounds, padding.top, padding.bottom]);

  const keepPositionInView = useEffectEvent(() => {
    if (!isTracking || position === null || viewport === null || measuredSize === null) return;
    if (overviewBounds && isInBounds(position, expandBounds(overviewBounds, OVERVIEW_MARGIN_M)))
      return;
    if (viewport.zoom < MIN_HIKING_ZOOM) return centerPosition(HIKING_ZOOM);
    const { x, y } = projectToView(position, viewport, measuredSize);
    const { width, height } = measuredSize;
    const rightDistance = width - x;
    const bottomDistance = height - padding.bottom - y;
    const buttons = controlSizes.right ?? { width: 0, height: 0 };
    const buttonDistance = Math.max(rightDistance - buttons.width, bottomDistance - buttons.height);
    const clearance = Math.min(x, y - padding.top, rightDistance, bottomDistance, buttonDistance);
    if (clearance < EDGE_MARGIN) centerPosition();
  });
  useEffect(() => keepPositionInView(), [position]);

  return {
    viewport,
    isTracking: isTracking && position !== null,
    hasPosition: position !== null,
    onLayout,
    showPosition() {
      setIsTracking(true);
      centerPosition(Math.max(viewport?.zoom ?? 0, HIKING_ZOOM));
    },
    mapProps: {
      ref: mapRef,
      padding,
      controlSizes,
      fitMargin: CONTROL_MARGIN,
      initialView:
        routeBounds ?? (position ? { center: position, zoom: HIKING_ZOOM } : WORLD_CAMERA),
      onViewportChange: setViewport,
      onPan() {
        setDismissedBounds(routeBounds);
        setIsTracking(false);
      },
    },
  };
}
