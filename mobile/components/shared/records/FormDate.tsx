import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import type { FieldProps } from '@/components/ui/Field';

interface FormDateProps<Values extends FieldValues, Sent> extends FieldProps {
  control: Control<Values, unknown, Sent>;
  name: FieldPath<Values>;
}

export function FormDate<Values extends FieldValues, Sent>({
  control,
  name,
  ...input
}: FormDateProps<Values, Sent>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...input} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
