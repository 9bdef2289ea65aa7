import { getSeason } from '@hiking/terrain/season';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Column,
  EmptyState,
  ErrorNotice,
  HeroScreen,
  NoResultsIllustration,
  OfflineBanner,
  Row,
  Screen,
  Text,
  useIsOnline,
} from '../../../ui';
import { QueryFallback } from '../../catalog/QueryFallback';
import { MountainReliefImage } from '../../terrain/ReliefImage';
import { MeetupTags } from '../MeetupTags';
import { useMeetup } from '../queries';
import { useMeetupText } from '../use-meetup-text';
import { HeaderActions } from './HeaderActions';
import { selectMainAction } from './main-actions';
import { MeetupContent } from './MeetupContent';

export function MeetupDetailScreen({ navigation, route }: RootScreenProps<'MeetupDetail'>) {
  const { t } = useTranslation('meetups');
  const { formatTitle } = useMeetupText();
  const isOnline = useIsOnline();
  const { meetup, isUnavailable, query } = useMeetup(route.params.meetupId);

  if (isUnavailable) {
    return (
      <Screen>
        <EmptyState
          illustration={<NoResultsIllustration />}
          title={t('detail.unavailable.title')}
          message={t('detail.unavailable.message')}
          action={{
            label: t('detail.unavailable.action'),
            onPress: () => navigation.popTo('Meetups'),
          }}
        />
      </Screen>
    );
  }
  if (meetup === undefined) return <QueryFallback query={query} />;

  const { id, date, mountain } = meetup;
  const MainAction = selectMainAction(meetup);
  return (
    // A push can change the meetup of an open screen, whose state must not carry over.
    <HeroScreen
      key={id}
      title={formatTitle(meetup)}
      hero={
        <MountainReliefImage
          mountain={mountain}
          size="hero"
          season={getSeason(date, mountain.lat)}
        />
      }
      actions={<HeaderActions meetup={meetup} />}
      footer={MainAction && <MainAction meetup={meetup} />}
    >
      <Column gap="sm">
        <Row gap="xs" canWrap>
          <MeetupTags meetup={meetup} />
        </Row>
        <Text role="heading" variant="title">
          {formatTitle(meetup)}
        </Text>
      </Column>
      <OfflineBanner />
      {isOnline && query.error && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      <MeetupContent meetup={meetup} />
    </HeroScreen>
  );
}
