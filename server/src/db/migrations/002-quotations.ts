import { sql } from 'kysely';
import { createIndex, createTable, ID, idOf, type Unmigrated } from './frozen/tables.ts';
import { createListedTable } from './frozen/listed-table.ts';
import { keepCounts, makeAppendOnly } from './frozen/triggers.ts';

export async function up(db: Unmigrated): Promise<void> {
  await createListedTable(db, 'quotations', {
    columns: {
      requestedDate: 'text',
      currentRevision: 'integer',
      rejectReason: 'text?',
      reviewerId: idOf('admins', 'text?'),
      resubmitted: 'integer',
      waitingSince: 'integer',
      queuePosition: 'integer',
      remindAt: 'integer?',
      orderId: 'text?',
    },
    owners: ['storeId'],
    sortColumns: ['createdAt', 'queuePosition', 'requestedDate', 'totalHundredths'],
  });
  await createIndex(db, 'quotations', ['remindAt'], { where: sql`"remindAt" is not null` });
  await keepCounts(db, 'quotations', 'quotationCounts', ['storeId', 'type', 'status']);

  await createTable(
    db,
    'revisions',
    {
      quotationId: idOf('quotations'),
      number: 'integer',
      id: 'text',
      authorId: 'text',
      authorName: 'text',
      authorRole: 'text',
      note: 'text',
      requestedDate: 'text',
      requirements: 'text',
      total: 'text',
      createdAt: 'integer',
    },
    ['quotationId', 'number'],
  );
  await makeAppendOnly(db, 'revisions');

  await createTable(
    db,
    'lineItems',
    {
      quotationId: idOf('quotations'),
      revision: 'integer',
      position: 'integer',
      key: 'text',
      description: 'text',
      quantity: 'integer',
      unitPrice: 'text',
      metal: 'text?',
      stoneType: 'text?',
      caratWeight: 'text?',
      lineTotal: 'text',
    },
    ['quotationId', 'revision', 'position'],
  );
  await makeAppendOnly(db, 'lineItems');

  await createTable(
    db,
    'approvedLines',
    {
      likeness: 'text',
      approvedAt: 'integer',
      quotationId: 'text',
      position: 'integer',
      revision: 'integer',
    },
    ['likeness', 'approvedAt', 'quotationId', 'position'],
  );

  await createTable(db, 'referenceCounters', { prefix: ID, last: 'integer' });
}
