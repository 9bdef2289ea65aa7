import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  MAX_RELIEF_POSITION_COUNT,
  renderRouteReliefEndpoint,
  type RouteReliefFormat,
} from '@hiking/api/terrain';
import type { LatLon } from '@hiking/domain/geo';
import { simplifyRuns, type RouteRun } from '@hiking/terrain/route';
import type { Season } from '@hiking/terrain/season';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { getRouteReliefDirectory, replaceFile } from '../map/map-storage';
import { useStoredImage } from '../map/use-stored-image';

/** Covers the server's queue and about 250 kB on a weak signal. */
const REQUEST_TIMEOUT_MS = 60_000;

interface RouteReliefOptions {
  recordId: string;
  runs: readonly RouteRun[];
  summit?: LatLon;
  season: Season;
  format: RouteReliefFormat;
}

/** Queries the URI of the record's relief image, which is null where there is no elevation. */
export function useRouteRelief({ recordId, runs, summit, season, format }: RouteReliefOptions) {
  const services = useServices();
  const { api, userId } = useAccountRuntime();
  // A recalculated track has other runs, and so gets another file.
  const positionCount = runs.reduce((sum, run) => sum + run.positions.length, 0);
  const fileName = `${format}-${season}-${runs.length}-${positionCount}${summit ? '-summit' : ''}.jpg`;
  const path = `${getRouteReliefDirectory(services, userId)}/${recordId}/${fileName}`;

  return useStoredImage(path, async () => {
    if (positionCount === 0) return;
    const body = {
      season,
      format,
      summit: summit && { lat: summit.lat, lon: summit.lon },
      runs: simplifyRuns(runs, MAX_RELIEF_POSITION_COUNT),
    };
    const { jpegBase64 } = await api.request(
      renderRouteReliefEndpoint,
      { body },
      { timeoutMs: REQUEST_TIMEOUT_MS },
    );
    if (jpegBase64 === null) return;
    await replaceFile(services, path, fromBase64(jpegBase64));
  });
}
