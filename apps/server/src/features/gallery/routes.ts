import {
  addGalleryPhotoEndpoint,
  deleteGalleryPhotoEndpoint,
  listGalleryPhotosEndpoint,
} from '@hiking/api/gallery';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { GalleryService } from './service';

export function registerGalleryRoutes(app: FastifyInstance, gallery: GalleryService): void {
  registerEndpoint(app, listGalleryPhotosEndpoint, async ({ userId }) => ({
    photos: await gallery.listPhotos(userId),
  }));
  registerEndpoint(app, addGalleryPhotoEndpoint, ({ userId, params, body }) =>
    gallery.addPhoto(userId, { ...body, id: params.photoId }),
  );
  registerEndpoint(app, deleteGalleryPhotoEndpoint, ({ userId, params }) =>
    gallery.deletePhoto(userId, params.photoId),
  );
}
