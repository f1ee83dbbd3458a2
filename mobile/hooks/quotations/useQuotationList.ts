import type { QuotationSummary } from '@rqa/domain/schemas/quotations';

import { useRecordList, type RecordList } from '@/hooks/lists/useRecordList';
import { fetchQuotationPage } from '@/services/api/quotations';

export function useQuotationList(): RecordList<QuotationSummary> {
  return useRecordList('quotations', fetchQuotationPage);
}
