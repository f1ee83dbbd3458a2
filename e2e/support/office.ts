import type { Locator, Page } from '@playwright/test';

export function control(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function textField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function directoryRow(page: Page, text: string): Locator {
  return page.getByTestId('directory-row').filter({ hasText: text, visible: true });
}

export async function openFromMenu(page: Page, entry: string): Promise<void> {
  await control(page, 'Menu').tap();
  await page.getByRole('dialog').getByRole('button', { name: entry }).tap();
}

/** Makes one API path answer with a server error. The result ends that. */
export async function breakPath(page: Page, path: string): Promise<() => Promise<void>> {
  const matches = ({ pathname }: URL) => pathname === path;
  await page.route(matches, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'The database is busy' } }),
  );
  return () => page.unroute(matches);
}
