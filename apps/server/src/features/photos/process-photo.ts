import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer as readStream } from 'node:stream/consumers';
import { ApiError } from '@hiking/api/errors';
import pLimit from 'p-limit';
import sharp from 'sharp';

const MAX_PHOTO_PIXELS = 70_000_000;
export const THUMBNAIL_SIZE_PX = 720;
const ORIGINAL_QUALITY = 90;
const THUMBNAIL_QUALITY = 72;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// sharp shares the 4 threads of libuv with file access, and rotation holds a whole decoded image.
const limitConcurrency = pLimit(2);

export interface ProcessedPhoto {
  original: Buffer;
  thumbnail: Buffer;
  widthPx: number;
  heightPx: number;
}

async function encodeVariants(jpeg: Buffer): Promise<ProcessedPhoto> {
  // Some cameras write files that decode with warnings, which sharp refuses by default.
  const image = sharp(jpeg, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await image.metadata()).autoOrient;
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `Image size ${width}x${height} exceeds MAX_PHOTO_PIXELS (${MAX_PHOTO_PIXELS})`;
    throw new ApiError('payloadTooLarge', message);
  }
  const original = await image
    .clone()
    .jpeg({ quality: ORIGINAL_QUALITY, optimizeCoding: false })
    .toBuffer();
  const thumbnail = await image
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return { original, thumbnail, widthPx: width, heightPx: height };
}

/**
 * Encodes the pixels of a JPEG file again, upright, in sRGB and at full resolution. The result has
 * none of its EXIF, XMP or IPTC data, and nothing appended to it, such as a motion photo's video.
 */
export async function processPhoto(filePath: string): Promise<ProcessedPhoto> {
  const signature = await readStream(
    createReadStream(filePath, { end: JPEG_SIGNATURE.length - 1 }),
  );
  if (!signature.equals(JPEG_SIGNATURE)) {
    throw new ApiError('unsupportedMediaType', 'The content is not a JPEG image');
  }
  return limitConcurrency(async () => {
    const jpeg = await readFile(filePath);
    return encodeVariants(jpeg).catch((error: Error) => {
      if (error instanceof ApiError) throw error;
      throw new ApiError('unsupportedMediaType', `JPEG decoding failed: ${error.message}`);
    });
  });
}
