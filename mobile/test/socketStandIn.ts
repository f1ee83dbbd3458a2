import type { ClientEvents, ServerEvents } from '@rqa/domain/schemas/events';

import type { Link, LinkHandlers } from '@/services/realtime/socketLink';

let client: LinkHandlers | null = null;
const responders = new Map<string, (payload: any) => unknown>();

/** The server's end of the socket, in process and with the same event names. */
export const socketStandIn = {
  /** The token of each connection so far. */
  tokens: [] as string[],
  emit<Name extends keyof ServerEvents>(name: Name, payload: Parameters<ServerEvents[Name]>[0]) {
    client?.onEvent(name, payload);
  },
  /** What `respond` returns is the acknowledgement. Throwing stands for a lost one. */
  on<Name extends keyof ClientEvents>(
    name: Name,
    respond: (payload: Parameters<ClientEvents[Name]>[0]) => unknown,
  ) {
    responders.set(name, respond);
  },
  drop() {
    client?.onDrop();
  },
  reset() {
    responders.clear();
    socketStandIn.tokens = [];
  },
};

export async function openLink(token: string, handlers: LinkHandlers): Promise<Link> {
  client = handlers;
  socketStandIn.tokens.push(token);
  return {
    async ask(name, payload) {
      const respond = responders.get(name);
      if (!respond) throw new Error(`No acknowledgement for ${name}`);
      return respond(payload);
    },
    close() {
      if (client === handlers) client = null;
    },
  };
}
