import type { Season } from '@hiking/terrain/season';
import { StyleSheet, View } from 'react-native';
import { RidgeIllustration } from '../../../ui';
import { CaptureImage } from '../capture/CaptureFrame';
import type { CardProps } from '../shared-hike';
import { toPoints } from './card-geometry';
import { CardContent, CardFigures, Dateline, Scrim, SummitTag } from './card-parts';
import { CardRoute } from './CardRoute';
import { CardText } from './CardText';

const RELIEF_SCRIM = [0.3, 0.3, 0.16, 0, 0, 0, 0, 0, 0.3, 0.68, 0.8];
const ILLUSTRATION_SCRIM = [0.35, 0.4, 0.7];
const OUTLINE_SIZES = { post: { width: 240, height: 180 }, story: { width: 260, height: 260 } };

interface ReliefCardProps extends CardProps {
  /** The route on its terrain. Without it, the route's outline lies on an illustration. */
  reliefUri: string | null;
  season: Season;
}

export function ReliefCard({ hike, format, reliefUri, season }: ReliefCardProps) {
  const { record, runs, summit } = hike;
  return (
    <>
      {reliefUri === null ? (
        <RidgeIllustration seed={record.id} season={season} />
      ) : (
        <CaptureImage key={reliefUri} uri={reliefUri} style={StyleSheet.absoluteFill} />
      )}
      <Scrim opacities={reliefUri === null ? ILLUSTRATION_SCRIM : RELIEF_SCRIM} />
      <CardContent format={format}>
        <View style={styles.heading}>
          <Dateline record={record} color="onImageOverlay" />
          <CardText size={28} color="onImageOverlay" numberOfLines={2}>
            {record.title}
          </CardText>
          {summit && <SummitTag summit={summit} />}
        </View>
        {reliefUri === null && (
          <View style={styles.outline}>
            <CardRoute runs={runs} summit={summit} size={OUTLINE_SIZES[format]} />
          </View>
        )}
        <CardFigures record={record} color="onImageOverlay" />
      </CardContent>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: toPoints(8) },
  outline: { alignSelf: 'center' },
});
