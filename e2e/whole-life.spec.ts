import type { Page } from '@playwright/test';

import { expectAccessible } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { link, pickFile, writeQuotation } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';
import { directoryRow, openFromMenu } from './support/office.ts';
import { expectStage } from './support/orders.ts';
import { button, field } from './support/review.ts';
import { OWNER_EMAIL } from './support/server.ts';

async function saveSite(app: Page, noun: 'store' | 'unit', name: string, code: string): Promise<void> {
  await field(app, 'Name').fill(name);
  await field(app, 'Code').fill(code);
  await field(app, 'City').fill('Mumbai');
  await button(app, `Save ${noun}`).tap();
}

/** Copies the link of the key that has just been issued, and opens it on the other device. */
async function sendLink(app: Page, device: Page): Promise<Page> {
  await button(app, 'Copy link').tap();
  await expect(app.getByText('Link copied')).toBeVisible();
  await device.goto(await app.evaluate(() => navigator.clipboard.readText()));
  await button(app, 'Done').tap();
  return device;
}

test("from an empty company to a completed order, through the app's and the desk's screens alone", async ({
  page: app,
  server,
  openDevice,
}) => {
  test.slow();

  await test.step('the first admin signs in and gives her name', async () => {
    await app.goto('/');
    await field(app, 'Work e-mail').fill(OWNER_EMAIL);
    await button(app, 'Send code').tap();
    await field(app, 'Code').fill(await server.program.nextCode(OWNER_EMAIL));
    await button(app, 'Sign in').tap();
    await expect(app.getByText("No quotations yet. Stores' submissions will appear here.")).toBeVisible();
    await expectAccessible(app);
    await button(app, 'Add your name').tap();
    await field(app, 'Name').fill('Asha Mehta');
    await button(app, 'Save name').tap();
    await expect(app.getByText('What is your name?')).toBeHidden();
  });

  const store = await test.step('she adds a store and sends its link', async () => {
    await button(app, 'Add a store').tap();
    await saveSite(app, 'store', 'Zaveri Bazaar', 'S01');
    await button(app, 'Get its link').tap();
    return sendLink(app, await openDevice());
  });

  const unit = await test.step('and then a unit', async () => {
    await openFromMenu(app, 'Units');
    await button(app, 'Add unit').tap();
    await app.getByRole('checkbox', { name: 'Raw stone' }).tap();
    await saveSite(app, 'unit', 'Surat Works', 'U01');
    await directoryRow(app, 'Surat Works').tap();
    await field(app, 'Key label').fill('Surat desk');
    await button(app, 'Issue key').tap();
    const device = await sendLink(app, await openDevice());
    await button(app, 'Back').tap();
    await expect(button(app, 'Add unit')).toBeVisible();
    await button(app, 'Back').tap();
    return device;
  });

  await test.step('the store submits, and accepts her revision', async () => {
    await button(store, 'New quotation').click();
    await store.getByLabel('Type', { exact: true }).selectOption('raw_stone');
    await writeQuotation(store);
    await field(store, 'Description, line 1').fill('Rough emerald');
    await field(store, 'Carat weight, line 1').fill('4.125');
    await field(store, 'Requirements').fill('Untreated, with a certificate.');
    await button(store, 'Submit quotation').click();

    await button(app, 'Start review').tap();
    await expect(app.getByTestId('line-1')).toContainText('₹1,25,000.50');
    await button(app, 'Revise').tap();
    await field(app, 'Unit price, line 1').fill('64,000.25');
    await field(app, 'Note').fill('The certificate costs extra');
    await button(app, 'Send revision').tap();

    const changes = store.getByRole('region', { name: 'What head office changed' });
    await expect(changes).toContainText('₹62,500.25 → ₹64,000.25');
    await expect(changes).toContainText(/Note from Asha Mehta.*The certificate costs extra/);
    await button(store, 'Accept revision').click();
  });

  await test.step('she approves, verifies the receipt and assigns the order', async () => {
    await expect(app.getByTestId('overview')).toContainText('Revision 3');
    await button(app, 'Approve').tap();
    await button(app, 'Confirm approval').tap();
    await button(app, 'Validate documents').tap();
    await expect(app.getByText('Not uploaded yet.')).toBeVisible();

    await expect(store.getByText('head office needs: Sales receipt')).toBeVisible();
    await pickFile(store, 'Add a document', 'receipt.pdf', Buffer.from('%PDF-1.4\n%%EOF\n'));
    await button(store, 'Send document').click();
    await button(app, 'Verify receipt.pdf').tap();
    await button(app, 'Confirm order').tap();
    await button(app, 'Create order').tap();
    await app.getByLabel('Production due').fill(daysFromToday(20));
    await app.getByRole('radio', { name: 'Surat Works' }).tap();
    await field(app, 'Instruction').fill('Pack each stone apart');
    await button(app, 'Send to the unit').tap();
    await expectStage(app, 'assigned');
    await link(store, 'Follow the order').click();
  });

  await test.step('the unit reports each stage', async () => {
    await link(unit, /^O-/).click();
    await expect(unit.getByText('Pack each stone apart')).toBeVisible();
    for (const [stage, percent] of [
      ['in_production', '10'],
      ['qc', '90'],
      ['ready', '100'],
    ] as const) {
      await expect(field(unit, 'Percent done')).toHaveValue('');
      await unit.getByLabel('Stage').selectOption(stage);
      await field(unit, 'Percent done').fill(percent);
      await button(unit, 'Send report').click();
      await expectStage(app, stage);
    }
  });

  await test.step('she dispatches and completes it, as the store sees', async () => {
    await button(app, 'Mark dispatched').tap();
    await field(app, 'Carrier').fill('Blue Dart');
    await button(app, 'Confirm dispatch').tap();
    await button(app, 'Mark completed').tap();
    await button(app, 'Confirm completion').tap();
    await expectStage(app, 'completed');
    await expect(store.getByRole('main')).toContainText(/Completed.*Blue Dart.*₹1,28,000\.50/);

    await button(app, 'Back').tap();
    await expect(app.getByTestId('overview')).toContainText('Converted');
  });
});
