import {
  computeDistanceM,
  getBoundsAround,
  isInBounds,
  RADIANS_PER_DEGREE,
  toMercatorX,
  toMercatorY,
  wrapDegrees,
  type Bounds,
  type LatLon,
} from '../geo';

/** Insertion leaves large leaves, and a query subdivides only those that it visits. */
const INSERTION_LEAF_CAPACITY = 128;
const QUERY_LEAF_CAPACITY = 8;
/** Ends the subdivision of identical positions. A node at this depth is about 10 m wide. */
const MAX_DEPTH = 22;
const TILE_COUNT = 2 ** MAX_DEPTH;

interface Entry<Item> extends LatLon {
  item: Item;
  /** The insertion index. */
  rank: number;
  /** The coordinates of the tile at MAX_DEPTH. */
  tileX: number;
  tileY: number;
}

/** A summary of the items in one quadtree node, or of a single item. */
export interface QuadtreeCell<Item> {
  /** The entry with the lowest rank. */
  topEntry: Entry<Item>;
  itemCount: number;
  /** The bounding box of the items. */
  bounds: Bounds;
}

interface QuadtreeNode<Item> extends QuadtreeCell<Item> {
  depth: number;
  /** Null once the node is subdivided. */
  entries: Entry<Item>[] | null;
  children: (QuadtreeNode<Item> | undefined)[];
}

/** A Web Mercator point index whose nodes at depth d are the map tiles of zoom d. */
export class Quadtree<Item extends LatLon> {
  private root: QuadtreeNode<Item> | undefined;

  constructor(items: readonly Item[] = []) {
    this.addItems(items);
  }

  /** Items must be added in descending order of importance. */
  addItems(items: readonly Item[]): void {
    for (const item of items) {
      const { lat, lon } = item;
      const rank = this.root?.itemCount ?? 0;
      const tileX = toTileCoordinate(toMercatorX(lon));
      const tileY = toTileCoordinate(toMercatorY(lat));
      const entry = { item, rank, lat, lon, tileX, tileY };
      if (this.root === undefined) this.root = createLeaf(entry, 0);
      else insertEntry(this.root, entry);
    }
  }

  /** Returns the cells, none larger than a node at `depth`, whose top entry is inside `bounds`. */
  findCells(bounds: Bounds, depth: number): QuadtreeCell<Item>[] {
    const cells: QuadtreeCell<Item>[] = [];
    for (const part of splitAtAntimeridian(bounds)) collectCells(this.root, part, depth, cells);
    return cells;
  }

  /** The longitudes of `bounds` may lie outside [-180, 180]. */
  findInBounds(bounds: Bounds): Item[] {
    return this.findCells(bounds, Infinity).map((cell) => cell.topEntry.item);
  }

