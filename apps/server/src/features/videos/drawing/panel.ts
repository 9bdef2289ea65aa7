import { smoothstep } from '@hiking/terrain/math';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawQuantity, drawText } from './text';

export const MARGIN = 48;

const FADE_DURATION_SEC = 0.35;
/** The start of each figure, and the end of the last, as fractions of the row's width. */
const COLUMN_FRACTIONS = [0, 0.33, 0.71, 1.03];

/** An overlay that is drawn over the terrain for part of the video. */
export interface Panel {
  startSec: number;
  endSec: number;
  /** The vertical offset from which the panel moves in while it appears. */
  entryOffsetY: number;
  drawPanel(routeFraction: number): void;
}

export function drawFadingPanel(
  context: SKRSContext2D,
  panel: Panel,
  timeSec: number,
  routeFraction: number,
): void {
  const entry = smoothstep(0, FADE_DURATION_SEC, timeSec - panel.startSec);
  const opacity = entry * smoothstep(0, FADE_DURATION_SEC, panel.endSec - timeSec);
  if (opacity === 0) return;
  context.save();
  context.globalAlpha = opacity;
  context.translate(0, (1 - entry) * panel.entryOffsetY);
  panel.drawPanel(routeFraction);
  context.restore();
}

export function fillRoundedRect(
  context: SKRSContext2D,
  [x, y, width, height]: [x: number, y: number, width: number, height: number],
  radius: number,
  color: string,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

/** Draws a disc with two peaks. */
export function drawPeakEmblem(
  context: SKRSContext2D,
  { x, y, radius }: { x: number; y: number; radius: number },
  colors: { disc: string; peaks: string },
): void {
  fillRoundedRect(context, [x - radius, y - radius, 2 * radius, 2 * radius], radius, colors.disc);
  context.fillStyle = colors.peaks;
  context.beginPath();
  context.moveTo(x - 0.62 * radius, y + 0.36 * radius);
  context.lineTo(x - 0.12 * radius, y - 0.48 * radius);
  context.lineTo(x + 0.17 * radius, y);
  context.lineTo(x + 0.3 * radius, y - 0.18 * radius);
  context.lineTo(x + 0.62 * radius, y + 0.36 * radius);
  context.fill();
}

/** Draws three figures above their labels. `y` is the baseline of the figures. */
export function drawFigureRow(
  context: SKRSContext2D,
  figures: { label: string; value: string }[],
  { x, y, width }: { x: number; y: number; width: number },
  colors: { value: string; label: string },
): void {
  figures.forEach(({ label, value }, index) => {
    const startX = x + COLUMN_FRACTIONS[index]! * width;
    const maxWidth = x + (COLUMN_FRACTIONS[index + 1]! - 0.03) * width - startX;
    drawQuantity(
      context,
      value,
      { x: startX, y, maxWidth },
      { size: 52, weight: 'Bold', color: colors.value },
    );
    drawText(context, label, startX, y + 38, { size: 24, weight: 'Medium', color: colors.label });
  });
}
