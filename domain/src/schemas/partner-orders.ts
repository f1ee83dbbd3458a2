import { z } from 'zod';

import type { LineField } from '../line-fields.ts';
import { reasonBody } from './common.ts';
import { quoteDocument } from './files.ts';
import { orderDetail, orderListQuery, orderSummary, productionUpdate } from './orders.ts';
import { quoteLine } from './quotations.ts';

// Each side is shown only the fields that are named here, so a field added to an order stays private.

const FOR_BOTH = {
  id: true,
  ref: true,
  type: true,
  status: true,
  percent: true,
  createdAt: true,
  updatedAt: true,
} as const;

type HiddenFromUnits = 'unitPrice' | 'basis';

const storeRow = orderSummary
  .pick({
    ...FOR_BOTH,
    quotationId: true,
    customerLabel: true,
    currency: true,
    total: true,
    promisedDate: true,
    carrier: true,
    trackingRef: true,
    threadId: true,
  })
  .extend({ audience: z.literal('store') });

const unitRow = orderSummary
  .pick({ ...FOR_BOTH, productionDue: true, unitThreadId: true })
  .extend({ audience: z.literal('unit') });

export const partnerOrderSummary = z.discriminatedUnion('audience', [storeRow, unitRow]);
export type PartnerOrderSummary = z.infer<typeof partnerOrderSummary>;

export const partnerOrder = z.discriminatedUnion('audience', [
  storeRow.extend({
    ...orderDetail.pick({ quotationRef: true, requirements: true, lines: true, cancelReason: true }).shape,
    updates: z.array(productionUpdate.pick({ id: true, stage: true, percent: true, createdAt: true })),
  }),
  unitRow.extend({
    ...orderDetail.pick({ requirements: true, instructions: true, updates: true }).shape,
    documents: z.array(
      quoteDocument.pick({ id: true, kind: true, fileUrl: true, name: true, mime: true, sizeBytes: true }),
    ),
    lines: z.array(
      quoteLine
        .pick({
          key: true,
          description: true,
          quantity: true,
          metal: true,
          stoneType: true,
          caratWeight: true,
        } satisfies Record<'key' | Exclude<LineField, HiddenFromUnits>, true>)
        .extend({ grams: z.string().nullable() }),
    ),
  }),
]);
export type PartnerOrder = z.infer<typeof partnerOrder>;

export const unitReworkBody = reasonBody.pick({ reason: true });

/** No sort, since it would let a unit work out totals. */
export const partnerOrdersQuery = orderListQuery.pick({
  status: true,
  type: true,
  q: true,
  cursor: true,
  limit: true,
});
