import { showDate } from '@rqa/domain/calendar';

import { expectAccessible, goOffline, goOnline, openLive } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { expectStage, readyToOrder, uploadDocument } from './support/orders.ts';
import { button, CONFLICT, field } from './support/review.ts';

test('check 6: with the sales receipt pending, Confirm order is disabled and says what is missing', async ({
  app,
  company,
}) => {
  const { id } = await company.submit();
  await company.decide(id, 'approve');
  await uploadDocument((await company.store()).api, id);

  await app.goto(`/app/quotations/${id}`);
  await button(app, 'Validate documents').tap();
  await expect(app.getByTestId('upload')).toContainText('Pending');
  await expect(button(app, 'Confirm order')).toBeDisabled();
  await expect(app.getByText('Missing: sales_receipt', { exact: true })).toBeVisible();
  await expectAccessible(app);

  await button(app, 'Verify receipt.pdf').tap();
  await expect(button(app, 'Confirm order')).toBeEnabled();
  await expect(app.getByText('Missing:')).toBeHidden();

  await button(app, 'Reject instead').tap();
  await app.getByLabel('Reason').fill('Another customer’s receipt');
  await button(app, 'Confirm rejection').tap();
  await expect(app.getByText('Missing: sales_receipt', { exact: true })).toBeVisible();
});

test('check 7: after confirming, only active units with the capability are offered', async ({
  app,
  company,
}) => {
  await company.addUnit({ code: 'U01', name: 'Gold Only', capabilities: ['jewellery'] });
  const cutters = await company.addUnit({ code: 'U02', name: 'Stone Cutters', capabilities: ['raw_stone'] });
  const closed = await company.addUnit({ code: 'U03', name: 'Closed Works' });
  await company.admin.patch(`/units/${closed.id}`, { updatedAt: closed.updatedAt, active: false });
  const { id } = await readyToOrder(company, {
    type: 'raw_stone',
    lines: [{ description: 'Rough emerald', quantity: 1, unitPrice: '90000', caratWeight: '4.125' }],
  });

  await app.goto(`/app/quotations/${id}/documents`);
  await button(app, 'Confirm order').tap();
  await expect(app.getByLabel('Promised date')).toHaveValue(daysFromToday(30));
  await app.getByLabel('Promised date').fill(daysFromToday(35));
  await expectAccessible(app);
  await button(app, 'Create order').tap();

  await expect(app.getByRole('radio')).toHaveText([/Stone Cutters.*0 open orders/]);
  await button(app, 'Send to the unit').tap();
  await expect(app.getByText('Choose a unit')).toBeVisible();
  await expect(app.getByText('Choose a date')).toBeVisible();
  await expectAccessible(app);

  await app.getByRole('radio').tap();
  await app.getByLabel('Production due').fill(daysFromToday(20));
  await field(app, 'Instruction').fill('Keep the rough whole');
  await button(app, 'Send to the unit').tap();
  await expectStage(app, 'assigned');
  await expect(app.getByTestId('production-plan')).toContainText(showDate(daysFromToday(35)));
  await expect(app.getByTestId('instructions')).toContainText('Keep the rough whole');
  expect((await cutters.api.get('/partner/orders')).items).toMatchObject([
    { productionDue: daysFromToday(20) },
  ]);
});

test('a rejected upload needs a reason and stays visible, and its replacement arrives live', async ({
  app,
  company,
}) => {
  const store = await company.addStore({
    requiredDocuments: { jewellery: ['sales_receipt', 'id_proof'], raw_stone: [] },
  });
  const { id } = await company.submit({}, store);
  await company.decide(id, 'approve');
  await uploadDocument(store.api, id, 'blurred.pdf');
  await openLive(app, `/app/quotations/${id}/documents`);
  await expect(app.getByText('Missing: sales_receipt, id_proof')).toBeVisible();

  await button(app, 'Reject blurred.pdf').tap();
  await button(app, 'Confirm rejection').tap();
  await expect(app.getByText('Reason required')).toBeVisible();
  await app.getByLabel('Reason').fill('The amount cannot be read');
  await button(app, 'Confirm rejection').tap();
  await expect(app.getByTestId('upload')).toContainText(/Rejected.*The amount cannot be read/);

  await uploadDocument(store.api, id, 'રસીદ 1.pdf');
  await button(app, 'Verify રસીદ 1.pdf').tap();
  await expect(app.getByText('Missing: id_proof', { exact: true })).toBeVisible();
  await expect(app.getByTestId('upload')).toHaveText([/Verified/, /Rejected/]);
});

test('an uploaded image can be looked at before it is verified, and nothing can be done offline', async ({
  app,
  company,
}) => {
  const { id } = await company.submit();
  await company.decide(id, 'approve');
  await uploadDocument(
    (await company.store()).api,
    id,
    'receipt.png',
    'sales_receipt',
    await app.screenshot(),
  );
  await openLive(app, `/app/quotations/${id}/documents`);

  await app.getByRole('button', { name: /^Open receipt\.png/ }).tap();
  await expect
    .poll(() =>
      app
        .getByRole('dialog')
        .locator('img')
        .first()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await app.keyboard.press('Escape');

  await goOffline(app);
  await expect(button(app, 'Verify receipt.png')).toBeDisabled();
  await expect(button(app, 'Reject receipt.png')).toBeDisabled();
  await goOnline(app);
  await expect(button(app, 'Verify receipt.png')).toBeEnabled();
});

test('two admins confirming at once make one order, and the slower is led to it', async ({
  app,
  colleague,
  company,
}) => {
  const { id } = await readyToOrder(company);
  const pages = [app, colleague.page];
  // Both requests are held until both have been made, so each admin acts on the same version.
  const held: (() => void)[] = [];
  for (const page of pages) {
    await page.route('**/confirm-order', async (route) => {
      await new Promise<void>(
        (release) => held.push(release) === pages.length && held.forEach((each) => each()),
      );
      await route.continue();
    });
    await openLive(page, `/app/quotations/${id}/documents`);
    await button(page, 'Confirm order').click();
  }
  const replies = pages.map((page) => page.waitForResponse('**/confirm-order'));
  for (const page of pages) await button(page, 'Create order').click();
  const statuses = (await Promise.all(replies)).map((reply) => reply.status());

  const slower = pages[statuses.indexOf(409)]!;
  await expect(
    pages.find((page) => page !== slower)!.getByRole('heading', { name: 'Assign unit' }),
  ).toBeVisible();
  await expect(slower.getByText(CONFLICT)).toBeVisible();
  await button(slower, 'Reload').click();
  await button(slower, 'Open the order').click();
  await expectStage(slower, 'confirmed');
  expect((await company.admin.get('/orders')).items).toHaveLength(1);
});
