import { showDate } from '@rqa/domain/calendar';
import { canTakeOrder, WITH_UNIT_STAGES } from '@rqa/domain/order-flow';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import { unit as unitShape, type Unit } from '@rqa/domain/schemas/directory';
import type { AssignBody, EligibleUnit, OrderDetail } from '@rqa/domain/schemas/orders';
import { sql } from 'kysely';
import { startThread } from '../chat/new-thread.ts';
import { postToThread } from '../chat/post-message.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { invalidFields, notFound } from '../core/errors.ts';
import { write, type Writing } from '../core/write.ts';
import { lockRows } from '../db/expressions.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { storedCount } from '../lists/record-counts.ts';
import { toUnit } from '../units/units.ts';
import { changeOrder, lockOrder, type OrderEvent } from './moves.ts';
import { lateAcceptance, storeInstruction } from './planning.ts';
import { restartCheck } from './rework.ts';
import { shareDocuments } from './sharing.ts';

/** The active units that can make this order, least loaded first. */
export async function eligibleUnitsFor({ db }: Call<AdminCaller>, orderId: string): Promise<EligibleUnit[]> {
  const order = await db.selectFrom('orders').select('type').where('id', '=', orderId).executeTakeFirst();
  if (!order) throw notFound('order');
  const units = await db
    .selectFrom('units')
    .select(unitShape.keyof().options)
    .select(storedCount('orderCounts', WITH_UNIT_STAGES, sql`"unitId" = "units"."id"`).as('openLoad'))
    .orderBy('code')
    .execute();
  return units
    .map((row) => Object.assign(toUnit(row), { openLoad: row.openLoad }))
    .filter((unit) => canTakeOrder(unit, order.type))
    .sort((first, second) => first.openLoad - second.openLoad);
}

/** Locks the unit, so that it cannot be deactivated before the commit. */
async function lockUnitFor({ db }: Writing, order: OrderRow, unitId: string): Promise<Unit> {
  const row = await db
    .selectFrom('units')
    .selectAll()
    .where('id', '=', unitId)
    .$call(lockRows(db, 'share'))
    .executeTakeFirst();
  if (!row) throw invalidFields({ unitId: 'No such unit' });
  const unit = toUnit(row);
  if (unit.id === order.unitId) throw invalidFields({ unitId: `${unit.name} already has this order` });
  if (!canTakeOrder(unit, order.type)) {
    const why = unit.active
      ? `does not take ${GOODS_LABELS[order.type].toLowerCase()} orders`
      : 'is deactivated';
    throw invalidFields({ unitId: `${unit.name} ${why}` });
  }
  return unit;
}

/** A unit that gets an order back carries on in its old thread. */
async function threadWithUnit(tx: Writing, { id, ref }: OrderRow, unitId: string): Promise<string> {
  const earlier = await tx.db
    .selectFrom('threads')
    .select('id')
    .where('subjectId', '=', id)
    .where('partyId', '=', unitId)
    .executeTakeFirst();
  return (
    earlier?.id ??
    startThread(tx, { subjectType: 'order', subjectId: id, ref, audience: 'unit', partyId: unitId })
  );
}

/** Gives the order its first unit, or moves it to another, where it keeps its stage. */
export function assignUnit(call: Call<AdminCaller>, id: string, body: AssignBody): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const { productionDue } = body;
    const locked = await lockOrder(tx, id, body.updatedAt, 'assign');
    const unit = await lockUnitFor(tx, locked, body.unitId);
    const further = lateAcceptance({ ...locked, productionDue }, body.acceptLate);
    if (body.instruction) further.push(await storeInstruction(tx, id, body.instruction));
    further.push(...(await shareDocuments(tx, locked, body.documentIds ?? [])));
    if (locked.status === 'qc')
      further.push(await restartCheck(tx, id, 'The order changed unit during its check'));

    const due = `production due ${showDate(productionDue)}`;
    let event: OrderEvent = { action: 'order.assign', note: `${unit.name}, ${due}` };
    if (locked.unitThreadId) {
      const before = await tx.db
        .selectFrom('units')
        .select('name')
        .where('id', '=', locked.unitId)
        .executeTakeFirstOrThrow();
      const audited = { from: locked.unitId, to: unit.id };
      event = { action: 'order.change_unit', audited, note: `${before.name} → ${unit.name}, ${due}` };
      await postToThread(tx, locked.unitThreadId, {
        body: `${locked.ref} has moved to another unit. Please stop work on it.`,
      });
    }
    const unitThreadId = await threadWithUnit(tx, locked, unit.id);
    await postToThread(tx, unitThreadId, { body: `${locked.ref} is assigned to you, ${due}.` });

    const status = locked.status === 'confirmed' ? 'assigned' : locked.status;
    return changeOrder(
      tx,
      locked,
      { status, unitId: unit.id, unitThreadId, productionDue },
      event,
      ...further,
    );
  });
}
