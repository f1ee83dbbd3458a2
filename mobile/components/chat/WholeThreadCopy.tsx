import type { Thread } from '@rqa/domain/schemas/chat';
import { counted } from '@rqa/domain/text';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Messages } from '@/hooks/chat/messageCache';
import { copyText, transcriptText, useWholeThread } from '@/hooks/chat/useCopying';

import type { ChatEntry } from './chatRows';

interface WholeThreadCopyProps {
  thread: Thread;
  unsent: ChatEntry[];
  onCopied: () => void;
}

/** Loads what the device lacks, then copies. If any message cannot be loaded, nothing is copied. */
export function WholeThreadCopy({ thread, unsent, onCopied }: WholeThreadCopyProps): ReactElement {
  const [refused, setRefused] = useState(false);
  const copy = async (stored: Messages): Promise<void> => {
    const storedIds = new Set(stored.map(({ clientId }) => clientId));
    const entries = [...stored, ...unsent.filter(({ clientId }) => !storedIds.has(clientId))];
    if (await copyText(transcriptText(thread, entries), counted(entries.length, 'message'))) onCopied();
    else setRefused(true);
  };
  const { messages, percent, failure, retry } = useWholeThread(thread, copy);

  if (failure) {
    const message =
      failure.kind === 'offline'
        ? 'Offline, this device cannot know that it has every message. Go online, or use Select messages for the ones you see.'
        : failure.message;
    return (
      <Notice
        kind="danger"
        title="Nothing was copied"
        message={message}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (messages && refused) {
    // Some browsers allow a copy only straight after a tap, and the loading took too long.
    return (
      <>
        <Notice
          kind="warning"
          message="The thread is loaded, but the clipboard did not take it. If it refuses again, use Select messages for a part."
        />
        <Button label="Copy" icon="copy-outline" onPress={() => void copy(messages)} />
      </>
    );
  }
  return <ProgressBar label="Loading" percent={percent} />;
}
