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

const LEAF_CAPACITY = 8;
/** Ends the subdivision of identical positions. A node at this depth is about 10 m wide. */
const MAX_DEPTH = 22;
const INITIAL_NEAREST_RADIUS_M = 2000;
const MAX_DISTANCE_M = Math.PI * EARTH_RADIUS_M;

interface Entry<Item> extends LatLon {
  item: Item;
  /** The insertion index. */
  rank: number;
  mercatorX: number;
  mercatorY: number;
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
      const entry = {
        item,
        rank,
        lat,
        lon,
        mercatorX: toMercatorX(lon),
        mercatorY: toMercatorY(lat),
      };
      if (this.root === undefined) this.root = createLeaf(entry);
      else insertEntry(this.root, entry, 0);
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

function createLeaf<Item>(entry: Entry<Item>): QuadtreeNode<Item> {
  const bounds = { west: entry.lon, south: entry.lat, east: entry.lon, north: entry.lat };
  return { topEntry: entry, itemCount: 1, bounds, entries: [entry], children: [] };
}

function insertEntry<Item>(node: QuadtreeNode<Item>, entry: Entry<Item>, depth: number): void {
  const { bounds, entries } = node;
  const { lat, lon } = entry;
  node.itemCount += 1;
  if (lon < bounds.west) bounds.west = lon;
  if (lon > bounds.east) bounds.east = lon;
  if (lat < bounds.south) bounds.south = lat;
  if (lat > bounds.north) bounds.north = lat;

  if (entries === null) {
    insertIntoChild(node, entry, depth + 1);
    return;
  }
  entries.push(entry);
  if (entries.length > LEAF_CAPACITY && depth < MAX_DEPTH) {
    node.entries = null;
    for (const movedEntry of entries) insertIntoChild(node, movedEntry, depth + 1);
  }
}

function insertIntoChild<Item>(
  parent: QuadtreeNode<Item>,
  entry: Entry<Item>,
  childDepth: number,
): void {
  const quadrant =
    getTileParity(entry.mercatorX, childDepth) + 2 * getTileParity(entry.mercatorY, childDepth);
  const child = parent.children[quadrant];
  if (child === undefined) parent.children[quadrant] = createLeaf(entry);
  else insertEntry(child, entry, childDepth);
}

/** The coordinate 1, the east or south edge of the world, belongs to the last tile. */
function getTileParity(mercatorCoordinate: number, depth: number): number {
  return mercatorCoordinate >= 1 ? 1 : (mercatorCoordinate * (1 << depth)) & 1;
}

function collectCells<Item>(
  node: QuadtreeNode<Item> | undefined,
  bounds: Bounds,
  remainingDepth: number,
  cells: QuadtreeCell<Item>[],
): void {
  if (node === undefined || !doBoundsIntersect(node.bounds, bounds)) return;
  if (remainingDepth <= 0) {
    if (isInBounds(node.topEntry, bounds)) cells.push(node);
  } else if (node.entries === null) {
    for (const child of node.children) collectCells(child, bounds, remainingDepth - 1, cells);
  } else {
    for (const entry of node.entries) {
      if (isInBounds(entry, bounds)) cells.push(createLeaf(entry));
    }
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
