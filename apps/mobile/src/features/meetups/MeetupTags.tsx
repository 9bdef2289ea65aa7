import type { Meetup } from '@hiking/api/meetups';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import Sun from 'lucide-react-native/icons/sun';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui';

const STATUS_APPEARANCES = {
  canceled: { icon: Ban, tone: 'danger' },
  past: { icon: Images, tone: 'neutral' },
  host: { icon: Crown, tone: 'success' },
  approved: { icon: Check, tone: 'success' },
  pending: { icon: Hourglass, tone: 'warning' },
  rejected: { icon: Ban, tone: 'neutral' },
  started: { icon: Footprints, tone: 'neutral' },
  full: { icon: UsersRound, tone: 'neutral' },
  spots: { icon: UserPlus, tone: 'neutral' },
} as const;

/** Returns the status with the highest priority for the user. `spots` means that they can ask to join. */
export function getMeetupStatus(meetup: Meetup): keyof typeof STATUS_APPEARANCES {
  const { phase, role, hasStarted, participantCount, capacity } = meetup;
  if (phase === 'canceled' || phase === 'past') return phase;
  if (role !== 'visitor') return role;
  if (hasStarted) return 'started';
  return participantCount >= capacity ? 'full' : 'spots';
}

/** Tags for a Row. */
export function MeetupTags({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const status = getMeetupStatus(meetup);
  const pendingCount = meetup.requests.filter(({ state }) => state === 'pending').length;

  return (
    <>
      {meetup.phase === 'today' && <Tag icon={Sun} tone="accent" label={t('status.today')} />}
      <Tag
        {...STATUS_APPEARANCES[status]}
        label={t(`status.${status}`, { count: meetup.capacity - meetup.participantCount })}
      />
      {status === 'host' && pendingCount > 0 && (
        <Tag icon={UserPlus} tone="warning" label={t('status.requests', { count: pendingCount })} />
      )}
    </>
  );
}
