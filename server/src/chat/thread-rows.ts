import { previewOf } from '@rqa/domain/message-preview';
import type { Message, PartnerThread } from '@rqa/domain/schemas/chat';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/connection.ts';
import type { ThreadRow } from '../db/tables/chat.ts';
import type { Tables } from '../db/tables/index.ts';
import { PARTY_NAME } from './threads.ts';

type SelectedThread = ThreadRow & { partyName: string } & Nullable<
    Pick<Message, 'authorName' | 'authorRole' | 'body'>
  >;

interface DealColumns {
  customerLabel: string;
  quotationId: string;
  orderId: string | null;
}

/** Threads with their last message. Pass each row through `toThread`. */
export const selectThreads = (db: Db): SelectQueryBuilder<Tables, 'threads', SelectedThread> =>
  db
    .selectFrom('threads')
    .leftJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.seq', '=', 'threads.lastSeq'),
    )
    .selectAll('threads')
    .select([PARTY_NAME, 'last.authorName', 'last.authorRole', 'last.body']);

/** The same, with what only admins see. */
export const selectThreadsWithCustomer = (
  db: Db,
): SelectQueryBuilder<Tables, 'threads', SelectedThread & DealColumns> =>
  selectThreads(db)
    .leftJoin('quotations', 'quotations.id', 'threads.subjectId')
    .leftJoin('orders', 'orders.id', 'threads.subjectId')
    .select([
      sql<string>`coalesce("quotations"."customerLabel", "orders"."customerLabel")`.as('customerLabel'),
      sql<string>`coalesce("quotations"."id", "orders"."quotationId")`.as('quotationId'),
      sql<string | null>`coalesce("quotations"."orderId", "orders"."id")`.as('orderId'),
    ]);

export function toThread<Row extends SelectedThread>(row: Row): Row & PartnerThread {
  const { authorName, authorRole, body, lastMessageAt: createdAt } = row;
  const isEmpty = authorName === null || authorRole === null || body === null;
  return Object.assign(row, {
    lastMessage: isEmpty ? null : { authorName, authorRole, createdAt, preview: previewOf(body) },
  });
}
