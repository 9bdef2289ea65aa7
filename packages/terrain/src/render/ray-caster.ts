import { getFarDepthM, getHeadingVector, VERTICAL_EXAGGERATION, type Camera } from '../camera';
import { sampleHeightmap } from '../grid/elevation-grid';
import { clamp, smoothstep } from '../math/interpolation';
import { findLayer, type Scene } from '../scene';
import { toLayerColumn, toLayerRow } from '../scene/terrain-layer';
import { sampleTexture } from '../scene/texture';
import { mixColors, type Color } from '../shading/color';
import { ColumnPainter } from './column-painter';
import type { Frame } from './frame';

const SKY_SPAN_HEIGHT_PX = 4;

interface RenderOptions {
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
  /** The image row of the scene's base elevation. */
  baseY: number;
  rowsPerMeter: number;
  haze: number;
  /** The additional haze at the scene's base elevation. */
  valleyHaze: number;
  /** Reaches 1 at the edge of the scene, where the ground merges into the sky. */
  horizonFade: number;
}

interface Ray {
  /** The horizontal offset per meter of depth. */
  east: number;
  north: number;
  skyColumn: number;
  horizonColor: Color;
  painter: ColumnPainter;
  /** The image row and the color of the ground at the current step. */
  groundY: number;
  groundColor: Color;
}

function listRaySteps(
  scene: Scene,
  camera: Camera,
  frame: Frame,
  options: RenderOptions,
): RayStep[] {
  const { nearDepthM, hazeDepthM, stepCount } = options;
  const farDepthM = getFarDepthM(camera, scene.layers.at(-1)!.radiusM);

  return Array.from({ length: stepCount }, (_, index) => {
    const depthM = nearDepthM * (farDepthM / nearDepthM) ** (index / (stepCount - 1));
    const haze = 1 - Math.exp(-((depthM / hazeDepthM) ** 1.7));
    const rowsPerMeter = (camera.focalLength * frame.width * VERTICAL_EXAGGERATION) / depthM;
    return {
      depthM,
      baseY:
        camera.horizonFraction * frame.height +
        (camera.elevationM - scene.baseElevationM) * rowsPerMeter,
      rowsPerMeter,
      haze,
      valleyHaze: (1 - haze) * (1 - (1 - haze) ** 2),
      horizonFade: smoothstep(0.1 * farDepthM, farDepthM, depthM),
    };
  });
}

function listRays({ sky }: Scene, camera: Camera, frame: Frame): Ray[] {
  const forward = getHeadingVector(camera.headingDeg);

  return Array.from({ length: frame.width }, (_, x) => {
    const rightTangent = ((x + 0.5) / frame.width - 0.5) / camera.focalLength;
    const east = forward.east + rightTangent * forward.north;
    const north = forward.north - rightTangent * forward.east;
    const azimuthFraction = (Math.atan2(east, north) / (2 * Math.PI) + 1) % 1;
    const skyColumn = azimuthFraction * (sky.columnCount - 1);
    const horizonColor = sampleTexture(sky, skyColumn, 0);
    const painter = new ColumnPainter(frame, x);
    return { east, north, skyColumn, horizonColor, painter, groundY: Infinity, groundColor: 0 };
  });
}

function advanceRays(rays: Ray[], step: RayStep, scene: Scene, camera: Camera): void {
  const { depthM, baseY, rowsPerMeter } = step;

  for (const ray of rays) {
    const eastM = camera.eastM + ray.east * depthM;
    const northM = camera.northM + ray.north * depthM;
    const layer = findLayer(scene, eastM, northM);
    if (layer === undefined) continue;

    const column = toLayerColumn(layer, eastM);
    const row = toLayerRow(layer, northM);
    const elevationM = sampleHeightmap(layer, column, row);
    ray.groundY = baseY - (elevationM - scene.baseElevationM) * rowsPerMeter;
    if (ray.groundY < ray.painter.topY) ray.groundColor = sampleTexture(layer, column, row);
  }
}

function paintGround(rays: Ray[], step: RayStep, scene: Scene): void {
  const { depthM, baseY, haze, valleyHaze, horizonFade } = step;
  const heightFractionPerRow = 1 / (scene.heightM * step.rowsPerMeter);

  for (const { groundY, groundColor, horizonColor, painter } of rays) {
    if (groundY >= painter.topY) {
      painter.endGradient();
      continue;
    }
    const valleyFactor = clamp(1 - (baseY - groundY) * heightFractionPerRow, 0, 1);
    const totalHaze = haze + valleyHaze * valleyFactor * valleyFactor * valleyFactor;
    let color = mixColors(groundColor, scene.hazeColor, totalHaze);
    if (horizonFade > 0) color = mixColors(color, horizonColor, horizonFade);
    painter.paintSpan(groundY, color, depthM);
  }
}

function paintSky(rays: Ray[], y: number, { sky }: Scene, sceneEdgeY: number): void {
  // The whole gradient fits above the ground, so that the top of the image is always dark.
  const row = clamp((sceneEdgeY - y) / Math.max(1, sceneEdgeY), 0, 1) * (sky.rowCount - 2);
  for (const { skyColumn, painter } of rays) {
    if (y < painter.topY) painter.paintSpan(y, sampleTexture(sky, skyColumn, row), Infinity);
  }
}

/**
 * Draws `scene` into every pixel of `frame`, with one ray per column. All rays advance together from
 * near to far, because adjacent rays read and write adjacent memory.
 */
export function renderScene(
  frame: Frame,
  scene: Scene,
  camera: Camera,
  options: RenderOptions,
): void {
  const rays = listRays(scene, camera, frame);
  const steps = listRaySteps(scene, camera, frame, options);
  for (const step of steps) {
    advanceRays(rays, step, scene, camera);
    paintGround(rays, step, scene);
  }
  for (const { painter } of rays) painter.endGradient();

  const sceneEdgeY = steps.at(-1)!.baseY;
  for (let spanIndex = Math.floor(frame.height / SKY_SPAN_HEIGHT_PX); spanIndex >= 0; spanIndex--) {
    paintSky(rays, spanIndex * SKY_SPAN_HEIGHT_PX, scene, sceneEdgeY);
  }
}
