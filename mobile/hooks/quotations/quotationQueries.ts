import type { QuotationDetail, StatusCounts } from '@rqa/domain/schemas/quotations';
import {
  keepPreviousData,
  useQuery,
  type QueryFunction,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { queryClient, SEARCH_QUERY } from '@/config/queryClient';
import type { ListParams } from '@/services/api/paging';
import { fetchQuotation, fetchStatusCounts } from '@/services/api/quotations';

import { cacheKeys } from '@/hooks/cache/cacheKeys';

/** Shared by the detail screen and the list's prefetch. Reading a quotation never opens it. */
export function quotationDetailQuery(id: string): {
  queryKey: QueryKey;
  queryFn: QueryFunction<QuotationDetail>;
} {
  return { queryKey: cacheKeys.quotations.detail(id), queryFn: () => fetchQuotation(id) };
}

export function prefetchQuotation(id: string): void {
  void queryClient.prefetchQuery(quotationDetailQuery(id));
}

export function statusCountsQuery(params: ListParams): UseQueryOptions<StatusCounts> {
  return {
    queryKey: cacheKeys.quotations.counts(params),
    queryFn: ({ signal }) => fetchStatusCounts(params, signal),
    ...(params.q && SEARCH_QUERY),
  };
}

export function useStatusCounts(params: ListParams): StatusCounts | undefined {
  return useQuery({ ...statusCountsQuery(params), placeholderData: keepPreviousData }).data;
}
