import type { OfficeNote } from '@rqa/domain/schemas/office-notes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Row';
import { hues, space } from '@/constants/theme';
import { dayAndTimeText } from '@/utils/instants';

const SHOWN_AT_FIRST = 2;

/** One ruled, violet pad with a lock, newest first, so that nobody takes it for the chat's bubbles. */
export function OfficeNotes({ notes, onAdd }: { notes: OfficeNote[]; onAdd: () => void }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const shown = [...notes].reverse().slice(0, unfolded ? undefined : SHOWN_AT_FIRST);
  return (
    <Card variant="rows" testID="office-notes" style={styles.pad}>
      <Row spread>
        <IconText icon="lock-closed" variant="label" tone="secondary" heading={2}>
          Office notes, hidden from the store
        </IconText>
        <Button label="Add note" icon="add" variant="plain" compact onPress={onAdd} />
      </Row>
      {shown.map(({ id, text, authorName, createdAt, notifiedNames }) => (
        <View key={id} style={styles.note}>
          <AppText selectable>{text}</AppText>
          <AppText variant="meta" tone="secondary">
            {authorName} · {dayAndTimeText(createdAt)}
            {notifiedNames && ` · Notified ${notifiedNames}`}
          </AppText>
        </View>
      ))}
      {shown.length < notes.length && (
        <Button
          label={`Show all ${notes.length} notes`}
          icon="chevron-down"
          variant="plain"
          compact
          onPress={() => setUnfolded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pad: { backgroundColor: hues.violet.fill, borderColor: hues.violet.ink, borderStyle: 'dashed' },
  note: { gap: space.xxs, paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: hues.violet.ink },
});
