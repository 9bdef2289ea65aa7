import { mixColors, type Color } from '../shading/color';

export interface TextureSize {
  columnCount: number;
  rowCount: number;
}

/** Colors in row-major order. */
export interface Texture extends TextureSize {
  colors: Int32Array;
}

/** Interpolates bilinearly. `column` and `row` must be at least 0 and below the last index. */
export function sampleTexture(
  { columnCount, colors }: Texture,
  column: number,
  row: number,
): Color {
  const leftColumn = column | 0;
  const topRow = row | 0;
  const topIndex = topRow * columnCount + leftColumn;
  const bottomIndex = topIndex + columnCount;
  return mixColors(
    mixColors(colors[topIndex]!, colors[topIndex + 1]!, column - leftColumn),
    mixColors(colors[bottomIndex]!, colors[bottomIndex + 1]!, column - leftColumn),
    row - topRow,
  );
}
