import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface FormTextProps<Values extends FieldValues, Sent> extends TextFieldProps {
  control: Control<Values, unknown, Sent>;
  name: FieldPath<Values>;
}

export function FormText<Values extends FieldValues, Sent>({
  control,
  name,
  ...input
}: FormTextProps<Values, Sent>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField {...input} ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} />
  );
}
