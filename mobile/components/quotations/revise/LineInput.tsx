import { LINE_FIELD_LABELS, type LineField } from '@rqa/domain/line-fields';
import { showMoney } from '@rqa/domain/money';
import { toFormLine, type RevisionValues } from '@rqa/domain/revision-edits';
import type { QuoteLine } from '@rqa/domain/schemas/quotations';
import { readPrice } from '@rqa/domain/typed-numbers';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { InputModeOptions } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { lineFieldText } from '@/utils/lineText';

const KEYPADS: Partial<Record<LineField, InputModeOptions>> = {
  quantity: 'numeric',
  unitPrice: 'decimal',
  caratWeight: 'decimal',
};

interface LineInputProps {
  control: Control<RevisionValues>;
  index: number;
  field: LineField;
  /** The validation error for the current text. */
  problem: string | undefined;
  original: QuoteLine | undefined;
  currency: string;
}

/** One field of a line. Its hint shows the amount as it was understood, and the old value. */
export function LineInput({
  control,
  index,
  field,
  problem,
  original,
  currency,
}: LineInputProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: `lines.${index}.${field}` });
  const [focused, setFocused] = useState(false);
  const label = LINE_FIELD_LABELS[field];
  const price = field === 'unitPrice' ? readPrice(value, currency) : null;
  const understood = price?.ok && showMoney(price.value, currency);
  const was =
    original && toFormLine(original)[field] !== value && `was ${lineFieldText(original, field, currency)}`;
  // Half-typed text, and a new line's empty field, are not errors until the admin moves on or sends.
  const showsError = error !== undefined || (!focused && (value !== '' || original !== undefined));

  return (
    <TextField
      label={label}
      accessibleName={`${label}, line ${index + 1}`}
      value={value}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      inputMode={KEYPADS[field]}
      selectTextOnFocus={field in KEYPADS}
      autoCorrect={!(field in KEYPADS)}
      autoComplete="off"
      hint={[problem ?? understood, was].filter(Boolean).join('\n')}
      error={error?.type === 'server' ? error.message : showsError ? problem : undefined}
    />
  );
}
