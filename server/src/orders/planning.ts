import { showDate } from '@rqa/domain/calendar';
import { breaksPromise } from '@rqa/domain/order-flow';
import type { DatesBody, InstructionBody, OrderDetail } from '@rqa/domain/schemas/orders';
import { postToThread } from '../chat/post-message.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { invalidFields, refuseIf } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { write, type Writing } from '../core/write.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { changeOrder, describeChanges, lockOrder, type OrderEvent } from './moves.ts';

type Dates = Pick<OrderRow, 'productionDue' | 'promisedDate'>;

const DATE_LABELS = { productionDue: 'Production due', promisedDate: 'Promised' } as const;

/** Refuses production that ends after the promised date, unless the admin accepts it. An acceptance is audited. */
export function lateAcceptance({ productionDue, promisedDate }: Dates, acceptLate = false): OrderEvent[] {
  if (!productionDue || !breaksPromise(productionDue, promisedDate)) return [];
  const conflict = `${showDate(productionDue)} is after the promised date, ${showDate(promisedDate)}`;
  if (!acceptLate)
    throw invalidFields({ productionDue: conflict, acceptLate: 'Confirm to go ahead with these dates' });
  return [{ action: 'order.accept_late', note: conflict }];
}

/** The unit hears only of the production date, and the store only of the promised one. */
async function tellOfDates(
  tx: Writing,
  before: OrderRow,
  { productionDue, promisedDate }: Dates,
): Promise<void> {
  const { ref, threadId, unitThreadId } = before;
  if (unitThreadId && productionDue && productionDue !== before.productionDue) {
    await postToThread(tx, unitThreadId, {
      body: `Production of ${ref} is now due ${showDate(productionDue)}.`,
    });
  }
  if (promisedDate !== before.promisedDate) {
    await postToThread(tx, threadId, { body: `${ref} is now promised for ${showDate(promisedDate)}.` });
  }
}

export function changeDates(call: Call<AdminCaller>, id: string, body: DatesBody): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, body.updatedAt, 'dates');
    const { productionDue = locked.productionDue, promisedDate = locked.promisedDate } = body;
    const dates = { productionDue, promisedDate };
    const note = describeChanges(DATE_LABELS, locked, dates, showDate);
    if (!note) refuseIf('Change at least one of the dates');
    const acceptance = lateAcceptance(dates, body.acceptLate);
    await tellOfDates(tx, locked, dates);
    return changeOrder(tx, locked, dates, { action: 'order.dates', note }, ...acceptance);
  });
}

export async function storeInstruction(
  { db, caller, now }: Writing,
  orderId: string,
  text: string,
): Promise<OrderEvent> {
  await db
    .insertInto('instructions')
    .values({ id: newId(), orderId, authorId: caller.id, authorName: caller.name, text, createdAt: now() })
    .execute();
  return { action: 'order.instruct', note: text };
}

export function addInstruction(
  call: Call<AdminCaller>,
  id: string,
  body: InstructionBody,
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, body.updatedAt, 'instruct');
    return changeOrder(tx, locked, {}, await storeInstruction(tx, id, body.text));
  });
}
