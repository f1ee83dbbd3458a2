import type {
  Message,
  OutgoingMessage,
  Thread,
  ThreadSummary,
  UnreadThreads,
} from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import type { MessageHit } from '@rqa/domain/schemas/message-search';

import { apiGet, apiPath, apiPost } from './client';
import { apiPage, type PageRequest } from './paging';

interface MessageRange {
  afterSeq?: number;
  beforeSeq?: number;
  q?: string;
}

export function fetchThreadPage(unreadOnly: boolean, page: PageRequest): Promise<Page<ThreadSummary>> {
  return apiPage('/threads', page, unreadOnly ? { unread: true } : {});
}

export function fetchUnreadThreads(signal: AbortSignal): Promise<UnreadThreads> {
  return apiGet('/threads/unread', undefined, signal);
}

export function fetchMessageHits(q: string, page: PageRequest): Promise<Page<MessageHit>> {
  return apiPage('/messages', page, { q });
}

export function fetchThread(id: string): Promise<Thread> {
  return apiGet(apiPath`/threads/${id}`);
}

/** Newest first, but oldest first with `afterSeq`. */
export function fetchMessages(id: string, range: MessageRange, page: PageRequest): Promise<Page<Message>> {
  return apiPage(apiPath`/threads/${id}/messages`, page, range);
}

export function postMessage({ threadId, ...message }: OutgoingMessage): Promise<Message> {
  return apiPost(apiPath`/threads/${threadId}/messages`, message);
}

export function postReadMark(id: string, seq: number): Promise<Thread> {
  return apiPost(apiPath`/threads/${id}/read`, { seq });
}
