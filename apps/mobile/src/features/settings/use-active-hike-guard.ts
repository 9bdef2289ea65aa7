import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

/** Returns a function that resolves with false, after saying why, while a hike is being recorded. */
export function useActiveHikeGuard(): () => Promise<boolean> {
  const { t } = useTranslation('settings');
  const { hike } = useAccountRuntime();
  const { requestConfirmation } = useOverlays();
  const openTab = useOpenTab();

  return async function checkNoActiveHike() {
    if (hike.recorder.store.getState().recordId === null) return true;
    const isAccepted = await requestConfirmation({
      title: t('signOut.recordingTitle'),
      message: t('signOut.recordingMessage'),
      confirmLabel: t('signOut.recordingAction'),
    });
    if (isAccepted) openTab('Hike');
    return false;
  };
}
