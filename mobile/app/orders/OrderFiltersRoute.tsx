import type { ReactElement } from 'react';

import { FilterForm } from '@/components/lists/FilterForm';
import { ORDER_LIST } from '@/components/orders/orderListKind';

export function OrderFiltersRoute(): ReactElement {
  return <FilterForm kind={ORDER_LIST} />;
}
