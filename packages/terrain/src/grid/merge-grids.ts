import type { Bounds } from '@hiking/domain/geo';
import { createGrid, type ElevationGrid } from './elevation-grid';
import { copyGridOverlap } from './resampling';

/** Alignment to the source lattice adds up to three samples, for at most 512 a side. */
export const MAX_GRID_INTERVAL_COUNT = 509;

/** Returns a grid with no data that covers `bounds`, with `resolution` samples per degree. */
export function createAlignedGrid(bounds: Bounds, resolution: number): ElevationGrid {
  const westIndex = Math.floor(bounds.west * resolution);
  const southIndex = Math.floor(bounds.south * resolution);
  const eastIndex = Math.floor(bounds.east * resolution) + 1;
  const northIndex = Math.floor(bounds.north * resolution) + 1;
  const alignedBounds = {
    west: westIndex / resolution,
    south: southIndex / resolution,
    east: eastIndex / resolution,
    north: northIndex / resolution,
  };
  return createGrid(alignedBounds, eastIndex - westIndex + 1, northIndex - southIndex + 1);
}

/** Returns a grid that covers `bounds`. Each of `sources` overwrites the ones before it. */
export function mergeGrids(sources: readonly ElevationGrid[], bounds: Bounds): ElevationGrid {
  const finestResolution = Math.max(
    ...sources.map((grid) => (grid.rowCount - 1) / (grid.bounds.north - grid.bounds.south)),
  );
  const spanDeg = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  const stride = Math.max(1, Math.ceil((spanDeg * finestResolution) / MAX_GRID_INTERVAL_COUNT));
  const target = createAlignedGrid(bounds, finestResolution / stride);
  for (const source of sources) copyGridOverlap(source, target);
  return target;
}
