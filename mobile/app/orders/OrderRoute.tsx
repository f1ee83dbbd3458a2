import type { ReactElement } from 'react';

import { OrderTracking } from '@/components/order/OrderTracking';
import { RecordLoader } from '@/components/records/RecordLoader';
import { useOrderDetail } from '@/hooks/orderQueries';
import type { StackProps } from '@/navigation/routes';

export function OrderRoute({ route: { params } }: StackProps<'Order'>): ReactElement {
  return (
    <RecordLoader query={useOrderDetail(params.id)} title="Order details">
      {(order) => <OrderTracking key={order.id} order={order} />}
    </RecordLoader>
  );
}
