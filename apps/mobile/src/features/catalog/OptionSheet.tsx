import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon, ListRow, ModalSheet, Touchable, type IconComponent } from '../../ui';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** Compared with each option's value by identity. */
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes when the user selects an option. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, optionIndex) => (
          <Touchable
            key={optionIndex}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
            />
          </Touchable>
        ))}
      </View>
    </ModalSheet>
  );
}
