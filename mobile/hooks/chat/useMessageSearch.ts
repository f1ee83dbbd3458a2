import type { Message, Thread } from '@rqa/domain/schemas/chat';
import type { MessageHit } from '@rqa/domain/schemas/message-search';
import { searchMatcher } from '@rqa/domain/search';

import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { usePagedQuery, type Paged } from '@/hooks/cache/usePagedQuery';
import { useInView } from '@/hooks/device/useInView';
import { fetchMessageHits, fetchMessages } from '@/services/api/chat';

import { knownMessages } from './messageCache';

/** A message, with the name of its chat when several chats are searched. */
export type FoundMessage = Message & Partial<Pick<MessageHit, 'ref' | 'partyName' | 'customerLabel'>>;

function matchesOnDevice(threadId: string, text: string): Message[] {
  const matches = searchMatcher(text);
  return (knownMessages(threadId) ?? [])
    .filter(({ body, attachment }) => matches([body, attachment?.name]))
    .reverse();
}

function matchesInEveryChat(text: string): FoundMessage[] {
  return queryClient
    .getQueriesData<Thread>({ queryKey: cacheKeys.threads.details })
    .flatMap(([, thread]) => {
      if (!thread) return [];
      const { id, ref, partyName, deal } = thread;
      const customerLabel = deal?.quotation.customerLabel;
      return matchesOnDevice(id, text).map((message) => ({ ...message, ref, partyName, customerLabel }));
    })
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** Searches one chat, or with null all of them, newest first. Offline it looks through what the device holds. */
export function useMessageSearch(threadId: string | null, text: string): Paged<FoundMessage> {
  const found = usePagedQuery<FoundMessage>({
    queryKey: threadId ? cacheKeys.threads.search(threadId, text) : cacheKeys.chats.search(text),
    fetchPage: (page) =>
      threadId ? fetchMessages(threadId, { q: text }, page) : fetchMessageHits(text, page),
    transient: true,
    watched: useInView(),
  });
  if (!found.isPaused) return found;
  const items = threadId ? matchesOnDevice(threadId, text) : matchesInEveryChat(text);
  return { ...found, items, isPending: false, hasNextPage: false };
}
