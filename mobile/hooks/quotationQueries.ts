import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { QueryFunction, QueryKey } from '@tanstack/react-query';

import { fetchQuotation } from '@/services/api/quotations';

import { cacheKeys } from './cacheKeys';

/** Shared by the detail screen and the list's prefetch. Reading a quotation never opens it. */
export function quotationDetailQuery(id: string): {
  queryKey: QueryKey;
  queryFn: QueryFunction<QuotationDetail>;
} {
  return { queryKey: cacheKeys.quotations.detail(id), queryFn: () => fetchQuotation(id) };
}
