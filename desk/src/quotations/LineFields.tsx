import { BASIS_KINDS } from '@rqa/domain/basis';
import type { FormField, FormLine } from '@rqa/domain/form-lines';
import type { QuoteTerms } from '@rqa/domain/lines';
import type { ReactElement } from 'react';

import { Choice, Input } from '../ui/Field.tsx';

const BASIS_LABELS: Record<FormLine['basis'], string> = {
  '': 'Price a piece',
  weight: 'Grams × rate',
  carat: 'Carats × rate',
  percent: 'Percentage of lines above',
};

interface LineFieldsProps {
  line: FormLine;
  above: FormLine[];
  terms: QuoteTerms;
  total: string | null;
  problemAt(field: FormField): string | undefined;
  onChange(change: Partial<FormLine>): void;
}

function PercentageOf({ line, above, problemAt, onChange }: LineFieldsProps): ReactElement {
  const toggle = (key: string): void =>
    onChange({ of: line.of.includes(key) ? line.of.filter((other) => other !== key) : [...line.of, key] });
  return (
    <fieldset className="field wide">
      <legend>Of these lines</legend>
      {above.map(
        ({ key, description, removed }, index) =>
          !removed && (
            <label key={key} className="tick">
              <input type="checkbox" checked={line.of.includes(key)} onChange={() => toggle(key)} />
              {index + 1}. {description}
            </label>
          ),
      )}
      {problemAt('of') && <p className="problem">{problemAt('of')}</p>}
    </fieldset>
  );
}

export function LineFields(props: LineFieldsProps): ReactElement {
  const { line, above, terms, total, problemAt, onChange } = props;
  const name = `line ${above.length + 1}`;
  const input = (
    field: Exclude<FormField, 'basis' | 'of'>,
    label: string,
    inputMode?: 'decimal' | 'numeric',
  ) => (
    <Input
      label={label}
      of={name}
      inputMode={inputMode}
      value={line[field]}
      problem={problemAt(field)}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
  // A percentage starts as one of every line above, which is what a tax is.
  const chooseBasis = (basis: FormLine['basis']): void =>
    onChange({ basis, ...(basis === 'percent' && { of: above.map(({ key }) => key) }) });

  return (
    <div className="card" role="group" aria-label={`Line ${above.length + 1}`}>
      <div className="row">
        <span className="tile">{above.length + 1}</span>
        <strong className="grow">{line.removed ? <s>{line.description}</s> : total}</strong>
        <button
          type="button"
          className="quiet"
          aria-label={`${line.removed ? 'Restore' : 'Remove'} ${name}`}
          onClick={() => onChange({ removed: !line.removed })}
        >
          {line.removed ? 'Restore' : 'Remove'}
        </button>
      </div>
      {!line.removed && (
        <div className="fields">
          <div className="wide">{input('description', 'Description')}</div>
          <Choice
            label="Priced by"
            of={name}
            options={['', ...BASIS_KINDS[terms.type]]}
            labelOf={(basis) => BASIS_LABELS[basis]}
            value={line.basis}
            problem={problemAt('basis')}
            onChange={chooseBasis}
          />
          {input('quantity', 'Quantity', 'numeric')}
          {line.basis === '' && input('unitPrice', 'Unit price', 'decimal')}
          {line.basis === 'weight' && input('grams', 'Grams in all', 'decimal')}
          {line.basis === 'weight' && input('rate', 'Rate a gram', 'decimal')}
          {line.basis === 'carat' && input('rate', 'Rate a carat', 'decimal')}
          {line.basis === 'percent' && input('percent', 'Percentage', 'decimal')}
          {line.basis === 'percent' && <PercentageOf {...props} />}
          {(line.basis !== 'percent' || line.caratWeight) && input('caratWeight', 'Carat weight', 'decimal')}
          {(line.basis !== 'percent' || line.metal) && input('metal', 'Metal')}
          {(line.basis !== 'percent' || line.stoneType) && input('stoneType', 'Stone type')}
          {line.basis && problemAt('unitPrice') && <p className="problem wide">{problemAt('unitPrice')}</p>}
        </div>
      )}
    </div>
  );
}
