import { LIMITS } from '@rqa/domain/limits';
import { mergeRuns, unbrokenUpTo } from '@rqa/domain/message-runs';
import type { Message, Thread } from '@rqa/domain/schemas/chat';
import { transcriptOf, type TranscriptEntry } from '@rqa/domain/transcript';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { fetchMessages, fetchThread } from '@/services/api/chat';
import type { ApiFailure } from '@/services/api/failure';
import { writeClipboard } from '@/services/device/clipboard';
import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toasts';
import { dayAndTimeText } from '@/utils/instants';

import { knownMessages, type Messages } from './messageCache';

const PAGES_AT_ONCE = 4;

/** Says "Copied" only once the clipboard has taken the text. */
export async function copyText(text: string, detail?: string): Promise<boolean> {
  const copied = await writeClipboard(text);
  playHaptic(copied ? 'success' : 'failure');
  if (copied) showToast('success', 'Copied', { detail });
  else
    showToast('error', 'Could not copy', {
      detail: 'The clipboard refused it. Try again, or use Select text.',
    });
  return copied;
}

export function transcriptText(thread: Thread, entries: readonly TranscriptEntry[]): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return transcriptOf(thread, entries, { timeZone, show: dayAndTimeText });
}

/** Every message from the first. It always asks the server, since only that knows where the thread ends. */
export async function fetchWholeThread(
  threadId: string,
  signal: AbortSignal,
  onPercent?: (percent: number) => void,
): Promise<Messages> {
  const stored = await fetchThread(threadId);
  const known = knownMessages(threadId) ?? [];
  const lastSeq = Math.max(stored.lastSeq, known.at(-1)?.seq ?? 0);
  const missingUpTo = unbrokenUpTo(known) === lastSeq ? (known[0]?.seq ?? 1) - 1 : lastSeq;

  // Numbers have no gaps, so each page's start is known without waiting for the one before.
  const fetched: Message[] = [];
  let nextStart = 0;
  const fetchPages = async (): Promise<void> => {
    while (nextStart < missingUpTo) {
      const afterSeq = nextStart;
      nextStart += LIMITS.pageSize;
      fetched.push(
        ...(await fetchMessages(threadId, { afterSeq }, { limit: LIMITS.pageSize, signal })).items,
      );
      onPercent?.(Math.min(100, Math.floor((fetched.length * 100) / missingUpTo)));
    }
  };
  await Promise.all(Array.from({ length: PAGES_AT_ONCE }, fetchPages));
  return mergeRuns(known, fetched);
}

interface WholeThread {
  messages: Messages | undefined;
  percent: number;
  failure: ApiFailure | null;
  retry(): void;
}

/** Starts loading when mounted, and stops when unmounted. */
export function useWholeThread(thread: Thread, onLoaded: (messages: Messages) => void): WholeThread {
  const [percent, setPercent] = useState(0);
  const [attempt, setAttempt] = useState(0);
  const { mutate, data, error } = useMutation({
    mutationFn: (signal: AbortSignal) => fetchWholeThread(thread.id, signal, setPercent),
  });
  const start = useEffectEvent((signal: AbortSignal) => mutate(signal, { onSuccess: onLoaded }));
  useEffect(() => {
    const loading = new AbortController();
    start(loading.signal);
    return () => loading.abort();
  }, [attempt]);
  return { messages: data, percent, failure: error, retry: () => setAttempt(attempt + 1) };
}
