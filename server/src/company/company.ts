import { audit, type AuditEntry } from '../audit/audit-log.ts';
import type { Context } from '../core/context.ts';
import type { Writing } from '../core/write.ts';
import type { Db } from '../db/connection.ts';
import { lockRows } from '../db/expressions.ts';
import type { CompanyRow } from '../db/tables/company.ts';
import { ROOMS } from '../realtime/hub.ts';

export function readCompany(db: Db): Promise<CompanyRow> {
  return db.selectFrom('company').selectAll().executeTakeFirstOrThrow();
}

export function lockCompany({ db }: Writing<Context>): Promise<CompanyRow> {
  return db.selectFrom('company').selectAll().$call(lockRows(db)).executeTakeFirstOrThrow();
}

/** Reads the row into this server's copy. It is also a chore, in case another server's event was lost. */
export async function refreshCompany({ db, company }: Context): Promise<void> {
  Object.assign(company, await readCompany(db));
}

/** Saves and audits a change to the locked row. After the commit, every server and admin is told. */
export async function changeCompany(
  tx: Writing,
  changes: Partial<CompanyRow>,
  event: Pick<AuditEntry, 'action' | 'from' | 'to' | 'note'>,
): Promise<void> {
  const saved = await tx.db.updateTable('company').set(changes).returningAll().executeTakeFirstOrThrow();
  await audit(tx, { ...event, subjectType: 'company', subjectId: saved.id, subjectRef: 'Company' });
  tx.afterCommit(() => {
    Object.assign(tx.company, saved);
    tx.hub.to(ROOMS.admins).emit('company:changed');
    if (tx.pool && tx.hub.httpServer) tx.hub.serverSideEmit('company:changed');
  });
}
