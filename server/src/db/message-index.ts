import { sql, type RawBuilder } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import { containsText, indexPattern } from './search-index.ts';

/** Most threads are short enough to read whole, so migration 007 indexes only the messages after these. */
export const UNINDEXED_MESSAGES = 100;

const LAST_UNINDEXED = sql.lit(UNINDEXED_MESSAGES);

/** Whether the index can find this term. PostgreSQL's holds only words and numbers. */
export function isIndexable(db: Db, needle: string): boolean {
  return (isPostgres(db) ? /[\p{L}\p{M}\p{N}]{3}/u : /.{3}/su).test(needle);
}

/**
 * Selects, as `key`, the `seq` of each message of the thread that contains an indexable needle. The index covers all
 * threads. Their matches are selected as 0 instead of being skipped, so that a `limit` bounds the work.
 */
export function matchingMessages(db: Db, threadId: string, needle: string): RawBuilder<unknown> {
  const pattern = indexPattern(db, needle);
  const indexed = isPostgres(db)
    ? sql`"messages" where "seq" > ${LAST_UNINDEXED} and "searchText" like ${pattern}`
    : sql`"messagesSearch" where "messagesSearch" match ${pattern}`;
  return sql`select "seq" as "key" from "messages"
      where "threadId" = ${threadId} and "seq" <= ${LAST_UNINDEXED} and ${containsText(db, needle)}
    union all select case when "threadId" = ${threadId} then "seq" else 0 end from ${indexed}`;
}
