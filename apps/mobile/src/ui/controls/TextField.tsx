import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../content/Text';
import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from '../theme';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown below the field while there is no `errorMessage`. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="control">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        // iOS scrolls a form to the cursor of a multiline field only if the field cannot scroll.
        scrollEnabled={!inputProps.multiline}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          inputProps.readOnly && styles.readOnly,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 17,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    borderWidth: 2,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
  },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  invalid: { borderColor: colors.danger },
}));
