import {
  computeDistanceM,
  EARTH_RADIUS_M,
  getBoundsAround,
  isInBounds,
  toMercatorX,
  toMercatorY,
  type Bounds,
  type LatLon,
} from '../geo';

/** Insertion leaves large leaves, and a query subdivides only those that it visits. */
const INSERTION_LEAF_CAPACITY = 128;
const QUERY_LEAF_CAPACITY = 8;
/** Ends the subdivision of identical positions. A node at this depth is about 10 m wide. */
const MAX_DEPTH = 22;
const TILE_COUNT = 2 ** MAX_DEPTH;
const INITIAL_NEAREST_RADIUS_M = 2000;
const MAX_DISTANCE_M = Math.PI * EARTH_RADIUS_M;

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
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({ item }) => item);
  }

  /** Returns up to `maxCount` items, nearest first. */
  findNearest(center: LatLon, maxCount: number): Item[] {
    for (let radiusM = INITIAL_NEAREST_RADIUS_M; ; radiusM *= 1.5) {
      const items = this.findInRadius(center, radiusM);
      if (items.length >= maxCount || radiusM > MAX_DISTANCE_M) return items.slice(0, maxCount);
    }
  }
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
