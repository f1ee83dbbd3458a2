import { dateIn } from '@rqa/domain/calendar';
import { BEFORE_READY_STAGES, ORDER_STAGES, type OrderSort } from '@rqa/domain/order-flow';
import type { Page } from '@rqa/domain/schemas/common';
import type { OrderListQuery, OrderSummary } from '@rqa/domain/schemas/orders';
import type { Call } from '../core/context.ts';
import type { RawJson } from '../core/raw-json.ts';
import { allSerials } from '../lists/all-serials.ts';
import { recordList, sortedBy } from '../lists/record-list.ts';
import type { SelectionRequest } from '../lists/selection.ts';
import { selectOrders } from './summaries.ts';

const ORDERINGS = {
  newest: sortedBy({ createdAt: 'integer' }, 'desc'),
  due: sortedBy({ promisedDate: 'text' }, 'asc'),
  total: sortedBy({ currency: 'text', totalHundredths: 'integer' }, 'desc'),
} satisfies Record<OrderSort, unknown>;

const findPage = recordList('orders', selectOrders);

/** A store or unit gets only its own, whatever it asks for. */
function requestFor(call: Call, query: Omit<OrderListQuery, 'limit'>): SelectionRequest {
  const { caller } = call;
  const asked = query.status?.length ? query.status : ORDER_STAGES;
  const statuses = query.overdue ? asked.filter((status) => BEFORE_READY_STAGES.includes(status)) : asked;
  const filters = {
    unitId: query.unitId,
    dueBefore: query.overdue ? dateIn(call.timeZone, call.now()) : undefined,
    ...(caller.kind !== 'admin' && { [`${caller.kind}Id`]: caller.partyId }),
  };
  return { ...query, statuses, filters };
}

export function listOrders(call: Call, query: OrderListQuery): Promise<RawJson<Page<OrderSummary>>> {
  return findPage(call, requestFor(call, query), ORDERINGS[query.sort], query);
}

export function allOrders(call: Call, query: Omit<OrderListQuery, 'limit'>): Promise<number[]> {
  return allSerials(call, 'orders', requestFor(call, query), ORDERINGS[query.sort]);
}
