import { useTranslation } from 'react-i18next';
import { useAccountRuntime, useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { countUnsentItems } from '../account/unsent-content';
import { useActiveHikeGuard } from './use-active-hike-guard';

/**
 * Returns a function that signs out after a confirmation, unless a hike is in progress. The
 * account's database and unsent writes stay on the phone for its next sign-in.
 */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { session } = useAppRuntime();
  const { outbox } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const checkNoActiveHike = useActiveHikeGuard();

  function confirmSignOut(): Promise<boolean> {
    const count = countUnsentItems(outbox.store.getState().entries);
    return requestConfirmation({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
  }

  return async function signOut() {
    if ((await checkNoActiveHike()) && (await confirmSignOut())) {
      await session.endSession().catch(showError);
    }
  };
}
