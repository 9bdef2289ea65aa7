import type { MissionOverview } from '@hiking/api/missions';
import {
  COMPLETE_SECTION_SHARE,
  MIN_COUNTRY_DISTANCE_M,
  type MissionSeries,
} from '@hiking/domain/mission';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps, RootStackParamList } from '../../../navigation/routes';
import { useOpenTab } from '../../../navigation/use-open-tab';
import {
  Card,
  Column,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  SkeletonList,
  spacing,
  Text,
} from '../../../ui';
import { QueryFallback } from '../../catalog/QueryFallback';
import { MissionProgressBar } from '../MissionProgressBar';
import { isEarned, selectSeries } from '../series';
import { useMissionText } from '../use-mission-text';
import { useMissions } from '../use-missions';
import { DetailRow } from './DetailRow';
import { TierCard } from './TierCard';
import { useDetailItems } from './use-detail-items';

type MissionDetailProps = RootStackParamList['MissionDetail'] & { overview: MissionOverview };

function RuleNotice({ series }: { series: MissionSeries }) {
  const { t } = useTranslation('missions');
  const { formatDistance } = useFormatter();
  const message = t(`series.${series}.rule`, {
    summitRadius: formatDistance(SUMMIT_RADIUS_M),
    countryDistance: formatDistance(MIN_COUNTRY_DISTANCE_M),
    percent: COMPLETE_SECTION_SHARE * 100,
  });
  return <Notice icon={Info} tone="neutral" message={message} />;
}

function DetailHeader({ overview, series, tier }: MissionDetailProps) {
  const { t } = useTranslation('missions');
  const { formatGoal } = useMissionText();
  const [selectedTier, setSelectedTier] = useState(tier);
  const { tiers, currentMission, nextMission } = selectSeries(overview, series);
  const mission = tiers.find((candidate) => candidate.tier === selectedTier) ?? currentMission;

  return (
    <Column gap="md">
      <TierCard tiers={tiers} mission={mission} onSelectTier={setSelectedTier} />
      {isEarned(mission) && !isEarned(nextMission) && (
        <Card>
          <Column gap="sm">
            <Column>
              <Text variant="label" color="textSecondary">
                {t('nextGoal')}
              </Text>
              <Text variant="rowTitle">{formatGoal(nextMission)}</Text>
            </Column>
            <MissionProgressBar mission={nextMission} />
          </Column>
        </Card>
      )}
      <RuleNotice series={series} />
    </Column>
  );
}

function MissionDetail(props: MissionDetailProps) {
  const { overview, series } = props;
  const { t } = useTranslation('missions');
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  const { items, query } = useDetailItems(overview, series);

  function renderPlaceholder() {
    if (query?.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query?.isPending) return <SkeletonList />;
    if (selectSeries(overview, series).currentMission.value > 0) return null;
    return (
      <EmptyState
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => openTab('Map') }}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <DetailRow item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      ListHeaderComponent={<DetailHeader {...props} />}
      ListEmptyComponent={renderPlaceholder()}
    />
  );
}

export function MissionDetailScreen({ route: { params } }: RootScreenProps<'MissionDetail'>) {
  const { t } = useTranslation('missions');
  const { overview, query } = useMissions();
  const title = t(`series.${params.series}.title`);
  if (overview === null) return <QueryFallback title={title} query={query} />;

  return (
    <Screen title={title} isScrollable={false}>
      <MissionDetail {...params} overview={overview} />
    </Screen>
  );
}
