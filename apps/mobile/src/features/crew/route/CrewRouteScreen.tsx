import { setCrewRouteEndpoint, type RouteSource } from '@hiking/api/crews';
import { simplifyCrewRoute } from '@hiking/domain/crew';
import type { HikeRecord } from '@hiking/domain/record';
import { toPolyline } from '@hiking/domain/track';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, Screen, SegmentedControl, useOverlays } from '../../../ui';
import { usePickGpxFiles } from '../../gpx/use-gpx-import';
import type { TrackStore } from '../../records/storage/track-store';
import { analyzeRecordTrack } from '../../records/storage/track-summarizer';
import { RecordPicker } from '../../shared-records/RecordPicker';
import { useCrew } from '../queries';
import { TrailPicker } from './TrailPicker';

async function loadTrackSource(trackStore: TrackStore, record: HikeRecord): Promise<RouteSource> {
  const { path } = await analyzeRecordTrack(await trackStore.loadTrack(record.id), record);
  return { type: 'track', name: record.title, polyline: simplifyCrewRoute(toPolyline(path)) };
}

/** The leader chooses a catalog trail, or one of their own hikes and imported GPX routes. */
export function CrewRouteScreen({ navigation, route: { params } }: RootScreenProps<'CrewRoute'>) {
  const { t } = useTranslation(['crew', 'records']);
  const { api, crew, records } = useAccountRuntime();
  const { showError } = useOverlays();
  const pickGpxFiles = usePickGpxFiles();
  const hasRoute = Boolean(useCrew(params.crewId).crew?.route);
  const [sourceType, setSourceType] = useState<RouteSource['type']>('trail');
  const { mutate, isPending } = useMutation({
    async mutationFn(source: RouteSource | Promise<RouteSource> | null) {
      await api.request(setCrewRouteEndpoint, { params, body: { source: await source } });
      await crew.sync.refreshCrew();
    },
    onError: showError,
  });
  const saveRoute: typeof mutate = (source) =>
    mutate(source, { onSuccess: () => navigation.goBack() });

  return (
    <Screen
      title={t('route.title')}
      footer={
        (hasRoute || isPending) && (
          <Button
            variant="secondary"
            label={t(isPending ? 'route.saving' : 'route.clear')}
            isLoading={isPending}
            onPress={() => saveRoute(null)}
          />
        )
      }
    >
      <SegmentedControl
        label={t('route.title')}
        options={[
          { value: 'trail', label: t('route.trails') },
          { value: 'track', label: t('route.records') },
        ]}
        value={sourceType}
        onChange={setSourceType}
      />
      {sourceType === 'trail' ? (
        <TrailPicker onSelect={(trailId) => saveRoute({ type: 'trail', trailId })} />
      ) : (
        <RecordPicker
          isEligible={(record) => record.distanceM > 0}
          emptyTitle={t('route.noRecords')}
          emptyMessage={t('route.noRecordsMessage')}
          emptyAction={{
            label: t('records:actions.import'),
            icon: FileDown,
            onPress: pickGpxFiles,
          }}
          onSelect={(record) => saveRoute(loadTrackSource(records.trackStore, record))}
        />
      )}
    </Screen>
  );
}
