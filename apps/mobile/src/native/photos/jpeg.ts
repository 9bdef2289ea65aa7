import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { PhotoError, type Photo, type PhotoOptions } from '../../platform/photo-picker';
import { createTemporaryPath, nativeFileSystem } from '../files/file-system';
import { toFilePath } from '../files/file-uri';

export const JPEG_QUALITY = 0.9;

/** Replaces the temporary image at `uri` with an upright JPEG. */
export async function convertToJpeg(uri: string, options: PhotoOptions): Promise<Photo> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (image === null) throw new PhotoError('unreadable', `Cannot decode the image at ${uri}`);
  const { maxDimensionPx = Infinity } = options;
  const scale = Math.min(1, maxDimensionPx / Math.max(image.width(), image.height()));
  const widthPx = Math.max(1, Math.round(image.width() * scale));
  const heightPx = Math.max(1, Math.round(image.height() * scale));
  const bytes = encodeJpeg(image, widthPx, heightPx);
  image.dispose();

  const path = createTemporaryPath('jpg');
  await nativeFileSystem.writeBytes(path, bytes);
  await nativeFileSystem.removePath(toFilePath(uri));
  return { path, byteCount: bytes.length, widthPx, heightPx };
}

function encodeJpeg(image: SkImage, widthPx: number, heightPx: number): Uint8Array {
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null)
    throw new PhotoError('unreadable', `Cannot allocate a ${widthPx}x${heightPx} surface`);
  const canvas = surface.getCanvas();
  // JPEG has no alpha channel, so transparent pixels would become black.
  canvas.clear(Skia.Color('white'));
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(0, 0, widthPx, heightPx),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100);
  snapshot.dispose();
  surface.dispose();
  return bytes;
}
