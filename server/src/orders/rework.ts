import type { OrderDetail } from '@rqa/domain/schemas/orders';
import { postToThread } from '../chat/post-message.ts';
import type { Call } from '../core/context.ts';
import { write, type Writing } from '../core/write.ts';
import { changeOrder, lockOrder, type OrderEvent } from './moves.ts';
import { storeUpdate } from './updates.ts';

/** Rework is an update at 0%, so that whatever shows the latest update shows the fresh start. Stores get no notes. */
export async function restartCheck(tx: Writing, orderId: string, reason: string): Promise<OrderEvent> {
  await storeUpdate(tx, orderId, { stage: 'qc', percent: 0, note: reason, rework: true });
  return { action: 'order.rework', note: reason };
}

/** For an admin or the unit. It raises `updatedAt`, so an admin who is about to mark the order Ready hears of it. */
export function recordRework(
  call: Call,
  id: string,
  { updatedAt, reason }: { updatedAt?: number; reason: string },
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, updatedAt, 'rework');
    const event = await restartCheck(tx, id, reason);
    if (tx.caller.kind === 'admin' && locked.unitThreadId) {
      const body = `${locked.ref} needs rework. The reason is on the order.`;
      await postToThread(tx, locked.unitThreadId, { body });
    }
    const text = `${tx.caller.name} recorded rework on the order for ${locked.customerLabel}`;
    return changeOrder(tx, locked, {}, { ...event, alert: { category: 'production', text } });
  });
}
