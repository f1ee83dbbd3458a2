import { LIMITS } from '@rqa/domain/limits';
import type { Page } from '@rqa/domain/schemas/common';

import { apiGet } from './client';

/** Which page to get. `usePagedQuery` hands one to its fetcher. */
export interface PageRequest {
  cursor?: string;
  limit?: number;
  signal?: AbortSignal;
}

/** The query string of the quotation and order lists; `status` is comma-separated. */
export type ListParams = Partial<
  Record<
    | 'status'
    | 'storeId'
    | 'unitId'
    | 'type'
    | 'from'
    | 'to'
    | 'decidedFrom'
    | 'decidedTo'
    | 'q'
    | 'sort'
    | 'overdue'
    | 'closed'
    | 'toCheck',
    string
  >
>;

export function apiPage<Item>(
  url: string,
  { signal, ...page }: PageRequest,
  params?: object,
): Promise<Page<Item>> {
  return apiGet(url, { ...params, ...page }, signal);
}

/** Every item of a list that is known to be short, such as the stores. */
export async function apiAllPages<Item>(url: string, signal?: AbortSignal): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await apiPage<Item>(url, { cursor, limit: LIMITS.pageSize, signal });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
