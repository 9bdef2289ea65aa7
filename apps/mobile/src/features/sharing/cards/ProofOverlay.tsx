import { getLocalizedName } from '@hiking/domain/locale';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Column, Row, themes } from '../../../ui';
import { SummitBadge } from '../../records/summary/SummitBadge';
import type { CardProps } from '../shared-hike';
import { toPoints } from './card-geometry';
import { CardContent, CardFigures, Dateline, Scrim } from './card-parts';
import { CardRoute } from './CardRoute';
import { CardQuantity, CardText } from './CardText';

const SCRIMS = {
  post: [0.6, 0.34, 0, 0, 0, 0.04, 0.28, 0.54, 0.68, 0.76, 0.8],
  story: [0.6, 0.48, 0.08, 0, 0, 0, 0.24, 0.54, 0.68, 0.76, 0.8],
};
const ROUTE_SIZE = { width: 88, height: 80 };
const MAX_LARGE_NAME_LENGTH = 12;

/** The summit, its elevation, the date and the route, drawn over the hiker's photo. */
export function ProofOverlay({ hike, format }: CardProps) {
  const { formatElevation, language } = useFormatter();
  const { record, runs, summit } = hike;
  const name = summit ? getLocalizedName(summit, language) : record.title;
  const elevM = summit?.summitElevM ?? record.maxAltM;

  return (
    <>
      <Scrim opacities={SCRIMS[format]} />
      <CardContent format={format}>
        <Dateline record={record} color="onImageOverlay" />
        <View style={styles.spaced}>
          <Row align="flex-end" style={styles.spaced}>
            <Row flex={1} style={styles.spaced}>
              {summit && <SummitBadge size={toPoints(56)} />}
              <Column flex={1}>
                <CardText
                  size={name.length > MAX_LARGE_NAME_LENGTH ? 20 : 26}
                  color="onImageOverlay"
                  numberOfLines={3}
                >
                  {name}
                </CardText>
                {elevM !== null && (
                  <CardQuantity value={formatElevation(elevM)} size={24} color="accent" />
                )}
              </Column>
            </Row>
            <CardRoute runs={runs} summit={summit} size={ROUTE_SIZE} color="onImageOverlay" />
          </Row>
          <View style={styles.rule} />
          <CardFigures record={record} color="onImageOverlay" />
        </View>
      </CardContent>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: toPoints(10) },
  rule: { height: toPoints(1), opacity: 0.35, backgroundColor: themes.light.colors.onImageOverlay },
});
