import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { Button, Screen } from '../../../ui';
import { QueryFallback } from '../../catalog/QueryFallback';
import { useOpenDirections } from '../../mountain/points/poi-hooks';
import { useMeetup } from '../queries';
import { MeetingPointMap } from './MeetingPointMap';

export function MeetingPointScreen({ route }: RootScreenProps<'MeetingPoint'>) {
  const { t } = useTranslation('meetups');
  const openDirections = useOpenDirections();
  const { meetup, query } = useMeetup(route.params.meetupId);
  const title = t('detail.meetingPoint');

  if (meetup === undefined) return <QueryFallback query={query} title={title} />;
  const { meetingPoint, meetingPosition, mountain, trail } = meetup;
  return (
    <Screen
      title={title}
      subtitle={meetingPoint || undefined}
      isScrollable={false}
      footer={
        meetingPosition && (
          <Button
            icon={Navigation}
            label={t('detail.directions')}
            onPress={() => openDirections(meetingPosition, meetingPoint || title)}
          />
        )
      }
    >
      <MeetingPointMap mountain={mountain} trail={trail} position={meetingPosition} />
    </Screen>
  );
}
