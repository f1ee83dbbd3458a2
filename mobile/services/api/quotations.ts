import type { LoadedVersion, Page, ReasonBody } from '@rqa/domain/schemas/common';
import type { Colleague, OfficeNoteBody } from '@rqa/domain/schemas/office-notes';
import type { ConfirmOrderBody, OrderDetail } from '@rqa/domain/schemas/orders';
import type {
  PastPrice,
  QuotationDetail,
  QuotationSummary,
  QuoteRevision,
  RevisionBody,
  StatusCounts,
} from '@rqa/domain/schemas/quotations';
import type { ReviewQueue } from '@rqa/domain/schemas/review-queue';

import { apiGet, apiPath, apiPost, callApi } from './client';
import { apiPage, type ListParams, type PageRequest } from './paging';

export function fetchQuotationPage(params: ListParams, page: PageRequest): Promise<Page<QuotationSummary>> {
  return apiPage('/quotations', page, params);
}

export function fetchStatusCounts(params: ListParams, signal?: AbortSignal): Promise<StatusCounts> {
  return apiGet('/quotations/counts', params, signal);
}

export function fetchQueue(params: ListParams): Promise<ReviewQueue> {
  return apiGet('/quotations/queue', params);
}

export function fetchColleagues(signal?: AbortSignal): Promise<{ items: Colleague[] }> {
  return apiGet('/colleagues', undefined, signal);
}

export function fetchQuotation(id: string, signal?: AbortSignal): Promise<QuotationDetail> {
  return apiGet(apiPath`/quotations/${id}`, undefined, signal);
}

/** With every revision and event, which the usual short form leaves out. */
export function fetchWholeQuotation(id: string, signal: AbortSignal): Promise<QuotationDetail> {
  return callApi({ url: apiPath`/quotations/${id}`, headers: { Prefer: undefined }, signal });
}

export function fetchRevision(id: string, number: number, signal?: AbortSignal): Promise<QuoteRevision> {
  return apiGet(apiPath`/quotations/${id}/revisions/${String(number)}`, undefined, signal);
}

export function fetchPastPrices(
  id: string,
  lineKey: string,
  signal?: AbortSignal,
): Promise<{ items: PastPrice[] }> {
  return apiGet(apiPath`/quotations/${id}/past-prices`, { lineKey }, signal);
}

export function openQuotation(id: string, key?: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/open`, {}, key);
}

export function approveQuotation(id: string, body: LoadedVersion, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/approve`, body, key);
}

export function rejectQuotation(id: string, body: ReasonBody, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/reject`, body, key);
}

export function reviseQuotation(id: string, body: RevisionBody, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/revise`, body, key);
}

export function closeQuotation(id: string, body: ReasonBody, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/close`, body, key);
}

export function reopenQuotation(id: string, body: LoadedVersion, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/reopen`, body, key);
}

export function restartQuotation(id: string, body: ReasonBody, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/restart`, body, key);
}

export function addOfficeNote(id: string, body: OfficeNoteBody, key: string): Promise<QuotationDetail> {
  return apiPost(apiPath`/quotations/${id}/notes`, body, key);
}

export function confirmOrder(id: string, body: ConfirmOrderBody, key: string): Promise<OrderDetail> {
  return apiPost(apiPath`/quotations/${id}/confirm-order`, body, key);
}
