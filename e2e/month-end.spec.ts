import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';

import { expectAccessible, goOffline, openLive } from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { actOn, uploadDocument } from './support/orders.ts';
import { textPrintedBy } from './support/printing.ts';
import { button, shown } from './support/review.ts';

async function exportedRows(page: Page, list: string) {
  const saving = page.waitForEvent('download');
  await button(page, `Export ${list}`).tap();
  const download = await saving;
  expect(download.suggestedFilename()).toMatch(new RegExp(`^${list}-\\d{4}-\\d\\d-\\d\\d\\.xlsx$`));
  return (await readSheet(await download.path())).slice(1);
}

test("this month's decisions are filtered and saved as a spreadsheet", async ({ app, company }) => {
  const { id, ref } = await company.submit({ customerLabel: '=1+1' });
  await company.decide(id, 'approve');
  await company.submit({ customerLabel: 'Still waiting' });
  await openLive(app, '/app/quotations');
  const chooseMonth = async (month: string): Promise<void> => {
    await button(app, /^Filters/).tap();
    await button(app.getByRole('group', { name: 'Approved or rejected' }), month).tap();
    await expectAccessible(app);
    await button(app, 'Apply').tap();
  };

  await chooseMonth('Last month');
  await expect(shown(app, 'No quotations match.')).toBeVisible();
  await chooseMonth('This month');
  await expect(shown(app, ref)).toBeVisible();
  await expect(shown(app, 'Still waiting')).toBeHidden();
  expect(await exportedRows(app, 'quotations')).toEqual([expect.arrayContaining([ref, '=1+1', 125000.5])]);

  await app.route('**/export*', (route) =>
    route.fulfill({ status: 422, json: { code: 'rule', message: 'Too many' } }),
  );
  await button(app, 'Export quotations').tap();
  await expect(shown(app, 'Too many')).toBeVisible();
  await goOffline(app);
  await expect(button(app, 'Export quotations')).toBeDisabled();
});

test('the full record has the whole deal in time order, and office notes only when asked', async ({
  app,
  company,
}) => {
  const { admin } = company;
  const [store, unit] = [await company.store(), await company.addUnit()];
  const say = (api: typeof admin, threadId: string, body: string) =>
    api.post(`/threads/${threadId}/messages`, { body, clientId: randomUUID() });
  const { id, threadId, lines } = await company.submit();
  // Enough revisions that the short form, which the app holds, leaves the first ones out.
  for (let round = 1; round <= 6; round++) {
    await company.decide(id, 'revise', { lines: [{ ...lines[0], unitPrice: `13000${round}` }] });
    await company.resubmit(id);
  }
  await say(store.api, threadId, '<b>She agrees</b> રસીદ');
  await admin.post(`/quotations/${id}/notes`, { text: 'Slow payer' });
  const { updatedAt } = await company.decide(id, 'approve');
  const receipt = await uploadDocument(store.api, id);
  await admin.post(`/documents/${receipt.id}/verify`, { updatedAt: receipt.updatedAt });
  const confirmed = await admin.post(`/quotations/${id}/confirm-order`, { updatedAt });
  const order = await actOn(admin, confirmed, 'assign', {
    unitId: unit.id,
    productionDue: confirmed.promisedDate,
  });
  await say(unit.api, order.unitThreadId!, 'Casting today');
  await actOn(admin, order, 'cancel', { reason: 'Wedding called off' });

  await app.goto('/app/orders');
  expect(await exportedRows(app, 'orders')).toEqual([
    expect.arrayContaining([order.ref, 'Wedding called off']),
  ]);
  await app.goto(`/app/orders/${order.id}`);
  await button(app, 'Full record').tap();
  await expect(button(app, 'Make the PDF')).toBeVisible();
  await expectAccessible(app);
  const recordText = () => textPrintedBy(button(app, 'Make the PDF'));

  const plain = await recordText();
  expect(plain).toMatch(
    /submitted.*₹1,25,000\.50.*₹1,30,001\.00.*₹1,30,006\.00.*<b>She agrees<\/b> રસીદ.*approved.*verified a document.*confirmed the order.*Casting today.*Wedding called off/s,
  );
  expect(plain).not.toMatch(/Slow payer|added an office note/);
  await app.getByRole('switch', { name: 'Include office notes' }).tap();
  expect(await recordText()).toMatch(/She agrees.*Slow payer.*approved/s);
});
