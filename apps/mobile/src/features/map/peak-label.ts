export const PEAK_NAME_FONT_SIZE = 12.5;

const MAX_NAME_WIDTH = 140;
/** Fits the longest elevation, "29,032 ft". */
const MIN_LABEL_WIDTH = 60;
const HALO_MARGIN = 8;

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
export function estimatePeakLabelWidth(name: string): number {
  const nameWidth = Math.min(MAX_NAME_WIDTH, estimateTextWidth(name));
  return Math.max(MIN_LABEL_WIDTH, Math.ceil(nameWidth) + HALO_MARGIN);
}
