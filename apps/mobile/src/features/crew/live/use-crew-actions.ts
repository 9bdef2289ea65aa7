import {
  endCrewEndpoint,
  leaveCrewEndpoint,
  removeCrewMemberEndpoint,
  renewCrewPinEndpoint,
  setCrewLeaderEndpoint,
  type Crew,
  type CrewMember,
} from '@hiking/api/crews';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useOverlays } from '../../../ui';
import { listActiveSos } from '../state/crew-state';

type ActionName = 'end' | 'handOver' | 'leave' | 'leaveAsLeader' | 'remove' | 'renewPin';

/** The changes that need a confirmation and a connection. Each one reports its own failure. */
export function useCrewActions({ id: crewId, members, ownerId }: Crew) {
  const { t } = useTranslation('crew');
  const { api, crew, userId } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const params = { crewId };

  async function runAction(action: ActionName, name: string, request: () => Promise<void>) {
    const isDestructive = action !== 'handOver' && action !== 'renewPin';
    const hasSos = listActiveSos(crew.crewStore.store.getState()).length > 0;
    const message = t(`actions.${action}.message`, { name });
    const isConfirmed = await requestConfirmation({
      title: t(`actions.${action}.title`, { name }),
      message: isDestructive && hasSos ? `${t('actions.sosWarning')}\n\n${message}` : message,
      confirmLabel: t(`actions.${action}.label`),
      isDestructive,
    });
    if (!isConfirmed) return;
    await request().catch(showError);
    await crew.sync.refreshCrew();
  }

  /** Sharing stops first, so that it is off even when the request fails. */
  async function exitCrew(endpoint: typeof leaveCrewEndpoint | typeof endCrewEndpoint) {
    await crew.sharer.setConsent(false);
    await crew.sync.exitCrew(api.request(endpoint, { params }));
  }

  const successor = members.find((member) => member.userId !== userId);
  return {
    endCrew: () => runAction('end', '', () => exitCrew(endCrewEndpoint)),
    leaveCrew: () =>
      runAction(ownerId === userId ? 'leaveAsLeader' : 'leave', successor?.displayName ?? '', () =>
        exitCrew(leaveCrewEndpoint),
      ),
    renewPin: () => runAction('renewPin', '', () => api.request(renewCrewPinEndpoint, { params })),
    transferLeadership: ({ userId: memberId, displayName }: CrewMember) =>
      runAction('handOver', displayName, () =>
        api.request(setCrewLeaderEndpoint, { params, body: { memberId } }),
      ),
    removeMember: ({ userId: memberId, displayName }: CrewMember) =>
      runAction('remove', displayName, () =>
        api.request(removeCrewMemberEndpoint, { params: { crewId, memberId } }),
      ),
  };
}
