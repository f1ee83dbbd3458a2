import type { ReactElement } from 'react';

import { RevisionComparison } from '@/components/quotations/compare/RevisionComparison';
import { QuotationLoader } from '@/components/quotations/detail/QuotationLoader';
import type { StackProps } from '@/navigation/routes';

export function CompareRoute({ route, navigation }: StackProps<'Compare'>): ReactElement {
  const { id, from, to } = route.params;
  return (
    <QuotationLoader id={id} title="Compare revisions">
      {(quotation) => (
        <RevisionComparison
          quotation={quotation}
          from={from}
          to={to}
          onChoose={(pair) => navigation.setParams(pair)}
        />
      )}
    </QuotationLoader>
  );
}
