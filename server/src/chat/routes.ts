import {
  message,
  messageQuery,
  newMessageBody,
  partnerThread,
  partnerThreadQuery,
  readMarkBody,
  thread,
  threadQuery,
  threadSummary,
  unreadThreads,
} from '@rqa/domain/schemas/chat';
import { idParams, pageOf } from '@rqa/domain/schemas/common';
import { messageHit, messageSearchQuery } from '@rqa/domain/schemas/message-search';
import type { Router } from '../http/router.ts';
import { listMessages } from './read-messages.ts';
import { searchMessages } from './search-messages.ts';
import { markThreadRead, readThread } from './read-thread.ts';
import { sendMessage } from './send-message.ts';
import { listOwnThreads, listThreads, listUnreadThreadIds } from './thread-lists.ts';

export function chatRoutes(router: Router): void {
  router.get('/threads', {
    summary: 'List the threads that have messages, latest first',
    access: 'admin',
    query: threadQuery,
    answer: pageOf(threadSummary),
    handle: (call, { query }) => listThreads(call, query),
  });

  router.get('/threads/unread', {
    summary: 'List the ids of the latest 100 threads with unread messages',
    access: 'admin',
    answer: unreadThreads,
    handle: (call) => listUnreadThreadIds(call),
  });

  router.get('/threads/:id', {
    summary: 'Read a thread, with how far the admin has read it',
    access: 'admin_or_partner',
    params: idParams,
    answer: thread,
    handle: (call, { params }) => readThread(call, params.id),
  });

  router.post('/threads/:id/read', {
    summary: 'Mark a thread as read up to a message',
    access: 'admin',
    params: idParams,
    body: readMarkBody,
    answer: thread,
    handle: (call, { params, body }) => markThreadRead(call, params.id, body.seq),
  });

  router.get('/threads/:id/messages', {
    summary: "List or search a thread's messages: newest first, or with afterSeq oldest first",
    access: 'admin_or_partner',
    params: idParams,
    query: messageQuery,
    answer: pageOf(message),
    handle: (call, { params, query }) => listMessages(call, params.id, query),
  });

  router.get('/messages', {
    summary: 'Search the messages of every thread, newest first',
    access: 'admin',
    query: messageSearchQuery,
    answer: pageOf(messageHit),
    handle: (call, { query }) => searchMessages(call, query),
  });

  router.post('/threads/:id/messages', {
    summary: 'Send a message; a repeated clientId answers with the stored one',
    access: 'admin_or_partner',
    params: idParams,
    body: newMessageBody,
    answer: message,
    handle: (call, { params, body }) => sendMessage(call, { ...body, threadId: params.id }),
  });

  router.get('/partner/threads', {
    summary: "List the store's or unit's own threads",
    access: 'partner',
    query: partnerThreadQuery,
    answer: pageOf(partnerThread),
    handle: (call, { query }) => listOwnThreads(call, query),
  });
}
