import { projectPoint, type Camera } from '@hiking/terrain/camera';
import { clamp, smoothstep } from '@hiking/terrain/math';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawSummitDisc } from '../../relief/draw-route';
import { drawPeakEmblem, fillRoundedRect, type Panel } from './panel';
import { COLORS, drawText, fitText } from './text';
import { SUMMIT_REST_SEC, VIDEO_SIZE, type VideoPlan } from './video-plan';

const BANNER = { x: 24, y: 96, width: VIDEO_SIZE.width - 48, height: 136 };
const RING_DELAYS_SEC = [0, 0.35, 0.7];
const RING_DURATION_SEC = 1.3;
const MARKER_RADIUS = 17;
const STEM_HEIGHT = 56;
const LABEL_HEIGHT = 52;

type Summit = NonNullable<VideoPlan['summit']>;

export function createSummitBanner(
  context: SKRSContext2D,
  { messages }: VideoPlan,
  summit: Summit,
): Panel {
  const textX = BANNER.x + 132;
  const label = fitText(
    context,
    summit.label,
    { size: 30, weight: 'Medium', color: COLORS.text },
    BANNER.width - 164,
  );
  return {
    startSec: summit.reachedSec - 0.1,
    endSec: summit.reachedSec + SUMMIT_REST_SEC + 0.6,
    entryOffsetY: -60,
    drawPanel() {
      fillRoundedRect(
        context,
        [BANNER.x, BANNER.y, BANNER.width, BANNER.height],
        40,
        COLORS.accent,
      );
      drawPeakEmblem(
        context,
        { x: BANNER.x + 68, y: BANNER.y + 68, radius: 42 },
        { disc: COLORS.text, peaks: COLORS.accent },
      );
      drawText(context, messages.summitReached, textX, BANNER.y + 62, {
        size: 40,
        weight: 'Bold',
        color: COLORS.text,
      });
      drawText(context, label.text, textX, BANNER.y + 104, label.style);
    },
  };
}

function drawRings(context: SKRSContext2D, x: number, y: number, elapsedSec: number): void {
  for (const delaySec of RING_DELAYS_SEC) {
    const fraction = (elapsedSec - delaySec) / RING_DURATION_SEC;
    if (fraction <= 0 || fraction >= 1) continue;
    const radius = 190 * Math.sqrt(fraction);
    context.globalAlpha = 1 - fraction;
    context.strokeStyle = COLORS.accent;
    context.lineWidth = 7;
    context.beginPath();
    context.ellipse(x, y, radius, 0.45 * radius, 0, 0, 2 * Math.PI);
    context.stroke();
  }
}

/** Returns a function that draws the summit's marker and label, and rings at the arrival. */
export function createSummitMarker(context: SKRSContext2D, summit: Summit) {
  const label = fitText(
    context,
    summit.label,
    { size: 26, weight: 'Bold', color: COLORS.white, align: 'center' },
    480,
  );
  const halfWidth = label.width / 2 + 22;

  return function drawSummitMarker(camera: Camera, timeSec: number): void {
    const { x, y, depthM } = projectPoint(summit.point, camera, VIDEO_SIZE);
    if (depthM <= 0) return;
    const elapsedSec = timeSec - summit.reachedSec;
    const labelX = clamp(x, halfWidth + 8, VIDEO_SIZE.width - halfWidth - 8);
    const labelY = y - STEM_HEIGHT - LABEL_HEIGHT;
    context.save();
    drawSummitDisc(context, { x, y, depthM }, MARKER_RADIUS);
    drawRings(context, x, y, elapsedSec);
    // The label fades out at the sides, and at the top, where the title is.
    context.globalAlpha =
      smoothstep(190, 230, labelY) * smoothstep(20, 60, Math.min(x, VIDEO_SIZE.width - x));
    fillRoundedRect(
      context,
      [x - 1.5, y - STEM_HEIGHT, 3, STEM_HEIGHT - MARKER_RADIUS],
      0,
      COLORS.overlay,
    );
    fillRoundedRect(
      context,
      [labelX - halfWidth, labelY, 2 * halfWidth, LABEL_HEIGHT],
      LABEL_HEIGHT / 2,
      COLORS.overlay,
    );
    drawText(context, label.text, labelX, labelY + 35, label.style);
    context.restore();
  };
}
