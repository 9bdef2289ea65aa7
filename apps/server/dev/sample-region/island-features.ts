import { offsetPosition, RADIANS_PER_DEGREE } from '@hiking/domain/geo';
import { createSeededNoise } from '@hiking/terrain/math';
import { computeDrainage, type Drainage } from './island-terrain';
import { getCellAt, getCellPosition, getColumn, getRow, type Offset } from './lattice';
import { OsmBuilder, WayNetwork } from './osm-builder';
import type { OsmData, OsmTags } from './osm-pbf';
import { buildNameTags, createNames, PEAKS, VILLAGES, type Names } from './places';
import { findRoute } from './routing';

const MIN_STREAM_AREA = 170;
const SUMMIT_SEARCH_RADIUS_M = 700;
const SEARCH_STEP_M = 40;
const VILLAGE_SHORE_DISTANCE_M = 450;
const COAST_ROAD_ELEVATION_M = 18;
const ACCESS_ROAD_CELL_COUNT = 14;

/** Makes paths wind on even ground. */
const groundNoise = createSeededNoise(3);

interface Island {
  elevations: Float32Array;
  drainage: Drainage;
  builder: OsmBuilder;
  highways: WayNetwork;
  summitCells: number[];
}

function findSummitCell(elevations: Float32Array, center: Offset): number {
  let summitCell = getCellAt(center);
  for (let x = -SUMMIT_SEARCH_RADIUS_M; x <= SUMMIT_SEARCH_RADIUS_M; x += SEARCH_STEP_M) {
    for (let y = -SUMMIT_SEARCH_RADIUS_M; y <= SUMMIT_SEARCH_RADIUS_M; y += SEARCH_STEP_M) {
      const cell = getCellAt({ eastM: center.eastM + x, northM: center.northM + y });
      if (elevations[cell]! > elevations[summitCell]!) summitCell = cell;
    }
  }
  return summitCell;
}

function findVillageCell(elevations: Float32Array, bearingDeg: number): number {
  const getCellOnBearing = (distanceM: number) =>
    getCellAt({
      eastM: distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE),
      northM: distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE),
    });
  let shoreDistanceM = 0;
  while (elevations[getCellOnBearing(shoreDistanceM)]! > 0) shoreDistanceM += SEARCH_STEP_M;
  return getCellOnBearing(shoreDistanceM - VILLAGE_SHORE_DISTANCE_M);
}

/** Prefers moderate grades, dry ground and existing ways. */
function findPath({ elevations, drainage, highways }: Island, startCell: number, endCell: number) {
  return findRoute(elevations, startCell, endCell, (cell, grade) => {
    const streamCost = drainage.areas[cell]! >= MIN_STREAM_AREA ? 3 : 0;
    const groundCost = 1.5 + groundNoise(getColumn(cell) / 9, getRow(cell) / 9);
    return (groundCost + (grade / 0.22) ** 2 + streamCost) * (highways.hasCell(cell) ? 0.75 : 1);
  });
}

function addPoi(island: Island, cell: number, tags: OsmTags, ...nameParts: Names[]): void {
  const position = offsetPosition(island.highways.getNode(cell), 14, 10);
  island.builder.addNode(position, { ...tags, ...buildNameTags(...nameParts) });
}

function addStreams({ builder, drainage }: Island): void {
  const streams = new WayNetwork(builder);
  for (const sourceCell of drainage.cells.toReversed()) {
    if (drainage.areas[sourceCell]! < MIN_STREAM_AREA || streams.hasCell(sourceCell)) continue;
    const route: number[] = [];
    for (let cell = sourceCell; cell !== -1; cell = drainage.downstreamCells[cell]!)
      route.push(cell);
    streams.addRoute(route, { waterway: 'stream' });
  }
}

function addCoastRoad({ elevations, highways }: Island, villageCells: number[]): void {
  const tags = buildNameTags(
    createNames('샘플섬 일주로', 'Sample Island Road', 'サンプル島一周道路'),
  );
  villageCells.forEach((startCell, index) => {
    const route = findRoute(elevations, startCell, villageCells.at(index - 1)!, (cell, grade) => {
      const elevationCost = Math.log(elevations[cell]! / COAST_ROAD_ELEVATION_M) ** 2;
      return 1 + (grade / 0.12) ** 2 + elevationCost;
    });
    highways.addRoute(route, { highway: 'secondary', ...tags });
  });
}

