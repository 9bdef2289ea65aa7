import {
  PhotoError,
  type Photo,
  type PhotoOptions,
  type PhotoPicker,
} from '../../src/platform/photo-picker';
import { chooseFiles } from './browser-document-picker';
import { writeBlob } from './browser-file-system';

/** Re-encodes `image` as a JPEG file in the cache directory, as the phone's picker does. */
export async function savePhoto(
  image: ImageBitmapSource,
  { maxDimensionPx = Infinity }: PhotoOptions = {},
): Promise<Photo> {
  const bitmap = await createImageBitmap(image).catch((cause: unknown) => {
    throw new PhotoError('unreadable', 'createImageBitmap could not decode image', { cause });
  });
  const scale = Math.min(1, maxDimensionPx / Math.max(bitmap.width, bitmap.height));
  const widthPx = Math.round(bitmap.width * scale);
  const heightPx = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, widthPx, heightPx);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  const path = `/cache/photos/${crypto.randomUUID()}.jpg`;
  await writeBlob(path, jpeg);
  return { path, byteCount: jpeg.size, widthPx, heightPx };
}

async function pickPhotos(options: PhotoOptions & { maxCount: number }): Promise<Photo[]> {
  const files = await chooseFiles({ accept: 'image/*', multiple: options.maxCount > 1 });
  return Promise.all(files.slice(0, options.maxCount).map((file) => savePhoto(file, options)));
}

/** The file chooser stands for both the photo library and the system camera. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhotos,
  takePhoto: async (options) => (await pickPhotos({ ...options, maxCount: 1 }))[0] ?? null,
};
