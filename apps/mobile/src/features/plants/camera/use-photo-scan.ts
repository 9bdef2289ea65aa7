import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CameraViewHandle } from '../../../platform/camera-view';
import type { Photo } from '../../../platform/photo-picker';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useShowPhotoError } from '../../photos/use-show-photo-error';

/** Sharp at the width of a phone, and small enough to upload on a weak connection. */
const PHOTO_OPTIONS = { maxDimensionPx: 1600 };

export type PhotoScan = ReturnType<typeof usePhotoScan>;

/** Commands that get a photo, start its scan and replace the camera with the result screen. */
export function usePhotoScan() {
  const navigation = useNavigation();
  const { haptics, photoPicker } = useServices();
  const { hike, plants } = useAccountRuntime();
  const showPhotoError = useShowPhotoError();
  const [isBusy, setIsBusy] = useState(false);

  async function scanPhoto(selection: Promise<Photo | undefined>): Promise<void> {
    setIsBusy(true);
    try {
      const photo = await selection;
      // The user may have closed the camera during the capture.
      if (photo === undefined || !navigation.isFocused()) return;
      const { recordId } = hike.recorder.store.getState();
      const plantId = await plants.scanner.startScan(photo, recordId);
      navigation.dispatch(StackActions.replace('PlantResult', { plantId }));
    } catch (error) {
      showPhotoError(error);
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    capturePhoto(camera: CameraViewHandle): Promise<void> {
      haptics.playFeedback('selection');
      return scanPhoto(camera.capturePhoto(PHOTO_OPTIONS));
    },
    pickPhoto: () =>
      scanPhoto(photoPicker.pickPhotos({ ...PHOTO_OPTIONS, maxCount: 1 }).then(([photo]) => photo)),
  };
}
