import { gramsOf, isShownToUnit } from '@rqa/domain/basis';
import { idParams, pageOf } from '@rqa/domain/schemas/common';
import { progressBody, type OrderDetail } from '@rqa/domain/schemas/orders';
import { partnerOrder, partnerOrdersQuery, partnerOrderSummary } from '@rqa/domain/schemas/partner-orders';
import type { z } from 'zod';
import type { PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { PartyKind } from '../db/tables/people.ts';
import type { Router } from '../http/router.ts';
import { mapPage } from '../lists/paging.ts';
import { readOrder } from './detail.ts';
import { listOrders } from './list.ts';
import { reportProgress } from './progress.ts';

/** The answer's schema chooses by `audience` which fields this side gets. */
function shownTo<Order>({ caller }: Call<PartnerCaller>, order: Order): Order & { audience: PartyKind } {
  return { ...order, audience: caller.kind };
}

/** A unit gets the weights to work to, and never a price. */
function detailShownTo(call: Call<PartnerCaller>, order: OrderDetail): z.input<typeof partnerOrder> {
  if (call.caller.kind === 'store') return { ...order, audience: 'store' };
  const goods = order.lines.filter(isShownToUnit);
  return { ...order, audience: 'unit', lines: goods.map((line) => ({ ...line, grams: gramsOf(line) })) };
}

export function partnerOrderRoutes(router: Router): void {
  router.get('/partner/orders', {
    summary: "List the store's own orders, or those that the unit holds",
    access: 'partner',
    query: partnerOrdersQuery,
    answer: pageOf(partnerOrderSummary),
    handle: async (call, { query }) =>
      mapPage((await listOrders(call, { ...query, sort: 'newest' })).read(), (order) => shownTo(call, order)),
  });

  router.get('/partner/orders/:id', {
    summary: 'Read an order as its store or its unit sees it',
    access: 'partner',
    params: idParams,
    answer: partnerOrder,
    handle: async (call, { params }) => detailShownTo(call, await readOrder(call, params.id)),
  });

  router.post('/partner/orders/:id/updates', {
    summary: 'Report progress in the current stage, or start the next',
    access: 'unit',
    params: idParams,
    body: progressBody,
    answer: partnerOrder,
    handle: async (call, { params, body }) =>
      detailShownTo(call, await reportProgress(call, params.id, body)),
  });
}
