import type { Thread } from '@rqa/domain/schemas/chat';
import { counted } from '@rqa/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { knownMessages } from '@/hooks/chat/messageCache';
import { copyText, transcriptText } from '@/hooks/chat/useCopying';

import type { Selection } from './useMessageChoice';

interface SelectionBarProps {
  thread: Thread | undefined;
  selection: Selection;
  onDone: () => void;
}

export function SelectionBar({ thread, selection, onDone }: SelectionBarProps): ReactElement {
  const copy = async (): Promise<void> => {
    if (!thread) return;
    // One that was chosen while unsent may have been stored since.
    const stored = new Map(knownMessages(thread.id)?.map((message) => [message.clientId, message]));
    const entries = [...selection.values()].map((entry) => stored.get(entry.clientId) ?? entry);
    if (await copyText(transcriptText(thread, entries), counted(entries.length, 'message'))) onDone();
  };
  return (
    <Row style={styles.bar}>
      <AppText variant="strong" role="status" style={styles.count}>
        {selection.size} selected
      </AppText>
      <Button label="Cancel" variant="outline" compact onPress={onDone} />
      <Button
        label="Copy"
        icon="copy-outline"
        compact
        disabled={selection.size === 0}
        onPress={() => void copy()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end' },
  count: { flexGrow: 1, paddingLeft: space.sm },
});
