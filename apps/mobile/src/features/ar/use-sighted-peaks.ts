import {
  computeLabelSeparationDeg,
  estimateEyeElevationM,
  MAX_PEAK_DISTANCE_M,
  selectPeaks,
  type SightedPeak,
  type ViewSize,
} from '@hiking/domain/ar';
import { computeDistanceM, getBoundsAround, type LatLon } from '@hiking/domain/geo';
import { sampleElevation, type ElevationGrid } from '@hiking/terrain/grid';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { LocationFix } from '../../platform/location-provider';
import { useServices } from '../../platform/services-context';
import { useCatalogState } from '../catalog/hooks';
import { useLocationStatus } from '../location/use-current-position';
import { loadElevationGrid } from '../terrain/elevation-source';

/** Smaller changes are ignored, so that GPS drift does not move or replace labels. */
const MIN_MOVEMENT_M = 30;
const NEAR_GRID_RADIUS_M = 6000;
const FAR_GRID_RADIUS_M = 60_000;
/** Grid centers are rounded to about 1 km, so that a short walk downloads nothing again. */
const GRID_CENTER_DECIMAL_COUNT = 2;

function hasMoved(from: LocationFix, to: LocationFix): boolean {
  const climbM = to.altM === null ? 0 : to.altM - (from.altM ?? 0);
  return Math.hypot(computeDistanceM(from, to), climbM) >= MIN_MOVEMENT_M;
}

export function useViewpoint(isEnabled: boolean) {
  const { fix, errorCode } = useLocationStatus(isEnabled);
  const [viewpoint, setViewpoint] = useState<LocationFix | null>(null);
  if (fix !== null && (viewpoint === null || hasMoved(viewpoint, fix))) setViewpoint(fix);
  return { viewpoint, errorCode };
}

/** Returns null while the grid loads, offline without a saved one, and where there is none. */
function useGridAround(position: LatLon | null, radiusM: number): ElevationGrid | null {
  const services = useServices();
  const center = position && {
    lat: Number(position.lat.toFixed(GRID_CENTER_DECIMAL_COUNT)),
    lon: Number(position.lon.toFixed(GRID_CENTER_DECIMAL_COUNT)),
  };
  const { data: grid = null } = useQuery({
    queryKey: ['arElevation', center, radiusM],
    queryFn: center
      ? () => loadElevationGrid(services, getBoundsAround(center, radiusM))
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return grid;
}

/** Returns the peaks to label, or null until there is a position and a catalog. */
export function useSightedPeaks(
  viewpoint: LocationFix | null,
  size: ViewSize,
): SightedPeak[] | null {
  const { mountains } = useCatalogState();
  const nearGrid = useGridAround(viewpoint, NEAR_GRID_RADIUS_M);
  const farGrid = useGridAround(viewpoint, FAR_GRID_RADIUS_M);
  const separationDeg = computeLabelSeparationDeg(size);

  return useMemo(() => {
    if (viewpoint === null || mountains === null) return null;
    const sampleGrids = (position: LatLon) =>
      (nearGrid && sampleElevation(nearGrid, position)) ??
      (farGrid && sampleElevation(farGrid, position));
    const elevM = estimateEyeElevationM(viewpoint.altM, sampleGrids(viewpoint));
    return selectPeaks(
      { ...viewpoint, elevM },
      mountains.findInRadius(viewpoint, MAX_PEAK_DISTANCE_M),
      {
        separationDeg,
        sampleElevation: sampleGrids,
      },
    );
  }, [viewpoint, mountains, nearGrid, farGrid, separationDeg]);
}
