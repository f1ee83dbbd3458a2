import { QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import { WORDING } from '@rqa/domain/wording';

import type { ListKind } from '@/components/shared/lists/listKind';

export const QUOTATION_LIST: ListKind = {
  name: 'quotations',
  title: 'Quotations',
  filterRoute: 'QuotationFilters',
  icon: 'document-text-outline',
  noneYet: WORDING.noQuotations,
  statusLabels: QUOTE_STATUS_LABELS,
  datesLabel: 'Submission date',
  sorts: [
    { value: 'newest', label: 'Newest', detail: 'The latest submission first' },
    { value: 'waiting', label: 'Longest waiting', detail: 'Undecided ones first' },
    { value: 'due', label: 'Due date', detail: 'The earliest first' },
    { value: 'total', label: 'Total', detail: 'The largest first, in each currency' },
  ],
};
