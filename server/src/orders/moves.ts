import { orderMoveProblem, type OrderMove } from '@rqa/domain/order-flow';
import { orderSummary, type OrderDetail } from '@rqa/domain/schemas/orders';
import type { Updateable } from 'kysely';
import { z } from 'zod';
import { reportChange, type Change } from '../core/changes.ts';
import { refuseIf } from '../core/errors.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import type { Writing } from '../core/write.ts';
import type { Tables } from '../db/tables/index.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { refreshSearchText } from '../lists/search-text.ts';
import { notifyAdmins, type Notice } from '../notifications/notify.ts';
import { maySeeOrder, readOrder } from './detail.ts';

const sharedRow = z.compile(orderSummary.omit({ unreadCount: true }));

export interface OrderEvent extends Pick<Change, 'action' | 'note' | 'audited'> {
  /** What goes in every admin's inbox. */
  alert?: Pick<Notice, 'category' | 'text'>;
}

/** Holds an order for a move: 404 unless the caller may see it, 409 if stale, 422 if its status forbids it. */
export async function lockOrder(
  tx: Writing,
  id: string,
  updatedAt: number | undefined,
  move: OrderMove,
): Promise<OrderRow> {
  const locked = await lockRecord(tx, 'orders', id, {
    updatedAt,
    visible: (row) => maySeeOrder(tx.caller, row),
  });
  refuseIf(orderMoveProblem(locked.status, move));
  return locked;
}

/** Audits and announces what was just done to an order, and reads it as it now stands. The first event carries any change of status. */
export async function reportOrder(
  tx: Writing,
  before: { id: string; status: OrderRow['status'] | null },
  events: OrderEvent[],
): Promise<OrderDetail> {
  const order = await readOrder(tx, before.id);
  const row = sharedRow.parse(order);
  for (const [index, { alert, ...event }] of events.entries()) {
    const audited = await reportChange(tx, {
      ...event,
      subjectType: 'order',
      row,
      from: index === 0 ? before.status : row.status,
    });
    order.timeline.push(audited);
    if (alert) {
      const subject = { subjectType: 'order', subjectId: order.id, ref: order.ref } as const;
      await notifyAdmins(tx, { ...subject, ...alert });
    }
  }
  return order;
}

export async function changeOrder(
  tx: Writing,
  locked: OrderRow,
  changes: Updateable<Tables['orders']>,
  ...events: OrderEvent[]
): Promise<OrderDetail> {
  await saveRecord(tx, 'orders', locked, changes);
  if ('trackingRef' in changes) await refreshSearchText(tx.db, 'orders', locked.id);
  return reportOrder(tx, locked, events);
}

/** "Carrier: DTDC → Sequel", for each labelled field that differs. Empty if none does. */
export function describeChanges<Field extends string>(
  labels: Record<Field, string>,
  before: Record<NoInfer<Field>, string | null>,
  after: Record<NoInfer<Field>, string | null>,
  show = (value: string): string => value,
): string {
  const shown = (value: string | null): string => (value === null ? 'none' : show(value));
  return (Object.keys(labels) as Field[])
    .filter((field) => after[field] !== before[field])
    .map((field) => `${labels[field]}: ${shown(before[field])} → ${shown(after[field])}`)
    .join('; ');
}
