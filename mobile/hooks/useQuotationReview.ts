import { useIsFocused } from '@react-navigation/native';
import { UNDECIDED_STATUSES } from '@rqa/domain/quotation-flow';
import type { PastPrice, QuotationDetail, QuotationSummary } from '@rqa/domain/schemas/quotations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { queryClient } from '@/config/queryClient';
import {
  fetchPastPrices,
  fetchQuotationPage,
  fetchStatusCounts,
  openQuotation,
} from '@/services/api/quotations';
import { playHaptic } from '@/services/haptics';
import { toListParams } from '@/store/filters';

import { cacheKeys } from './cacheKeys';
import { quotationDetailQuery } from './quotationQueries';
import { refreshQueries, showSavedRecord } from './recordCache';
import { useAction, type Action } from './useAction';
import { useAppActive } from './useAppActive';
import { useListChoices } from './useListChoices';

export function useQuotation(id: string): UseQueryResult<QuotationDetail> {
  return useQuery(quotationDetailQuery(id));
}

/** Starts the review of a submitted quotation, but only while an admin has it on screen, online. */
export function useOpening(
  id: string,
  quotation: QuotationDetail | undefined,
): Action<void, QuotationDetail> {
  const opening = useAction({
    send: (_: void, key) => openQuotation(id, key),
    onDone: (opened) => showSavedRecord('quotation', opened),
  });
  const focused = useIsFocused();
  const active = useAppActive();
  const due = quotation?.status === 'submitted' && focused && active && !opening.unavailable;
  const open = useEffectEvent(() => void opening.run());
  useEffect(() => {
    if (due) open();
  }, [due, quotation?.updatedAt]);
  return opening;
}

/** Approve, revise or reject. */
export function useDecision<Body>(
  id: string,
  send: (id: string, body: Body, key: string) => Promise<QuotationDetail>,
  onDecided?: () => void,
): Action<Body, QuotationDetail> {
  return useAction({
    send: (body: Body, key) => send(id, body, key),
    onDone(decided) {
      playHaptic('success');
      onDecided?.();
      showSavedRecord('quotation', decided);
    },
    onFailure(failure) {
      playHaptic('failure');
      // Fetched so that the conflict's notice can say who did what.
      if (failure.kind === 'conflict') refreshQueries(cacheKeys.quotations.detail(id));
    },
  });
}

export interface ReviewQueue {
  waiting: number;
  /** More wait than were counted. */
  capped: boolean;
  /** A search or a filter narrows the queue. */
  narrowed: boolean;
  next: QuotationSummary | null;
}

/** What still waits within the list's current filters, once this quotation is decided. */
export function useReviewQueue(decidedId: string): UseQueryResult<ReviewQueue> {
  const { choices } = useListChoices('quotations');
  const chosen = UNDECIDED_STATUSES.filter((status) => choices.statuses.includes(status));
  const statuses = chosen.length > 0 ? chosen : UNDECIDED_STATUSES;
  const params = toListParams({ ...choices, statuses, sort: 'waiting' });
  const { status, sort, ...filters } = params;

  return useQuery({
    queryKey: [...cacheKeys.quotations.nextWaiting(params), decidedId],
    gcTime: 0,
    meta: { transient: true },
    async queryFn({ signal }): Promise<ReviewQueue> {
      const [{ items }, { counts, cap }] = await Promise.all([
        fetchQuotationPage(params, { limit: 1, signal }),
        fetchStatusCounts(filters, signal),
      ]);
      const [next = null] = items;
      if (next) void queryClient.prefetchQuery(quotationDetailQuery(next.id));
      return {
        next,
        waiting: statuses.reduce((sum, each) => sum + counts[each], 0),
        capped: statuses.some((each) => counts[each] === cap),
        narrowed: Object.keys(filters).length > 0 || statuses.length < UNDECIDED_STATUSES.length,
      };
    },
  });
}

export function usePastPrices(id: string, lineKey: string): UseQueryResult<{ items: PastPrice[] }> {
  return useQuery({
    queryKey: cacheKeys.quotations.pastPrices(id, lineKey),
    queryFn: ({ signal }) => fetchPastPrices(id, lineKey, signal),
    gcTime: 0,
    meta: { transient: true },
  });
}
