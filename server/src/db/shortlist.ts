import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './connection.ts';
import { prepared, type Bindable, type Placeholders } from './prepared.ts';
import { holdsText } from './search-index.ts';

// A rare search term or a narrow date range would make a walk in the page's order long. So their own index is
// asked first, and if it names few enough rows, only those are read.

/** A term in this many of the first rows, and of the last, is too common to be worth asking the index. */
const COMMON = { hits: 3, among: 150 };

interface Candidates {
  /** Selects one number for each row, as `key`. */
  keys: RawBuilder<unknown>;
  most: number;
  /** A cheaper sign that there are too many. */
  unless: RawBuilder<SqlBool>;
}

/** A prepared query for the keys of the candidates, which answers null if there are too many. */
export function shortlist<Args extends object>(
  build: (db: Db, args: Placeholders<Args>) => Candidates,
): (db: Db, args: Args) => Promise<number[] | null> {
  const query = prepared((db, args: Placeholders<Args>) => {
    const { keys, most, unless } = build(db, args);
    // As one string, which is far cheaper to hand over than a row for each.
    return sql<{ keys: string | null }>`select case when not (${unless}) then (
      select case when count(*) <= ${sql.lit(most)} then coalesce(string_agg(cast("key" as text), ','), '') end
      from (${keys} limit ${sql.lit(most + 1)}) as "found"
    ) end as "keys"`;
  });
  return async (db, args) => {
    const keys = (await query(db, args)).rows[0]?.keys ?? null;
    return keys === null ? null : (JSON.parse(`[${keys}]`) as number[]);
  };
}

/** `rows` is a `from … where` whose rows an index gives in the order of `column`. */
export function isCommonIn(
  db: Db,
  rows: RawBuilder<unknown>,
  column: string,
  needle: Bindable<string>,
): RawBuilder<SqlBool> {
  const atOneEnd = (direction: 'asc' | 'desc'): RawBuilder<SqlBool> => sql`(
    select count(*) from (
      select 1 from (
        select "searchText" ${rows} order by ${sql.ref(column)} ${sql.raw(direction)} limit ${sql.lit(COMMON.among)}
      ) as "sample" where ${holdsText(db, 'searchText', needle)} limit ${sql.lit(COMMON.hits)}
    ) as "hits") = ${sql.lit(COMMON.hits)}`;
  return sql`${atOneEnd('asc')} and ${atOneEnd('desc')}`;
}
