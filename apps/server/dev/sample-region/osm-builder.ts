import { offsetPosition, type LatLon } from '@hiking/domain/geo';
import { getCellPosition } from './lattice';
import type { OsmData, OsmNode, OsmTags, OsmWay } from './osm-pbf';

const AREA_VERTEX_COUNT = 16;

/** Rounds the lattice's corners by moving a position toward its neighbors on the route. */
function getSmoothedPosition(route: number[], index: number): LatLon {
  const position = getCellPosition(route[index]!);
  if (index === 0 || index === route.length - 1) return position;
  const previous = getCellPosition(route[index - 1]!);
  const next = getCellPosition(route[index + 1]!);
  return {
    lat: (previous.lat + 2 * position.lat + next.lat) / 4,
    lon: (previous.lon + 2 * position.lon + next.lon) / 4,
  };
}

export class OsmBuilder {
  readonly data: OsmData = { nodes: [], ways: [], relations: [] };

  addNode(position: LatLon, tags?: OsmTags): OsmNode {
    const node = { id: this.data.nodes.length + 1, ...position, tags };
    this.data.nodes.push(node);
    return node;
  }

  addWay(refs: number[], tags: OsmTags): OsmWay {
    const way = { id: this.data.ways.length + 1, refs, tags };
    this.data.ways.push(way);
    return way;
  }

  /** Adds an irregular closed way around `center`. */
  addArea(center: LatLon, meanRadiusM: number, tags: OsmTags): void {
    const refs = Array.from({ length: AREA_VERTEX_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / AREA_VERTEX_COUNT;
      const radiusM = meanRadiusM * (1 + 0.2 * Math.sin(3 * angle + this.data.ways.length));
      const vertex = offsetPosition(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
      return this.addNode(vertex).id;
    });
    this.addWay([...refs, refs[0]!], tags);
  }

  addRelation(ways: OsmWay[], tags: OsmTags): void {
    const members = ways.map((way) => ({ type: 'way' as const, ref: way.id, role: '' }));
    this.data.relations.push({ id: this.data.relations.length + 1, members, tags });
  }
}

/** Ways that share a node wherever their routes share a cell. */
export class WayNetwork {
  private readonly nodesByCell = new Map<number, OsmNode>();
  private readonly edgeKeys = new Set<string>();

  constructor(private readonly builder: OsmBuilder) {}

  hasCell(cell: number): boolean {
    return this.nodesByCell.has(cell);
  }

  getNode(cell: number): OsmNode {
    const node = this.nodesByCell.get(cell);
    if (node === undefined) throw new Error(`No way passes through cell ${cell}`);
    return node;
  }

  /** Adds a way for each part of `route` that the network does not have yet. */
  addRoute(route: number[], tags: OsmTags): OsmWay[] {
    const nodeIds = route.map((cell, index) => {
      if (!this.hasCell(cell)) {
        this.nodesByCell.set(cell, this.builder.addNode(getSmoothedPosition(route, index)));
      }
      return this.getNode(cell).id;
    });

    const ways: OsmWay[] = [];
    for (let index = 1; index < nodeIds.length; index++) {
      const fromId = nodeIds[index - 1]!;
      const toId = nodeIds[index]!;
      const edgeKey = `${Math.min(fromId, toId)}-${Math.max(fromId, toId)}`;
      if (this.edgeKeys.has(edgeKey)) continue;
      this.edgeKeys.add(edgeKey);
      const lastWay = ways.at(-1);
      if (lastWay?.refs.at(-1) === fromId) lastWay.refs.push(toId);
      else ways.push(this.builder.addWay([fromId, toId], tags));
    }
    return ways;
  }
}
