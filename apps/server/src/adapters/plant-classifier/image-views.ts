import sharp from 'sharp';

/** The side of each center crop, as a fraction of the image's shorter side. */
const CROP_FRACTIONS = [1, 0.875, 0.65];
const MAX_IMAGE_PIXELS = 70_000_000;
/** A larger image is reduced while it is decoded. The smallest crop still exceeds the model input. */
const MAX_DECODED_SIZE_FACTOR = 2;

/** Returns upright, square RGB views of `image`: each center crop and its mirror image. */
export async function createImageViews(image: Uint8Array, sizePx: number): Promise<Buffer[]> {
  const decodedSizePx = sizePx * MAX_DECODED_SIZE_FACTOR;
  const { data, info } = await sharp(image, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_IMAGE_PIXELS,
  })
    .resize(decodedSizePx, decodedSizePx, { fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;

  const views: Buffer[] = [];
  for (const cropFraction of CROP_FRACTIONS) {
    const cropSizePx = Math.round(Math.min(width, height) * cropFraction);
    const left = Math.floor((width - cropSizePx) / 2);
    const top = Math.floor((height - cropSizePx) / 2);
    const view = sharp(data, { raw: { width, height, channels } })
      .extract({ left, top, width: cropSizePx, height: cropSizePx })
      .resize(sizePx, sizePx)
      .raw();
    views.push(await view.clone().toBuffer(), await view.flop().toBuffer());
  }
  return views;
}
