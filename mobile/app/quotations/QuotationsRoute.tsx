import type { ReactElement } from 'react';

import { QuotationList } from '@/components/quotations/list/QuotationList';

export function QuotationsRoute(): ReactElement {
  return <QuotationList />;
}
