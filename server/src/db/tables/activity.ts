import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { InboxEntry } from '@rqa/domain/schemas/overview';
import type { Generated } from 'kysely';
import type { Flag } from '../columns.ts';

export interface ActivityTables {
  /** `storeId` and `unitId` are set on the events of quotations and orders, for the dashboard's filters. */
  auditEvents: AuditEvent & { serial: Generated<number>; storeId: string | null; unitId: string | null };
  notifications: Omit<InboxEntry, 'read'> & { read: Flag };
  /**
   * One row for each write that came with an Idempotency-Key. With no `requestHash`, the key was cancelled before
   * any write used it. With no `keyHash`, an earlier write had the same key, or version 0.1.0 stored the row.
   */
  idempotencyKeys: {
    keyHash: string | null;
    requestHash: string | null;
    recordId: string | null;
    createdAt: number;
  };
}
