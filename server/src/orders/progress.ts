import {
  nextProductionStage,
  ORDER_STAGE_LABELS,
  type OrderStage,
  type ProductionStage,
} from '@rqa/domain/order-flow';
import type { LoadedVersion, ReasonBody } from '@rqa/domain/schemas/common';
import type { AdvanceBody, OrderDetail, ProgressBody } from '@rqa/domain/schemas/orders';
import { postToThread } from '../chat/post-message.ts';
import type { AdminCaller, PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { invalidFields } from '../core/errors.ts';
import { write } from '../core/write.ts';
import { changeOrder, lockOrder, reportOrder, type OrderEvent } from './moves.ts';
import { storeUpdate } from './updates.ts';

type AdminCall = Call<AdminCaller>;

function requireNextStage(status: OrderStage, stage: ProductionStage, field: string): void {
  if (stage === nextProductionStage(status)) return;
  const [from, to] = [ORDER_STAGE_LABELS[status], ORDER_STAGE_LABELS[stage]];
  throw invalidFields({
    [field]: `An order moves forward one stage at a time, so not from ${from} to ${to}`,
  });
}

/** An update within a stage leaves `updatedAt` alone, so that it never spoils an admin's edit. */
export function reportProgress(
  call: Call<PartnerCaller>,
  id: string,
  body: ProgressBody,
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const { stage, percent, note = '' } = body;
    const locked = await lockOrder(tx, id, undefined, 'report');
    if (stage !== locked.status) requireNextStage(locked.status, stage, 'stage');

    await storeUpdate(tx, id, { stage, percent, note, rework: false });

    const progress = `${ORDER_STAGE_LABELS[stage]}, ${percent}%`;
    const event: OrderEvent = {
      action: 'order.report',
      note: note ? `${progress}: ${note}` : progress,
      alert: {
        category: 'production',
        text: `${tx.caller.name} reported on the order for ${locked.customerLabel}: ${progress}`,
      },
    };
    return stage === locked.status
      ? reportOrder(tx, locked, [event])
      : changeOrder(tx, locked, { status: stage }, event);
  });
}

export function advanceOrder(
  call: AdminCall,
  id: string,
  { updatedAt, status }: AdvanceBody,
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, updatedAt, 'advance');
    requireNextStage(locked.status, status, 'status');
    const text = `${tx.caller.name} moved the order for ${locked.customerLabel} to ${ORDER_STAGE_LABELS[status]}`;
    return changeOrder(
      tx,
      locked,
      { status },
      { action: 'order.advance', alert: { category: 'production', text } },
    );
  });
}

export function completeOrder(call: AdminCall, id: string, body: LoadedVersion): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, body.updatedAt, 'complete');
    return changeOrder(tx, locked, { status: 'completed' }, { action: 'order.complete' });
  });
}

export function cancelOrder(
  call: AdminCall,
  id: string,
  { updatedAt, reason }: ReasonBody,
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const locked = await lockOrder(tx, id, updatedAt, 'cancel');
    if (locked.unitThreadId) {
      const body = `${locked.ref} is cancelled. Please stop work on it.`;
      await postToThread(tx, locked.unitThreadId, { body });
    }
    return changeOrder(
      tx,
      locked,
      { status: 'cancelled', cancelReason: reason },
      { action: 'order.cancel', note: reason },
    );
  });
}
