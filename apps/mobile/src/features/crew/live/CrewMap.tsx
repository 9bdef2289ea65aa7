import { toLatLon } from '@hiking/domain/geo';
import { projectOntoRoute } from '@hiking/domain/route';
import { useMemo, useState } from 'react';
import type { MapViewport } from '../../../platform/map-view';
import { toPlannedRun } from '../../catalog/trail-geometry';
import { TopoMap } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { useSummitMarkers } from '../../recording/hike/use-summit-markers';
import { useCrewState } from '../hooks';
import type { MemberView } from '../state/member-views';
import type { CrewCamera } from './use-crew-camera';
import { useCrewMarkers } from './use-crew-markers';

/** Peaks further from the route are omitted, so that they do not obscure the members' markers. */
const MAX_SUMMIT_OFFSET_M = 300;
const NO_REACHED_SUMMITS: readonly string[] = [];

interface CrewMapProps {
  camera: CrewCamera;
  members: readonly MemberView[];
  onSelectMember: (userId: string) => void;
}

export function CrewMap({ camera, members, onSelectMember }: CrewMapProps) {
  const artwork = useMapArtwork();
  const { route, ownFix } = useCrewState();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const polylines = useMemo(
    () => (route ? artwork.createRoutePolylines('route', [toPlannedRun(route.polyline)]) : []),
    [artwork, route],
  );

  const summitMarkers = useSummitMarkers(viewport, NO_REACHED_SUMMITS).filter(
    ({ position }) => !route || projectOntoRoute(route, position).offsetM <= MAX_SUMMIT_OFFSET_M,
  );
  const markers = [...summitMarkers, ...useCrewMarkers(members, onSelectMember)];
  const [startPoint, endPoint] = [route?.polyline[0], route?.polyline.at(-1)];
  if (startPoint) markers.push(artwork.createStartMarker(toLatLon(startPoint)));
  if (endPoint) markers.push(artwork.createEndMarker(toLatLon(endPoint)));
  if (ownFix) markers.push(artwork.createPositionMarker(ownFix));

  return (
    <TopoMap
      {...camera.mapProps}
      polylines={polylines}
      markers={markers}
      onViewportChange={setViewport}
    />
  );
}
