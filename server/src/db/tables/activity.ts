import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { InboxEntry } from '@rqa/domain/schemas/overview';
import type { Generated } from 'kysely';
import type { Flag } from '../columns.ts';

export interface ActivityTables {
  /** `storeId` and `unitId` are set on the events of quotations and orders, for the dashboard's filters. */
  auditEvents: AuditEvent & { serial: Generated<number>; storeId: string | null; unitId: string | null };
  notifications: Omit<InboxEntry, 'read'> & { read: Flag };
  /** The JSON answer of each write that came with an Idempotency-Key. */
  keptAnswers: { retryKey: string; answer: string; createdAt: number };
}
