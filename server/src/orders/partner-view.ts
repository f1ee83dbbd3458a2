import type { OrderDetail, ProductionUpdate } from '@rqa/domain/schemas/orders';
import type { PartnerOrder } from '@rqa/domain/schemas/partner-orders';
import { linesForUnit } from '@rqa/domain/unit-view';
import type { Call } from '../core/context.ts';
import { readOrder } from './detail.ts';

/** Leaves out the percentages of a quality check that has since started again. */
function standingUpdates(updates: ProductionUpdate[]): ProductionUpdate[] {
  const restart = updates.findLastIndex(({ rework }) => rework);
  return updates.filter(({ stage }, index) => stage !== 'qc' || index >= restart);
}

/** The answer's schema then keeps only the fields that this `audience` gets. */
export function partnerViewOf({ caller }: Call, order: OrderDetail): PartnerOrder {
  if (caller.kind === 'store')
    return { ...order, audience: 'store', updates: standingUpdates(order.updates) };
  return {
    ...order,
    audience: 'unit',
    lines: linesForUnit(order.lines),
    documents: order.documents.filter(({ id }) => order.sharedDocumentIds.includes(id)),
  };
}

export async function readPartnerOrder(call: Call, id: string): Promise<PartnerOrder> {
  return partnerViewOf(call, await readOrder(call, id));
}
