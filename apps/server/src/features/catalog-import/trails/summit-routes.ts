import { computeDistanceM } from '@hiking/domain/geo';
import type { TrailDraft } from '../courses/course';
import type { MergedMountain } from '../mountains/merge-peaks';
import { findSummitPaths, listPathVertices, type SummitPath, type Vertex } from './path-graph';
import { hasAccessNearby, type PathNetwork } from './path-network';

const DEFAULT_LIMITS = { maxRouteCount: 4, maxExcessM: 3000 };
const FEATURED_LIMITS = { maxRouteCount: 10, maxExcessM: 6000 };

const MIN_ROUTE_LENGTH_M = 300;
const MAX_SHARED_FRACTION = 0.7;
const MIN_TRAILHEAD_SPACING_M = 400;
const MAX_JUNCTION_STREET_LENGTH_M = 100;
const MAX_ALTERNATIVE_LENGTH_RATIO = 1.6;

/** Multiplies a route's length to rank it, so that a signed entrance outranks a nearer roadside. */
const PENALTY_BY_TRAILHEAD_KIND = { entrance: 1, servedJunction: 2, junction: 3 };

/** True where a path that descends from the summit first meets a road. */
function isRoadJunction({ vertex, next, streetLengthM }: SummitPath): boolean {
  const arrivesOnTrail = next !== null && next.streetLengthM === streetLengthM;
  return vertex.isOnRoad && arrivesOnTrail && streetLengthM <= MAX_JUNCTION_STREET_LENGTH_M;
}

/** Returns the path from every derived trailhead, best first. */
function rankTrailheadPaths(
  network: PathNetwork,
  pathByVertex: Map<Vertex, SummitPath>,
): SummitPath[] {
  const candidates: { path: SummitPath; score: number }[] = [];
  function addCandidate(path: SummitPath, kind: keyof typeof PENALTY_BY_TRAILHEAD_KIND) {
    if (path.lengthM < MIN_ROUTE_LENGTH_M) return;
    candidates.push({ path, score: path.lengthM * PENALTY_BY_TRAILHEAD_KIND[kind] });
  }

  for (const vertices of network.entrances) {
    const vertex = vertices.find((nearbyVertex) => pathByVertex.has(nearbyVertex));
    if (vertex) addCandidate(pathByVertex.get(vertex)!, 'entrance');
  }
  for (const path of pathByVertex.values()) {
    if (!isRoadJunction(path)) continue;
    const isServed = hasAccessNearby(path.vertex, network.landmarkGrid);
    addCandidate(path, isServed ? 'servedJunction' : 'junction');
  }
  return candidates.sort((first, second) => first.score - second.score).map(({ path }) => path);
}

function computeSharedFraction(path: SummitPath, otherVertices: ReadonlySet<Vertex>): number {
  let sharedLengthM = 0;
  for (let step = path; step.next; step = step.next) {
    if (otherVertices.has(step.vertex) && otherVertices.has(step.next.vertex)) {
      sharedLengthM += step.lengthM - step.next.lengthM;
    }
  }
  return sharedLengthM / path.lengthM;
}

function selectDistinctPaths(rankedPaths: SummitPath[], maxCount: number): SummitPath[] {
  const verticesByPath = new Map<SummitPath, Set<Vertex>>();
  for (const path of rankedPaths) {
    const isDistinct = [...verticesByPath].every(
      ([otherPath, otherVertices]) =>
        computeDistanceM(path.vertex, otherPath.vertex) >= MIN_TRAILHEAD_SPACING_M &&
        computeSharedFraction(path, otherVertices) <= MAX_SHARED_FRACTION,
    );
    if (isDistinct) verticesByPath.set(path, new Set(listPathVertices(path)));
    if (verticesByPath.size === maxCount) break;
  }
  return [...verticesByPath.keys()];
}

/** The usual route from the main trailhead is often not the shortest, so this seeks a second. */
function findAlternativePath(network: PathNetwork, mountain: MergedMountain, mainPath: SummitPath) {
  const avoidedVertices = new Set(listPathVertices(mainPath));
  const options = { maxExcessM: FEATURED_LIMITS.maxExcessM, avoidedVertices };
  const path = findSummitPaths(network.graph, mountain, options).get(mainPath.vertex);
  if (!path || path.lengthM > mainPath.lengthM * MAX_ALTERNATIVE_LENGTH_RATIO) return null;
  return computeSharedFraction(path, avoidedVertices) <= MAX_SHARED_FRACTION ? path : null;
}

function toDraft(path: SummitPath, mountainId: string, idSuffix = ''): TrailDraft {
  return {
    id: `${mountainId}-from-n${path.vertex.id}${idSuffix}`,
    mountainId,
    source: 'routed',
    title: null,
    forestTrailId: null,
    line: listPathVertices(path),
  };
}

/** Routes from distinct trailheads to the summit of `mountain`, best first. */
export function findSummitRoutes(network: PathNetwork, mountain: MergedMountain): TrailDraft[] {
  const isFeatured = mountain.tags.includes('featured');
  const { maxRouteCount, maxExcessM } = isFeatured ? FEATURED_LIMITS : DEFAULT_LIMITS;
  const pathByVertex = findSummitPaths(network.graph, mountain, { maxExcessM });
  const paths = selectDistinctPaths(rankTrailheadPaths(network, pathByVertex), maxRouteCount);
  const drafts = paths.map((path) => toDraft(path, mountain.id));

  const alternative = isFeatured && paths[0] && findAlternativePath(network, mountain, paths[0]);
  return alternative ? [...drafts, toDraft(alternative, mountain.id, '-alternative')] : drafts;
}
