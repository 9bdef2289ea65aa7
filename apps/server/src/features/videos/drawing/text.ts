import { createRequire } from 'node:module';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

const FONT_WEIGHTS = ['Medium', 'Bold'] as const;
const DIGIT_WIDTH_EM = 0.62;
const UNIT_SCALE = 0.52;
/** Captures the text after a number, so that `split` returns the units at odd indexes. */
const UNIT_PATTERN = /([^\d.,:\-–]+)/;
/** The font has no emoji, and a server need not have another font. */
const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f|\u20e3/gu;

export const COLORS = {
  white: '#FFFFFF',
  mutedWhite: 'rgba(255, 255, 255, 0.82)',
  overlay: 'rgba(15, 21, 18, 0.86)',
  card: '#FAF9F5',
  border: '#E3E2D9',
  text: '#17211B',
  textSecondary: '#5B665F',
  brand: '#1F4D36',
  accent: '#C9F26B',
};

for (const weight of FONT_WEIGHTS) {
  const family = `Pretendard${weight}`;
  const fontPath = createRequire(import.meta.url).resolve(
    `pretendard-jp/dist/public/static/PretendardJP-${weight}.otf`,
  );
  // The registry belongs to the process, and so outlives each worker thread.
  if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(fontPath, family);
}

interface TextStyle {
  size: number;
  weight: (typeof FONT_WEIGHTS)[number];
  color: string;
  align?: 'left' | 'center' | 'right';
}

function applyStyle(
  context: SKRSContext2D,
  { size, weight, color, align = 'left' }: TextStyle,
): void {
  context.font = `${size}px Pretendard${weight}`;
  context.fillStyle = color;
  context.textAlign = align;
}

function measureWidth(context: SKRSContext2D, text: string, style: TextStyle): number {
  applyStyle(context, style);
  return context.measureText(text).width;
}

/** `y` is the baseline. */
export function drawText(
  context: SKRSContext2D,
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): void {
  applyStyle(context, style);
  context.fillText(text, x, y);
}

/** Removes emoji, shrinks the text by up to a quarter, and then shortens it with an ellipsis. */
export function fitText(
  context: SKRSContext2D,
  fullText: string,
  fullStyle: TextStyle,
  maxWidth: number,
) {
  let text = fullText.replace(EMOJI_PATTERN, '').replace(/ +/g, ' ').trim();
  const scale = Math.min(1, Math.max(0.75, maxWidth / measureWidth(context, text, fullStyle)));
  const style = { ...fullStyle, size: Math.floor(fullStyle.size * scale) };
  const characters = [...text];
  while (measureWidth(context, text, style) > maxWidth) {
    characters.pop();
    text = `${characters.join('').trimEnd()}…`;
  }
  return { text, style, width: measureWidth(context, text, style) };
}

/** Splits "2 h 10 min" into small units and digits of equal width, so that a counter does not jitter. */
function layOutQuantity(context: SKRSContext2D, quantity: string, style: TextStyle) {
  const unitStyle = { ...style, size: Math.round(style.size * UNIT_SCALE) };
  return quantity.split(UNIT_PATTERN).flatMap((part, index) => {
    if (index % 2 === 1)
      return { text: part, style: unitStyle, width: measureWidth(context, part, unitStyle) };
    return [...part].map((text) => ({
      text,
      style,
      width: /\d/.test(text) ? DIGIT_WIDTH_EM * style.size : measureWidth(context, text, style),
    }));
  });
}

/** Scales the quantity down when it is wider than `maxWidth`. */
export function drawQuantity(
  context: SKRSContext2D,
  quantity: string,
  { x, y, maxWidth }: { x: number; y: number; maxWidth: number },
  style: TextStyle,
): void {
  const parts = layOutQuantity(context, quantity, style);
  const scale = Math.min(1, maxWidth / parts.reduce((sum, part) => sum + part.width, 0));
  context.save();
  context.translate(x, y);
  context.scale(scale, scale);
  let startX = 0;
  for (const part of parts) {
    drawText(
      context,
      part.text,
      startX + (part.width - measureWidth(context, part.text, part.style)) / 2,
      0,
      part.style,
    );
    startX += part.width;
  }
  context.restore();
}
