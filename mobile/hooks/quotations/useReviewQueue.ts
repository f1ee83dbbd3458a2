import { UNDECIDED_STATUSES } from '@rqa/domain/quotation-flow';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import { queryOptions, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { useInView } from '@/hooks/device/useInView';
import { fetchQuotationPage, fetchStatusCounts } from '@/services/api/quotations';
import { appStore } from '@/store/appStore';
import { toListParams, type ListChoices } from '@/store/filters';
import { quotationSkipped } from '@/store/skipped';

import { prefetchQuotation } from './quotationQueries';

export interface ReviewQueue {
  waiting: number;
  /** More wait than were counted. */
  capped: boolean;
  /** A search or a filter narrows the queue. */
  narrowed: boolean;
  longestWaiting: QuotationSummary | undefined;
  nextId: string | undefined;
}

/** The undecided quotations within these filters. The longest wait comes next, and skipped ones come last. */
async function fetchQueue(choices: ListChoices, currentId?: string): Promise<ReviewQueue> {
  const { skipped } = appStore.getState();
  const chosen = UNDECIDED_STATUSES.filter((status) => choices.statuses.includes(status));
  const statuses = chosen.length > 0 ? chosen : UNDECIDED_STATUSES;
  const params = toListParams({ ...choices, statuses, sort: 'waiting' });
  const { status, sort, ...others } = params;
  const [{ items }, { counts, cap }] = await Promise.all([
    fetchQuotationPage(params, { limit: skipped.length + 2 }),
    fetchStatusCounts(others),
  ]);

  const [nextId] = items
    .map(({ id }) => id)
    .filter((id) => id !== currentId)
    .sort((a, b) => skipped.indexOf(a) - skipped.indexOf(b));
  if (nextId) prefetchQuotation(nextId);
  return {
    nextId,
    longestWaiting: items[0],
    waiting: statuses.reduce((sum, each) => sum + counts[each], 0),
    capped: statuses.some((each) => counts[each] === cap),
    narrowed: Object.keys(others).length > 0 || statuses.length < UNDECIDED_STATUSES.length,
  };
}

interface QueueHandle {
  queue: ReviewQueue | undefined;
  isPending: boolean;
  /** Refetches the queue if anything has changed since it was loaded. */
  latest(): Promise<ReviewQueue | undefined>;
}

export function useReviewQueue(choices: ListChoices, currentId?: string): QueueHandle {
  const options = queryOptions({
    queryKey: cacheKeys.quotations.queue(toListParams(choices), currentId),
    queryFn: () => fetchQueue(choices, currentId),
    ...(currentId && { gcTime: 0, meta: { transient: true } }),
  });
  const { data: queue, isPending } = useQuery({ ...options, subscribed: useInView() });
  return { queue, isPending, latest: () => queryClient.fetchQuery(options).catch(() => queue) };
}

export function useSkipping(id: string): UseMutationResult<ReviewQueue, Error, void> {
  return useMutation({
    mutationFn() {
      appStore.dispatch(quotationSkipped(id));
      return fetchQueue(appStore.getState().filters.quotations, id);
    },
  });
}
