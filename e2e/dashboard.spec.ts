import { blockServer, expectAccessible, expectStored, offlineBanner, openLive } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { expectQuotations, refsTopDown } from './support/lists.ts';
import { breakPath, control } from './support/office.ts';
import { orderAt } from './support/orders.ts';

test('check 2: a submission raises the Submitted count live, and a new_quote notification arrives', async ({
  app,
  company,
}) => {
  await company.store();
  await openLive(app, '/');
  await expect(app.getByText("No quotations yet. Stores' submissions will appear here.")).toBeVisible();
  await expect(control(app, 'Submitted, 0')).toBeVisible();
  await expectAccessible(app);

  const { ref } = await company.submit();

  await expect(control(app, 'Submitted, 1')).toBeVisible();
  await expect(app.getByTestId('activity')).toContainText('Store desk submitted');
  await control(app, 'Notifications, 1 unread').tap();
  await expect(app.getByTestId('inbox-row')).toHaveAccessibleName(new RegExp(`^Unread. ${ref}`));
  expect((await company.admin.get('/notifications')).items).toMatchObject([{ category: 'new_quote', ref }]);
});

test('check 8: an order in production that was due yesterday is under Overdue', async ({ app, company }) => {
  const unit = await company.addUnit();
  const late = await orderAt(company, 'in_production', { unit, productionDue: daysFromToday(-1) });
  await orderAt(company, 'in_production', { unit, productionDue: daysFromToday(0) });
  await orderAt(company, 'ready', { unit, productionDue: daysFromToday(-1) });

  await app.goto('/');
  const overdue = app.getByTestId('overdue').getByRole('button');
  await expect(overdue).toHaveText([new RegExp(late.ref)]);
  await expect(control(app, 'Overdue, 1')).toBeVisible();
  await expectAccessible(app);

  await overdue.tap();
  await expect(app).toHaveURL(`/app/orders/${late.id}`);
});

test('each tile opens exactly the records that it counts', async ({ app, company }) => {
  const unit = await company.addUnit();
  const [submitted, opened, approved] = [
    await company.submit(),
    await company.submit(),
    await company.submit(),
  ];
  await company.admin.post(`/quotations/${opened.id}/open`);
  await company.decide(approved.id, 'approve');
  await orderAt(company, 'confirmed');
  const late = await orderAt(company, 'assigned', { unit, productionDue: daysFromToday(-2) });
  const ready = await orderAt(company, 'ready', { unit });
  const dispatched = await orderAt(company, 'dispatched', { unit });

  await app.goto('/');
  for (const [tile, records] of Object.entries({
    Submitted: [submitted],
    'Under review': [opened],
    'Awaiting documents': [approved],
    'In production': [ready, late],
    Overdue: [late],
    Dispatched: [dispatched],
  })) {
    await control(app, `${tile}, ${records.length}`).tap();
    const rows = app.getByTestId(/^(quotation|order)-row$/).filter({ visible: true });
    await expect.poll(() => refsTopDown(rows)).toEqual(records.map(({ ref }) => ref));
    await app.getByRole('tab', { name: 'Dashboard' }).tap();
  }
});

test('the store filter narrows everything, and the unit filter only orders', async ({ app, company }) => {
  const unit = await company.addUnit();
  await company.addUnit({ code: 'U02', name: 'Jaipur Lapidary' });
  await orderAt(company, 'in_production', { unit });
  await company.submit();
  const other = await company.submit({}, await company.addStore({ code: 'S02', name: 'Karol Bagh' }));

  await app.goto('/');
  await expect(control(app, 'In production, 1')).toBeVisible();
  await control(app, 'Unit: All units').tap();
  await app.getByRole('radio', { name: 'Jaipur Lapidary' }).tap();
  await expect(control(app, 'In production, 0')).toBeVisible();
  await expect(control(app, 'Submitted, 2')).toBeVisible();

  await control(app, 'Store: All stores').tap();
  await app.getByRole('radio', { name: 'Karol Bagh' }).tap();
  await control(app, 'Submitted, 1').tap();
  await expectQuotations(app, [other]);

  await app.getByRole('tab', { name: 'Dashboard' }).tap();
  await control(app, 'Clear filters').tap();
  await expect(control(app, 'In production, 1')).toBeVisible();
});

test('Start review opens the longest-waiting quotation, and the next one once that is decided', async ({
  app,
  company,
}) => {
  const [first, second] = [await company.submit(), await company.submit(), await company.submit()];
  await openLive(app, '/');
  await expect(app.getByTestId('waiting')).toContainText(first.ref);
  expect((await company.admin.get(`/quotations/${first.id}`)).status).toBe('submitted');

  await control(app, 'Start review').tap();
  await expect(app).toHaveURL(`/app/quotations/${first.id}`);
  await control(app, 'Approve').tap();
  await control(app, 'Confirm approval').tap();
  await expect(control(app, 'Next')).toBeVisible();
  await control(app, 'Back').tap();

  await expect(control(app, 'Awaiting documents, 1')).toBeVisible();
  await control(app, 'Start review').tap();
  await expect(app).toHaveURL(`/app/quotations/${second.id}`);
});

test('a failed load says why and retries; offline, the saved figures show', async ({ app, company }) => {
  await company.submit();
  const mend = await breakPath(app, '/dashboard');
  await openLive(app, '/');
  await expect(app.getByText('The database is busy')).toBeVisible();
  await expectAccessible(app);
  await mend();
  await control(app, 'Retry').tap();
  await expect(control(app, 'Submitted, 1')).toBeVisible();

  await expectStored(app, 'awaitingDocuments');
  await blockServer(app);
  await app.reload();
  await expect(offlineBanner(app)).toBeVisible();
  await expect(control(app, 'Submitted, 1')).toBeVisible();
});
