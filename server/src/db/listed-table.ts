import { createIndex, createTable, idOf, UNIQUE_TEXT, type Column, type Unmigrated } from './columns.ts';
import { createSearchIndex } from './search-index.ts';

/**
 * Creates a table that can be filtered, sorted and searched at any size. Each sort has an index that is split
 * by status and type, and another that is split by each owner too, so no filter has rows to skip.
 */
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
    for (const owner of [[], ...layout.owners.map((column) => [column])]) {
      await createIndex(db, table, [...owner, 'status', 'type', sortColumn, 'serial']);
    }
  }
  await createSearchIndex(db, table);
}
