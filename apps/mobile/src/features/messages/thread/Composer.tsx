import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  createThemedStyles,
  FieldError,
  fonts,
  IconButton,
  Row,
  sizes,
  spacing,
  useTheme,
} from '../../../ui';
import { useComposer } from './use-composer';

const MAX_INPUT_HEIGHT = 128;

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation('messages');
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { draft, setDraft, errorMessage, canSend, sendText, addPhotos } = useComposer(threadId);

  return (
    <>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={ImagePlus}
          variant="muted"
          label={t('composer.addPhotos')}
          onPress={addPhotos}
        />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft}
          onChangeText={setDraft}
          keyboardAppearance={scheme}
          cursorColor={colors.primary}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          style={[styles.input, errorMessage !== undefined && styles.invalid]}
        />
        <IconButton
          icon={ArrowUp}
          label={t('composer.send')}
          variant="muted"
          color={canSend ? 'onPrimary' : 'text'}
          isDisabled={!canSend}
          onPress={sendText}
          style={canSend && styles.sendButton}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger },
  sendButton: { backgroundColor: colors.primary },
}));
