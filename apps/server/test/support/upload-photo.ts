import { storePhotoEndpoint } from '@hiking/api/photos';
import sharp from 'sharp';
import { uploadMedia } from './upload-media';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

/** Uploads and stores a JPEG, as the app does, and returns its SignedPhoto. */
export async function uploadPhoto(server, api, jpeg) {
  const bytes = jpeg ?? (await createImage().jpeg().toBuffer());
  const photoId = await uploadMedia(server, api, bytes, 'image/jpeg');
  return api.request(storePhotoEndpoint, { params: { photoId } });
}
