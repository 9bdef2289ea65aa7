import { computeDistanceM, getBoundsAround, isInBounds, type LatLon } from '@hiking/domain/geo';

export interface Neighbor<Item> {
  item: Item;
  distanceM: number;
}

/** A point index that, unlike a packed R-tree, accepts insertions between queries. */
export class SpatialGrid<Item extends LatLon> {
  private readonly itemsByCellKey = new Map<number, Item[]>();
  private readonly cellSizeDeg: number;

  constructor(cellSizeDeg: number, items: Iterable<Item> = []) {
    this.cellSizeDeg = cellSizeDeg;
    for (const item of items) this.addItem(item);
  }

  addItem(item: Item): void {
    const cellKey = this.getCellKey(this.getCellIndex(item.lat), this.getCellIndex(item.lon));
    const items = this.itemsByCellKey.get(cellKey);
    if (items) items.push(item);
    else this.itemsByCellKey.set(cellKey, [item]);
  }

  /** Returns the items within `radiusM` of `center`, nearest first. */
  listNeighbors(center: LatLon, radiusM: number): Neighbor<Item>[] {
    const bounds = getBoundsAround(center, radiusM);
    const { west, south, east, north } = bounds;
    const firstColumn = this.getCellIndex(Math.max(west, -180));
    const lastColumn = this.getCellIndex(Math.min(east, 180));
    const neighbors: Neighbor<Item>[] = [];
    for (let row = this.getCellIndex(south); row <= this.getCellIndex(north); row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        for (const item of this.itemsByCellKey.get(this.getCellKey(row, column)) ?? []) {
          if (!isInBounds(item, bounds)) continue;
          const distanceM = computeDistanceM(center, item);
          if (distanceM <= radiusM) neighbors.push({ item, distanceM });
        }
      }
    }
    return neighbors.sort((first, second) => first.distanceM - second.distanceM);
  }

  listNearbyItems(center: LatLon, radiusM: number): Item[] {
    return this.listNeighbors(center, radiusM).map(({ item }) => item);
  }

  /** Returns each item within `radiusM` of any of `positions` once, in order of first match. */
  listItemsAlong(positions: readonly LatLon[], radiusM: number): Item[] {
    const items = new Set<Item>();
    for (const position of positions) {
      for (const { item } of this.listNeighbors(position, radiusM)) items.add(item);
    }
    return [...items];
  }

  listAllItems(): Item[] {
    return this.listCells().flat();
  }

  listCells(): Item[][] {
    return [...this.itemsByCellKey.values()];
  }

  private getCellIndex(coordinateDeg: number): number {
    return Math.floor((coordinateDeg + 180) / this.cellSizeDeg);
  }

  private getCellKey(row: number, column: number): number {
    return row * (this.getCellIndex(180) + 1) + column;
  }
}
