import { sql } from 'kysely';
import type { Db } from '../db/connection.ts';
import { perShape, type Placeholders } from '../db/prepared.ts';
import { indexedMatches, searchTerm, type SearchTerm } from '../db/search-index.ts';
import { isCommonIn, shortlist } from '../db/shortlist.ts';
import { tellingPartOf } from './search-text.ts';
import {
  bySortIndex,
  dateRangeOf,
  type Kinds,
  type ListedTable,
  type Selection,
  type Tests,
} from './selection.ts';

/** Sorting this many rows costs about as much as a walk for something just too common to shortlist. */
export const SHORTLIST = 1000;

const findMatches = perShape(({ table, most }: { table: ListedTable; most: number }) =>
  shortlist((db, { needle, pattern }: Placeholders<SearchTerm>) => ({
    keys: indexedMatches(db, table, pattern),
    most,
    unless: isCommonIn(db, sql`from ${sql.id(table)}`, 'serial', needle),
  })),
);

const findByCreation = perShape((kinds: Kinds) =>
  shortlist((db, tests: Placeholders<Partial<Tests>>) => {
    const keys = sql`select "serial" as "key" ${bySortIndex(db, { kinds, tests }, 'createdAt')}`;
    return { keys, most: SHORTLIST, unless: sql`exists (${keys} limit 1 offset ${sql.lit(SHORTLIST)})` };
  }),
);

/** The serials of the rows that may hold the search term. Null with no term, or with too many. */
export async function searchShortlist(
  db: Db,
  { kinds: { table }, tests: { needle } }: Selection,
  most = SHORTLIST,
): Promise<number[] | null> {
  return needle ? findMatches({ table, most })(db, searchTerm(db, tellingPartOf(needle))) : null;
}

/** The same for the date range, which only the indexes by creation time can seek. */
export async function dateShortlist(db: Db, { kinds, tests }: Selection): Promise<number[] | null> {
  const range = dateRangeOf(tests);
  return range && findByCreation(kinds)(db, range);
}
