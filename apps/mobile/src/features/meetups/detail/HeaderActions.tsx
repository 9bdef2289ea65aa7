import {
  cancelMeetupEndpoint,
  withdrawJoinRequestEndpoint,
  type Meetup,
} from '@hiking/api/meetups';
import { isActivePhase } from '@hiking/domain/meetup';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { IconButton, useOverlays, type SheetAction } from '../../../ui';
import { useModerationActions } from '../../moderation';
import { useMeetupMutation } from '../use-meetup-mutation';
import { useMeetupText } from '../use-meetup-text';
import { useScheduleSharing } from './use-schedule-sharing';

const DESTRUCTIVE_ACTIONS = {
  cancel: { endpoint: cancelMeetupEndpoint, icon: CalendarX },
  leave: { endpoint: withdrawJoinRequestEndpoint, icon: LogOut },
};

function useDestructiveAction(
  meetupId: string,
  name: keyof typeof DESTRUCTIVE_ACTIONS,
): SheetAction {
  const { t } = useTranslation('meetups');
  const { api } = useAccountRuntime();
  const { requestConfirmation } = useOverlays();
  const { endpoint, icon } = DESTRUCTIVE_ACTIONS[name];
  const { mutate } = useMeetupMutation(() => api.request(endpoint, { params: { meetupId } }));
  const label = t(`actions.${name}.label`);

  async function confirmAction(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`actions.${name}.title`),
      message: t(`actions.${name}.message`),
      cancelLabel: t(`actions.${name}.keep`),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { label, icon, isDestructive: true, onPress: confirmAction };
}

function useMenuActions({ id: meetupId, hostId, hostName, phase, role }: Meetup): SheetAction[] {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const listModerationActions = useModerationActions();
  const cancelAction = useDestructiveAction(meetupId, 'cancel');
  const leaveAction = useDestructiveAction(meetupId, 'leave');
  const editAction = {
    label: t('form.editTitle'),
    icon: Pencil,
    onPress: () => navigation.navigate('EditMeetup', { meetupId }),
  };

  if (hostId === null) return [];
  if (role === 'host') return isActivePhase(phase) ? [editAction, cancelAction] : [];
  const moderationActions = listModerationActions({
    contentType: 'meetup',
    contentId: meetupId,
    authorId: hostId,
    authorName: hostName,
  });
  return role === 'approved' && isActivePhase(phase)
    ? [leaveAction, ...moderationActions]
    : moderationActions;
}

export function HeaderActions({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const shareSchedule = useScheduleSharing(meetup);
  const actions = useMenuActions(meetup);
  const title = useMeetupText().formatTitle(meetup);

  return (
    <>
      {isActivePhase(meetup.phase) && (
        <IconButton
          variant="floating"
          icon={Share}
          label={t('actions.share')}
          onPress={shareSchedule}
        />
      )}
      {actions.length > 0 && (
        <IconButton
          variant="floating"
          icon={Ellipsis}
          label={t('actions.more')}
          onPress={() => showActionSheet({ title, actions })}
        />
      )}
    </>
  );
}
