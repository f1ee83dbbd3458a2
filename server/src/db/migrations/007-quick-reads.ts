import { createIndex, type Unmigrated } from '../columns.ts';
import { keepDueSpans } from '../due-spans.ts';
import { createSortIndex, dropSortIndex } from '../listed-table.ts';
import { createMessageIndex } from '../message-index.ts';

const SORTS = {
  quotations: { owners: ['storeId'], columns: ['queuePosition', 'requestedDate', 'totalHundredths'] },
  orders: { owners: ['storeId', 'unitId'], columns: ['promisedDate', 'totalHundredths'] },
};

/** Changes how records are found, and no record. */
export async function up(db: Unmigrated): Promise<void> {
  // With these, a list row's unread messages are counted without reading a thread or a message.
  await createIndex(db, 'threads', ['subjectId', 'id']);
  await createIndex(db, 'messages', ['threadId', 'seq', 'authorId']);
  await createMessageIndex(db);

  // A change of status moves the row in every sort index, so each one fewer makes decisions quicker.
  for (const [table, { owners, columns }] of Object.entries(SORTS)) {
    for (const column of columns) {
      for (const owner of [null, ...owners]) await dropSortIndex(db, table, owner, column);
      await createSortIndex(db, table, null, column, owners);
    }
  }
  await dropSortIndex(db, 'orders', null, 'createdAt');
  await createSortIndex(db, 'orders', null, 'createdAt', ['productionDue']);

  await createIndex(db, 'orderCounts', ['storeId', 'status']);
  await keepDueSpans(db, 'quotations', 'requestedDate');
  await keepDueSpans(db, 'orders', 'promisedDate');
}
