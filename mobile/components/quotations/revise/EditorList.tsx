import { blankLine } from '@rqa/domain/form-lines';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useSyncExternalStore, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDrawDistance } from '@/components/ui/useDrawDistance';
import { space } from '@/constants/theme';
import { newId } from '@/utils/ids';

import { CarriedEditsNotice } from './CarriedEditsNotice';
import { DateAndNote } from './DateAndNote';
import { LineEditor } from './LineEditor';
import { useFocusInSight } from './useFocusInSight';
import { useLineOrder, type RevisionForm } from './useRevisionForm';

export interface EditorListHandle {
  /** Scrolls to the field with this path, such as `lines.4.quantity` or `note`. */
  reveal(path: string): void;
}

export type RepricingStep = 'percent' | 'metal rates';

interface EditorListProps {
  editor: RevisionForm;
  /** Blocks editing while the revision is being sent, since such an edit would be lost. */
  frozen: boolean;
  onReprice: (step: RepricingStep) => void;
  ref: Ref<EditorListHandle>;
}

export function EditorList({ editor, frozen, onReprice, ref }: EditorListProps): ReactElement {
  const { form, quotation, preview } = editor;
  const list = useRef<FlashListRef<{ key: string }>>(null);
  const drawDistance = useDrawDistance(true);
  const viewport = useFocusInSight(list);
  const order = useLineOrder(editor);
  const hasMetalRates = useSyncExternalStore(preview.subscribe, () =>
    form.getValues('lines').some(({ basis, removed }) => basis === 'weight' && !removed),
  );

  useImperativeHandle(ref, () => ({
    reveal(path) {
      const index = Number(path.split('.')[1]);
      if (Number.isNaN(index)) list.current?.scrollToEnd();
      else void list.current?.scrollToIndex({ index });
    },
  }));

  const addLine = (): void => form.setValue(`lines.${order.length}`, blankLine(newId()));

  return (
    <View style={[styles.fill, frozen && styles.frozen]} {...{ inert: frozen }} {...viewport}>
      <FlashList
        ref={list}
        data={order}
        drawDistance={drawDistance}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        // Keyed, so that a recycled row never hands its focused input to another line.
        renderItem={({ item, index }) => (
          <LineEditor key={`${index} ${item.key}`} editor={editor} lineKey={item.key} index={index} />
        )}
        ListHeaderComponent={
          <>
            <CarriedEditsNotice quotation={quotation} />
            <SectionHeading
              title="Lines"
              action={
                <Row>
                  {hasMetalRates && (
                    <Button
                      label="New metal rate"
                      variant="plain"
                      compact
                      onPress={() => onReprice('metal rates')}
                    />
                  )}
                  <Button
                    label="Prices ± %"
                    accessibleName="Prices by a percentage"
                    variant="plain"
                    compact
                    onPress={() => onReprice('percent')}
                  />
                </Row>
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
