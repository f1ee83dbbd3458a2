import type { UnreadThreads } from '@rqa/domain/schemas/chat';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '@/config/queryClient';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { isRestored } from '@/hooks/cache/restoredData';
import { pagesQuery, usePagedQuery, type Paged } from '@/hooks/cache/usePagedQuery';
import { useInView } from '@/hooks/device/useInView';
import { fetchThreadPage, fetchUnreadThreads } from '@/services/api/chat';
import type { PageRequest } from '@/services/api/paging';
import { afterFirstScreen } from '@/services/device/firstScreen';
import { onServerEvent } from '@/services/realtime/socket';

import { cachedChats, showActivity, showReadState, type ChatSummary } from './chatCache';

const listOptions = (unreadOnly: boolean) => ({
  queryKey: cacheKeys.chats.list(unreadOnly),
  fetchPage: (page: PageRequest) => fetchThreadPage(unreadOnly, page),
});

/** Until a list has loaded, as offline, it shows the chats that fit among those on the device. */
export function useChatList(unreadOnly: boolean): Paged<ChatSummary> & { isPartial?: boolean } {
  const list = usePagedQuery<ChatSummary>({ ...listOptions(unreadOnly), watched: useInView() });
  if (!list.isPending) return list;
  const items = cachedChats().filter(({ unreadCount }) => !unreadOnly || unreadCount > 0);
  return { ...list, items, isPartial: true };
}

const unreadQuery: UseQueryOptions<UnreadThreads> = {
  queryKey: cacheKeys.chats.unread,
  queryFn: ({ signal }) => fetchUnreadThreads(signal),
  // Events keep it right, and each connect refetches it.
  staleTime: Infinity,
};

/** How many chats have unread messages, up to the count cap. */
export function useUnreadChatCount(): number {
  return useQuery(unreadQuery).data?.threadIds.length ?? 0;
}

/** For just after a reconnect: the latest chat to have become unread while no events were heard. */
export async function chatMissedInOutage(): Promise<string | undefined> {
  const before = queryClient.getQueryState<UnreadThreads>(unreadQuery.queryKey);
  if (!before?.data || isRestored(before)) return undefined;
  // This shares the request of the catch-up that follows each connect.
  const [latest] = (await queryClient.fetchQuery({ ...unreadQuery, staleTime: 0 })).threadIds;
  return latest && !before.data.threadIds.includes(latest) ? latest : undefined;
}

/** For as long as the sign-in lasts: keeps the list of chats and every unread count current. */
export function useChatUpdates(): void {
  const adminId = useSignedInAdmin().id;
  useEffect(() => {
    const stops = [
      onServerEvent('thread:activity', (activity) => showActivity(activity, adminId)),
      onServerEvent('thread:read', showReadState),
      // Loaded ahead, so that the tab is readable offline before its first visit.
      afterFirstScreen(() => void queryClient.prefetchInfiniteQuery(pagesQuery(listOptions(false)))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [adminId]);
}
