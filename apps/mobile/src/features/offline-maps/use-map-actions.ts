import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useCatalogText } from '../catalog/use-catalog-text';
import type { OfflineMountain } from './download/manifest';

export function useMapActions(mountain: OfflineMountain) {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const { offlineMaps } = useAppRuntime();
  const { requestConfirmation, showToast } = useOverlays();
  const name = useCatalogText().formatName(mountain);
  const showFailure = () => showToast({ tone: 'danger', message: t('storageFailure') });

  return {
    startDownload: () => offlineMaps.startDownload(mountain).catch(showFailure),
    pauseDownload: () => offlineMaps.pauseDownload(mountain.id).catch(showFailure),
    resumeDownload: () => offlineMaps.resumeDownload(mountain.id).catch(showFailure),
    cancelDownload: () => offlineMaps.cancelDownload(mountain.id).catch(showFailure),
    async deleteMap() {
      const isConfirmed = await requestConfirmation({
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await offlineMaps.deleteMountain(mountain.id).catch(showFailure);
    },
  };
}
