import { lineNumbersText } from '@rqa/domain/line-words';
import { showMoney } from '@rqa/domain/money';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field, inputLook } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { Sheet } from '@/components/ui/Sheet';

import { LineChecklist, type ListedLine } from './LineChecklist';
import { useLineOrder, type RevisionForm } from './useRevisionForm';

interface PercentOfFieldProps {
  editor: RevisionForm;
  index: number;
  of: string[];
  problem: string | undefined;
}

/** Chooses the lines above of which a line is a percentage. */
export function PercentOfField({ editor, index, of, problem }: PercentOfFieldProps): ReactElement {
  const { form, preview, quotation } = editor;
  const order = useLineOrder(editor);
  const numbers = useSyncExternalStore(preview.subscribe, () => {
    const remaining = of.filter((key) => preview.get().byKey.has(key));
    return remaining.length > 0 ? lineNumbersText(remaining, order) : undefined;
  });
  const [choices, setChoices] = useState<ListedLine[] | null>(null);
  const open = (): void => {
    const above = form.getValues('lines').slice(0, index);
    setChoices(
      above.flatMap(({ key, description, removed }, place) => {
        const priced = preview.get().byKey.get(key);
        const detail = priced?.ok ? showMoney(priced.value.lineTotal, quotation.currency) : undefined;
        return removed ? [] : [{ key, number: place + 1, description, detail }];
      }),
    );
  };
  const close = (): void => setChoices(null);

  return (
    <>
      <Field label="Of" error={problem}>
        <View style={[inputLook.box, Boolean(problem) && inputLook.invalid]}>
          <PickerButton
            name={`Percentage of, line ${index + 1}`}
            text={numbers}
            placeholder="Choose lines"
            icon="chevron-down"
            expanded={choices !== null}
            onPress={open}
          />
        </View>
      </Field>
      {choices && (
        <Sheet visible title="Percentage of" onClose={close} footer={<Button label="Done" onPress={close} />}>
          <LineChecklist
            lines={choices}
            ticked={of}
            onChange={(keys) => form.setValue(`lines.${index}.of`, keys)}
          />
        </Sheet>
      )}
    </>
  );
}
