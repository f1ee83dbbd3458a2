import type { RecordChange } from '@rqa/domain/schemas/events';
import { useEffect } from 'react';

import { queryClient } from '@/config/queryClient';
import { onReachabilityChange } from '@/services/realtime/connectivity';
import { appStore } from '@/store/appStore';
import { writeTo } from '@/store/pendingWrites';
import type { Unsubscribe } from '@/utils/signal';
import { onServerEvent, onSocketConnect } from '@/services/realtime/socket';

import { cacheKeys, keysOfSubject } from './cacheKeys';
import { showEntryChange } from './directoryChanges';
import { refreshQueries, showRowChange, type RecordRow } from './recordCache';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

/** A burst of changes costs one refetch of the counts. */
const TALLY_DELAY_MS = 500;
/** How long after its event a write's reply is waited for. */
const REPLY_DELAY_MS = 2_000;

/** Opening a quotation is a mutation; every other write is in the store. */
function isBeingWritten(id: string): boolean {
  return (
    queryClient.isMutating() > 0 || writeTo(appStore.getState().pendingWrites, { id })?.state === 'sending'
  );
}

function showChange({ subjectType, subjectId, updatedAt, row }: RecordChange, isStatusChange: boolean): void {
  if (row) showRowChange(subjectType, row);
  const detailKey = keysOfSubject[subjectType].detail(subjectId);
  // A document's change may not raise the version.
  if (!isStatusChange) return refreshQueries(detailKey);
  const refreshIfBehind = (): void => {
    if ((queryClient.getQueryData<RecordRow>(detailKey)?.updatedAt ?? 0) < updatedAt)
      refreshQueries(detailKey);
  };
  // The event of the admin's own write often overtakes its reply, which brings the same version.
  if (isBeingWritten(subjectId)) setTimeout(refreshIfBehind, REPLY_DELAY_MS);
  else refreshIfBehind();
}

function followServer(): Unsubscribe {
  let tallyTimer: ReturnType<typeof setTimeout> | undefined;
  const onChange = (change: RecordChange, isStatusChange: boolean): void => {
    showChange(change, isStatusChange);
    tallyTimer ??= setTimeout(() => {
      tallyTimer = undefined;
      refreshQueries(cacheKeys.quotations.tallies);
      refreshQueries(cacheKeys.dashboard.all);
    }, TALLY_DELAY_MS);
  };

  const stops = [
    onServerEvent('status:changed', (change) => onChange(change, true)),
    onServerEvent('record:changed', (change) => onChange(change, false)),
    onServerEvent('directory:changed', showEntryChange),
    onSocketConnect(() => refreshQueries([])),
    // What failed is repeated at once, in case the socket takes longer to come back.
    onReachabilityChange((reachable) => {
      if (!reachable) return;
      void queryClient.refetchQueries(
        { type: 'active', predicate: ({ state }) => state.error?.kind === 'offline' },
        { cancelRefetch: false },
      );
    }),
  ];
  return () => {
    clearTimeout(tallyTimer);
    stops.forEach((stop) => stop());
  };
}

/** Keeps the cache in step with the server: by events while connected, and by a catch-up after each connect. */
export function useLiveUpdates(): void {
  const adminId = useSignedInAdmin().id;
  useEffect(followServer, [adminId]);
}
