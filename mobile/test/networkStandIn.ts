import { request, type ClientRequest } from 'node:http';

/** Sends a native event to the app's JavaScript. */
export type Emit = (event: string, payload: unknown) => void;

interface Query {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
  responseType: 'text' | 'base64';
}

/** The native half of React Native's XMLHttpRequest, on Node's HTTP client. It sends no files. */
export function networkStandIn(emit: Emit) {
  const open = new Map<number, ClientRequest>();
  let lastId = 0;

  function send(id: number, { method, url, headers, data, responseType }: Query) {
    const complete = (problem: string | null) =>
      open.delete(id) && emit('didCompleteNetworkResponse', [id, problem, false]);
    const sent = request(url, { method, headers, agent: false }, (response) => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk) => chunks.push(chunk));
      response.on('end', () => {
        emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
        const body = Buffer.concat(chunks).toString(responseType === 'base64' ? 'base64' : 'utf8');
        emit('didReceiveNetworkData', [id, body]);
        complete(null);
      });
    });
    open.set(id, sent);
    sent.on('error', ({ message }) => complete(message)).end(data.string);
  }

  const shared = {
    addListener() {},
    removeListeners() {},
    abortRequest: (id: number) => open.get(id)?.destroy(),
  };
  return {
    isIdle: () => open.size === 0,
    ios: {
      ...shared,
      sendRequest(query: Query, onStarted: (id: number) => void) {
        send(++lastId, query);
        onStarted(lastId);
      },
    },
    android: {
      ...shared,
      sendRequest(method: string, url: string, id: number, headers: [string, string][], ...rest: any[]) {
        const [data, responseType] = rest;
        send(id, { method, url, headers: Object.fromEntries(headers), data, responseType });
      },
    },
  };
}
