import type { LatLon } from '@hiking/domain/geo';
import { findNextSunEvent, isDaylight } from '@hiking/domain/sun';
import { getTimeZone } from '@hiking/domain/time-zone';
import { getAreaCenter, listRemainingPeriods } from '@hiking/domain/weather';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Chip, Icon, ModalSheet, Text, useHasLargeText } from '../../ui';
import { ConditionIcon } from './ConditionIcon';
import { ForecastCard } from './ForecastCard';
import { ForecastFootnote } from './ForecastFootnote';
import { HourlyStrip } from './HourlyStrip';
import { useForecast, type ForecastState } from './use-forecast';

const SUN_EVENT_ICONS = { sunrise: Sunrise, sunset: Sunset };
/** The chip covers the map, and its sheet repeats every figure at the full text size. */
const MAX_FONT_SCALE = 1.25;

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
  const hasLargeText = useHasLargeText();

  const isNight = !isDaylight(position, nowMs);
  const period = forecast && listRemainingPeriods(forecast, nowMs)[0];
  const conditionText = period && t(`conditions.${period.condition}`);
  const temperatureText = period && formatter.formatTemperature(period.temperatureC);
  const sampleText = forecast?.isSample ? t('sample') : null;
  const sunEvent = findNextSunEvent(position, nowMs);
  const sunTime = sunEvent && formatter.formatTime(sunEvent.timeMs, getTimeZone(position));
  const sunText = sunEvent
    ? `${t(sunEvent.name)} ${sunTime}`
    : t(isNight ? 'polarNight' : 'polarDay');
  const hasSunIcon = hasLargeText && period && sunEvent;
  const labelParts = [t('areaTitle'), conditionText, temperatureText, sampleText, sunText];

  return (
    <Chip variant="floating" label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      {period ? (
        <>
          <ConditionIcon condition={period.condition} isNight={isNight} size={20} />
          <ChipText variant="control" weight="bold">
            {temperatureText}
          </ChipText>
        </>
      ) : (
        <Icon icon={SunMoon} color="textSecondary" />
      )}
      {sampleText && (
        <ChipText variant="caption" color="warning">
          {sampleText}
        </ChipText>
      )}
      {hasSunIcon && <Icon icon={SUN_EVENT_ICONS[sunEvent.name]} size={18} color="textSecondary" />}
      <ChipText variant="label" color="textSecondary" style={styles.sunText}>
        {hasSunIcon ? sunTime : sunText}
      </ChipText>
    </Chip>
  );
}

function ChipText(props: ComponentProps<typeof Text>) {
  return (
    <Text weight="semiBold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
  );
}

const styles = StyleSheet.create({ sunText: { flexShrink: 1 } });
