import { openLive } from './support/browser';
import { expect, test } from './support/fixtures';
import { orderAt } from './support/orders';
import { button, field, openForReview, openRevision, sheet, someLines } from './support/review';
import { doubleTap } from './support/taps';

test('double taps on Approve, Confirm approval and Next decide one quotation and open one', async ({
  app,
  company,
}) => {
  const [first, second] = [await company.submit(), await company.submit(), await company.submit()];
  const overview = app.getByTestId('overview');
  await openForReview(app, first.id);

  expect(await doubleTap(button(app, 'Approve'), sheet(app))).toBe('Confirm approval');
  await expect(button(app, 'Confirm approval')).toBeEnabled();
  expect((await company.admin.get(`/quotations/${first.id}`)).status).toBe('under_review');

  expect(await doubleTap(button(app, 'Confirm approval'), button(app, 'Next'))).toBe('Next');
  await expect(overview).toContainText(first.ref);

  expect(await doubleTap(button(app, 'Next'), overview.getByText(second.ref))).toMatch(/Approve|Revise/);
  await expect(sheet(app)).toHaveCount(0);
  await expect(app).toHaveURL(`/app/quotations/${second.id}`);
});

test('a double tap on Skip skips one', async ({ app, company }) => {
  const [first, second, third] = [await company.submit(), await company.submit(), await company.submit()];
  const overview = app.getByTestId('overview');
  await openForReview(app, first.id);
  await doubleTap(button(app, 'Skip for now'), overview.getByText(second.ref));
  await expect(overview).toContainText('Under review');
  await expect(overview).toContainText(second.ref);
  expect((await company.admin.get(`/quotations/${third.id}`)).status).toBe('submitted');
});

test('in a revision, a second tap neither restores a line nor sends', async ({ app, company }) => {
  const { id } = await company.submit({ lines: someLines(2) });
  await openRevision(app, id);
  expect(await doubleTap(button(app, 'Remove line 2'), button(app, 'Restore line 2'))).toBe('Restore line 2');
  await expect(button(app, 'Restore line 2')).toBeVisible();

  await field(app, 'Unit price, line 1').fill('1000');
  await button(app, 'Prices by a percentage').tap();
  await field(app, 'Percentage').fill('1');
  await doubleTap(button(app, 'Apply'), app.getByTestId('running-total').getByText('1,010').first());
  await expect(sheet(app)).toHaveCount(0);
  await doubleTap(button(app, 'Send revision'), button(app, 'Send anyway'));
  await expect(button(app, 'Send anyway')).toBeEnabled();
  expect((await company.admin.get(`/quotations/${id}`)).currentRevision).toBe(1);
});

test('a double tap on Mark completed only opens its sheet', async ({ app, company }) => {
  const order = await orderAt(company, 'dispatched', { unit: await company.addUnit() });
  await openLive(app, `/app/orders/${order.id}`);
  await doubleTap(button(app, 'Mark completed'), sheet(app));
  await expect(button(app, 'Confirm completion')).toBeEnabled();
  expect((await company.admin.get(`/orders/${order.id}`)).status).toBe('dispatched');
  await button(app, 'Confirm completion').tap();
  await expect(app.getByTestId('order-overview')).toContainText('Completed');
});
