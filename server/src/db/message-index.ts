// PostgreSQL's planner chooses between the trigram index and a scan by itself. SQLite's has to be told. There the
// index is keyed by each message's rowid, which rises in the order of storing. No message is ever deleted, so the
// rowids have no gaps and a vacuum leaves them as they are.
import type { SearchTerm } from '@rqa/domain/search';
import { sql, type AliasedRawBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import { allOf, asList, isInList } from './expressions.ts';
import { firstKeys } from './index-scans.ts';
import { ftsOwner, ftsQuery, matchesSearch } from './search-index.ts';

/** Up to this many messages, reading them all costs no more than asking the index. */
export const MAX_READ_WHOLE = 1000;
/** With more matches than this in a thread, a scan soon fills its page. */
const MAX_CANDIDATES = 500;

const TEXT = 'messages.searchText';

const fromIndex = (query: string): RawBuilder<unknown> =>
  sql`from "messagesSearch" cross join "messages" on "messages".rowid = "messagesSearch".rowid
    where "messagesSearch" match ${query}`;

/** The condition that a message of this thread matches the terms. */
export async function matchesInThread(
  db: Db,
  thread: { id: string; lastSeq: number },
  terms: SearchTerm[],
): Promise<RawBuilder<SqlBool>> {
  const matches = matchesSearch(db, { terms, column: TEXT });
  if (isPostgres(db) || thread.lastSeq <= MAX_READ_WHOLE) return matches;
  const query = `${ftsQuery({ terms })} AND ${ftsOwner(thread.id)}`;
  const seqs = await firstKeys(db, sql`select "seq" as "key" ${fromIndex(query)}`, MAX_CANDIDATES + 1);
  return allOf(seqs.length <= MAX_CANDIDATES && isInList(db, 'seq', asList(db, seqs)), matches);
}

/** The newest matches in all threads that are older than message `beforeId`. A higher `position` is newer. */
export function newestMatches(
  db: Db,
  terms: SearchTerm[],
  { beforeId, limit }: { beforeId: string | number | undefined; limit: number },
): AliasedRawBuilder<{ id: string; position: unknown }, 'matches'> {
  const [position, from, before] = isPostgres(db)
    ? [sql`"id"`, sql`from "messages" where true`, sql`${beforeId}`]
    : [
        sql`"messagesSearch".rowid`,
        fromIndex(ftsQuery({ terms })),
        sql`(select rowid from "messages" where "id" = ${beforeId})`,
      ];
  return sql<{ id: string; position: unknown }>`(select "id", ${position} as "position" ${from}
    and ${allOf(beforeId !== undefined && sql`${position} < ${before}`, matchesSearch(db, { terms, column: TEXT }))}
    order by ${position} desc limit ${sql.lit(limit)})`.as('matches');
}
