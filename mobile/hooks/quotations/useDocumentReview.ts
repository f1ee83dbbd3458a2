import { missingDocumentsProblem } from '@rqa/domain/documents';
import { quoteActionProblem } from '@rqa/domain/quotation-actions';
import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';

import { queryClient } from '@/config/queryClient';
import { rejectDocument, verifyDocument } from '@/services/api/documents';
import { confirmOrder } from '@/services/api/quotations';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries, showSavedRecord } from '@/hooks/cache/recordCache';
import type { ActionLink } from '@/hooks/actions/useWrite';
import { useQuotation } from './useQuotationReview';
import { eventsSince, useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';

function showSavedDocument(saved: QuoteDocument): void {
  const queryKey = cacheKeys.quotations.detail(saved.quotationId);
  queryClient.setQueryData<QuotationDetail>(
    queryKey,
    (quotation) =>
      quotation && {
        ...quotation,
        documents: quotation.documents.map((known) =>
          known.id === saved.id && known.updatedAt < saved.updatedAt ? saved : known,
        ),
      },
  );
  // The quotation's timeline has grown too.
  refreshQueries(queryKey);
}

const subjectOf = ({ id, quotationId }: QuoteDocument, name: string) =>
  ({ type: 'quotation', id: quotationId, name, part: id }) as const;

function useDocumentRefetch({ id, quotationId }: QuoteDocument): () => Promise<QuoteDocument | undefined> {
  const { refetch } = useQuotation(quotationId);
  return async () =>
    (await refetch({ throwOnError: true })).data?.documents.find((document) => document.id === id);
}

export function useVerification(
  document: QuoteDocument,
  quotationRef: string,
): VersionedAction<QuoteDocument, object> {
  return useVersionedAction({
    subject: subjectOf(document, quotationRef),
    label: 'Document verification',
    latest: document,
    refetch: useDocumentRefetch(document),
    // It has no sheet: the tap is on the document as it is shown.
    changesSince: () => null,
    send: (body, key) => verifyDocument(document.id, body, key),
    onSaved: showSavedDocument,
  });
}

export function useDocumentRejection(
  document: QuoteDocument,
  quotationRef: string,
  link: ActionLink,
): VersionedAction<QuoteDocument, { reason: string }> {
  return useVersionedAction({
    ...link,
    subject: subjectOf(document, quotationRef),
    label: 'Document rejection',
    latest: document,
    refetch: useDocumentRefetch(document),
    ruleProblem: ({ state }) => (state === 'rejected' ? 'This document is already rejected' : null),
    send: (body, key) => rejectDocument(document.id, body, key),
    onSaved: showSavedDocument,
  });
}

/** Why the quotation cannot become an order, or null when it can. */
export function confirmationProblem(quotation: QuotationDetail): string | null {
  const { status, requiredKinds, documents } = quotation;
  if (status === 'converted') return 'This quotation is already an order';
  return quoteActionProblem(quotation, 'convert') ?? missingDocumentsProblem(requiredKinds, documents);
}

/** Neither an upload nor a verdict raises the quotation's `updatedAt`, but both matter to whoever is confirming it. */
const versionWithDocuments = ({ updatedAt, documents }: QuotationDetail): string =>
  [updatedAt, ...documents.map((document) => document.updatedAt)].join();

export function useOrderConfirmation(
  quotation: QuotationDetail,
  link: ActionLink,
): VersionedAction<QuotationDetail, { promisedDate: string; documentCount: number }> {
  const { refetch } = useQuotation(quotation.id);
  return useVersionedAction({
    ...link,
    subject: { type: 'quotation', id: quotation.id, name: quotation.ref },
    label: 'Order confirmation',
    latest: quotation,
    refetch: async () => (await refetch({ throwOnError: true })).data,
    ruleProblem: confirmationProblem,
    changesSince: (seen, latest) =>
      versionWithDocuments(seen) === versionWithDocuments(latest) ? null : eventsSince(seen, latest),
    send: (body, key) => confirmOrder(quotation.id, body, key),
    onSaved(order: OrderDetail) {
      showSavedRecord('order', order);
      refreshQueries(cacheKeys.quotations.detail(quotation.id));
    },
  });
}
