import { idParams, pageOf } from '@rqa/domain/schemas/common';
import { progressBody } from '@rqa/domain/schemas/orders';
import {
  partnerOrder,
  partnerOrdersQuery,
  partnerOrderSummary,
  unitReworkBody,
} from '@rqa/domain/schemas/partner-orders';
import type { PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { PartyKind } from '../db/tables/people.ts';
import type { Router } from '../http/router.ts';
import { mapPage } from '../lists/paging.ts';
import { listOrders } from './list.ts';
import { partnerViewOf, readPartnerOrder } from './partner-view.ts';
import { reportProgress } from './progress.ts';
import { recordRework } from './rework.ts';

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
    handle: (call, { params }) => readPartnerOrder(call, params.id),
  });

  router.post('/partner/orders/:id/updates', {
    summary: 'Report progress in the current stage, or start the next',
    access: 'unit',
    params: idParams,
    body: progressBody,
    answer: partnerOrder,
    handle: async (call, { params, body }) =>
      partnerViewOf(call, await reportProgress(call, params.id, body)),
  });

  router.post('/partner/orders/:id/rework', {
    summary: 'Say that the goods failed their quality check, which starts again',
    access: 'unit',
    params: idParams,
    body: unitReworkBody,
    answer: partnerOrder,
    handle: async (call, { params, body }) => partnerViewOf(call, await recordRework(call, params.id, body)),
  });
}
