import { isParticipantRole, type Meetup, type MeetupRequest } from '@hiking/api/meetups';
import { isActivePhase } from '@hiking/domain/meetup';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
  Tag,
  useOverlays,
} from '../../../ui';
import { useMeetupText } from '../use-meetup-text';
import { useRequestDecision } from './use-request-decision';

/** Lets the host reverse a decision. */
function HikerMenuButton({ meetupId, request }: { meetupId: string; request: MeetupRequest }) {
  const { t } = useTranslation('meetups');
  const { requestConfirmation, showActionSheet } = useOverlays();
  const { displayName: name, state, userId } = request;
  const { decideRequest, pendingDecision } = useRequestDecision(meetupId, userId);

  async function removeHiker(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('requests.removal.title', { name }),
      message: t('requests.removal.message'),
      confirmLabel: t('requests.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) decideRequest('rejected');
  }

  const action =
    state === 'approved'
      ? { label: t('requests.remove'), icon: UserMinus, isDestructive: true, onPress: removeHiker }
      : { label: t('requests.approve'), icon: Check, onPress: () => decideRequest('approved') };
  return (
    <IconButton
      icon={Ellipsis}
      color="textSecondary"
      label={t('detail.hikerOptions', { name })}
      isLoading={pendingDecision !== null}
      onPress={() => showActionSheet({ title: name, actions: [action] })}
    />
  );
}

export function HikersSection({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const { formatAttendance, formatHost } = useMeetupText();
  const { id, participantCount, phase, requests, role } = meetup;
  const canManage = role === 'host' && isActivePhase(phase);
  const listedRequests = [
    ...requests.filter(({ state }) => state === 'approved'),
    ...requests.filter(({ state }) => state === 'rejected' && canManage),
  ];

  return (
    <Column gap="sm">
      <SectionHeader title={t('detail.hikers')} detail={formatAttendance(meetup)} />
      <ListGroup>
        <ListRow
          title={formatHost(meetup)}
          leading={<Avatar name={formatHost(meetup)} />}
          trailing={<Tag icon={Crown} label={t('detail.host')} />}
        />
        {listedRequests.map((request) => (
          <ListRow
            key={request.userId}
            title={request.displayName}
            subtitle={request.state === 'rejected' ? t('status.rejected') : undefined}
            leading={
              <Avatar name={request.displayName} backgroundColor="surfaceMuted" color="text" />
            }
            trailing={canManage && <HikerMenuButton meetupId={id} request={request} />}
          />
        ))}
        {!isParticipantRole(role) && participantCount > 1 && (
          <ListRow
            title={t('detail.otherHikers', { count: participantCount - 1 })}
            leading={<Avatar name="+" backgroundColor="surfaceMuted" color="text" />}
          />
        )}
      </ListGroup>
    </Column>
  );
}
