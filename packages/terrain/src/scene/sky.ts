import { createSeededNoise, smoothstep } from '../math';
import { mixColors } from '../shading/color';
import type { SeasonStyle } from './season-styles';
import type { Texture, TextureSize } from './texture';

export const DETAILED_SKY_SIZE: TextureSize = { columnCount: 1280, rowCount: 160 };

/** Returns a panorama: columns are azimuths from 0° to 360°, and row 0 is the horizon. */
export function createSkyTexture(
  { palette }: SeasonStyle,
  seed: number,
  size: TextureSize,
): Texture {
  const { columnCount, rowCount } = size;
  const noise = createSeededNoise(seed);
  const colors = new Int32Array(columnCount * rowCount);

  for (let row = 0; row < rowCount; row++) {
    const heightFraction = row / (rowCount - 1);
    const lowColor = mixColors(palette.horizon, palette.sky, smoothstep(0, 0.55, heightFraction));
    const clearColor = mixColors(lowColor, palette.zenith, smoothstep(0.2, 0.95, heightFraction));
    // Clouds lie on a plane, and thin out upward, where a status bar needs contrast.
    const cloudDistance = 2.2 / (heightFraction + 0.18);
    const maxOpacity =
      0.7 * smoothstep(0, 0.15, heightFraction) * smoothstep(0.8, 0.25, heightFraction);

    for (let column = 0; column < columnCount; column++) {
      const azimuthRad = (2 * Math.PI * column) / (columnCount - 1);
      const x = cloudDistance * Math.sin(azimuthRad);
      const y = cloudDistance * Math.cos(azimuthRad);
      const density = noise(x, y) + 0.45 * noise(2.7 * x, 2.7 * y) + 0.2 * noise(7 * x, 7 * y);
      colors[row * columnCount + column] = mixColors(
        clearColor,
        palette.cloud,
        maxOpacity * smoothstep(0, 1.1, density),
      );
    }
  }
  return { columnCount, rowCount, colors };
}
