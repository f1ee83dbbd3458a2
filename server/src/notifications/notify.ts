import type { InboxEntry } from '@rqa/domain/schemas/overview';
import type { Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { ROOMS } from '../realtime/hub.ts';

export type Notice = Pick<InboxEntry, 'category' | 'subjectType' | 'subjectId' | 'ref' | 'text'>;

/** Puts the notice in the inbox of these admins, or else of every active one, and after the commit alerts those connected. */
export async function notifyAdmins(
  tx: Writing<Context>,
  notice: Notice,
  only?: { id: string }[],
): Promise<void> {
  const admins = only ?? (await tx.db.selectFrom('admins').select('id').where('active', '=', 1).execute());
  const entries = admins.map((admin) => ({ ...notice, id: newId(), adminId: admin.id, createdAt: tx.now() }));
  await insertRows(
    tx.db,
    'notifications',
    entries.map((entry) => ({ read: 0 as const, ...entry })),
  );
  tx.afterCommit(() => {
    for (const entry of entries) {
      tx.hub.to(ROOMS.caller(entry.adminId)).emit('notification:new', { ...entry, read: false });
    }
  });
}
