import type { DispatchBody, OrderDetail } from '@rqa/domain/schemas/orders';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { refuseIf } from '../core/errors.ts';
import { write } from '../core/write.ts';
import { changeOrder, describeChanges, lockOrder } from './moves.ts';

const SHIPMENT_LABELS = { carrier: 'Carrier', trackingRef: 'Tracking reference' } as const;

export function dispatchOrder(call: Call<AdminCaller>, id: string, body: DispatchBody): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, body.updatedAt, 'dispatch');
    const shipment = { carrier: body.carrier, trackingRef: body.trackingRef || null };
    const note = Object.values(shipment).filter(Boolean).join(', ');
    const text = `The order for ${locked.customerLabel} was dispatched: ${note}`;
    return changeOrder(
      tx,
      locked,
      { ...shipment, status: 'dispatched' },
      { action: 'order.dispatch', note, alert: { category: 'dispatch', text } },
    );
  });
}

/** A tracking reference that is left out stays, and an empty one removes it. */
export function correctShipment(
  call: Call<AdminCaller>,
  id: string,
  body: DispatchBody,
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, body.updatedAt, 'shipment');
    const shipment = { carrier: body.carrier, trackingRef: (body.trackingRef ?? locked.trackingRef) || null };
    const note = describeChanges(SHIPMENT_LABELS, locked, shipment);
    if (!note) refuseIf('Change the carrier or the tracking reference');
    return changeOrder(tx, locked, shipment, { action: 'order.shipment', note });
  });
}
