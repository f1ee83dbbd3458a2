import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

interface RecordLoaderProps<Loaded> {
  query: UseQueryResult<Loaded>;
  /** The screen's title while there is nothing else to show. */
  title: string;
  children: (record: Loaded) => ReactElement;
}

export function RecordLoader<Loaded>({ query, title, children }: RecordLoaderProps<Loaded>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  if (data) return children(data);
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {error ? (
        <FailedState cause={error.message} retrying={isFetching} onRetry={() => void refetch()} />
      ) : (
        <LoadingState cards={3} />
      )}
    </ScrollScreen>
  );
}
