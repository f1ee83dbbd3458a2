import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/shared/records/RecordLoader';
import { useQuotation } from '@/hooks/quotations/useQuotationReview';

interface QuotationLoaderProps {
  id: string;
  /** The screen's title while there is nothing else to show. */
  title: string;
  children: (quotation: QuotationDetail) => ReactElement;
}

export function QuotationLoader({ id, ...loader }: QuotationLoaderProps): ReactElement {
  return <RecordLoader id={id} query={useQuotation(id)} {...loader} />;
}
