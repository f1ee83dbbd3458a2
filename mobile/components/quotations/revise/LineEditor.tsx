import type { LineField } from '@rqa/domain/line-fields';
import { priceLine } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import { editedFields, toFormLine, type RevisionValues } from '@rqa/domain/revision-edits';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control, type UseFormSetValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { OldAndNew } from '@/components/quotations/compare/OldAndNew';
import { LineHeading } from '@/components/shared/records/LineHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { SideBySide } from '@/components/ui/SideBySide';
import { color, space } from '@/constants/theme';
import { lineDetailText } from '@/utils/lineText';

import { LineInput } from './LineInput';
import { LineTools } from './LineTools';

/** Whether each field's input waits behind "Edit details". */
const IS_DETAIL: Record<LineField, boolean> = {
  description: true,
  quantity: false,
  unitPrice: false,
  metal: true,
  stoneType: true,
  caratWeight: true,
};

interface LineEditorProps {
  control: Control<RevisionValues>;
  setValue: UseFormSetValue<RevisionValues>;
  index: number;
  /** Undefined for a line that the admin added. */
  original: QuoteLine | undefined;
  quotation: QuotationDetail;
}

export function LineEditor({ control, setValue, index, original, quotation }: LineEditorProps): ReactElement {
  const line = useWatch({ control, name: `lines.${index}` });
  const number = index + 1;
  const priced = priceLine(line, quotation);
  const edited = original ? editedFields(line, toFormLine(original)) : [];
  const [detailed, setDetailed] = useState(!original || edited.some((field) => IS_DETAIL[field]));
  const showDetails = (): void => setDetailed(true);
  const reset = (): void => original && setValue(`lines.${index}`, toFormLine(original));
  const setRemoved = (removed: boolean): void => setValue(`lines.${index}.removed`, removed);
  const title = line.description || 'New line';

  if (line.removed) {
    return (
      <Card style={styles.card}>
        <LineHeading number={number} title={title} titleLines={3} detail="Removed">
          <Button
            label="Restore"
            accessibleName={`Restore line ${number}`}
            variant="plain"
            compact
            onPress={() => setRemoved(false)}
          />
        </LineHeading>
      </Card>
    );
  }

  const money = (amount: string): string => showMoney(amount, quotation.currency);
  const input = (field: LineField): ReactElement => (
    <LineInput
      control={control}
      index={index}
      field={field}
      problem={priced.ok ? undefined : priced.fields[field]}
      original={original}
      currency={quotation.currency}
    />
  );
  const lineTotal = priced.ok ? money(priced.value.lineTotal) : '—';

  return (
    <Card
      testID={`editor-line-${number}`}
      style={[styles.card, (!original || edited.length > 0) && styles.edited]}
    >
      <LineHeading
        number={number}
        title={title}
        titleLines={3}
        detail={
          priced.ok
            ? lineDetailText(priced.value, quotation)
            : original && lineDetailText(original, quotation)
        }
      >
        <IconButton
          icon="remove-circle-outline"
          label={`Remove line ${number}`}
          onPress={() => setRemoved(true)}
        />
      </LineHeading>
      {!original && input('description')}
      <SideBySide minWidth={120}>
        {input('quantity')}
        {input('unitPrice')}
      </SideBySide>
      {detailed && original && input('description')}
      {detailed && (
        <SideBySide minWidth={120}>
          {input('metal')}
          {input('stoneType')}
        </SideBySide>
      )}
      {(detailed || quotation.type === 'raw_stone') && input('caratWeight')}
      {original && money(original.lineTotal) !== lineTotal ? (
        <OldAndNew label="Line total" before={money(original.lineTotal)} after={lineTotal} />
      ) : (
        <FactRow label="Line total" value={lineTotal} />
      )}
      {original && (
        <LineTools
          quotation={quotation}
          line={original}
          number={number}
          onEditDetails={detailed ? undefined : showDetails}
          onReset={edited.length > 0 ? reset : undefined}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.gutter, paddingTop: space.sm },
  edited: { borderColor: color.revise },
});
