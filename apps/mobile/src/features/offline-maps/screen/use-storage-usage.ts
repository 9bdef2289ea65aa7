import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../../runtime/runtime-context';
import { useOverlays } from '../../../ui';
import type { Manifests } from '../download/manifest-store';
import { STORAGE_USAGE_QUERY_KEY } from '../offline-maps';

/** Measuring lists every tile, so a running download triggers it only after this many bytes. */
const MEASUREMENT_STEP_BYTES = 2_000_000;

export function useStorageUsage({ savedMaps, downloads }: Manifests) {
  const { t } = useTranslation('offlineMaps');
  const { offlineMaps } = useAppRuntime();
  const { requestConfirmation, showError, showToast } = useOverlays();
  const downloadSteps = Object.values(downloads).map(({ byteCount }) =>
    Math.ceil(byteCount / MEASUREMENT_STEP_BYTES),
  );
  const query = useQuery({
    queryKey: [...STORAGE_USAGE_QUERY_KEY, Object.keys(savedMaps), downloadSteps],
    queryFn: () => offlineMaps.measureStorage(),
    placeholderData: keepPreviousData,
    // A download can move a file while its directory is being listed.
    retry: 2,
    gcTime: 0,
  });
  const clearing = useMutation({
    mutationFn: () => offlineMaps.clearCache(),
    onSuccess: () => showToast({ tone: 'success', message: t('cache.cleared') }),
    onError: showError,
  });

  async function clearCache(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cache.confirmTitle'),
      message: t('cache.confirmMessage'),
      confirmLabel: t('cache.confirm'),
    });
    if (isConfirmed) clearing.mutate();
  }

  return { usage: query.data, isClearing: clearing.isPending, onClear: clearCache };
}
