import { sql, type RawBuilder } from 'kysely';
import {
  createIndex,
  createTable,
  idOf,
  indexName,
  UNIQUE_TEXT,
  type Column,
  type Unmigrated,
} from './columns.ts';
import { isPostgres, type Db } from './connection.ts';
import { createSearchIndex } from './search-index.ts';

/** `createdAt` comes last in each, so that a date range is tested without reading the row. */
function sortIndexColumns(owner: string | null, sortColumn: string): string[] {
  return [...new Set([...(owner ? [owner] : []), 'status', 'type', sortColumn, 'serial', 'createdAt'])];
}

export async function createSortIndex(
  db: Unmigrated,
  table: string,
  owner: string | null,
  sortColumn: string,
  carried: string[] = [],
): Promise<void> {
  // Searches mostly walk this one. PostgreSQL limits the size of an entry, so there it cannot hold the text.
  const text = !owner && sortColumn === 'createdAt' && !isPostgres(db) ? ['searchText'] : [];
  await createIndex(db, table, sortIndexColumns(owner, sortColumn), { carrying: [...carried, ...text] });
}

/** Creates a table that can be filtered, sorted and searched at any size. Each sort's index is split by status and type. */
export async function createListedTable(
  db: Unmigrated,
  table: string,
  layout: { columns: Record<string, Column>; owners: string[]; sortColumns: string[] },
): Promise<void> {
  await createTable(db, table, {
    serial: 'serial',
    id: UNIQUE_TEXT,
    ref: UNIQUE_TEXT,
    storeId: idOf('stores'),
    customerLabel: 'text',
    type: 'text',
    status: 'text',
    currency: 'text',
    total: 'text',
    totalHundredths: 'integer',
    threadId: 'text',
    createdAt: 'integer',
    updatedAt: 'integer',
    ...layout.columns,
    searchText: 'text',
  });
  for (const sortColumn of layout.sortColumns) {
    for (const owner of [null, ...layout.owners]) {
      await createSortIndex(db, table, owner, sortColumn);
    }
  }
  await createSearchIndex(db, table);
}

export async function dropSortIndex(
  db: Unmigrated,
  table: string,
  owner: string | null,
  sortColumn: string,
): Promise<void> {
  await db.schema.dropIndex(indexName(table, sortIndexColumns(owner, sortColumn))).execute();
}

/** The table, to be read through the index of these columns. SQLite keeps no statistics here, so it is told which. */
export function throughIndex(db: Db, table: string, columns: string[]): RawBuilder<unknown> {
  if (isPostgres(db)) return sql.table(table);
  return sql`${sql.table(table)} indexed by ${sql.id(indexName(table, columns))}`;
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
