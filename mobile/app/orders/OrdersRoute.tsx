import type { ReactElement } from 'react';

import { OrderList } from '@/components/orders/list/OrderList';

export function OrdersRoute(): ReactElement {
  return <OrderList />;
}
