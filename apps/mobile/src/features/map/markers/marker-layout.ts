import { MAX_CLUSTER_COUNT } from '@hiking/domain/cluster';
import type { MapSize } from '../../../platform/map-camera';
import type { EdgePadding, MapCamera, MapMarker, MapPolyline } from '../../../platform/map-view';
import { spacing } from '../../../ui';
import { projectToView } from '../camera-math';
import { ATTRIBUTION_HEIGHT } from '../MapAttribution';
import { containsBox, createCenteredBox, hasOverlap, translateBox, type Box } from './box';

/** Bounds the work for a long track, which is laid out again for each fix. */
const MAX_ROUTE_SAMPLE_COUNT = 500;

interface LabelCandidate {
  /** Relative to the marker's position. */
  box: Box;
  /** The distance between the marker's position and `box`. */
  offset: number;
  /** The marker with its label in `box`. */
  marker: MapMarker;
}

export interface TopoMarker extends MapMarker {
  /** The radius of the visible artwork. Without it, the marker occupies its whole frame. */
  radius?: number;
  /** An optional marker is omitted where a control, a label or an earlier one would overlap it. */
  isOptional?: boolean;
  /** The possible positions of an optional marker's label, in ascending order of `offset`. */
  labelCandidates?: readonly LabelCandidate[];
}

/** The sizes of the controls in the bottom corners of the map, as in a MapSheet's accessory. */
export interface ControlSizes {
  left?: MapSize | null;
  right?: MapSize | null;
}

interface LayoutOptions {
  camera: MapCamera;
  size: MapSize;
  padding: EdgePadding;
  controlSizes: ControlSizes;
  polylines: readonly MapPolyline[];
}

function getVisibleBox({ size, padding }: LayoutOptions): Box {
  return {
    x: padding.left,
    y: padding.top,
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom - ATTRIBUTION_HEIGHT,
  };
}

function listControlBoxes({ size, padding, controlSizes }: LayoutOptions): Box[] {
  return (['left', 'right'] as const).flatMap((corner) => {
    const controlSize = controlSizes[corner];
    if (!controlSize) return [];
    const width = controlSize.width + spacing.lg + spacing.xs;
    const height = controlSize.height + spacing.md + spacing.xs;
    const x = corner === 'left' ? 0 : size.width - width;
    return { x, y: size.height - padding.bottom - height, width, height };
  });
}

function sampleRouteBoxes({ polylines, camera, size }: LayoutOptions): Box[] {
  // A line and its casing share one array.
  const lines = [...new Set(polylines.map(({ positions }) => positions))];
  const vertexCount = lines.reduce((sum, positions) => sum + positions.length, 0);
  const stride = Math.ceil(vertexCount / MAX_ROUTE_SAMPLE_COUNT);
  const vertexBox = createCenteredBox(spacing.xs);
  const boxes: Box[] = [];
  for (const positions of lines) {
    for (let index = 0; index < positions.length; index += stride) {
      boxes.push(translateBox(vertexBox, projectToView(positions[index]!, camera, size)));
    }
  }
  return boxes;
}

function projectMarker(marker: TopoMarker, { camera, size }: LayoutOptions) {
  const { radius, anchor, width, height } = marker;
  const point = projectToView(marker.position, camera, size);
  const frame = { x: -anchor.x * width, y: -anchor.y * height, width, height };
  const box = translateBox(radius === undefined ? frame : createCenteredBox(radius), point);
  return { marker, point, box };
}

function countOverlaps(box: Box, otherBoxes: readonly Box[]): number {
  return otherBoxes.filter((otherBox) => hasOverlap(box, otherBox)).length;
}

/** Among the nearest `candidates`, returns the one over the fewest markers, then the least route. */
function chooseLabel(
  candidates: readonly LabelCandidate[],
  markerBoxes: readonly Box[],
  routeBoxes: readonly Box[],
): LabelCandidate | undefined {
  return candidates
    .filter(({ offset }) => offset === candidates[0]?.offset)
    .map((candidate) => ({
      ...candidate,
      markerCount: countOverlaps(candidate.box, markerBoxes),
      vertexCount: countOverlaps(candidate.box, routeBoxes),
    }))
    .sort(
      (first, second) =>
        first.markerCount - second.markerCount || first.vertexCount - second.vertexCount,
    )[0];
}

/**
 * Returns the markers to draw, with each label where nothing overlaps it. Earlier markers have
 * priority, and a marker with no free position for its label is drawn without it. Native maps have
 * no collision detection, so the result is valid only for `options.camera`.
 */
export function layOutMarkers(markers: readonly TopoMarker[], options: LayoutOptions): MapMarker[] {
  const visibleBox = getVisibleBox(options);
  const requiredMarkers = markers.filter(({ isOptional }) => !isOptional);
  const requiredBoxes = requiredMarkers.map((marker) => projectMarker(marker, options).box);
  const optionalMarkers = markers
    .filter(({ isOptional }) => isOptional)
    .map((marker) => projectMarker(marker, options))
    .filter(({ box }) => containsBox(visibleBox, box));
  const optionalBoxes = optionalMarkers.map(({ box }) => box);
  const routeBoxes = sampleRouteBoxes(options);

  const occupiedBoxes = listControlBoxes(options);
  const isFreeForLabel = (box: Box) =>
    containsBox(visibleBox, box) &&
    countOverlaps(box, occupiedBoxes) + countOverlaps(box, requiredBoxes) === 0;

  const keptMarkers: MapMarker[] = [];
  for (const { marker, point, box } of optionalMarkers) {
    if (keptMarkers.length === MAX_CLUSTER_COUNT) break;
    if (countOverlaps(box, occupiedBoxes) > 0) continue;
    const freeCandidates = (marker.labelCandidates ?? [])
      .map((candidate) => ({ ...candidate, box: translateBox(candidate.box, point) }))
      .filter((candidate) => isFreeForLabel(candidate.box));
    const label = chooseLabel(freeCandidates, optionalBoxes, routeBoxes);
    keptMarkers.push(label?.marker ?? marker);
    occupiedBoxes.push(box);
    if (label) occupiedBoxes.push(label.box);
  }
  return [...keptMarkers, ...requiredMarkers];
}
