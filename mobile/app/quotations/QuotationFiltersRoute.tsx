import type { ReactElement } from 'react';

import { FilterForm } from '@/components/shared/lists/FilterForm';
import { QUOTATION_LIST } from '@/components/quotations/list/quotationListKind';

export function QuotationFiltersRoute(): ReactElement {
  return <FilterForm kind={QUOTATION_LIST} />;
}
