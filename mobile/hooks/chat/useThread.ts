import { useIsFocused } from '@react-navigation/native';
import { unbrokenUpTo } from '@rqa/domain/message-runs';
import type { Thread } from '@rqa/domain/schemas/chat';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryClient } from '@/config/queryClient';
import { fetchThread, postReadMark } from '@/services/api/chat';
import { askSocket, onServerEvent, onSocketConnect } from '@/services/realtime/socket';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { catchUpTo, latestMessagesQuery, type Messages } from './messageCache';
import { editUnreadCount, refreshQueries } from '@/hooks/cache/recordCache';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useOnline } from '@/hooks/device/useOnline';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

/** What had not been read when the thread was opened. It does not change while the thread is open. */
export type UnreadSpan = Pick<Thread, 'lastReadSeq' | 'lastSeq' | 'unreadCount'>;

function followThread(threadId: string): () => void {
  const join = async (): Promise<void> => {
    const answer = await askSocket('thread:join', { threadId });
    if (answer && !('error' in answer)) catchUpTo(threadId, answer.lastSeq);
  };
  const stops = [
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

function showReadMark(thread: Thread): void {
  const key = cacheKeys.threads.detail(thread.id);
  const known = queryClient.getQueryData<Thread>(key);
  if (known && known.lastReadSeq > thread.lastReadSeq) return;
  queryClient.setQueryData(key, thread);
  if (thread.subjectType === 'quotation') {
    editUnreadCount('quotation', thread.subjectId, () => thread.unreadCount);
  } else {
    // An order's count adds up several threads, so only the server knows what is left.
    refreshQueries(cacheKeys.orders.detail(thread.subjectId));
    refreshQueries(cacheKeys.orders.lists);
  }
}

/** Tells the server how far the admin has read, but only while the newest message is on screen. */
export function useReadMark(thread: Thread | undefined, messages: Messages, newestInSight: boolean): void {
  const adminId = useSignedInAdmin().id;
  const focused = useIsFocused();
  const active = useAppActive();
  const online = useOnline();

  const upTo = unbrokenUpTo(messages);
  const anyUnread =
    thread !== undefined &&
    upTo > thread.lastReadSeq &&
    (thread.unreadCount > 0 ||
      messages.some(({ seq, authorId }) => seq > thread.lastReadSeq && authorId !== adminId));
  const threadId = anyUnread && newestInSight && focused && active && online ? thread.id : null;

  useEffect(() => {
    // A mark that fails is made again with the next message, reconnect or visit.
    if (threadId) postReadMark(threadId, upTo).then(showReadMark, () => undefined);
  }, [threadId, upTo]);
}
