import { computeDistanceM, offsetPosition } from '@hiking/domain/geo';
import { buildMountain } from '@hiking/domain/test/catalog';
import { densifyLine } from '../../src/features/catalog-import/geometry/lines';
import { SpatialGrid } from '../../src/features/catalog-import/geometry/spatial-grid';
import { buildCellContent } from '../../src/features/catalog-import/trails/build-cell-content';

export const MOUNTAIN = { ...buildMountain(), aliases: [] };

/** Points are `[eastM, northM]` from the summit. */
export function toPosition([eastM, northM]) {
  return offsetPosition(MOUNTAIN, eastM, northM);
}

export function buildLine(...points) {
  return densifyLine(points.map(toPosition), 50);
}

export function buildLandmark(kind, name, point) {
  return { source: 'osm', kind, name, translations: {}, ...toPosition(point) };
}

export function buildDraft(...points) {
  const identity = { id: points.join(), source: 'course', title: null, forestTrailId: null };
  return { ...identity, mountainId: MOUNTAIN.id, line: buildLine(...points) };
}

export function getConeElevationM(position) {
  return MOUNTAIN.summitElevM - computeDistanceM(position, MOUNTAIN) / 5;
}

export function buildContent({
  mountain = MOUNTAIN,
  otherPeaks = [],
  getElevationM = getConeElevationM,
  ...itemsByTable
}) {
  const staged = Object.fromEntries(
    ['ways', 'parkSections', 'landmarks', 'drafts'].map((tableName) => [
      tableName,
      { listItems: async () => itemsByTable[tableName] ?? [] },
    ]),
  );
  const elevationReader = { sampleElevations: async (positions) => positions.map(getElevationM) };
  return buildCellContent(
    [mountain],
    staged,
    new SpatialGrid(0.1, [mountain, ...otherPeaks]),
    elevationReader,
  );
}

export async function buildTrails(options) {
  return (await buildContent(options)).trails;
}

export const SOUTH_COURSE = buildDraft([0, -2000], [0, 0]);
export const SOUTH_VILLAGE = buildLandmark('settlement', '우이동', [0, -2100]);
