import { LIMITS } from '@rqa/domain/limits';
import { mergeRuns, unbrokenUpTo } from '@rqa/domain/message-runs';
import type { Message } from '@rqa/domain/schemas/chat';
import type { UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/config/queryClient';
import { fetchMessages } from '@/services/api/chat';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';

export type Messages = readonly Message[];

/** A few screens' worth, so that a long thread opens as fast as a short one. */
const FIRST_PAGE = 30;

/** The thread's latest messages, and as many before them as have been loaded. */
export function knownMessages(threadId: string): Messages | undefined {
  return queryClient.getQueryData(cacheKeys.threads.messages(threadId));
}

/** Fetches what follows the last cached message. After a long absence it starts again from the newest. */
async function fetchLatestMessages(threadId: string): Promise<Messages> {
  const afterSeq = unbrokenUpTo(knownMessages(threadId) ?? []);
  const missed =
    afterSeq > 0 ? await fetchMessages(threadId, { afterSeq }, { limit: LIMITS.pageSize }) : null;
  if (missed && !missed.nextCursor) return mergeRuns(knownMessages(threadId) ?? [], missed.items);

  const newest = mergeRuns([], (await fetchMessages(threadId, {}, { limit: FIRST_PAGE })).items);
  const arrivedMeanwhile = (knownMessages(threadId) ?? []).filter(({ seq }) => seq > unbrokenUpTo(newest));
  return mergeRuns(newest, arrivedMeanwhile);
}

export function latestMessagesQuery(threadId: string): UseQueryOptions<Messages> {
  return {
    queryKey: cacheKeys.threads.messages(threadId),
    queryFn: () => fetchLatestMessages(threadId),
    refetchOnMount: 'always',
    // `mergeRuns` already reuses unchanged messages, so a deep comparison would be wasted.
    structuralSharing: false,
  };
}

/** Refetches if the cache ends before this message number. */
export function catchUpTo(threadId: string, seq: number): void {
  if (unbrokenUpTo(knownMessages(threadId) ?? []) < seq) refreshQueries(cacheKeys.threads.messages(threadId));
}

export function showMessage(message: Message): void {
  const { threadId, seq } = message;
  queryClient.setQueryData<Messages>(
    cacheKeys.threads.messages(threadId),
    (known) => known && mergeRuns(known, [message]),
  );
  catchUpTo(threadId, seq);
}
