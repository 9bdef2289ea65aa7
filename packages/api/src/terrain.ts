import { ROUTE_STYLES } from '@hiking/terrain/route';
import { SEASONS } from '@hiking/terrain/season';
import { MAX_TILE_ZOOM, TILE_THEMES } from '@hiking/terrain/tiles';
import * as v from 'valibot';
import { catalogIdSchema } from './catalog';
import { latSchema, lonSchema, urlNumberSchema } from './common';
import { defineEndpoint } from './endpoint';

export const MAX_RELIEF_POSITION_COUNT = 4000;
export const MAX_GRID_SPAN_DEG = 4;

const RELIEF_SIZES = ['card', 'hero'] as const;
export type ReliefSize = (typeof RELIEF_SIZES)[number];

/** The hero image of a record, or the background of a 4:5 or 9:16 share card. */
const ROUTE_RELIEF_FORMATS = ['hero', 'post', 'story'] as const;
export type RouteReliefFormat = (typeof ROUTE_RELIEF_FORMATS)[number];

const tileIndexSchema = v.pipe(urlNumberSchema, v.integer(), v.minValue(0));
const urlLatSchema = v.pipe(urlNumberSchema, latSchema);
const urlLonSchema = v.pipe(urlNumberSchema, lonSchema);

// The three GET endpoints respond with bytes, so the app downloads them to files.

export const getTileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/tiles/:theme/:z/:x/:y',
  summary: 'Get a 512 px topographic tile: a JPEG, or a PNG where part of it has no data',
  isPublic: true,
  params: v.pipe(
    v.object({
      theme: v.picklist(TILE_THEMES),
      z: v.pipe(tileIndexSchema, v.maxValue(MAX_TILE_ZOOM)),
      x: tileIndexSchema,
      y: tileIndexSchema,
    }),
    v.check(({ z, x, y }) => Math.max(x, y) < 2 ** z, 'x and y must be less than 2^z'),
  ),
  fileResponse: { contentTypes: ['image/jpeg', 'image/png'] },
});

export const getMountainReliefEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/mountains/:mountainId/relief',
  summary: 'Get a perspective JPEG of a mountain, or status 204 where there is no elevation',
  isPublic: true,
  params: v.object({ mountainId: catalogIdSchema }),
  query: v.object({ size: v.picklist(RELIEF_SIZES), season: v.picklist(SEASONS) }),
  fileResponse: { contentTypes: ['image/jpeg'], isOptional: true },
});

export const getElevationGridEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/elevation-grid',
  summary: 'Get the encoded elevation grid of a bounding box, or status 204 where there is none',
  isPublic: true,
  query: v.pipe(
    v.object({ west: urlLonSchema, south: urlLatSchema, east: urlLonSchema, north: urlLatSchema }),
    v.check(
      ({ west, south, east, north }) =>
        [east - west, north - south].every((span) => span > 0 && span <= MAX_GRID_SPAN_DEG),
      `east - west and north - south must be above 0 and at most ${MAX_GRID_SPAN_DEG}`,
    ),
  ),
  fileResponse: { contentTypes: ['application/octet-stream'], isOptional: true },
});

const positionSchema = v.object({ lat: latSchema, lon: lonSchema });

const routeRunSchema = v.object({
  style: v.picklist(ROUTE_STYLES),
  positions: v.pipe(v.array(positionSchema), v.minLength(1), v.readonly()),
});

export const renderRouteReliefEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/route-relief',
  summary: 'Render a route over its terrain. The server stores neither the route nor the image',
  body: v.object({
    season: v.picklist(SEASONS),
    format: v.optional(v.picklist(ROUTE_RELIEF_FORMATS), 'hero'),
    runs: v.pipe(
      v.array(routeRunSchema),
      v.minLength(1),
      v.check(
        (runs) => runs.flatMap((run) => run.positions).length <= MAX_RELIEF_POSITION_COUNT,
        `runs must have at most ${MAX_RELIEF_POSITION_COUNT} positions in total`,
      ),
    ),
    /** Marked, and kept in view with the route. */
    summit: v.optional(positionSchema),
  }),
  /** `jpegBase64` is null where there is no elevation, or the route is too long for one view. */
  response: v.object({ jpegBase64: v.nullable(v.string()) }),
});
