import { getElevationGridEndpoint } from '@hiking/api/terrain';
import { METERS_PER_DEGREE } from '@hiking/domain/geo';
import { encodeGrid, MAX_GRID_INTERVAL_COUNT } from '@hiking/terrain/grid';
import type { FastifyInstance } from 'fastify';
import { registerRawEndpoint } from '../../http/register-endpoint';
import type { ElevationReader } from './elevation-reader';
import { sendPublicBytes } from './send-public-bytes';

export function registerElevationRoutes(app: FastifyInstance, reader: ElevationReader): void {
  registerRawEndpoint(app, getElevationGridEndpoint, async ({ query: bounds }, reply) => {
    const spanDeg = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
    const minSpacingM = (spanDeg * METERS_PER_DEGREE) / MAX_GRID_INTERVAL_COUNT;
    const grid = await reader.loadGrid(bounds, minSpacingM);
    return sendPublicBytes(reply, 'application/octet-stream', grid && encodeGrid(grid));
  });
}
