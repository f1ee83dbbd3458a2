import type { Thread, UnreadThreads } from '@rqa/domain/schemas/chat';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '@/config/queryClient';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { isRestored } from '@/hooks/cache/restoredData';
import { pagesQuery, usePagedQuery, type Paged } from '@/hooks/cache/usePagedQuery';
import { useInView } from '@/hooks/device/useInView';
import { fetchThread, fetchThreadPage, fetchUnreadThreads } from '@/services/api/chat';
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

/** When the newest message that the device has heard of was written, if it has listed the chats since it started. */
function lastHeardAt(): number | undefined {
  const list = queryClient.getQueryState(cacheKeys.chats.list(false));
  if (!list?.data || isRestored(list)) return undefined;
  return cachedChats().reduce((latest, { lastMessage }) => Math.max(latest, lastMessage?.createdAt ?? 0), 0);
}

/** For just after a reconnect: the latest unread chat, if it got a message while no events were heard. */
export async function chatMissedInOutage(): Promise<Thread | undefined> {
  const before = queryClient.getQueryState<UnreadThreads>(unreadQuery.queryKey);
  if (!before?.data || isRestored(before)) return undefined;
  const heardAt = lastHeardAt();
  // This shares the request of the catch-up that follows each connect.
  const [latest] = (await queryClient.fetchQuery({ ...unreadQuery, staleTime: 0 })).threadIds;
  if (!latest) return undefined;
  if (!before.data.threadIds.includes(latest)) return fetchThread(latest);
  if (heardAt === undefined) return undefined;
  // It was unread already, so the badge does not show that more came.
  const thread = await fetchThread(latest);
  return thread.lastMessage && thread.lastMessage.createdAt > heardAt ? thread : undefined;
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
