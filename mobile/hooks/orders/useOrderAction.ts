import { orderMoveProblem, type OrderMove } from '@rqa/domain/order-flow';
import type { OrderDetail } from '@rqa/domain/schemas/orders';

import { postOrderAction, type OrderBodies } from '@/services/api/orders';

import { useOrderDetail } from './orderQueries';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import type { FormLink } from '@/hooks/actions/useDraftForm';
import { useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';

export function useOrderAction<Name extends keyof OrderBodies>(
  order: OrderDetail,
  name: Name,
  form: FormLink = {},
): VersionedAction<OrderDetail, Omit<OrderBodies[Name], 'updatedAt'>, OrderDetail> {
  const { refetch } = useOrderDetail(order.id);
  const move = (name === 'instructions' ? 'instruct' : name) as OrderMove;
  return useVersionedAction({
    latest: order,
    refetch: async () => (await refetch()).data,
    ruleProblem: ({ status }) => orderMoveProblem(status, move),
    send: (body, key) => postOrderAction(order.id, name, body as OrderBodies[Name], key),
    onSaved(saved) {
      form.discard?.();
      showSavedRecord('order', saved);
    },
    placeRefusal: form.placeRefusal,
  });
}
