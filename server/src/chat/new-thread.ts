import type { Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import type { ThreadRow } from '../db/tables/chat.ts';

/** Starts the thread between the admins and one store or unit about one record, and returns its id. */
export async function startThread(
  { db, now }: Writing<Context>,
  thread: Pick<ThreadRow, 'subjectType' | 'subjectId' | 'ref' | 'audience' | 'partyId'>,
): Promise<string> {
  const id = newId();
  await insertRows(db, 'threads', [{ id, lastSeq: 0, createdAt: now(), ...thread }]);
  return id;
}
