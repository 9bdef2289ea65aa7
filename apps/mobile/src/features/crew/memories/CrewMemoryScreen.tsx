import type { Crew, CrewSummary } from '@hiking/api/crews';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Column,
  HeroScreen,
  OfflineBanner,
  RidgeIllustration,
  Row,
  SectionHeader,
  Tag,
  Text,
} from '../../../ui';
import { AlbumSection } from '../../albums/AlbumSection';
import { QueryFallback } from '../../catalog/QueryFallback';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { ThreadLink } from '../../messages';
import { MemoryCard } from '../../shared-records/MemoryCard';
import { useOutlineRuns } from '../../shared-records/OutlineThumbnail';
import { SharedRecordsSection } from '../../shared-records/SharedRecordsSection';
import { RouteReliefImage } from '../../terrain/ReliefImage';
import { useCrew } from '../queries';
import { LeaveEndedCrewButton } from './LeaveEndedCrewButton';

const HERO_FRACTION_OF_WINDOW = 0.3;
const NO_OUTLINE: readonly number[] = [];

function CrewHero({ summary: { id, createdAt, route } }: { summary: CrewSummary }) {
  const runs = useOutlineRuns(route?.outline ?? NO_OUTLINE);
  if (route === null) return <RidgeIllustration seed={id} season="summer" />;
  return <RouteReliefImage recordId={`${id}-${route.version}`} runs={runs} startedAt={createdAt} />;
}

function MembersSection({ crew: { members, ownerId } }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  return (
    <Column gap="sm">
      <SectionHeader title={t('memories.members')} />
      <Row gap="xs" canWrap>
        {members.map(({ userId, displayName }) => (
          <Tag key={userId} icon={userId === ownerId ? Crown : undefined} label={displayName} />
        ))}
      </Row>
    </Column>
  );
}

/** The chat, album, shared hikes and members of an active or ended crew. */
export function CrewMemoryScreen({ navigation, route: { params } }: RootScreenProps<'CrewMemory'>) {
  const { t } = useTranslation('crew');
  const { formatDistance, formatFullDate } = useFormatter();
  const { formatName } = useCatalogText();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_FRACTION_OF_WINDOW);
  const { crew, summary, query } = useCrew(params.crewId);

  if (summary === undefined) return <QueryFallback query={query} title={t('memories.title')} />;
  const { id, name, createdAt, memberCount, route } = summary;
  return (
    <HeroScreen
      title={name}
      hero={<CrewHero summary={summary} />}
      heroHeight={heroHeight}
      actions={!crew?.active && <LeaveEndedCrewButton crewId={id} />}
    >
      <Column>
        <Text role="heading" variant="title">
          {name}
        </Text>
        {route && (
          <Text color="textSecondary">
            {joinDetails([formatName(route), formatDistance(route.distanceM)])}
          </Text>
        )}
      </Column>
      <OfflineBanner />
      <MemoryCard
        threadId={id}
        dateText={formatFullDate(createdAt)}
        title={t('memories.cardTitle')}
        hikerCount={memberCount}
      />
      <ThreadLink
        threadId={id}
        title={t('chat.title')}
        onPress={() => navigation.navigate('CrewChat', params)}
      />
      <AlbumSection threadId={id} />
      <SharedRecordsSection threadId={id} />
      {crew && <MembersSection crew={crew} />}
    </HeroScreen>
  );
}
