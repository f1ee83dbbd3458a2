import { dateIn } from '@rqa/domain/calendar';
import { blankLine, pricerFor, toFormPaths, type FormLine } from '@rqa/domain/form-lines';
import { LIMITS } from '@rqa/domain/limits';
import type { FieldProblems, QuoteTerms } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';

import { usePartner } from '../hooks/usePartner.ts';
import type { Write } from '../hooks/useWrite.ts';
import { Input, TextArea } from '../ui/Field.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Section } from '../ui/Parts.tsx';
import { WriteForm } from '../ui/WriteForm.tsx';
import { LineFields } from './LineFields.tsx';

/** What a new quotation and a counter-offer have in common. */
export interface QuotationValues {
  requestedDate: string;
  requirements: string;
  lines: FormLine[];
}

interface QuotationFormProps {
  values: QuotationValues;
  terms: QuoteTerms;
  write: Write;
  onChange(change: Partial<QuotationValues>): void;
  /** The rest of the request's body. */
  otherFields: object;
  /** Fields that go before the date, and after the lines. */
  before?(problems: FieldProblems): ReactNode;
  after(problems: FieldProblems): ReactNode;
  buttons: ReactNode;
}

export function QuotationForm(props: QuotationFormProps): ReactElement {
  const { values, terms, write, onChange, otherFields, before, after, buttons } = props;
  const { requestedDate, requirements, lines } = values;
  const { type, currency } = terms;
  const [openedAt] = useState(Date.now);
  const today = dateIn(usePartner().timeZone, openedAt);
  const [attempted, setAttempted] = useState(false);

  const { result, byKey } = useMemo(() => pricerFor({ type, currency }), [type, currency])(lines);
  const problems = { ...(attempted && !result.ok && result.fields), ...toFormPaths(write.fields, values) };
  const totalOf = (key: string): string | null => {
    const priced = byKey.get(key);
    return priced?.ok ? showMoney(priced.value.lineTotal, currency) : null;
  };
  const submit = (): void => {
    setAttempted(true);
    if (result.ok) write.send({ ...otherFields, requestedDate, requirements, lines: result.value.lines });
  };

  return (
    <WriteForm write={write} onSubmit={submit} buttons={buttons}>
      <div className="card fields">
        {before?.(problems)}
        <div className="wide">
          <Input
            label="Requested date"
            type="date"
            value={requestedDate}
            problem={problems.requestedDate && (requestedDate ? problems.requestedDate : 'Choose a date')}
            onChange={(date) => onChange({ requestedDate: date })}
          />
          {requestedDate && requestedDate < today && (
            <Notice hue="amber">This date has passed. Is it right?</Notice>
          )}
        </div>
        <div className="wide">
          <TextArea
            label="Requirements"
            value={requirements}
            problem={problems.requirements}
            onChange={(text) => onChange({ requirements: text })}
          />
          <p className="meta">The workshop reads this, so leave out the customer’s details.</p>
        </div>
      </div>
      <Section title="Lines">
        {lines.map((line, index) => (
          <LineFields
            key={line.key}
            line={line}
            above={lines.slice(0, index)}
            terms={terms}
            total={totalOf(line.key)}
            problemAt={(field) => problems[`lines.${index}.${field}`]}
            onChange={(change) =>
              onChange({ lines: lines.map((other) => (other === line ? { ...line, ...change } : other)) })
            }
          />
        ))}
        <button
          type="button"
          className="dashed"
          disabled={byKey.size >= LIMITS.lines}
          onClick={() => onChange({ lines: [...lines, blankLine(uuid())] })}
        >
          Add line
        </button>
        {problems.lines && <Notice hue="red">{problems.lines}</Notice>}
      </Section>
      {after(problems)}
      <p className="card row total running">
        Total
        <output className="amount" aria-label="Total">
          {result.ok ? showMoney(result.value.total, currency) : 'Lines incomplete'}
        </output>
      </p>
    </WriteForm>
  );
}
