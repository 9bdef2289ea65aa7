import { toLatLon } from '@hiking/domain/geo';
import { projectOntoRoute } from '@hiking/domain/route';
import { useMemo, useState } from 'react';
import type { MapSize } from '../../../platform/map-camera';
import type { MapViewport } from '../../../platform/map-view';
import { useIsShortScreen } from '../../../ui';
import { toPlannedRun } from '../../catalog/trail-geometry';
import { TopoMap } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { useSummitMarkers } from '../../recording/hike/use-summit-markers';
import { useCrewState } from '../hooks';
import type { MemberView } from '../state/member-views';
import type { MemberCluster } from './member-clusters';
import type { CrewCamera } from './use-crew-camera';
import { useCrewMarkers } from './use-crew-markers';

/** Peaks further from the route are omitted, so that they do not obscure the members' markers. */
const MAX_SUMMIT_OFFSET_M = 300;
const CLUSTER_ZOOM_STEP = 2;
const MAX_CLUSTER_ZOOM = 16;
const NO_REACHED_SUMMITS: readonly string[] = [];

// These clear MapControls, which is a row at the bottom, or a column at the right of a short screen.
const FIT_MARGIN = { top: 44, bottom: 76 };
const SHORT_SCREEN_FIT_MARGIN = { top: 16, right: 80, bottom: 32, left: 24 };

interface CrewMapProps {
  camera: CrewCamera;
  controlsSize: MapSize | null;
  members: readonly MemberView[];
  onSelectMember: (userId: string) => void;
}

export function CrewMap({ camera, controlsSize, members, onSelectMember }: CrewMapProps) {
  const artwork = useMapArtwork();
  const isShortScreen = useIsShortScreen();
  const { route } = useCrewState();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const polylines = useMemo(
    () => (route ? artwork.createRoutePolylines('route', [toPlannedRun(route.polyline)]) : []),
    [artwork, route],
  );

  const zoom = viewport?.zoom ?? MAX_CLUSTER_ZOOM;

  function selectCluster({ member, position, otherMemberCount }: MemberCluster): void {
    const canExpand = otherMemberCount > 0 && Math.round(zoom) < MAX_CLUSTER_ZOOM;
    if (!canExpand) return onSelectMember(member.userId);
    camera.showPosition(position, Math.min(zoom + CLUSTER_ZOOM_STEP, MAX_CLUSTER_ZOOM));
  }

  const summitMarkers = useSummitMarkers(viewport, NO_REACHED_SUMMITS).filter(
    ({ position }) => !route || projectOntoRoute(route, position).offsetM <= MAX_SUMMIT_OFFSET_M,
  );
  const markers = [...summitMarkers, ...useCrewMarkers(members, zoom, selectCluster)];
  const [startPoint, endPoint] = [route?.polyline[0], route?.polyline.at(-1)];
  if (startPoint) markers.push(artwork.createStartMarker(toLatLon(startPoint)));
  if (endPoint) markers.push(artwork.createEndMarker(toLatLon(endPoint)));

  return (
    <TopoMap
      {...camera.mapProps}
      controlSizes={{ right: controlsSize }}
      fitMargin={isShortScreen ? SHORT_SCREEN_FIT_MARGIN : FIT_MARGIN}
      polylines={polylines}
      markers={markers}
      onViewportChange={setViewport}
    />
  );
}
