import { computeDistanceM } from '@hiking/domain/geo';
import type { TrailDraft } from '../courses/course';
import type { SpatialGrid } from '../geometry/spatial-grid';
import type { Landmark, LandmarkKind } from '../landmark';
import type { MergedMountain } from '../mountains/merge-peaks';
import type { WalkableWay } from '../osm/walkable-way';
import {
  buildPathGraph,
  findSummitPaths,
  listPathVertices,
  type PathGraph,
  type SummitPath,
  type Vertex,
} from './path-graph';

const MAX_ROUTE_COUNT = 4;
const MAX_FEATURED_ROUTE_COUNT = 10;
const MIN_ROUTE_LENGTH_M = 300;
const MAX_SHARED_FRACTION = 0.7;
const MIN_TRAILHEAD_SPACING_M = 400;

const ENTRANCE_SNAP_RADIUS_M = 100;
const MAX_ENTRANCE_ROAD_DISTANCE_M = 300;
const MAX_JUNCTION_STREET_LENGTH_M = 100;
const ACCESS_RADIUS_M = 300;
const ACCESS_KINDS: LandmarkKind[] = ['parking', 'busStop', 'station'];

/** Multiplies a route's length to rank it, so that a signed entrance beats a nearer roadside. */
const PENALTY_BY_TRAILHEAD_KIND = { trailhead: 1, station: 1, servedJunction: 2, junction: 3 };

/** A park entrance or a station, with the vertices around it, nearest first. */
interface Entrance {
  kind: 'trailhead' | 'station';
  vertices: Vertex[];
}

export interface PathNetwork {
  graph: PathGraph;
  entrances: Entrance[];
  landmarkGrid: SpatialGrid<Landmark>;
}

export function buildPathNetwork(
  ways: readonly WalkableWay[],
  landmarkGrid: SpatialGrid<Landmark>,
): PathNetwork {
  const graph = buildPathGraph(ways);
  const entrances: Entrance[] = [];
  for (const { kind, ...position } of landmarkGrid.listAllItems()) {
    if (kind !== 'trailhead' && kind !== 'station') continue;
    const isNearRoad = graph
      .listNearbyItems(position, MAX_ENTRANCE_ROAD_DISTANCE_M)
      .some((vertex) => vertex.isOnRoad);
    if (!isNearRoad) continue;
    entrances.push({ kind, vertices: graph.listNearbyItems(position, ENTRANCE_SNAP_RADIUS_M) });
  }
  return { graph, entrances, landmarkGrid };
}

/** True where a path that descends from the summit first meets a road. */
function isRoadJunction({ vertex, next, streetLengthM }: SummitPath): boolean {
  const arrivesOnTrail = next !== null && next.streetLengthM === streetLengthM;
  return vertex.isOnRoad && arrivesOnTrail && streetLengthM <= MAX_JUNCTION_STREET_LENGTH_M;
}

/** Returns the path from every derived trailhead, best first. */
function listCandidatePaths(network: PathNetwork, mountain: MergedMountain): SummitPath[] {
  const pathByVertex = findSummitPaths(network.graph, mountain);
  const candidates: { path: SummitPath; score: number }[] = [];
  function addCandidate(path: SummitPath, kind: keyof typeof PENALTY_BY_TRAILHEAD_KIND) {
    if (path.lengthM < MIN_ROUTE_LENGTH_M) return;
    candidates.push({ path, score: path.lengthM * PENALTY_BY_TRAILHEAD_KIND[kind] });
  }

  for (const { kind, vertices } of network.entrances) {
    const vertex = vertices.find((nearbyVertex) => pathByVertex.has(nearbyVertex));
    if (vertex) addCandidate(pathByVertex.get(vertex)!, kind);
  }
  for (const path of pathByVertex.values()) {
    if (!isRoadJunction(path)) continue;
    const isServed = network.landmarkGrid
      .listNearbyItems(path.vertex, ACCESS_RADIUS_M)
      .some(({ kind }) => ACCESS_KINDS.includes(kind));
    addCandidate(path, isServed ? 'servedJunction' : 'junction');
  }
  return candidates.sort((first, second) => first.score - second.score).map(({ path }) => path);
}

/** Paths to one summit form a tree, so two of them share everything after their first meeting. */
function computeSharedLengthM(path: SummitPath, otherVertices: ReadonlySet<Vertex>): number {
  let step: SummitPath | null = path;
  while (step && !otherVertices.has(step.vertex)) step = step.next;
  return step?.lengthM ?? 0;
}

/** Routes from distinct trailheads to the summit of `mountain`. */
export function findSummitRoutes(network: PathNetwork, mountain: MergedMountain): TrailDraft[] {
  const maxCount = mountain.tags.includes('featured') ? MAX_FEATURED_ROUTE_COUNT : MAX_ROUTE_COUNT;
  const routes: { trailhead: Vertex; vertices: Set<Vertex> }[] = [];
  for (const path of listCandidatePaths(network, mountain)) {
    const isDistinct = routes.every(
      ({ trailhead, vertices }) =>
        computeDistanceM(path.vertex, trailhead) >= MIN_TRAILHEAD_SPACING_M &&
        computeSharedLengthM(path, vertices) <= path.lengthM * MAX_SHARED_FRACTION,
    );
    if (isDistinct)
      routes.push({ trailhead: path.vertex, vertices: new Set(listPathVertices(path)) });
    if (routes.length === maxCount) break;
  }

  return routes.map(({ trailhead, vertices }) => ({
    id: `${mountain.id}-from-n${trailhead.id}`,
    mountainId: mountain.id,
    source: 'routed',
    title: null,
    forestTrailId: null,
    line: [...vertices],
  }));
}
