import type { ReactElement } from 'react';

import { DocumentValidation } from '@/components/quotations/documents/DocumentValidation';
import { QuotationLoader } from '@/components/quotations/detail/QuotationLoader';
import type { StackProps } from '@/navigation/routes';

export function DocumentsRoute({ route: { params }, navigation }: StackProps<'Documents'>): ReactElement {
  return (
    <QuotationLoader key={params.id} id={params.id} title="Document validation">
      {(quotation) => (
        <DocumentValidation
          quotation={quotation}
          onConfirmed={(id) => navigation.replace('AssignUnit', { id })}
        />
      )}
    </QuotationLoader>
  );
}
