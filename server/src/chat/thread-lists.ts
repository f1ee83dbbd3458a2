import { LIMITS } from '@rqa/domain/limits';
import type {
  PartnerThread,
  PartnerThreadQuery,
  ThreadQuery,
  ThreadSummary,
  UnreadThreads,
} from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import type { AdminCaller, PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { perShape, prepared, type Placeholders } from '../db/prepared.ts';
import {
  mapPage,
  NEWEST_FIRST,
  readCursor,
  readPage,
  selectPage,
  toPage,
  type Ordering,
  type Position,
} from '../lists/paging.ts';
import { selectThreads, selectThreadsWithCustomer, toThread } from './thread-rows.ts';
import { firstUnreadIn, lastReadIn, unreadCountIn } from './unread.ts';

const LATEST_FIRST: Ordering = { keys: { lastMessageAt: 'integer', id: 'text' }, direction: 'desc' };

type ListArgs = Position & { adminId: string };

const selectWithMessages = (db: Db) =>
  db.selectFrom('threads').select(['id', 'lastMessageAt']).where('lastMessageAt', '>', 0);

/**
 * `unreadThreads` has no rows for messages written before the admin was invited, so those threads are checked one
 * by one. Nearly all of them are unread, so a page fills quickly.
 */
function selectUnread(db: Db, args: Placeholders<ListArgs>, limit: number) {
  const { adminId } = args;
  const own = db
    .selectFrom('unreadThreads')
    .select(['threadId as id', 'lastMessageAt'])
    .where('adminId', '=', adminId);
  const sinceInvited = db.selectFrom(own.as('own')).selectAll();
  const earlier = selectWithMessages(db)
    .where('lastMessageAt', '<=', db.selectFrom('admins').select('createdAt').where('id', '=', adminId))
    .where(firstUnreadIn('threads.id', adminId), 'is not', null);
  const both = db
    .selectFrom(selectPage(sinceInvited, LATEST_FIRST, args, limit).as('sinceInvited'))
    .selectAll()
    .union(db.selectFrom(selectPage(earlier, LATEST_FIRST, args, limit).as('earlier')).selectAll());
  return selectPage(db.selectFrom(both.as('unread')).selectAll(), LATEST_FIRST, {}, limit);
}

const findThreads = perShape(({ unread, limit }: { unread: boolean; limit: number }) =>
  prepared((db, args: Placeholders<ListArgs>) => {
    const page = unread
      ? selectUnread(db, args, limit)
      : selectPage(selectWithMessages(db), LATEST_FIRST, args, limit);
    return selectThreadsWithCustomer(db)
      .select([
        lastReadIn('threads.id', args.adminId).as('lastReadSeq'),
        unreadCountIn('threads.id', args.adminId).as('unreadCount'),
      ])
      .where('threads.id', 'in', db.selectFrom(page.as('page')).select('page.id'))
      .orderBy('threads.lastMessageAt', 'desc')
      .orderBy('threads.id', 'desc');
  }),
);

/** Threads that have messages, the one with the latest first. */
export async function listThreads(
  { db, caller }: Call<AdminCaller>,
  { unread = false, cursor, limit }: ThreadQuery,
): Promise<Page<ThreadSummary>> {
  const args = { adminId: caller.id, ...readCursor(cursor, LATEST_FIRST) };
  const { rows } = await findThreads({ unread, limit })(db, args);
  return mapPage(toPage(rows, LATEST_FIRST, limit), toThread);
}

const findUnread = prepared((db, args: Placeholders<ListArgs>) => selectUnread(db, args, LIMITS.countCap));

/** Ids and not a count, so that a device can keep its badge right from events alone. */
export async function listUnreadThreadIds({ db, caller }: Call<AdminCaller>): Promise<UnreadThreads> {
  const { rows } = await findUnread(db, { adminId: caller.id });
  return { threadIds: rows.slice(0, LIMITS.countCap).map(({ id }) => id) };
}

/** The newest thread first or, by `latest`, only those with messages, in the admins' order. */
export async function listOwnThreads(
  { db, caller }: Call<PartnerCaller>,
  { sort, ...page }: PartnerThreadQuery,
): Promise<Page<PartnerThread>> {
  const own = db.selectFrom(selectThreads(db).where('partyId', '=', caller.partyId).as('own')).selectAll();
  const found =
    sort === 'latest'
      ? readPage(own.where('lastMessageAt', '>', 0), LATEST_FIRST, page)
      : readPage(own, NEWEST_FIRST, page);
  return mapPage(await found, toThread);
}
