import type { Thread } from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import { sql } from 'kysely';
import type { AdminCaller, Caller, PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { write } from '../core/write.ts';
import type { Db } from '../db/connection.ts';
import { lockRows } from '../db/expressions.ts';
import { perShape, prepared, type Bindable, type Placeholders } from '../db/prepared.ts';
import type { ThreadRow } from '../db/tables/chat.ts';
import type { Select } from '../db/json.ts';
import { NEWEST_FIRST, readPage, type PageRequest } from '../lists/paging.ts';
import { lastReadIn, readerOf, unreadCountIn } from './unread.ts';

export const PARTY_NAME = sql<string>`coalesce(
  (select "name" from "stores" where "stores"."id" = "threads"."partyId"),
  (select "name" from "units" where "units"."id" = "threads"."partyId")
)`.as('partyName');

const findThread = perShape((hold: boolean) =>
  prepared((db, { id }: Placeholders<{ id: string }>) => {
    const query = db.selectFrom('threads').selectAll().where('id', '=', id);
    return hold ? query.$call(lockRows(db)) : query;
  }),
);

/** Admins see every thread; a store or unit, its own. Any other answers 404. */
function ifVisible<Row extends ThreadRow>(caller: Caller, [thread]: Row[]): Row {
  if (!thread || (caller.kind !== 'admin' && caller.partyId !== thread.partyId)) throw notFound('thread');
  return thread;
}

/** `hold` keeps it until the commit. */
export async function visibleThread({ db, caller }: Call, id: string, hold?: 'hold'): Promise<ThreadRow> {
  return ifVisible(caller, (await findThread(hold === 'hold')(db, { id })).rows);
}

const findWithMark = prepared(
  (db, { id, readerId }: Placeholders<{ id: string; readerId: string | undefined }>) =>
    db
      .selectFrom('threads')
      .selectAll()
      .select([
        PARTY_NAME,
        lastReadIn('threads.id', readerId).as('lastReadSeq'),
        unreadCountIn('threads.id', readerId).as('unreadCount'),
      ])
      .where('id', '=', id),
);

export async function readThread({ db, caller }: Call, id: string): Promise<Thread> {
  return ifVisible(caller, (await findWithMark(db, { id, readerId: readerOf(caller) })).rows);
}

export function listOwnThreads(
  { db, caller }: Call<PartnerCaller>,
  page: PageRequest,
): Promise<Page<ThreadRow & { partyName: string }>> {
  const threads = db
    .selectFrom('threads')
    .selectAll()
    .select(PARTY_NAME)
    .where('partyId', '=', caller.partyId);
  return readPage(threads, NEWEST_FIRST, page);
}

/** The threads about one record, oldest first. It checks no access. */
export function selectThreadsAbout(
  db: Db,
  subjectId: Bindable<string>,
  readerId: Bindable<string> | undefined,
): Select<Pick<Thread, 'id' | 'audience' | 'partyName' | 'unreadCount'>> {
  return db
    .selectFrom('threads')
    .select(['id', 'audience', PARTY_NAME, unreadCountIn('threads.id', readerId).as('unreadCount')])
    .where('subjectId', '=', subjectId)
    .orderBy('createdAt')
    .orderBy('id');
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
