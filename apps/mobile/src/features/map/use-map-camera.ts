import type { Bounds, LatLon } from '@hiking/domain/geo';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { fitCameraToBounds, type MapSize } from '../../platform/map-camera';
import type { EdgePadding, MapCamera, MapViewHandle } from '../../platform/map-view';
import { translateCamera } from './camera-math';

/** Keeps a labeled marker on the edge of fitted bounds in view. */
const FIT_MARGIN: EdgePadding = { top: 24, right: 44, bottom: 48, left: 44 };

export type MapTarget = MapCamera | Bounds;

/** A call made before the map is ready takes effect when it is. */
export interface TopoMapHandle {
  /** Keeps the current zoom when `zoom` is omitted. */
  moveTo(center: LatLon, zoom?: number): void;
  fitBounds(bounds: Bounds): void;
}

/** Returns the camera that shows `target` in the part of the view inside `padding`. */
function resolveCamera(
  target: MapTarget,
  size: MapSize,
  { padding, fitMargin }: Pick<MapCameraOptions, 'padding' | 'fitMargin'>,
): MapCamera {
  const { top, right, bottom, left } = padding;
  if ('center' in target) return translateCamera(target, (right - left) / 2, (bottom - top) / 2);
  const margin = { ...FIT_MARGIN, ...fitMargin };
  return fitCameraToBounds(target, size, {
    top: top + margin.top,
    right: right + margin.right,
    bottom: bottom + margin.bottom,
    left: left + margin.left,
  });
}

interface MapCameraOptions {
  handleRef: Ref<TopoMapHandle> | undefined;
  /** The map that is on screen, or null while none is ready. */
  activeMapRef: RefObject<MapViewHandle | null> | null;
  initialView: MapTarget;
  /** Null until the first layout. */
  measuredSize: MapSize | null;
  padding: EdgePadding;
  fitMargin: Partial<EdgePadding> | undefined;
}

/** Implements TopoMapHandle, and carries the camera over when the active map changes. */
export function useMapCamera(options: MapCameraOptions) {
  const { handleRef, activeMapRef, initialView, measuredSize } = options;
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const size: MapSize = measuredSize ?? windowSize;
  const isMeasured = measuredSize !== null;
  const [initialCamera] = useState(() => resolveCamera(initialView, size, options));
  const cameraRef = useRef(initialCamera);
  const pendingTargetRef = useRef<MapTarget | null>(initialView);

  function showTarget(target: MapTarget, isAnimated: boolean) {
    pendingTargetRef.current = activeMapRef && isMeasured ? null : target;
    cameraRef.current = resolveCamera(target, size, options);
    activeMapRef?.current?.moveCamera(cameraRef.current, { isAnimated });
  }

  useImperativeHandle(handleRef, () => ({
    moveTo: (center, zoom = cameraRef.current.zoom) =>
      showTarget({ center, zoom }, !isMotionReduced),
    fitBounds: (bounds) => showTarget(bounds, !isMotionReduced),
  }));

  const restoreCamera = useEffectEvent(() => {
    if (pendingTargetRef.current) showTarget(pendingTargetRef.current, false);
    else activeMapRef?.current?.moveCamera(cameraRef.current, { isAnimated: false });
  });
  useEffect(() => restoreCamera(), [activeMapRef, isMeasured]);

  return { size, initialCamera, cameraRef };
}
