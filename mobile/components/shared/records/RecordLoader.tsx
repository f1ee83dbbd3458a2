import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useOnline } from '@/hooks/device/useOnline';

import { PendingNotice } from './PendingNotice';

interface RecordLoaderProps<Loaded> {
  id: string;
  query: UseQueryResult<Loaded>;
  /** The screen's title while there is nothing else to show. */
  title: string;
  children: (record: Loaded) => ReactElement;
}

export function RecordLoader<Loaded>({
  id,
  query,
  title,
  children,
}: RecordLoaderProps<Loaded>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  const online = useOnline();
  if (data) return children(data);
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <PendingNotice id={id} />
      {!online ? (
        <EmptyState
          icon="cloud-offline-outline"
          message="This is not on the device. It will load when the connection is back."
        />
      ) : error ? (
        <FailedState cause={error.message} retrying={isFetching} onRetry={() => void refetch()} />
      ) : (
        <LoadingState cards={3} />
      )}
    </ScrollScreen>
  );
}
