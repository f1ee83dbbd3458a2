import type { Page } from '@playwright/test';

import { Client } from '../server/test/support/client.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { expectStage, uploadDocument } from './support/orders.ts';
import { button, field } from './support/review.ts';
import { OWNER_EMAIL } from './support/server.ts';

/** Adds a store or a unit from the menu, and gives the key that is issued for it. */
async function addWithKey(page: Page, noun: 'store' | 'unit', name: string, code: string): Promise<string> {
  await button(page, 'Menu').tap();
  await button(page.getByRole('dialog'), noun === 'store' ? 'Stores' : 'Units').tap();
  await button(page, `Add ${noun}`).tap();
  await field(page, 'Name').fill(name);
  await field(page, 'Code').fill(code);
  await field(page, 'City').fill('Mumbai');
  if (noun === 'unit') await page.getByRole('checkbox', { name: 'Raw stone' }).tap();
  await button(page, `Save ${noun}`).tap();

  await page.getByRole('button', { name }).tap();
  await field(page, 'Key label').fill(`${name} desk`);
  await button(page, 'Issue key').tap();
  await button(page, 'Copy').tap();
  await expect(page.getByText(/copied/i)).toBeVisible();
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Done').tap();
  await button(page, 'Back').tap();
  await expect(button(page, `Add ${noun}`)).toBeVisible();
  await button(page, 'Back').tap();
  return key;
}

test('from an empty database to a completed order, with only the app and the partner routes', async ({
  page,
  server,
}) => {
  test.slow();
  await page.goto('/');
  await field(page, 'Work e-mail').fill(OWNER_EMAIL);
  await button(page, 'Send code').tap();
  await field(page, 'Code').fill(await server.program.nextCode(OWNER_EMAIL));
  await button(page, 'Sign in').tap();
  const store = new Client(server.url, await addWithKey(page, 'store', 'Zaveri Bazaar', 'S01'));
  const unit = new Client(server.url, await addWithKey(page, 'unit', 'Surat Works', 'U01'));

  const quotation = await store.post('/partner/quotations', {
    customerLabel: 'Meera Iyer',
    type: 'raw_stone',
    requirements: 'Untreated, with a certificate.',
    requestedDate: daysFromToday(30),
    currency: 'INR',
    lines: [{ description: 'Rough emerald', quantity: 2, unitPrice: '62500.25', caratWeight: '4.125' }],
  });
  await button(page, 'Start review').tap();
  await button(page, 'Approve').tap();
  await button(page, 'Confirm approval').tap();
  await button(page, 'Validate documents').tap();
  await expect(page.getByText('Not uploaded yet.')).toBeVisible();

  await uploadDocument(store, quotation.id);
  await button(page, 'Verify receipt.pdf').tap();
  await button(page, 'Confirm order').tap();
  await button(page, 'Create order').tap();
  await page.getByLabel('Production due').fill(daysFromToday(20));
  await page.getByRole('radio', { name: 'Surat Works' }).tap();
  await field(page, 'Instruction').fill('Pack each stone apart');
  await button(page, 'Send to the unit').tap();
  await expectStage(page, 'assigned');

  const [{ id }] = (await unit.get('/partner/orders')).items;
  expect((await unit.get(`/partner/orders/${id}`)).instructions).toMatchObject([
    { text: 'Pack each stone apart' },
  ]);
  for (const [stage, percent] of [
    ['in_production', 10],
    ['qc', 90],
    ['ready', 100],
  ] as const) {
    await unit.post(`/partner/orders/${id}/updates`, { stage, percent });
    await expectStage(page, stage);
  }
  await button(page, 'Mark dispatched').tap();
  await field(page, 'Carrier').fill('Blue Dart');
  await button(page, 'Confirm dispatch').tap();
  await button(page, 'Mark completed').tap();
  await button(page, 'Confirm completion').tap();
  await expectStage(page, 'completed');
  expect(await store.get(`/partner/orders/${id}`)).toMatchObject({
    status: 'completed',
    total: '125000.50',
    carrier: 'Blue Dart',
  });

  await button(page, 'Back').tap();
  await expect(page.getByTestId('overview')).toContainText('Converted');
});
