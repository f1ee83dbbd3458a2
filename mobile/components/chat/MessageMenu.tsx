import { previewOf } from '@rqa/domain/message-preview';
import type { Thread } from '@rqa/domain/schemas/chat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/Sheet';
import { addToComposer } from '@/hooks/chat/composerDrafts';
import { copyText } from '@/hooks/chat/useCopying';
import { useOpenChat } from '@/hooks/chat/useOpenChat';
import { dayAndTimeText } from '@/utils/instants';

import type { ChatEntry } from './chatRows';
import { ForwardTargets } from './ForwardTargets';
import { PieceChips } from './PieceChips';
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
  const openChat = useOpenChat();
  const [forwardedTo, setForwardedTo] = useState<string>();
  const [page, setPage] = useState<'actions' | 'forward' | 'text' | 'thread'>('actions');
  const titles = {
    actions: `${entry.authorName}, ${dayAndTimeText(entry.createdAt)}`,
    forward: 'Forward to',
    text: 'Select text',
    thread: 'Whole thread',
  };
  const copy = (): void => void copyText(entry.body).then(onClose);
  const copyPiece = (text: string): void => void copyText(text, previewOf(text)).then(onClose);
  const forward = (threadId: string): void => {
    const { body, attachment, attachmentUrl: url } = entry;
    if (forwardedTo) return;
    addToComposer(threadId, body, attachment && url ? { ...attachment, url } : null);
    setForwardedTo(threadId);
    onClose();
  };
  const canForward = entry.seq !== null && (thread?.deal?.threads.length ?? 0) > 1;
  const select = (): void => {
    onSelect(entry);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title={titles[page]}
      onClose={onClose}
      onHidden={() => forwardedTo && openChat({ id: forwardedTo })}
    >
      {page === 'actions' && (
        <>
          <AppText tone="muted" numberOfLines={2}>
            {entry.body}
          </AppText>
          <View>
            <IconRow icon="copy-outline" label="Copy" accessibleName="Copy" trailing={null} onPress={copy} />
            <PieceChips body={entry.body} onCopy={copyPiece} />
            {canForward && (
              <IconRow
                icon="arrow-redo-outline"
                hue="blue"
                label="Forward"
                detail="To another chat of this deal"
                accessibleName="Forward"
                onPress={() => setPage('forward')}
              />
            )}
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
      {page === 'forward' && thread?.deal && (
        <ForwardTargets deal={thread.deal} fromThreadId={thread.id} onChoose={forward} />
      )}
      {page === 'text' && <SelectableText text={entry.body} />}
      {page === 'thread' && visible && thread && (
        <WholeThreadCopy thread={thread} unsent={unsent} onCopied={onClose} />
      )}
    </Sheet>
  );
}
