// Applies socket events to the list of chats, its badge and the records' unread counts, with no request where
// the event says enough.
import { LIMITS } from '@rqa/domain/limits';
import type { Thread, ThreadSummary, UnreadThreads } from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import type { ThreadActivity } from '@rqa/domain/schemas/events';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { editQuery, editUnreadCount, refreshQueries } from '@/hooks/cache/recordCache';

export type ChatSummary = Omit<ThreadSummary, 'lastReadSeq'>;
type ChatPages = InfiniteData<Page<ChatSummary>>;

const keys = cacheKeys.chats;

/** A chat that is in both lists comes from the one fetched later, since the other may have missed events. */
export function cachedChats(): ChatSummary[] {
  const chats = [false, true]
    .flatMap((unreadOnly) => queryClient.getQueryState<ChatPages>(keys.list(unreadOnly)) ?? [])
    .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt)
    .flatMap(({ data }) => data?.pages.flatMap(({ items }) => items) ?? []);
  return [...new Map(chats.map((chat) => [chat.id, chat])).values()];
}

function editList(
  unreadOnly: boolean,
  edit: (chats: ChatSummary[], pageIndex: number) => ChatSummary[],
): void {
  editQuery<ChatPages>(keys.list(unreadOnly), (list) => ({
    ...list,
    pages: list.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
  }));
}

const unreadIds = (): string[] | undefined => queryClient.getQueryData<UnreadThreads>(keys.unread)?.threadIds;

/** The unread count before this message, if the device can know it. */
function countBefore({ threadId, seq }: ThreadActivity, known: ChatSummary | undefined): number | undefined {
  if (known) return known.lastSeq === seq - 1 ? known.unreadCount : undefined;
  const ids = unreadIds();
  return seq === 1 || (ids && ids.length < LIMITS.countCap && !ids.includes(threadId)) ? 0 : undefined;
}

function moveToTop(activity: ThreadActivity, byOther: boolean): void {
  const { threadId, seq, row } = activity;
  const known = cachedChats().find(({ id }) => id === threadId);
  if (!row || (known && known.lastSeq >= seq)) return;
  const before = countBefore(activity, known);
  const chat = { ...row, unreadCount: (before ?? known?.unreadCount ?? 0) + (byOther ? 1 : 0) };
  for (const unreadOnly of chat.unreadCount > 0 ? [false, true] : [false]) {
    editList(unreadOnly, (chats, pageIndex) => [
      ...(pageIndex === 0 ? [chat] : []),
      ...chats.filter(({ id }) => id !== threadId),
    ]);
  }
  if (before === undefined) refreshQueries(keys.lists);
}

export function showActivity(activity: ThreadActivity, adminId: string): void {
  const { threadId, subjectType, subjectId, authorId, row } = activity;
  moveToTop(activity, authorId !== adminId);
  refreshQueries(cacheKeys.threads.searches(threadId));
  refreshQueries(keys.searches);
  if (authorId === adminId) return;

  editQuery<UnreadThreads>(keys.unread, (unread) =>
    unread.threadIds.includes(threadId) ? unread : { threadIds: [threadId, ...unread.threadIds] },
  );
  if (subjectType === 'quotation') editUnreadCount('quotation', subjectId, (count) => count + 1);
  if (row?.orderId) {
    editUnreadCount('order', row.orderId, (count) => count + 1);
    // An order's detail also counts each of its threads.
    refreshQueries(cacheKeys.orders.detail(row.orderId));
  }
}

function dropFromBadge(threadId: string): void {
  // A list at the cap may have left threads out, one of which now belongs in it.
  if ((unreadIds()?.length ?? 0) >= LIMITS.countCap) return refreshQueries(keys.unread);
  editQuery<UnreadThreads>(keys.unread, ({ threadIds }) => ({
    threadIds: threadIds.filter((id) => id !== threadId),
  }));
}

/** Shows that the admin's mark has moved, on this device or another. */
export function showReadState(thread: Thread): void {
  const { id, subjectType, subjectId, lastReadSeq, unreadCount, deal } = thread;
  queryClient.setQueryData<Thread>(cacheKeys.threads.detail(id), (known) =>
    known && known.lastReadSeq > lastReadSeq ? undefined : thread,
  );

  const recounted = (chats: ChatSummary[]): ChatSummary[] =>
    chats.map((chat) => (chat.id === id ? { ...chat, unreadCount } : chat));
  editList(false, recounted);
  editList(true, (chats) => recounted(chats).filter((chat) => chat.unreadCount > 0));
  if (unreadCount === 0) dropFromBadge(id);

  if (subjectType === 'quotation') editUnreadCount('quotation', subjectId, () => unreadCount);
  if (deal?.order) {
    // An order's count adds up several threads, so only the server knows what is left.
    refreshQueries(cacheKeys.orders.detail(deal.order.id));
    refreshQueries(cacheKeys.orders.lists);
  }
}
