import { quoteActionProblem } from '@rqa/domain/quotation-actions';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';

import { useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';
import type { ActionLink } from '@/hooks/actions/useWrite';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries, showSavedRecord } from '@/hooks/cache/recordCache';
import { closeQuotation, reopenQuotation, restartQuotation } from '@/services/api/quotations';

import { useQuotation } from './useQuotationReview';

type SecondThought<Fields> = VersionedAction<QuotationDetail, Fields>;
type Reason = { reason: string };

const LABELS = { close: 'Closing', reopen: 'Reopening', restart: 'Restart' };

function useSecondThought<Fields>(
  quotation: QuotationDetail,
  action: keyof typeof LABELS,
  send: (id: string, body: Fields & LoadedVersion, key: string) => Promise<QuotationDetail>,
  link: ActionLink,
): SecondThought<Fields> {
  const { id, ref } = quotation;
  const { refetch } = useQuotation(id);
  return useVersionedAction({
    ...link,
    subject: { type: 'quotation', id, name: ref },
    label: LABELS[action],
    latest: quotation,
    refetch: async () => (await refetch({ throwOnError: true })).data,
    ruleProblem: (seen) => quoteActionProblem(seen, action),
    send: (body: Fields & LoadedVersion, key) => send(id, body, key),
    onSaved(saved) {
      showSavedRecord('quotation', saved);
      // A restart answers with the new quotation, and has changed the original too.
      if (saved.id !== id) refreshQueries(cacheKeys.quotations.detail(id));
    },
  });
}

export function useClosing(quotation: QuotationDetail, link: ActionLink): SecondThought<Reason> {
  return useSecondThought<Reason>(quotation, 'close', closeQuotation, link);
}

export function useReopening(quotation: QuotationDetail, link: ActionLink): SecondThought<object> {
  return useSecondThought<object>(quotation, 'reopen', reopenQuotation, link);
}

/** `afterSaved` gets the new quotation's id. */
export function useRestart(quotation: QuotationDetail, link: ActionLink): SecondThought<Reason> {
  return useSecondThought<Reason>(quotation, 'restart', restartQuotation, link);
}
