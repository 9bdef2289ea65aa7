import {
  computeBounds,
  expandBounds,
  isInBounds,
  type Bounds,
  type LatLon,
} from '@hiking/domain/geo';
import { decodeOutline } from '@hiking/domain/record';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { MapCamera } from '../../../platform/map-view';
import type { TopoMapHandle } from '../../map/TopoMap';
import { useCrewState } from '../hooks';
import type { MemberView } from '../state/member-views';

const OVERVIEW_MARGIN_M = 100;
const MEMBER_ZOOM = 15;
const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 110 }, zoom: 2 };

/** Keeps the route and every member in view, or during an SOS its sender, until the user pans. */
export function useCrewCamera(
  members: readonly MemberView[],
  padding: { top: number; bottom: number },
) {
  const { snapshot, ownFix } = useCrewState();
  const route = snapshot?.crew.route;
  const mapRef = useRef<TopoMapHandle>(null);
  const isFollowingRef = useRef(true);
  const fittedBoundsRef = useRef<Bounds | null>(null);
  const routePositions = useMemo(() => decodeOutline(route?.outline ?? []), [route]);

  const senders = members.filter(({ sos, fix, isSelf }) => sos && fix && !isSelf);
  const senderIds = senders.map(({ userId }) => userId).join();
  const positions = [
    ownFix,
    ...(senders.length > 0 ? senders : members).map(({ fix }) => fix),
    ...(senders.length > 0 ? [] : routePositions),
  ].filter((position) => position !== null);
  const tightBounds = computeBounds(positions);
  const bounds = tightBounds && expandBounds(tightBounds, OVERVIEW_MARGIN_M);

  function showOverview(): void {
    isFollowingRef.current = true;
    fittedBoundsRef.current = bounds;
    if (bounds !== null) mapRef.current?.fitBounds(bounds);
  }

  const restartOverview = useEffectEvent(showOverview);
  useEffect(() => restartOverview(), [route?.version, senderIds]);

  useEffect(() => {
    fittedBoundsRef.current = null;
  }, [padding.top, padding.bottom]);

  useEffect(() => {
    const fittedBounds = fittedBoundsRef.current;
    const isInView = positions.every(
      (position) => fittedBounds && isInBounds(position, fittedBounds),
    );
    if (isFollowingRef.current && !isInView) restartOverview();
  });

  return {
    showOverview,
    showPosition(position: LatLon, zoom = MEMBER_ZOOM): void {
      isFollowingRef.current = false;
      mapRef.current?.moveTo(position, zoom);
    },
    mapProps: {
      ref: mapRef,
      padding,
      initialView: bounds ?? WORLD_CAMERA,
      onPan(): void {
        isFollowingRef.current = false;
      },
    },
  };
}

export type CrewCamera = ReturnType<typeof useCrewCamera>;
