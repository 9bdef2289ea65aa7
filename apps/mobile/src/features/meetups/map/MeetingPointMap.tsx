import type { Mountain, TrailSummary } from '@hiking/domain/catalog';
import { computeBounds, expandBounds, type LatLon } from '@hiking/domain/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import type { MapMarker } from '../../../platform/map-view';
import { Column } from '../../../ui';
import { MapPin } from '../../../ui/illustrations/figures';
import { useMountainDetail } from '../../catalog/hooks';
import { toPlannedRun } from '../../catalog/trail-geometry';
import { TopoMap } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { isRoadAccessible } from '../../mountain/points/poi-hooks';
import { usePoiMarkers } from '../../mountain/points/use-poi-markers';

const PIN_SIZE = { width: 36, height: 46 };
const VIEW_MARGIN_M = 500;
const MOUNTAIN_ZOOM = 12;

interface MeetingPointMapProps {
  mountain: Mountain;
  trail: TrailSummary | null;
  position: LatLon | null;
  /** Called for a tap on the map, a trailhead, a parking lot or a stop. */
  onSelect?: (position: LatLon) => void;
}

function getInitialView({ mountain, trail, position }: MeetingPointMapProps) {
  const positions = [
    position ?? [],
    trail ? toPlannedRun(trail.previewPolyline).positions : [],
  ].flat();
  const bounds = computeBounds(positions);
  return bounds ? expandBounds(bounds, VIEW_MARGIN_M) : { center: mountain, zoom: MOUNTAIN_ZOOM };
}

function createPinMarker(position: LatLon, accessibilityLabel: string): MapMarker {
  return {
    ...PIN_SIZE,
    id: 'meetingPoint',
    position,
    accessibilityLabel,
    anchor: { x: 0.5, y: 1 },
    zIndex: 10,
    contentKey: 'meetingPoint',
    content: (
      <Svg {...PIN_SIZE}>
        <MapPin x={PIN_SIZE.width / 2} y={PIN_SIZE.height - 2} />
      </Svg>
    ),
  };
}

export function MeetingPointMap(props: MeetingPointMapProps) {
  const { t } = useTranslation('meetups');
  const { mountain, trail, position, onSelect } = props;
  const artwork = useMapArtwork();
  const [initialView] = useState(() => getInitialView(props));
  const pois = useMountainDetail(mountain.id).data?.pois;
  const accessPoints = useMemo(() => pois?.filter(isRoadAccessible) ?? [], [pois]);
  const markers = usePoiMarkers(mountain, accessPoints, onSelect);
  const polylines = useMemo(
    () =>
      trail ? artwork.createRoutePolylines('trail', [toPlannedRun(trail.previewPolyline)]) : [],
    [artwork, trail],
  );

  return (
    <Column flex={1}>
      <TopoMap
        initialView={initialView}
        polylines={polylines}
        markers={
          position ? [...markers, createPinMarker(position, t('detail.meetingPoint'))] : markers
        }
        onPress={onSelect}
      />
    </Column>
  );
}
