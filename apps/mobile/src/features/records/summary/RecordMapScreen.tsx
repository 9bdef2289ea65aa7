import type { Bounds, LatLon } from '@hiking/domain/geo';
import { getLocalizedName } from '@hiking/domain/locale';
import { isRoute, type HikeRecord } from '@hiking/domain/record';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  createThemedStyles,
  ErrorState,
  FloatingHeader,
  IconButton,
  radii,
  Row,
  Screen,
  sizes,
  SkeletonList,
  spacing,
  Text,
  useHasLargeText,
} from '../../../ui';
import { ElevationChart } from '../../../ui/chart/ElevationChart';
import { TopoMap, type TopoMapHandle } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { SpeedLegend } from '../../recording/hike/SpeedLegend';
import { MainFigures } from './RecordFigures';
import { RecordLoader } from './RecordLoader';
import { useRecordSummits } from './use-record-summits';
import { useRecordTrack, type RecordTrack } from './use-record-track';

function useTrackArtwork(record: HikeRecord, { runs }: RecordTrack, cursor: LatLon | undefined) {
  const artwork = useMapArtwork();
  const { language } = useFormatter();
  const summits = useRecordSummits(record);
  const polylines = useMemo(
    () => artwork.createRoutePolylines(record.id, runs),
    [artwork, record.id, runs],
  );
  const start = runs[0]?.positions[0];
  const end = runs.at(-1)?.positions.at(-1);
  const markers = [
    end && artwork.createEndMarker(end),
    start && artwork.createStartMarker(start),
    cursor && artwork.createChartDotMarker(cursor),
    ...summits.map((summit) =>
      artwork.createPeakMarker({
        id: summit.id,
        position: summit,
        name: getLocalizedName(summit.summitName ?? summit, language),
        elevationM: summit.summitElevM,
      }),
    ),
  ].filter((marker) => marker !== undefined);
  return { polylines, markers };
}

function TrackMap({
  record,
  track,
  bounds,
}: {
  record: HikeRecord;
  track: RecordTrack;
  bounds: Bounds;
}) {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const mapRef = useRef<TopoMapHandle>(null);
  const [cursor, setCursor] = useState<LatLon>();
  const artwork = useTrackArtwork(record, track, cursor);
  const moveCursor = (distanceM: number) =>
    setCursor(track.profile.find((point) => point.distanceM >= distanceM) ?? track.profile.at(-1));

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <TopoMap
          ref={mapRef}
          initialView={bounds}
          padding={{ top: insets.top + sizes.header, bottom: radii.sheet }}
          {...artwork}
        />
      </View>
      <FloatingHeader
        actions={
          <IconButton
            variant="floating"
            icon={Scan}
            label={t('map.fitTrack')}
            onPress={() => mapRef.current?.fitBounds(bounds)}
          />
        }
      >
        <Row justify="center">{!isRoute(record) && <SpeedLegend />}</Row>
      </FloatingHeader>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {record.title}
        </Text>
        {!hasLargeText && <MainFigures record={record} />}
        <ElevationChart
          profile={track.profile}
          color={isRoute(record) ? 'route' : 'primary'}
          onCursorChange={moveCursor}
        />
      </View>
    </View>
  );
}

function RecordMap({ record }: { record: HikeRecord }) {
  const { data: track, error, refetch } = useRecordTrack(record);
  if (track?.bounds) return <TrackMap record={record} track={track} bounds={track.bounds} />;
  return (
    <Screen title={record.title}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}

export function RecordMapScreen({ route }: RootScreenProps<'RecordMap'>) {
  return <RecordLoader recordId={route.params.recordId} Content={RecordMap} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
}));
