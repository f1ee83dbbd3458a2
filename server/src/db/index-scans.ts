import { sql, type RawBuilder } from 'kysely';
import { isPostgres, type Db } from './connection.ts';

/**
 * Names a table in a `from`, with a hint to use its index on these columns. SQLite needs the hint because it keeps
 * no statistics here. The migrations name an index after its table and the first seven letters of each column.
 */
export function withIndex(db: Db, table: string, columns: string[]): RawBuilder<unknown> {
  if (isPostgres(db)) return sql.table(table);
  const name = [table, ...columns.map((column) => column.slice(0, 7))].join('_');
  return sql`${sql.table(table)} indexed by ${sql.id(name)}`;
}

/** Names a table in a `from`, with a hint to use only its primary key. */
export function withPrimaryKey(db: Db, table: string): RawBuilder<unknown> {
  return isPostgres(db) ? sql.table(table) : sql`${sql.table(table)} not indexed`;
}

/** Merges selects that can each be read in `order`, reading no more of any than the first `limit` rows need. */
export function mergeInOrder<Row>(
  db: Db,
  selects: RawBuilder<unknown>[],
  order: RawBuilder<unknown>,
  limit: number,
): RawBuilder<Row> {
  const ending = sql`order by ${order} limit ${sql.lit(limit)}`;
  // PostgreSQL merges only parts that are ordered themselves; SQLite only those that are not.
  const parts = isPostgres(db) ? selects.map((select) => sql`(${select} ${ending})`) : selects;
  return sql`${sql.join(parts, sql` union all `)} ${isPostgres(db) && parts.length === 1 ? sql`` : ending}`;
}

/** Runs a select of whole numbers named `key`, and returns the first `limit` of them. */
export async function firstKeys(db: Db, select: RawBuilder<unknown>, limit: number): Promise<number[]> {
  // One string is far cheaper for the driver to hand over than a row for each key.
  const { rows } = await sql<{ keys: string | null }>`select string_agg(cast("key" as text), ',') as "keys"
    from (${select} limit ${sql.lit(limit)}) as "found"`.execute(db);
  return JSON.parse(`[${rows[0]?.keys ?? ''}]`) as number[];
}
