import { Platform, Switch } from 'react-native';
import { ListRow, type ListRowProps } from '../content/ListRow';
import { useTheme } from '../theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // Android's thumb is wider than its track, so the thumb has the color and the track a tint of it.
  const isAndroid = Platform.OS === 'android';
  const activeTrackColor = isAndroid ? `${colors.success}66` : colors.success;

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={isAndroid && value ? colors.success : colors.onBrand}
          trackColor={{ false: colors.fieldBorder, true: activeTrackColor }}
          // On iOS, `trackColor.false` colors only the outline.
          ios_backgroundColor={colors.fieldBorder}
        />
      }
    />
  );
}
