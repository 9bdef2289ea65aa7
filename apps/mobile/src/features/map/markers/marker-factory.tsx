import type { PoiType } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/formatter';
import type { MapMarker } from '../../../platform/map-view';
import type { Theme } from '../../../ui';
import { estimatePeakLabelWidth } from '../peak-label';
import { ClusterArtwork } from './ClusterArtwork';
import { Disc, MARKER_SIZE, MarkerCanvas, type DiscProps } from './Disc';
import { LABELED_PEAK_HEIGHT, PeakArtwork } from './PeakArtwork';
import { PoiArtwork } from './PoiArtwork';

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

const CENTERED_FRAME = { width: MARKER_SIZE, height: MARKER_SIZE, anchor: { x: 0.5, y: 0.5 } };

type MarkerOptions = Pick<MapMarker, 'id' | 'position' | 'onPress'>;

interface PeakMarkerOptions extends MarkerOptions {
  name: string;
  elevationM: number;
  isFeatured?: boolean;
  hasLabel?: boolean;
  isLabelAbove?: boolean;
}

/** Markers of catalog entries. */
export function createPlaceMarkerFactory(
  { scheme }: Theme,
  t: TFunction<'map'>,
  formatter: Formatter,
) {
  return {
    createPeakMarker(options: PeakMarkerOptions): MapMarker {
      const {
        name,
        elevationM,
        isFeatured = false,
        hasLabel = true,
        isLabelAbove = false,
        ...marker
      } = options;
      const elevation = formatter.formatElevation(elevationM);
      const label = hasLabel ? { name, elevation, isAbove: isLabelAbove } : null;
      const width = hasLabel ? estimatePeakLabelWidth(name) : MARKER_SIZE;
      const height = hasLabel ? LABELED_PEAK_HEIGHT : MARKER_SIZE;
      const discOffset = MARKER_SIZE / 2 / height;
      return {
        ...marker,
        width,
        height,
        anchor: { x: 0.5, y: isLabelAbove ? 1 - discOffset : discOffset },
        content: (
          <PeakArtwork width={width} height={height} isFeatured={isFeatured} label={label} />
        ),
        contentKey: JSON.stringify([scheme, isFeatured, label]),
        zIndex: isFeatured ? Z_INDEXES.featuredPeak : Z_INDEXES.peak,
        accessibilityLabel: `${name}, ${elevation}`,
      };
    },

    createClusterMarker({ count, ...marker }: MarkerOptions & { count: number }): MapMarker {
      return {
        ...marker,
        ...CENTERED_FRAME,
        content: <ClusterArtwork count={count} />,
        contentKey: `${scheme}/${count}`,
        zIndex: Z_INDEXES.cluster,
        accessibilityLabel: t('cluster', { count }),
      };
    },

    createPoiMarker(options: MarkerOptions & { type: PoiType; label: string }): MapMarker {
      const { type, label, ...marker } = options;
      return {
        ...marker,
        ...CENTERED_FRAME,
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
    return (position: LatLon): MapMarker => ({
      id,
      position,
      ...CENTERED_FRAME,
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
