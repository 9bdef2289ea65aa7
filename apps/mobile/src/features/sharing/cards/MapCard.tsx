import type { Mountain } from '@hiking/domain/catalog';
import type { RouteRun } from '@hiking/terrain/route';
import { getTileBounds } from '@hiking/terrain/tiles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../../platform/map-view';
import { radii, themes } from '../../../ui';
import { projectToView } from '../../map/camera-math';
import { CaptureImage } from '../capture/CaptureFrame';
import type { CardProps } from '../shared-hike';
import { CARD_SIZES, toPoints, VERTICAL_MARGINS, type CardSize } from './card-geometry';
import type { CardTile } from './card-map';
import { CardFigures, Dateline, SummitTag } from './card-parts';
import { CardRoute } from './CardRoute';
import { CardText } from './CardText';

const PANEL_MARGIN = 12;
const PIN_LENGTH = 14;
const PIN_DOT_RADIUS = 4;
/** How far a typical summit tag extends from the summit. */
const TAG_REACH = { x: 130, y: 42 };

interface MapFrame {
  camera: MapCamera;
  size: CardSize;
}

function MapTile({ tile, camera, size }: MapFrame & { tile: CardTile }) {
  const { north, west, south, east } = getTileBounds(tile);
  const topLeft = projectToView({ lat: north, lon: west }, camera, size);
  const bottomRight = projectToView({ lat: south, lon: east }, camera, size);
  // Rounding outwards makes adjacent tiles overlap, which hides their seams.
  const frame = {
    left: toPoints(Math.floor(topLeft.x)),
    top: toPoints(Math.floor(topLeft.y)),
    width: toPoints(Math.ceil(bottomRight.x) - Math.floor(topLeft.x)),
    height: toPoints(Math.ceil(bottomRight.y) - Math.floor(topLeft.y)),
  };
  return <CaptureImage uri={tile.uri} style={[styles.tile, frame]} />;
}

/** Puts the summit's tag above or below it, on the side where it covers less of the route. */
function SummitPin({
  summit,
  runs,
  camera,
  size,
}: MapFrame & { summit: Mountain; runs: readonly RouteRun[] }) {
  const { x, y } = projectToView(summit, camera, size);
  const nearbyPoints = runs
    .flatMap((run) => run.positions.map((position) => projectToView(position, camera, size)))
    .filter((point) => Math.abs(point.x - x) < TAG_REACH.x && Math.abs(point.y - y) < TAG_REACH.y);
  const aboveCount = nearbyPoints.filter((point) => point.y < y - PIN_LENGTH).length;
  const belowCount = nearbyPoints.filter((point) => point.y > y + PIN_LENGTH).length;
  const isBelow = belowCount < aboveCount;
  const tagPosition = isBelow
    ? { top: toPoints(y + PIN_LENGTH - 1) }
    : { bottom: toPoints(size.height - y + PIN_LENGTH - 1) };

  return (
    <>
      <View
        style={[styles.pin, { left: toPoints(x), top: toPoints(isBelow ? y : y - PIN_LENGTH) }]}
      />
      <View style={[styles.pinDot, { left: toPoints(x), top: toPoints(y) }]} />
      {/* The spacers keep a tag of any width on the pin and inside the card. */}
      <View style={[styles.tagRow, tagPosition]}>
        <View style={{ flex: x }} />
        <SummitTag summit={summit} isInverted />
        <View style={{ flex: size.width - x }} />
      </View>
    </>
  );
}

interface MapCardProps extends CardProps {
  camera: MapCamera | null;
  tiles: readonly CardTile[];
}

export function MapCard({ hike, format, camera, tiles }: MapCardProps) {
  const { t } = useTranslation('map');
  const { record, runs, summit } = hike;
  const size = CARD_SIZES[format];

  return (
    <View style={styles.map}>
      {camera && (
        <>
          {tiles.map((tile) => (
            <MapTile key={tile.uri} tile={tile} camera={camera} size={size} />
          ))}
          <CardRoute runs={runs} size={size} camera={camera} />
          {summit && <SummitPin summit={summit} runs={runs} camera={camera} size={size} />}
        </>
      )}
      <View style={[styles.footer, { bottom: toPoints(VERTICAL_MARGINS[format] - 10) }]}>
        {tiles.length > 0 && (
          <CardText size={7} weight="medium" align="right" style={styles.attribution}>
            {t('attribution')}
          </CardText>
        )}
        <View style={styles.panel}>
          <Dateline record={record} color="brand" />
          <CardText size={20} numberOfLines={2}>
            {record.title}
          </CardText>
          <CardFigures record={record} color="text" labelColor="textSecondary" />
        </View>
      </View>
    </View>
  );
}

const { colors } = themes.light;
const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colors.successSurface },
  tile: { position: 'absolute' },
  pin: {
    position: 'absolute',
    width: toPoints(2),
    height: toPoints(PIN_LENGTH),
    marginLeft: toPoints(-1),
    backgroundColor: colors.onAccent,
  },
  pinDot: {
    position: 'absolute',
    padding: toPoints(PIN_DOT_RADIUS),
    margin: toPoints(-PIN_DOT_RADIUS),
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
  tagRow: {
    position: 'absolute',
    left: toPoints(PANEL_MARGIN),
    right: toPoints(PANEL_MARGIN),
    flexDirection: 'row',
  },
  footer: { position: 'absolute', left: toPoints(PANEL_MARGIN), right: toPoints(PANEL_MARGIN) },
  attribution: { marginRight: toPoints(12), marginBottom: toPoints(3) },
  panel: {
    gap: toPoints(7),
    paddingHorizontal: toPoints(16),
    paddingVertical: toPoints(14),
    borderRadius: toPoints(18),
    borderWidth: toPoints(1),
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
