import type { MissionOverview } from '@hiking/api/missions';
import { MISSION_SERIES, type MissionSeries } from '@hiking/domain/mission';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  OfflineBanner,
  Screen,
  spacing,
  useIsOnline,
} from '../../../ui';
import { QueryFallback } from '../../catalog/QueryFallback';
import { RankingsRow } from '../../rankings/RankingsRow';
import { MissionBadge } from '../badges/MissionBadge';
import { MissionProgressBar } from '../MissionProgressBar';
import { selectSeries } from '../series';
import { useMissionText } from '../use-mission-text';
import { useMissions } from '../use-missions';
import { BadgeShelf } from './BadgeShelf';

function SeriesRow({ overview, series }: { overview: MissionOverview; series: MissionSeries }) {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const { formatGoal } = useMissionText();
  const { currentMission, nextMission } = selectSeries(overview, series);

  return (
    <ListRow
      title={t(`series.${series}.title`)}
      subtitle={formatGoal(nextMission)}
      leading={<MissionBadge mission={currentMission} size={72} />}
      onPress={() => navigation.navigate('MissionDetail', { series })}
    >
      <View style={styles.progress}>
        <MissionProgressBar mission={nextMission} />
      </View>
    </ListRow>
  );
}

export function MissionsScreen() {
  const { t } = useTranslation('missions');
  const isOnline = useIsOnline();
  const { overview, query, hasUnsentRecords } = useMissions();
  const pullRefresh = useMutation({ mutationFn: () => query.refetch() });
  if (overview === null) return <QueryFallback title={t('title')} query={query} />;

  return (
    <Screen
      title={t('title')}
      subtitle={query.isSuccess && overview.isUpdating ? t('updating') : undefined}
      refresh={{ isRefreshing: pullRefresh.isPending, onRefresh: pullRefresh.mutate }}
    >
      <OfflineBanner message={t('offline')} />
      {isOnline && query.error && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {isOnline && hasUnsentRecords && <Notice icon={CloudUpload} message={t('unsentRecords')} />}
      <BadgeShelf overview={overview} />
      <ListGroup>
        <RankingsRow refreshKey={query.dataUpdatedAt} />
      </ListGroup>
      <ListGroup>
        {MISSION_SERIES.map((series) => (
          <SeriesRow key={series} overview={overview} series={series} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } });
