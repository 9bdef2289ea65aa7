import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown when the schema rejects the value. Schema messages are for developers. */
  invalidMessage: string;
}

/** A TextField that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.invalid ? invalidMessage : errorMessage}
      {...fieldProps}
    />
  );
}
