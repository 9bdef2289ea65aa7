import { signOutEndpoint } from '@hiking/api/auth';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime, useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

/**
 * Returns a function that signs out after a confirmation, unless a hike is in progress. The
 * account's database and unsent writes stay on the phone for its next sign-in.
 */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { session } = useAppRuntime();
  const { api, outbox, hike } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const openTab = useOpenTab();

  async function offerActiveHike(): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: t('signOut.recordingTitle'),
      message: t('signOut.recordingMessage'),
      confirmLabel: t('signOut.recordingAction'),
    });
    if (isAccepted) openTab('Hike');
  }

  function confirmSignOut(): Promise<boolean> {
    const { entries } = outbox.store.getState();
    const count = new Set(entries.map(({ subjectId }) => subjectId)).size;
    return requestConfirmation({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
  }

  return async function signOut() {
    if (hike.recorder.store.getState().recordId !== null) return offerActiveHike();
    if (!(await confirmSignOut())) return;

    // Sign-out must work offline, so a failed revocation leaves the token to expire on the server.
    api.request(signOutEndpoint, {}).catch(() => undefined);
    await session.endSession().catch(showError);
  };
}
