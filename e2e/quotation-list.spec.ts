import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { showDate } from '@rqa/domain/calendar';

import { expectAccessible, openLive } from './support/browser.ts';
import { daysFromToday, type Company } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { expectQuotations, quotationRow, quotationRows } from './support/lists.ts';
import { button } from './support/review.ts';

const LIST = '/app/quotations';
const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search quotations' });
const isListCall = (url: URL) => url.pathname === '/quotations';

async function threeQuotations(company: Company) {
  const jaipur = await company.addStore({ code: 'JP2', name: 'Johari Gems', city: 'Jaipur' });
  const ring = await company.submit({ requestedDate: daysFromToday(20) });
  const ruby = await company.submit(
    {
      customerLabel: 'Élan Traders',
      type: 'raw_stone',
      requestedDate: daysFromToday(5),
      lines: [{ description: 'Ruby', quantity: 2, unitPrice: '150', caratWeight: '3.2' }],
    },
    jaipur,
  );
  const chain = await company.submit({
    customerLabel: 'રમેશ પટેલ',
    requestedDate: daysFromToday(40),
    lines: [{ description: 'Chain', quantity: 1, unitPrice: '9000' }],
  });
  return { ring, ruby, chain };
}

async function submitMany(company: Company, count: number) {
  const made = [];
  for (let n = 1; n <= count; n++) made.push(await company.submit({ customerLabel: `Customer ${n}` }));
  return made;
}

async function scrollUntilSeen(page: Page, quotation: { ref: string }) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(quotationRow(page, quotation)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a row shows every column, and who reviews it, the wait and a resubmission', async ({
  app,
  company,
  colleague,
}) => {
  const { ring, ruby } = await threeQuotations(company);
  await company.decide(ring.id, 'revise');
  await company.resubmit(ring.id);
  await colleague.api.post(`/quotations/${ring.id}/open`);
  await app.goto(LIST);

  const columns = [
    'Meera Iyer',
    'Zaveri Bazaar',
    'Jewellery',
    '₹1,25,000.50',
    `Due ${showDate(ring.requestedDate)}`,
  ];
  for (const text of [...columns, 'Under review', 'Took the numbers', 'Waiting', 'Ravi Shah']) {
    await expect(quotationRow(app, ring)).toContainText(text);
  }
  await expect(quotationRow(app, ruby)).toContainText('Raw stone');
  await expect(quotationRow(app, ruby)).not.toContainText('Took the numbers');
  await expectAccessible(app);
});

