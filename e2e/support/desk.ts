import type { Page } from '@playwright/test';
import { deskLink } from '@rqa/domain/desk-link';

import { daysFromToday, type WithApi } from './company.ts';
import { field } from './review.ts';

export async function openDesk(page: Page, site: WithApi<object>, path?: string): Promise<void> {
  await page.goto(deskLink('', site.api.token!));
  await page.getByRole('navigation').waitFor();
  if (path) await page.goto(`/desk${path}`);
}

export const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });

/** Fills in a new quotation for two rings at ₹62,500.25. */
export async function writeQuotation(page: Page): Promise<void> {
  await field(page, 'Customer').fill('Meera Iyer');
  await page.getByLabel('Requested date').fill(daysFromToday(30));
  await field(page, 'Description, line 1').fill('Gold ring');
  await field(page, 'Quantity, line 1').fill('2');
  await field(page, 'Unit price, line 1').fill('62,500.25');
}

export async function pickFile(page: Page, label: string, name: string, buffer: Buffer): Promise<void> {
  await page.getByLabel(label).setInputFiles({ name, mimeType: 'application/octet-stream', buffer });
}
