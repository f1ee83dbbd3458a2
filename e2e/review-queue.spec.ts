import { upload } from '../server/test/support/files';
import { expect, test } from './support/fixtures';
import { button, field, openForReview, openRevision, shown, someLines } from './support/review';

const overview = (page) => page.getByTestId('overview').filter({ visible: true });

async function approve(page) {
  await button(page, 'Approve').tap();
  await button(page, 'Confirm approval').tap();
}

test('under the Submitted chip, a skipped quotation comes round', async ({ app, company }) => {
  const [stuck, other] = [await company.submit(), await company.submit()];
  await app.goto('/app/quotations');
  await app.getByRole('radio', { name: /^Submitted/ }).tap();
  await shown(app, stuck.ref).tap();
  await expect(overview(app)).toContainText('Under review');
  await button(app, 'Skip for now').tap();
  await expect(overview(app)).toContainText(other.ref);
  await approve(app);
  await expect(app.getByTestId('queue')).toContainText('Approved. 1 still waits.');
  await button(app, 'Next').tap();
  await expect(overview(app)).toContainText(stuck.ref);
});

test('a search left in the list does not narrow the queue of one opened from a notification', async ({
  app,
  company,
}) => {
  const outside = await company.submit({ customerLabel: 'Outside' });
  await company.submit({ customerLabel: 'Wedding' });
  await app.goto('/app/quotations');
  await app.getByLabel(/^Search/).fill('wedding');
  await expect(shown(app, 'Outside')).toBeHidden();
  await button(app, /^Notifications/).tap();
  await shown(app, /submitted .* for Wedding/).tap();
  await approve(app);
  await expect(app.getByTestId('queue')).toContainText('1 still waits.');
  await button(app, 'Next').tap();
  await expect(overview(app)).toContainText(outside.ref);
});

test('Next follows what the stores and colleagues do meanwhile', async ({ app, company, colleague }) => {
  const [current, taken, free, answered] = [
    await company.submit(),
    await company.submit(),
    await company.submit(),
    await company.submit(),
  ];
  await company.decide(answered.id, 'revise');
  await openForReview(app, current.id);
  await approve(app);
  await expect(app.getByTestId('queue')).toContainText('2 still wait');
  await colleague.api.post(`/quotations/${taken.id}/open`);
  await company.resubmit(answered.id);
  await expect(app.getByTestId('queue')).toContainText('3 still wait');

  for (const next of [answered, free, taken]) {
    await button(app, 'Next').tap();
    await expect(overview(app)).toContainText(next.ref);
    await approve(app);
  }
  await expect(button(app, 'Done')).toBeVisible();
});

test('a colleague’s decision is named, and a tap where Approve was does nothing', async ({
  app,
  company,
  colleague,
}) => {
  const [{ id, ref }] = [await company.submit(), await company.submit()];
  await openForReview(app, id);
  const spots = await Promise.all(
    ['Approve', 'Revise', 'Reject'].map((name) => button(app, name).boundingBox()),
  );
  await company.decide(id, 'reject', {}, colleague.api);
  await expect(app.getByTestId('queue')).toContainText('Rejected by Ravi Shah. 1 still waits.');

  const next = (await button(app, 'Next').boundingBox())!;
  for (const spot of spots) {
    expect(next.y + next.height).toBeLessThan(spot!.y);
    await app.touchscreen.tap(spot!.x + spot!.width / 2, spot!.y + spot!.height / 2);
  }
  await expect(overview(app)).toContainText(ref);
});

test('a queue that cannot be loaded is an error with Retry, and never Done', async ({ app, company }) => {
  const [{ id }, second] = [await company.submit(), await company.submit()];
  await app.route('**/quotations/queue*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'The server failed.' } }),
  );
  await openForReview(app, id);
  await approve(app);
  await expect(app.getByTestId('queue')).toContainText('Could not load the queue');
  await expect(button(app, 'Done')).toBeHidden();
  await app.unroute('**/quotations/queue*');
  await button(app, 'Retry').tap();
  await button(app, 'Next').tap();
  await expect(overview(app)).toContainText(second.ref);
});

test('the first screen shows four lines whole, and the sketch', async ({ app, company }) => {
  const { api } = await company.store();
  const { id } = await company.submit({
    requirements:
      'Bridal set in an antique finish, with red meenakari on the reverse. Deliver with the bangles.',
    lines: someLines(4, '125000').map((line) => ({ ...line, metal: '22K gold' })),
  });
  const fileUrl = (await upload(api)).url;
  await api.post(`/partner/quotations/${id}/documents`, { kind: 'design_sheet', fileUrl });
  await openForReview(app, id);
  for (const part of ['line-4', 'attachments'])
    await expect(app.getByTestId(part)).toBeInViewport({ ratio: 1 });
});

test('five rows fit, each with its first item and its marks', async ({ app, company }) => {
  const made = [];
  for (let count = 0; count < 5; count++) made.push(await company.submit({ lines: someLines(3) }));
  const [drafted, withStore, took, countered] = made;
  for (const { id } of [withStore, took, countered]) await company.decide(id, 'revise');
  await company.resubmit(took.id);
  await company.resubmit(countered.id, { lines: someLines(2, '90') });
  await openRevision(app, drafted.id);
  await field(app, 'Quantity, line 1').fill('2');
  await button(app, 'Back').tap();
  await button(app, 'Back').tap();

  const row = ({ ref }) => app.getByTestId('quotation-row').filter({ hasText: ref });
  await expect(row(drafted)).toContainText(/Draft.*Jewellery · Bangle 1\+2/);
  await expect(row(withStore)).toContainText('With store <1 min');
  await expect(row(took)).toContainText('Took the numbers');
  await expect(row(countered)).toContainText('Countered');
  const [last, tabs] = [await row(drafted).boundingBox(), await app.getByRole('tablist').boundingBox()];
  expect(last!.y + last!.height).toBeLessThanOrEqual(tabs!.y);
});
