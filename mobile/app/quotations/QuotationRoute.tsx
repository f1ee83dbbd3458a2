import type { ReactElement } from 'react';

import { QuotationLoader } from '@/components/quotations/detail/QuotationLoader';
import { QuotationReview } from '@/components/quotations/detail/QuotationReview';
import type { StackProps } from '@/navigation/routes';

export function QuotationRoute({ route: { params } }: StackProps<'Quotation'>): ReactElement {
  return (
    <QuotationLoader key={params.id} id={params.id} title="Quotation">
      {(quotation) => <QuotationReview quotation={quotation} within={params.within} />}
    </QuotationLoader>
  );
}
