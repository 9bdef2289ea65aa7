import { createColorAtlas, createScene, type SceneSource } from '@hiking/terrain/scene';
import sharp from 'sharp';

/** The sky is magnified several times, which would show blocks of subsampled color. */
const JPEG_OPTIONS = { quality: 88, chromaSubsampling: '4:4:4' };

/** Returns the color atlas as a JPEG. */
export default function renderTrailTexture(source: SceneSource): Promise<Uint8Array> {
  const { colors, columnCount, rowCount } = createColorAtlas(createScene(source));
  const raw = { width: columnCount, height: rowCount, channels: 4 } as const;
  return sharp(new Uint8Array(colors.buffer), { raw }).jpeg(JPEG_OPTIONS).toBuffer();
}
