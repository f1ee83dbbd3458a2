import { idParams, loadedVersion, pageOf, reasonBody } from '@rqa/domain/schemas/common';
import {
  listFilters,
  pastPrice,
  pastPricesQuery,
  quotationDetail,
  quotationListQuery,
  quotationSummary,
  revisionBody,
  statusCounts,
} from '@rqa/domain/schemas/quotations';
import { z } from 'zod';
import type { Router } from '../http/router.ts';
import { readQuotation } from './detail.ts';
import { countQuotations, listQuotations } from './list.ts';
import { pastPricesFor } from './past-prices.ts';
import { approveQuotation, openQuotation, rejectQuotation, reviseQuotation } from './review.ts';

export function quotationRoutes(router: Router): void {
  router.get('/quotations', {
    summary: 'List, filter, sort and search quotations',
    access: 'admin',
    query: quotationListQuery,
    answer: pageOf(quotationSummary),
    handle: (call, { query }) => listQuotations(call, query),
  });

  router.get('/quotations/counts', {
    summary: 'Count quotations by status',
    access: 'admin',
    query: listFilters,
    answer: statusCounts,
    handle: (call, { query }) => countQuotations(call, query),
  });

  router.get('/quotations/:id/past-prices', {
    summary: 'List the last five approved lines like one of this quotation',
    access: 'admin',
    params: idParams,
    query: pastPricesQuery,
    answer: z.object({ items: z.array(pastPrice) }),
    handle: async (call, { params, query }) => ({
      items: await pastPricesFor(call, params.id, query.lineKey),
    }),
  });

  const oneQuotation = { access: 'admin', params: idParams, answer: quotationDetail } as const;

  router.get('/quotations/:id', {
    ...oneQuotation,
    summary: 'Read a quotation, without changing its status',
    handle: (call, { params }) => readQuotation(call, params.id),
  });

  router.post('/quotations/:id/open', {
    ...oneQuotation,
    summary: 'Start reviewing a submitted quotation; safe to repeat',
    handle: (call, { params }) => openQuotation(call, params.id),
  });

  router.post('/quotations/:id/approve', {
    ...oneQuotation,
    summary: 'Approve the current revision',
    body: loadedVersion,
    handle: (call, { params, body }) => approveQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/revise', {
    ...oneQuotation,
    summary: 'Add a revision and send the quotation back to its store',
    body: revisionBody,
    handle: (call, { params, body }) => reviseQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/reject', {
    ...oneQuotation,
    summary: 'Reject a quotation for good',
    body: reasonBody,
    handle: (call, { params, body }) => rejectQuotation(call, params.id, body),
  });
}
