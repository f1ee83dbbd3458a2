import { showMoney } from '@rqa/domain/money';
import { withPercent } from '@rqa/domain/revision-edits';
import { readPercent } from '@rqa/domain/typed-numbers';
import { useState, type ReactElement } from 'react';

import { OldAndNew } from '@/components/quotations/compare/OldAndNew';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';

import type { RevisionForm } from './useRevisionForm';

// A phone's number pad has no minus, so the sign is chosen apart.
const DIRECTIONS = [
  { value: '+', label: 'Raise' },
  { value: '-', label: 'Lower' },
] as const;

interface PercentSheetProps {
  editor: RevisionForm;
  currency: string;
  onApply: (percent: string) => void;
  onClose: () => void;
}

export function PercentSheet({
  editor: { form, previewOf },
  currency,
  onApply,
  onClose,
}: PercentSheetProps): ReactElement {
  const [sign, setSign] = useState<'+' | '-'>('+');
  const [digits, setDigits] = useState('');
  const [values] = useState(() => form.getValues());
  const [before] = useState(() => previewOf(values));
  const percent = readPercent(sign + digits);
  const after = percent.ok ? previewOf(withPercent(values, percent.value, currency)) : null;

  const type = (text: string): void => {
    const [typedSign] = /^\s*[-−–+]/.exec(text) ?? [''];
    if (typedSign) setSign(typedSign.endsWith('+') ? '+' : '-');
    setDigits(text.slice(typedSign.length));
  };

  return (
    <ConfirmSheet
      visible
      title="Change all prices"
      confirmLabel="Apply"
      disabled={!percent.ok}
      onClose={onClose}
      onConfirm={() => {
        if (percent.ok) onApply(percent.value);
        onClose();
      }}
    >
      <ChoiceChips label="Direction" options={DIRECTIONS} value={sign} onChange={setSign} />
      <TextField
        label="Percentage"
        inputMode="decimal"
        autoFocus
        prefix={sign === '+' ? '+' : '−'}
        suffix="%"
        value={digits}
        onChangeText={type}
        error={percent.ok || digits === '' ? undefined : percent.message}
      />
      {before.ok && after?.ok && (
        <OldAndNew
          label="Total"
          before={showMoney(before.value.total, currency)}
          after={showMoney(after.value.total, currency)}
        />
      )}
    </ConfirmSheet>
  );
}
