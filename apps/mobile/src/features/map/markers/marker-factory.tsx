import type { PoiType } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/formatter';
import type { MapMarker } from '../../../platform/map-view';
import type { Theme } from '../../../ui';
import { listLabelPositions, truncatePeakName, type LabelPosition } from '../peak-label';
import { mergeBoxes, type Box } from './box';
import { ClusterArtwork, getClusterShape } from './ClusterArtwork';
import { Disc, MARKER_FRAME, MarkerCanvas, type DiscProps } from './Disc';
import type { TopoMarker } from './marker-layout';
import { getPeakShape, PeakArtwork } from './PeakArtwork';
import { POI_RADIUS, PoiArtwork } from './PoiArtwork';

const Z_INDEXES = {
  poi: 1,
  routeStart: 2,
  routeEnd: 3,
  cluster: 4,
  peak: 5,
  featuredPeak: 6,
  chartPosition: 7,
  ownPosition: 8,
};

/** Keeps neighboring POI markers apart. */
const POI_MARGIN = 4;

type MarkerOptions = Pick<MapMarker, 'id' | 'position' | 'onPress'>;

interface PeakMarkerOptions extends MarkerOptions {
  name: string;
  elevationM: number;
  isFeatured?: boolean;
}

function getFrameProps({ x, y, width, height }: Box) {
  return { width, height, anchor: { x: -x / width, y: -y / height } };
}

const CENTERED_FRAME = getFrameProps(MARKER_FRAME);

export function createCatalogMarkerFactory(
  { scheme }: Theme,
  t: TFunction<'map'>,
  formatter: Formatter,
) {
  return {
    createPeakMarker(options: PeakMarkerOptions): TopoMarker {
      const { name, elevationM, isFeatured = false, ...marker } = options;
      const elevation = formatter.formatElevation(elevationM);
      const labelText = { name: truncatePeakName(name), elevation };
      const { radius } = getPeakShape(isFeatured);

      function createVariant(labelPosition: LabelPosition | null): MapMarker {
        const frame = labelPosition ? mergeBoxes(MARKER_FRAME, labelPosition.box) : MARKER_FRAME;
        const label = labelPosition && { ...labelPosition, ...labelText };
        return {
          ...marker,
          ...getFrameProps(frame),
          content: <PeakArtwork frame={frame} isFeatured={isFeatured} label={label} />,
          contentKey: [scheme, isFeatured, name, elevation, label?.side, label?.offset].join('/'),
          zIndex: isFeatured ? Z_INDEXES.featuredPeak : Z_INDEXES.peak,
          accessibilityLabel: `${name}, ${elevation}`,
        };
      }

      const labelCandidates = listLabelPositions(name, radius).map((labelPosition) => ({
        ...labelPosition,
        marker: createVariant(labelPosition),
      }));
      return { ...createVariant(null), radius, isOptional: true, labelCandidates };
    },

    createClusterMarker({ count, ...marker }: MarkerOptions & { count: number }): TopoMarker {
      return {
        ...marker,
        ...CENTERED_FRAME,
        radius: getClusterShape(count).radius,
        isOptional: true,
        content: <ClusterArtwork count={count} />,
        contentKey: `${scheme}/${count}`,
        zIndex: Z_INDEXES.cluster,
        accessibilityLabel: t('cluster', { count }),
      };
    },

    createPoiMarker(options: MarkerOptions & { type: PoiType; label: string }): TopoMarker {
      const { type, label, ...marker } = options;
      return {
        ...marker,
        ...CENTERED_FRAME,
        radius: POI_RADIUS + POI_MARGIN,
        isOptional: true,
        content: <PoiArtwork type={type} />,
        contentKey: `${scheme}/${type}`,
        zIndex: Z_INDEXES.poi,
        accessibilityLabel: label,
      };
    },
  };
}

/** Markers of which a map has at most one each. */
export function createDotMarkerFactory({ scheme, colors }: Theme, t: TFunction<'map'>) {
  function defineDot(
    id: 'routeStart' | 'routeEnd' | 'chartPosition' | 'ownPosition',
    disc: DiscProps,
  ) {
    const content = (
      <MarkerCanvas>
        <Disc {...disc} />
      </MarkerCanvas>
    );
    return (position: LatLon): TopoMarker => ({
      id,
      position,
      ...CENTERED_FRAME,
      radius: disc.radius,
      content,
      contentKey: scheme,
      zIndex: Z_INDEXES[id],
      accessibilityLabel: t(id),
    });
  }

  const { onBrand: white, onAccent: black, route } = colors;
  return {
    createStartMarker: defineDot('routeStart', {
      radius: 7,
      color: white,
      ringColor: black,
      ringWidth: 3,
    }),
    createEndMarker: defineDot('routeEnd', {
      radius: 7.5,
      color: black,
      ringColor: white,
      ringWidth: 2.5,
    }),
    createChartDotMarker: defineDot('chartPosition', {
      radius: 8.5,
      color: route,
      ringColor: white,
      ringWidth: 2.5,
    }),
    createPositionMarker: defineDot('ownPosition', {
      radius: 10,
      color: route,
      ringColor: white,
      ringWidth: 3,
      hasGlow: true,
    }),
  };
}
