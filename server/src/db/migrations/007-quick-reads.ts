import { createIndex, type Unmigrated } from './frozen/tables.ts';
import { keepDueSpans } from './frozen/due-spans.ts';
import { createSortIndex, dropSortIndex } from './frozen/listed-table.ts';
import { createMessageIndex } from './frozen/search-indexes.ts';

/** Changes how records are found, and no record. */
export async function up(db: Unmigrated): Promise<void> {
  // With these, a list row's unread messages are counted without reading a thread or a message.
  await createIndex(db, 'threads', ['subjectId', 'id']);
  await createIndex(db, 'messages', ['threadId', 'seq', 'authorId']);
  await createMessageIndex(db);

  // With this, the overdue are found without reading the orders that are not.
  await dropSortIndex(db, 'orders', null, 'createdAt');
  await createSortIndex(db, 'orders', null, 'createdAt', ['productionDue']);

  await createIndex(db, 'orderCounts', ['storeId', 'status']);
  await keepDueSpans(db, 'quotations', 'requestedDate');
  await keepDueSpans(db, 'orders', 'promisedDate');
}
