import { getMountainReliefEndpoint, renderRouteReliefEndpoint } from '@hiking/api/terrain';
import { getTrailTextureEndpoint } from '@hiking/api/trail-textures';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint, registerRawEndpoint } from '../../http/register-endpoint';
import { sendPublicBytes } from '../elevation/send-public-bytes';
import type { ReliefService } from './service';

const MAX_ROUTE_IMAGES_PER_MINUTE = 30;

export function registerReliefRoutes(app: FastifyInstance, relief: ReliefService): void {
  app.addHook('onClose', () => relief.close());

  registerRawEndpoint(app, getMountainReliefEndpoint, async ({ params, query }, reply) => {
    const image = await relief.getMountainImage(params.mountainId, query.size, query.season);
    return sendPublicBytes(reply, 'image/jpeg', image);
  });

  registerRawEndpoint(app, getTrailTextureEndpoint, async ({ params, query }, reply) => {
    const image = await relief.getTrailTexture(params.trailId, query.season, query.areaKey);
    return sendPublicBytes(reply, 'image/jpeg', image);
  });

  registerEndpoint(
    app,
    renderRouteReliefEndpoint,
    async ({ body }) => {
      const image = await relief.renderRouteImage(body, body.season, body.format);
      return { jpegBase64: image && Buffer.from(image).toString('base64') };
    },
    { config: { rateLimit: { max: MAX_ROUTE_IMAGES_PER_MINUTE } } },
  );
}
