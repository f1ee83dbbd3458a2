import { idParams, pageOf } from '@rqa/domain/schemas/common';
import { newDocumentBody, quoteDocument } from '@rqa/domain/schemas/files';
import {
  partnerQuotation,
  partnerQuotationSummary,
  quotationListQuery,
  resubmissionBody,
  submissionBody,
} from '@rqa/domain/schemas/quotations';
import { attachDocument } from '../documents/attach.ts';
import type { Router } from '../http/router.ts';
import { readQuotation } from './detail.ts';
import { listQuotations } from './list.ts';
import { resubmitQuotation, submitQuotation } from './submission.ts';

export function partnerQuotationRoutes(router: Router): void {
  router.post('/partner/quotations', {
    summary: 'Submit a quotation',
    access: 'store',
    body: submissionBody,
    answer: partnerQuotation,
    handle: (call, { body }) => submitQuotation(call, body),
  });

  router.get('/partner/quotations', {
    summary: "List the store's own quotations",
    access: 'store',
    query: quotationListQuery.omit({ storeId: true }),
    answer: pageOf(partnerQuotationSummary),
    handle: async (call, { query }) => (await listQuotations(call, query)).read(),
  });

  router.get('/partner/quotations/:id', {
    summary: "Read one of the store's own quotations",
    access: 'store',
    params: idParams,
    answer: partnerQuotation,
    handle: (call, { params }) => readQuotation(call, params.id),
  });

  router.post('/partner/quotations/:id/resubmit', {
    summary: 'Answer a requested revision',
    access: 'store',
    params: idParams,
    body: resubmissionBody,
    answer: partnerQuotation,
    handle: (call, { params, body }) => resubmitQuotation(call, params.id, body),
  });

  router.post('/partner/quotations/:id/documents', {
    summary: 'Attach an uploaded file to a quotation',
    access: 'store',
    params: idParams,
    body: newDocumentBody,
    answer: quoteDocument,
    handle: (call, { params, body }) => attachDocument(call, params.id, body),
  });
}
