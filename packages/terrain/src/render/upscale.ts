import { OPAQUE_ALPHA } from '../shading/color';
import type { Frame } from './frame';

/** Averages all channels at once; the mask keeps a bit from shifting into the next channel. */
function averagePixels(first: number, second: number): number {
  return ((first & second) + (((first ^ second) & 0xfefefe) >> 1)) | OPAQUE_ALPHA;
}

/** Fills `target`, which has twice the width and height of `frame`, by bilinear interpolation. */
export function doubleFrameSize({ width, height, pixels }: Frame, target: Int32Array): void {
  for (let row = 0; row < height; row++) {
    const belowOffset = row < height - 1 ? width : 0;
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const rightIndex = column < width - 1 ? index + 1 : index;
      const pixel = pixels[index]!;
      const belowPixel = pixels[index + belowOffset]!;
      const between = averagePixels(pixel, pixels[rightIndex]!);
      const betweenBelow = averagePixels(belowPixel, pixels[rightIndex + belowOffset]!);
      const targetIndex = 4 * row * width + 2 * column;
      target[targetIndex] = pixel;
      target[targetIndex + 1] = between;
      target[targetIndex + 2 * width] = averagePixels(pixel, belowPixel);
      target[targetIndex + 2 * width + 1] = averagePixels(between, betweenBelow);
    }
  }
}
