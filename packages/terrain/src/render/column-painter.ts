import { mixColors, OPAQUE_ALPHA, type Color } from '../shading/color';
import type { Frame } from './frame';

/** Paints one image column from the bottom up. Spans that share a pixel are averaged by coverage. */
export class ColumnPainter {
  /** Everything below this fractional row is painted. */
  topY = 0;

  private topColor: Color | null = null;
  private readonly frame: Frame;
  private readonly x: number;

  constructor(frame: Frame, x: number) {
    this.frame = frame;
    this.x = x;
    this.topY = frame.height;
  }

  /** Makes the next span start with its own color, as at the edge of a ridge. */
  endGradient(): void {
    this.topColor = null;
  }

  /** Continues the gradient from `topY` up to `endY`, which must be less than it. */
  paintSpan(endY: number, endColor: Color, depthM: number): void {
    const { width, pixels, depthsM } = this.frame;
    const startY = this.topY;
    const startColor = this.topColor ?? endColor;
    this.topY = endY > 0 ? endY : 0;
    this.topColor = endColor;
    const startRow = startY | 0;
    const endRow = this.topY | 0;

    if (startY > startRow) {
      const index = startRow * width + this.x;
      const coveredTopY = endY > startRow ? endY : startRow;
      const weight = (startY - coveredTopY) / (startRow + 1 - coveredTopY);
      pixels[index] = mixColors(pixels[index]!, startColor, weight) | OPAQUE_ALPHA;
    }

    const fractionPerRow = 1 / (startRow - endRow);
    for (let row = startRow - 1; row >= endRow; row--) {
      const index = row * width + this.x;
      pixels[index] =
        mixColors(startColor, endColor, (startRow - row) * fractionPerRow) | OPAQUE_ALPHA;
      depthsM[index] = depthM;
    }
  }
}
