import { calculatePrice } from '@rqa/domain/arithmetic';
import type { FormField } from '@rqa/domain/form-lines';
import { showMoney } from '@rqa/domain/money';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { InputModeOptions } from 'react-native';

import { TextField } from '@/components/ui/TextField';

import type { RevisionForm } from './useRevisionForm';

export type TypedField = Exclude<FormField, 'basis' | 'of'>;

const KEYPADS: Record<TypedField, InputModeOptions> = {
  description: 'text',
  quantity: 'numeric',
  unitPrice: 'decimal',
  metal: 'text',
  stoneType: 'text',
  caratWeight: 'decimal',
  grams: 'decimal',
  rate: 'decimal',
  percent: 'decimal',
};

interface LineInputProps {
  editor: RevisionForm;
  index: number;
  field: TypedField;
  label: string;
  /** The validation error for the current text. */
  problem: string | undefined;
  /** The stored value in words, once the field differs from it. */
  was: string | undefined;
  /** The price that the line's basis gives, which is shown until one is typed. */
  calculated?: string | undefined;
  /** Runs before the form takes the text. */
  onType?: ((text: string) => void) | undefined;
}

/** One field of a line. Its hint shows the amount as it was understood, and the old value. */
export function LineInput({
  editor,
  index,
  field,
  label,
  problem,
  was,
  calculated,
  onType,
}: LineInputProps): ReactElement {
  const { form, quotation, typeOperator } = editor;
  const {
    field: { value: typed, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: `lines.${index}.${field}` });
  const [focused, setFocused] = useState(false);
  // Set only after an operator, to end the selection that a focused field starts with.
  const [caret, setCaret] = useState<number | null>(null);
  const value = calculated ?? typed;
  const isAmount = field === 'unitPrice' || field === 'rate';
  const isNumber = KEYPADS[field] !== 'text';

  const type = (text: string): void => {
    onType?.(text);
    onChange(text);
  };
  const takesOperators = focused && isAmount;
  useEffect(() => {
    if (!takesOperators) return;
    typeOperator.set((operator) => {
      const text = value.replace(/[\s+−×÷]+$/, '') + operator;
      type(text);
      setCaret(text.length);
    });
    return () => typeOperator.set(null);
  });

  const amount = isAmount ? calculatePrice(value, quotation.currency) : null;
  const understood =
    calculated === undefined
      ? amount?.ok && showMoney(amount.value, quotation.currency)
      : focused
        ? 'A typed price replaces the calculation'
        : 'Calculated';
  // Half-typed text, and a field that was never filled in, are not errors until the admin moves on or sends.
  const showsError = error !== undefined || (!focused && (value !== '' || was !== undefined));

  return (
    <TextField
      label={label}
      accessibleName={`${label}, line ${index + 1}`}
      value={value}
      onChangeText={(text) => {
        setCaret(null);
        type(text);
      }}
      selection={caret === null ? undefined : { start: caret, end: caret }}
      onSelectionChange={() => setCaret(null)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      inputMode={KEYPADS[field]}
      selectTextOnFocus={isNumber}
      autoCorrect={!isNumber}
      autoComplete="off"
      hint={[problem ?? understood, was && `was ${was}`].filter(Boolean).join('\n')}
      error={error?.type === 'server' ? error.message : showsError ? problem : undefined}
    />
  );
}
