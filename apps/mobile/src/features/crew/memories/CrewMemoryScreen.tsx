import { leaveCrewEndpoint, type Crew } from '@hiking/api/crews';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  spacing,
  Tag,
  Text,
  useOverlays,
} from '../../../ui';
import { AlbumSection } from '../../albums/AlbumSection';
import { QueryFallback } from '../../catalog/QueryFallback';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useUnreadCount } from '../../messages';
import { SharedRecordsSection } from '../../shared-records/SharedRecordsSection';
import { CREW_LIST_QUERY_KEY, useCrew } from '../queries';
import { CrewPicture } from '../start/CrewSummaryRow';

const PICTURE_HEIGHT = 180;

function CrewOverview({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const { formatDistance, formatFullDate } = useFormatter();
  const { formatName } = useCatalogText();
  const { width } = useWindowDimensions();
  const { name, createdAt, members, ownerId, route } = crew;

  return (
    <Column gap="md">
      <CrewPicture crew={crew} width={width - 2 * spacing.lg} height={PICTURE_HEIGHT} />
      <Column>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text color="textSecondary">
          {joinDetails([formatFullDate(createdAt), t('memberCount', { count: members.length })])}
        </Text>
        {route && (
          <Text color="textSecondary">
            {joinDetails([formatName(route), formatDistance(route.distanceM)])}
          </Text>
        )}
      </Column>
      <Row gap="xs" canWrap>
        {members.map(({ userId, displayName }) => (
          <Tag key={userId} icon={userId === ownerId ? Crown : undefined} label={displayName} />
        ))}
      </Row>
    </Column>
  );
}

function ChatRow({ crewId }: { crewId: string }) {
  const { t } = useTranslation('crew');
  const navigation = useNavigation();
  const count = useUnreadCount(crewId);
  return (
    <ListGroup>
      <ListRow
        icon={MessageCircle}
        title={t('chat.title')}
        trailing={count > 0 && <Tag tone="accent" label={t('chat.unread', { count })} />}
        onPress={() => navigation.navigate('CrewChat', { crewId })}
      />
    </ListGroup>
  );
}

function LeaveEndedCrewButton({ crewId }: { crewId: string }) {
  const { t } = useTranslation('crew');
  const { api } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request(leaveCrewEndpoint, { params: { crewId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CREW_LIST_QUERY_KEY }),
    onError: showError,
  });

  async function leaveCrew(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('actions.leave.title'),
      message: t('memories.leaveMessage'),
      confirmLabel: t('actions.leave.label'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <IconButton
      icon={LogOut}
      label={t('actions.leave.label')}
      isLoading={isPending}
      onPress={leaveCrew}
    />
  );
}

/** What remains of a crew: its members, its chat and the photos and hikes that they shared. */
export function CrewMemoryScreen({ route }: RootScreenProps<'CrewMemory'>) {
  const { t } = useTranslation('crew');
  const { crewId } = route.params;
  const { crew, query } = useCrew(crewId);

  if (crew === undefined) return <QueryFallback query={query} title={t('memories.title')} />;
  return (
    <Screen
      title={t('memories.title')}
      actions={!crew.active && <LeaveEndedCrewButton crewId={crewId} />}
    >
      <CrewOverview crew={crew} />
      <ChatRow crewId={crewId} />
      <AlbumSection threadId={crewId} />
      <SharedRecordsSection threadId={crewId} />
    </Screen>
  );
}
