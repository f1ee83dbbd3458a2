import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type Request } from '@playwright/test';
import type { TokenPair } from '@rqa/domain/schemas/auth';

/** Puts a sign-in into the browser once, so that a later sign-out or refresh is not undone by a reload. */
export async function plantTokens(page: Page, tokens: TokenPair): Promise<void> {
  await page.context().addInitScript((text) => {
    if (!location.protocol.startsWith('http') || localStorage.getItem('planted')) return;
    localStorage.setItem('planted', 'yes');
    localStorage.setItem('rqa.tokens', text);
  }, JSON.stringify(tokens));
}

export function offlineBanner(page: Page) {
  return page.getByText('Offline', { exact: true }).filter({ visible: true });
}

/** Cuts the whole network, as a tunnel does. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
}

/**
 * Blocks the API and, from the next load on, the socket, while the app's own files still load as they
 * would from a phone's disk. Reload after it for an offline cold start. The result lifts the block.
 */
export async function blockServer(page: Page): Promise<() => void> {
  let blocked = true;
  await page.context().route(
    ({ pathname }) => !/^\/app(\/|$)/.test(pathname),
    (route) => (blocked ? route.abort('internetdisconnected') : route.fallback()),
  );
  await page
    .context()
    .routeWebSocket(/socket\.io/, (socket) => (blocked ? socket.close() : socket.connectToServer()));
  return () => {
    blocked = false;
  };
}

/** Waits until the device's storage holds this text, as before a reload that must find it there. */
export async function expectStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (wanted) => Object.values(localStorage).some((value) => value.includes(wanted)),
    text,
  );
}

/** Opens a path and waits until live events reach the page, and the code of every screen has loaded. */
export async function openLive(page: Page, path: string): Promise<void> {
  const connected = new Promise<void>((resolve) => {
    // "40" is Socket.IO's packet for an accepted connection.
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    );
  });
  const inFlight = new Set<Request>();
  page.on('request', (request) => inFlight.add(request));
  page.on('requestfinished', (request) => inFlight.delete(request));
  page.on('requestfailed', (request) => inFlight.delete(request));
  const lazyScreens = page.waitForResponse(/lazyScreens/);
  await page.goto(path);
  await Promise.all([connected, lazyScreens]);
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await expect.poll(() => inFlight.size).toBe(0);
}

export async function expectAccessible(page: Page): Promise<void> {
  // Contrast is misjudged on something that is still dimmed by a tap, or fading in.
  await expect(page.locator('button:active')).toHaveCount(0);
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => ({ id, at: nodes.map(({ html }) => html.slice(0, 200)) })),
  ).toEqual([]);
}
