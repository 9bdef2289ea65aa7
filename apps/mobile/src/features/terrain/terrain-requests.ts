import { NetworkError } from '@hiking/api/errors';
import { getElevationGridEndpoint, MAX_GRID_SPAN_DEG } from '@hiking/api/terrain';
import { buildPath } from '@hiking/api/url';
import { getBoundsCenter, type Bounds } from '@hiking/domain/geo';
import { MINUTE_MS } from '@hiking/domain/time';
import type { Services } from '../../platform/services';

/** Covers the server's queue and about 300 kB on a weak signal. */
const DEFAULT_TIMEOUT_MS = MINUTE_MS;

/** Less than half of the span, so that rounding cannot exceed the server's limit. */
const MAX_GRID_RADIUS_DEG = MAX_GRID_SPAN_DEG * 0.499;

/** Returns null for status 204, which means no elevation. Rejects with NetworkError. */
export async function fetchTerrainBytes(
  { fetch }: Pick<Services, 'fetch'>,
  url: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Uint8Array | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { method: 'GET', headers: {}, signal: controller.signal });
    if (response.status === 204) return null;
    if (response.status !== 200) throw new Error(`Response has status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new NetworkError('Terrain request returned no content', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Crops `bounds` around its center to the range that the server accepts. */
export function getElevationGridUrl(serverUrl: string, bounds: Bounds): string {
  const { lat, lon } = getBoundsCenter(bounds);
  const query = {
    west: Math.max(bounds.west, lon - MAX_GRID_RADIUS_DEG, -180),
    south: Math.max(bounds.south, lat - MAX_GRID_RADIUS_DEG, -90),
    east: Math.min(bounds.east, lon + MAX_GRID_RADIUS_DEG, 180),
    north: Math.min(bounds.north, lat + MAX_GRID_RADIUS_DEG, 90),
  };
  return serverUrl + buildPath(getElevationGridEndpoint.path, {}, query);
}
