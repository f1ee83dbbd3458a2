import type { Page } from '@rqa/domain/schemas/common';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson, Refused } from './http.ts';

export const PROFILE_PATH = '/partner/me';

/** Reads again whatever is cached from paths that begin like this. */
export function refresh(pathStart: string): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(pathStart),
  });
}

/** Asking for the profile again brings up the page that says the key was revoked. */
function recheckKey(error: Error): void {
  if (error instanceof Refused && error.status === 401) refresh(PROFILE_PATH);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, { queryKey }) => queryKey[0] !== PROFILE_PATH && recheckKey(error),
  }),
  mutationCache: new MutationCache({ onError: recheckKey }),
  defaultOptions: {
    // There is no offline mode: a request is tried at once, and its failure is shown.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof Refused),
    },
    mutations: { networkMode: 'always' },
  },
});

export function useRecord<Answer>(path: string): UseQueryResult<Answer> {
  return useQuery({ queryKey: [path], queryFn: () => getJson<Answer>(path) });
}

export function usePages<Item>(
  path: string,
  query: Record<string, string> = {},
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam }) => getJson<Page<Item>>(path, { ...query, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
