import type { Mountain } from '@hiking/domain/catalog';
import { getLocalizedName } from '@hiking/domain/locale';
import type { HikeRecord } from '@hiking/domain/record';
import { formatSummitLabel } from '@hiking/domain/summit';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Card, Chip, Column, ProgressBar, Row, Text } from '../../../ui';
import { useTop100Count } from '../../missions/use-top100-count';
import { useHikes } from '../use-hikes';
import { SummitBadge } from './SummitBadge';
import { useRecordSummits } from './use-record-summits';

const TOP_100_COUNT = 100;

/** Counts the hikes up to and including `record`, so that an old summary keeps its own figures. */
function useSummitProgress(record: HikeRecord, summit: Mountain) {
  const earlierHikes = useHikes().filter((hike) => (hike.startedAt ?? 0) < (record.startedAt ?? 0));
  const summitIds = [...earlierHikes, record].flatMap((hike) => hike.summitIds);
  return {
    ascentCount: summitIds.filter((summitId) => summitId === summit.id).length,
    top100Count: useTop100Count(summitIds),
  };
}

function MainSummitCard({
  record,
  summit,
  onPress,
}: {
  record: HikeRecord;
  summit: Mountain;
  onPress: () => void;
}) {
  const { t } = useTranslation('records');
  const { formatElevation, language } = useFormatter();
  const { ascentCount, top100Count } = useSummitProgress(record, summit);
  const isTop100 = summit.tags.includes('top100');
  const ascentText =
    ascentCount === 1 ? t('summit.firstAscent') : t('summit.repeatAscent', { ascentCount });
  const progressText = isTop100 ? t('summit.top100', { top100Count }) : ascentText;

  return (
    <Card variant="brand" onPress={onPress}>
      <Row gap="lg">
        <SummitBadge size={68} />
        <Column flex={1} gap="sm">
          <Column gap="xxs">
            <Text variant="rowTitle" color="onBrand">
              {t('summit.title', { name: getLocalizedName(summit, language) })}
            </Text>
            <Text variant="label" color="onBrand">
              {formatElevation(summit.summitElevM)} · {progressText}
            </Text>
            {record.source === 'imported' && (
              <Text variant="caption" color="accent">
                {t('summit.imported')}
              </Text>
            )}
          </Column>
          {isTop100 && (
            <ProgressBar
              color="accent"
              label={progressText}
              fraction={top100Count / TOP_100_COUNT}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}

/** The badge of the best-known summit of a hike, then its other summits. */
export function SummitCard({ record }: { record: HikeRecord }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [mainSummit, ...otherSummits] = useRecordSummits(record);
  const openMountain = ({ id }: Mountain) =>
    navigation.navigate('MountainDetail', { mountainId: id });
  if (mainSummit === undefined) return null;

  return (
    <Column gap="xs">
      <MainSummitCard
        record={record}
        summit={mainSummit}
        onPress={() => openMountain(mainSummit)}
      />
      {otherSummits.length > 0 && (
        <Row canWrap gap="xs">
          {otherSummits.map((summit) => (
            <Chip
              key={summit.id}
              icon={Flag}
              label={formatSummitLabel(summit, formatter)}
              onPress={() => openMountain(summit)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
