import { auditEvent, auditQuery } from '@rqa/domain/schemas/audit';
import { pageOf } from '@rqa/domain/schemas/common';
import type { Router } from '../http/router.ts';
import { listAuditEvents } from './audit-log.ts';

export function auditRoutes(router: Router): void {
  router.get('/audit', {
    summary: 'List audit events, newest first',
    access: 'admin',
    query: auditQuery,
    answer: pageOf(auditEvent),
    handle: (call, { query }) => listAuditEvents(call, query),
  });
}
