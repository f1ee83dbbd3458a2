import type { ReactElement } from 'react';

import { QuotationList } from '@/components/quotations/QuotationList';

export function QuotationsRoute(): ReactElement {
  return <QuotationList />;
}