function addRidgeTrail(island: Island): void {
  const { builder, highways, elevations, summitCells } = island;
  const ways = summitCells.slice(1).map((endCell, index) => {
    const route = findPath(island, summitCells[index]!, endCell);
    highways.addRoute(route, { highway: 'path', sac_scale: 'mountain_hiking' });
    const { names } = PEAKS[index + 1]!;
    addPoi(
      island,
      route.at(-12)!,
      { tourism: 'wilderness_hut' },
      names,
      createNames('대피소', 'Shelter', '避難小屋'),
    );
    addPoi(
      island,
      route.at(-4)!,
      { tourism: 'viewpoint' },
      names,
      createNames('전망대', 'Lookout', '展望台'),
    );
    // `highways` omits the edges that two legs share, but a route relation must be continuous.
    return builder.addWay(
      route.map((cell) => highways.getNode(cell).id),
      {},
    );
  });
  builder.addRelation(ways, {
    type: 'route',
    route: 'hiking',
    network: 'lwn',
    ...buildNameTags(createNames('샘플섬 종주길', 'Sample Island Traverse', 'サンプル島縦走路')),
  });
  summitCells.forEach((cell, index) => {
    const ele = String(Math.round(elevations[cell]!));
    highways.getNode(cell).tags = { natural: 'peak', ele, ...buildNameTags(PEAKS[index]!.names) };
  });
}

function addVillage(island: Island, cell: number, village: (typeof VILLAGES)[number]): void {
  const { builder, highways, summitCells } = island;
  const { names, peakIndexes } = village;
  builder.addNode(getCellPosition(cell), { place: 'village', ...buildNameTags(names) });
  builder.addArea(getCellPosition(cell), 230, { landuse: 'residential' });

  const ascent = findPath(island, cell, summitCells[peakIndexes[0]!]!);
  const accessRoad = ascent.slice(0, ACCESS_ROAD_CELL_COUNT);
  const trailheadCell = accessRoad.at(-1)!;
  highways.addRoute(accessRoad, { highway: 'residential' });
  highways.addRoute(ascent, { highway: 'path' });
  for (const peakIndex of peakIndexes.slice(1)) {
    highways.addRoute(findPath(island, trailheadCell, summitCells[peakIndex]!), {
      highway: 'path',
    });
  }

  highways.getNode(trailheadCell).tags = { highway: 'trailhead', ...buildNameTags(names) };
  const springCell = ascent[Math.floor(ascent.length * 0.6)]!;
  const campsiteCell = ascent[ACCESS_ROAD_CELL_COUNT + 6]!;
  addPoi(
    island,
    accessRoad.at(-2)!,
    { amenity: 'parking' },
    names,
    createNames('주차장', 'Parking', '駐車場'),
  );
  addPoi(
    island,
    accessRoad.at(-6)!,
    { highway: 'bus_stop' },
    names,
    createNames('정류장', 'Bus Stop', 'バス停'),
  );
  addPoi(
    island,
    springCell,
    { natural: 'spring' },
    names,
    createNames('약수터', 'Spring', 'の水場'),
  );
  addPoi(
    island,
    campsiteCell,
    { tourism: 'camp_site' },
    names,
    createNames('야영장', 'Campsite', 'キャンプ場'),
  );
}

export function generateFeatures(elevations: Float32Array): OsmData {
  const builder = new OsmBuilder();
  const island: Island = {
    elevations,
    drainage: computeDrainage(elevations),
    builder,
    highways: new WayNetwork(builder),
    summitCells: PEAKS.map((peak) => findSummitCell(elevations, peak)),
  };
  const villageCells = VILLAGES.map((village) => findVillageCell(elevations, village.bearingDeg));

  addStreams(island);
  addRidgeTrail(island);
  VILLAGES.forEach((village, index) => addVillage(island, villageCells[index]!, village));
  addCoastRoad(island, villageCells);
  return builder.data;
}
