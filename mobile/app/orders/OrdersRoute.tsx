import type { ReactElement } from 'react';

import { OrderList } from '@/components/orders/OrderList';

export function OrdersRoute(): ReactElement {
  return <OrderList />;
}
