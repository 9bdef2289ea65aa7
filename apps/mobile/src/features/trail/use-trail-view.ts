import type { TrailDetail } from '@hiking/domain/catalog';
import { computeDistanceM, toLatLon } from '@hiking/domain/geo';
import { createRoute, getPointAtDistance } from '@hiking/domain/route';
import { useMemo, useState } from 'react';
import { useMountainDetail } from '../catalog/hooks';
import { computeRunBounds, toPlannedRun } from '../catalog/trail-geometry';
import { useSummitMarker } from '../catalog/use-summit-marker';
import { useMapArtwork } from '../map/use-map-artwork';
import { findAccessPoints, findWaysidePoints } from './trail-points';

/** An end this near the summit or the start is already marked. */
const MIN_END_MARKER_DISTANCE_M = 200;

/** Derives the map content, the elevation profile and the points of Trail detail. */
export function useTrailView({ trail, mountain }: TrailDetail) {
  const artwork = useMapArtwork();
  const pois = useMountainDetail(mountain.id).data?.pois;
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);

  const route = useMemo(() => createRoute(trail.polyline), [trail.polyline]);
  const summitMarker = useSummitMarker(mountain);
  const line = useMemo(() => {
    const runs = [toPlannedRun(trail.polyline)];
    return {
      initialView: computeRunBounds(runs),
      polylines: artwork.createRoutePolylines('trail', runs),
    };
  }, [artwork, trail.polyline]);
  const profile = useMemo(
    () =>
      route.vertices.flatMap(({ alongM, elevM }) =>
        elevM === null ? [] : { distanceM: alongM, elevM },
      ),
    [route],
  );
  const accessPoints = useMemo(
    () => findAccessPoints(pois ?? [], trail.trailhead),
    [pois, trail.trailhead],
  );
  const waysidePoints = useMemo(() => findWaysidePoints(pois ?? [], route), [pois, route]);

  const getPosition = (distanceM: number) => toLatLon(getPointAtDistance(route, distanceM));
  const end = getPosition(route.lengthM);
  const markers = [summitMarker, artwork.createStartMarker(trail.trailhead)];
  if (
    markers.every(({ position }) => computeDistanceM(position, end) > MIN_END_MARKER_DISTANCE_M)
  ) {
    markers.push(artwork.createEndMarker(end));
  }
  if (cursorDistanceM !== null)
    markers.push(artwork.createChartDotMarker(getPosition(cursorDistanceM)));

  return {
    map: { ...line, markers },
    profile,
    accessPoints,
    waysidePoints,
    onCursorChange: setCursorDistanceM,
  };
}
