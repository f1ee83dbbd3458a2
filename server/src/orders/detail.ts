import type { OrderDetail } from '@rqa/domain/schemas/orders';
import { timelineOf } from '../audit/audit-log.ts';
import { threadsAbout } from '../chat/threads.ts';
import type { Caller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { reusable } from '../db/reusable.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { currentRevisionOf } from '../quotations/revisions.ts';
import { loadOrders, type LoadedOrder } from './summaries.ts';

/** A unit sees an order only while it holds it. */
export function maySeeOrder(caller: Caller, order: Pick<OrderRow, 'storeId' | 'unitId'>): boolean {
  return caller.kind === 'admin' || caller.partyId === order[`${caller.kind}Id`];
}

/** Answers 404 for another store's or unit's order. */
export async function readOrderRow(call: Call, id: string): Promise<LoadedOrder> {
  const [order] = await loadOrders(call, { id });
  if (!order || !maySeeOrder(call.caller, order)) throw notFound('order');
  return order;
}

const findQuotation = reusable((db, { id }: { id: string }) =>
  db.selectFrom('quotations').select(['id', 'ref', 'currentRevision']).where('id', '=', id),
);
const findInstructions = reusable((db, { id }: { id: string }) =>
  db.selectFrom('instructions').selectAll().where('orderId', '=', id).orderBy('createdAt').orderBy('id'),
);
const findUpdates = reusable((db, { id }: { id: string }) =>
  db.selectFrom('productionUpdates').selectAll().where('orderId', '=', id).orderBy('createdAt').orderBy('id'),
);

/** What is to be made: the quotation's approved revision, which never changes. */
async function goodsOf(
  context: Context,
  quotationId: string,
): Promise<Pick<OrderDetail, 'quotationRef' | 'requirements' | 'lines'>> {
  const [quotation] = (await findQuotation(context.db, { id: quotationId })).rows;
  if (!quotation) throw new Error('An order is stored without its quotation');
  const { requirements, lines } = await currentRevisionOf(context, quotation);
  return { quotationRef: quotation.ref, requirements, lines };
}

/** A unit that takes an order over does not read the notes of the one before. */
async function updatesFor({ db, caller }: Call, id: string): Promise<OrderDetail['updates']> {
  const { rows } = await findUpdates(db, { id });
  if (caller.kind !== 'unit') return rows;
  const ownKeys = await db
    .selectFrom('partnerKeys')
    .select('id')
    .where('partyId', '=', caller.partyId)
    .execute();
  return rows.filter(
    ({ authorRole, authorId }) => authorRole !== 'unit' || ownKeys.some((key) => key.id === authorId),
  );
}

export async function orderDetailOf(call: Call, order: LoadedOrder): Promise<OrderDetail> {
  const { db } = call;
  const { id } = order;
  return {
    ...order,
    ...(await goodsOf(call, order.quotationId)),
    instructions: (await findInstructions(db, { id })).rows,
    updates: await updatesFor(call, id),
    timeline: await timelineOf(call, id),
    threads: await threadsAbout(call, id),
  };
}

export async function readOrder(call: Call, id: string): Promise<OrderDetail> {
  return orderDetailOf(call, await readOrderRow(call, id));
}
