import { projectPoint, sampleLine, type Camera, type ScenePoint } from '@hiking/terrain/camera';
import { projectVisibleParts, type Frame } from '@hiking/terrain/render';
import type { RouteStyle } from '@hiking/terrain/route';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { COLOR_BY_STYLE, fillCircle, strokeLines } from '../../relief/draw-route';
import { COLORS } from './text';
import { getSampleAt, type VideoPlan } from './video-plan';

const LINE_WIDTH = 8;
const CASING_WIDTH = 13;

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
  strokeLines(
    context,
    runs.flatMap((run) => run.parts),
    COLORS.white,
    CASING_WIDTH,
  );
  for (const { style, parts } of runs)
    strokeLines(context, parts, COLOR_BY_STYLE[style], LINE_WIDTH);

  if (getSampleAt(plan, routeFraction).style === null) return;
  const marker = projectPoint(sampleLine(plan.points, routeFraction), camera, frame);
  fillCircle(context, marker, 28, 'rgba(255, 255, 255, 0.3)');
  fillCircle(context, marker, 15, COLORS.white);
  fillCircle(context, marker, 10, COLORS.text);
}
