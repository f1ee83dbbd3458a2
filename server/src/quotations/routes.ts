import { idParams, loadedVersion, pageOf, reasonBody } from '@rqa/domain/schemas/common';
import { colleague, officeNoteBody } from '@rqa/domain/schemas/office-notes';
import {
  quotationFilters,
  pastPrice,
  pastPricesQuery,
  quotationDetail,
  quotationListQuery,
  quotationSummary,
  quoteRevision,
  revisionBody,
  statusCounts,
} from '@rqa/domain/schemas/quotations';
import { queueQuery, reviewQueue } from '@rqa/domain/schemas/review-queue';
import { toShortForm } from '@rqa/domain/short-form';
import { z } from 'zod';
import type { Router } from '../http/router.ts';
import { readQuotation } from './detail.ts';
import { countQuotations, listQuotations } from './list.ts';
import { readQueue } from './next-in-queue.ts';
import { addOfficeNote, listColleagues } from './notes.ts';
import { openQuotation } from './opening.ts';
import { pastPricesFor } from './past-prices.ts';
import { readRevision } from './read-revision.ts';
import { approveQuotation, rejectQuotation, reviseQuotation } from './review.ts';
import { closeQuotation, reopenQuotation, restartQuotation } from './second-thoughts.ts';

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
    query: quotationFilters,
    answer: statusCounts,
    handle: (call, { query }) => countQuotations(call, query),
  });

  router.get('/quotations/queue', {
    summary: 'Find the next quotation to review, and count those that wait',
    access: 'admin',
    query: queueQuery,
    answer: reviewQueue,
    handle: (call, { query }) => readQueue(call, query),
  });

  router.get('/colleagues', {
    summary: 'List the other active admins, who can be named in an office note',
    access: 'admin',
    answer: z.object({ items: z.array(colleague) }),
    handle: async (call) => ({ items: await listColleagues(call) }),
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

  router.get('/quotations/:id/revisions/:number', {
    summary: 'Read one revision with its lines, which the short form of a quotation may leave out',
    access: 'admin',
    params: idParams.extend({ number: z.coerce.number().pipe(z.int32().min(1)) }),
    answer: quoteRevision,
    handle: (call, { params }) => readRevision(call, params.id, params.number),
  });

  const oneQuotation = {
    access: 'admin',
    params: idParams,
    answer: quotationDetail,
    shorten: toShortForm,
  } as const;

  router.get('/quotations/:id', {
    ...oneQuotation,
    summary: 'Read a quotation, without changing its status',
    handle: (call, { params }) => readQuotation(call, params.id),
  });

  router.post('/quotations/:id/open', {
    ...oneQuotation,
    summary: 'Start reviewing a submitted quotation, and mark its notifications read; safe to repeat',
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
    summary: 'Add a revision and send the quotation back to its store, or amend the one that it has',
    body: revisionBody,
    handle: (call, { params, body }) => reviseQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/reject', {
    ...oneQuotation,
    summary: 'Reject a quotation for good',
    body: reasonBody,
    handle: (call, { params, body }) => rejectQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/close', {
    ...oneQuotation,
    summary: 'Close an approved or revised quotation that will go no further',
    body: reasonBody,
    handle: (call, { params, body }) => closeQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/reopen', {
    ...oneQuotation,
    summary: 'Undo a closing',
    body: loadedVersion,
    handle: (call, { params, body }) => reopenQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/restart', {
    ...oneQuotation,
    summary: 'Start a rejected, approved or closed quotation again; answers with the new one',
    body: reasonBody,
    handle: (call, { params, body }) => restartQuotation(call, params.id, body),
  });

  router.post('/quotations/:id/notes', {
    ...oneQuotation,
    summary: 'Add an office note, and notify the colleagues whom it names',
    body: officeNoteBody,
    handle: (call, { params, body }) => addOfficeNote(call, params.id, body),
  });
}
