import type { Unsubscribe } from '@/utils/signal';

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onStoredByOtherTab(_listener: (key: string, text: string | null) => void): Unsubscribe {
  return () => undefined;
}

export function oneTabAtATime<Result>(_name: string, work: () => Promise<Result>): Promise<Result> {
  return work();
}

/** What one tab sends reaches the listeners in the others, and not its own. */
export interface TabChannel<Message> {
  send(message: Message): void;
  listen(listener: (message: Message) => void): Unsubscribe;
}

export function openTabChannel<Message>(_name: string): TabChannel<Message> {
  return { send: () => undefined, listen: () => () => undefined };
}
