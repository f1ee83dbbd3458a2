import { createSearchIndex } from './search-indexes.ts';
import {
  createIndex,
  createTable,
  idOf,
  indexName,
  isPostgres,
  UNIQUE_TEXT,
  type Column,
  type Unmigrated,
} from './tables.ts';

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
  // Most searches scan this index, so it covers the text, except on PostgreSQL, which limits an entry's size.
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
