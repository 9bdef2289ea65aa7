import { getOwnPhotoEndpoint, storePhotoEndpoint } from '@hiking/api/photos';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { PhotoService } from './service';

export function registerPhotoRoutes(app: FastifyInstance, photos: PhotoService): void {
  registerEndpoint(app, storePhotoEndpoint, ({ userId, params }) =>
    photos.storePhoto(userId, params.photoId),
  );

  registerEndpoint(app, getOwnPhotoEndpoint, ({ userId, params }) =>
    photos.signOwnPhoto(userId, params.photoId),
  );
}
