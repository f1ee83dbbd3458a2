import type { Thread } from '@rqa/domain/schemas/chat';
import { sql } from 'kysely';
import type { Caller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import type { Db } from '../db/connection.ts';
import { lockRows } from '../db/expressions.ts';
import { perShape, prepared, type Bindable, type Placeholders } from '../db/prepared.ts';
import type { ThreadRow } from '../db/tables/chat.ts';
import type { Select } from '../db/json.ts';
import { unreadCountIn } from './unread.ts';

export const PARTY_NAME = sql<string>`coalesce(
  (select "name" from "stores" where "stores"."id" = "threads"."partyId"),
  (select "name" from "units" where "units"."id" = "threads"."partyId")
)`.as('partyName');

const findThread = perShape((lock: boolean) =>
  prepared((db, { id }: Placeholders<{ id: string }>) => {
    const query = db.selectFrom('threads').selectAll().where('id', '=', id);
    return lock ? query.$call(lockRows(db)) : query;
  }),
);

/** Admins see every thread; a store or unit, its own. Any other answers 404. */
export function ifVisible<Row extends ThreadRow>(caller: Caller, [thread]: Row[]): Row {
  if (!thread || (caller.kind !== 'admin' && caller.partyId !== thread.partyId)) throw notFound('thread');
  return thread;
}

/** With `'lock'`, the thread's row is locked until the commit. */
export async function visibleThread({ db, caller }: Call, id: string, lock?: 'lock'): Promise<ThreadRow> {
  return ifVisible(caller, (await findThread(lock === 'lock')(db, { id })).rows);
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
