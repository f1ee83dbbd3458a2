import { auditEvent, type AuditEvent } from '@rqa/domain/schemas/audit';
import type { Page } from '@rqa/domain/schemas/common';
import type { Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import type { Db } from '../db/connection.ts';
import { insertRows } from '../db/inserts.ts';
import type { Select } from '../db/json.ts';
import type { Bindable } from '../db/prepared.ts';
import { readPage, type PageRequest } from '../lists/paging.ts';

export const AUDIT_COLUMNS = auditEvent.keyof().options;

export type AuditEntry = Pick<AuditEvent, 'action' | 'subjectType' | 'subjectId' | 'subjectRef'> &
  Partial<Pick<AuditEvent, 'from' | 'to' | 'revision' | 'note'>> & {
    storeId?: string | null;
    unitId?: string | null;
  };

/** Changes to quotations and orders go through `reportChange`, which calls this. */
export async function audit({ db, caller, now }: Writing, entry: AuditEntry): Promise<AuditEvent> {
  const event = {
    id: newId(),
    actorId: caller.id,
    actorName: caller.name,
    actorRole: caller.kind,
    at: now(),
    from: null,
    to: null,
    revision: null,
    note: null,
    ...entry,
  };
  await insertRows(db, 'auditEvents', [event]);
  return event;
}

/** Oldest first. */
export function selectTimeline(db: Db, subjectId: Bindable<string>): Select<AuditEvent> {
  return db
    .selectFrom('auditEvents')
    .select(AUDIT_COLUMNS)
    .where('subjectId', '=', subjectId)
    .orderBy('serial');
}

export function listAuditEvents(
  { db }: Context,
  query: PageRequest & { subjectId?: string },
): Promise<Page<AuditEvent>> {
  let events = db.selectFrom('auditEvents').select([...AUDIT_COLUMNS, 'serial']);
  if (query.subjectId) events = events.where('subjectId', '=', query.subjectId);
  return readPage(events, { keys: { serial: 'integer' }, direction: 'desc' }, query);
}
