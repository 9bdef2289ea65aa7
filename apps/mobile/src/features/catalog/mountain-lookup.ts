import {
  findMountainById,
  findRegion,
  getMountainAt,
  listMountainsByTag,
  NAME_SEPARATOR,
  type CatalogInfo,
  type Mountain,
  type MountainIndex,
  type MountainTag,
  type Region,
} from '@hiking/domain/catalog';
import { computeClusters, Quadtree, type Cluster } from '@hiking/domain/cluster';
import { createRowPredicate, type MountainFilter } from '@hiking/domain/filter';
import type { Bounds, LatLon } from '@hiking/domain/geo';
import { createRegionSearch, SearchIndex, type SearchOptions } from '@hiking/domain/search';
import { yieldToEventLoop } from '../records/storage/yield-to-event-loop';

/** Each slice takes about one frame on an interpreter. */
const QUADTREE_SLICE_ROW_COUNT = 3000;
const SEARCH_SLICE_ROW_COUNT = 1000;

interface MountainRow extends LatLon {
  rowIndex: number;
}

/** Returns row indexes, best match first. */
type RowSearch = (query: string, options: SearchOptions) => number[];

/** Passes `items` to `processSlice` in slices, and lets the app handle input between them. */
async function processInSlices<Item>(
  items: readonly Item[],
  sliceLength: number,
  processSlice: (slice: Item[]) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += sliceLength) {
    const endOffset = offset + sliceLength;
    processSlice(items.slice(offset, endOffset));
    await yieldToEventLoop(endOffset / items.length);
  }
}

/** Spatial and text queries over one version of the mountain index, or over a filtered subset. */
export class MountainLookup {
  private readonly index: MountainIndex;
  private readonly rows: MountainRow[] = [];
  private readonly quadtree = new Quadtree<MountainRow>();
  private rowSearchPromise: Promise<RowSearch> | null = null;

  private constructor(index: MountainIndex) {
    this.index = index;
  }

  static async create(
    index: MountainIndex,
    includesRow: (rowIndex: number) => boolean = () => true,
  ): Promise<MountainLookup> {
    const lookup = new MountainLookup(index);
    index.lats.forEach((lat, rowIndex) => {
      if (includesRow(rowIndex)) lookup.rows.push({ rowIndex, lat, lon: index.lons[rowIndex]! });
    });
    await processInSlices(lookup.rows, QUADTREE_SLICE_ROW_COUNT, (rows) =>
      lookup.quadtree.addItems(rows),
    );
    return lookup;
  }

  get catalogInfo(): CatalogInfo {
    return this.index.info;
  }

  get mountainCount(): number {
    return this.rows.length;
  }

  applyFilter(filter: MountainFilter): Promise<MountainLookup> {
    return MountainLookup.create(this.index, createRowPredicate(this.index, filter));
  }

  /** Ignores the filter. */
  findById(mountainId: string): Mountain | null {
    return findMountainById(this.index, mountainId);
  }

  /** Ignores the filter. */
  listByTag(tag: MountainTag): Mountain[] {
    return listMountainsByTag(this.index, tag);
  }

  findRegion(mountain: Mountain): Region | null {
    return findRegion(this.index.regions, mountain);
  }

  /** Returns the most famous mountain that has trails, in `countryCode` if there is one. */
  findMostFamousWithTrails(countryCode: string): Mountain | null {
    const { countryCodes, trailOffsets } = this.index;
    const rows = this.rows.filter(
      ({ rowIndex }) => trailOffsets[rowIndex] !== trailOffsets[rowIndex + 1],
    );
    const row = rows.find(({ rowIndex }) => countryCodes[rowIndex] === countryCode) ?? rows[0];
    return row ? this.toMountain(row) : null;
  }

  findInBounds(bounds: Bounds): Mountain[] {
    return this.quadtree.findInBounds(bounds).map(this.toMountain);
  }

  findInRadius(center: LatLon, radiusM: number): Mountain[] {
    return this.quadtree.findInRadius(center, radiusM).map(this.toMountain);
  }

  findNearest(center: LatLon, maxCount: number): Mountain[] {
    return this.quadtree.findNearest(center, maxCount).map(this.toMountain);
  }

  computeClusters(viewport: { bounds: Bounds; zoom: number }): Cluster<Mountain>[] {
    return computeClusters(this.quadtree, viewport).map((cluster) => ({
      ...cluster,
      topItem: this.toMountain(cluster.topItem),
    }));
  }

  /** Lists the mountains of a region that `query` names first. The first call builds the index. */
  async searchByName(query: string, options: SearchOptions): Promise<Mountain[]> {
    this.rowSearchPromise ??= this.buildRowSearch();
    const findRowIndexes = await this.rowSearchPromise;
    return findRowIndexes(query, options).map((rowIndex) => getMountainAt(this.index, rowIndex));
  }

  private async buildRowSearch(): Promise<RowSearch> {
    const searchIndex = new SearchIndex<MountainRow>(({ rowIndex }) =>
      this.index.nameLines[rowIndex]!.split(NAME_SEPARATOR).filter(Boolean),
    );
    await processInSlices(this.rows, SEARCH_SLICE_ROW_COUNT, (rows) => searchIndex.addItems(rows));
    const findRegionRowIndexes = createRegionSearch(this.index);
    return (query, options) => [
      ...new Set([
        ...findRegionRowIndexes(query, options.maxCount),
        ...searchIndex.findItems(query, options).map(({ rowIndex }) => rowIndex),
      ]),
    ];
  }

  private readonly toMountain = (row: MountainRow): Mountain =>
    getMountainAt(this.index, row.rowIndex);
}
