import { MAX_QUERY_LENGTH } from '@hiking/domain/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, fonts, IconButton, radii, spacing, useTheme } from '../../ui';
import { useSearchPlaceholder } from './use-search-placeholder';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** An IconButton before the text. */
  leading?: ReactNode;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  leading,
  autoFocus = true,
}: SearchFieldProps) {
  const { t } = useTranslation('search');
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const placeholder = useSearchPlaceholder(label);

  function clearText(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      {leading}
      <TextInput
        ref={inputRef}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        style={[styles.input, leading === undefined && styles.indented]}
      />
      {value !== '' && (
        <IconButton icon={X} color="textSecondary" label={t('clearText')} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  indented: { paddingLeft: spacing.md },
}));
