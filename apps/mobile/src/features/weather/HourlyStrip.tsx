import type { LatLon } from '@hiking/domain/geo';
import { isDaylight } from '@hiking/domain/sun';
import { getTimeZone } from '@hiking/domain/time-zone';
import { listRemainingPeriods, type Forecast } from '@hiking/domain/weather';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Column, spacing, Text } from '../../ui';
import { ConditionIcon } from './ConditionIcon';

const MAX_PERIOD_COUNT = 18;

interface HourlyStripProps {
  position: LatLon;
  forecast: Forecast;
  nowMs: number;
}

export function HourlyStrip({ position, forecast, nowMs }: HourlyStripProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();
  const timeZone = getTimeZone(position);
  const periods = listRemainingPeriods(forecast, nowMs).slice(0, MAX_PERIOD_COUNT);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {periods.map(({ startsAt, condition, temperatureC, rainMm }) => {
        const timeMs = Math.max(startsAt, nowMs);
        return (
          <Column key={startsAt} accessible align="center" gap="xs" style={styles.period}>
            <Text variant="label" color="textSecondary">
              {startsAt <= nowMs ? t('now') : formatter.formatTime(startsAt, timeZone)}
            </Text>
            <View role="img" aria-label={t(`conditions.${condition}`)}>
              <ConditionIcon
                condition={condition}
                isNight={!isDaylight(position, timeMs)}
                size={26}
              />
            </View>
            <Text variant="rowTitle">{formatter.formatTemperature(temperatureC)}</Text>
            {rainMm > 0 && (
              <Text variant="caption" color="route">
                {formatter.formatRain(rainMm)}
              </Text>
            )}
          </Column>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  period: { minWidth: 48, paddingHorizontal: spacing.xs },
});
