import type { DayForecast } from '@hiking/domain/weather';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../i18n';
import { createThemedStyles, radii, Row, spacing, Text, Touchable } from '../../ui';
import { ConditionIcon } from './ConditionIcon';

/** The characters of a day's two temperatures that fit on one line of a 360 pt screen. */
const MAX_INLINE_CHARACTERS = 6;
const MAX_FONT_SCALE = 1.15;

interface WeekStripProps {
  days: DayForecast[];
  todayDate: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function WeekStrip({ days, todayDate, selectedDate, onSelectDate }: WeekStripProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  const columns = days.map(({ date, condition, maxTemperatureC, minTemperatureC }) => ({
    date,
    condition,
    day: date === todayDate ? t('today') : formatter.formatWeekday(Date.parse(date), 'UTC'),
    high: formatter.formatTemperature(maxTemperatureC),
    low: formatter.formatTemperature(minTemperatureC),
  }));
  const isStacked = columns.some(
    ({ high, low }) => (high + low).length * fontScale > MAX_INLINE_CHARACTERS,
  );

  return (
    <Row role="radiogroup" aria-label={t('weeklyForecast')} align="stretch">
      {columns.map(({ date, condition, day, high, low }) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === selectedDate}
          aria-label={t('dayLabel', { day, condition: t(`conditions.${condition}`), high, low })}
          onPress={() => onSelectDate(date)}
          style={[styles.column, date === selectedDate && styles.selectedColumn]}
        >
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {day}
          </Text>
          <ConditionIcon condition={condition} />
          <Text
            variant="caption"
            weight="bold"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {high}
            {isStacked ? '\n' : ' '}
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {low}
            </Text>
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  selectedColumn: { backgroundColor: colors.surfaceMuted },
}));
