import type { LatLon } from '@hiking/domain/geo';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../ui';
import { usePermission } from '../permissions';

const USER_ZOOM = 13.5;
const SLOW_FIX_TIMEOUT_MS = 2000;

/** Returns the command that centers the map on the user, now or when the first fix arrives. */
export function useLocateUser(
  userPosition: LatLon | null,
  moveCamera: (center: LatLon, zoom: number) => void,
) {
  const { t } = useTranslation('explore');
  const { showToast } = useOverlays();
  const { isGranted, requestAccess } = usePermission('location');
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    if (userPosition !== null) {
      setIsPending(false);
      moveCamera(userPosition, USER_ZOOM);
      return;
    }
    const timer = setTimeout(
      () => showToast({ message: t('locate.searching') }),
      SLOW_FIX_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isPending, userPosition, moveCamera, showToast, t]);

  return async () => {
    if (isPending) showToast({ message: t('locate.searching') });
    else setIsPending(isGranted || (await requestAccess()));
  };
}
