import type { ImagePoint, ImageSize } from '../camera';

/** A pixel's depth varies by this fraction where the ground is seen at a grazing angle. */
const DEPTH_TOLERANCE = 0.04;

/** A reusable render target. */
export interface Frame extends ImageSize {
  /** Its buffer holds RGBA bytes in row-major order. */
  pixels: Int32Array;
  /** The depth of the ground at each pixel; Infinity for the sky. */
  depthsM: Float32Array;
}

export function createFrame({ width, height }: ImageSize): Frame {
  return {
    width,
    height,
    pixels: new Int32Array(width * height),
    depthsM: new Float32Array(width * height),
  };
}

/** Returns false for a point outside the frame or behind the ground drawn there. */
export function isPointVisible(
  { width, height, depthsM }: Frame,
  { x, y, depthM }: ImagePoint,
): boolean {
  if (depthM <= 0 || x < 0 || x >= width || y < 0 || y >= height) return false;
  return depthM * (1 - DEPTH_TOLERANCE) <= depthsM[Math.floor(y) * width + Math.floor(x)]!;
}
