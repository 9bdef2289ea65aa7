import { isStale } from '@hiking/domain/crew';
import { computeBearingDeg, computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { getCompassPoint } from '@hiking/domain/rescue';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Card, Column, createThemedStyles, Icon, Quantity, radii, Row, Text } from '../../../ui';
import { useCrewState, useServerTimeMs } from '../hooks';

const DIAL_SIZE = 64;

/** The straight-line distance and direction from the user to `target`, on a north-up dial. */
export function DirectionCard({ target }: { target: LatLon }) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const { formatDistance, formatTime } = useFormatter();
  const { ownFix, clockOffsetMs } = useCrewState();
  const phoneTimeMs = useServerTimeMs() - clockOffsetMs;

  if (ownFix === null) return null;
  const bearingDeg = computeBearingDeg(ownFix, target);
  return (
    <Card>
      <Row gap="lg">
        <View aria-hidden style={styles.dial}>
          <Text
            variant="caption"
            weight="bold"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.north}
          >
            N
          </Text>
          <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
            <Icon icon={Navigation2} size={26} />
          </View>
        </View>
        <Column flex={1}>
          <Quantity value={formatDistance(computeDistanceM(ownFix, target))} />
          <Text color="textSecondary">
            {t('location.direction', {
              direction: t(`compass.${getCompassPoint(bearingDeg)}`),
              degrees: Math.round(bearingDeg) % 360,
            })}
          </Text>
          {isStale(ownFix, phoneTimeMs) && (
            <Text variant="label" color="warning">
              {t('location.oldOrigin', { time: formatTime(ownFix.t) })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  north: { position: 'absolute', top: 1 },
}));
