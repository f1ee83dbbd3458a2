import { LIMITS } from '@rqa/domain/limits';
import type { Page } from '@rqa/domain/schemas/common';
import type { InboxEntry, UnreadTotal } from '@rqa/domain/schemas/overview';
import { useQuery, type InfiniteData } from '@tanstack/react-query';

import { fetchInboxPage, fetchUnreadTotal, markEntryRead, markInboxRead } from '@/services/api/notifications';
import { showToast } from '@/services/device/toasts';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { editQuery, refreshQueries } from '@/hooks/cache/recordCache';
import { useAction, type Action } from '@/hooks/actions/useAction';
import { useInView } from '@/hooks/device/useInView';
import { useOpenSubject } from './useOpenSubject';
import { usePagedQuery, type Paged } from '@/hooks/cache/usePagedQuery';

const keys = cacheKeys.notifications;

function editEntries(edit: (entries: InboxEntry[], pageIndex: number) => InboxEntry[]): void {
  editQuery<InfiniteData<Page<InboxEntry>>>(keys.inbox, (inbox) => ({
    ...inbox,
    pages: inbox.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
  }));
}

function showAsRead(isRead: (entry: InboxEntry) => boolean, unread: UnreadTotal): void {
  editEntries((entries) => entries.map((entry) => (isRead(entry) ? { ...entry, read: true } : entry)));
  editQuery<UnreadTotal>(keys.unread, () => unread);
}

/** Shows a notification that has just arrived, in the inbox and on the bell. */
export function addToInbox(entry: InboxEntry): void {
  editEntries((entries, pageIndex) => (pageIndex === 0 ? [entry, ...entries] : entries));
  editQuery<UnreadTotal>(keys.unread, ({ count }) => ({ count: Math.min(count + 1, LIMITS.countCap) }));
}

/** Opening a quotation, on any device, has marked its notifications read. */
export function showSubjectRead({ subjectId, count }: { subjectId: string; count: number }): void {
  showAsRead((entry) => entry.subjectId === subjectId, { count });
}

export function useInbox(): Paged<InboxEntry> {
  return usePagedQuery({ queryKey: keys.inbox, fetchPage: fetchInboxPage, watched: useInView() });
}

export function useUnreadTotal(): number {
  return (
    useQuery({ queryKey: keys.unread, queryFn: ({ signal }) => fetchUnreadTotal(signal) }).data?.count ?? 0
  );
}

/** Opens the entry's quotation or order at once. If it cannot be marked read, as offline, it stays unread. */
export function useOpenEntry(): (entry: InboxEntry) => void {
  const openSubject = useOpenSubject();
  return (entry) => {
    openSubject(entry);
    if (entry.read) return;
    markEntryRead(entry.id).then(
      (unread) => showAsRead(({ id }) => id === entry.id, unread),
      () => undefined,
    );
  };
}

export function useMarkAllRead(): Action<void> {
  return useAction({
    send: (_nothing: void, key) => markInboxRead(key),
    onDone(unread) {
      showAsRead(() => true, unread);
      // One may have arrived between the server's marking and its answer.
      refreshQueries(keys.all);
    },
    onFailure: ({ kind, message }) =>
      showToast('error', kind === 'refused' ? 'Not marked as read' : 'No answer from the server', {
        detail: message,
      }),
  });
}
