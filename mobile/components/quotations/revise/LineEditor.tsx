import { editedFields, toFormLine } from '@rqa/domain/form-lines';
import type { LineField } from '@rqa/domain/line-fields';
import { lineDetailText } from '@rqa/domain/line-words';
import { showMoney } from '@rqa/domain/money';
import { withLineAbove } from '@rqa/domain/repricing';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { OldAndNew } from '@/components/quotations/compare/OldAndNew';
import { LineHeading } from '@/components/shared/records/LineHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { color, space } from '@/constants/theme';

import { IS_DETAIL, LineInputs } from './LineInputs';
import { LineTools } from './LineTools';
import type { RevisionForm } from './useRevisionForm';

interface LineEditorProps {
  editor: RevisionForm;
  lineKey: string;
  index: number;
}

export function LineEditor({ editor, lineKey, index }: LineEditorProps): ReactElement {
  const { form, base, quotation, preview, order } = editor;
  const line = useWatch({ control: form.control, name: `lines.${index}` });
  const priced = useSyncExternalStore(preview.subscribe, () => preview.get().byKey.get(lineKey));
  const original = base.lines.find(({ key }) => key === lineKey);
  const edited = original ? editedFields(line, toFormLine(original)) : [];
  const [detailed, setDetailed] = useState(
    !original || edited.some((field) => IS_DETAIL[field as LineField]),
  );
  const [choosingBasis, setChoosingBasis] = useState(!original);
  const setRemoved = (removed: boolean): void => form.setValue(`lines.${index}.removed`, removed);
  const number = index + 1;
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
  const described = priced?.ok ? priced.value : original;
  const lineTotal = priced?.ok ? money(priced.value.lineTotal) : '—';
  const moveUp = (): void =>
    editor.changeLines((lines) => withLineAbove(lines, lineKey, order.get()[index - 1]?.key ?? lineKey));

  return (
    <Card
      testID={`editor-line-${number}`}
      style={[styles.card, (!original || edited.length > 0) && styles.edited]}
    >
      <LineHeading
        number={number}
        title={title}
        titleLines={3}
        detail={described && lineDetailText(described, quotation)}
      >
        <IconButton
          icon="remove-circle-outline"
          label={`Remove line ${number}`}
          onPress={() => setRemoved(true)}
        />
      </LineHeading>
      <LineInputs {...{ editor, index, line, original, edited, detailed, choosingBasis }} />
      {original && money(original.lineTotal) !== lineTotal ? (
        <OldAndNew label="Line total" before={money(original.lineTotal)} after={lineTotal} />
      ) : (
        <FactRow label="Line total" value={lineTotal} />
      )}
      <LineTools
        quotation={quotation}
        line={original}
        number={number}
        onChooseBasis={!choosingBasis && (() => setChoosingBasis(true))}
        onEditDetails={!detailed && (() => setDetailed(true))}
        onMoveUp={!original && index > 0 && moveUp}
        onReset={
          !!original && edited.length > 0 && (() => form.setValue(`lines.${index}`, toFormLine(original)))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.gutter, paddingTop: space.sm },
  edited: { borderColor: color.revise },
});
