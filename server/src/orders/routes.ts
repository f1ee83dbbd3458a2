import { idParams, loadedVersion, pageOf, reasonBody } from '@rqa/domain/schemas/common';
import {
  advanceBody,
  assignBody,
  confirmOrderBody,
  datesBody,
  dispatchBody,
  eligibleUnit,
  instructionBody,
  orderDetail,
  orderListQuery,
  orderSummary,
  type OrderDetail,
} from '@rqa/domain/schemas/orders';
import type { z } from 'zod';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { Router } from '../http/router.ts';
import { assignUnit, eligibleUnitsFor } from './assignment.ts';
import { confirmOrder } from './confirm.ts';
import { readOrder } from './detail.ts';
import { listOrders } from './list.ts';
import { addInstruction, changeDates } from './planning.ts';
import { advanceOrder, cancelOrder, completeOrder } from './progress.ts';
import { recordRework } from './rework.ts';
import { correctShipment, dispatchOrder } from './shipment.ts';

export function orderRoutes(router: Router): void {
  router.get('/orders', {
    summary: 'List, filter, sort and search orders',
    access: 'admin',
    query: orderListQuery,
    answer: pageOf(orderSummary),
    handle: (call, { query }) => listOrders(call, query),
  });

  router.get('/orders/:id/eligible-units', {
    summary: 'List the active units that can make this order, least loaded first',
    access: 'admin',
    params: idParams,
    answer: pageOf(eligibleUnit),
    handle: async (call, { params }) => ({
      items: await eligibleUnitsFor(call, params.id),
      nextCursor: null,
    }),
  });

  const oneOrder = { access: 'admin', params: idParams, answer: orderDetail } as const;

  router.get('/orders/:id', {
    ...oneOrder,
    summary: 'Read an order',
    handle: (call, { params }) => readOrder(call, params.id),
  });

  const action = <Body>(
    url: string,
    summary: string,
    schema: z.ZodType<Body>,
    useCase: (call: Call<AdminCaller>, id: string, body: Body) => Promise<OrderDetail>,
  ): void =>
    router.post(url, {
      ...oneOrder,
      summary,
      body: schema,
      handle: (call, { params, body }) => useCase(call, params.id, body),
    });

  action(
    '/quotations/:id/confirm-order',
    'Make an approved quotation an order',
    confirmOrderBody,
    confirmOrder,
  );
  action('/orders/:id/assign', 'Assign a unit, or change it', assignBody, assignUnit);
  action('/orders/:id/dates', 'Change the production or promised date', datesBody, changeDates);
  action('/orders/:id/instructions', 'Add an instruction for the unit', instructionBody, addInstruction);
  action('/orders/:id/advance', 'Move production on by one stage', advanceBody, advanceOrder);
  action('/orders/:id/rework', 'Start the quality check again', reasonBody, recordRework);
  action('/orders/:id/dispatch', 'Mark a ready order dispatched', dispatchBody, dispatchOrder);
  action('/orders/:id/shipment', 'Correct the carrier or tracking reference', dispatchBody, correctShipment);
  action('/orders/:id/complete', 'Mark a dispatched order completed', loadedVersion, completeOrder);
  action('/orders/:id/cancel', 'Cancel an order that is not yet dispatched', reasonBody, cancelOrder);
}
