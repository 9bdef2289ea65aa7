import {
  RANKING_METRICS,
  RANKING_PERIODS,
  type RankingMetric,
  type RankingPeriod,
} from '@hiking/domain/mission';
import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAppRuntime } from '../../runtime/runtime-context';
import {
  Chip,
  Column,
  EmptyState,
  ErrorNotice,
  ErrorState,
  IconButton,
  Screen,
  SegmentedControl,
  SkeletonList,
  SummitIllustration,
  Text,
  useOverlays,
} from '../../ui';
import { HorizontalList } from '../catalog/HorizontalList';
import { useBlockedUserIds } from '../moderation';
import { useSession } from '../session/use-session';
import { Leaderboard } from './Leaderboard';
import { OwnStanding } from './OwnStanding';
import { useRanking } from './use-ranking';

function OptOutButton() {
  const { t } = useTranslation(['rankings', 'common']);
  const { editProfile } = useAppRuntime().session;
  const { showActionSheet, showError } = useOverlays();
  if (!useSession()?.user.isRankingVisible) return null;

  const optOut = () => editProfile({ isRankingVisible: false }).catch(showError);
  return (
    <IconButton
      icon={Ellipsis}
      label={t('common:actions.more')}
      onPress={() =>
        showActionSheet({
          title: t('title'),
          actions: [{ label: t('optOut'), icon: EyeOff, onPress: optOut }],
        })
      }
    />
  );
}

function RankingContent({
  query,
  metric,
}: {
  query: ReturnType<typeof useRanking>;
  metric: RankingMetric;
}) {
  const { t } = useTranslation('rankings');
  const openTab = useOpenTab();
  const blockedUserIds = useBlockedUserIds();
  const { data: ranking, error, refetch } = query;
  if (!ranking)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={6} />;

  // The server applies a block only once the outbox has sent it.
  const entries = ranking.entries.filter(({ userId }) => !blockedUserIds.has(userId));
  return (
    <>
      {error && <ErrorNotice error={error} onRetry={refetch} />}
      {entries.length > 0 ? (
        <Leaderboard entries={entries} metric={metric} />
      ) : (
        <EmptyState
          illustration={<SummitIllustration />}
          title={t('empty.title')}
          action={{
            label: t('empty.action'),
            variant: 'secondary',
            onPress: () => openTab('Hike'),
          }}
        />
      )}
      <Text variant="label" color="textSecondary" align="center">
        {t('rule')}
      </Text>
    </>
  );
}

export function RankingsScreen() {
  const { t } = useTranslation('rankings');
  const [period, setPeriod] = useState<RankingPeriod>('thisMonth');
  const [metric, setMetric] = useState<RankingMetric>('distance');
  const query = useRanking(period, metric);
  const pullRefresh = useMutation({ mutationFn: () => query.refetch() });

  return (
    <Screen
      title={t('title')}
      actions={<OptOutButton />}
      refresh={{ isRefreshing: pullRefresh.isPending, onRefresh: pullRefresh.mutate }}
      footer={query.data && <OwnStanding ranking={query.data} metric={metric} />}
    >
      <Column gap="xs">
        <SegmentedControl
          label={t('period')}
          options={RANKING_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        <HorizontalList>
          {RANKING_METRICS.map((value) => (
            <Chip
              key={value}
              label={t(`metrics.${value}`)}
              isSelected={value === metric}
              onPress={() => setMetric(value)}
            />
          ))}
        </HorizontalList>
      </Column>
      <RankingContent query={query} metric={metric} />
    </Screen>
  );
}
