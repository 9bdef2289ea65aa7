import {
  computeCurvatureDropM,
  computeFocalLength,
  estimateEyeElevationM,
} from '@hiking/domain/ar';
import { getBoundsAround, RADIANS_PER_DEGREE } from '@hiking/domain/geo';
import { VERTICAL_EXAGGERATION } from '@hiking/terrain/camera';
import { decodeGrid } from '@hiking/terrain/grid';
import { createFrame, renderScene } from '@hiking/terrain/render';
import { createScene, sampleSceneElevation, type Scene } from '@hiking/terrain/scene';
import {
  fetchTerrainBytes,
  getElevationGridUrl,
} from '../../src/features/terrain/terrain-requests';
import type { SimulatedPosition } from './simulated-location-provider';

export const CAMERA_IMAGE_SIZE = { width: 900, height: 1200 };

const LAYERS = [
  { radiusM: 4000, sideLength: 700 },
  { radiusM: 16_000, sideLength: 600 },
  { radiusM: 90_000, sideLength: 500 },
];
const RENDER_OPTIONS = { nearDepthM: 120, hazeDepthM: 36_000, stepCount: 1100 };
const SUN_AZIMUTH_DEG = 250;

interface CameraTerrain {
  scene: Scene;
  eyeElevationM: number;
}

/** The renderer's ground is a plane, so the Earth's curvature is added to its elevations. */
function applyCurvature({ layers }: Scene): void {
  for (const { elevations, columnCount, radiusM, spacingM } of layers) {
    elevations.forEach((elevationM, index) => {
      const eastM = (index % columnCount) * spacingM - radiusM;
      const southM = Math.floor(index / columnCount) * spacingM - radiusM;
      elevations[index] = elevationM - computeCurvatureDropM(Math.hypot(eastM, southM));
    });
  }
}

/** Bypasses the simulated network, as a camera works offline. Returns null without elevation. */
export async function loadCameraTerrain(origin: SimulatedPosition): Promise<CameraTerrain | null> {
  const layers = [];
  for (const layer of LAYERS) {
    const url = getElevationGridUrl(window.location.origin, getBoundsAround(origin, layer.radiusM));
    const bytes = await fetchTerrainBytes({ fetch }, url);
    if (bytes === null) return null;
    layers.push({ ...layer, grid: decodeGrid(bytes) });
  }
  const scene = createScene({ origin, layers, season: 'summer', sunAzimuthDeg: SUN_AZIMUTH_DEG });
  applyCurvature(scene);
  return {
    scene,
    eyeElevationM: estimateEyeElevationM(origin.altM, sampleSceneElevation(scene, 0, 0)),
  };
}

/** Draws what a camera sees. The pitch shifts the image, which is close to a tilt within 10°. */
export function drawCameraTerrain(
  canvas: HTMLCanvasElement,
  { scene, eyeElevationM }: CameraTerrain,
  { headingDeg, pitchDeg }: { headingDeg: number; pitchDeg: number },
): void {
  const { width, height } = CAMERA_IMAGE_SIZE;
  const focalLengthPx = computeFocalLength(CAMERA_IMAGE_SIZE);
  const camera = {
    eastM: 0,
    northM: 0,
    elevationM: eyeElevationM,
    headingDeg,
    focalLength: focalLengthPx / width,
    horizonFraction: 0.5 + (focalLengthPx * Math.tan(pitchDeg * RADIANS_PER_DEGREE)) / height,
  };
  // Compressing a taller frame cancels the renderer's vertical exaggeration.
  const frame = createFrame({ width, height: Math.round(height * VERTICAL_EXAGGERATION) });
  renderScene(frame, scene, camera, RENDER_OPTIONS);

  const frameCanvas = new OffscreenCanvas(frame.width, frame.height);
  const pixels = new Uint8ClampedArray(frame.pixels.buffer as ArrayBuffer);
  frameCanvas.getContext('2d')?.putImageData(new ImageData(pixels, frame.width), 0, 0);
  canvas.getContext('2d')?.drawImage(frameCanvas, 0, 0, width, height);
}
