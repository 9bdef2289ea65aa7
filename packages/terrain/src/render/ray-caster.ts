import { getHeadingVector, VERTICAL_EXAGGERATION, type Camera } from '../camera';
import { sampleHeightmap } from '../grid/elevation-grid';
import { clamp, smoothstep } from '../math/interpolation';
import { findLayer, type Scene } from '../scene';
import { toLayerColumn, toLayerRow } from '../scene/terrain-layer';
import { sampleTexture } from '../scene/texture';
import { mixColors, type Color } from '../shading/color';
import { ColumnPainter } from './column-painter';
import type { Frame } from './frame';

export interface RenderOptions {
  /** Ground nearer than this is not drawn. */
  nearDepthM: number;
  /** The depth at which haze hides about two thirds of the ground's color. */
  hazeDepthM: number;
  /** Samples along each ray. Rendering time is roughly proportional to it. */
  stepCount: number;
}

/** The values that all rays share at one depth. */
interface RayStep {
  depthM: number;
  rowsPerMeter: number;
  haze: number;
  /** The additional haze at the scene's base elevation. */
  valleyHaze: number;
  /** Reaches 1 at the edge of the scene, where the ground merges into the sky. */
  horizonFade: number;
}

/** The horizontal offset per meter of depth, and the column of the sky texture behind it. */
interface Ray {
  east: number;
  north: number;
  skyColumn: number;
}

function listRaySteps(
  scene: Scene,
  camera: Camera,
  frame: Frame,
  options: RenderOptions,
): RayStep[] {
  const { nearDepthM, hazeDepthM, stepCount } = options;
  const forward = getHeadingVector(camera.headingDeg);
  const originDepthM = -(camera.eastM * forward.east + camera.northM * forward.north);
  const farDepthM = 0.88 * (scene.layers.at(-1)!.radiusM + originDepthM);

  return Array.from({ length: stepCount }, (_, index) => {
    const depthM = nearDepthM * (farDepthM / nearDepthM) ** (index / (stepCount - 1));
    const haze = 1 - Math.exp(-((depthM / hazeDepthM) ** 1.7));
    return {
      depthM,
      rowsPerMeter: (camera.focalLength * frame.width * VERTICAL_EXAGGERATION) / depthM,
      haze,
      valleyHaze: (1 - haze) * (1 - (1 - haze) ** 2),
      horizonFade: smoothstep(0.1 * farDepthM, farDepthM, depthM),
    };
  });
}

function paintGround(
  painter: ColumnPainter,
  scene: Scene,
  camera: Camera,
  ray: Ray,
  steps: RayStep[],
  horizonY: number,
): void {
  const horizonColor = sampleTexture(scene.sky, ray.skyColumn, 0);
  let previousColor: Color = 0;
  let previousIndex = -Infinity;

  for (let index = 0; index < steps.length && painter.topY > 0; index++) {
    const step = steps[index]!;
    const eastM = camera.eastM + ray.east * step.depthM;
    const northM = camera.northM + ray.north * step.depthM;
    const layer = findLayer(scene, eastM, northM);
    if (layer === undefined) continue;

    const column = toLayerColumn(layer, eastM);
    const row = toLayerRow(layer, northM);
    const elevationM = sampleHeightmap(layer, column, row);
    const y = horizonY + (camera.elevationM - elevationM) * step.rowsPerMeter;
    if (y >= painter.topY) continue;

    const lowness = clamp(1 - (elevationM - scene.baseElevationM) / scene.heightM, 0, 1);
    const haze = step.haze + step.valleyHaze * lowness * lowness * lowness;
    const hazyColor = mixColors(sampleTexture(layer, column, row), scene.hazeColor, haze);
    const color = mixColors(hazyColor, horizonColor, step.horizonFade);
    // Ground that emerges from behind a ridge must not take on the ridge's color.
    painter.paintSpan(y, previousIndex === index - 1 ? previousColor : color, color, step.depthM);
    previousColor = color;
    previousIndex = index;
  }
}

function paintSky(painter: ColumnPainter, { sky }: Scene, ray: Ray, sceneEdgeY: number): void {
  // The whole gradient fits above the ground, so that the top of the image is always dark.
  const skyHeightPx = Math.max(1, sceneEdgeY);
  const lastRow = sky.rowCount - 2;
  for (let y = Math.ceil(painter.topY) - 1; y >= 0; y--) {
    const row = clamp((sceneEdgeY - y) / skyHeightPx, 0, 1) * lastRow;
    const color = sampleTexture(sky, ray.skyColumn, row);
    painter.paintSpan(y, color, color, Infinity);
  }
}

/** Draws `scene` into every pixel of `frame`, marching one ray per column from near to far. */
export function renderScene(
  frame: Frame,
  scene: Scene,
  camera: Camera,
  options: RenderOptions,
): void {
  const steps = listRaySteps(scene, camera, frame, options);
  const forward = getHeadingVector(camera.headingDeg);
  const focalLengthPx = camera.focalLength * frame.width;
  const horizonY = camera.horizonFraction * frame.height;
  const sceneEdgeY =
    horizonY + (camera.elevationM - scene.baseElevationM) * steps.at(-1)!.rowsPerMeter;

  for (let x = 0; x < frame.width; x++) {
    const rightTangent = (x + 0.5 - frame.width / 2) / focalLengthPx;
    const east = forward.east + rightTangent * forward.north;
    const north = forward.north - rightTangent * forward.east;
    const azimuthFraction = (Math.atan2(east, north) / (2 * Math.PI) + 1) % 1;
    const ray = { east, north, skyColumn: azimuthFraction * (scene.sky.columnCount - 1) };
    const painter = new ColumnPainter(frame, x);
    paintGround(painter, scene, camera, ray, steps, horizonY);
    paintSky(painter, scene, ray, sceneEdgeY);
  }
}
