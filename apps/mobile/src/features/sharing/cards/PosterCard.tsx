import type { ProfilePoint } from '@hiking/domain/track';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatter } from '../../../i18n';
import { Row, themes } from '../../../ui';
import type { CardProps } from '../shared-hike';
import { CARD_SIZES, toPoints, VERTICAL_MARGINS, type CardFormat } from './card-geometry';
import { CardContent, CardFigures, Dateline, SummitTag } from './card-parts';
import { CardRoute } from './CardRoute';
import { CardQuantity, CardText } from './CardText';

const FIGURES_HEIGHT = 62;
const PROFILE_HEIGHTS = { post: 84, story: 130 };
const ROUTE_SIZES = { post: { width: 116, height: 116 }, story: { width: 116, height: 168 } };
/** "12.4 km" fills the width of the card at the full size. */
const MAX_LARGE_DISTANCE_LENGTH = 7;
/** A smaller elevation range is not stretched to the full height. */
const MIN_ELEVATION_RANGE_M = 200;

/** Returns the outline of the ground behind the figures, whose top edge is the elevation profile. */
function buildGroundPath(profile: readonly ProfilePoint[], format: CardFormat): string {
  const { width, height } = CARD_SIZES[format];
  const baseY = height - VERTICAL_MARGINS[format] - FIGURES_HEIGHT;
  const startM = profile[0]?.distanceM ?? 0;
  const lengthM = (profile.at(-1)?.distanceM ?? 0) - startM;
  if (lengthM === 0) return `M0 ${height}V${baseY}H${width}V${height}Z`;

  const elevationsM = profile.map(({ elevM }) => elevM);
  const minElevM = Math.min(...elevationsM);
  const rangeM = Math.max(MIN_ELEVATION_RANGE_M, Math.max(...elevationsM) - minElevM);
  const vertices = profile.map(({ distanceM, elevM }) => {
    const x = (width * (distanceM - startM)) / lengthM;
    const y = baseY - (PROFILE_HEIGHTS[format] * (elevM - minElevM)) / rangeM;
    return `L${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 ${height}${vertices.join('')}V${height}Z`;
}

/** A typographic design that needs no download. */
export function PosterCard({ hike, format }: CardProps) {
  const { formatDistance } = useFormatter();
  const { record, runs, profile, summit } = hike;
  const { width, height } = CARD_SIZES[format];
  const distance = formatDistance(record.distanceM);
  const distanceSize = distance.length > MAX_LARGE_DISTANCE_LENGTH ? 80 : 100;

  return (
    <View style={styles.poster}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={buildGroundPath(profile, format)} fill={themes.light.colors.onAccent} />
      </Svg>
      <CardContent format={format}>
        <View>
          <Dateline record={record} color="onAccent" />
          <CardQuantity value={distance} size={distanceSize} color="onAccent" />
          <Row align="flex-start" style={styles.columns}>
            <View style={styles.heading}>
              <CardText size={20} color="onAccent" numberOfLines={3}>
                {record.title}
              </CardText>
              {summit && <SummitTag summit={summit} isInverted />}
            </View>
            <CardRoute runs={runs} summit={summit} size={ROUTE_SIZES[format]} color="onAccent" />
          </Row>
        </View>
        <CardFigures record={record} color="onBrand" labelColor="accent" omitsDistance />
      </CardContent>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, backgroundColor: themes.light.colors.accent },
  columns: { gap: toPoints(12) },
  heading: { flex: 1, gap: toPoints(10) },
});
