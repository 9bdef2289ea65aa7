import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Stack';
import { createThemedStyles, radii, useTheme } from '../theme';
import { FieldError } from './FieldError';

interface CodeFieldProps {
  label: string;
  digitCount: number;
  value: string;
  onChange: (code: string) => void;
  errorMessage?: string;
}

/** Keeps the digits of typed or pasted text. NFKC converts the full-width digits of Japanese input. */
function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** One box per digit, below a single transparent input that supports paste and autofill. */
export function CodeField({ label, digitCount, value, onChange, errorMessage }: CodeFieldProps) {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  return (
    <Column gap="sm">
      <Text aria-hidden variant="control">
        {label}
      </Text>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: digitCount }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                digitIndex === activeIndex && styles.activeBox,
                errorMessage !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="numeral">{value[digitIndex]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, digitCount))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