  /** Returns the items within `radiusM`, nearest first. */
  findInRadius(center: LatLon, radiusM: number): Item[] {
    return this.findInBounds(getCircleBounds(center, radiusM))
      .map((item) => ({ item, distanceM: computeDistanceM(center, item) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort(compareDistances)
      .map(({ item }) => item);
  }

  /** Returns up to `maxCount` items, nearest first. */
  findNearest(center: LatLon, maxCount: number): Item[] {
    const neighbors: { item: Item; distanceM: number }[] = [];
    const isCandidate = (distanceM: number) =>
      distanceM < (neighbors[maxCount - 1]?.distanceM ?? Infinity);

    function visitNode(node: QuadtreeNode<Item>): void {
      subdivideFullLeaf(node, QUERY_LEAF_CAPACITY);
      for (const { item } of node.entries ?? []) {
        const distanceM = computeDistanceM(center, item);
        if (!isCandidate(distanceM)) continue;
        let index = neighbors.length;
        while (index > 0 && neighbors[index - 1]!.distanceM > distanceM) index--;
        neighbors.splice(index, 0, { item, distanceM });
      }
      const children = node.children
        .filter((child) => child !== undefined)
        .map((child) => ({ child, distanceM: computeDistanceToBoundsM(center, child.bounds) }))
        .sort(compareDistances);
      for (const { child, distanceM } of children) {
        if (isCandidate(distanceM)) visitNode(child);
      }
    }

    if (this.root) visitNode(this.root);
    return neighbors.slice(0, maxCount).map(({ item }) => item);
  }
}

function compareDistances(first: { distanceM: number }, second: { distanceM: number }): number {
  return first.distanceM - second.distanceM;
}

/** Returns the great-circle distance to the nearest point of `bounds`. */
function computeDistanceToBoundsM(center: LatLon, { west, south, east, north }: Bounds): number {
  const lonGap = Math.max(
    0,
    Math.abs(wrapDegrees(center.lon - (west + east) / 2)) - (east - west) / 2,
  );
  const computeDistanceAtLat = (lat: number) =>
    computeDistanceM(center, { lat, lon: center.lon + lonGap });
  if (lonGap >= 90) return Math.min(computeDistanceAtLat(south), computeDistanceAtLat(north));

  // The nearest point of another meridian is poleward of `center`.
  const tangent = Math.tan(center.lat * RADIANS_PER_DEGREE) / Math.cos(lonGap * RADIANS_PER_DEGREE);
  const nearestLat = Math.atan(tangent) / RADIANS_PER_DEGREE;
  return computeDistanceAtLat(Math.min(north, Math.max(south, nearestLat)));
}

function toTileCoordinate(mercatorCoordinate: number): number {
  return mercatorCoordinate >= 1 ? TILE_COUNT - 1 : Math.trunc(mercatorCoordinate * TILE_COUNT);
}

function createLeaf<Item>(entry: Entry<Item>, depth: number): QuadtreeNode<Item> {
  const bounds = { west: entry.lon, south: entry.lat, east: entry.lon, north: entry.lat };
  return { topEntry: entry, itemCount: 1, bounds, depth, entries: [entry], children: [] };
}

/** Iterates instead of recursing, because function calls dominate this path on an interpreter. */
function insertEntry<Item>(startNode: QuadtreeNode<Item>, entry: Entry<Item>): void {
  const { lat, lon, tileX, tileY } = entry;
  let node = startNode;
  while (true) {
    const { bounds, entries, children, depth } = node;
    node.itemCount += 1;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;

    if (entries !== null) {
      entries.push(entry);
      subdivideFullLeaf(node, INSERTION_LEAF_CAPACITY);
      return;
    }
    const depthBit = TILE_COUNT >> (depth + 1);
    const quadrant = (tileX & depthBit ? 1 : 0) + (tileY & depthBit ? 2 : 0);
    const child = children[quadrant];
    if (child === undefined) {
      children[quadrant] = createLeaf(entry, depth + 1);
      return;
    }
    node = child;
  }
}

function subdivideFullLeaf<Item>(node: QuadtreeNode<Item>, capacity: number): void {
  const { entries } = node;
  if (entries === null || entries.length <= capacity || node.depth === MAX_DEPTH) return;
  node.entries = null;
  node.itemCount = 0;
  for (const entry of entries) insertEntry(node, entry);
}

function collectCells<Item>(
  node: QuadtreeNode<Item> | undefined,
  bounds: Bounds,
  cellDepth: number,
  cells: QuadtreeCell<Item>[],
): void {
  if (node === undefined || !doBoundsIntersect(node.bounds, bounds)) return;
  if (node.depth >= cellDepth) {
    if (isInBounds(node.topEntry, bounds)) cells.push(node);
    return;
  }
  subdivideFullLeaf(node, QUERY_LEAF_CAPACITY);
  for (const child of node.children) collectCells(child, bounds, cellDepth, cells);
  for (const entry of node.entries ?? []) {
    if (isInBounds(entry, bounds)) cells.push(createLeaf(entry, MAX_DEPTH));
  }
}

function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

/** Takes the longitude span at the poleward edge, where a degree is shortest. */
function getCircleBounds(center: LatLon, radiusM: number): Bounds {
  const { south, north } = getBoundsAround(center, radiusM);
  const polewardLat = Math.min(90, Math.max(north, -south));
  return { ...getBoundsAround({ lat: polewardLat, lon: center.lon }, radiusM), south, north };
}

/** Returns one or two disjoint boxes that cover the longitudes of `bounds` within [-180, 180]. */
function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const { west, east } = bounds;
  if (east - west >= 360) return [{ ...bounds, west: -180, east: 180 }];
  if (east > 180) return [bounds, { ...bounds, west: west - 360, east: east - 360 }];
  if (west < -180) return [bounds, { ...bounds, west: west + 360, east: east + 360 }];
  return [bounds];
}
