import { queryClient } from '@/config/queryClient';
import { fetchQuotationPage } from '@/services/api/quotations';
import { NO_CHOICES } from '@/store/filters';

import { cacheKeys } from './cacheKeys';
import { statusCountsQuery } from '@/hooks/quotations/quotationQueries';
import { figuresQuery } from '@/hooks/dashboard/useOverview';
import { pagesQuery } from './usePagedQuery';

/** Prefetches the dashboard and the quotations list. If a request fails, its screen shows the error. */
export function fetchFirstData(): Promise<unknown> {
  const list = pagesQuery({
    queryKey: cacheKeys.quotations.list(),
    fetchPage: (page) => fetchQuotationPage({}, page),
  });
  return Promise.all([
    queryClient.prefetchInfiniteQuery(list),
    queryClient.prefetchQuery(statusCountsQuery({})),
    queryClient.prefetchQuery(figuresQuery(NO_CHOICES)),
  ]);
}
