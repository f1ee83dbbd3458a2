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

interface SocketNeeds {
  token(): Promise<string>;
  /** A drop or a refusal, which may mean an outage, a deactivation or a new role. */
  onTrouble(): void;
}

/** Keeps one connection up while the server is in reach, until the returned function is called. */
export function keepSocketOpen({ token, onTrouble }: SocketNeeds): Unsubscribe {
  let failures = 0;
  let round = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const hangUp = (): void => {
    round += 1;
    clearTimeout(retry);
    link?.close();
    link = null;
  };

  const dial = async (): Promise<void> => {
    hangUp();
    const thisRound = round;
    const onDrop = (): void => {
      if (round !== thisRound) return;
      hangUp();
      retry = setTimeout(dial, backoffMs(failures++));
      onTrouble();
    };
    const opened = await token()
      .then((value) =>
        openLink(value, { onEvent: (name, payload) => events.send({ name, payload }), onDrop }),
      )
      .catch(onDrop);
    if (!opened) return;
    if (round !== thisRound) return opened.close();
    link = opened;
    failures = 0;
    connections.send();
  };

  // A connection that lived through an outage may be dead without knowing it, so it is replaced.
  const stopWatching = onReachabilityChange((reachable) => (reachable ? void dial() : hangUp()));
  if (isServerReachable()) void dial();
  return () => {
    stopWatching();
    hangUp();
  };
}
