import { resolveLocalDateTime, toLocalDateTime } from '@hiking/domain/meetup';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../platform/date-time-picker';
import { Button, Column, ModalSheet, useTheme } from '../ui';

function getPickerOptions({ mode, value, timeZone, minTimeMs, maxTimeMs }: DateTimePickerProps) {
  return {
    mode,
    value: new Date(resolveLocalDateTime(value, timeZone)),
    timeZoneName: timeZone,
    ...(mode === 'date' && { minimumDate: new Date(minTimeMs), maximumDate: new Date(maxTimeMs) }),
  };
}

/** Uses the imperative API, because the library's component reopens its dialog on each render. */
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, timeZone, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange: (_event, date) => onConfirm(toLocalDateTime(date.getTime(), timeZone)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** UIDatePicker is a plain view, so a sheet supplies the title and the confirmation. */
function IosPicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { mode, title, timeZone, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);

  return (
    <ModalSheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(value)} />}
    >
      <Column align="center">
        <SystemPicker
          {...getPickerOptions({ ...props, value })}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setValue(toLocalDateTime(date.getTime(), timeZone))}
        />
      </Column>
    </ModalSheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}
