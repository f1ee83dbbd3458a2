import type { QuotationDetail, StatusCounts } from '@rqa/domain/schemas/quotations';
import {
  useQuery,
  type QueryFunction,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient, SEARCH_QUERY } from '@/config/queryClient';
import type { ListParams } from '@/services/api/paging';
import { fetchQuotation, fetchStatusCounts } from '@/services/api/quotations';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { typingPause } from '@/hooks/cache/typingPause';
import { useInView } from '@/hooks/device/useInView';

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
    async queryFn({ signal }) {
      if (params.q) await typingPause(signal);
      return fetchStatusCounts(params, signal);
    },
    ...(params.q && SEARCH_QUERY),
  };
}

/** Behind another screen they are not refetched; they catch up on return. */
export function useStatusCounts(params: ListParams): UseQueryResult<StatusCounts> {
  return useQuery({ ...statusCountsQuery(params), subscribed: useInView() });
}
