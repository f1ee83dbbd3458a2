import { invalidFields } from '../core/errors.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { selectDocuments } from '../documents/read.ts';
import type { OrderEvent } from './moves.ts';

/** Sets which of the quotation's documents the unit may open. A new unit inherits none from the one before. */
export async function shareDocuments(
  { db }: Writing,
  { id: orderId, quotationId }: OrderRow,
  documentIds: string[],
): Promise<OrderEvent[]> {
  await db.deleteFrom('sharedDocuments').where('orderId', '=', orderId).execute();
  const chosen = new Set(documentIds);
  if (chosen.size === 0) return [];

  const documents = (await selectDocuments(db, quotationId).execute()).filter(({ id }) => chosen.has(id));
  if (documents.length < chosen.size) {
    throw invalidFields({ documentIds: "Only the documents of this order's quotation can be shared" });
  }
  await insertRows(
    db,
    'sharedDocuments',
    documents.map(({ id }) => ({ orderId, documentId: id })),
  );
  return [{ action: 'order.share', note: documents.map(({ name }) => name).join(', ') }];
}
