import { QueryClient } from '@tanstack/react-query';

import type { ApiFailure } from '@/services/api/failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
    /** `transient` keeps a query off the disk: searches, signed links and the like. */
    queryMeta: { transient?: boolean };
  }
}

export const MINUTE_MS = 60_000;
export const OFFLINE_LIFE_MS = 7 * 24 * 60 * MINUTE_MS;

/** Options for a query made anew at each key press. */
export const SEARCH_QUERY = { meta: { transient: true }, gcTime: MINUTE_MS };

/**
 * Nothing waits for the network: offline, a query fails at once and keeps the data it had, and a write is
 * never queued. The socket keeps data fresh, and the catch-up after a reconnect repeats what failed.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 5 * MINUTE_MS,
      gcTime: OFFLINE_LIFE_MS,
      refetchOnWindowFocus: false,
      retry: (failures, failure) => failure.kind === 'fault' && failures < 1,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
