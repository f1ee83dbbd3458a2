import {
  blockServer,
  expectAccessible,
  expectStored,
  goOffline,
  goOnline,
  offlineBanner,
} from './support/browser';
import { daysFromToday } from './support/company';
import { expect, test } from './support/fixtures';
import {
  button,
  CONFLICT,
  field,
  loseFirstReply,
  openForReview,
  sheet,
  shown,
  silenceEvents,
} from './support/review';

const actionsOn = async (company, id) =>
  (await company.admin.get(`/audit?subjectId=${id}`)).items.map(({ action }) => action).reverse();

test('check 3: opening a submitted quotation puts it under review, with an audit event', async ({
  app,
  company,
}) => {
  const { id, ref } = await company.submit();
  await app.goto('/app/quotations');
  await app.getByText(ref).tap();
  await expect(app.getByTestId('overview')).toContainText('Under review');
  const { items } = await company.admin.get(`/audit?subjectId=${id}`);
  expect(items[0]).toMatchObject({ action: 'quotation.open', from: 'submitted', to: 'under_review' });
  await expectAccessible(app);
});

test('check 5: rejecting needs a reason', async ({ app, company }) => {
  const { id } = await company.submit();
  await openForReview(app, id);
  await button(app, 'Reject').tap();
  await button(app, 'Confirm rejection').tap();
  await expect(shown(app, 'Reason required')).toBeVisible();
  await expectAccessible(app);
  expect((await company.admin.get(`/quotations/${id}`)).status).toBe('under_review');

  await button(app, 'Cannot meet the date').tap();
  await expect(field(app, 'Reason')).toHaveValue('Cannot meet the date');
  await field(app, 'Reason').fill('Cannot meet the date before Diwali');
  await button(app, 'Confirm rejection').tap();
  await expect(app.getByTestId('outcome')).toContainText(/Rejected by .*Cannot meet the date before Diwali/);
  await expect(button(app, 'Approve')).toBeHidden();
  await expectAccessible(app);
});

test('the first screenful holds what a decision needs, however long the text', async ({
  app,
  company,
  colleague,
}) => {
  const { id } = await company.submit({
    customerLabel: 'Meera '.repeat(80),
    requirements: 'Start here. '.repeat(800),
    requestedDate: daysFromToday(12),
  });
  await colleague.api.post(`/quotations/${id}/open`);
  await openForReview(app, id);
  const overview = app.getByTestId('overview');
  for (const text of [
    'Zaveri Bazaar',
    'Meera',
    '₹1,25,000.50',
    'in 12 days',
    'Ravi Shah is reviewing',
    'Start here.',
  ]) {
    await expect(overview.getByText(text)).toBeInViewport({ ratio: 1 });
  }
  for (const name of ['Approve', 'Revise', 'Reject'])
    await expect(button(app, name)).toBeInViewport({ ratio: 1 });
});

test('three taps lead from one approval to the longest-waiting quotation within the filters', async ({
  app,
  company,
}) => {
  await company.submit({ customerLabel: 'Outside the search' });
  const first = await company.submit({ customerLabel: 'Wedding A' });
  const second = await company.submit({ customerLabel: 'Wedding B' });
  const newest = await company.submit({ customerLabel: 'Wedding C' });
  await app.goto('/app/quotations');
  await app.getByLabel(/^Search/).fill('wedding');
  await expect(app.getByText('Outside the search')).toBeHidden();
  await app.getByText(newest.ref).tap();

  for (const [next, queue] of [
    [first, '2 still wait'],
    [second, '1 still waits'],
  ] as const) {
    await button(app, 'Approve').tap();
    await expect(sheet(app)).toContainText(/Revision 1.*₹1,25,000\.50/);
    await button(app, 'Confirm approval').tap();
    await expect(app.getByTestId('queue')).toContainText(`Approved. ${queue} in your filters`);
    await button(app, 'Next').tap();
    await expect(app.getByTestId('overview')).toContainText(next.ref);
  }
  await button(app, 'Approve').tap();
  await expectAccessible(app);
  await button(app, 'Confirm approval').tap();
  await expect(app.getByTestId('queue')).toContainText('None still wait');
  await button(app, 'Done').tap();
  await expect(app.getByLabel(/^Search/)).toHaveValue('wedding');
});

test('approving at once does not conflict with the admin’s own slow opening', async ({ app, company }) => {
  const { id } = await company.submit();
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await app.route('**/open', (route) => held.then(() => route.continue()));
  await app.goto(`/app/quotations/${id}`);
  await button(app, 'Approve').tap();
  await expect(sheet(app)).toBeVisible();
  letThrough();
  await button(app, 'Confirm approval').tap();
  await expect(app.getByTestId('outcome')).toContainText('Approved');
});

test('a lost reply to an approval is retried into one approval and no error', async ({ app, company }) => {
  const { id } = await company.submit();
  await silenceEvents(app);
  await loseFirstReply(app, '/approve');
  await openForReview(app, id);
  await button(app, 'Approve').tap();
  await button(app, 'Confirm approval').tap();
  await expect(app.getByTestId('outcome')).toContainText('Approved');
  await expect(sheet(app)).toBeHidden();
  expect(await actionsOn(company, id)).toEqual(['quotation.submit', 'quotation.open', 'quotation.approve']);
});

