import type { ReactElement } from 'react';

import { FilterForm } from '@/components/shared/lists/FilterForm';
import { ORDER_LIST } from '@/components/orders/list/orderListKind';

export function OrderFiltersRoute(): ReactElement {
  return <FilterForm kind={ORDER_LIST} />;
}
