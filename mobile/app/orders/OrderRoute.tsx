import type { ReactElement } from 'react';

import { OrderTracking } from '@/components/orders/detail/OrderTracking';
import { RecordLoader } from '@/components/shared/records/RecordLoader';
import { useOrderDetail } from '@/hooks/orders/orderQueries';
import type { StackProps } from '@/navigation/routes';

export function OrderRoute({ route: { params } }: StackProps<'Order'>): ReactElement {
  return (
    <RecordLoader id={params.id} query={useOrderDetail(params.id)} title="Order details">
      {(order) => <OrderTracking key={order.id} order={order} />}
    </RecordLoader>
  );
}
