import { NetworkError } from '@hiking/api/errors';
import { getTrailTextureEndpoint } from '@hiking/api/trail-textures';
import { buildPath } from '@hiking/api/url';
import type { TrailDetail } from '@hiking/domain/catalog';
import { getBoundsAround } from '@hiking/domain/geo';
import { SECOND_MS } from '@hiking/domain/time';
import {
  buildApproximateGrids,
  getAreaKey,
  loadAreaGrids,
  PHONE_DETAIL,
  planFlightArea,
  toSceneSource,
} from '@hiking/terrain/flight';
import type { SceneSource } from '@hiking/terrain/scene';
import { getSeason } from '@hiking/terrain/season';
import type { Services } from '../../../platform/services';
import { loadElevationGrid } from '../../terrain/elevation-source';
import { runInSlices } from '../../terrain/run-in-slices';
import { fetchTerrainBytes } from '../../terrain/terrain-requests';

/** After this long, the phone shades the terrain itself, in less detail. */
const TEXTURE_TIMEOUT_MS = 20 * SECOND_MS;

export interface TerrainData {
  source: SceneSource;
  /** The server's color atlas as a JPEG, or null when the phone must shade `source`. */
  textureBytes: Uint8Array | null;
  isApproximate: boolean;
}

function ignoreNetworkError(error: unknown): null {
  if (error instanceof NetworkError) return null;
  throw error;
}

/** Needs no network: it falls back to saved grids, and then to the trail's own elevations. */
export async function loadTerrain(
  services: Pick<Services, 'clock' | 'fetch' | 'fileSystem' | 'serverUrl'>,
  { trail: { id: trailId, polyline }, mountain }: TrailDetail,
): Promise<TerrainData> {
  const area = planFlightArea(polyline);
  const season = getSeason(services.clock.getTimeMs(), area.origin.lat);
  const texturePath = buildPath(
    getTrailTextureEndpoint.path,
    { trailId },
    { season, areaKey: getAreaKey(area) },
  );
  const [grids, textureBytes] = await Promise.all([
    loadAreaGrids(polyline, area, (radiusM) =>
      loadElevationGrid(services, getBoundsAround(area.origin, radiusM)),
    ).catch(ignoreNetworkError),
    fetchTerrainBytes(services, services.serverUrl + texturePath, TEXTURE_TIMEOUT_MS).catch(
      ignoreNetworkError,
    ),
  ]);
  const sourceGrids = grids ?? (await runInSlices(buildApproximateGrids(polyline, area)));
  return {
    source: {
      ...toSceneSource(area, sourceGrids, season, PHONE_DETAIL),
      isKnownForSnow: mountain.tags.includes('season:snow'),
    },
    textureBytes: grids && textureBytes,
    isApproximate: grids === null,
  };
}
