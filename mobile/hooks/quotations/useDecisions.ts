import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import type { QuotationDetail, RevisionBody } from '@rqa/domain/schemas/quotations';

import { useDraftHandle } from '@/hooks/actions/useDraft';
import { eventsSince, useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';
import type { ActionLink } from '@/hooks/actions/useWrite';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import { approveQuotation, openQuotation, rejectQuotation, reviseQuotation } from '@/services/api/quotations';

import { useQuotation } from './useQuotationReview';

export type Decision<Fields> = VersionedAction<QuotationDetail, Fields>;
export type RevisionRequest = Decision<Omit<RevisionBody, 'updatedAt'>>;

/** Opening a quotation for review raises its `updatedAt` but leaves its content, so it is no conflict. */
function changesSince(seen: QuotationDetail, latest: QuotationDetail): AuditEvent[] | null {
  const decidedMeanwhile = awaitsDecision(seen.status) && !awaitsDecision(latest.status);
  const same = seen.currentRevision === latest.currentRevision && seen.closedAt === latest.closedAt;
  if (same && !decidedMeanwhile) return null;
  return eventsSince(seen, latest).filter(
    ({ action }) =>
      action.startsWith('quotation.') && action !== 'quotation.open' && action !== 'quotation.note',
  );
}

/** A decision must carry the `updatedAt` from the opening, so one that is confirmed sooner asks for it first. */
async function openedVersion(submitted: QuotationDetail, key: string): Promise<number> {
  const opened = await openQuotation(submitted.id, `${key}/open`);
  return (changesSince(submitted, opened) ? submitted : opened).updatedAt;
}

/** Any decision uses up the unsent edits. */
function useDecision<Fields>(
  quotation: QuotationDetail,
  label: string,
  send: (id: string, body: Fields & LoadedVersion, key: string) => Promise<QuotationDetail>,
  link: ActionLink,
): Decision<Fields> {
  const { id, ref, status } = quotation;
  const { refetch } = useQuotation(id);
  return useVersionedAction({
    ...link,
    subject: { type: 'quotation', id, name: ref },
    label,
    otherDrafts: [useDraftHandle('revision', id).draftName],
    latest: quotation,
    refetch: async () => (await refetch({ throwOnError: true })).data,
    changesSince,
    async send(body: Fields & LoadedVersion, key) {
      const unopened = status === 'submitted' && body.updatedAt === quotation.updatedAt;
      return send(id, unopened ? { ...body, updatedAt: await openedVersion(quotation, key) } : body, key);
    },
    onSaved: (decided) => showSavedRecord('quotation', decided),
  });
}

export function useApproval(quotation: QuotationDetail, link: ActionLink): Decision<object> {
  return useDecision<object>(quotation, 'Approval', approveQuotation, link);
}

export function useRejection(quotation: QuotationDetail, link: ActionLink): Decision<{ reason: string }> {
  return useDecision<{ reason: string }>(quotation, 'Rejection', rejectQuotation, link);
}

export function useRevisionRequest(quotation: QuotationDetail, link: ActionLink): RevisionRequest {
  return useDecision<Omit<RevisionBody, 'updatedAt'>>(quotation, 'Revision', reviseQuotation, link);
}
