import type { HikeRecord } from '@hiking/domain/record';
import { buildElevationProfile, buildSpeedRuns, toPolyline } from '@hiking/domain/track';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { toRouteRuns } from '../../recording/route-runs';
import type { TrackStore } from '../storage/track-store';
import { analyzeRecordTrack } from '../storage/track-summarizer';

export type RecordTrack = Awaited<ReturnType<typeof loadRecordTrack>>;

async function loadRecordTrack(trackStore: TrackStore, record: HikeRecord) {
  const { bounds, excludedParts, path } = await analyzeRecordTrack(
    await trackStore.loadTrack(record.id),
    record,
  );
  return {
    bounds,
    excludedParts,
    runs: toRouteRuns(buildSpeedRuns(path)),
    profile: buildElevationProfile(path),
    polyline: toPolyline(path),
  };
}

/** Loads what the screens draw of a record's track, and keeps it only while one of them is open. */
export function useRecordTrack(record: HikeRecord) {
  const { trackStore } = useAccountRuntime().records;
  return useQuery({
    queryKey: ['recordTrack', record.id, record.onFootRanges],
    queryFn: () => loadRecordTrack(trackStore, record),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
