import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/date-time-picker';

/** A test chooses a value by firing `confirm` on the view. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
