import type { Page } from '@playwright/test';

import { expectAccessible, expectStored, offlineBanner, openLive } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { directoryRow } from './support/office.ts';
import { actOn, orderAt, readyToOrder } from './support/orders.ts';
import { Relay, type Fault } from './support/relay.ts';
import {
  button,
  CONFLICT,
  field,
  openForReview,
  openRevision,
  sheet,
  shown,
  silenceEvents,
  someLines,
} from './support/review.ts';

const notice = (page: Page) => page.getByTestId('pending-write').filter({ visible: true });

async function confirmInto(relay: Relay, fault: Fault, page: Page, name: string) {
  await Promise.all([relay.breakAtNextWrite(fault), button(page, name).tap()]);
  await expect(notice(page)).toContainText('Not confirmed yet');
}

test('the record and its row say that an approval is not confirmed, and then that it was not sent', async ({
  app,
  company,
}) => {
  const { ref } = await company.submit();
  const relay = await Relay.on(app);
  await app.goto('/app/quotations');
  await app.getByText(ref).tap();
  await expect(app.getByTestId('overview')).toContainText('Under review');
  await button(app, 'Approve').tap();
  await confirmInto(relay, 'answers HTML', app, 'Confirm approval');
  await button(app, 'Close').tap();
  await expect(offlineBanner(app)).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Back').tap();
  const row = app.getByTestId('quotation-row');
  await expect(row).toContainText('Not confirmed yet');

  await relay.mend();
  await expect(row).toContainText('Not sent');
  await row.tap();
  await expect(notice(app)).toContainText('Your approval was not saved');
  await button(app, 'Dismiss').tap();
  await expect(notice(app)).toBeHidden();
});

test('other decisions wait for one that is not confirmed, even online', async ({ app, company }) => {
  await openRevision(app, (await company.submit()).id);
  await field(app, 'Note').fill('Please check');
  const fault = { status: 500, json: { code: 'internal', message: 'The server failed.' } };
  await app.route(/\/(revise|settle)\b/, (route) => route.fulfill(fault));
  await button(app, 'Send revision').tap();
  await expect(notice(app)).toContainText('Not confirmed yet');
  for (const name of ['Send revision', 'Discard edits']) await expect(button(app, name)).toBeDisabled();
  await button(app, 'Back').tap();
  for (const name of ['Approve', 'Revise', 'Reject']) await expect(button(app, name)).toBeDisabled();

  await app.unrouteAll();
  await expect(notice(app)).toContainText(/Not sent.*The server failed/);
  await button(app, 'Continue').tap();
  await expect(field(app, 'Note')).toHaveValue('Please check');
});

test('a line corrected after a lost reply is still corrected once the store resubmits', async ({
  app,
  company,
}) => {
  const { id } = await company.submit({ lines: someLines(1) });
  const relay = await Relay.on(app);
  await openRevision(app, id);
  await button(app, 'Add a line').tap();
  await field(app, 'Description, line 2').fill('Hallmarking');
  await field(app, 'Unit price, line 2').fill('45');
  await field(app, 'Note').fill('Hallmarking was missing');
  await confirmInto(relay, 'loses the reply', app, 'Send revision');
  await field(app, 'Unit price, line 2').fill('54');

  const { lines } = await company.admin.get(`/quotations/${id}`);
  await company.resubmit(id, { lines: [lines[0], { ...lines[1], quantity: 2 }] });
  await relay.mend();
  await expect(app.getByTestId('overview')).toContainText('Under review');
  await button(app, 'Continue').tap();
  await expect(field(app, 'Unit price, line 2')).toHaveValue('54');
  await expect(field(app, 'Quantity, line 2')).toHaveValue('2');
  await expect(field(app, 'Note')).toHaveValue('');
});

test('a record that is not on the device still says that its write is not confirmed', async ({
  app,
  company,
}) => {
  const { id } = await company.submit();
  const relay = await Relay.on(app);
  await openForReview(app, id);
  await button(app, 'Approve').tap();
  await confirmInto(relay, 'loses the reply', app, 'Confirm approval');
  await app.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.endsWith('/cache')) localStorage.removeItem(key);
  });
  await app.reload();
  await expect(shown(app, 'This is not on the device')).toBeVisible();
  await expect(notice(app)).toContainText('Not confirmed yet');
});

test('a form closes when another tab learns that its write was saved', async ({ app, company }) => {
  const { id } = await company.submit();
  const relay = await Relay.on(app);
  await openForReview(app, id);
  await button(app, 'Add note').tap();
  await field(app, 'Note').fill('Ask about the stone');
  await confirmInto(relay, 'loses the reply', app, 'Save note');

  await openForReview(await app.context().newPage(), id);
  await expect(sheet(app)).toBeHidden();
  await relay.mend();
  await expect(shown(app, 'Ask about the stone')).toHaveCount(1);
});

test('another tab leaves a slow write to the tab that sent it', async ({ app, company }) => {
  const { id } = await company.submit();
  const otherTab = await app.context().newPage();
  await otherTab.clock.install();
  await openForReview(otherTab, id);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await app.route('**/approve', (route) => held.then(() => route.continue()));
  await openForReview(app, id);
  await button(app, 'Approve').tap();
  await button(app, 'Confirm approval').tap();
  await expect(notice(otherTab)).toContainText('Not confirmed yet');
  await otherTab.clock.runFor(3_000);
  await otherTab.evaluate(() => fetch('/health').then(({ status }) => status));

  letThrough();
  for (const tab of [app, otherTab]) await expect(tab.getByTestId('queue')).toContainText('Approved');
});

