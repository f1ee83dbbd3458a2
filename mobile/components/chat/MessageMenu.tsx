import type { Thread } from '@rqa/domain/schemas/chat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/Sheet';
import { copyText } from '@/hooks/chat/useCopying';
import { dayAndTimeText } from '@/utils/instants';

import type { ChatEntry } from './chatRows';
import { SelectableText } from './SelectableText';
import { WholeThreadCopy } from './WholeThreadCopy';

interface MessageMenuProps {
  entry: ChatEntry;
  visible: boolean;
  /** A transcript is headed by its reference, so is offered only once that is known. */
  thread: Thread | undefined;
  unsent: ChatEntry[];
  onSelect: (entry: ChatEntry) => void;
  onClose: () => void;
}

/** One sheet with several pages, since iOS will not open a second while the first is closing. */
export function MessageMenu({
  entry,
  visible,
  thread,
  unsent,
  onSelect,
  onClose,
}: MessageMenuProps): ReactElement {
  const [page, setPage] = useState<'actions' | 'text' | 'thread'>('actions');
  const titles = {
    actions: `${entry.authorName}, ${dayAndTimeText(entry.createdAt)}`,
    text: 'Select text',
    thread: 'Whole thread',
  };
  const copy = (): void => void copyText(entry.body).then(onClose);
  const select = (): void => {
    onSelect(entry);
    onClose();
  };

  return (
    <Sheet visible={visible} title={titles[page]} onClose={onClose}>
      {page === 'actions' && (
        <>
          <AppText tone="muted" numberOfLines={2}>
            {entry.body}
          </AppText>
          <View>
            <IconRow icon="copy-outline" label="Copy" accessibleName="Copy" trailing={null} onPress={copy} />
            <IconRow
              icon="text-outline"
              hue="sky"
              label="Select text"
              detail="Take only a part"
              accessibleName="Select text"
              onPress={() => setPage('text')}
            />
            <IconRow
              icon="checkmark-done-outline"
              hue="violet"
              label="Select messages"
              detail="Several, with authors and times"
              accessibleName="Select messages"
              disabled={!thread}
              onPress={select}
            />
            <IconRow
              icon="documents-outline"
              hue="amber"
              label="Whole thread"
              detail="Copy every message as a transcript"
              accessibleName="Whole thread"
              disabled={!thread}
              trailing={null}
              onPress={() => setPage('thread')}
            />
          </View>
        </>
      )}
      {page === 'text' && <SelectableText text={entry.body} />}
      {page === 'thread' && visible && thread && (
        <WholeThreadCopy thread={thread} unsent={unsent} onCopied={onClose} />
      )}
    </Sheet>
  );
}
