import type { Page } from '@rqa/domain/schemas/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UndefinedInitialDataInfiniteOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PageSource } from '@/components/ui/PagedList';
import { queryClient, SEARCH_QUERY } from '@/config/queryClient';
import type { ApiFailure } from '@/services/api/failure';
import type { PageRequest } from '@/services/api/paging';

import { useOnline } from '@/hooks/device/useOnline';

import { isRestored } from './restoredData';
import { typingPause } from './typingPause';

interface PagedOptions<Item> {
  queryKey: QueryKey;
  fetchPage(page: PageRequest): Promise<Page<Item>>;
  /** For searches: sent after a pause in the typing, not persisted, and soon dropped from memory. */
  transient?: boolean;
  /** While false, as behind another screen, it neither refetches nor re-renders; it catches up when true again. */
  watched?: boolean;
}

/** It is also the `source` of a PagedList. */
export interface Paged<Item> extends Required<Omit<PageSource, 'isPartial'>> {
  /** A failed refetch keeps the items. */
  items: Item[];
  /** The items come from the device's cache, and the server has not been heard since the app started. */
  fromDisk: boolean;
  /** Null when the cause is the connection, which the banner and `isPaused` already tell. */
  error: ApiFailure | null;
  /** Starts again from the first page, and says whether that worked. */
  refetch(): Promise<boolean>;
}

/** A row whose sort value changes between two pages comes twice; the second is dropped. */
function distinctItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const seen = new Set<string>();
  return pages.flatMap((page) => page.items).filter(({ id }) => !seen.has(id) && seen.add(id));
}

type Cursor = string | null;
type PagesQuery<Item> = UndefinedInitialDataInfiniteOptions<
  Page<Item>,
  ApiFailure,
  InfiniteData<Page<Item>>,
  QueryKey,
  Cursor
>;

export function pagesQuery<Item>({ queryKey, fetchPage, transient }: PagedOptions<Item>): PagesQuery<Item> {
  return {
    queryKey,
    async queryFn({ pageParam, signal }) {
      if (transient && !pageParam) await typingPause(signal);
      return fetchPage({ cursor: pageParam ?? undefined, signal });
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...(transient && SEARCH_QUERY),
  };
}

export function usePagedQuery<Item extends { id: string }>(options: PagedOptions<Item>): Paged<Item> {
  const { queryKey, watched = true } = options;
  const online = useOnline();
  const paging = pagesQuery(options);
  const query = useInfiniteQuery({ ...paging, subscribed: watched });
  const pages = query.data?.pages;
  const items = useMemo(() => distinctItems(pages ?? []), [pages]);

  const failedOffline = query.error?.kind === 'offline';

  return {
    items,
    fromDisk: isRestored(query),
    isPending: pages === undefined,
    isFetching: query.isFetching,
    isPaused: !online,
    error: failedOffline ? null : query.error,
    hasNextPage: query.hasNextPage,
    isFetchNextPageError: query.isFetchNextPageError && !failedOffline,
    fetchNextPage: () => online && query.fetchNextPage({ cancelRefetch: false }),
    async refetch() {
      await queryClient.cancelQueries({ queryKey, exact: true });
      // Asking for one page leaves the old ones in place should the request fail.
      return queryClient.fetchInfiniteQuery({ ...paging, pages: 1, staleTime: 0 }).then(
        () => true,
        () => false,
      );
    },
  };
}
