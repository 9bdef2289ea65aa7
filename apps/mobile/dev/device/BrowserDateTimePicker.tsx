import { isLocalDateTime } from '@hiking/domain/meetup';
import { getLocalDate } from '@hiking/domain/time-zone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../src/platform/date-time-picker';
import { Button, fonts, ModalSheet, radii, spacing, useTheme } from '../../src/ui';

/** The browser's own date and time inputs stand for the pickers of the phone. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { mode, title, timeZone, minTimeMs, maxTimeMs, onConfirm, onCancel } = props;
  const [date, time] = props.value.split('T');
  const [parts, setParts] = useState({ date, time });
  const value = `${parts.date}T${parts.time}`;
  const dateRange = {
    min: getLocalDate(minTimeMs, timeZone),
    max: getLocalDate(maxTimeMs, timeZone),
  };

  return (
    <ModalSheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('actions.done')}
          isDisabled={!isLocalDateTime(value)}
          onPress={() => onConfirm(value)}
        />
      }
    >
      <input
        {...(mode === 'date' && dateRange)}
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={({ target }) => setParts({ ...parts, [mode]: target.value })}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radii.field,
          background: colors.surface,
          colorScheme: scheme,
          font: `20px ${fonts.medium}`,
        }}
      />
    </ModalSheet>
  );
}
