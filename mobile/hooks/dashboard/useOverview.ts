import { UNDECIDED_STATUSES } from '@rqa/domain/quotation-flow';
import type { Dashboard } from '@rqa/domain/schemas/overview';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { queryClient } from '@/config/queryClient';
import { fetchFigures } from '@/services/api/dashboard';
import { fetchQuotationPage } from '@/services/api/quotations';
import { NO_CHOICES, toListParams, type ListChoices } from '@/store/filters';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useToday } from '@/hooks/device/useClock';
import { useInView } from '@/hooks/device/useInView';

export function figuresQuery(choices: ListChoices): UseQueryOptions<Dashboard> {
  const params = toListParams(choices);
  return {
    queryKey: cacheKeys.dashboard.figures(params),
    queryFn: ({ signal }) => fetchFigures(params, signal),
  };
}

/** Behind another screen it neither refetches nor re-renders; it catches up on return. */
export function useFigures(choices: ListChoices): UseQueryResult<Dashboard> {
  const today = useToday();
  const countedOn = useRef(today);
  // Orders fall overdue at midnight, and no event says so.
  useEffect(() => {
    if (countedOn.current !== today) refreshQueries(cacheKeys.dashboard.all);
    countedOn.current = today;
  }, [today]);

  return useQuery({
    ...figuresQuery(choices),
    placeholderData: keepPreviousData,
    subscribed: useInView(),
  });
}

interface QueueHead {
  quotation: QuotationSummary | null;
  /** The same, but from the server if anything has changed since it was loaded. */
  latest(): Promise<QuotationSummary | null>;
}

/** The quotation that has waited longest for a decision. */
export function useQueueHead(storeId: string | null): QueueHead {
  const params = toListParams({ ...NO_CHOICES, storeId, statuses: UNDECIDED_STATUSES, sort: 'waiting' });
  const options = queryOptions({
    queryKey: cacheKeys.quotations.nextWaiting(params),
    queryFn: async ({ signal }) => (await fetchQuotationPage(params, { limit: 1, signal })).items[0] ?? null,
  });
  const { data: quotation = null } = useQuery({ ...options, subscribed: useInView() });
  return { quotation, latest: () => queryClient.fetchQuery(options).catch(() => quotation) };
}
