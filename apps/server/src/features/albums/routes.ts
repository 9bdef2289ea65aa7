import {
  addAlbumPhotoEndpoint,
  deleteAlbumPhotoEndpoint,
  getAlbumPhotoEndpoint,
  listAlbumPhotosEndpoint,
} from '@hiking/api/albums';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { AlbumService } from './service';

export function registerAlbumRoutes(app: FastifyInstance, albums: AlbumService): void {
  registerEndpoint(app, listAlbumPhotosEndpoint, async ({ userId, params }) => ({
    photos: await albums.listPhotos(userId, params.threadId),
  }));
  registerEndpoint(app, getAlbumPhotoEndpoint, ({ userId, params }) =>
    albums.getPhoto({ userId, ...params }),
  );
  registerEndpoint(app, addAlbumPhotoEndpoint, ({ userId, params }) =>
    albums.addPhoto({ userId, ...params }),
  );
  registerEndpoint(app, deleteAlbumPhotoEndpoint, ({ userId, params }) =>
    albums.deleteOwnPhoto({ userId, ...params }),
  );
}
