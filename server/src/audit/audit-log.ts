import { auditEvent, type AuditEvent } from '@rqa/domain/schemas/audit';
import type { Page } from '@rqa/domain/schemas/common';
import type { Insertable } from 'kysely';
import type { Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { reusable } from '../db/reusable.ts';
import type { Tables } from '../db/tables/index.ts';
import { fetchPage, type PageRequest } from '../lists/paging.ts';

export const AUDIT_COLUMNS = auditEvent.keyof().options;

export type AuditEntry = Pick<AuditEvent, 'action' | 'subjectType' | 'subjectId' | 'subjectRef'> &
  Partial<Pick<AuditEvent, 'from' | 'to' | 'revision' | 'note'>> & {
    storeId?: string | null;
    unitId?: string | null;
  };

const insertEvent = reusable((db, event: Insertable<Tables['auditEvents']>) =>
  db.insertInto('auditEvents').values(event),
);

const findTimeline = reusable((db, { subjectId }: { subjectId: string }) =>
  db.selectFrom('auditEvents').select(AUDIT_COLUMNS).where('subjectId', '=', subjectId).orderBy('serial'),
);

/** Changes to quotations and orders go through `reportChange`, which calls this. */
export async function audit({ db, caller, now }: Writing, entry: AuditEntry): Promise<void> {
  await insertEvent(db, {
    id: newId(),
    actorId: caller.id,
    actorName: caller.name,
    actorRole: caller.kind,
    at: now(),
    ...entry,
  });
}

/** Oldest first. */
export async function timelineOf({ db }: Context, subjectId: string): Promise<AuditEvent[]> {
  return (await findTimeline(db, { subjectId })).rows;
}

export function listAuditEvents(
  { db }: Context,
  query: PageRequest & { subjectId?: string },
): Promise<Page<AuditEvent>> {
  const events = db.selectFrom('auditEvents').select([...AUDIT_COLUMNS, 'serial']);
  return fetchPage(
    query.subjectId ? events.where('subjectId', '=', query.subjectId) : events,
    { keys: { serial: 'integer' }, direction: 'desc' },
    query,
  );
}
