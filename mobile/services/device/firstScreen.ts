import { queryClient } from '@/config/queryClient';

import type { Unsubscribe } from '@/utils/signal';

const POLL_MS = 100;
const LONGEST_WAIT_MS = 2_000;

/** Defers work until the first screen has its data and has had time to paint it. */
export function afterFirstScreen(work: () => void): Unsubscribe {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  let wasIdle = false;
  const timer = setInterval(() => {
    const idle = queryClient.isFetching() === 0;
    if ((idle && wasIdle) || Date.now() > deadline) {
      clearInterval(timer);
      work();
    }
    wasIdle = idle;
  }, POLL_MS);
  return () => clearInterval(timer);
}
