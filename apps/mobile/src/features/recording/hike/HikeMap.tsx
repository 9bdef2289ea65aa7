import { toLatLon, type LatLon } from '@hiking/domain/geo';
import type { SpeedRun } from '@hiking/domain/track';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPolyline } from '../../../platform/map-view';
import { useFollowerState } from '../../follow/use-follower-state';
import { TopoMap } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { toRouteRuns } from '../route-runs';
import { useRecorderState } from '../use-recorder';
import type { HikeCamera } from './use-hike-camera';
import { useSummitMarkers } from './use-summit-markers';

const RETURN_Z_INDEX_OFFSET = 4;

/** A polyline keeps its id and its positions while its run does, so the map redraws only the end. */
function useRunPolylines(idPrefix: string, runs: readonly SpeedRun[]): MapPolyline[] {
  const { createRoutePolylines } = useMapArtwork();
  return useMemo(
    () => runs.flatMap((run) => createRoutePolylines(`${idPrefix}-${run.id}`, toRouteRuns([run]))),
    [createRoutePolylines, idPrefix, runs],
  );
}

/** A return route is raised above the track, which would otherwise cover all of it. */
function useRoutePolylines(positions: readonly LatLon[], isReturn: boolean): MapPolyline[] {
  const { createRoutePolylines } = useMapArtwork();
  return useMemo(() => {
    const polylines = createRoutePolylines(isReturn ? 'return' : 'route', [
      { style: 'planned', positions },
    ]);
    return isReturn
      ? polylines.map((polyline) => ({
          ...polyline,
          zIndex: polyline.zIndex + RETURN_Z_INDEX_OFFSET,
        }))
      : polylines;
  }, [createRoutePolylines, isReturn, positions]);
}

export function HikeMap({ camera, position }: { camera: HikeCamera; position: LatLon | null }) {
  const artwork = useMapArtwork();
  const { track } = useRecorderState();
  const { route } = useFollowerState();
  const routePositions = useMemo(() => route?.polyline.map(toLatLon) ?? [], [route]);
  const finalPolylines = useRunPolylines('final', track.finalRuns);
  const pendingPolylines = useRunPolylines('pending', track.pendingRuns);
  const routePolylines = useRoutePolylines(routePositions, route?.isReturn ?? false);
  const polylines = useMemo(
    () => [...routePolylines, ...finalPolylines, ...pendingPolylines],
    [routePolylines, finalPolylines, pendingPolylines],
  );
  const summitMarkers = useSummitMarkers(camera.viewport, track.summitIds);

  const startPosition = track.startPosition ?? routePositions[0];
  const endPosition = routePositions.at(-1);
  const markers = [...summitMarkers];
  if (startPosition) markers.push(artwork.createStartMarker(startPosition));
  if (endPosition) markers.push(artwork.createEndMarker(endPosition));
  if (position) markers.push(artwork.createPositionMarker(position));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={camera.onLayout}>
      <TopoMap {...camera.mapProps} polylines={polylines} markers={markers} />
    </View>
  );
}
