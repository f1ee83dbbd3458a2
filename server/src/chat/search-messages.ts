import type { Page } from '@rqa/domain/schemas/common';
import type { MessageHit, MessageSearchQuery } from '@rqa/domain/schemas/message-search';
import { searchTerms } from '@rqa/domain/search';
import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import { newestMatches } from '../db/message-index.ts';
import { mapPage, readCursor, toPage, type Ordering } from '../lists/paging.ts';
import { selectMessages, toMessage } from './read-messages.ts';
import { PARTY_NAME } from './threads.ts';

const BY_ID: Ordering = { keys: { id: 'text' }, direction: 'desc' };

const CUSTOMER_LABEL = sql<string>`coalesce(
  (select "customerLabel" from "quotations" where "quotations"."id" = "threads"."subjectId"),
  (select "customerLabel" from "orders" where "orders"."id" = "threads"."subjectId")
)`.as('customerLabel');

/** The messages of every thread that match, newest first. With nothing typed there are none. */
export async function searchMessages(
  { db }: Context,
  { q, cursor, limit }: MessageSearchQuery,
): Promise<Page<MessageHit>> {
  const { firstKey: beforeId } = readCursor(cursor, BY_ID);
  const terms = searchTerms(q);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const rows = await selectMessages(db)
    .innerJoin(newestMatches(db, terms, { beforeId, limit: limit + 1 }), (join) =>
      join.onRef('matches.id', '=', 'messages.id'),
    )
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['threadId', 'ref', 'subjectType', 'subjectId', 'audience', PARTY_NAME, CUSTOMER_LABEL])
    .orderBy('matches.position', 'desc')
    .execute();
  return mapPage(toPage(rows, BY_ID, limit), (row) => ({ ...row, ...toMessage(row, row.threadId) }));
}
