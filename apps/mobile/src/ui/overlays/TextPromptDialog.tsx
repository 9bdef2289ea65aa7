import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { FormTextField } from '../controls/FormTextField';
import { Dialog } from './Dialog';

export interface TextPromptOptions {
  title: string;
  /** The label of the field. */
  label: string;
  initialValue: string;
  schema: v.GenericSchema<string>;
  /** Shown when `schema` rejects the text. */
  invalidMessage: string;
  confirmLabel?: string;
}

interface TextPromptDialogProps extends TextPromptOptions {
  onResult: (text: string | null) => void;
}

export function TextPromptDialog({
  title,
  label,
  initialValue,
  schema,
  invalidMessage,
  confirmLabel,
  onResult,
}: TextPromptDialogProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { text: initialValue },
    resolver: valibotResolver(v.object({ text: schema })),
  });
  const submitText = handleSubmit(({ text }) => onResult(text));

  // Only the Cancel button discards edited text.
  function closeIfUnchanged() {
    if (getValues('text') === initialValue) onResult(null);
    else Keyboard.dismiss();
  }

  return (
    <Dialog
      isOpen
      title={title}
      onClose={closeIfUnchanged}
      actions={[
        { label: t('actions.cancel'), variant: 'secondary', onPress: () => onResult(null) },
        { label: confirmLabel ?? t('actions.save'), onPress: submitText },
      ]}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        invalidMessage={invalidMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitText()}
      />
    </Dialog>
  );
}
