import { io, type Socket } from 'socket.io-client';

// Tests assert on answers, so they read them untyped.
export type Json = ReturnType<typeof JSON.parse>;
type Headers = Record<string, string>;

export interface Reply {
  status: number;
  body: Json;
  headers: Response['headers'];
}

export interface Listener {
  socket: Socket;
  /** Every payload received so far for this event. Wait for one with `expect.poll`. */
  received: (event: string) => Json[];
}

/** One caller of a running server. `get`, `post` and `patch` answer the body, and throw unless the status is 200. */
export class Client {
  constructor(
    readonly url: string,
    public token?: string,
    private readonly sockets: Socket[] = [],
  ) {}

  async send(method: string, path: string, body?: unknown, headers: Headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : await response.text(),
    };
  }

  private async succeed(method: string, path: string, body?: unknown, headers?: Headers): Promise<Json> {
    const reply = await this.send(method, path, body, headers);
    if (reply.status !== 200)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body: unknown = {}, headers?: Headers) => this.succeed('POST', path, body, headers);
  patch = (path: string, body: unknown, headers?: Headers) => this.succeed('PATCH', path, body, headers);

  /** Every item of a list, following its cursors. */
  async all(path: string): Promise<Json[]> {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** Rejects if the server refuses the socket; the error's `data` is then `{code, message}`. */
  async connect(): Promise<Listener> {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.token },
      reconnection: false,
      forceNew: true,
    });
    this.sockets.push(socket);
    const events: [string, Json][] = [];
    socket.onAny((event, payload) => events.push([event, payload]));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return {
      socket,
      received: (event) => events.filter(([name]) => name === event).map(([, payload]) => payload),
    };
  }
}
