import type { ImageSize } from '@hiking/terrain/camera';
import {
  Canvas,
  Fill,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Shader,
} from '@shopify/react-native-skia';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { FrameGeometry } from './frame-geometry';
import type { TerrainModel } from './terrain-model';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface TerrainCanvasProps {
  terrain: TerrainModel;
  size: ImageSize;
  /** The canvas has at most this many pixels, and is scaled up to `size`. */
  pixelBudget: number;
  frame: DerivedValue<FrameGeometry>;
}

export function TerrainCanvas({ terrain, size, pixelBudget, frame }: TerrainCanvasProps) {
  const { effect, heightImage, colorImage, uniforms: terrainUniforms } = terrain;
  const uniforms = useDerivedValue(() => ({ ...terrainUniforms, ...frame.get().cameraUniforms }));
  const screenPixelCount = size.width * size.height * PixelRatio.get() ** 2;
  const scale = Math.max(1, Math.sqrt(screenPixelCount / pixelBudget));
  const canvasSize = {
    width: Math.ceil(size.width / scale),
    height: Math.ceil(size.height / scale),
  };

  return (
    <View style={[styles.frame, canvasSize, { transform: [{ scale }] }]}>
      {/* A conversion to the default P3 color space would change the bytes of the height atlas. */}
      <Canvas colorSpace="srgb" style={canvasSize}>
        <Group transform={[{ scale: 1 / scale }]}>
          <Fill>
            <Shader source={effect} uniforms={uniforms}>
              <ImageShader image={heightImage} tx="clamp" ty="clamp" sampling={SAMPLING} />
              <ImageShader image={colorImage} tx="clamp" ty="clamp" sampling={SAMPLING} />
            </Shader>
          </Fill>
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
