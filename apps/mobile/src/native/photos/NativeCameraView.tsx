import { Suspense, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import type { CameraViewProps } from '../../platform/camera-view';
import { PhotoError } from '../../platform/photo-picker';
import { convertToJpeg } from './jpeg';

export function NativeCameraView({ ref, isZoomEnabled, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto(options = {}) {
      if (!cameraRef.current)
        throw new PhotoError('cameraUnavailable', 'The camera is not mounted');
      const { uri } = await cameraRef.current.capture().catch((cause: unknown) => {
        throw new PhotoError('cameraUnavailable', 'The capture failed', { cause });
      });
      // The reported dimensions are those of the view on Android and are not rotated on iOS.
      return convertToJpeg(uri, options);
    },
  }));

  // The library exports a lazy component.
  return (
    <Suspense>
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        flashMode="off"
        focusMode="on"
        zoomMode={isZoomEnabled ? 'on' : 'off'}
        onError={() => onError?.()}
      />
    </Suspense>
  );
}
