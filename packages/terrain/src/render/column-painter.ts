import { mixColors, OPAQUE_ALPHA, type Color } from '../shading/color';
import type { Frame } from './frame';

/** Paints one image column from the bottom up. Spans that share a pixel are averaged by coverage. */
export class ColumnPainter {
  /** Everything below this fractional row is painted. */
  topY: number;

  private readonly frame: Frame;
  private readonly x: number;

  constructor(frame: Frame, x: number) {
    this.frame = frame;
    this.x = x;
    this.topY = frame.height;
  }

  /** Paints a gradient from `topY` up to `endY`, which must be less than it. */
  paintSpan(endY: number, startColor: Color, endColor: Color, depthM: number): void {
    const { width, pixels, depthsM } = this.frame;
    const startY = this.topY;
    const clippedEndY = Math.max(0, endY);
    const fractionPerRow = 1 / (startY - endY);

    for (let row = Math.ceil(startY) - 1; row + 1 > clippedEndY; row--) {
      const index = row * width + this.x;
      const spanTopY = Math.max(row, clippedEndY);
      let color = mixColors(startColor, endColor, (startY - spanTopY) * fractionPerRow);
      if (row + 1 > startY) {
        color = mixColors(pixels[index]!, color, (startY - spanTopY) / (row + 1 - spanTopY));
      }
      pixels[index] = color | OPAQUE_ALPHA;
      depthsM[index] = depthM;
    }
    this.topY = clippedEndY;
  }
}
