import { UNDECIDED_STATUSES } from '@rqa/domain/quotation-flow';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { fetchQuotationPage, fetchStatusCounts } from '@/services/api/quotations';
import { appStore } from '@/store/appStore';
import { toListParams } from '@/store/filters';
import { quotationSkipped } from '@/store/skipped';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { prefetchQuotation } from './quotationQueries';

export interface ReviewQueue {
  waiting: number;
  /** More wait than were counted. */
  capped: boolean;
  /** A search or a filter narrows the queue. */
  narrowed: boolean;
  nextId: string | undefined;
}

/** What waits within the list's current filters. Next is the longest waiting, and last come those skipped. */
async function queueAfter(currentId: string, signal?: AbortSignal): Promise<ReviewQueue> {
  const { filters, skipped } = appStore.getState();
  const chosen = UNDECIDED_STATUSES.filter((status) => filters.quotations.statuses.includes(status));
  const statuses = chosen.length > 0 ? chosen : UNDECIDED_STATUSES;
  const params = toListParams({ ...filters.quotations, statuses, sort: 'waiting' });
  const { status, sort, ...others } = params;
  const [{ items }, { counts, cap }] = await Promise.all([
    fetchQuotationPage(params, { limit: skipped.length + 2, signal }),
    fetchStatusCounts(others, signal),
  ]);

  const [nextId] = items
    .map(({ id }) => id)
    .filter((id) => id !== currentId)
    .sort((a, b) => skipped.indexOf(a) - skipped.indexOf(b));
  if (nextId) prefetchQuotation(nextId);
  return {
    nextId,
    waiting: statuses.reduce((sum, each) => sum + counts[each], 0),
    capped: statuses.some((each) => counts[each] === cap),
    narrowed: Object.keys(others).length > 0 || statuses.length < UNDECIDED_STATUSES.length,
  };
}

export function useReviewQueue(decidedId: string): UseQueryResult<ReviewQueue> {
  return useQuery({
    queryKey: [...cacheKeys.quotations.tallies, 'after', decidedId],
    queryFn: ({ signal }) => queueAfter(decidedId, signal),
    gcTime: 0,
    meta: { transient: true },
  });
}

export function useSkipping(id: string): UseMutationResult<ReviewQueue, Error, void> {
  return useMutation({
    mutationFn() {
      appStore.dispatch(quotationSkipped(id));
      return queueAfter(id);
    },
  });
}
