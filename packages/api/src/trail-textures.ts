import { SEASONS } from '@hiking/terrain/season';
import * as v from 'valibot';
import { catalogIdSchema } from './catalog';
import { defineEndpoint } from './endpoint';

/**
 * Responds with status 204 where there is no elevation, and when `areaKey` is not the result of
 * `getAreaKey` for the server's version of the trail.
 */
export const getTrailTextureEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/trails/:trailId/texture',
  summary: "Get a JPEG atlas of the lit ground and the sky for a trail's 3D preview",
  isPublic: true,
  params: v.object({ trailId: catalogIdSchema }),
  query: v.object({ season: v.picklist(SEASONS), areaKey: v.pipe(v.string(), v.maxLength(80)) }),
  fileResponse: { contentTypes: ['image/jpeg'], isOptional: true },
});
