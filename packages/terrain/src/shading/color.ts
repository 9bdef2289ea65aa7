/** 0xBBGGRR: with alpha in the top byte, it is an RGBA pixel on a little-endian machine. */
export type Color = number;

export const OPAQUE_ALPHA = 0xff << 24;

const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;

/** Parses `#RRGGBB`. */
export function parseColor(hex: string): Color {
  const rgb = Number.parseInt(hex.slice(1), 16);
  return (rgb >> 16) | (rgb & GREEN_MASK) | ((rgb & 0xff) << 16);
}

export function parsePalette<Name extends string>(
  hexByName: Record<Name, string>,
): Record<Name, Color> {
  const entries = Object.entries<string>(hexByName).map(([name, hex]) => [name, parseColor(hex)]);
  return Object.fromEntries(entries) as Record<Name, Color>;
}

/** Interpolates red and blue in one multiplication. `fraction` must be in [0, 1]. */
export function mixColors(from: Color, to: Color, fraction: number): Color {
  const toWeight = (fraction * 256) | 0;
  const fromWeight = 256 - toWeight;
  const redBlue =
    Math.imul(from & RED_BLUE_MASK, fromWeight) + Math.imul(to & RED_BLUE_MASK, toWeight);
  const green = Math.imul(from & GREEN_MASK, fromWeight) + Math.imul(to & GREEN_MASK, toWeight);
  return (((redBlue + 0x800080) >>> 8) & RED_BLUE_MASK) | (((green + 0x8000) >>> 8) & GREEN_MASK);
}

/** Multiplies by `light` per channel. A channel of 128 at `intensity` 1 changes nothing. */
export function illuminateColor(color: Color, light: Color, intensity: number): Color {
  const scale = intensity / 128;
  const red = Math.min(255, (color & 0xff) * (light & 0xff) * scale);
  const green = Math.min(255, ((color >> 8) & 0xff) * ((light >> 8) & 0xff) * scale);
  const blue = Math.min(255, (color >> 16) * (light >> 16) * scale);
  return red | (green << 8) | (blue << 16);
}
