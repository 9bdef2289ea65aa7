import type { Crew } from '@hiking/api/crews';
import { isStale } from '@hiking/domain/crew';
import type { LatLon } from '@hiking/domain/geo';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Column, Notice } from '../../../ui';
import { LocationNotice } from '../../permissions';
import { NotificationsOffNotice } from '../../push';
import { useCrewState, useServerTimeMs, useSharingProblem } from '../hooks';
import type { MemberView } from '../state/member-views';
import { listUnsentWithdrawals } from '../state/own-sos';
import { CrewHeading } from './CrewHeading';
import { MemberRow } from './MemberRow';
import { usePinInvitation } from './PinButton';
import { PositionAlertNotice } from './PositionAlertNotice';
import { StatusSummary } from './StatusSummary';

function SharingProblemNotice() {
  const { t } = useTranslation('crew');
  const problem = useSharingProblem();
  if (problem === null || problem === 'permissionDenied') {
    return <LocationNotice message={t('sharing.permissionDenied')} />;
  }
  return <Notice icon={LocateOff} tone="warning" message={t(`sharing.${problem}`)} />;
}

/** Names the flags that cannot be computed, which the status `ok` then does not rule out. */
function UnavailableFlagsNotice({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const navigation = useNavigation();
  const isLeader = useAccountRuntime().userId === crew.ownerId;
  const { route, positions } = useCrewState();
  const nowMs = useServerTimeMs();
  const leaderPosition = positions.find(({ userId }) => userId === crew.ownerId);

  if (crew.route === null) {
    const onPress = () => navigation.navigate('CrewRoute', { crewId: crew.id });
    const action = isLeader ? { label: t('route.set'), onPress } : undefined;
    return <Notice icon={Route} message={t('route.missing')} action={action} />;
  }
  if (route === null) return <Notice icon={Route} message={t('route.notDownloaded')} />;
  if (leaderPosition && !isStale(leaderPosition, nowMs)) return null;
  return <Notice icon={Route} message={t('route.noLeaderPosition')} />;
}

function InvitationNotice({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const { inviteHikers } = usePinInvitation(crew);
  const action = { label: t('pin.invite'), onPress: inviteHikers };
  return <Notice icon={UserPlus} tone="info" message={t('pin.alone')} action={action} />;
}

interface CrewSheetContentProps {
  crew: Crew;
  members: readonly MemberView[];
  onSelectMember: (userId: string) => void;
  onShowPosition: (position: LatLon) => void;
}

export function CrewSheetContent({
  crew,
  members,
  onSelectMember,
  onShowPosition,
}: CrewSheetContentProps) {
  const { t } = useTranslation('crew');
  const { ownFix } = useCrewState();
  const serverNowMs = useServerTimeMs();
  const isWithdrawing = useStore(
    useAccountRuntime().outbox.store,
    (state) => listUnsentWithdrawals(state).length > 0,
  );
  // Above the list, the notice would move the sender of an SOS out of view.
  const flagsNotice = <UnavailableFlagsNotice crew={crew} />;
  const hasSos = members.some(({ sos }) => sos);

  return (
    <Column gap="sm">
      <CrewHeading crew={crew} />
      <PositionAlertNotice onShowPosition={onShowPosition} />
      {isWithdrawing && (
        <Notice icon={CloudOff} tone="warning" message={t('sos.withdrawalNotSent')} />
      )}
      <SharingProblemNotice />
      <NotificationsOffNotice message={t('notificationsOff')} />
      {members.length === 1 && <InvitationNotice crew={crew} />}
      {!hasSos && flagsNotice}
      <StatusSummary members={members} />
      <Column>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            ownPosition={ownFix}
            serverNowMs={serverNowMs}
            onPress={() => onSelectMember(member.userId)}
          />
        ))}
      </Column>
      {hasSos && flagsNotice}
    </Column>
  );
}
