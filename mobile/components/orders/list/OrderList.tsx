import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/shared/lists/RecordListScreen';
import { useToday } from '@/hooks/device/useClock';
import { useOrderList } from '@/hooks/orders/useOrderList';

import { ORDER_LIST } from './orderListKind';
import { OrderRow } from './OrderRow';

export function OrderList(): ReactElement {
  const list = useOrderList();
  const today = useToday();
  return (
    <RecordListScreen
      kind={ORDER_LIST}
      list={list}
      renderRow={(order) => <OrderRow order={order} today={today} />}
    />
  );
}
