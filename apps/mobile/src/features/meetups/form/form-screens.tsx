import type { RootScreenProps } from '../../../navigation/routes';
import { useMountain } from '../../catalog/hooks';
import { QueryFallback } from '../../catalog/QueryFallback';
import { useMeetup } from '../queries';
import { MeetupForm } from './MeetupForm';

export function NewMeetupScreen({ navigation, route }: RootScreenProps<'NewMeetup'>) {
  const mountain = useMountain(route.params.mountainId ?? '');
  return (
    <MeetupForm
      initialMountain={mountain}
      onSaved={({ id }) => navigation.replace('MeetupDetail', { meetupId: id })}
    />
  );
}

export function EditMeetupScreen({ navigation, route }: RootScreenProps<'EditMeetup'>) {
  const { meetup, query } = useMeetup(route.params.meetupId);
  if (meetup === undefined) return <QueryFallback query={query} />;
  return <MeetupForm meetup={meetup} onSaved={() => navigation.goBack()} />;
}
