import { dateIn } from '@rqa/domain/calendar';
import { BEFORE_READY_STAGES, ORDER_STAGES, type OrderSort } from '@rqa/domain/order-flow';
import type { Page } from '@rqa/domain/schemas/common';
import type { OrderListQuery, OrderSummary } from '@rqa/domain/schemas/orders';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Call } from '../core/context.ts';
import { listRecords, sortedBy } from '../lists/record-list.ts';
import { loadOrders } from './summaries.ts';

const ORDERINGS = {
  newest: sortedBy('createdAt', 'integer', 'desc'),
  due: sortedBy('promisedDate', 'text', 'asc'),
  total: sortedBy('totalHundredths', 'integer', 'desc'),
} satisfies Record<OrderSort, unknown>;

/** With a status before ready, this makes an order overdue. */
export function pastProductionDue(today: string): Expression<SqlBool> {
  return sql`"productionDue" < ${today}`;
}

/** A store or unit gets only its own, whatever it asks for. */
export function listOrders(call: Call, query: OrderListQuery): Promise<Page<OrderSummary>> {
  const { caller } = call;
  const asked = query.status?.length ? query.status : ORDER_STAGES;
  const selection = query.overdue
    ? {
        statuses: asked.filter((status) => BEFORE_READY_STAGES.includes(status)),
        condition: pastProductionDue(dateIn(call.timeZone, call.now())),
      }
    : { statuses: asked };
  const owner = caller.kind === 'admin' ? {} : { [`${caller.kind}Id`]: caller.partyId };
  return listRecords(
    call,
    { ...query, ...selection, ...owner, table: 'orders' },
    ORDERINGS[query.sort],
    query,
    (serials) => loadOrders(call, { serials }),
  );
}
