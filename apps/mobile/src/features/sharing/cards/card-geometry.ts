import { PixelRatio } from 'react-native';

// A card is designed in card units, and one unit is PIXELS_PER_UNIT pixels of the shared image.

const PIXELS_PER_UNIT = 3;

export type CardFormat = 'post' | 'story';

export interface CardSize {
  width: number;
  height: number;
}

export const CARD_SIZES: Record<CardFormat, CardSize> = {
  post: { width: 360, height: 450 },
  story: { width: 360, height: 640 },
};

export const CARD_MARGIN = 22;
/** Social networks draw their own controls over the top and the bottom of a story. */
export const VERTICAL_MARGINS: Record<CardFormat, number> = { post: CARD_MARGIN, story: 66 };

/** Converts card units to layout points, so that a capture has one resolution on every phone. */
export function toPoints(units: number): number {
  return (units * PIXELS_PER_UNIT) / PixelRatio.get();
}

export function toPointSize({ width, height }: CardSize): CardSize {
  return { width: toPoints(width), height: toPoints(height) };
}
