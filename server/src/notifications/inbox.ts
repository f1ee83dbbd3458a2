import { LIMITS } from '@rqa/domain/limits';
import type { Page } from '@rqa/domain/schemas/common';
import type { InboxEntry, UnreadTotal } from '@rqa/domain/schemas/overview';
import { sql } from 'kysely';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { write, type Writing } from '../core/write.ts';
import { mapPage, NEWEST_FIRST, readPage, type PageRequest } from '../lists/paging.ts';
import { ROOMS } from '../realtime/hub.ts';

type AdminCall = Call<AdminCaller>;

export async function listInbox({ db, caller }: AdminCall, page: PageRequest): Promise<Page<InboxEntry>> {
  const entries = db.selectFrom('notifications').selectAll().where('adminId', '=', caller.id);
  return mapPage(await readPage(entries, NEWEST_FIRST, page), (row) => ({ ...row, read: row.read === 1 }));
}

export function countUnread({ db, caller }: AdminCall): Promise<UnreadTotal> {
  const unread = db
    .selectFrom('notifications')
    .select('read')
    .where('adminId', '=', caller.id)
    .where('read', '=', sql.lit(0))
    .orderBy('read')
    .limit(sql.lit(LIMITS.countCap));
  return db
    .selectFrom(unread.as('unread'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

export function markEntryRead(call: AdminCall, id: string): Promise<UnreadTotal> {
  return write(call, async (tx) => {
    const { numUpdatedRows } = await tx.db
      .updateTable('notifications')
      .set({ read: 1 })
      .where('id', '=', id)
      .where('adminId', '=', tx.caller.id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw notFound('notification');
    return countUnread(tx);
  });
}

/** Marks the caller's notifications of one record read, and tells their devices the new count. */
export async function markSubjectRead(tx: Writing<AdminCall>, subjectId: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('adminId', '=', tx.caller.id)
    .where('read', '=', 0)
    .where('subjectId', '=', subjectId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  const { count } = await countUnread(tx);
  tx.afterCommit(() => tx.hub.to(ROOMS.caller(tx.caller.id)).emit('notification:read', { subjectId, count }));
}

export function markInboxRead(call: AdminCall): Promise<UnreadTotal> {
  return write(call, async (tx) => {
    await tx.db
      .updateTable('notifications')
      .set({ read: 1 })
      .where('adminId', '=', tx.caller.id)
      .where('read', '=', 0)
      .execute();
    return countUnread(tx);
  });
}
