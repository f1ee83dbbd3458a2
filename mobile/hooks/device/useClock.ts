import { dateIn } from '@rqa/domain/calendar';
import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/config/queryClient';

import { useSignedInAdmin } from '@/hooks/auth/useSession';

const TICK_MS = 20_000;

function everyTick(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The time, to the minute, for "waiting 3 h" and the like. */
export function useNow(): number {
  return useSyncExternalStore(everyTick, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** Today's date in the company's time zone. It changes at that zone's midnight. */
export function useToday(): string {
  const { timeZone } = useSignedInAdmin();
  return useSyncExternalStore(everyTick, () => dateIn(timeZone, Date.now()));
}
