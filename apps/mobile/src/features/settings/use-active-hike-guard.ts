import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import type { AccountRuntime } from '../../runtime/account-runtime';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

const TAB_BY_ACTIVITY = { sos: 'Crew', recording: 'Hike' } as const;

function findActivity({ crew, hike }: AccountRuntime): keyof typeof TAB_BY_ACTIVITY | null {
  if (crew.alerts.getOwnSos()?.key) return 'sos';
  return hike.recorder.store.getState().recordId === null ? null : 'recording';
}

/** Returns a function that resolves with false, after showing why, during a recording or an SOS. */
export function useActiveHikeGuard(): () => Promise<boolean> {
  const { t } = useTranslation('settings');
  const account = useAccountRuntime();
  const { requestConfirmation } = useOverlays();
  const openTab = useOpenTab();

  return async function checkNoActiveHike() {
    const activity = findActivity(account);
    if (activity === null) return true;
    const isAccepted = await requestConfirmation({
      title: t(`signOut.${activity}Title`),
      message: t(`signOut.${activity}Message`),
      confirmLabel: t(`signOut.${activity}Action`),
    });
    if (isAccepted) openTab(TAB_BY_ACTIVITY[activity]);
    return false;
  };
}
