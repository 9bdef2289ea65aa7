import type { Mountain } from '@hiking/domain/catalog';
import { getLocalizedName } from '@hiking/domain/locale';
import { getWalkingDurationSec, isRoute, type HikeRecord } from '@hiking/domain/record';
import Flag from 'lucide-react-native/icons/flag';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useFormatter } from '../../../i18n';
import { Icon, Row, themes, type ColorName } from '../../../ui';
import { CARD_MARGIN, toPoints, VERTICAL_MARGINS, type CardFormat } from './card-geometry';
import { CardQuantity, CardText } from './CardText';

/** Spreads its children between the top and bottom margins of a card. */
export function CardContent({ format, children }: { format: CardFormat; children: ReactNode }) {
  const paddingVertical = toPoints(VERTICAL_MARGINS[format]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.content, { paddingVertical }]}>{children}</View>
  );
}

/** Darkens an image behind text. `opacities` are evenly spaced from the top to the bottom. */
export function Scrim({ opacities }: { opacities: readonly number[] }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={themes.dark.colors.background}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function Wordmark({ color }: { color: ColorName }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.wordmark}>
      <Icon icon={MountainSnow} size={toPoints(14)} color={color} />
      <CardText size={11} color={color}>
        {t('appName')}
      </CardText>
    </Row>
  );
}

/** The date of the hike and the name of the app. */
export function Dateline({ record, color }: { record: HikeRecord; color: ColorName }) {
  const { t } = useTranslation('records');
  const { formatFullDate } = useFormatter();
  const { startedAt, timeZone } = record;
  return (
    <Row justify="space-between">
      <CardText size={12} weight="semiBold" color={color}>
        {startedAt === null ? t('summary.route') : formatFullDate(startedAt, timeZone)}
      </CardText>
      <Wordmark color={color} />
    </Row>
  );
}

export function SummitTag({ summit, isInverted }: { summit: Mountain; isInverted?: boolean }) {
  const { formatElevation, language } = useFormatter();
  const color = isInverted ? 'accent' : 'onAccent';
  const backgroundColor = themes.light.colors[isInverted ? 'onAccent' : 'accent'];
  return (
    <Row style={[styles.summitTag, { backgroundColor }]}>
      <Icon icon={Flag} size={toPoints(12)} color={color} />
      <CardText size={12} color={color} numberOfLines={2} style={styles.summitName}>
        {getLocalizedName(summit, language)}
      </CardText>
      <CardText size={12} weight="medium" color={color} style={styles.summitElevation}>
        {formatElevation(summit.summitElevM)}
      </CardText>
    </Row>
  );
}

interface CardFiguresProps {
  record: HikeRecord;
  color: ColorName;
  labelColor?: ColorName;
  /** For a design that shows the distance elsewhere. */
  omitsDistance?: boolean;
}

/** Up to three figures. Those that the track has no data for are left out. */
export function CardFigures({
  record,
  color,
  labelColor = color,
  omitsDistance,
}: CardFiguresProps) {
  const { t } = useTranslation('records');
  const { formatDistance, formatDuration, formatElevation, formatSpeed } = useFormatter();
  const { distanceM, elevGainM, maxAltM, movingSec } = record;
  const figures = [
    !omitsDistance && { label: t('figures.distance'), value: formatDistance(distanceM) },
    {
      label: t(isRoute(record) ? 'figures.estimatedTime' : 'figures.movingTime'),
      value: formatDuration(getWalkingDurationSec(record)),
    },
    maxAltM !== null && { label: t('figures.elevationGain'), value: formatElevation(elevGainM) },
    movingSec > 0 && {
      label: t('figures.averageSpeed'),
      value: formatSpeed(distanceM / movingSec),
    },
    maxAltM !== null && { label: t('figures.highestPoint'), value: formatElevation(maxAltM) },
  ].filter((figure) => figure !== false);

  return (
    <Row justify="space-between">
      {figures.slice(0, 3).map(({ label, value }) => (
        <View key={label}>
          <CardQuantity value={value} size={25} color={color} />
          <CardText size={10.5} weight="medium" color={labelColor}>
            {label}
          </CardText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', paddingHorizontal: toPoints(CARD_MARGIN) },
  wordmark: { gap: toPoints(4) },
  summitTag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: toPoints(5),
    paddingHorizontal: toPoints(10),
    paddingVertical: toPoints(5),
    borderRadius: toPoints(13),
  },
  summitName: { flexShrink: 1 },
  summitElevation: { flexShrink: 0 },
});
