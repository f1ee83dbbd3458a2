import type { Page } from '@playwright/test';

import { plainImage } from '../server/test/support/images.ts';
import { expectAccessible, openLive } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { openDesk } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';
import { actOn, expectStage, orderAt, readyToOrder, uploadDocument } from './support/orders.ts';
import { button, CONFLICT, field, sheet, shown } from './support/review.ts';

const overview = (page: Page) => page.getByTestId('order-overview');

test('an upload marks its row, is found by the filter, and is checked beside the amount due', async ({
  app,
  company,
}) => {
  await readyToOrder(company);
  const { id, ref } = await company.submit({ customerLabel: 'Kavita Rao' });
  await company.decide(id, 'approve');
  await openLive(app, '/app/quotations');
  const rows = app.getByTestId('quotation-row');
  await expect(rows).toHaveCount(2);
  const photo = await plainImage(600, 900, 'beige').png().toBuffer();
  await uploadDocument((await company.store()).api, id, 'receipt.png', 'sales_receipt', photo);
  await expect(rows.filter({ hasText: '1 document to check' })).toContainText(ref);

  await app.getByRole('button', { name: /^Filter/ }).tap();
  await app.getByRole('switch', { name: 'Documents to check only' }).tap();
  await button(app, 'Apply').tap();
  await expect(rows).toHaveText([new RegExp(ref)]);
  await rows.tap();
  await button(app, 'Validate documents').tap();
  await expect(app.getByTestId('total-due')).toContainText('₹1,25,000.50');
  await button(app, 'Open receipt.png').tap();
  await expect(shown(app, '₹1,25,000.50 due from Kavita Rao')).toBeVisible();
});

for (const live of [true, false]) {
  test(`a corrected receipt is announced before the order is made, ${live ? 'live' : 'with no socket'}`, async ({
    app,
    company,
  }) => {
    const { id } = await readyToOrder(company);
    const path = `/app/quotations/${id}/documents`;
    if (!live) await app.routeWebSocket(/socket\.io/, () => {});
    await (live ? openLive(app, path) : app.goto(path));
    await button(app, 'Confirm order').tap();
    await uploadDocument((await company.store()).api, id, 'corrected.pdf');
    if (!live) await button(app, 'Create order').tap();

    await expect(sheet(app)).toContainText(CONFLICT);
    await expect(sheet(app)).toContainText('uploaded a document');
    await expect(button(app, 'Create order')).toBeDisabled();
    await button(app, 'Reload').tap();
    await expect(sheet(app)).toContainText(/Not checked yet.*corrected\.pdf/);
    await button(app, 'Check first').tap();
    await button(app, 'Verify corrected.pdf').tap();
    await expect(button(app, 'Reject instead')).toHaveCount(2);
    await button(app, 'Confirm order').tap();
    await button(app, 'Create order').tap();
    await expect(button(app, 'Send to the unit')).toBeVisible();
  });
}

test('the design sheet is ticked and the receipt is not, and the unit gets what the admin was shown', async ({
  app,
  company,
}) => {
  const unit = await company.addUnit();
  const { id, updatedAt } = await readyToOrder(company);
  const { api } = await company.store();
  await uploadDocument(api, id, 'sketch.png', 'design_sheet', await plainImage(300, 300).png().toBuffer());
  await uploadDocument(api, id, 'passport.pdf', 'id_proof');
  await uploadDocument(api, id, 'sizes.pdf', 'other');
  const order = await company.admin.post(`/quotations/${id}/confirm-order`, { updatedAt });
  await app.goto(`/app/orders/${order.id}`);
  await button(app, 'Assign unit').tap();
  await expect(app.getByRole('checkbox', { checked: true })).toHaveText([/sketch\.png/]);
  await app.getByRole('checkbox', { name: 'sizes.pdf' }).tap();
  const preview = app.getByTestId('unit-preview');
  await expect(preview).toContainText(/A solitaire ring.*sketch\.png\s+sizes\.pdf/s);
  await expect(preview).not.toContainText('₹');
  await expectAccessible(app);
  await app.getByRole('radio').tap();
  await app.getByLabel('Production due').fill(daysFromToday(10));
  await button(app, 'Send to the unit').tap();
  await expect(app.getByTestId('shared-files')).toContainText('sketch.png');

  await openDesk(app, unit, `/orders/${order.id}`);
  const files = app.getByRole('region', { name: 'Files' });
  await expect(files.getByRole('button')).toHaveText([/sketch\.png/, /sizes\.pdf/]);
  await expect(files.locator('img')).toHaveJSProperty('complete', true);
});

