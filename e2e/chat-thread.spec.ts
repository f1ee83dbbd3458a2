import type { Page } from '@playwright/test';

import { expectAccessible, goOffline, goOnline, openLive } from './support/browser.ts';
import { bubble, drawnBodies, longPress, messageField, newChat, send, swipe } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { quotationRow } from './support/lists.ts';
import { orderAt } from './support/orders.ts';
import { button, shown } from './support/review.ts';

const topOf = async (page: Page, text: string) => Math.round((await bubble(page, text).boundingBox())!.y);

async function swipeUntil(page: Page, distance: number, text: string) {
  await expect(async () => {
    await swipe(page, distance);
    await expect(bubble(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('unread messages are counted, divided off, and cleared by reading them', async ({ app, company }) => {
  const chat = await newChat(company);
  await chat.say('Read long ago');
  await company.admin.post(`/threads/${chat.threadId}/read`, { seq: 1 });
  await openLive(app, '/app/quotations');
  await chat.sayNumbered(1, 2);
  const row = quotationRow(app, chat.quotation);
  await expect(row).toContainText('2 unread');
  await row.tap();
  await button(app, 'Chat, 2 unread').tap();

  const divider = app.getByRole('heading', { name: '2 unread' });
  await expect(divider).toBeVisible();
  expect((await divider.boundingBox())!.y).toBeGreaterThan(await topOf(app, 'Read long ago'));
  expect((await divider.boundingBox())!.y).toBeLessThan(await topOf(app, 'Note 1'));
  await expect(app.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expectAccessible(app);
  await chat.say('While you look');
  await expect.poll(() => company.admin.get(`/threads/${chat.threadId}`)).toMatchObject({ lastReadSeq: 4 });

  await button(app, 'Back').tap();
  await expect(button(app, 'Chat')).toBeVisible();
  await button(app, 'Back').tap();
  await expect(row).not.toContainText('unread');
});

test('it opens at the newest, and older pages load without moving what is on screen', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.sayNumbered(1, 90);
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await app.route(/beforeSeq/, (route) => released.then(() => route.fallback()));
  await openLive(app, chat.path);
  await expect(bubble(app, 'Note 90')).toBeInViewport({ ratio: 1 });

  await swipeUntil(app, 500, 'Note 61');
  await app.waitForTimeout(500);
  const before = await topOf(app, 'Note 63');
  release();
  await expect(bubble(app, 'Note 60')).toBeAttached();
  await app.waitForTimeout(500);
  expect(Math.abs((await topOf(app, 'Note 63')) - before)).toBeLessThanOrEqual(2);

  await swipeUntil(app, 500, 'Note 1');
  await expect(app.getByRole('dialog')).toBeHidden();
});

test('a message that arrives while reading back moves nothing, and stays unread until seen', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  const thread = () => company.admin.get(`/threads/${chat.threadId}`);
  await chat.sayNumbered(1, 28);
  await openLive(app, chat.path);
  await button(app, 'Go to 28 unread').tap();
  await company.admin.post(`/threads/${chat.threadId}/read`, { seq: 28 });
  await expect(bubble(app, 'Note 1')).toBeInViewport();
  await app.waitForTimeout(500);
  const before = await topOf(app, 'Note 3');

  await chat.say('Urgent');
  await expect(button(app, 'Go to 1 new')).toBeVisible();
  expect(await topOf(app, 'Note 3')).toBe(before);
  expect(await thread()).toMatchObject({ unreadCount: 1 });
  await button(app, 'Go to 1 new').tap();
  await expect(bubble(app, 'Urgent')).toBeInViewport({ ratio: 1 });
  await expect.poll(thread).toMatchObject({ unreadCount: 0 });
});

test('the end stays in sight as the screen shrinks and long messages arrive', async ({ app, company }) => {
  const chat = await newChat(company);
  await chat.sayNumbered(1, 20);
  await openLive(app, chat.path);
  await app.setViewportSize({ width: 320, height: 420 });
  await messageField(app).fill('a\nb\nc\nd');
  await expect(bubble(app, 'Note 20')).toBeInViewport({ ratio: 1 });
  await chat.say('A long story. '.repeat(200));
  await chat.say('The end');
  await expect(bubble(app, 'The end')).toBeInViewport({ ratio: 1 });
});

test('search jumps to a match far back, from which one can read on to the present', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.sayNumbered(1, 60);
  await chat.say('Hallmark certificate is with José');
  await chat.sayNumbered(61, 160);
  await openLive(app, chat.path);

  await button(app, 'Search this chat').tap();
  await app.getByRole('searchbox').fill(' JOSE ');
  await expect(shown(app, '1 found')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: /Hallmark/ }).tap();
  await expect(bubble(app, 'Hallmark certificate is with José')).toBeInViewport({ ratio: 1 });
  await expect(bubble(app, 'Note 62')).toBeInViewport();

  await swipeUntil(app, -550, 'Note 160');
  await swipe(app, 500);
  await send(app, 'Found it');
  await expect(bubble(app, 'Found it')).toBeInViewport();
});

test('what was missed offline is caught up, a little or a lot, and after a server restart', async ({
  app,
  company,
  server,
}) => {
  const chat = await newChat(company);
  await chat.sayNumbered(1, 1);
  await openLive(app, chat.path);
  await goOffline(app);
  await chat.sayNumbered(2, 4);
  await goOnline(app);
  await expect.poll(() => drawnBodies(app)).toEqual(['Note 1', 'Note 2', 'Note 3', 'Note 4']);

  await goOffline(app);
  await chat.sayNumbered(5, 140);
  await goOnline(app);
  await expect(bubble(app, 'Note 140')).toBeInViewport();

  await server.restart();
  await chat.say('After the restart');
  await expect(bubble(app, 'After the restart')).toBeInViewport();
});

test('the counter appears near the limit, counts as the server does, and nothing typed is cut', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  await messageField(app).fill(' \n ');
  await expect(button(app, 'Send')).toBeDisabled();
  await expect(shown(app, '/ 4,000')).toBeHidden();

  const longest = '💍'.repeat(4000);
  await messageField(app).fill(`${longest}!`);
  await expect(shown(app, '4,001 / 4,000')).toBeVisible();
  await expect(button(app, 'Send')).toBeDisabled();
  await expectAccessible(app);
  await app.keyboard.press('Backspace');
  await app.keyboard.press('Control+Enter');
  await expect.poll(chat.bodies).toEqual([longest]);
  await expect(messageField(app)).toHaveValue('');
});

test('each thread has its own draft, and one that does not exist says so', async ({ app, company }) => {
  const [first, second] = [await newChat(company), await newChat(company)];
  await app.goto(first.path);
  await messageField(app).fill('For the first');
  await app.goto(second.path);
  await expect(messageField(app)).toHaveValue('');
  await app.goto(first.path);
  await expect(messageField(app)).toHaveValue('For the first');

  await app.goto(`/app/threads/${first.quotation.id}`);
  await expect(shown(app, 'No such thread')).toBeVisible();
  await expect(messageField(app)).toBeHidden();
});

test('after a jump, rows of every height lie edge to edge, and a short chat is still at its end', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  const jumpTo = async (text: string) => {
    await button(app, 'Search this chat').tap();
    await app.getByRole('searchbox').fill(text);
    await app.getByTestId('search-hit').filter({ hasText: text }).tap();
    await expect(bubble(app, text)).toBeInViewport({ ratio: 1 });
  };
  await chat.say('Before');
  await openLive(app, chat.path);
  await longPress(bubble(app, 'Before'));
  await button(app, 'Close').tap();
  await jumpTo('Before');
  await expect(button(app, 'Go to Newest')).toBeHidden();

  for (const body of ['Line\n'.repeat(30), 'Above', 'Target', 'Below', 'Line\n'.repeat(60)])
    await chat.say(body);
  await jumpTo('Target');
  await expect(async () => {
    const target = await topOf(app, 'Target');
    expect((await topOf(app, 'Below')) - target).toBe(target - (await topOf(app, 'Above')));
  }).toPass({ timeout: 15_000 });
  await expect(app.getByTestId('thread')).toHaveCount(1);
});

test("reading an order's unit chat clears its count and leaves the store's", async ({ app, company }) => {
  const unit = await company.addUnit();
  const order = await orderAt(company, 'assigned', { unit });
  const say = ({ api }: Pick<typeof unit, 'api'>, threadId: string | null, body: string) =>
    api.post(`/threads/${threadId}/messages`, { body, clientId: crypto.randomUUID() });
  await say(unit, order.unitThreadId, 'Casting is done');
  await say(await company.store(), order.threadId, 'Any news?');

  await openLive(app, '/app/orders');
  await shown(app, '2 unread').tap();
  await app.getByRole('button', { name: /Unit chat.*1 unread/ }).tap();
  await expect(bubble(app, 'Casting is done')).toContainText('Unit desk');
  await expect
    .poll(() => company.admin.get(`/threads/${order.unitThreadId}`))
    .toMatchObject({ unreadCount: 0 });
  await button(app, 'Back').tap();
  await expect(app.getByRole('button', { name: /Unit chat/ })).not.toContainText('unread');
  await button(app, 'Back').tap();
  await expect(shown(app, '1 unread')).toBeVisible();
});
