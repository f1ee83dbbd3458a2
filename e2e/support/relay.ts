import type { Page, Request, Route } from '@playwright/test';

export const FAULTS = ['loses the request', 'loses the reply', 'stalls', 'answers HTML'] as const;
export type Fault = (typeof FAULTS)[number];

const SIGN_IN_PAGE = { contentType: 'text/html', body: '<!doctype html><title>Hotel Wi-Fi</title>' };
const isWrite = (request: Request) =>
  request.method() !== 'GET' && !/\/(open|read|settle)$/.test(new URL(request.url()).pathname);

/** Stands between the page and the server. The app's own files always pass, as they would from a phone's disk. */
export class Relay {
  /** Every write that the page has sent. */
  writes: Request[] = [];
  private next: Fault | null = null;
  private fault: Fault | null = null;
  private stalled: Route[] = [];
  private caught = () => {};

  static async on(page: Page): Promise<Relay> {
    const relay = new Relay();
    await page.route(
      ({ pathname }) => !/^\/app(\/|$)/.test(pathname),
      (route) => relay.pass(route),
    );
    await page.routeWebSocket(/socket\.io/, (socket) =>
      relay.fault ? socket.close() : socket.connectToServer(),
    );
    return relay;
  }

  /** The link breaks at the next write, and stays broken. Resolves once that write has met the fault. */
  breakAtNextWrite(fault: Fault): Promise<void> {
    this.next = fault;
    return new Promise((resolve) => (this.caught = resolve));
  }

  async mend(): Promise<void> {
    this.fault = null;
    // One that the page has given up on can no longer be ended.
    await Promise.allSettled(this.stalled.splice(0).map((route) => route.abort()));
  }

  /** The last write reaches the server after all, as one held up in a buffer does. Resolves to the status. */
  async deliverLate(): Promise<number> {
    const request = this.writes.at(-1)!;
    const init = { method: request.method(), headers: request.headers(), body: request.postData() };
    return (await fetch(request.url(), init)).status;
  }

  private async pass(route: Route): Promise<void> {
    if (isWrite(route.request())) {
      this.writes.push(route.request());
      if (this.next) {
        [this.fault, this.next] = [this.next, null];
        if (this.fault === 'loses the reply') await route.fetch();
        this.caught();
      }
    }
    if (this.fault === null) await route.fallback();
    else if (this.fault === 'stalls') this.stalled.push(route);
    else if (this.fault === 'answers HTML') await route.fulfill(SIGN_IN_PAGE);
    else await route.abort('connectionreset');
  }
}
