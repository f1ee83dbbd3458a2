import { calculatePrice } from '@rqa/domain/arithmetic';
import type { FormLine } from '@rqa/domain/form-lines';
import { lineNumbersText } from '@rqa/domain/line-words';
import { showRate } from '@rqa/domain/money';
import { metalsIn } from '@rqa/domain/repricing';
import { Fragment, useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';

import { RepricingSheet } from './RepricingSheet';
import { useLineOrder, type RevisionForm } from './useRevisionForm';

/** Sets a new rate for every line of a metal that is priced by weight. */
export function MetalRatesSheet({
  editor,
  onClose,
}: {
  editor: RevisionForm;
  onClose: () => void;
}): ReactElement {
  const { currency } = editor.quotation;
  const order = useLineOrder(editor);
  const [metals] = useState(() => metalsIn(editor.form.getValues('lines')));
  const [typed, setTyped] = useState(() => metals.map(() => ''));
  const readings = typed.map((text) => (text.trim() === '' ? null : calculatePrice(text, currency, 'rate')));

  const newRates = new Map(
    metals.flatMap(({ byWeight }, index) => {
      const reading = readings[index];
      return reading?.ok ? byWeight.map(({ key }) => [key, reading.value] as const) : [];
    }),
  );
  const ready = newRates.size > 0 && readings.every((reading) => reading?.ok !== false);
  const change = (line: FormLine): FormLine => ({ ...line, rate: newRates.get(line.key) ?? line.rate });
  const numbersOf = (lines: FormLine[]): string =>
    lineNumbersText(
      lines.map(({ key }) => key),
      order,
    );
  const ratesOf = (lines: FormLine[]): string => {
    const rates = lines.map(({ rate }) => calculatePrice(rate, currency));
    return [...new Set(rates.map((rate) => (rate.ok ? showRate(rate.value, currency) : 'no rate')))].join(
      ' and ',
    );
  };

  return (
    <RepricingSheet title="New metal rate" editor={editor} change={ready ? change : null} onClose={onClose}>
      {metals.map(({ name, byWeight, plain }, index) => {
        const reading = readings[index];
        const understood = reading?.ok ? `${showRate(reading.value, currency)} in place of` : 'Now';
        return (
          <Fragment key={name}>
            <TextField
              label={`${name || 'New line'}, rate a gram`}
              inputMode="decimal"
              autoFocus={index === 0}
              autoComplete="off"
              value={typed[index]}
              onChangeText={(text) => setTyped(typed.map((old, place) => (place === index ? text : old)))}
              hint={`${understood} ${ratesOf(byWeight)}, on ${numbersOf(byWeight)}`}
              error={reading?.ok === false ? reading.message : undefined}
            />
            {plain.length > 0 && (
              <Notice
                kind="warning"
                message={`The rate does not reach ${numbersOf(plain)}, priced by the piece.`}
              />
            )}
          </Fragment>
        );
      })}
    </RepricingSheet>
  );
}
