import type { Thread } from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import { sql } from 'kysely';
import type { AdminCaller, PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { write } from '../core/write.ts';
import { holding } from '../db/expressions.ts';
import { reusable } from '../db/reusable.ts';
import type { ThreadRow } from '../db/tables/chat.ts';
import { fetchPage, NEWEST_FIRST, type PageRequest } from '../lists/paging.ts';
import { readerOf, unreadCountIn } from './unread.ts';

const PARTY_NAME = sql<string>`coalesce(
  (select "name" from "stores" where "stores"."id" = "threads"."partyId"),
  (select "name" from "units" where "units"."id" = "threads"."partyId")
)`.as('partyName');

/** Admins see every thread; a store or unit, its own. Any other answers 404. `hold` keeps it until the commit. */
export async function visibleThread({ db, caller }: Call, id: string, hold?: 'hold'): Promise<ThreadRow> {
  const query = db.selectFrom('threads').selectAll().where('id', '=', id);
  const thread = await (hold ? query.$call(holding(db)) : query).executeTakeFirst();
  if (!thread || (caller.kind !== 'admin' && caller.partyId !== thread.partyId)) throw notFound('thread');
  return thread;
}

export async function readThread(call: Call, id: string): Promise<Thread> {
  const { db, caller } = call;
  await visibleThread(call, id);
  return db
    .selectFrom('threads')
    .leftJoin('readMarks', (join) => join.onRef('threadId', '=', 'threads.id').on('adminId', '=', caller.id))
    .selectAll('threads')
    .select([
      PARTY_NAME,
      sql<number>`coalesce("readMarks"."seq", 0)`.as('lastReadSeq'),
      unreadCountIn('threads.id', readerOf(caller)).as('unreadCount'),
    ])
    .where('threads.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function listOwnThreads(
  { db, caller }: Call<PartnerCaller>,
  page: PageRequest,
): Promise<Page<ThreadRow & { partyName: string }>> {
  const own = db.selectFrom('threads').selectAll().select(PARTY_NAME).where('partyId', '=', caller.partyId);
  return fetchPage(own, NEWEST_FIRST, page);
}

const findThreads = reusable((db, { subjectId, readerId }: { subjectId: string; readerId?: string }) =>
  db
    .selectFrom('threads')
    .select(['id', 'audience', PARTY_NAME, unreadCountIn('threads.id', readerId).as('unreadCount')])
    .where('subjectId', '=', subjectId)
    .orderBy('createdAt')
    .orderBy('id'),
);

/** The threads about one record, oldest first. It checks no access. */
export async function threadsAbout(
  { db, caller }: Call,
  subjectId: string,
): Promise<Pick<Thread, 'id' | 'audience' | 'partyName' | 'unreadCount'>[]> {
  return (await findThreads(db, { subjectId, readerId: readerOf(caller) })).rows;
}

/** A mark only moves forward, and never past the last message, so marks may arrive late or in any order. */
export function markThreadRead(call: Call<AdminCaller>, threadId: string, seq: number): Promise<Thread> {
  return write(call, async (tx) => {
    const { lastSeq } = await visibleThread(tx, threadId);
    const mark = Math.min(seq, lastSeq);
    await tx.db
      .insertInto('readMarks')
      .values({ threadId, adminId: tx.caller.id, seq: mark })
      .onConflict((conflict) =>
        conflict
          .columns(['threadId', 'adminId'])
          .doUpdateSet({ seq: mark })
          .where('readMarks.seq', '<', mark),
      )
      .execute();
    return readThread(tx, threadId);
  });
}
