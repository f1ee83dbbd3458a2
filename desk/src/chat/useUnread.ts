import { LIMITS } from '@rqa/domain/limits';
import type { PartnerThread } from '@rqa/domain/schemas/chat';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { usePages } from '../api/queries.ts';
import { useStored, type Stored } from '../hooks/useStored.ts';

/** Latest message first. */
export function useThreads(): UseInfiniteQueryResult<PartnerThread[]> {
  return usePages('/partner/threads', { sort: 'latest', limit: String(LIMITS.pageSize) });
}

/**
 * For each thread, the time of the last message that this browser has shown. A time and not a `seq`, since a
 * restored database gives out the lost numbers again.
 */
export function useReadMarks(): Stored<Record<string, number>> {
  return useStored('readMarks');
}

/** The threads in which head office has the last word, and this browser has not shown it. */
export function useUnreadThreads(): Set<string> {
  const marks = useReadMarks().value;
  const unread = useThreads().data?.filter(
    ({ id, lastMessage }) => lastMessage?.authorRole === 'admin' && lastMessage.createdAt !== marks?.[id],
  );
  return new Set(unread?.map(({ id }) => id));
}
