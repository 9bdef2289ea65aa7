import type { LatLon } from '@hiking/domain/geo';
import { computeSunTimes } from '@hiking/domain/sun';
import { getLocalDate, getTimeZone, toTimeMs } from '@hiking/domain/time-zone';
import { listWeekDays } from '@hiking/domain/weather';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, spacing } from '../../ui';
import { DayDetails } from './DayDetails';
import { MissingForecast } from './MissingForecast';
import { SafetyFigures } from './SafetyFigures';
import type { ForecastState } from './use-forecast';
import { WeekStrip } from './WeekStrip';

interface ForecastCardProps {
  position: LatLon;
  state: ForecastState;
  shelterCount?: number | null;
}

/** The week's forecast above the safety figures of the selected day. */
export function ForecastCard({ position, state, shelterCount }: ForecastCardProps) {
  const { forecast, missingCause, nowMs, retry } = state;
  const [pressedDate, setPressedDate] = useState<string>();

  const timeZone = getTimeZone(position);
  const todayDate = getLocalDate(nowMs, timeZone);
  const days = forecast ? listWeekDays(forecast, nowMs) : [];
  const day = days.find(({ date }) => date === pressedDate) ?? days[0];
  const selectedDate = day?.date ?? todayDate;
  const sunTimes = computeSunTimes(position, toTimeMs(selectedDate, 12, timeZone));

  return (
    <Card style={styles.card}>
      {forecast ? (
        <WeekStrip
          days={days}
          todayDate={todayDate}
          selectedDate={selectedDate}
          onSelectDate={setPressedDate}
        />
      ) : (
        <MissingForecast cause={missingCause} onRetry={retry} />
      )}
      <Column gap="sm" style={styles.figures}>
        <Divider />
        <SafetyFigures sunTimes={sunTimes} timeZone={timeZone} day={day} />
        <DayDetails sunTimes={sunTimes} day={day} shelterCount={shelterCount} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 6, paddingBottom: spacing.md },
  figures: { paddingHorizontal: spacing.sm },
});
