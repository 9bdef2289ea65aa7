import {
  projectPoint,
  sampleLine,
  type Camera,
  type ImagePoint,
  type ScenePoint,
} from '@hiking/terrain/camera';
import { isPointVisible, projectVisibleParts, type Frame } from '@hiking/terrain/render';
import type { RouteStyle } from '@hiking/terrain/route';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { COLOR_BY_STYLE, fillCircle, strokeLines } from '../../relief/draw-route';
import { COLORS } from './text';
import { getSampleAt, VIDEO_SIZE, type VideoPlan } from './video-plan';

// Sizes are in pixels of the terrain frame.
const LINE_WIDTH = 4;
const CASING_WIDTH = 6.5;
const DOT_RADIUS = 1.3;
const SAMPLES_PER_DOT = 6;

/** Returns the track up to `routeFraction` as lines of one style each. */
function listWalkedRuns({ samples, points }: VideoPlan, routeFraction: number) {
  const runs: { style: RouteStyle; line: ScenePoint[] }[] = [];
  const endIndex = Math.ceil(routeFraction * (samples.length - 1));
  for (let index = 1; index <= endIndex; index++) {
    const { style } = samples[index]!;
    const previousStyle = samples[index - 1]!.style;
    if (style === null || previousStyle === null) continue;
    const start = points[index - 1]!;
    const end = index === endIndex ? sampleLine(points, routeFraction) : points[index]!;
    const run = runs.at(-1);
    if (run?.style === style && run.line.at(-1) === start) run.line.push(end);
    else runs.push({ style, line: [start, end] });
  }
  return runs;
}

/** Returns dots for the visible track ahead, and for the walked track that a ridge hides. */
function listDots(
  { samples, points }: VideoPlan,
  routeFraction: number,
  { camera, frame }: { camera: Camera; frame: Frame },
): ImagePoint[] {
  return points.flatMap((point, index) => {
    if (index % SAMPLES_PER_DOT !== 0 || samples[index]!.style === null) return [];
    const dot = projectPoint(point, camera, frame);
    const isAhead = index > routeFraction * (points.length - 1);
    return isPointVisible(frame, dot) === isAhead ? dot : [];
  });
}

/** Draws the speed-colored line up to `routeFraction`, and the hiker's marker at its end. */
export function drawTrackLine(
  context: SKRSContext2D,
  plan: VideoPlan,
  routeFraction: number,
  { camera, frame }: { camera: Camera; frame: Frame },
): void {
  const runs = listWalkedRuns(plan, routeFraction).map(({ style, line }) => ({
    style,
    parts: projectVisibleParts(frame, camera, line),
  }));
  context.save();
  context.scale(VIDEO_SIZE.width / frame.width, VIDEO_SIZE.height / frame.height);
  for (const dot of listDots(plan, routeFraction, { camera, frame })) {
    fillCircle(context, dot, DOT_RADIUS, COLORS.mutedWhite);
  }
  strokeLines(
    context,
    runs.flatMap((run) => run.parts),
    COLORS.white,
    CASING_WIDTH,
  );
  for (const { style, parts } of runs) {
    strokeLines(context, parts, COLOR_BY_STYLE[style], LINE_WIDTH);
  }
  if (getSampleAt(plan, routeFraction).style !== null) {
    const marker = projectPoint(sampleLine(plan.points, routeFraction), camera, frame);
    fillCircle(context, marker, 14, 'rgba(255, 255, 255, 0.3)');
    fillCircle(context, marker, 7.5, COLORS.white);
    fillCircle(context, marker, 5, COLORS.text);
  }
  context.restore();
}
