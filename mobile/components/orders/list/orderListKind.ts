import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';

import type { ListKind } from '@/components/shared/lists/listKind';

export const ORDER_LIST: ListKind = {
  name: 'orders',
  title: 'Orders',
  filterRoute: 'OrderFilters',
  icon: 'cube-outline',
  noneYet: 'No orders yet. Confirm an approved quotation to make one.',
  statusLabels: ORDER_STAGE_LABELS,
  datesLabel: 'Confirmation date',
  inProduction: true,
  sorts: [
    { value: 'newest', label: 'Newest', detail: 'The latest confirmation first' },
    { value: 'due', label: 'Promised date', detail: 'The earliest first' },
    { value: 'total', label: 'Total', detail: 'The largest first, in each currency' },
  ],
};
