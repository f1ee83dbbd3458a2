import type { Message } from '@rqa/domain/schemas/chat';
import { foldText } from '@rqa/domain/text';

import { fetchMessages } from '@/services/api/chat';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { knownMessages } from './messageCache';
import { useOnline } from '@/hooks/device/useOnline';
import { usePagedQuery, type Paged } from '@/hooks/cache/usePagedQuery';

function matchesOnDevice(threadId: string, needle: string): Message[] {
  return (knownMessages(threadId) ?? [])
    .filter(({ body, attachment }) => foldText(`${body}\n${attachment?.name ?? ''}`).includes(needle))
    .reverse();
}

/** Newest first. Offline it looks through the messages that the device holds. */
export function useMessageSearch(threadId: string, text: string): Paged<Message> {
  const online = useOnline();
  const found = usePagedQuery({
    queryKey: cacheKeys.threads.search(threadId, text),
    fetchPage: (page) => fetchMessages(threadId, { q: text }, page),
    transient: true,
  });
  if (online) return found;
  return { ...found, items: matchesOnDevice(threadId, foldText(text)), isPending: false, hasNextPage: false };
}
