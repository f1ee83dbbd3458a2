import type { ClientEvents, ServerEvents } from '@rqa/domain/schemas/events';

import { backoffMs } from '@/config/network';

import { isServerReachable, onReachabilityChange } from './connectivity';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import { openLink, type Link } from './socketLink';

export type ServerPayload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];
type ClientPayload<Name extends keyof ClientEvents> = Parameters<ClientEvents[Name]>[0];
type Reply<Name extends keyof ClientEvents> = Parameters<Parameters<ClientEvents[Name]>[1]>[0];

const events = createSignal<{ name: string; payload: unknown }>();
const connections = createSignal();
let link: Link | null = null;

/** Listeners outlive reconnects and sign-ins. */
export function onServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerPayload<Name>) => void,
): Unsubscribe {
  return events.listen((event) => {
    if (event.name === name) listener(event.payload as ServerPayload<Name>);
  });
}

/** Runs after every connect, the first included: missed events are never replayed, and rooms are forgotten. */
export const onSocketConnect = connections.listen;

export function isSocketConnected(): boolean {
  return link !== null;
}

/** The server's acknowledgement, which may be `{error}`; null when not connected or when none came in time. */
export async function askSocket<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientPayload<Name>,
): Promise<Reply<Name> | null> {
  return ((await link?.ask(name, payload).catch(() => null)) ?? null) as Reply<Name> | null;
}

interface SocketOptions {
  token(): Promise<string>;
  /** A drop or a refusal, which may mean an outage, a deactivation or a new role. */
  onTrouble(): void;
}

/** Keeps one connection up while the server is in reach, until the returned function is called. */
export function keepSocketOpen({ token, onTrouble }: SocketOptions): Unsubscribe {
  let failures = 0;
  let attempt = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const disconnect = (): void => {
    attempt += 1;
    clearTimeout(retry);
    link?.close();
    link = null;
  };

  const connect = async (): Promise<void> => {
    disconnect();
    const thisAttempt = attempt;
    const onDrop = (): void => {
      if (attempt !== thisAttempt) return;
      disconnect();
      retry = setTimeout(connect, backoffMs(failures++));
      onTrouble();
    };
    const opened = await token()
      .then((value) =>
        openLink(value, { onEvent: (name, payload) => events.send({ name, payload }), onDrop }),
      )
      .catch(onDrop);
    if (!opened) return;
    if (attempt !== thisAttempt) return opened.close();
    link = opened;
    failures = 0;
    connections.send();
  };

  // A connection that lived through an outage may be dead without knowing it, so it is replaced.
  const stopWatching = onReachabilityChange((reachable) => (reachable ? void connect() : disconnect()));
  if (isServerReachable()) void connect();
  return () => {
    stopWatching();
    disconnect();
  };
}
