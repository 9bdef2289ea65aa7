import { useNavigation } from '@react-navigation/native';
import { useOpenedPush } from '../push';

/** Opens the screen that a tapped push refers to. */
export function MeetupPushHandler() {
  const navigation = useNavigation();
  useOpenedPush('meetup', (meetupId) => navigation.navigate('MeetupDetail', { meetupId }));
  useOpenedPush('meetupComments', (meetupId) =>
    navigation.navigate('MeetupComments', { meetupId }),
  );
  return null;
}
