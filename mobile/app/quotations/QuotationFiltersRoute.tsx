import type { ReactElement } from 'react';

import { FilterForm } from '@/components/lists/FilterForm';
import { QUOTATION_LIST } from '@/components/quotations/quotationListKind';

export function QuotationFiltersRoute(): ReactElement {
  return <FilterForm kind={QUOTATION_LIST} />;
}
