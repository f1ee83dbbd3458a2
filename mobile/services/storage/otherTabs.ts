import type { Unsubscribe } from '@/utils/signal';

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onStoredByOtherTab(_listener: (key: string, text: string | null) => void): Unsubscribe {
  return () => undefined;
}

export function oneTabAtATime<Result>(_name: string, work: () => Promise<Result>): Promise<Result> {
  return work();
}
