import { createSeededNoise, smoothstep } from '../math';
import { mixColors } from '../shading/color';
import type { SeasonStyle } from './season-styles';
import type { Texture } from './texture';

const COLUMN_COUNT = 1441;
const ROW_COUNT = 160;

/** Returns a panorama: columns are azimuths from 0° to 360°, and row 0 is the horizon. */
export function createSkyTexture({ palette }: SeasonStyle, seed: number): Texture {
  const noise = createSeededNoise(seed);
  const colors = new Int32Array(COLUMN_COUNT * ROW_COUNT);

  for (let row = 0; row < ROW_COUNT; row++) {
    const heightFraction = row / (ROW_COUNT - 1);
    const lowColor = mixColors(palette.horizon, palette.sky, smoothstep(0, 0.55, heightFraction));
    const clearColor = mixColors(lowColor, palette.zenith, smoothstep(0.2, 0.95, heightFraction));
    // Clouds lie on a plane, and thin out upward, where a status bar needs contrast.
    const cloudDistance = 2.2 / (heightFraction + 0.18);
    const maxOpacity =
      0.7 * smoothstep(0, 0.15, heightFraction) * smoothstep(0.8, 0.25, heightFraction);

    for (let column = 0; column < COLUMN_COUNT; column++) {
      const azimuthRad = (2 * Math.PI * column) / (COLUMN_COUNT - 1);
      const x = cloudDistance * Math.sin(azimuthRad);
      const y = cloudDistance * Math.cos(azimuthRad);
      const density = noise(x, y) + 0.45 * noise(2.7 * x, 2.7 * y) + 0.2 * noise(7 * x, 7 * y);
      colors[row * COLUMN_COUNT + column] = mixColors(
        clearColor,
        palette.cloud,
        maxOpacity * smoothstep(0, 1.1, density),
      );
    }
  }
  return { columnCount: COLUMN_COUNT, rowCount: ROW_COUNT, colors };
}
