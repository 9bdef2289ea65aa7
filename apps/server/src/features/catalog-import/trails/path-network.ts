import type { LatLon } from '@hiking/domain/geo';
import type { Line } from '../geometry/lines';
import { SpatialGrid } from '../geometry/spatial-grid';
import type { Landmark, LandmarkKind } from '../landmark';
import type { PositionedNode } from '../osm/node-store';
import type { WalkableWay } from '../osm/walkable-way';
import { buildPathGraph, VERTEX_CELL_SIZE_DEG, type PathGraph, type Vertex } from './path-graph';

const ENTRANCE_KINDS: LandmarkKind[] = ['trailhead', 'station'];
const ENTRANCE_SNAP_RADIUS_M = 100;
const MAX_ENTRANCE_ROAD_DISTANCE_M = 300;

const ACCESS_KINDS: LandmarkKind[] = ['trailhead', 'parking', 'busStop', 'station'];
const ACCESS_RADIUS_M = 300;

const SECTION_SNAP_RADIUS_M = 30;

export interface PathNetwork {
  graph: PathGraph;
  /** For each park entrance or station, the vertices around it, nearest first. */
  entrances: Vertex[][];
  landmarkGrid: SpatialGrid<Landmark>;
}

export function hasAccessNearby(position: LatLon, landmarkGrid: SpatialGrid<Landmark>): boolean {
  return landmarkGrid
    .listNearbyItems(position, ACCESS_RADIUS_M)
    .some(({ kind }) => ACCESS_KINDS.includes(kind));
}

export function buildOsmNetwork(
  ways: readonly WalkableWay[],
  landmarkGrid: SpatialGrid<Landmark>,
): PathNetwork {
  const graph = buildPathGraph(ways);
  const isNearRoad = (position: LatLon) =>
    graph.listNearbyItems(position, MAX_ENTRANCE_ROAD_DISTANCE_M).some((vertex) => vertex.isOnRoad);
  const entrances = landmarkGrid
    .listAllItems()
    .filter(({ source, kind }) => source === 'osm' && ENTRANCE_KINDS.includes(kind))
    .filter(isNearRoad)
    .map((landmark) => graph.listNearbyItems(landmark, ENTRANCE_SNAP_RADIUS_M));
  return { graph, entrances, landmarkGrid };
}

/** Packs the position, at 5 decimals, into an id that is the same in every import. */
function toPositionedNode({ lat, lon }: LatLon): PositionedNode {
  return { id: Math.round((lat + 90) * 1e5) * 1e8 + Math.round((lon + 180) * 1e5), lat, lon };
}

/**
 * National park sections share no nodes and include no roads. Each end is connected to the
 * vertices around it, and is an entrance when it has an access landmark nearby.
 */
export function buildParkNetwork(
  sections: readonly Line[],
  landmarkGrid: SpatialGrid<Landmark>,
): PathNetwork {
  const nodeLists = sections.map((section) => section.map(toPositionedNode));
  const nodeGrid = new SpatialGrid(VERTEX_CELL_SIZE_DEG, nodeLists.flat());
  const ends = nodeLists.flatMap((nodes) => [nodes[0]!, nodes.at(-1)!]);
  const connectors = ends.flatMap((end) =>
    nodeGrid.listNearbyItems(end, SECTION_SNAP_RADIUS_M).map((node) => [end, node]),
  );

  const graph = buildPathGraph(
    [...nodeLists, ...connectors].map((nodes) => ({ wayClass: 'trail', nodes })),
  );
  const entrances = ends
    .filter((end) => hasAccessNearby(end, landmarkGrid))
    .map((end) => graph.listNearbyItems(end, SECTION_SNAP_RADIUS_M));
  return { graph, entrances, landmarkGrid };
}
