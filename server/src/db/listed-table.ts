import { sql, type RawBuilder } from 'kysely';
import { isPostgres, type Db } from './connection.ts';

/** `createdAt` comes last in each, so that a date range is tested without reading the row. */
function sortIndexColumns(owner: string | null, sortColumn: string): string[] {
  return [...new Set([...(owner ? [owner] : []), 'status', 'type', sortColumn, 'serial', 'createdAt'])];
}

/** The table, to be read through the index of these columns. SQLite keeps no statistics here, so it is told which. */
export function throughIndex(db: Db, table: string, columns: string[]): RawBuilder<unknown> {
  if (isPostgres(db)) return sql.table(table);
  const name = [table, ...columns.map((column) => column.slice(0, 7))].join('_');
  return sql`${sql.table(table)} indexed by ${sql.id(name)}`;
}

export function throughSortIndex(
  db: Db,
  table: string,
  owner: string | null,
  sortColumn: string,
): RawBuilder<unknown> {
  return throughIndex(db, table, sortIndexColumns(owner, sortColumn));
}

/** The table, to be read by serial. */
export function throughSerials(db: Db, table: string): RawBuilder<unknown> {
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
