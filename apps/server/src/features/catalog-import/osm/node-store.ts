import type { LatLon } from '@hiking/domain/geo';

const UNITS_PER_DEGREE = 1e7;

export interface PositionedNode extends LatLon {
  id: number;
}

/** Holds node positions in 16 bytes each, outside the JavaScript heap. */
export class NodeStore {
  private readonly ids: Float64Array;
  private readonly lats: Int32Array;
  private readonly lons: Int32Array;
  private nodeCount = 0;

  constructor(capacity: number) {
    this.ids = new Float64Array(capacity);
    this.lats = new Int32Array(capacity);
    this.lons = new Int32Array(capacity);
  }

  addNode({ id, lat, lon }: PositionedNode): void {
    const previousId = this.ids[this.nodeCount - 1];
    if (previousId !== undefined && id < previousId) {
      throw new Error(`node ${id} follows node ${previousId}; sort the file with "osmium sort"`);
    }
    this.ids[this.nodeCount] = id;
    this.lats[this.nodeCount] = Math.round(lat * UNITS_PER_DEGREE);
    this.lons[this.nodeCount] = Math.round(lon * UNITS_PER_DEGREE);
    this.nodeCount++;
  }

  /** Returns the runs of consecutive `nodeIds` that exist. A clipped extract omits some nodes. */
  listNodeRuns(nodeIds: readonly number[]): PositionedNode[][] {
    const runs: PositionedNode[][] = [[]];
    for (const nodeId of nodeIds) {
      const node = this.findNode(nodeId);
      if (node) runs.at(-1)!.push(node);
      else runs.push([]);
    }
    return runs.filter((run) => run.length >= 2);
  }

  private findNode(id: number): PositionedNode | undefined {
    let lowIndex = 0;
    let highIndex = this.nodeCount - 1;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (this.ids[middleIndex]! < id) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    if (this.ids[lowIndex] !== id) return undefined;
    return {
      id,
      lat: this.lats[lowIndex]! / UNITS_PER_DEGREE,
      lon: this.lons[lowIndex]! / UNITS_PER_DEGREE,
    };
  }
}
