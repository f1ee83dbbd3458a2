import { idParams, pageOf } from '@rqa/domain/schemas/common';
import { progressBody } from '@rqa/domain/schemas/orders';
import { partnerOrder, partnerOrdersQuery, partnerOrderSummary } from '@rqa/domain/schemas/partner-orders';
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
    handle: async (call, { params }) => shownTo(call, await readOrder(call, params.id)),
  });

  router.post('/partner/orders/:id/updates', {
    summary: 'Report progress in the current stage, or start the next',
    access: 'unit',
    params: idParams,
    body: progressBody,
    answer: partnerOrder,
    handle: async (call, { params, body }) => shownTo(call, await reportProgress(call, params.id, body)),
  });
}
