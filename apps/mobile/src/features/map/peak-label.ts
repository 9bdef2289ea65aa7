import type { Box } from './markers/box';

export const PEAK_NAME_FONT_SIZE = 12.5;
/** The space on each side of the text. */
export const HALO_MARGIN = 3;

const MAX_NAME_WIDTH = 140;
/** Fits the longest elevation, "29,032 ft". */
const MIN_LABEL_WIDTH = 60;
const LABEL_HEIGHT = 28;
const LABEL_GAP = 2;
/** Distances from the summit that clear one marker on it, and a group of markers around it. */
const FALLBACK_LABEL_OFFSETS = [26, 38];

export interface LabelPosition {
  side: 'below' | 'above' | 'right' | 'left';
  /** The distance between the summit and `box`. */
  offset: number;
  /** Relative to the summit. */
  box: Box;
}

/** Returns an upper estimate of the advance of `character` in Pretendard Bold, in em. */
function estimateAdvance(character: string): number {
  if (/[ijlI.,' ]/.test(character)) return 0.29;
  if (/[frt()-]/.test(character)) return 0.42;
  if (/[mwMW\u1100-\u{10ffff}]/u.test(character)) return 1;
  return character === character.toLowerCase() ? 0.61 : 0.74;
}

export function estimateTextWidth(text: string): number {
  const advanceSum = [...text].reduce((sum, character) => sum + estimateAdvance(character), 0);
  return advanceSum * PEAK_NAME_FONT_SIZE;
}

export function truncatePeakName(name: string): string {
  if (estimateTextWidth(name) <= MAX_NAME_WIDTH) return name;
  let prefix = '';
  for (const character of name) {
    if (estimateTextWidth(`${prefix}${character}…`) > MAX_NAME_WIDTH) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}

/** A marker needs its size before it is laid out, so the text is not measured. */
function estimateLabelWidth(name: string): number {
  const nameWidth = Math.min(MAX_NAME_WIDTH, estimateTextWidth(name));
  return Math.max(MIN_LABEL_WIDTH, Math.ceil(nameWidth) + 2 * HALO_MARGIN);
}

/** Lists the positions for the label of a disc of `radius`, in order of preference. */
export function listLabelPositions(name: string, radius: number): LabelPosition[] {
  const width = estimateLabelWidth(name);
  const height = LABEL_HEIGHT;
  return [radius + LABEL_GAP, ...FALLBACK_LABEL_OFFSETS].flatMap((offset): LabelPosition[] => [
    { side: 'below', offset, box: { x: -width / 2, y: offset, width, height } },
    { side: 'above', offset, box: { x: -width / 2, y: -offset - height, width, height } },
    { side: 'right', offset, box: { x: offset, y: -height / 2, width, height } },
    { side: 'left', offset, box: { x: -offset - width, y: -height / 2, width, height } },
  ]);
}