test('rework starts the percentage again for all, and only the store is not told why', async ({
  app,
  company,
}) => {
  const unit = await company.addUnit();
  const order = await orderAt(company, 'qc', { unit });
  const report = () => unit.api.post(`/partner/orders/${order.id}/updates`, { stage: 'qc', percent: 95 });
  await report();
  await openLive(app, '/app/orders');
  await app.getByTestId('order-row').filter({ hasText: '95% done' }).tap();
  await expect(overview(app)).toContainText('95%');
  await expect(shown(app, 'advanced production to Quality check')).toBeVisible();
  await button(app, 'Record rework').tap();
  await field(app, 'Reason').fill('Stone is loose');
  await button(app, 'Confirm rework').tap();
  await expect(overview(app)).toContainText(/Quality check 0%.*Stone is loose/);
  await expectStage(app, 'qc');
  await expectAccessible(app);

  await report();
  await openDesk(app, unit, `/orders/${order.id}`);
  await expect(shown(app, 'Stone is loose').first()).toBeVisible();
  await field(app, 'Reason').fill('Prong cracked');
  await button(app, 'Record rework').tap();
  await expect(app.getByRole('region', { name: 'Progress', exact: true })).toContainText('Prong cracked');
  await expectAccessible(app);

  await app.evaluate(() => localStorage.clear());
  await openDesk(app, await company.store(), `/orders/${order.id}`);
  await expect(shown(app, 'Quality check, 0%')).toBeVisible();
  await expect(app.locator('body')).not.toContainText(/95%|Prong|loose|Record rework/);
});

test('a tracking reference is added after dispatch, on the record', async ({ app, company }) => {
  const order = await orderAt(company, 'dispatched', { unit: await company.addUnit() });
  await app.goto(`/app/orders/${order.id}`);
  await button(app, 'Correct the shipment').tap();
  await expect(field(app, 'Carrier')).toHaveValue('Sequel Logistics');
  await button(app, 'Save shipment').tap();
  await expect(sheet(app)).toContainText('Change the carrier or the tracking reference');
  await field(app, 'Tracking reference').fill('SQ4471');
  await button(app, 'Save shipment').tap();
  await expect(overview(app)).toContainText('SQ4471');
  await expect(app.getByTestId('timeline')).toContainText('Tracking reference: none → SQ4471');
});

test('a missed promise and a deactivated unit are marked until the goods leave', async ({ app, company }) => {
  const unit = await company.addUnit();
  const missed = { promisedDate: daysFromToday(-1), acceptLate: true };
  const dispatched = await orderAt(company, 'ready', { unit });
  await actOn(company.admin, dispatched, 'dates', missed);
  await actOn(company.admin, dispatched, 'dispatch', { carrier: 'BVC' });
  await orderAt(company, 'confirmed', { requestedDate: daysFromToday(0) });
  const unassigned = await actOn(company.admin, await orderAt(company, 'confirmed'), 'dates', missed);
  const ready = await actOn(company.admin, await orderAt(company, 'ready', { unit }), 'dates', missed);
  await company.admin.patch(`/units/${unit.id}`, { updatedAt: unit.updatedAt, active: false });

  await app.goto('/app/orders');
  const marked = (hasText: string) => app.getByTestId('order-row').filter({ hasText });
  await expect(marked('Past promised date')).toHaveCount(2);
  await expect(marked('Past promised date').filter({ hasText: unassigned.ref })).toBeVisible();
  await expect(marked('Unit deactivated')).toHaveText([new RegExp(ready.ref)]);
  await marked('Unit deactivated').tap();
  await expect(overview(app)).toContainText(/Past promised date.*Unit deactivated/);
  await button(app, 'Cancel order').tap();
  await expect(sheet(app)).toContainText('The store reads the reason');
});
