import { expectAccessible, expectStored } from './support/browser';
import { expect, test } from './support/fixtures';
import {
  button,
  CONFLICT,
  field,
  loseFirstReply,
  openRevision,
  sheet,
  shown,
  silenceEvents,
  someLines,
} from './support/review';

const price = (page, line) => field(page, `Unit price, line ${line}`);
const total = (page) => page.getByTestId('running-total');

async function typePrices(page, prices) {
  for (const [index, text] of prices.entries()) await price(page, index + 1).fill(text);
}

async function expectPrices(page, prices) {
  for (const [index, text] of prices.entries()) {
    await expect(price(page, index + 1)).toHaveValue(text);
    await price(page, index + 1).evaluate((input) => input.scrollIntoView());
  }
}

test('check 4: revising to 2 × 150.00 makes a new revision with a line total of 300.00', async ({
  app,
  company,
}) => {
  const { id } = await company.submit({ lines: someLines(1) });
  await openRevision(app, id);
  await field(app, 'Quantity, line 1').fill('2');
  await price(app, 1).fill('150.00');
  await expect(app.getByTestId('editor-line-1')).toContainText(/was 1.*was ₹100\.00.*₹300\.00/s);
  await expect(total(app)).toContainText('₹300.00');
  await expect(total(app)).toContainText('1 line changed+₹200.00 (+200.0%)');
  await expectAccessible(app);
  await button(app, 'Send revision').tap();

  await expect(app.getByTestId('overview')).toContainText(/Revision requested.*Revision 2/);
  await expect(app.getByTestId('line-1')).toContainText('₹300.00');
  await expect(shown(app, 'You have unsent edits')).toBeHidden();
  expect(await company.admin.get(`/quotations/${id}`)).toMatchObject({
    status: 'revision_requested',
    currentRevision: 2,
    lines: [{ lineTotal: '300.00' }],
  });
});

test('an amount is echoed as understood, or refused at its field', async ({ app, company }) => {
  await openRevision(app, (await company.submit()).id);
  const line = app.getByTestId('editor-line-1');
  for (const [typed, understood] of [
    ['Rs. 4,500/-', '₹4,500.00'],
    ['૧૨૫.૫૦', '₹125.50'],
    ['1.250,50', '₹1,250.50'],
  ]) {
    await price(app, 1).fill(typed);
    await expect(line).toContainText(`${understood} was ₹1,25,000.50`);
  }
  await price(app, 1).fill('1,2345');
  await button(app, 'Send revision').tap();
  await expect(line.getByRole('alert')).toContainText('unclear');
  await button(app, 'Reset line 1').tap();
  await expect(price(app, 1)).toHaveValue('125000.50');
  await expect(line.getByRole('alert')).toBeHidden();
  await button(app, 'Send revision').tap();
  await expect(shown(app, 'Change something or write a note')).toBeVisible();
});

test('lines are added, removed and repriced by a percentage, and summed up before sending', async ({
  app,
  company,
}) => {
  const { id } = await company.submit({ lines: someLines(2) });
  await openRevision(app, id);
  await button(app, 'Remove line 1').tap();
  await button(app, 'Prices by a percentage').tap();
  await field(app, 'Percentage').fill('-7.5');
  await expectAccessible(app);
  await button(app, 'Apply').tap();
  await expect(price(app, 2)).toHaveValue('92.50');
  await button(app, 'Add a line').tap();
  await field(app, 'Description, line 3').fill('Hallmarking');
  await price(app, 3).fill('45');
  await field(app, 'Note').fill('Hallmarking was missing');

  await expect(total(app)).toContainText('1 line changed, 1 line added, 1 line removed');
  await total(app).tap();
  await expect(sheet(app)).toContainText(/−₹62\.50.*ChangedBangle 2.*AddedHallmarking.*RemovedBangle 1/);
  await button(app, 'Send these changes').tap();
  await expect(app.getByTestId('outcome')).toContainText('Hallmarking was missing');
  expect((await company.admin.get(`/quotations/${id}`)).total).toBe('137.50');
});

test('a tenfold change or a zero price asks for a second look', async ({ app, company }) => {
  const { id } = await company.submit({ lines: someLines(2) });
  await openRevision(app, id);
  await typePrices(app, ['1000', '0']);
  await button(app, 'Send revision').tap();
  await expect(sheet(app)).toContainText(
    /Bangle 1The price changes about tenfold.*Bangle 2The price is zero/,
  );
  await expectAccessible(app);
  expect((await company.admin.get(`/quotations/${id}`)).currentRevision).toBe(1);
  await button(app, 'Send anyway').tap();
  await expect(app.getByTestId('overview')).toContainText('₹1,000.00');
});

test('a save that meets another admin’s approval is refused, and the five edits stay', async ({
  app,
  company,
  colleague,
}) => {
  const { id } = await company.submit({ lines: someLines(5) });
  const edits = ['91', '92', '93', '94', '95'];
  await silenceEvents(app);
  await openRevision(app, id);
  await typePrices(app, edits);
  await company.decide(id, 'approve', {}, colleague.api);
  await button(app, 'Send revision').tap();
  await expect(app.getByRole('alert')).toContainText(`${CONFLICT}Ravi Shah approved`);
  expect((await company.admin.get(`/quotations/${id}`)).total).toBe('500.00');

  await button(app, 'Reload').tap();
  await expectPrices(app, edits);
  await expect(button(app, 'Send revision')).toBeDisabled();
});