test('search finds any part in any case, and narrows the rows on the device before the server answers', async ({
  app,
  company,
}) => {
  const { ring, ruby, chain } = await threeQuotations(company);
  await openLive(app, LIST);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await app.route(isListCall, (route) => held.then(() => route.continue()));

  const asked = app.waitForRequest((request) => isListCall(new URL(request.url())));
  await searchBox(app).fill('ELAN');
  await asked;
  await expectQuotations(app, [ruby]);
  await expect(app.getByText('Loading the rest…')).toBeVisible();
  release();
  await expect(app.getByText('Loading the rest…')).toBeHidden();
  await expectQuotations(app, [ruby]);

  for (const [text, found] of [
    ['પટેલ', [chain]],
    ['jp2', [ruby]],
    [ring.ref.slice(-5), [ring]],
    ['zav', [chain, ring]],
  ] as const) {
    await searchBox(app).fill(text);
    await expectQuotations(app, [...found]);
  }

  await searchBox(app).fill('no such thing');
  await expect(app.getByText('No quotations match.')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Clear filters').tap();
  await expect(searchBox(app)).toHaveValue('');
  await expectQuotations(app, [chain, ruby, ring]);
});

test('the four filters apply together, and each chip takes one away', async ({ app, company }) => {
  const { ring, ruby, chain } = await threeQuotations(company);
  await company.decide(chain.id, 'approve');
  await app.goto(LIST);

  await button(app, 'Filters').tap();
  await app.getByRole('checkbox', { name: 'Submitted' }).tap();
  await app.getByRole('button', { name: /^Store/ }).tap();
  await app.getByRole('radio', { name: /Zaveri Bazaar/ }).tap();
  await app.getByRole('radio', { name: 'Jewellery' }).tap();
  await app.getByLabel('From', { exact: true }).fill(daysFromToday(1));
  await app.getByLabel('To', { exact: true }).fill(daysFromToday(0));
  await expect(app.getByText('Choose a day on or after From')).toBeVisible();
  await expect(button(app, 'Apply')).toBeDisabled();
  await app.getByLabel('To', { exact: true }).fill(daysFromToday(2));
  await expectAccessible(app);
  await button(app, 'Apply').tap();
  await expect(app.getByText('No quotations match.')).toBeVisible();

  await button(app, /^Remove filter From/).tap();
  await expectQuotations(app, [ring]);
  await button(app, 'Remove filter Submitted').tap();
  await expectQuotations(app, [chain, ring]);
  await button(app, 'Remove filter Zaveri Bazaar').tap();
  await expectQuotations(app, [chain, ring]);

  await button(app, 'Filters, 2 active').tap();
  await button(app, 'Reset').tap();
  await button(app, 'Cancel').tap();
  await button(app, 'Remove filter Jewellery').tap();
  await expectQuotations(app, [chain, ruby, ring]);
});

test('status chips count and filter, and each sort orders the rows', async ({ app, company }) => {
  const { ring, ruby, chain } = await threeQuotations(company);
  await company.decide(ring.id, 'approve');
  await app.goto(LIST);

  await app.getByRole('radio', { name: 'To decide, 2' }).tap();
  await expectQuotations(app, [chain, ruby]);
  await app.getByRole('radio', { name: 'Approved, 1' }).tap();
  await expectQuotations(app, [ring]);
  await app.getByRole('radio', { name: 'All, 3' }).tap();

  const orders = {
    'Longest waiting': [ruby, chain, ring],
    'Due date': [ruby, ring, chain],
    Total: [ring, chain, ruby],
    Newest: [chain, ruby, ring],
  };
  for (const [sort, order] of Object.entries(orders)) {
    await button(app, /^Sort/).tap();
    await app.getByRole('radio', { name: sort }).tap();
    await expectQuotations(app, order);
  }
});

test('an empty list says so, and shows the first submission by itself', async ({ app, company }) => {
  await openLive(app, LIST);
  await expect(app.getByText("No quotations yet. Stores' submissions will appear here.")).toBeVisible();

  await expectQuotations(app, [await company.submit()]);
});

test('live changes show in place, and arrivals wait behind a pill, with no list refetched', async ({
  app,
  company,
}) => {
  const { ring, ruby, chain } = await threeQuotations(company);
  await openLive(app, LIST);
  await expectQuotations(app, [chain, ruby, ring]);
  const place = await quotationRow(app, chain).boundingBox();
  let listCalls = 0;
  app.on('request', (request) => (listCalls += Number(isListCall(new URL(request.url())))));

  const arrivals = await submitMany(company, 2);
  await company.decide(ruby.id, 'reject');
  const { api } = await company.store();
  await api.post(`/threads/${ring.threadId}/messages`, { body: 'Any news?', clientId: randomUUID() });

  await expect(quotationRow(app, ruby)).toContainText('Rejected');
  await expect(quotationRow(app, ring)).toContainText('1 unread');
  await expect(app.getByRole('radio', { name: 'All, 5' })).toBeVisible();
  expect(await quotationRow(app, chain).boundingBox()).toEqual(place);
  expect(listCalls).toBe(0);
  await expectAccessible(app);

  await button(app, 'Show 2 new').tap();
  await expectQuotations(app, [...arrivals.reverse(), chain, ruby, ring]);
  await expect(quotationRow(app, arrivals[0]!)).toBeInViewport({ ratio: 1 });
  await expect(button(app, /^Show \d/)).toBeHidden();
});

test('pages load on scroll, and the search and the place survive a visit to a quotation', async ({
  app,
  company,
}) => {
  const made = await submitMany(company, 45);
  const target = made[8]!;
  await openLive(app, LIST);
  await searchBox(app).fill('customer');
  await app.waitForResponse(/\/quotations\?.*q=customer/);
  await scrollUntilSeen(app, target);
  await quotationRow(app, target).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const place = await quotationRow(app, target).boundingBox();

  await quotationRow(app, target).tap();
  await expect(app).toHaveURL(new RegExp(target.id));
  await expect(button(app, 'Approve')).toBeEnabled();
  await company.submit({ customerLabel: 'Customer late' });
  await button(app, 'Back').tap();

  await expect(app.getByRole('radio', { name: 'All, 46' })).toBeVisible();
  await expect(quotationRow(app, target)).toContainText('Under review');
  await expect
    .poll(async () => Math.abs((await quotationRow(app, target).boundingBox())!.y - place!.y))
    .toBeLessThan(2);
  await expect(searchBox(app)).toHaveValue('customer');
  expect(await quotationRows(app).count()).toBeLessThan(made.length);
});

test('the list is up to date on returning to it', async ({ app, company }) => {
  const { ring, ruby, chain } = await threeQuotations(company);
  let events = '';
  app.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => (events += payload)));
  await openLive(app, LIST);
  await app.getByRole('radio', { name: 'To decide, 3' }).tap();
  await expectQuotations(app, [chain, ruby, ring]);
  await button(app, /^Filters/).tap();

  await company.decide(ruby.id, 'approve');
  const arrival = await company.submit();
  await expect(button(app, 'Apply')).toBeEnabled();
  await expect.poll(() => events).toContain(arrival.ref);
  await button(app, 'Cancel').tap();

  await expectQuotations(app, [arrival, chain, ring]);
  await expect(quotationRow(app, arrival)).toBeInViewport({ ratio: 1 });
});

test('a failed load says why and is not shown as an empty list', async ({ app, company }) => {
  const quotation = await company.submit();
  await app.route(isListCall, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'The disk is full' } }),
  );
  await openLive(app, LIST);
  await expect(app.getByText('The disk is full')).toBeVisible();
  await expectAccessible(app);

  await app.unrouteAll();
  await button(app, 'Retry').tap();
  await expectQuotations(app, [quotation]);
});
