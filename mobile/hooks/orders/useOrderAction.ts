import { orderMoveProblem, type OrderMove } from '@rqa/domain/order-flow';
import type { OrderDetail } from '@rqa/domain/schemas/orders';

import { useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';
import type { ActionLink } from '@/hooks/actions/useWrite';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import { postOrderAction, type OrderBodies } from '@/services/api/orders';

import { useOrderDetail } from './orderQueries';

const LABELS: Record<keyof OrderBodies, string> = {
  assign: 'Assignment',
  dates: 'Change of dates',
  instructions: 'Instruction',
  advance: 'Change of stage',
  rework: 'Rework',
  dispatch: 'Dispatch',
  shipment: 'Shipment correction',
  complete: 'Completion',
  cancel: 'Cancellation',
};

export function useOrderAction<Name extends keyof OrderBodies>(
  order: OrderDetail,
  name: Name,
  link: ActionLink,
): VersionedAction<OrderDetail, Omit<OrderBodies[Name], 'updatedAt'>> {
  const { refetch } = useOrderDetail(order.id);
  const move = (name === 'instructions' ? 'instruct' : name) as OrderMove;
  return useVersionedAction({
    ...link,
    subject: { type: 'order', id: order.id, name: order.ref },
    label: LABELS[name],
    latest: order,
    refetch: async () => (await refetch({ throwOnError: true })).data,
    ruleProblem: ({ status }) => orderMoveProblem(status, move),
    send: (body, key) => postOrderAction(order.id, name, body as OrderBodies[Name], key),
    onSaved: (saved: OrderDetail) => showSavedRecord('order', saved),
  });
}
