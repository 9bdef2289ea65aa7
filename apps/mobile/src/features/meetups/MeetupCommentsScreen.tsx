import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ThreadScreen } from '../messages';
import { useMeetup } from './queries';
import { useMeetupText } from './use-meetup-text';

export function MeetupCommentsScreen({ route }: RootScreenProps<'MeetupComments'>) {
  const { t } = useTranslation('meetups');
  const { formatTitle } = useMeetupText();
  const { meetupId } = route.params;
  const { meetup } = useMeetup(meetupId);

  return (
    <ThreadScreen
      threadId={meetupId}
      title={t('comments.title')}
      subtitle={meetup && formatTitle(meetup)}
      emptyMessage={t('comments.empty')}
    />
  );
}
