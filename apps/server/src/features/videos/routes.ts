import { getVideoEndpoint, requestVideoEndpoint } from '@hiking/api/videos';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { VideoServices } from './video-services';

export function registerVideoRoutes(app: FastifyInstance, videos: VideoServices): void {
  app.addHook('onReady', () => videos.warnOfMissingEncoder());
  app.addHook('onClose', () => videos.close());

  registerEndpoint(app, getVideoEndpoint, ({ userId, params }) =>
    videos.service.getVideo(userId, params.recordId),
  );

  registerEndpoint(app, requestVideoEndpoint, ({ userId, params }) =>
    videos.service.requestVideo(userId, params.recordId),
  );
}
