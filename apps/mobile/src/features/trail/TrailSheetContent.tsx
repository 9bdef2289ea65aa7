import type { Trail, TrailDetail } from '@hiking/domain/catalog';
import { estimateTotalDurationMin, needsReturnLeg } from '@hiking/domain/suggestion';
import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Chip, Column, ListRow, Notice, Row, SectionHeader, Stat, StatRow, Text } from '../../ui';
import type { ElevationSample } from '../../ui/chart/chart-model';
import { ElevationChart } from '../../ui/chart/ElevationChart';
import { DifficultyTag } from '../catalog/CatalogTags';
import { HorizontalList } from '../catalog/HorizontalList';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { useGpxExport } from '../gpx/use-gpx-export';
import { POI_ICONS } from '../map/poi-icons';
import { useDescribePoi, useFormatPoiName } from '../mountain/points/poi-hooks';
import { StartByNotice } from '../weather/StartByNotice';
import type { MeasuredPoi } from './trail-points';

interface TrailSheetContentProps {
  detail: TrailDetail;
  profile: readonly ElevationSample[];
  accessPoints: readonly MeasuredPoi[];
  waysidePoints: readonly MeasuredPoi[];
  onCursorChange: (distanceM: number) => void;
}

/** Memoized, because its parent renders for each movement of the chart's cursor. */
export const TrailSheetContent = memo(function TrailSheetContent(props: TrailSheetContentProps) {
  const { trail, mountain } = props.detail;
  const { t } = useTranslation('trail');
  const { formatDuration } = useFormatter();
  const { formatName, formatRouteType } = useCatalogText();
  const totalDurationMin = estimateTotalDurationMin(trail);
  const hasElevation = trail.elevGainM !== null;

  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" variant="heading" style={styles.title}>
          {formatName(trail)}
        </Text>
        <Row gap="sm">
          <DifficultyTag trail={trail} />
          <Column flex={1}>
            <Text variant="label" color="textSecondary">
              {joinDetails([formatName(mountain), formatRouteType(trail)])}
            </Text>
          </Column>
        </Row>
      </Column>
      <TrailStats trail={trail} />
      {hasElevation ? (
        <>
          <ElevationChart profile={props.profile} onCursorChange={props.onCursorChange} />
          <StartByNotice position={trail.trailhead} durationMin={totalDurationMin} />
        </>
      ) : (
        <Notice icon={Info} tone="warning" message={t('noElevation')} />
      )}
      <TrailChips detail={props.detail} accessPoints={props.accessPoints} />
      {hasElevation && needsReturnLeg(trail) && (
        <Notice
          icon={Repeat}
          message={t('returnLeg', { duration: formatDuration(totalDurationMin * 60) })}
        />
      )}
      <WaysidePoints points={props.waysidePoints} />
      <Text variant="label" color="textSecondary">
        {t(`sources.${trail.source}`)}
      </Text>
    </Column>
  );
});

function TrailStats({ trail }: { trail: Trail }) {
  const { t } = useTranslation('catalog');
  const { formatDistance, formatElevation } = useFormatter();
  const { formatTrailDuration } = useCatalogText();
  const { distanceM, elevGainM } = trail;

  return (
    <StatRow>
      <Stat label={t('figures.distance')} value={formatDistance(distanceM)} />
      <Stat
        label={t(elevGainM === null ? 'figures.flatDuration' : 'figures.duration')}
        value={formatTrailDuration(trail)}
      />
      <Stat
        label={t('figures.gain')}
        value={elevGainM === null ? t('unknown') : formatElevation(elevGainM)}
      />
    </StatRow>
  );
}

function TrailChips({
  detail: { trail, mountain },
  accessPoints,
}: Pick<TrailSheetContentProps, 'detail' | 'accessPoints'>) {
  const { t } = useTranslation(['trail', 'mountain']);
  const { formatDistance } = useFormatter();
  const { formatName } = useCatalogText();
  const describePoi = useDescribePoi();
  const { exportTrail } = useGpxExport();
  const name = `${formatName(mountain)} - ${formatName(trail)}`;

  return (
    <HorizontalList>
      <Chip
        icon={FileDown}
        label={t('exportGpx')}
        onPress={() => exportTrail({ name, polyline: trail.polyline })}
      />
      {accessPoints.map(({ poi, distanceM }) => (
        <Chip
          key={poi.id}
          icon={POI_ICONS[poi.type]}
          label={`${t(`mountain:points.types.${poi.type}`)} ${formatDistance(distanceM)}`}
          onPress={() => describePoi(poi)}
        />
      ))}
    </HorizontalList>
  );
}

function WaysidePoints({ points }: { points: readonly MeasuredPoi[] }) {
  const { t } = useTranslation('trail');
  const { formatDistance } = useFormatter();
  const formatPoiName = useFormatPoiName();

  if (points.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={t('alongTheWay')} />
      {points.map(({ poi, distanceM }) => (
        <ListRow
          key={poi.id}
          icon={POI_ICONS[poi.type]}
          title={formatPoiName(poi)}
          subtitle={t('fromStart', { distance: formatDistance(distanceM) })}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 23, lineHeight: 30 },
});
