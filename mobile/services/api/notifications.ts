import type { Page } from '@rqa/domain/schemas/common';
import type { InboxEntry, UnreadTotal } from '@rqa/domain/schemas/overview';

import { apiGet, apiPath, apiPost } from './client';
import { apiPage, type PageRequest } from './paging';

export function fetchInboxPage(page: PageRequest): Promise<Page<InboxEntry>> {
  return apiPage('/notifications', page);
}

export function fetchUnreadTotal(signal?: AbortSignal): Promise<UnreadTotal> {
  return apiGet('/notifications/unread-count', undefined, signal);
}

export function markEntryRead(id: string): Promise<UnreadTotal> {
  return apiPost(apiPath`/notifications/${id}/read`, {});
}

export function markInboxRead(key: string): Promise<UnreadTotal> {
  return apiPost('/notifications/read-all', {}, key);
}
