import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useValidationMessage } from '../../hooks/forms/useValidationMessage';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Parsed,
> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a text value of a form, with its validation message. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const getValidationMessage = useValidationMessage();

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      error={
        getValidationMessage(fieldState.error, fieldProps.label) ??
        fieldProps.error
      }
    />
  );
}
