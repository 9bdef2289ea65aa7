import {
  isParticipantRole,
  sendJoinRequestEndpoint,
  startMeetupCrewEndpoint,
  withdrawJoinRequestEndpoint,
  type Meetup,
} from '@hiking/api/meetups';
import { isActivePhase } from '@hiking/domain/meetup';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation/use-open-tab';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, Text, useOverlays } from '../../../ui';
import { LocationNotice, usePermission } from '../../permissions';
import { getMeetupStatus } from '../MeetupTags';
import { useMeetupMutation } from '../use-meetup-mutation';
import { useScheduleSharing } from './use-schedule-sharing';

interface MainActionProps {
  meetup: Meetup;
}

function JoinButton({ meetup: { id: meetupId } }: MainActionProps) {
  const { t } = useTranslation('meetups');
  const { api } = useAccountRuntime();
  const { mutate, isPending } = useMeetupMutation(() =>
    api.request(sendJoinRequestEndpoint, { params: { meetupId } }),
  );
  return (
    <Button icon={UserPlus} label={t('actions.join')} isLoading={isPending} onPress={mutate} />
  );
}

function WithdrawButton({ meetup: { id: meetupId } }: MainActionProps) {
  const { t } = useTranslation('meetups');
  const { api } = useAccountRuntime();
  const { mutate, isPending } = useMeetupMutation(() =>
    api.request(withdrawJoinRequestEndpoint, { params: { meetupId } }),
  );
  return (
    <Button
      variant="secondary"
      label={t('actions.withdraw')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

function ShareButton({ meetup }: MainActionProps) {
  const { t } = useTranslation('meetups');
  const shareSchedule = useScheduleSharing(meetup);
  const hasRequests = meetup.requests.some(({ state }) => state === 'pending');
  return (
    <Button
      icon={CalendarPlus}
      variant={hasRequests ? 'secondary' : 'primary'}
      label={t('schedule.share')}
      onPress={shareSchedule}
    />
  );
}

function CrewButton({ meetup: { id: meetupId, crewId, participantCount } }: MainActionProps) {
  const { t } = useTranslation('meetups');
  const { api, crew } = useAccountRuntime();
  const { isGranted } = usePermission('location');
  const { showToast } = useOverlays();
  const openTab = useOpenTab();
  const { mutate, isPending } = useMeetupMutation(() =>
    api.request(startMeetupCrewEndpoint, { params: { meetupId } }),
  );

  function openCrew(): void {
    void crew.sync.refreshCrew();
    openTab('Crew');
  }

  function handleCrewStarted(): void {
    const count = participantCount - 1;
    if (count > 0) showToast({ message: t('actions.invited', { count }), tone: 'success' });
    openCrew();
  }

  if (crewId !== null)
    return <Button icon={UsersRound} label={t('actions.openCrew')} onPress={openCrew} />;
  return (
    <>
      {isGranted ? (
        <Text variant="label" color="textSecondary" align="center">
          {t('actions.startCrewHint')}
        </Text>
      ) : (
        <LocationNotice message={t('actions.locationRequired')} />
      )}
      <Button
        icon={UsersRound}
        label={t('actions.startCrew')}
        isDisabled={!isGranted}
        isLoading={isPending}
        onPress={() => mutate(undefined, { onSuccess: handleCrewStarted })}
      />
    </>
  );
}

/** Returns the content of the action bar, or null when the user has nothing to do. */
export function selectMainAction(meetup: Meetup): ComponentType<MainActionProps> | null {
  const { crewId, phase, role } = meetup;
  if (!isActivePhase(phase)) return null;
  if (crewId !== null || (role === 'host' && phase === 'today')) return CrewButton;
  if (isParticipantRole(role)) return ShareButton;
  if (role === 'pending') return WithdrawButton;
  return getMeetupStatus(meetup) === 'spots' ? JoinButton : null;
}
