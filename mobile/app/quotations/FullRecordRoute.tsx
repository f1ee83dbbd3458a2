import type { ReactElement } from 'react';

import { QuotationLoader } from '@/components/quotations/detail/QuotationLoader';
import { FullRecord } from '@/components/quotations/record/FullRecord';
import type { StackProps } from '@/navigation/routes';

export function FullRecordRoute({ route: { params } }: StackProps<'FullRecord'>): ReactElement {
  return (
    <QuotationLoader key={params.id} id={params.id} title="Full record">
      {(quotation) => <FullRecord quotation={quotation} />}
    </QuotationLoader>
  );
}
