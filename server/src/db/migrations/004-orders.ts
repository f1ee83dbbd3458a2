import { createIndex, createTable, ID, idOf, type Unmigrated } from './frozen/tables.ts';
import { createListedTable } from './frozen/listed-table.ts';
import { keepCounts, makeAppendOnly } from './frozen/triggers.ts';

export async function up(db: Unmigrated): Promise<void> {
  await createTable(db, 'documents', {
    id: ID,
    quotationId: idOf('quotations'),
    kind: 'text',
    fileId: idOf('files'),
    state: 'text',
    rejectReason: 'text?',
    uploadedAt: 'integer',
    updatedAt: 'integer',
  });
  await createIndex(db, 'documents', ['quotationId']);
  await createIndex(db, 'documents', ['fileId']);

  await createListedTable(db, 'orders', {
    columns: {
      quotationId: { type: 'text', unique: true, references: 'quotations.id' },
      unitId: idOf('units', 'text?'),
      unitThreadId: 'text?',
      promisedDate: 'text',
      productionDue: 'text?',
      carrier: 'text?',
      trackingRef: 'text?',
      cancelReason: 'text?',
      confirmedBy: idOf('admins'),
    },
    owners: ['storeId', 'unitId'],
    sortColumns: ['createdAt', 'promisedDate', 'totalHundredths'],
  });
  await createIndex(db, 'orders', ['status', 'productionDue'], { carrying: ['storeId', 'unitId', 'serial'] });
  await keepCounts(db, 'orders', 'orderCounts', ['status', 'unitId', 'storeId']);

  const authored = {
    id: ID,
    orderId: idOf('orders'),
    authorId: 'text',
    authorName: 'text',
    createdAt: 'integer',
  } as const;
  await createTable(db, 'instructions', { ...authored, text: 'text' });
  await createTable(db, 'productionUpdates', {
    ...authored,
    authorRole: 'text',
    stage: 'text',
    percent: 'integer',
    note: 'text',
  });
  for (const table of ['instructions', 'productionUpdates']) {
    await createIndex(db, table, ['orderId']);
    await makeAppendOnly(db, table);
  }
}
