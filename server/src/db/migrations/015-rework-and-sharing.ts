import { sql } from 'kysely';
import { createIndex, createTable, idOf, isPostgres, type Unmigrated } from './frozen/tables.ts';

export async function up(db: Unmigrated): Promise<void> {
  const integer = sql.raw(isPostgres(db) ? 'bigint' : 'integer');
  await sql`alter table "productionUpdates" add column "rework" ${integer} not null default 0`.execute(db);
  await createTable(db, 'sharedDocuments', { orderId: idOf('orders'), documentId: idOf('documents') }, [
    'orderId',
    'documentId',
  ]);
  await createIndex(db, 'documents', ['state', 'quotationId']);
}
