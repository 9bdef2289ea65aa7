import { TILE_SIZE_PX, toMercatorX, toMercatorY, type Bounds, type LatLon } from '../geo';
import type { Quadtree, QuadtreeCell } from './quadtree';

/** The box that a marker and its label occupy. The boxes of two clusters never overlap. */
export const MARKER_BOX_WIDTH_PX = 104;
export const MARKER_BOX_HEIGHT_PX = 76;
/** Android rasterizes each marker view, so their number is limited. */
export const MAX_CLUSTER_COUNT = 60;

/** Cells are this many levels below the map's tiles, which makes them at most 64 px wide. */
const CELL_DEPTH_OFFSET = 2;
const MAX_CELL_SIZE_PX = TILE_SIZE_PX / 2 ** CELL_DEPTH_OFFSET;

export interface Cluster<Item> {
  /** The most important member. The cluster is drawn at its position. */
  topItem: Item;
  itemCount: number;
  /** A zoom at which the cluster is split; Infinity when all members have the same position. */
  expansionZoom: number;
}

interface CellGroup<Item> {
  topItem: Item;
  mercatorX: number;
  mercatorY: number;
  cells: QuadtreeCell<Item>[];
}

/**
 * Groups the items of a viewport. In order of importance, each cell joins the nearest cluster whose
 * marker box it would overlap, or else starts a cluster. `zoom` may be fractional. The result is in
 * descending order of importance, and every `topItem` is inside `bounds`.
 */
export function computeClusters<Item extends LatLon>(
  quadtree: Quadtree<Item>,
  { bounds, zoom }: { bounds: Bounds; zoom: number },
): Cluster<Item>[] {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const cells = quadtree
    .findCells(bounds, Math.ceil(zoom) + CELL_DEPTH_OFFSET)
    .sort((first, second) => first.topEntry.rank - second.topEntry.rank);

  const boxWidth = MARKER_BOX_WIDTH_PX / worldSizePx;
  const boxHeight = MARKER_BOX_HEIGHT_PX / worldSizePx;
  const groups: CellGroup<Item>[] = [];
  for (const cell of cells) {
    const { item } = cell.topEntry;
    const mercatorX = toMercatorX(item.lon);
    const mercatorY = toMercatorY(item.lat);
    let nearestGroup: CellGroup<Item> | undefined;
    // Distances are in marker boxes: two boxes overlap below 1.
    let nearestDistance = groups.length < MAX_CLUSTER_COUNT ? 1 : Infinity;
    for (const group of groups) {
      const distanceY = Math.abs(group.mercatorY - mercatorY) / boxHeight;
      if (distanceY >= nearestDistance) continue;
      const distanceX = getWrappedDistance(group.mercatorX, mercatorX) / boxWidth;
      if (distanceX >= nearestDistance) continue;
      nearestGroup = group;
      nearestDistance = Math.max(distanceX, distanceY);
    }
    if (nearestGroup) nearestGroup.cells.push(cell);
    else groups.push({ topItem: item, mercatorX, mercatorY, cells: [cell] });
  }

  return groups.map((group) => ({
    topItem: group.topItem,
    itemCount: group.cells.reduce((sum, cell) => sum + cell.itemCount, 0),
    expansionZoom: Math.max(zoom + 1, computeSplitZoom(group)),
  }));
}

/** Returns the zoom at which the cell of the outermost member is outside the marker box. */
function computeSplitZoom<Item>({ mercatorX, mercatorY, cells }: CellGroup<Item>): number {
  let extentX = 0;
  let extentY = 0;
  for (const { bounds } of cells) {
    extentX = Math.max(
      extentX,
      getWrappedDistance(mercatorX, toMercatorX(bounds.west)),
      getWrappedDistance(mercatorX, toMercatorX(bounds.east)),
    );
    extentY = Math.max(
      extentY,
      mercatorY - toMercatorY(bounds.north),
      toMercatorY(bounds.south) - mercatorY,
    );
  }
  const worldSizePx = Math.min(
    (MARKER_BOX_WIDTH_PX + MAX_CELL_SIZE_PX) / extentX,
    (MARKER_BOX_HEIGHT_PX + MAX_CELL_SIZE_PX) / extentY,
  );
  return Math.log2(worldSizePx / TILE_SIZE_PX);
}

/** Returns the distance between two Mercator x coordinates, across the antimeridian if shorter. */
function getWrappedDistance(firstX: number, secondX: number): number {
  const distance = Math.abs(firstX - secondX);
  return distance > 0.5 ? 1 - distance : distance;
}
