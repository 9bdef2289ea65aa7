import type { Meetup, MeetupRequest } from '@hiking/api/meetups';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Row,
  SectionHeader,
  useHasLargeText,
} from '../../../ui';
import { useRequestDecision } from './use-request-decision';

function RequestRow({
  meetupId,
  request,
  isFull,
}: {
  meetupId: string;
  request: MeetupRequest;
  isFull: boolean;
}) {
  const { t } = useTranslation('meetups');
  const { displayName, userId } = request;
  const hasAvatar = !useHasLargeText();
  const { decideRequest, pendingDecision } = useRequestDecision(meetupId, userId);

  return (
    <View role="group" aria-label={displayName}>
      <ListRow
        title={displayName}
        leading={
          hasAvatar && (
            <Avatar name={displayName} backgroundColor="warningSurface" color="warning" />
          )
        }
        trailing={
          <Row gap="sm">
            <IconButton
              icon={X}
              variant="muted"
              label={t('requests.reject')}
              isLoading={pendingDecision === 'rejected'}
              isDisabled={pendingDecision !== null}
              onPress={() => decideRequest('rejected')}
            />
            <Button
              size="small"
              label={t('requests.approve')}
              isLoading={pendingDecision === 'approved'}
              isDisabled={isFull || pendingDecision !== null}
              onPress={() => decideRequest('approved')}
            />
          </Row>
        }
      />
    </View>
  );
}

/** Renders nothing without pending requests, which only the host receives. */
export function RequestsSection({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const requests = meetup.requests.filter(({ state }) => state === 'pending');
  const isFull = meetup.participantCount >= meetup.capacity;

  if (requests.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t('requests.title')} />
      {isFull && <Notice icon={UsersRound} tone="warning" message={t('requests.full')} />}
      <ListGroup>
        {requests.map((request) => (
          <RequestRow key={request.userId} meetupId={meetup.id} request={request} isFull={isFull} />
        ))}
      </ListGroup>
    </Column>
  );
}
