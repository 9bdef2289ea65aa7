import type { ImageSize, View } from '@hiking/terrain/camera';
import { createFrame, renderScene } from '@hiking/terrain/render';
import { createScene, type SceneSource } from '@hiking/terrain/scene';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { drawRoute, type DrawnRoute } from './draw-route';

const JPEG_QUALITY = 88;

export interface ReliefTask {
  source: SceneSource;
  view: View;
  size: ImageSize;
  route: DrawnRoute;
}

/** Returns a JPEG. */
export default function renderRelief({ source, view, size, route }: ReliefTask): Uint8Array {
  const { camera, distanceM } = view;
  const scene = createScene(source);
  const frame = createFrame(size);
  renderScene(frame, scene, camera, {
    nearDepthM: 0.12 * distanceM,
    hazeDepthM: 3.1 * distanceM,
    stepCount: 2 * size.height,
  });

  const canvas = createCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  context.putImageData(new ImageData(new Uint8ClampedArray(frame.pixels.buffer), size.width), 0, 0);
  drawRoute(context, route, { scene, camera, frame });
  return canvas.encodeSync('jpeg', JPEG_QUALITY);
}
