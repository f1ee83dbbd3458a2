import { previewOf } from '@rqa/domain/message-preview';
import type { PartnerThread } from '@rqa/domain/schemas/chat';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../db/connection.ts';
import { PARTY_NAME } from './threads.ts';

/** Threads with their last message. Pass each row through `toThread`. */
export const selectThreads = (db: Db) =>
  db
    .selectFrom('threads')
    .leftJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.seq', '=', 'threads.lastSeq'),
    )
    .selectAll('threads')
    .select([PARTY_NAME, 'last.authorName', 'last.authorRole', 'last.body']);

/** The same, with what only admins see. */
export const selectThreadsWithCustomer = (db: Db) =>
  selectThreads(db)
    .leftJoin('quotations', 'quotations.id', 'threads.subjectId')
    .leftJoin('orders', 'orders.id', 'threads.subjectId')
    .select([
      sql<string>`coalesce("quotations"."customerLabel", "orders"."customerLabel")`.as('customerLabel'),
      sql<string | null>`coalesce("quotations"."orderId", "orders"."id")`.as('orderId'),
    ]);

type SelectedThread = InferResult<ReturnType<typeof selectThreads>>[number];

export function toThread<Row extends SelectedThread>(row: Row): Row & PartnerThread {
  const { authorName, authorRole, body, lastMessageAt: createdAt } = row;
  const isEmpty = authorName === null || authorRole === null || body === null;
  return Object.assign(row, {
    lastMessage: isEmpty ? null : { authorName, authorRole, createdAt, preview: previewOf(body) },
  });
}
