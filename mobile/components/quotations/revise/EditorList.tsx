import { blankLine } from '@rqa/domain/revision-edits';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDrawDistance } from '@/components/ui/useDrawDistance';
import { space } from '@/constants/theme';
import { newId } from '@/utils/ids';

import { CarriedEditsNotice } from './CarriedEditsNotice';
import { DateAndNote } from './DateAndNote';
import { LineEditor } from './LineEditor';
import { useFocusInSight } from './useFocusInSight';
import type { RevisionForm } from './useRevisionForm';

export interface EditorListHandle {
  /** Scrolls to the field with this path, such as `lines.4.quantity` or `note`. */
  reveal(path: string): void;
}

interface EditorListProps {
  editor: RevisionForm;
  quotation: QuotationDetail;
  /** Blocks editing while the revision is being sent, since such an edit would be lost. */
  frozen: boolean;
  onAskPercent: () => void;
  ref: Ref<EditorListHandle>;
}

export function EditorList({ editor, quotation, frozen, onAskPercent, ref }: EditorListProps): ReactElement {
  const { form, base } = editor;
  const list = useRef<FlashListRef<string>>(null);
  const drawDistance = useDrawDistance(true);
  const viewport = useFocusInSight(list);
  const [keys, setKeys] = useState(() => form.getValues('lines').map(({ key }) => key));

  useImperativeHandle(ref, () => ({
    reveal(path) {
      const index = Number(path.split('.')[1]);
      if (Number.isNaN(index)) list.current?.scrollToEnd();
      else void list.current?.scrollToIndex({ index });
    },
  }));

  const addLine = (): void => {
    const line = blankLine(newId());
    form.setValue(`lines.${keys.length}`, line);
    setKeys([...keys, line.key]);
  };

  return (
    <View style={[styles.fill, frozen && styles.frozen]} {...{ inert: frozen }} {...viewport}>
      <FlashList
        ref={list}
        data={keys}
        drawDistance={drawDistance}
        keyExtractor={(key) => key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        // Keyed, so that a recycled row never hands its focused input to another line.
        renderItem={({ item, index }) => (
          <LineEditor
            key={item}
            control={form.control}
            setValue={form.setValue}
            index={index}
            original={base.lines[index]}
            quotation={quotation}
          />
        )}
        ListHeaderComponent={
          <>
            <CarriedEditsNotice quotation={quotation} />
            <SectionHeading
              title="Lines"
              action={
                <Button
                  label="All prices ± %"
                  accessibleName="All prices by a percentage"
                  variant="plain"
                  compact
                  onPress={onAskPercent}
                />
              }
            />
          </>
        }
        ListFooterComponent={
          <View style={styles.foot}>
            <Button label="Add a line" icon="add" variant="dashed" onPress={addLine} />
            <DateAndNote editor={editor} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frozen: { opacity: 0.6, pointerEvents: 'none' },
  content: { padding: space.gutter },
  foot: { gap: space.gutter },
});
