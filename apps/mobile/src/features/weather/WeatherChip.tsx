import type { LatLon } from '@hiking/domain/geo';
import { findNextSunEvent, isDaylight } from '@hiking/domain/sun';
import { getTimeZone } from '@hiking/domain/time-zone';
import { getAreaCenter, listRemainingPeriods } from '@hiking/domain/weather';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import {
  createThemedStyles,
  Icon,
  ModalSheet,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { ConditionIcon } from './ConditionIcon';
import { ForecastCard } from './ForecastCard';
import { ForecastFootnote } from './ForecastFootnote';
import { HourlyStrip } from './HourlyStrip';
import { useForecast, type ForecastState } from './use-forecast';

/** The current weather and next sun event around `position`. It opens the area's forecast. */
export function WeatherChip({ position }: { position: LatLon }) {
  const { t } = useTranslation('weather');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areaCenter = getAreaCenter(position);
  const state = useForecast(areaCenter);

  return (
    <>
      <ChipButton position={areaCenter} state={state} onPress={() => setIsSheetOpen(true)} />
      <ModalSheet isOpen={isSheetOpen} title={t('areaTitle')} onClose={() => setIsSheetOpen(false)}>
        {state.forecast && (
          <HourlyStrip position={areaCenter} forecast={state.forecast} nowMs={state.nowMs} />
        )}
        <ForecastCard position={areaCenter} state={state} />
        <ForecastFootnote scope="area" state={state} />
      </ModalSheet>
    </>
  );
}

interface ChipButtonProps {
  position: LatLon;
  state: ForecastState;
  onPress: () => void;
}

function ChipButton({ position, state: { forecast, nowMs }, onPress }: ChipButtonProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();
  const styles = useStyles();

  const isNight = !isDaylight(position, nowMs);
  const period = forecast && listRemainingPeriods(forecast, nowMs)[0];
  const conditionText = period && t(`conditions.${period.condition}`);
  const temperatureText = period && formatter.formatTemperature(period.temperatureC);
  const sampleText = forecast?.isSample ? t('sample') : null;
  const sunEvent = findNextSunEvent(position, nowMs);
  const sunText = sunEvent
    ? `${t(sunEvent.name)} ${formatter.formatTime(sunEvent.timeMs, getTimeZone(position))}`
    : t(isNight ? 'polarNight' : 'polarDay');
  const labelParts = [t('areaTitle'), conditionText, temperatureText, sampleText, sunText];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        {period ? (
          <ConditionIcon condition={period.condition} isNight={isNight} size={20} />
        ) : (
          <Icon icon={SunMoon} color="textSecondary" />
        )}
        {period && (
          <Text variant="control" weight="bold">
            {temperatureText}
          </Text>
        )}
        {sampleText && (
          <Text variant="caption" weight="semiBold" color="warning">
            {sampleText}
          </Text>
        )}
        <Text
          variant="label"
          weight="semiBold"
          color="textSecondary"
          numberOfLines={1}
          style={styles.sunText}
        >
          {sunText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  touchTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  sunText: { flexShrink: 1 },
}));
