import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../platform/photo-picker';
import { useServices } from '../../../platform/services-context';
import { useOverlays } from '../../../ui';
import { CaptureTarget } from './capture-target';

/** Captures the CaptureFrame that is given `target`, and shows any failure to the user. */
export function useImageExport(fileStem: string) {
  const { t } = useTranslation('sharing');
  const { fileSystem, shareSheet, viewCapture } = useServices();
  const { showToast } = useOverlays();
  const [target] = useState(() => new CaptureTarget());

  const { mutate, isPending } = useMutation({
    async mutationFn(handleImage: (image: Photo) => Promise<void>) {
      const view = await target.waitUntilDrawn();
      if (view === null) return;
      const image = await viewCapture.captureView(view);
      await handleImage(image).finally(() => fileSystem.removePath(image.path));
    },
    onError: () => showToast({ tone: 'danger', message: t('exportFailed') }),
  });

  async function shareImage(image: Photo): Promise<void> {
    const path = `${fileSystem.cacheDirectory}/shared-images/${fileStem}.jpg`;
    await fileSystem.copyFile(image.path, path);
    await shareSheet.shareFile({ path, contentType: 'image/jpeg' });
  }

  return {
    target,
    /** Passes a temporary JPEG to `handleImage`. The function is stable. */
    exportImage: mutate,
    isExporting: isPending,
    shareImage,
  };
}
