import { instruction, productionUpdate, type OrderDetail } from '@rqa/domain/schemas/orders';
import { selectTimeline } from '../audit/audit-log.ts';
import { selectThreadsAbout } from '../chat/threads.ts';
import { readerOf, unreadCountIn } from '../chat/unread.ts';
import type { Caller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { jsonBoolean } from '../db/json.ts';
import type { Placeholders } from '../db/prepared.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { preparedSelects } from '../db/prepared-selects.ts';
import { selectDocuments, toDocument } from '../documents/read.ts';
import { latestOf, selectRevisions, toRevisions } from '../quotations/revisions.ts';
import { selectOrders } from './summaries.ts';

/** A unit sees an order only while the order is assigned to it. */
export function maySeeOrder(caller: Caller, order: Pick<OrderRow, 'storeId' | 'unitId'>): boolean {
  return caller.kind === 'admin' || caller.partyId === order[`${caller.kind}Id`];
}

interface OrderArgs {
  id: string;
  readerId: string | undefined;
  /** A unit that takes an order over does not read the notes of the one before. */
  readingUnitId: string | undefined;
}

const findOrder = preparedSelects((db, { id, readerId, readingUnitId }: Placeholders<OrderArgs>) => {
  const quotation = db
    .selectFrom('orders')
    .innerJoin('quotations', 'quotations.id', 'orders.quotationId')
    .where('orders.id', '=', id);
  const quotationId = db.selectFrom('orders').select('quotationId').where('id', '=', id).$asScalar();
  const updates = db
    .selectFrom('productionUpdates')
    .select(productionUpdate.omit({ rework: true }).keyof().options)
    .select((row) => jsonBoolean(db, row.ref('rework')).as('rework'));
  const ownKeys = db.selectFrom('partnerKeys').select('id');
  return {
    orders: selectOrders(db, readerId)
      .select(['cancelReason', quotation.select('quotations.ref').as('quotationRef')])
      .select(quotation.select('quotations.threadId').as('quotationThreadId'))
      .select(
        quotation
          .select(unreadCountIn('quotations.threadId', readerId).as('count'))
          .as('quotationUnreadCount'),
      )
      .$narrowType<{ quotationRef: string; quotationThreadId: string; quotationUnreadCount: number }>()
      .where('orders.id', '=', id),
    // What is to be made: the quotation's approved revision.
    ...selectRevisions(db, quotationId, quotation.select('currentRevision').$asScalar()),
    documents: selectDocuments(db, quotationId),
    shared: db.selectFrom('sharedDocuments').select('documentId').where('orderId', '=', id),
    instructions: db
      .selectFrom('instructions')
      .select(instruction.keyof().options)
      .where('orderId', '=', id)
      .orderBy('createdAt')
      .orderBy('id'),
    updates: (readingUnitId
      ? updates.where((row) =>
          row('authorRole', '<>', 'unit').or('authorId', 'in', ownKeys.where('partyId', '=', readingUnitId)),
        )
      : updates
    )
      .where('orderId', '=', id)
      .orderBy('createdAt')
      .orderBy('id'),
    timeline: selectTimeline(db, id),
    threads: selectThreadsAbout(db, id, readerId),
  };
});

/** Answers 404 for another store's or unit's order. */
export async function readOrder({ db, caller }: Call, id: string): Promise<OrderDetail> {
  const readingUnitId = caller.kind === 'unit' ? caller.partyId : undefined;
  const found = await findOrder(db, { id, readerId: readerOf(caller), readingUnitId });
  const { orders, instructions, updates, timeline, threads } = found;
  const [order] = orders;
  if (!order || !maySeeOrder(caller, order)) throw notFound('order');
  const { requirements, lines } = latestOf(toRevisions(found));
  return Object.assign(order, {
    requirements,
    lines,
    documents: found.documents.map(toDocument),
    sharedDocumentIds: found.shared.map(({ documentId }) => documentId),
    instructions,
    updates,
    timeline,
    threads,
  });
}
