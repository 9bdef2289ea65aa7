import type { CrewAlert } from '@hiking/domain/crew';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useOpenedPush } from '../push';
import { useCrewState } from './hooks';
import { IncomingSosAlert } from './sos/IncomingSosAlert';
import { findMemberName, listActiveSos, listUnseenSos } from './state/crew-state';
import type { CrewState } from './state/crew-store';

/** Announces another member's position alert, and the withdrawal of their SOS. */
function useAlertToasts(): void {
  const { t } = useTranslation('crew');
  const { crew, userId } = useAccountRuntime();
  const { showToast } = useOverlays();

  useEffect(() => {
    function announceAlert(alert: CrewAlert, previous: CrewState): void {
      const name = findMemberName(previous, alert.fromUserId);
      if (name === undefined || alert.fromUserId === userId) return;
      const hasSameId = ({ id }: CrewAlert) => id === alert.id;
      if (alert.withdrawnAt !== null && listActiveSos(previous).some(hasSameId)) {
        showToast({ message: t('incoming.withdrawn', { name }), tone: 'success' });
      } else if (alert.type === 'position' && !previous.snapshot?.alerts.some(hasSameId)) {
        showToast({ message: t('positionAlert.received', { name }) });
      }
    }

    return crew.crewStore.store.subscribe(({ snapshot }, previous) => {
      for (const alert of snapshot?.alerts ?? []) announceAlert(alert, previous);
    });
  }, [crew, showToast, t, userId]);
}

/** Stays mounted while signed in, so that an SOS covers whichever screen is open. */
export function CrewAlertHost() {
  const { crew, userId } = useAccountRuntime();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [alert] = listUnseenSos(useCrewState(), userId);

  function openCrew(): void {
    void crew.sync.refreshCrew();
    openTab('Crew');
  }

  useAlertToasts();
  useOpenedPush('crew', openCrew);
  useOpenedPush('crewAlert', openCrew);
  useOpenedPush('crewChat', (crewId) => navigation.navigate('CrewChat', { crewId }));

  return alert ? <IncomingSosAlert key={alert.id} alert={alert} onShowMap={openCrew} /> : null;
}
