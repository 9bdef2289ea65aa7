import { signOutEndpoint } from '@hiking/api/auth';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime, useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

/** Returns a function that asks for confirmation and then signs out. The account's data stays. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { session } = useAppRuntime();
  const { api, outbox } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();

  return async function signOut() {
    const unsentCount = new Set(outbox.store.getState().entries.map(({ subjectId }) => subjectId))
      .size;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0 ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;

    // Sign-out must work offline, so a failed revocation leaves the token to expire on the server.
    api.request(signOutEndpoint, {}).catch(() => undefined);
    await session.endSession().catch(showError);
  };
}
