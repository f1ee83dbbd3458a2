import { thread as threadSchema, type Deal, type Thread } from '@rqa/domain/schemas/chat';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { write } from '../core/write.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import { preparedSelects } from '../db/prepared-selects.ts';
import { selectOrders } from '../orders/summaries.ts';
import { selectSummaries } from '../quotations/summaries.ts';
import { ROOMS } from '../realtime/hub.ts';
import { selectThreadsWithCustomer, toThread } from './thread-rows.ts';
import { ifVisible, PARTY_NAME, visibleThread } from './threads.ts';
import { firstUnreadIn, lastReadIn, readerOf, unreadCountIn } from './unread.ts';

const findThread = prepared(
  (db, { id, readerId }: Placeholders<{ id: string; readerId: string | undefined }>) =>
    selectThreadsWithCustomer(db)
      .select([
        lastReadIn('threads.id', readerId).as('lastReadSeq'),
        unreadCountIn('threads.id', readerId).as('unreadCount'),
        firstUnreadIn('threads.id', readerId).as('firstUnreadSeq'),
      ])
      .where('threads.id', '=', id),
);

interface DealIds {
  quotationId: string;
  orderId: string | null;
}

const findDeal = preparedSelects((db, { quotationId, orderId }: Placeholders<DealIds>) => ({
  quotations: selectSummaries(db, undefined).where('quotations.id', '=', quotationId),
  orders: selectOrders(db, undefined).where('orders.id', '=', orderId),
  threads: db
    .selectFrom('threads')
    .select(['id', 'subjectType', 'audience', 'ref', PARTY_NAME])
    .where('subjectId', 'in', [quotationId, orderId])
    .orderBy('createdAt')
    .orderBy('id'),
}));

async function readDeal({ db }: Call, { quotationId, orderId }: DealIds): Promise<Deal | undefined> {
  const { quotations, orders, threads } = await findDeal(db, { quotationId, orderId });
  return quotations[0] && { quotation: quotations[0], order: orders[0] ?? null, threads };
}

export async function readThread(call: Call, id: string): Promise<Thread> {
  const { db, caller } = call;
  const row = ifVisible(caller, (await findThread(db, { id, readerId: readerOf(caller) })).rows);
  return { ...toThread(row), deal: caller.kind === 'admin' ? await readDeal(call, row) : undefined };
}

/** A mark only moves forward, and never past the last message, so marks may arrive in any order. */
export function markThreadRead(call: Call<AdminCaller>, threadId: string, seq: number): Promise<Thread> {
  return write(call, async (tx) => {
    const { db, caller, hub } = tx;
    // Locked, so that no message arrives between finding nothing unread and deleting the row that says so.
    const { lastSeq } = await visibleThread(tx, threadId, 'lock');
    const mark = Math.min(seq, lastSeq);
    await db
      .insertInto('readMarks')
      .values({ threadId, adminId: caller.id, seq: mark })
      .onConflict((conflict) =>
        conflict
          .columns(['threadId', 'adminId'])
          .doUpdateSet({ seq: mark })
          .where('readMarks.seq', '<', mark),
      )
      .execute();
    const thread = threadSchema.parse(await readThread(tx, threadId));
    if (thread.unreadCount === 0) {
      await db
        .deleteFrom('unreadThreads')
        .where('threadId', '=', threadId)
        .where('adminId', '=', caller.id)
        .execute();
    }
    tx.afterCommit(() => hub.to(ROOMS.caller(caller.id)).emit('thread:read', thread));
    return thread;
  });
}
