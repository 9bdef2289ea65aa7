import { isParticipantRole, type Meetup } from '@hiking/api/meetups';
import { isActivePhase } from '@hiking/domain/meetup';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Column, Notice, SectionHeader, Text } from '../../../ui';
import { AlbumSection } from '../../albums/AlbumSection';
import { TrailRow } from '../../catalog/TrailRow';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { ThreadLink } from '../../messages';
import { NotificationsOffNotice } from '../../push';
import { MemoryCard } from '../../shared-records/MemoryCard';
import { SharedRecordsSection } from '../../shared-records/SharedRecordsSection';
import { getMeetupStatus } from '../MeetupTags';
import { useMeetupText } from '../use-meetup-text';
import { HikersSection } from './HikersSection';
import { PlanCard } from './PlanCard';
import { RequestsSection } from './RequestsSection';

function StatusNotice({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  switch (getMeetupStatus(meetup)) {
    case 'canceled':
      return <Notice icon={Ban} tone="danger" message={t('detail.notices.canceled')} />;
    case 'rejected':
      return <Notice icon={Ban} message={t('detail.notices.rejected')} />;
    case 'pending':
      return <Notice icon={Hourglass} tone="info" message={t('detail.notices.pending')} />;
    default:
      return null;
  }
}

function CommentsRow({ meetupId }: { meetupId: string }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  return (
    <ThreadLink
      threadId={meetupId}
      title={t('comments.title')}
      subtitle={t('comments.subtitle')}
      onPress={() => navigation.navigate('MeetupComments', { meetupId })}
    />
  );
}

function HikeDescription({ meetup: { description, trail } }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  if (description === '' && trail === null) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t('detail.about')} />
      {description !== '' && <Text selectable>{description}</Text>}
      {trail && <TrailRow trail={trail} />}
    </Column>
  );
}

function MeetupPlan({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const { id, hasStarted, phase, role } = meetup;
  const isActive = isActivePhase(phase);
  const isParticipant = isParticipantRole(role);

  return (
    <>
      <StatusNotice meetup={meetup} />
      {isActive && (isParticipant || role === 'pending') && (
        <NotificationsOffNotice message={t('detail.notificationsOff')} />
      )}
      {isActive && <RequestsSection meetup={meetup} />}
      <PlanCard meetup={meetup} />
      {isParticipant && <CommentsRow meetupId={id} />}
      <HikeDescription meetup={meetup} />
      <HikersSection meetup={meetup} />
      {isParticipant && <AlbumSection threadId={id} />}
      {isParticipant && hasStarted && <SharedRecordsSection threadId={id} />}
      {!isParticipant && isActive && role !== 'rejected' && (
        <Notice icon={Lock} message={t('detail.locked')} />
      )}
    </>
  );
}

function MeetupMemory({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const { formatName } = useCatalogText();
  const { formatStart } = useMeetupText();

  return (
    <>
      <MemoryCard
        threadId={meetup.id}
        dateText={formatStart(meetup)}
        title={t('memoryTitle', { mountain: formatName(meetup.mountain) })}
        hikerCount={meetup.participantCount}
      />
      <AlbumSection threadId={meetup.id} />
      <SharedRecordsSection threadId={meetup.id} />
      <CommentsRow meetupId={meetup.id} />
      <HikersSection meetup={meetup} />
      <HikeDescription meetup={meetup} />
    </>
  );
}

/** After the day, participants see the photos and hikes first instead of the plan. */
export function MeetupContent({ meetup }: { meetup: Meetup }) {
  const isMemory = meetup.phase === 'past' && isParticipantRole(meetup.role);
  return isMemory ? <MeetupMemory meetup={meetup} /> : <MeetupPlan meetup={meetup} />;
}
