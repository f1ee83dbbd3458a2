import type { OrderSummary } from '@rqa/domain/schemas/orders';

import { useRecordList, type RecordList } from '@/hooks/lists/useRecordList';
import { fetchOrderPage } from '@/services/api/orders';

export function useOrderList(): RecordList<OrderSummary> {
  return useRecordList('orders', fetchOrderPage);
}