test('a Reload that fails leaves the conflict standing, and says why', async ({ app, company }) => {
  const { id } = await company.submit();
  await silenceEvents(app);
  await openRevision(app, id);
  await field(app, 'Note').fill('Too dear');
  await company.decide(id, 'revise');
  const fault = { status: 500, json: { code: 'internal', message: 'The server failed.' } };
  await app.route(`**/quotations/${id}`, (route) => route.fulfill(fault));
  await button(app, 'Send revision').tap();
  await button(app, 'Reload').tap();
  await expect(shown(app, 'Could not reload. The server failed.')).toBeVisible();
  await expect(shown(app, CONFLICT)).toBeVisible();
  await expect(field(app, 'Note')).toHaveValue('Too dear');
});

test('a key whose reply was lost is listed, to be revoked', async ({ app, company }) => {
  const relay = await Relay.on(app);
  await app.goto(`/app/stores/form/${(await company.store()).id}`);
  await field(app, 'Key label').fill('Till 2');
  await Promise.all([relay.breakAtNextWrite('loses the reply'), button(app, 'Issue key').tap()]);
  await expect(notice(app)).toContainText('Not confirmed yet');
  await relay.mend();
  await expect(shown(app, 'revoke it and issue another')).toBeVisible();
  await expect(button(app, 'Revoke Till 2')).toBeEnabled();
});

test('a slow assignment leaves the order that was opened since on screen', async ({ app, company }) => {
  const unit = await company.addUnit();
  const [first, second] = [await orderAt(company, 'confirmed'), await orderAt(company, 'assigned', { unit })];
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await app.route(`**/orders/${first.id}/assign`, (route) => held.then(() => route.continue()));
  await openLive(app, '/app/orders');
  await shown(app, first.ref).tap();
  await button(app, 'Assign unit').tap();
  await app.getByRole('radio').tap();
  await app.getByLabel('Production due').fill(daysFromToday(10));
  await button(app, 'Send to the unit').tap();
  await button(app, 'Back').tap();
  await button(app, 'Back').tap();
  await shown(app, second.ref).tap();

  letThrough();
  await expect(shown(app, `Assignment · ${first.ref}`)).toBeVisible();
  await expect(app.getByTestId('order-overview')).toContainText(second.ref);
});

test('a draft holds only what was changed, and says that it was restored', async ({ app, company }) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await company.addUnit({ code: 'U02', name: 'Jaipur Setters' });
  await openLive(app, `/app/orders/${order.id}`);
  await button(app, 'Change unit').tap();
  await field(app, 'Instruction').fill('Size 12');
  await button(app, 'Back').tap();
  await actOn(company.admin, order, 'dates', { productionDue: daysFromToday(25) });

  await button(app, 'Change unit').tap();
  await expect(app.getByLabel('Production due')).toHaveValue(daysFromToday(25));
  await expect(field(app, 'Instruction')).toHaveValue('Size 12');
  await expect(shown(app, 'Your unsent edits have been restored')).toBeVisible();
  await button(app, 'Clear them').tap();
  await expect(field(app, 'Instruction')).toHaveValue('');
});

test('a dismissed name is not saved over a colleague’s, and a draft from version 0.1.0 still opens', async ({
  app,
  company,
}) => {
  const { id, email, updatedAt } = await company.addAdmin();
  await openLive(app, '/app/staff');
  await directoryRow(app, email).tap();
  await field(app, 'Name').fill('Ravi Typo');
  await expectStored(app, 'Ravi Typo');
  await company.admin.patch(`/staff/${id}`, { updatedAt, name: 'Ravi K. Shah' });
  const owner = await company.admin.get('/me');
  await app.evaluate(
    ([key, draft]) => localStorage.setItem(key!, draft!),
    [`rqa/${owner.id}/drafts/v1/invitation:new`, '{"email":"asha@","name":"","role":"admin"}'],
  );
  await app.reload();

  await directoryRow(app, 'Ravi K. Shah').tap();
  await expect(button(app, 'Restore')).toBeVisible();
  await sheet(app).getByText('Super admin', { exact: true }).tap();
  await button(app, 'Save admin').tap();
  await expect(directoryRow(app, 'Ravi K. Shah')).toContainText('Super admin');
  await button(app, 'Invite admin').tap();
  await expect(field(app, 'Work e-mail')).toHaveValue('asha@');
});

test('a past date is sent only after a second look, when confirming and assigning', async ({
  app,
  company,
}) => {
  await company.addUnit();
  const { id } = await readyToOrder(company);
  await app.goto(`/app/quotations/${id}/documents`);
  await button(app, 'Confirm order').tap();
  for (const [label, confirm] of [
    ['Promised date', 'Create order'],
    ['Production due', 'Send to the unit'],
  ] as const) {
    await app.getByLabel(label).fill(daysFromToday(-340));
    await expect(shown(app, 'is in the past, 340 days ago')).toBeVisible();
    await expect(button(app, confirm)).toBeDisabled();
    await app.getByRole('switch', { name: /anyway/ }).tap();
    await button(app, confirm).tap();
  }
  expect((await company.admin.get('/orders')).items).toMatchObject([{ promisedDate: daysFromToday(-340) }]);
});

test('edits to a quotation that a colleague has approved are no longer called unsent', async ({
  app,
  company,
}) => {
  const { id } = await company.submit();
  await openRevision(app, id);
  await field(app, 'Note').fill('Please check');
  await button(app, 'Back').tap();
  await expect(shown(app, 'You have unsent edits')).toBeVisible();
  await company.decide(id, 'approve');
  await expect(shown(app, 'You have unsent edits')).toBeHidden();
});
