import type { CrewSummary } from '@hiking/api/crews';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  Button,
  Column,
  ErrorNotice,
  MenuButton,
  Notice,
  OfflineBanner,
  Row,
  Screen,
  SectionHeader,
  SkeletonList,
  useIsOnline,
} from '../../../ui';
import { LocationExplainer, usePermission } from '../../permissions';
import { useCrewState, useForegroundFixes, useOwnSos } from '../hooks';
import { useCrewList } from '../queries';
import { OwnSosActions, OwnSosDetails } from '../sos/OwnSosDetails';
import { CrewIntroduction } from './CrewIntroduction';
import { CrewSummaryRow } from './CrewSummaryRow';
import { InvitationCard } from './InvitationCard';

function StartButtons({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation('crew');
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <Button
        flex={1}
        variant="secondary"
        label={t('start.join')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('JoinCrew')}
      />
      <Button
        flex={1}
        label={t('start.create')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('CreateCrew')}
      />
    </Row>
  );
}

function DepartureNotice({ endedCrews }: { endedCrews: readonly CrewSummary[] }) {
  const { t } = useTranslation('crew');
  const { crewStore } = useAccountRuntime().crew;
  const { departure } = useCrewState();

  if (departure === null) return null;
  // The list omits a crew from which the user was removed.
  const hasEnded = endedCrews.some(({ id }) => id === departure.crewId);
  return (
    <Notice
      icon={Info}
      tone="info"
      title={t(hasEnded ? 'departure.endedTitle' : 'departure.title', departure)}
      message={t(hasEnded ? 'departure.endedMessage' : 'departure.message')}
      onDismiss={() => crewStore.updateState({ departure: null })}
    />
  );
}

function EndedCrewList({ crews }: { crews: readonly CrewSummary[] }) {
  const { t } = useTranslation('crew');
  const navigation = useNavigation();

  if (crews.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={t('memories.title')} />
      {crews.map((crew) => (
        <CrewSummaryRow
          key={crew.id}
          crew={crew}
          onPress={() => navigation.navigate('CrewMemory', { crewId: crew.id })}
        />
      ))}
    </Column>
  );
}

/** The Crew tab of a user who has no active crew. */
export function CrewStartView() {
  const { t } = useTranslation(['common', 'crew']);
  const { isGranted } = usePermission('location');
  const isOnline = useIsOnline();
  const { data, error, refetch } = useCrewList();
  const isPending = !data && !error;
  const { invitingCrews = [], endedCrews = [] } = data ?? {};
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sos = useOwnSos();
  const screenProps = { title: t('navigation.crew'), leading: <MenuButton /> };

  useForegroundFixes(sos !== null);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function refreshList(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  if (sos !== null) {
    return (
      <Screen {...screenProps} footer={<OwnSosActions sos={sos} />}>
        <OwnSosDetails sos={sos} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      refresh={{ isRefreshing, onRefresh: refreshList }}
      footer={<StartButtons isDisabled={!isGranted} />}
    >
      <DepartureNotice endedCrews={endedCrews} />
      <OfflineBanner message={t('crew:start.offline')} />
      {isOnline && error && <ErrorNotice error={error} onRetry={refetch} />}
      {invitingCrews.map((crew) => (
        <InvitationCard key={crew.id} crew={crew} />
      ))}
      <LocationExplainer message={t('crew:start.locationRequired')} />
      <EndedCrewList crews={endedCrews} />
      {isGranted && <CrewIntroduction isDetailed={!isPending && endedCrews.length === 0} />}
      {isPending && <SkeletonList rowCount={2} />}
    </Screen>
  );
}
