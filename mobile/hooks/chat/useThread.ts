import type { Deal, Thread } from '@rqa/domain/schemas/chat';
import type { RecordChange } from '@rqa/domain/schemas/events';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryClient } from '@/config/queryClient';
import { fetchThread } from '@/services/api/chat';
import { askSocket, onServerEvent, onSocketConnect } from '@/services/realtime/socket';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { catchUpTo, latestMessagesQuery } from './messageCache';
import { refreshQueries } from '@/hooks/cache/recordCache';

/** What had not been read when the thread was opened. It does not change while the thread is open. */
export type UnreadSpan = Pick<Thread, 'firstUnreadSeq' | 'lastSeq' | 'unreadCount'>;

function followThread(threadId: string): () => void {
  const join = async (): Promise<void> => {
    const answer = await askSocket('thread:join', { threadId });
    if (answer && !('error' in answer)) catchUpTo(threadId, answer.lastSeq);
  };
  // The header shows the record's status and total.
  const onChange = ({ subjectId }: RecordChange): void => {
    const key = cacheKeys.threads.detail(threadId);
    const deal = queryClient.getQueryData<Thread>(key)?.deal;
    if (subjectId === deal?.quotation.id || subjectId === deal?.order?.id) refreshQueries(key);
  };
  const stops = [
    onServerEvent('status:changed', onChange),
    onServerEvent('record:changed', onChange),
    onSocketConnect(join),
    // This event reaches every admin, so the thread stays live even if the join was lost.
    onServerEvent('thread:activity', (activity) => {
      if (activity.threadId === threadId) catchUpTo(threadId, activity.seq);
    }),
  ];
  void join();
  return () => {
    stops.forEach((stop) => stop());
    void askSocket('thread:leave', { threadId });
  };
}

function threadQuery(id: string): UseQueryOptions<Thread> {
  return { queryKey: cacheKeys.threads.detail(id), queryFn: () => fetchThread(id), refetchOnMount: 'always' };
}

/** A quotation that is decided sooner costs no request for its chat. */
const LONG_LOOK_MS = 10_000;

/** For a screen with a Chat button: loads a chat that is likely to be opened, so that it opens at once and offline too. */
export function useChatAhead(threadId: string, hasUnread: boolean): void {
  useEffect(() => {
    const prefetch = (): void => {
      void queryClient.prefetchQuery(threadQuery(threadId));
      void queryClient.prefetchQuery(latestMessagesQuery(threadId));
    };
    const timer = setTimeout(prefetch, hasUnread ? 0 : LONG_LOOK_MS);
    return () => clearTimeout(timer);
  }, [threadId, hasUnread]);
}

/** Loads the thread and joins its socket room. */
export function useThread(id: string): { query: UseQueryResult<Thread>; unread: UnreadSpan | undefined } {
  const query = useQuery(threadQuery(id));
  useEffect(() => followThread(id), [id]);

  const [unread, setUnread] = useState<UnreadSpan>();
  if (!unread && query.isFetchedAfterMount && query.isSuccess) setUnread(query.data);
  return { query, unread };
}

/** For naming a chat: it is fetched only if the device does not have it. */
export function useThreadFacts(id: string): Thread | undefined {
  return useQuery({ ...threadQuery(id), refetchOnMount: false }).data;
}

/** Such a unit can read its chat, but not write. */
export function isReplacedUnit({ id, audience }: Pick<Thread, 'id' | 'audience'>, { order }: Deal): boolean {
  return audience === 'unit' && order?.unitThreadId !== id;
}
