import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from '../content/ListRow';
import { useTheme } from '../theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onBrand}
          trackColor={{ false: colors.borderStrong, true: colors.success }}
        />
      }
    />
  );
}
