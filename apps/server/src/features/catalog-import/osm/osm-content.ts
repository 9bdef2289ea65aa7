import { computeBounds, getBoundsCenter, type Bounds } from '@hiking/domain/geo';
import type { MapFeature, MapFeatureKind } from '../../catalog/map-feature';
import type { Course } from '../courses/course';
import { joinLines, roundCoordinate, type Line } from '../geometry/lines';
import type { Landmark } from '../landmark';
import { getMapAreaKind, getMapLineKind, MIN_ZOOM_BY_KIND } from './map-feature-tags';
import { NodeStore } from './node-store';
import { readOsmBlocks, type OsmNode, type OsmWay } from './osm-file';
import { createOsmLandmark, getLandmarkKind } from './osm-landmark';
import { isHikingRoute, type OsmOutline, type WayRelation } from './osm-outline';
import { createRelationCourse } from './relation-course';
import { classifyWalkableWay, type WalkableWay } from './walkable-way';

const RELATION_BATCH_SIZE = 200;

export interface ImportedMapFeature extends MapFeature {
  id: string;
  minZoom: number;
  bounds: Bounds;
}

/** The records derived from one block of an extract. */
interface OsmBatch {
  mapFeatures: ImportedMapFeature[];
  ways: WalkableWay[];
  landmarks: Landmark[];
  courses: Course[];
}

function createBatch(): OsmBatch {
  return { mapFeatures: [], ways: [], landmarks: [], courses: [] };
}

function flattenCoordinates(line: Line): number[] {
  const coordinates: number[] = [];
  for (const { lat, lon } of line) coordinates.push(roundCoordinate(lon), roundCoordinate(lat));
  return coordinates;
}

function addMapFeature(batch: OsmBatch, id: string, kind: MapFeatureKind, lines: Line[]): void {
  const bounds = computeBounds(lines.flat());
  if (bounds === null) return;
  batch.mapFeatures.push({
    id,
    kind,
    minZoom: MIN_ZOOM_BY_KIND[kind],
    bounds,
    lines: lines.map(flattenCoordinates),
  });
}

function addNode(batch: OsmBatch, node: OsmNode): void {
  if (!node.tags) return;
  const landmarkKind = getLandmarkKind(node.tags);
  if (landmarkKind) batch.landmarks.push(createOsmLandmark(landmarkKind, node.tags, node));
}

function addWay(batch: OsmBatch, { id, refs, tags = {} }: OsmWay, nodeStore: NodeStore): void {
  const isRing = refs[0] === refs.at(-1);
  const featureKind = getMapLineKind(tags) ?? (isRing ? getMapAreaKind(tags) : undefined);
  const landmarkKind = isRing ? getLandmarkKind(tags) : undefined;
  const wayClass = classifyWalkableWay(tags);
  if (!featureKind && !landmarkKind && !wayClass) return;

  const runs = nodeStore.listNodeRuns(refs);
  if (featureKind) addMapFeature(batch, `w${id}`, featureKind, runs);
  if (wayClass) batch.ways.push(...runs.map((nodes) => ({ wayClass, nodes })));
  if (landmarkKind && runs.length > 0) {
    const center = getBoundsCenter(computeBounds(runs.flat())!);
    batch.landmarks.push(createOsmLandmark(landmarkKind, tags, center));
  }
}

function addRelation(batch: OsmBatch, relation: WayRelation, memberLines: Line[]): void {
  const areaKind = getMapAreaKind(relation.tags);
  if (isHikingRoute(relation.tags)) {
    const course = createRelationCourse(relation, memberLines);
    if (course) batch.courses.push(course);
  } else if (areaKind) {
    addMapFeature(batch, `r${relation.id}`, areaKind, joinLines(memberLines, 0));
  }
}

/** The second pass over an extract. Only node positions and relation members stay in memory. */
export async function readOsmContent(
  { filePath, nodeCount, relations }: OsmOutline,
  onBatch: (batch: OsmBatch) => Promise<void>,
): Promise<void> {
  const nodeStore = new NodeStore(nodeCount);
  const memberWayIds = new Set(relations.flatMap((relation) => relation.wayIds));
  const nodeIdsByWayId = new Map<number, number[]>();

  await readOsmBlocks(filePath, async (elements) => {
    const batch = createBatch();
    for (const element of elements) {
      if (element.type === 'node') {
        nodeStore.addNode(element);
        addNode(batch, element);
      } else if (element.type === 'way') {
        if (memberWayIds.has(element.id)) nodeIdsByWayId.set(element.id, element.refs);
        addWay(batch, element, nodeStore);
      }
    }
    await onBatch(batch);
  });

  for (let offset = 0; offset < relations.length; offset += RELATION_BATCH_SIZE) {
    const batch = createBatch();
    for (const relation of relations.slice(offset, offset + RELATION_BATCH_SIZE)) {
      const memberLines = relation.wayIds.flatMap((wayId) =>
        nodeStore.listNodeRuns(nodeIdsByWayId.get(wayId) ?? []),
      );
      addRelation(batch, relation, memberLines);
    }
    await onBatch(batch);
  }
}
