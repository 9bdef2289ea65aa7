import { OPAQUE_ALPHA } from '../shading/color';
import type { Landform, Scene } from './scene';
import type { Texture, TextureSize } from './texture';

const MAX_HEIGHT_CODE = 0xffff;

/** The center of a texture's first pixel in an atlas, and the offset to that of its last pixel. */
type AtlasRegion = [x: number, y: number, width: number, height: number];

/** An atlas holds its textures from top to bottom, aligned left. */
export function listAtlasRegions(sizes: readonly TextureSize[]): AtlasRegion[] {
  let endRow = 0;
  return sizes.map(({ columnCount, rowCount }) => {
    endRow += rowCount;
    return [0.5, endRow - rowCount + 0.5, columnCount - 1, rowCount - 1];
  });
}

/** The buffer of the result holds opaque RGBA pixels. */
function createAtlas(textures: readonly Texture[]): Texture {
  const columnCount = Math.max(...textures.map((texture) => texture.columnCount));
  const rowCount = textures.reduce((sum, texture) => sum + texture.rowCount, 0);
  const colors = new Int32Array(columnCount * rowCount).fill(OPAQUE_ALPHA);
  let rowStart = 0;
  for (const texture of textures) {
    for (let row = 0; row < texture.rowCount; row++, rowStart += columnCount) {
      for (let column = 0; column < texture.columnCount; column++) {
        colors[rowStart + column]! |= texture.colors[row * texture.columnCount + column]!;
      }
    }
  }
  return { columnCount, rowCount, colors };
}

/** Returns the lit colors of each layer, followed by the sky. */
export function createColorAtlas({ layers, sky }: Scene): Texture {
  return createAtlas([...layers, sky]);
}

/** Stores each elevation as a 16-bit fraction of `maxElevationM`: red is the high byte, green the low. */
export function createHeightAtlas({ layers }: Landform): Texture & { maxElevationM: number } {
  let maxElevationM = 1;
  for (const { elevations } of layers) {
    for (let index = 0; index < elevations.length; index++) {
      if (elevations[index]! > maxElevationM) maxElevationM = elevations[index]!;
    }
  }
  const textures = layers.map(({ columnCount, rowCount, elevations }) => {
    const colors = new Int32Array(elevations.length);
    for (let index = 0; index < elevations.length; index++) {
      const code = (elevations[index]! / maxElevationM) * MAX_HEIGHT_CODE;
      colors[index] = (code >> 8) | ((code & 0xff) << 8);
    }
    return { columnCount, rowCount, colors };
  });
  return { ...createAtlas(textures), maxElevationM };
}
