import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { httpStandIn } from '@/test/httpStandIn';
import { ASHA, signInAs } from '@/test/session';

import { showActivity, type ChatSummary } from './chatCache';
import { chatMissedInOutage } from './useChats';

const subject = { subjectType: 'quotation', subjectId: 'q1' } as const;

function chat(lastSeq: number, unreadCount: number): ChatSummary {
  return {
    ...subject,
    id: 't1',
    audience: 'store',
    ref: 'Q-2027-00001',
    partyName: 'Zaveri Bazaar',
    customerLabel: 'Meera Iyer',
    orderId: null,
    lastSeq,
    unreadCount,
    lastMessage: { authorName: 'Counter', authorRole: 'store', createdAt: lastSeq, preview: 'Cancel it' },
  };
}

const listOf = (only: ChatSummary) => ({ pages: [{ items: [only], nextCursor: null }], pageParams: [null] });

test('a reconnect tells of a chat that was unread already, but only if more came', async () => {
  await signInAs();
  httpStandIn.on('GET /threads/unread', () => ({ threadIds: ['t1'] }));
  queryClient.setQueryData(cacheKeys.chats.unread, { threadIds: ['t1'] });
  queryClient.setQueryData(cacheKeys.chats.list(false), listOf(chat(1, 1)));

  httpStandIn.on('GET /threads/t1', () => chat(1, 1));
  expect(await chatMissedInOutage()).toBeUndefined();

  httpStandIn.on('GET /threads/t1', () => chat(2, 2));
  expect(await chatMissedInOutage()).toMatchObject({ id: 't1', lastSeq: 2 });
});

test('a new message counts on from the list that was fetched later', () => {
  queryClient.setQueryData(cacheKeys.chats.list(false), listOf(chat(5, 0)), { updatedAt: 2 });
  // It was read on another device during an outage, and this list has not been on screen since.
  queryClient.setQueryData(cacheKeys.chats.list(true), listOf(chat(5, 5)), { updatedAt: 1 });

  const author = { authorId: 'key-1', authorRole: 'store' } as const;
  showActivity({ ...subject, ...author, threadId: 't1', seq: 6, row: chat(6, 0) }, ASHA.id);

  expect(queryClient.getQueryData(cacheKeys.chats.list(false))).toEqual(listOf(chat(6, 1)));
});
