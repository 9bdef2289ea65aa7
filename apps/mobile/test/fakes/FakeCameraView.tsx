import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from '../../src/platform/camera-view';
import { PhotoError } from '../../src/platform/photo-picker';
import { useServices } from '../../src/platform/services-context';

/** Captures the first of `FakePhotoPicker.selectedPhotos`. */
export function FakeCameraView({ ref, ...props }: CameraViewProps) {
  const { photoPicker } = useServices();
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoPicker.takePhoto();
      if (photo === null) throw new PhotoError('cameraUnavailable', 'selectedPhotos is empty');
      return photo;
    },
  }));
  return <View testID="camera" {...props} />;
}
