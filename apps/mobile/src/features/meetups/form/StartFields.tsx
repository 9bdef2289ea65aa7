import { MAX_MEETUP_LEAD_TIME_MS, resolveLocalDateTime } from '@hiking/domain/meetup';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useServices } from '../../../platform/services-context';
import { Column, FieldError, Row, Text, useHasLargeText } from '../../../ui';
import { useMeetupText } from '../use-meetup-text';
import { SelectField } from './SelectField';
import type { MeetupFormState } from './use-meetup-form';

export function StartFields({ form }: { form: MeetupFormState }) {
  const { t } = useTranslation('meetups');
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const { formatTimeZoneNote } = useMeetupText();
  const isStacked = useHasLargeText();
  const Stack = isStacked ? Column : Row;
  const { control, nowMs, startProblem, timeZone } = form;
  const { field } = useController({ control, name: 'localStart' });
  const [mode, setMode] = useState<'date' | 'time' | null>(null);
  // Formatting in UTC shows the chosen time even where a daylight saving change skips it.
  const wallClockMs = resolveLocalDateTime(field.value, 'UTC');
  const timeZoneNote = formatTimeZoneNote(resolveLocalDateTime(field.value, timeZone), timeZone);

  return (
    <Column gap="sm">
      <Stack gap="md" align="stretch">
        <SelectField
          flex={isStacked ? undefined : 4}
          icon={CalendarDays}
          label={t('form.date')}
          value={formatDate(wallClockMs, 'UTC')}
          onPress={() => setMode('date')}
        />
        <SelectField
          flex={isStacked ? undefined : 3}
          icon={Clock}
          label={t('form.time')}
          value={formatTime(wallClockMs, 'UTC')}
          onPress={() => setMode('time')}
        />
      </Stack>
      {startProblem && <FieldError message={t(`form.startProblems.${startProblem}`)} />}
      {timeZoneNote && (
        <Text variant="label" color="textSecondary">
          {timeZoneNote}
        </Text>
      )}
      {mode && (
        <DateTimePicker
          mode={mode}
          title={t(`form.${mode}`)}
          value={field.value}
          timeZone={timeZone}
          minTimeMs={nowMs}
          maxTimeMs={nowMs + MAX_MEETUP_LEAD_TIME_MS}
          onCancel={() => setMode(null)}
          onConfirm={(value) => {
            setMode(null);
            field.onChange(value);
          }}
        />
      )}
    </Column>
  );
}
