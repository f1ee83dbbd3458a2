import { idParams, pageOf, pageQuery } from '@rqa/domain/schemas/common';
import { inboxEntry, unreadTotal } from '@rqa/domain/schemas/overview';
import type { Router } from '../http/router.ts';
import { countUnread, listInbox, markEntryRead, markInboxRead } from './inbox.ts';

export function notificationRoutes(router: Router): void {
  router.get('/notifications', {
    summary: "List the caller's notifications, newest first",
    access: 'admin',
    query: pageQuery,
    answer: pageOf(inboxEntry),
    handle: (call, { query }) => listInbox(call, query),
  });

  const counted = { access: 'admin', answer: unreadTotal } as const;

  router.get('/notifications/unread-count', {
    ...counted,
    summary: 'Count unread notifications, up to 100',
    handle: countUnread,
  });

  router.post('/notifications/:id/read', {
    ...counted,
    summary: 'Mark one notification read',
    params: idParams,
    handle: (call, { params }) => markEntryRead(call, params.id),
  });

  router.post('/notifications/read-all', {
    ...counted,
    summary: 'Mark every notification read',
    handle: markInboxRead,
  });
}
