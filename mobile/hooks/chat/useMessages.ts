import { mergeRuns, runsMeet, unbrokenUpTo } from '@rqa/domain/message-runs';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { queryClient } from '@/config/queryClient';
import { fetchMessages } from '@/services/api/chat';
import type { ApiFailure } from '@/services/api/failure';
import { showToast } from '@/services/device/toasts';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { latestMessagesQuery, type Messages } from './messageCache';

const PAGE = 50;
const NONE: Messages = [];

export interface ThreadEdge {
  hasMore: boolean;
  loading: boolean;
  failure: ApiFailure | null;
  load(): void;
}

export interface MessageWindow {
  latest: UseQueryResult<Messages>;
  /** The loaded range: the end of the thread, or the messages around one that was jumped to. */
  shown: Messages;
  older: ThreadEdge;
  newer: ThreadEdge;
  /** The message jumped to. The serial changes with each jump. */
  place: { seq: number | null; serial: number };
  /** Null goes back to the newest. Resolves to whether it got there. */
  jumpTo(seq: number | null): Promise<boolean>;
}

function useEdge(hasMore: boolean, loadPage: () => Promise<void>): ThreadEdge {
  const { mutate, isPending, error } = useMutation({ mutationFn: loadPage });
  return {
    hasMore,
    loading: isPending,
    failure: error,
    load: () => void (hasMore && !isPending && mutate()),
  };
}

/** A page that arrives after a jump may not adjoin the loaded range, and is then dropped. */
function withPage(known: Messages, page: Messages): Messages {
  const run = mergeRuns([], page);
  return runsMeet(run, known) && runsMeet(known, run) ? mergeRuns(known, run) : known;
}

export function useMessages(threadId: string): MessageWindow {
  const queryKey = cacheKeys.threads.messages(threadId);
  const latest = useQuery(latestMessagesQuery(threadId));
  const [excerpt, setExcerpt] = useState<Messages | null>(null);
  const [place, setPlace] = useState<MessageWindow['place']>({ seq: null, serial: 0 });

  const end = latest.data ?? NONE;
  const apart = excerpt !== null && !runsMeet(excerpt, end);
  const shown = useMemo(
    () => (!excerpt ? end : apart ? excerpt : mergeRuns(excerpt, end)),
    [excerpt, apart, end],
  );
  const firstSeq = shown[0]?.seq ?? 1;

  const extend = async (range: { beforeSeq: number } | { afterSeq: number }): Promise<void> => {
    const { items } = await fetchMessages(threadId, range, { limit: PAGE });
    if (excerpt) setExcerpt((known) => known && withPage(known, items));
    else queryClient.setQueryData<Messages>(queryKey, (known) => known && withPage(known, items));
  };
  const older = useEdge(firstSeq > 1, () => extend({ beforeSeq: firstSeq }));
  const newer = useEdge(apart, () => extend({ afterSeq: unbrokenUpTo(shown) }));

  const jumpTo = async (seq: number | null): Promise<boolean> => {
    if (seq === null) setExcerpt(null);
    else if (!shown.some((message) => message.seq === seq)) {
      const around = await fetchMessages(
        threadId,
        { afterSeq: Math.max(0, seq - PAGE / 2) },
        { limit: PAGE },
      ).catch(({ message }: ApiFailure) =>
        showToast('error', 'Could not go to that message', { detail: message }),
      );
      if (!around) return false;
      setExcerpt(around.items);
    }
    setPlace(({ serial }) => ({ seq, serial: serial + 1 }));
    return true;
  };

  return { latest, shown, older, newer, place, jumpTo };
}