test('edits carry over to the store’s next version, which must be seen before sending', async ({
  app,
  company,
  colleague,
}) => {
  const { id, lines } = await company.submit({ lines: someLines(2) });
  await openRevision(app, id);
  await typePrices(app, ['91', '92']);
  await company.decide(id, 'revise', {}, colleague.api);
  await company.resubmit(id, { lines: [{ ...lines[0], quantity: 3 }] });
  await colleague.api.post(`/quotations/${id}/open`);
  await expect(app.getByRole('alert')).toContainText('resubmitted');
  await button(app, 'Reload').tap();
  await expect(shown(app, 'No longer on the quotation: Bangle 2')).toBeVisible();
  await expect(total(app)).toContainText('₹273.00');
  await expect(button(app, 'Send revision')).toBeDisabled();

  await button(app, 'View it').tap();
  await expect(app.getByTestId('overview')).toContainText('Under review');
  await button(app, 'Continue').tap();
  await button(app, 'Send revision').tap();
  await expect(app.getByTestId('overview')).toContainText(/₹273\.00.*Revision 4/);
});

test('a half-typed revision survives a restart, and goes only when discarded', async ({ app, company }) => {
  await openRevision(app, (await company.submit()).id);
  await price(app, 1).fill('1,19,');
  await field(app, 'Note').fill('Gold rate has');
  await expectStored(app, 'Gold rate has');
  await app.reload();
  await expect(price(app, 1)).toHaveValue('1,19,');
  await expect(field(app, 'Note')).toHaveValue('Gold rate has');

  await button(app, 'Discard edits').tap();
  await button(app, 'Discard').tap();
  await button(app, 'Revise').tap();
  await expect(price(app, 1)).toHaveValue('125000.50');
});

test('a revision whose reply is lost is made once and leaves no draft', async ({ app, company }) => {
  const { id } = await company.submit({ lines: someLines(1) });
  await loseFirstReply(app, '/revise');
  await openRevision(app, id);
  await price(app, 1).fill('90');
  await button(app, 'Send revision').tap();
  await expect(app.getByTestId('outcome')).toBeVisible();
  await expect(shown(app, 'You have unsent edits')).toBeHidden();
  expect((await company.admin.get(`/quotations/${id}`)).revisions).toHaveLength(2);
});

test('the server’s refusal shows at its field, counting removed lines', async ({ app, company }) => {
  await openRevision(app, (await company.submit({ lines: someLines(2) })).id);
  await button(app, 'Remove line 1').tap();
  // The form applies the server's own rules, so only a changed request can be refused.
  await app.route('**/revise', (route) => {
    const body = route.request().postDataJSON();
    return route.continue({ postData: { ...body, lines: [{ ...body.lines[0], quantity: 0 }] } });
  });
  await button(app, 'Send revision').tap();
  await expect(app.getByTestId('editor-line-2').getByRole('alert')).toHaveText('Quantity must be at least 1');
});

test('with 200 lines, the last can be edited, and a problem far away is scrolled to', async ({
  app,
  company,
}) => {
  await openRevision(app, (await company.submit({ lines: someLines(200) })).id);
  await price(app, 1).fill('abc');
  await app.mouse.move(200, 400);
  await expect(async () => {
    await app.mouse.wheel(0, 20_000);
    await expect(price(app, 200)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await price(app, 200).fill('150');
  await button(app, 'Send revision').tap();
  await expect(price(app, 1)).toBeInViewport();
  await price(app, 1).fill('100');
  await expect(total(app)).toContainText('₹20,050.00');
});

test('the focused field and the total stay in sight when a keyboard takes the lower screen', async ({
  app,
  company,
}) => {
  await openRevision(app, (await company.submit({ lines: someLines(6) })).id);
  await price(app, 3).tap();
  await app.setViewportSize({ width: 390, height: 480 });
  await expect(price(app, 3)).toBeInViewport({ ratio: 1 });
  await expect(total(app)).toBeInViewport({ ratio: 1 });
});

for (const timezoneId of ['Asia/Kolkata', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('31 March stays 31 March however often it is saved', async ({ app, company }) => {
      const { id } = await company.submit({ requestedDate: '2031-03-01' });
      for (const round of [1, 2]) {
        await openRevision(app, id);
        if (round === 1) await app.getByLabel('Requested date').fill('2031-03-31');
        await field(app, 'Note').fill(`Round ${round}`);
        await button(app, 'Send revision').tap();
        await expect(app.getByTestId('overview')).toContainText(/Revision requested.*31 Mar 2031/);
        expect((await company.resubmit(id)).requestedDate).toBe('2031-03-31');
      }
    });
  });
}

test('the form takes no edits while its revision is on the way', async ({ app, company }) => {
  await openRevision(app, (await company.submit({ lines: someLines(1) })).id);
  await price(app, 1).fill('90');
  await app.route('**/revise', () => {});
  await button(app, 'Send revision').tap();
  await expect(app.locator('[inert]').getByLabel('Unit price, line 1')).toHaveValue('90');
});
