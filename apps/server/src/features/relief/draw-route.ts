import type { LatLon } from '@hiking/domain/geo';
import { projectPoint, type Camera, type ImagePoint } from '@hiking/terrain/camera';
import { drapeLine, projectVisibleParts, type Frame } from '@hiking/terrain/render';
import type { RouteRun, RouteStyle } from '@hiking/terrain/route';
import type { Scene } from '@hiking/terrain/scene';
import type { SKRSContext2D } from '@napi-rs/canvas';

/** Gives 4 points on a phone that is 390 points wide. */
const LINE_WIDTH_FRACTION = 4 / 390;
const CASING_COLOR = '#FFFFFF';
const HIDDEN_LINE_COLOR = 'rgba(255, 255, 255, 0.6)';
const END_DOT_COLOR = '#17211B';
const SUMMIT_COLOR = '#1F4D36';

export const COLOR_BY_STYLE: Record<RouteStyle, string> = {
  planned: '#2457D6',
  slow: '#E5484D',
  medium: '#F5B800',
  fast: '#23A559',
  excluded: '#D5DAD6',
};

export interface DrawnRoute {
  runs: readonly RouteRun[];
  summit?: LatLon;
}

export function strokeLines(
  context: SKRSContext2D,
  lines: ImagePoint[][],
  color: string,
  width: number,
  isDotted = false,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.setLineDash(isDotted ? [0.1, 2.2 * width] : []);
  for (const line of lines) {
    context.beginPath();
    for (const { x, y } of line) context.lineTo(x, y);
    context.stroke();
  }
}

export function fillCircle(
  context: SKRSContext2D,
  { x, y, depthM }: ImagePoint,
  radius: number,
  color: string,
) {
  if (depthM <= 0) return;
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Draws the peak marker of the app's map: a triangle on a disc. */
export function drawSummitDisc(context: SKRSContext2D, point: ImagePoint, radius: number): void {
  const { x, y } = point;
  fillCircle(context, point, radius, CASING_COLOR);
  fillCircle(context, point, 0.84 * radius, SUMMIT_COLOR);
  context.fillStyle = CASING_COLOR;
  context.beginPath();
  context.moveTo(x, y - 0.48 * radius);
  context.lineTo(x + 0.46 * radius, y + 0.32 * radius);
  context.lineTo(x - 0.46 * radius, y + 0.32 * radius);
  context.fill();
}

/** Draws `runs` over a rendered frame. Where a ridge hides the route, only faint dots remain. */
export function drawRoute(
  context: SKRSContext2D,
  { runs, summit }: DrawnRoute,
  { scene, camera, frame }: { scene: Scene; camera: Camera; frame: Frame },
): void {
  const width = LINE_WIDTH_FRACTION * frame.width;
  const projectedRuns = runs.map(({ style, positions }) => {
    const line = drapeLine(scene, positions);
    const points = line.map((point) => projectPoint(point, camera, frame));
    return { style, points, visibleParts: projectVisibleParts(frame, camera, line) };
  });
  const walkedRuns = projectedRuns.filter((run) => run.style !== 'excluded');

  strokeLines(
    context,
    walkedRuns.map((run) => run.points),
    HIDDEN_LINE_COLOR,
    0.5 * width,
    true,
  );
  strokeLines(
    context,
    walkedRuns.flatMap((run) => run.visibleParts),
    CASING_COLOR,
    1.65 * width,
  );
  for (const { style, visibleParts } of projectedRuns) {
    const isExcluded = style === 'excluded';
    strokeLines(
      context,
      visibleParts,
      COLOR_BY_STYLE[style],
      isExcluded ? 0.7 * width : width,
      isExcluded,
    );
  }

  const start = projectedRuns[0]?.points[0];
  const end = projectedRuns.at(-1)?.points.at(-1);
  if (start === undefined || end === undefined) return;
  fillCircle(context, start, 1.45 * width, END_DOT_COLOR);
  fillCircle(context, start, 0.85 * width, CASING_COLOR);
  fillCircle(context, end, 1.45 * width, CASING_COLOR);
  fillCircle(context, end, 0.9 * width, END_DOT_COLOR);
  if (summit === undefined) return;
  drawSummitDisc(context, projectPoint(drapeLine(scene, [summit])[0]!, camera, frame), 2.3 * width);
}
