import type { ReactElement } from 'react';

import { QuotationLoader } from '@/components/quotations/detail/QuotationLoader';
import { RevisionEditor } from '@/components/quotations/revise/RevisionEditor';
import type { StackProps } from '@/navigation/routes';

export function ReviseRoute({ route: { params } }: StackProps<'Revise'>): ReactElement {
  return (
    <QuotationLoader key={params.id} id={params.id} title="Revise quotation">
      {(quotation) => <RevisionEditor quotation={quotation} />}
    </QuotationLoader>
  );
}
