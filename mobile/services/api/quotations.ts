import type { LoadedVersion, Page, ReasonBody } from '@rqa/domain/schemas/common';
import type { ConfirmOrderBody, OrderDetail } from '@rqa/domain/schemas/orders';
import type {
  PastPrice,
  QuotationDetail,
  QuotationSummary,
  QuoteRevision,
  RevisionBody,
  StatusCounts,
} from '@rqa/domain/schemas/quotations';

import { apiGet, apiPath, apiPost } from './client';
import { apiPage, type ListParams, type PageRequest } from './paging';

export function fetchQuotationPage(params: ListParams, page: PageRequest): Promise<Page<QuotationSummary>> {
  return apiPage('/quotations', page, params);
}

export function fetchStatusCounts(params: ListParams, signal?: AbortSignal): Promise<StatusCounts> {
  return apiGet('/quotations/counts', params, signal);
}

export function fetchQuotation(id: string, signal?: AbortSignal): Promise<QuotationDetail> {
  return apiGet(apiPath`/quotations/${id}`, undefined, signal);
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

export function openQuotation(id: string, key: string): Promise<QuotationDetail> {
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

export function confirmOrder(id: string, body: ConfirmOrderBody, key: string): Promise<OrderDetail> {
  return apiPost(apiPath`/quotations/${id}/confirm-order`, body, key);
}
