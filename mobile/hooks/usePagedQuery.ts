import type { Page } from '@rqa/domain/schemas/common';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { MINUTE_MS, queryClient } from '@/config/queryClient';
import type { ApiFailure } from '@/services/api/failure';
import type { PageRequest } from '@/services/api/paging';

interface PagedOptions<Item> {
  queryKey: QueryKey;
  fetchPage(page: PageRequest): Promise<Page<Item>>;
  /** For searches: not kept on disk, and soon dropped from memory. */
  transient?: boolean;
  /** While false, as behind another screen, it neither refetches nor re-renders; it catches up when true again. */
  watched?: boolean;
}

export interface Paged<Item> {
  /** Undefined until something has loaded. A failed refetch keeps the items. */
  items: Item[] | undefined;
  failure: ApiFailure | null;
  /** The items are the previous key's, shown until this key's arrive. */
  outdated: boolean;
  fetching: boolean;
  loadingMore: boolean;
  hasMore: boolean;
  loadMore(): void;
  /** True only during `refresh`, for the pull-down spinner. */
  refreshing: boolean;
  /** Starts again from the first page. */
  refresh(): Promise<void>;
}

/** A row whose sort value changes between two pages comes twice; the first is kept. */
function distinctItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const seen = new Set<string>();
  return pages.flatMap((page) => page.items).filter(({ id }) => !seen.has(id) && seen.add(id));
}

export function usePagedQuery<Item extends { id: string }>(options: PagedOptions<Item>): Paged<Item> {
  const { queryKey, fetchPage, transient = false, watched = true } = options;
  const [refreshing, setRefreshing] = useState(false);
  const paging = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { transient },
    ...(transient && { gcTime: MINUTE_MS }),
  });
  const query = useInfiniteQuery({ ...paging, placeholderData: keepPreviousData, subscribed: watched });
  const pages = query.data?.pages;
  const items = useMemo(() => pages && distinctItems(pages), [pages]);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await queryClient.cancelQueries({ queryKey, exact: true });
    // Asking for one page leaves the old ones in place should the request fail.
    await queryClient.prefetchInfiniteQuery({ ...paging, pages: 1, staleTime: 0 });
    setRefreshing(false);
  };

  return {
    items,
    failure: query.error,
    outdated: query.isPlaceholderData,
    fetching: query.isFetching,
    loadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isPlaceholderData) void query.fetchNextPage({ cancelRefetch: false });
    },
    refreshing,
    refresh,
  };
}
