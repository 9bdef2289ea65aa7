import { getTileEndpoint } from '@hiking/api/terrain';
import type { FastifyInstance } from 'fastify';
import { registerRawEndpoint } from '../../http/register-endpoint';
import { sendPublicBytes } from '../elevation/send-public-bytes';
import type { TileService } from './service';

const PNG_FIRST_BYTE = 0x89;

export function registerTileRoutes(app: FastifyInstance, tiles: TileService): void {
  app.addHook('onClose', () => tiles.close());

  // react-native-maps on iOS stores any response body as the tile, whatever its status. This route
  // therefore has no rate limit, and reports a failure by closing the connection.
  registerRawEndpoint(
    app,
    getTileEndpoint,
    async ({ params: { theme, ...tile } }, reply) => {
      try {
        const image = await tiles.getTile(theme, tile);
        return sendPublicBytes(
          reply,
          image[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg',
          image,
        );
      } catch (error) {
        reply.log.error({ err: error }, 'tile rendering failed');
        reply.hijack().raw.destroy();
      }
    },
    { config: { rateLimit: false } },
  );
}
