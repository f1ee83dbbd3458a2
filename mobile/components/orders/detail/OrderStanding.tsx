import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

/** The order's reference and status, at the top of a sheet or form. */
export function OrderStanding({ order }: { order: OrderSummary }): ReactElement {
  const { ref, status, unitName, customerLabel } = order;
  return (
    <AppText tone="secondary" numberOfLines={3}>
      {[ref, ORDER_STAGE_LABELS[status], unitName, customerLabel].filter(Boolean).join(' · ')}
    </AppText>
  );
}
