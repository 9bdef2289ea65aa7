import { useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type ReactNativeMap from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { computeViewport, type MapSize } from '../../platform/map-camera';
import type { MapCamera, MapViewProps } from '../../platform/map-view';
import { toGoogleCamera, toMapCamera, toMapKitRegion } from './region';

const ANIMATION_DURATION_MS = 400;

/** Implements MapViewHandle and returns the camera props of the react-native-maps view. */
export function useMapCamera(props: MapViewProps, size: MapSize) {
  const mapRef = useRef<ReactNativeMap>(null);
  const [initialCamera] = useState(props.initialCamera);
  const [isReady, setIsReady] = useState(false);

  function reportCamera(camera: MapCamera) {
    props.onViewportChange?.(computeViewport(camera, size));
  }

  function moveCamera(camera: MapCamera, { isAnimated }: { isAnimated: boolean }) {
    const map = mapRef.current;
    const duration = isAnimated ? ANIMATION_DURATION_MS : 0;
    if (Platform.OS === 'ios') map?.animateToRegion(toMapKitRegion(camera, size.width), duration);
    else if (isAnimated) map?.animateCamera(toGoogleCamera(camera), { duration });
    else map?.setCamera(toGoogleCamera(camera));
    // iOS suppresses the completion event when MapKit skips a requested animation.
    reportCamera(camera);
  }

  useImperativeHandle(props.ref, () => ({ moveCamera }));

  function handleMapReady() {
    // Android repeats the event each time a screen transition reattaches the view.
    if (isReady) return;
    setIsReady(true);
    reportCamera(initialCamera);
    props.onReady?.();
  }

  const cameraProps = {
    ref: mapRef,
    ...(Platform.OS === 'ios'
      ? { initialRegion: toMapKitRegion(initialCamera, size.width) }
      : { initialCamera: toGoogleCamera(initialCamera) }),
    onMapReady: handleMapReady,
    onRegionChangeComplete: (region: Region) => reportCamera(toMapCamera(region, size.width)),
  };
  return { isReady, cameraProps };
}
