import { RADIANS_PER_DEGREE } from '../geo';
import { computeSmoothingWeight, type CameraOrientation } from './orientation';
import { computeFocalLength, projectDirection, type Direction, type ViewSize } from './projection';

// Labels are parallel slanted strips that start on one baseline above the skyline. Two of them
// cannot overlap, whatever their text, while they start at least LABEL_SPACING apart.

export const LABEL_SLANT_DEG = 60;
export const LABEL_THICKNESS = 44;
export const LABEL_SPACING = LABEL_THICKNESS / Math.sin(LABEL_SLANT_DEG * RADIANS_PER_DEGREE);
export const MAX_LABEL_LENGTH = 200;
/** The length that a label's elevation and distance need. */
const MIN_LABEL_LENGTH = 130;

/** The extra spacing that a new label needs, so that one at the limit does not flicker. */
const SPACING_HYSTERESIS = 2;
/** Labels are placed this far beyond both sides, so that they slide into view. */
const OFFSCREEN_MARGIN = 120;
const MIN_LEADER_LENGTH = 36;
const BASELINE_TIME_CONSTANT_MS = 90;

export interface LabelTarget extends Direction {
  id: string;
}

/** The position of a summit in the view. Its label starts directly above, on the baseline. */
export interface LabelAnchor {
  id: string;
  x: number;
  y: number;
}

export interface LabelLayout {
  anchors: LabelAnchor[];
  baselineY: number;
}

/** Returns the difference in bearing at which two labels fit side by side in a level view. */
export function computeLabelSeparationDeg(size: ViewSize): number {
  return (LABEL_SPACING + 2 * SPACING_HYSTERESIS) / computeFocalLength(size) / RADIANS_PER_DEGREE;
}

/** Returns the length at which a label rises by `availableHeight`, within the length limits. */
export function computeLabelLength(availableHeight: number): number {
  'worklet';
  const slantRad = LABEL_SLANT_DEG * RADIANS_PER_DEGREE;
  const length = (availableHeight - LABEL_THICKNESS * Math.cos(slantRad)) / Math.sin(slantRad);
  return Math.min(MAX_LABEL_LENGTH, Math.max(MIN_LABEL_LENGTH, Math.floor(length)));
}

/** `targets` are in order of priority: the later of two labels that would overlap is omitted. */
export function layOutLabels(
  targets: readonly LabelTarget[],
  orientation: CameraOrientation,
  size: ViewSize,
  previousAnchors: readonly LabelAnchor[] = [],
): LabelLayout {
  'worklet';
  const anchors: LabelAnchor[] = [];
  let skylineY = size.height;
  for (const target of targets) {
    const point = projectDirection(target, orientation, size);
    if (point === null || point.y < 0 || point.y > size.height) continue;
    if (point.x < -OFFSCREEN_MARGIN || point.x > size.width + OFFSCREEN_MARGIN) continue;

    const wasPlaced = previousAnchors.some(({ id }) => id === target.id);
    const minSpacing = wasPlaced ? LABEL_SPACING : LABEL_SPACING + SPACING_HYSTERESIS;
    if (anchors.some(({ x }) => Math.abs(x - point.x) < minSpacing)) continue;
    anchors.push({ id: target.id, x: point.x, y: point.y });
    skylineY = Math.min(skylineY, point.y);
  }
  return { anchors, baselineY: skylineY - MIN_LEADER_LENGTH };
}

/** Eases the jump of the baseline when the highest summit enters or leaves the view. */
export function smoothBaseline(
  previous: LabelLayout,
  layout: LabelLayout,
  elapsedMs: number,
): LabelLayout {
  'worklet';
  if (previous.anchors.length === 0) return layout;
  const weight = computeSmoothingWeight(elapsedMs, BASELINE_TIME_CONSTANT_MS);
  const baselineY = previous.baselineY + weight * (layout.baselineY - previous.baselineY);
  return { anchors: layout.anchors, baselineY };
}
