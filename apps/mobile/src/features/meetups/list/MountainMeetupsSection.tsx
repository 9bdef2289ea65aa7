import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ErrorNotice,
  ListRow,
  SectionHeader,
  SkeletonList,
  Text,
  useIsOnline,
} from '../../../ui';
import { useMeetupList } from '../queries';
import { useMeetupText } from '../use-meetup-text';
import { DateBadge } from './DateBadge';

const MAX_ROW_COUNT = 3;

/** The next meetups on a mountain. Offline, it is omitted unless it has loaded. */
export function MountainMeetupsSection({ mountainId }: { mountainId: string }) {
  const { t } = useTranslation(['meetups', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatAttendance, formatStart, formatTitle } = useMeetupText();
  const { meetups, query } = useMeetupList({ scope: 'upcoming', mountainId });
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Meetups', { mountainId }),
  };

  if (!isOnline && query.data === undefined) return null;
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('title')}
        action={meetups.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      {query.isPending && <SkeletonList rowCount={1} />}
      {query.isLoadingError && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && meetups.length === 0 && (
        <Text color="textSecondary">{t('mountain.empty')}</Text>
      )}
      <Column>
        {meetups.slice(0, MAX_ROW_COUNT).map((meetup) => (
          <ListRow
            key={meetup.id}
            leading={<DateBadge meetup={meetup} />}
            title={formatTitle(meetup)}
            subtitle={formatStart(meetup)}
            onPress={() => navigation.navigate('MeetupDetail', { meetupId: meetup.id })}
          >
            <Text variant="label" weight="medium">
              {formatAttendance(meetup)}
            </Text>
          </ListRow>
        ))}
      </Column>
      <Button
        icon={CalendarPlus}
        variant="secondary"
        label={t('mountain.create')}
        onPress={() => navigation.navigate('NewMeetup', { mountainId })}
      />
    </Column>
  );
}
