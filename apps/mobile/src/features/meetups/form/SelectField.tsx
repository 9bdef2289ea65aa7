import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  Column,
  createThemedStyles,
  FieldError,
  Icon,
  IconButton,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  type Action,
  type IconComponent,
} from '../../../ui';

interface SelectFieldProps {
  label: string;
  icon: IconComponent;
  value: string | undefined;
  placeholder?: string;
  /** A second line below `value`. */
  detail?: string;
  /** An image above `value`. */
  banner?: ReactNode;
  errorMessage?: string;
  /** Offered while there is a `value`. */
  clearAction?: Action;
  flex?: number;
  onPress: () => void;
}

/** A field that looks like a TextField and opens a picker. */
export function SelectField({
  label,
  icon,
  value,
  placeholder,
  detail,
  banner,
  errorMessage,
  clearAction,
  flex,
  onPress,
}: SelectFieldProps) {
  const styles = useStyles();
  const text = value ?? placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Column gap="sm" flex={flex}>
      <Text aria-hidden variant="control">
        {label}
      </Text>
      <View style={[styles.frame, errorMessage !== undefined && styles.invalid]}>
        <Touchable aria-label={`${label}: ${text}`} style={styles.button} onPress={openPicker}>
          {banner}
          <Row gap="sm" style={styles.content}>
            <Icon icon={icon} color="textSecondary" />
            <Column flex={1}>
              <Text
                variant="rowTitle"
                weight="medium"
                color={value === undefined ? 'textSecondary' : 'text'}
              >
                {text}
              </Text>
              {detail !== undefined && (
                <Text variant="label" color="textSecondary">
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        </Touchable>
        {clearAction && value !== undefined && (
          <IconButton {...clearAction} icon={X} color="textSecondary" />
        )}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  button: { flex: 1 },
  content: { minHeight: sizes.button, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
}));
