import { StackActions, useNavigation } from '@react-navigation/native';
import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { ReviewQueue } from '@rqa/domain/schemas/review-queue';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useServerEvent } from '@/hooks/cache/useServerEvent';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { useInView } from '@/hooks/device/useInView';
import type { StackParams } from '@/navigation/routes';
import type { ApiFailure } from '@/services/api/failure';
import type { ListParams } from '@/services/api/paging';
import { fetchQueue } from '@/services/api/quotations';
import { showToast } from '@/services/device/toasts';
import { appStore } from '@/store/appStore';
import { NO_CHOICES, toListParams, type ListChoices } from '@/store/filters';
import { quotationLeftQueue, quotationSkipped } from '@/store/skipped';

import { prefetchQuotation } from './quotationQueries';

/** The screen whose filters narrow the queue. It travels in the route, so any other way in gets the whole queue. */
export type QueueScope = NonNullable<StackParams['Quotation']['within']>;

/** A status never narrows the queue, since opening a quotation changes its status. */
function queueFilters({ search, storeId, type, from, to }: ListChoices = NO_CHOICES): ListParams {
  return toListParams({ ...NO_CHOICES, search, storeId, type, from, to });
}

/** The route of a quotation that is reached from this screen. */
export function reviewRoute(id: string, scope: QueueScope | undefined): StackParams['Quotation'] {
  const filters = queueFilters(scope && appStore.getState().filters[scope]);
  return Object.keys(filters).length > 0 ? { id, within: scope } : { id };
}

export interface QueueHandle {
  /** Leaves out the quotation on screen. */
  queue: ReviewQueue | undefined;
  error: ApiFailure | null;
  narrowed: boolean;
  /** `openNext` is waiting for the server. */
  busy: boolean;
  retry(): void;
  /** Opens the next quotation, or says why not. */
  openNext(): Promise<void>;
  /** Sends the quotation on screen to the back. */
  skip(): void;
}

/**
 * Start review, Next and Skip. The server names the next quotation when the screen opens, and its detail is fetched
 * ahead, so moving on needs no request. It is asked again only when somebody else changes the queue.
 */
export function useReviewQueue(scope: QueueScope | undefined, currentId?: string): QueueHandle {
  const navigation = useNavigation();
  const filters = queueFilters(useAppSelector((state) => scope && state.filters[scope]));
  const [busy, setBusy] = useState(false);
  const inView = useInView();
  const options = queryOptions({
    queryKey: cacheKeys.quotations.queue(filters, currentId),
    async queryFn() {
      const skipped = appStore.getState().skipped.join(',');
      const queue = await fetchQueue({
        ...filters,
        ...(currentId && { except: currentId }),
        ...(skipped && { skipped }),
      });
      if (queue.next) prefetchQuotation(queue.next.id);
      return queue;
    },
    refetchOnMount: 'always',
    ...(currentId && { gcTime: 0, meta: { transient: true } }),
  });
  // A quotation's queue stays current behind the revise form; the dashboard's catches up on return.
  const { data: queue, error, refetch } = useQuery({ ...options, subscribed: inView || !!currentId });

  const mayBeNext = (id: string): boolean => id !== currentId && (!queue || id === queue.next?.id);
  useServerEvent('status:changed', (change) => {
    if (change.subjectType !== 'quotation') return;
    const { subjectId, from, to } = change;
    if (!awaitsDecision(to)) appStore.dispatch(quotationLeftQueue(subjectId));
    const joinedOrLeft = (from !== null && awaitsDecision(from)) !== awaitsDecision(to);
    if ((joinedOrLeft && subjectId !== currentId) || mayBeNext(subjectId)) refreshQueries(options.queryKey);
  });
  useServerEvent('quotation:viewed', ({ subjectId }) => {
    if (mayBeNext(subjectId)) refreshQueries(options.queryKey);
  });

  return {
    queue,
    error,
    narrowed: Object.keys(filters).length > 0,
    busy,
    retry: () => void refetch(),
    async openNext() {
      setBusy(true);
      const latest = await queryClient.fetchQuery(options).catch(({ message }: ApiFailure) => {
        showToast('error', 'Could not find the next quotation', { detail: message });
      });
      setBusy(false);
      if (!latest || !navigation.isFocused()) return;
      if (!latest.next) return showToast('info', 'Nothing else waits');
      const route = reviewRoute(latest.next.id, scope);
      navigation.dispatch(StackActions[currentId ? 'replace' : 'push']('Quotation', route));
    },
    skip: () => void (currentId && appStore.dispatch(quotationSkipped(currentId))),
  };
}