test('a sheet cannot confirm a version that arrived while it was open', async ({
  app,
  company,
  colleague,
}) => {
  const { id } = await company.submit();
  await openForReview(app, id);
  await button(app, 'Approve').tap();
  await company.decide(id, 'revise', {}, colleague.api);
  await company.resubmit(id, { lines: [{ description: 'Solitaire ring', quantity: 1, unitPrice: '99' }] });

  await expect(sheet(app)).toContainText(/Ravi Shah requested a revision.*Store desk resubmitted/);
  await expect(sheet(app)).toContainText(CONFLICT);
  await expect(button(app, 'Confirm approval')).toBeDisabled();
  await button(app, 'Reload').tap();
  await expect(app.getByTestId('resubmission')).toContainText('The store did not take Ravi Shah’s numbers');
  await button(app, 'Approve').tap();
  await expect(sheet(app)).toContainText(/Revision 3.*₹99\.00/);
  await expect(button(app, 'Confirm approval')).toBeEnabled();
});

test('of two admins who decide at once, one wins and the other is told who', async ({
  app,
  company,
  colleague,
}) => {
  const { id } = await company.submit();
  const pages = [app, colleague.page];
  for (const page of pages) {
    await silenceEvents(page);
    await openForReview(page, id);
    await button(page, 'Approve').tap();
  }
  await Promise.all(pages.map((page) => button(page, 'Confirm approval').tap()));
  for (const page of pages) await expect(page.getByTestId('outcome')).toContainText('Approved by');

  const { timeline } = await company.admin.get(`/quotations/${id}`);
  const approvals = timeline.filter(({ action }) => action === 'quotation.approve');
  expect(approvals).toHaveLength(1);
  const loser = approvals[0].actorId === colleague.id ? app : colleague.page;
  await expect(sheet(loser)).toContainText(`${CONFLICT}${approvals[0].actorName} approved`);
});

test('a half-typed reason survives a restart, for that admin alone', async ({ app, company, colleague }) => {
  const { id } = await company.submit();
  await openForReview(app, id);
  await button(app, 'Reject').tap();
  await field(app, 'Reason').fill('Stone is not certif');
  await expectStored(app, 'Stone is not certif');
  for (const [page, reason] of [
    [app, 'Stone is not certif'],
    [colleague.page, ''],
  ] as const) {
    await openForReview(page, id);
    await button(page, 'Reject').tap();
    await expect(field(page, 'Reason')).toHaveValue(reason);
  }
});

test('offline, a visited quotation still shows, its actions are disabled, and it recovers', async ({
  app,
  company,
}) => {
  const { id } = await company.submit();
  await openForReview(app, id);
  await goOffline(app);
  for (const name of ['Approve', 'Revise', 'Reject']) await expect(button(app, name)).toBeDisabled();
  await goOnline(app);
  await expect(button(app, 'Approve')).toBeEnabled();

  await expectStored(app, 'A solitaire ring in 18 carat gold');
  const unblock = await blockServer(app);
  await app.reload();
  await expect(offlineBanner(app)).toBeVisible();
  await expect(app.getByTestId('line-1')).toContainText('Solitaire ring');
  await expect(button(app, 'Approve')).toBeDisabled();
  unblock();
  await expect(button(app, 'Approve')).toBeEnabled({ timeout: 40_000 });
});

test('a quotation that does not exist says so', async ({ app }) => {
  await app.goto('/app/quotations/00000000-0000-4000-8000-000000000000');
  await expect(app.getByRole('alert')).toContainText('Could not load');
  await expect(button(app, 'Retry')).toBeVisible();
});

test('a skipped quotation goes to the back of the queue', async ({ app, company }) => {
  const [stuck, second, third] = [await company.submit(), await company.submit(), await company.submit()];
  await openForReview(app, stuck.id);
  await button(app, 'Skip for now').tap();
  for (const next of [second, third]) {
    await expect(app.getByTestId('overview')).toContainText(next.ref);
    await button(app, 'Approve').tap();
    await button(app, 'Confirm approval').tap();
    await button(app, 'Next').tap();
  }
  await expect(app.getByTestId('overview')).toContainText(stuck.ref);
});

test('a failure to open or to approve is shown, even once the sheet is closed', async ({ app, company }) => {
  const fault = { status: 500, json: { code: 'internal', message: 'The server failed.' } };
  await app.route('**/open', (route) => route.fulfill(fault), { times: 1 });
  await app.goto(`/app/quotations/${(await company.submit()).id}`);
  await expect(shown(app, 'The server failed.')).toBeVisible();
  await expect(button(app, 'Approve')).toBeDisabled();
  await button(app, 'Retry').tap();

  await app.route('**/approve', async (route) => {
    await button(app, 'Close').tap();
    await route.fulfill(fault);
  });
  await button(app, 'Approve').tap();
  await button(app, 'Confirm approval').tap();
  await expect(app.getByTestId('pending-write')).toContainText(/Not sent.*The server failed/);
});
