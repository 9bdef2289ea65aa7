import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraViewHandle } from '../../platform/camera-view';
import { useServices } from '../../platform/services-context';
import { useOverlays } from '../../ui';
import { AR_PHOTO_LENGTH_PX, type ArSnapshot } from './ArPhotoSheet';
import type { Viewfinder } from './use-viewfinder';

export function useShutter(viewfinder: Viewfinder) {
  const { t } = useTranslation('ar');
  const { fileSystem, haptics } = useServices();
  const { showError, showToast } = useOverlays();
  const cameraRef = useRef<CameraViewHandle>(null);

  async function captureSnapshot(): Promise<ArSnapshot | undefined> {
    const orientation = viewfinder.orientation.get();
    if (cameraRef.current === null || orientation === null) return undefined;
    haptics.playFeedback('selection');
    const photo = await cameraRef.current.capturePhoto({ maxDimensionPx: AR_PHOTO_LENGTH_PX });
    const uri = await fileSystem.getFileUri(photo.path);
    return { photo, uri, orientation, peaks: viewfinder.peaks, viewSize: viewfinder.size };
  }

  const {
    data: snapshot,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: captureSnapshot,
    onError: () => showToast({ tone: 'danger', message: t('photo.failed') }),
  });

  // The gallery keeps the labeled image, so the camera's file lasts only as long as its snapshot.
  useEffect(() => {
    if (snapshot === undefined) return undefined;
    return () => void fileSystem.removePath(snapshot.photo.path).catch(showError);
  }, [fileSystem, snapshot, showError]);

  return { cameraRef, snapshot, isCapturing: isPending, takePhoto: mutate, closeSnapshot: reset };
}
