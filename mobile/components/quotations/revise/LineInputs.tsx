import { BASIS_KINDS, type BasisKind } from '@rqa/domain/basis';
import type { FormLine } from '@rqa/domain/form-lines';
import { LINE_FIELD_LABELS, LINE_FIELDS, type LineField } from '@rqa/domain/line-fields';
import { formFieldText } from '@rqa/domain/line-words';
import type { PricedLine } from '@rqa/domain/lines';
import { withBasis, withPercentage } from '@rqa/domain/repricing';
import type { QuoteLine } from '@rqa/domain/schemas/quotations';
import { useSyncExternalStore, type ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { SideBySide } from '@/components/ui/SideBySide';

import { LineInput, type TypedField } from './LineInput';
import { PercentOfField } from './PercentOfField';
import type { RevisionForm } from './useRevisionForm';

/** Whether each field waits behind "Edit details". Those that do are drawn from this table. */
export const IS_DETAIL = {
  description: true,
  quantity: false,
  unitPrice: false,
  metal: true,
  stoneType: true,
  caratWeight: true,
  basis: false,
} as const satisfies Record<LineField, boolean>;

const DETAILS = LINE_FIELDS.filter((field) => IS_DETAIL[field] && field !== 'description') as TypedField[];

const BASIS_LABELS: Record<BasisKind | '', string> = {
  '': 'Piece',
  weight: 'Gram',
  carat: 'Carat',
  percent: 'Percentage',
};

interface LineInputsProps {
  editor: RevisionForm;
  index: number;
  line: FormLine;
  /** Undefined for a line that the admin added. */
  original: QuoteLine | undefined;
  edited: readonly string[];
  detailed: boolean;
  choosingBasis: boolean;
}

/** The fields that a line shows, which depend on how it is priced. */
export function LineInputs(props: LineInputsProps): ReactElement {
  const { editor, index, line, original, edited, detailed, choosingBasis } = props;
  const { form, base, quotation, order, preview } = editor;
  const { basis } = line;
  const path = `lines.${index}` as const;
  const pricedNow = (): PricedLine | undefined => {
    const priced = preview.get().byKey.get(line.key);
    return priced?.ok ? priced.value : undefined;
  };
  // These read only what the fields show, so a percentage line's are not redrawn when just its total moves.
  const problems = useSyncExternalStore(preview.subscribe, () => {
    const priced = preview.get().byKey.get(line.key);
    return priced?.ok ? undefined : priced?.fields;
  });
  // A percentage line seldom has a quantity worth its room.
  const showsPieces =
    basis !== 'percent' ||
    detailed ||
    original?.quantity !== 1 ||
    edited.includes('quantity') ||
    problems?.unitPrice;
  const calculated = useSyncExternalStore(preview.subscribe, () =>
    basis && showsPieces ? (pricedNow()?.unitPrice ?? '') : undefined,
  );
  const labels: Record<TypedField, string> = {
    ...LINE_FIELD_LABELS,
    grams: 'Grams',
    rate: basis === 'weight' ? 'Rate a gram' : 'Rate a carat',
    percent: 'Percentage',
  };

  const sideEffects: Partial<Record<TypedField, (text: string) => void>> = {
    unitPrice: () => basis && form.setValue(`${path}.basis`, ''),
    percent: (text) => form.setValue(`${path}.description`, withPercentage(line, text, original).description),
  };
  const input = (field: TypedField): ReactElement => {
    const differs = field === 'unitPrice' && basis ? false : edited.includes(field);
    return (
      <LineInput
        key={field}
        editor={editor}
        index={index}
        field={field}
        label={labels[field]}
        problem={problems?.[field]}
        was={original && differs ? formFieldText(original, field, quotation.currency) : undefined}
        calculated={field === 'unitPrice' ? calculated : undefined}
        onType={sideEffects[field]}
      />
    );
  };
  const chooseBasis = (kind: BasisKind | ''): void => {
    const above = order
      .get()
      .slice(0, index)
      .map(({ key }) => key);
    form.setValue(path, withBasis(line, kind, { priced: pricedNow(), above, stored: base.lines }));
  };

  const kinds = BASIS_KINDS[quotation.type].filter((kind) => kind !== 'percent' || index > 0);
  const caratsUpFront = basis === 'carat' || quotation.type === 'raw_stone';
  return (
    <>
      {!original && input('description')}
      {(choosingBasis || problems?.basis) && (
        <Field label={LINE_FIELD_LABELS.basis} error={problems?.basis}>
          <ChoiceChips
            label={`${LINE_FIELD_LABELS.basis}, line ${index + 1}`}
            options={['' as const, ...kinds].map((value) => ({ value, label: BASIS_LABELS[value] }))}
            value={basis}
            onChange={chooseBasis}
          />
        </Field>
      )}
      {showsPieces && <SideBySide minWidth={120}>{[input('quantity'), input('unitPrice')]}</SideBySide>}
      {(basis || caratsUpFront) && (
        <SideBySide minWidth={120}>
          {caratsUpFront && input('caratWeight')}
          {basis === 'weight' && input('grams')}
          {basis && input(basis === 'percent' ? 'percent' : 'rate')}
          {basis === 'percent' && (
            <PercentOfField editor={editor} index={index} of={line.of} problem={problems?.of} />
          )}
        </SideBySide>
      )}
      {detailed && original && input('description')}
      {detailed && (original || basis !== 'percent') && (
        <SideBySide minWidth={120}>
          {DETAILS.filter((field) => field !== 'caratWeight' || !caratsUpFront).map(input)}
        </SideBySide>
      )}
    </>
  );
}
