import type { CrewAlert } from '@hiking/domain/crew';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useOpenedPush } from '../push';
import { CrewBar } from './CrewBar';
import { useCrewState } from './hooks';
import { CREW_LIST_QUERY_KEY } from './queries';
import { IncomingSosAlert } from './sos/IncomingSosAlert';
import { findMemberName, listActiveSos, listUnseenSos } from './state/crew-state';
import type { CrewState } from './state/crew-store';

/** Announces another member's position alert, and the withdrawal of their SOS. */
function useAlertToasts(isCrewTabSelected: boolean): void {
  const { t } = useTranslation('crew');
  const { crew, userId } = useAccountRuntime();
  const { showToast } = useOverlays();
  const isMapVisible = useIsFocused() && isCrewTabSelected;

  useEffect(() => {
    function announceAlert(alert: CrewAlert, previous: CrewState): void {
      const name = findMemberName(previous, alert.fromUserId);
      if (name === undefined || alert.fromUserId === userId) return;
      const hasSameId = ({ id }: CrewAlert) => id === alert.id;
      if (alert.withdrawnAt !== null && listActiveSos(previous).some(hasSameId)) {
        showToast({ message: t('incoming.withdrawn', { name }), tone: 'success' });
      } else if (alert.type === 'position' && !previous.snapshot?.alerts.some(hasSameId)) {
        if (!isMapVisible) showToast({ message: t('positionAlert.received', { name }) });
      }
    }

    return crew.crewStore.store.subscribe(({ snapshot }, previous) => {
      for (const alert of snapshot?.alerts ?? []) announceAlert(alert, previous);
    });
  }, [crew, isMapVisible, showToast, t, userId]);
}

/** Stays mounted above the tab bar, so that an SOS covers whichever screen is open. */
export function CrewAlertHost({ isCrewTabSelected }: { isCrewTabSelected: boolean }) {
  const { crew, userId } = useAccountRuntime();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openTab = useOpenTab();
  const [alert, ...nextAlerts] = listUnseenSos(useCrewState(), userId);

  function openCrew(): void {
    void crew.sync.refreshCrew();
    void queryClient.invalidateQueries({ queryKey: CREW_LIST_QUERY_KEY });
    openTab('Crew');
  }

  useAlertToasts(isCrewTabSelected);
  useOpenedPush('crew', openCrew);
  useOpenedPush('crewAlert', openCrew);
  useOpenedPush('crewChat', (crewId) => navigation.navigate('CrewChat', { crewId }));

  return (
    <>
      {!isCrewTabSelected && <CrewBar />}
      {alert && (
        <IncomingSosAlert
          key={alert.id}
          alert={alert}
          nextAlerts={nextAlerts}
          onShowMap={openCrew}
        />
      )}
    </>
  );
}
