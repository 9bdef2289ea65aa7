import {
  getFarDepthM,
  getHeadingVector,
  projectPoint,
  sampleLine,
  type Camera,
  type ImagePoint,
  type ImageSize,
  type ScenePoint,
  type View,
} from '@hiking/terrain/camera';
import {
  getFlightView,
  getRouteFraction,
  getViewDepths,
  isOccludedByTerrain,
  type Flight,
  type Occluder,
} from '@hiking/terrain/flight';
import { clamp } from '@hiking/terrain/math';

// Every function here runs on the UI thread, once a frame.

export const LABEL_HEIGHT = 26;
export const LABEL_STEM_HEIGHT = 24;
const LABEL_GAP = 6;
const MIN_DEPTH_M = 100;
/** A valid SVG path that draws nothing. */
const EMPTY_PATH = 'M0 0';

interface PeakAnchor {
  point: ScenePoint;
  labelWidth: number;
}

/** Plain data, which is copied to the UI thread once. */
export interface FlightModel {
  flight: Flight;
  /** Evenly spaced along the trail. */
  points: ScenePoint[];
  /** The indexes of `points` that are drawn as dots ahead of the marker. */
  dotIndexes: number[];
  /** In order of importance. */
  peaks: PeakAnchor[];
  /** Labels stay below this row, clear of the header. */
  minLabelY: number;
  occluder: Occluder;
  sceneRadiusM: number;
}

interface LabelPlacement {
  /** The summit. */
  x: number;
  y: number;
  /** The label's center, which is moved inward at an edge of the screen. */
  labelX: number;
  isVisible: boolean;
}

export type FrameGeometry = ReturnType<typeof computeFrameGeometry>;

function formatPoint({ x, y }: ImagePoint): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns null for a point behind the camera or behind a ridge. */
function projectVisiblePoint(
  point: ScenePoint,
  camera: Camera,
  model: FlightModel,
): ImagePoint | null {
  'worklet';
  const imagePoint = projectPoint(point, camera, model.flight.viewport);
  const isHidden =
    imagePoint.depthM < MIN_DEPTH_M || isOccludedByTerrain(point, camera, model.occluder);
  return isHidden ? null : imagePoint;
}

function buildLinePath(points: ScenePoint[], camera: Camera, model: FlightModel): string {
  'worklet';
  let path = EMPTY_PATH;
  let isConnected = false;
  for (const point of points) {
    const imagePoint = projectVisiblePoint(point, camera, model);
    if (imagePoint) path += (isConnected ? 'L' : 'M') + formatPoint(imagePoint);
    isConnected = imagePoint !== null;
  }
  return path;
}

/** Each dot is a very short line, to be stroked with round caps. */
function buildDotPath(points: ScenePoint[], camera: Camera, model: FlightModel): string {
  'worklet';
  let path = EMPTY_PATH;
  for (const point of points) {
    const imagePoint = projectVisiblePoint(point, camera, model);
    if (imagePoint) path += `M${formatPoint(imagePoint)}h0.1`;
  }
  return path;
}

/** Hides a label whose peak is not visible, or that would overlap a more important one. */
function layOutLabels(camera: Camera, model: FlightModel): LabelPlacement[] {
  'worklet';
  const { peaks, minLabelY, occluder } = model;
  const { viewport } = model.flight;
  const placements: LabelPlacement[] = [];
  for (const { point, labelWidth } of peaks) {
    const { x, y, depthM } = projectPoint(point, camera, viewport);
    const margin = labelWidth / 2 + LABEL_GAP;
    const labelX = clamp(x, margin, viewport.width - margin);
    const isOnScreen =
      depthM > MIN_DEPTH_M &&
      Math.abs(x - labelX) < (labelWidth - LABEL_HEIGHT) / 2 &&
      y - LABEL_STEM_HEIGHT - LABEL_HEIGHT > minLabelY &&
      y < viewport.bottomFraction * viewport.height;
    const isOverlapping = placements.some(
      (other, index) =>
        other.isVisible &&
        Math.abs(other.labelX - labelX) < margin + peaks[index]!.labelWidth / 2 &&
        Math.abs(other.y - y) < LABEL_HEIGHT + LABEL_STEM_HEIGHT,
    );
    const isVisible = isOnScreen && !isOverlapping && !isOccludedByTerrain(point, camera, occluder);
    placements.push({ x, y, labelX, isVisible });
  }
  return placements;
}

function getCameraUniforms(view: View, { width, height }: ImageSize, sceneRadiusM: number) {
  'worklet';
  const { camera } = view;
  const forward = getHeadingVector(camera.headingDeg);
  return {
    camera: [camera.eastM, camera.northM, camera.elevationM],
    forward: [forward.east, forward.north],
    vanishingPoint: [width / 2, camera.horizonFraction * height],
    focalLengthPx: camera.focalLength * width,
    farDepthM: getFarDepthM(camera, sceneRadiusM),
    ...getViewDepths(view),
  };
}

export function computeFrameGeometry(model: FlightModel, timeSec: number) {
  'worklet';
  const { flight, points, dotIndexes } = model;
  const view = getFlightView(flight, timeSec);
  const { camera } = view;
  const routeFraction = getRouteFraction(flight.timing, timeSec);
  const marker = sampleLine(points, routeFraction);
  const nextIndex = Math.ceil(routeFraction * (points.length - 1));
  const dotsAhead = dotIndexes.filter((index) => index >= nextIndex).map((index) => points[index]!);
  return {
    cameraUniforms: getCameraUniforms(view, flight.viewport, model.sceneRadiusM),
    walkedPath: buildLinePath(points.slice(0, nextIndex).concat(marker), camera, model),
    aheadPath: buildDotPath(dotsAhead, camera, model),
    marker: projectPoint(marker, camera, flight.viewport),
    labels: layOutLabels(camera, model),
  };
}
