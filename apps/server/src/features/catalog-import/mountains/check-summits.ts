import type { ElevationReader } from '../../elevation/elevation-reader';
import { SpatialGrid } from '../geometry/spatial-grid';
import type { MergedMountain } from './merge-peaks';

/** Sampling one such cell at a time keeps the elevation reader's cache effective. */
const SAMPLING_CELL_SIZE_DEG = 0.25;

/** The grid is usually 20 to 40 m below a summit. */
const MAX_DEPTH_BELOW_GRID_M = 40;
const MAX_HEIGHT_ABOVE_GRID_M = 200;
/** Raises MAX_HEIGHT_ABOVE_GRID_M for an alpine spire, where the grid often has a void. */
const MAX_HEIGHT_ABOVE_GRID_FRACTION = 0.2;

function checkSummit(mountain: MergedMountain, gridElevM: number | null): MergedMountain {
  if (gridElevM === null) return mountain;
  const heightM = mountain.summitElevM - gridElevM;
  if (-heightM > MAX_DEPTH_BELOW_GRID_M) return { ...mountain, summitElevM: Math.round(gridElevM) };
  const maxHeightM = Math.max(
    MAX_HEIGHT_ABOVE_GRID_M,
    mountain.summitElevM * MAX_HEIGHT_ABOVE_GRID_FRACTION,
  );
  return heightM > maxHeightM ? { ...mountain, summitSupported: false } : mountain;
}

/**
 * Compares the supported summits outside the featured table with the elevation grid. One that is
 * listed below the ground takes the grid's elevation, and one far above it loses `summitSupported`.
 */
export async function checkSummits(
  mountains: readonly MergedMountain[],
  elevationReader: Pick<ElevationReader, 'sampleElevations'>,
): Promise<MergedMountain[]> {
  const summits = new SpatialGrid(
    SAMPLING_CELL_SIZE_DEG,
    mountains.filter(({ summitSupported, tags }) => summitSupported && !tags.includes('featured')),
  ).listAllItems();
  const gridElevationsM = await elevationReader.sampleElevations(summits);
  const gridElevMById = new Map(summits.map(({ id }, index) => [id, gridElevationsM[index]]));
  return mountains.map((mountain) => checkSummit(mountain, gridElevMById.get(mountain.id) ?? null));
}
