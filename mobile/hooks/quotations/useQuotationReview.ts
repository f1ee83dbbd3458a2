import { useIsFocused } from '@react-navigation/native';
import type { PastPrice, QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { fetchPastPrices, openQuotation } from '@/services/api/quotations';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { quotationDetailQuery } from './quotationQueries';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import { useAction } from '@/hooks/actions/useAction';
import { useAppActive } from '@/hooks/device/useAppActive';

export function useQuotation(id: string): UseQueryResult<QuotationDetail> {
  return useQuery(quotationDetailQuery(id));
}

interface Opening {
  /** Why the review could not be started, when it was not for want of a connection. */
  problem: string | undefined;
  retry(): void;
}

/** Starts the review of a submitted quotation, but only while an admin has it on screen, online. */
export function useOpening({ id, status, updatedAt }: QuotationDetail, painted: boolean): Opening {
  const opening = useAction({
    // The version is the input only so that each submission is opened under a key of its own.
    send: (_version: number, key) => openQuotation(id, key),
    onDone: (opened) => showSavedRecord('quotation', opened),
  });
  const focused = useIsFocused();
  const active = useAppActive();
  const due = status === 'submitted' && painted && focused && active && !opening.unavailable;
  const retry = (): void => void opening.run(updatedAt);
  const open = useEffectEvent(retry);
  useEffect(() => {
    if (due) open();
  }, [due, updatedAt]);
  return { problem: due ? opening.failure?.message : undefined, retry };
}

export function usePastPrices(id: string, lineKey: string): UseQueryResult<{ items: PastPrice[] }> {
  return useQuery({
    queryKey: cacheKeys.quotations.pastPrices(id, lineKey),
    queryFn: ({ signal }) => fetchPastPrices(id, lineKey, signal),
    gcTime: 0,
    meta: { transient: true },
  });
}
