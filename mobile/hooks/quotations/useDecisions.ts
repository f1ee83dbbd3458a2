import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import type { QuotationDetail, RevisionBody } from '@rqa/domain/schemas/quotations';

import { useDraftHandle } from '@/hooks/actions/useDraft';
import { eventsSince, useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import { approveQuotation, rejectQuotation, reviseQuotation } from '@/services/api/quotations';

import { useQuotation } from './useQuotationReview';

export type Decision<Fields> = VersionedAction<QuotationDetail, Fields, QuotationDetail>;
export type RevisionRequest = Decision<Omit<RevisionBody, 'updatedAt'>>;

/** Opening a quotation for review raises its `updatedAt` but leaves its content, so it is no conflict. */
function changesSince(seen: QuotationDetail, latest: QuotationDetail): AuditEvent[] | null {
  const decidedMeanwhile = awaitsDecision(seen.status) && !awaitsDecision(latest.status);
  if (!decidedMeanwhile && seen.currentRevision === latest.currentRevision) return null;
  return eventsSince(seen, latest).filter(
    ({ action }) => action.startsWith('quotation.') && action !== 'quotation.open',
  );
}

function useDecision<Fields>(
  quotation: QuotationDetail,
  send: (id: string, body: Fields & LoadedVersion, key: string) => Promise<QuotationDetail>,
  onDecided?: () => void,
): Decision<Fields> {
  const { refetch } = useQuotation(quotation.id);
  const edits = useDraftHandle('revision', quotation.id);
  return useVersionedAction({
    latest: quotation,
    refetch: async () => (await refetch()).data,
    changesSince,
    send: (body: Fields & LoadedVersion, key) => send(quotation.id, body, key),
    onSaved(decided) {
      edits.discard();
      onDecided?.();
      showSavedRecord('quotation', decided);
    },
    failureToast: 'Your decision did not go through',
  });
}

/** A decision must carry the `updatedAt` that the opening answers with, so its sheet waits for that. */
function afterOpening<Fields>(quotation: QuotationDetail, decision: Decision<Fields>): Decision<Fields> {
  return { ...decision, busy: decision.busy || (quotation.status === 'submitted' && !decision.disabled) };
}

export function useApproval(quotation: QuotationDetail): Decision<object> {
  return afterOpening(quotation, useDecision<object>(quotation, approveQuotation));
}

export function useRejection(
  quotation: QuotationDetail,
  onRejected: () => void,
): Decision<{ reason: string }> {
  return afterOpening(quotation, useDecision<{ reason: string }>(quotation, rejectQuotation, onRejected));
}

export function useRevisionRequest(quotation: QuotationDetail): RevisionRequest {
  return useDecision<Omit<RevisionBody, 'updatedAt'>>(quotation, reviseQuotation);
}
