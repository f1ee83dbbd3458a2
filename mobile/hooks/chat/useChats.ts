import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '@/config/queryClient';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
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

/** How many chats have unread messages, up to the count cap. */
export function useUnreadChatCount(): number {
  const { data } = useQuery({
    queryKey: cacheKeys.chats.unread,
    queryFn: ({ signal }) => fetchUnreadThreads(signal),
    // Events keep it right, and each connect refetches it.
    staleTime: Infinity,
  });
  return data?.threadIds.length ?? 0;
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
