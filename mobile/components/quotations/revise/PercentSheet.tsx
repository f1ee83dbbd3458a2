import type { FormLine } from '@rqa/domain/form-lines';
import { showMoney } from '@rqa/domain/money';
import { movableFigure, withPercentChange } from '@rqa/domain/repricing';
import { readPercentChange } from '@rqa/domain/typed-numbers';
import { useState, type ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';

import { LineChecklist } from './LineChecklist';
import { RepricingSheet } from './RepricingSheet';
import type { RevisionForm } from './useRevisionForm';

// A phone's number pad has no minus, so the sign is chosen apart.
const DIRECTIONS = [
  { value: '+', label: 'Raise' },
  { value: '-', label: 'Lower' },
] as const;

const PER = { '': 'each', weight: 'a gram', carat: 'a carat', percent: '' };

/** Moves the prices and rates of the ticked lines by a percentage. */
export function PercentSheet({
  editor,
  onClose,
}: {
  editor: RevisionForm;
  onClose: () => void;
}): ReactElement {
  const { currency } = editor.quotation;
  const [lines] = useState(() =>
    editor.form.getValues('lines').flatMap((line, index) => {
      const figure = movableFigure(line, currency);
      if (!figure) return [];
      const detail = figure.ok ? `${showMoney(figure.value, currency)} ${PER[line.basis]}` : figure.message;
      return [
        { key: line.key, number: index + 1, description: line.description, detail, readable: figure.ok },
      ];
    }),
  );
  const [ticked, setTicked] = useState(() => lines.map(({ key }) => key));
  const [sign, setSign] = useState<'+' | '-'>('+');
  const [digits, setDigits] = useState('');
  const percent = readPercentChange(sign + digits);
  const unreadable = lines.filter(({ key, readable }) => !readable && ticked.includes(key));

  const change =
    percent.ok && ticked.length > unreadable.length
      ? (line: FormLine) =>
          ticked.includes(line.key) ? withPercentChange(line, percent.value, currency) : line
      : null;
  const type = (text: string): void => {
    const [typedSign] = /^\s*[-−–+]/.exec(text) ?? [''];
    if (typedSign) setSign(typedSign.endsWith('+') ? '+' : '-');
    setDigits(text.slice(typedSign.length));
  };

  return (
    <RepricingSheet
      title="Change prices"
      editor={editor}
      change={change}
      onClose={onClose}
      below={<LineChecklist lines={lines} ticked={ticked} onChange={setTicked} />}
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
      {unreadable.length > 0 && (
        <Notice
          kind="warning"
          title="These prices cannot be read, and will stay as typed"
          message={unreadable
            .map(({ number, description }) => `Line ${number}: ${description || 'New line'}`)
            .join('\n')}
        />
      )}
    </RepricingSheet>
  );
}
