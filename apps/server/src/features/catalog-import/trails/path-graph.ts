import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import TinyQueue from 'tinyqueue';
import { SpatialGrid } from '../geometry/spatial-grid';
import type { PositionedNode } from '../osm/node-store';
import type { WalkableWay, WayClass } from '../osm/walkable-way';

export const VERTEX_CELL_SIZE_DEG = 0.002;

const COST_PER_METER: Record<WayClass, number> = { trail: 1, link: 1.1, road: 1.1 };
/** Makes a route end at the vertex nearest to the summit unless that needs a long detour. */
const SUMMIT_GAP_COST_PER_METER = 20;
const AVOIDANCE_COST_FACTOR = 2;

const MAX_ROUTE_LENGTH_M = 14_000;
const MAX_STREET_LENGTH_M = 2600;
const BASE_STREET_ALLOWANCE_M = 200;
const MAX_STREET_TO_TRAIL_RATIO = 1.5;

export interface Vertex extends PositionedNode {
  edges: { to: Vertex; lengthM: number; wayClass: WayClass }[];
  isOnRoad: boolean;
}

export type PathGraph = SpatialGrid<Vertex>;

/** The cheapest path from `vertex` to the summit, as a linked list. */
export interface SummitPath {
  vertex: Vertex;
  next: SummitPath | null;
  cost: number;
  lengthM: number;
  /** The part of `lengthM` on roads and sidewalks. */
  streetLengthM: number;
}

interface SearchOptions {
  /** The search ends this far beyond the nearest road. */
  maxExcessM: number;
  avoidedVertices?: ReadonlySet<Vertex>;
}

export function buildPathGraph(ways: readonly WalkableWay[]): PathGraph {
  const vertexById = new Map<number, Vertex>();
  function getVertex({ id, lat, lon }: PositionedNode): Vertex {
    let vertex = vertexById.get(id);
    if (vertex === undefined) {
      vertex = { id, lat, lon, edges: [], isOnRoad: false };
      vertexById.set(id, vertex);
    }
    return vertex;
  }

  for (const { nodes, wayClass } of ways) {
    const vertices = nodes.map(getVertex);
    vertices.forEach((vertex, vertexIndex) => {
      if (wayClass === 'road') vertex.isOnRoad = true;
      const previous = vertices[vertexIndex - 1];
      if (previous === undefined) return;
      const lengthM = computeDistanceM(previous, vertex);
      previous.edges.push({ to: vertex, lengthM, wayClass });
      vertex.edges.push({ to: previous, lengthM, wayClass });
    });
  }
  return new SpatialGrid(VERTEX_CELL_SIZE_DEG, vertexById.values());
}

function exceedsStreetAllowance({ lengthM, streetLengthM }: SummitPath): boolean {
  const allowanceM =
    BASE_STREET_ALLOWANCE_M + (lengthM - streetLengthM) * MAX_STREET_TO_TRAIL_RATIO;
  return streetLengthM > Math.min(allowanceM, MAX_STREET_LENGTH_M);
}

/** Runs Dijkstra's algorithm outward from the vertices within SUMMIT_RADIUS_M of `summit`. */
export function findSummitPaths(
  graph: PathGraph,
  summit: LatLon,
  { maxExcessM, avoidedVertices }: SearchOptions,
): Map<Vertex, SummitPath> {
  const initialPaths = graph
    .listNeighbors(summit, SUMMIT_RADIUS_M)
    .map(({ item, distanceM }): SummitPath => ({
      vertex: item,
      next: null,
      cost: distanceM * SUMMIT_GAP_COST_PER_METER,
      lengthM: 0,
      streetLengthM: 0,
    }));
  const queue = new TinyQueue(initialPaths, (first, second) => first.cost - second.cost);
  const pathByVertex = new Map<Vertex, SummitPath>();
  let maxLengthM = MAX_ROUTE_LENGTH_M;

  for (let path = queue.pop(); path; path = queue.pop()) {
    if (pathByVertex.has(path.vertex)) continue;
    // A rejected vertex is not revisited, because a second path to it would be a detour.
    pathByVertex.set(path.vertex, path);
    if (path.lengthM > maxLengthM || exceedsStreetAllowance(path)) continue;
    if (path.vertex.isOnRoad) {
      maxLengthM = Math.min(maxLengthM, path.lengthM + maxExcessM);
    }
    for (const { to, lengthM, wayClass } of path.vertex.edges) {
      if (pathByVertex.has(to)) continue;
      const costFactor = avoidedVertices?.has(to) ? AVOIDANCE_COST_FACTOR : 1;
      queue.push({
        vertex: to,
        next: path,
        cost: path.cost + lengthM * COST_PER_METER[wayClass] * costFactor,
        lengthM: path.lengthM + lengthM,
        streetLengthM: path.streetLengthM + (wayClass === 'trail' ? 0 : lengthM),
      });
    }
  }
  return pathByVertex;
}

export function listPathVertices(path: SummitPath): Vertex[] {
  const vertices: Vertex[] = [];
  for (let step: SummitPath | null = path; step; step = step.next) vertices.push(step.vertex);
  return vertices;
}
