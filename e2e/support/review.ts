import { expect, type Locator, type Page } from '@playwright/test';

export const CONFLICT = 'Changed by someone else — reload';

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');
/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export function someLines(count: number, unitPrice = '100') {
  return Array.from({ length: count }, (_, index) => ({
    description: `Bangle ${index + 1}`,
    quantity: 1,
    unitPrice,
  }));
}

export async function openForReview(page: Page, id: string): Promise<void> {
  await page.goto(`/app/quotations/${id}`);
  await expect(page.getByTestId('overview')).toContainText('Under review');
}

export async function openRevision(page: Page, id: string): Promise<void> {
  await openForReview(page, id);
  await button(page, 'Revise').tap();
  await expect(field(page, 'Quantity, line 1')).toBeVisible();
}

/** The server carries out the first such request, but its reply never arrives. */
export async function loseFirstReply(page: Page, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

/** The page gets no live events, nor the catch-up after a connect, as on a network that blocks WebSockets. */
export async function silenceEvents(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, () => undefined);
}
