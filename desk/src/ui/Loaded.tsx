import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { problemText, Refused } from '../api/http.ts';
import { Notice } from './Notice.tsx';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, or that it is loading or has failed. Data that could not be refreshed stays on screen. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { data, error } = query;
  const withdrawn = error instanceof Refused && error.status === 404;
  return (
    <>
      {error && (
        <Notice hue="red">
          {problemText(error)}
          <button type="button" className="outline" onClick={() => query.refetch()}>
            Retry
          </button>
        </Notice>
      )}
      {data !== undefined && !withdrawn && children(data)}
      {data === undefined && !error && (
        <p className="empty" role="status">
          Loading…
        </p>
      )}
    </>
  );
}

export function MoreButton({
  query,
  label = 'Show more',
}: {
  query: UseInfiniteQueryResult<unknown>;
  label?: string;
}): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <button
      className="outline"
      disabled={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {label}
    </button>
  );
}
