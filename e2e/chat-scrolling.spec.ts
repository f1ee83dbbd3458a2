import type { Page } from '@playwright/test';

import { goOffline, goOnline, openLive } from './support/browser.ts';
import { newChat, swipe } from './support/chat.ts';
import type { Company } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { button, shown } from './support/review.ts';

const LENGTHS = [0, 900, 0, 40, 610, 0, 0, 900, 900, 130, 0, 380, 15];
const FILLER = 'The customer would like the stones set closer together. '.repeat(17);

/** From one line to a screenful, in no pattern that a page repeats. */
const unevenBody = (number: number, ending = '') =>
  `Note ${number}. ${FILLER.slice(0, LENGTHS[(number * 7) % LENGTHS.length])}${ending}`;

async function unevenChat(company: Company, count: number, endingOf = (_number: number) => '') {
  const chat = await newChat(company);
  for (let number = 1; number <= count; number++) await chat.say(unevenBody(number, endingOf(number)));
  const thread = () => company.admin.get(`/threads/${chat.threadId}`);
  const readUpTo = (seq: number) => company.admin.post(`/threads/${chat.threadId}/read`, { seq });
  return { ...chat, thread, readUpTo };
}

const note = (page: Page, number: number) =>
  page.getByTestId('message-body').filter({ hasText: `Note ${number}.` });
const topOf = async (page: Page, number: number) => (await note(page, number).boundingBox())!.y;

/** The number of the message that is nearest the middle of the screen. */
const middleNote = (page: Page) =>
  page.getByTestId('message-body').evaluateAll((bodies) => {
    const middle = bodies.find((body) => body.getBoundingClientRect().bottom > 420)!;
    return Number(/\d+/.exec(middle.textContent)![0]);
  });

test('every jump among 260 uneven messages shows its match, and search steps between its hits', async ({
  app,
  company,
}) => {
  const isHit = (number: number) => number % 22 === 1;
  const tall = `\n${'line\n'.repeat(70)}`;
  const chat = await unevenChat(company, 260, (number) =>
    isHit(number) ? `${number === 89 ? tall : ' '}hallmark ${number}` : '',
  );
  await openLive(app, chat.path);
  const expectAt = async (number: number, position: number) => {
    await expect(button(app, `Show all results, ${position} of 12`)).toBeVisible();
    await expect(note(app, number).getByTestId('match')).toBeInViewport({ ratio: 1 });
  };

  await button(app, 'Search this chat').tap();
  await app.getByRole('searchbox').fill('hallmark');
  await app.getByRole('button', { name: 'hallmark 243' }).tap();
  for (let position = 1; position <= 12; position++) {
    await expectAt(265 - 22 * position, position);
    if (position < 12) await button(app, 'Older match').tap();
  }
  await expect(button(app, 'Older match')).toBeDisabled();
  await button(app, 'Newer match').tap();
  await expectAt(23, 11);

  await button(app, /^Show all results/).tap();
  await expect(app.getByRole('searchbox')).toHaveValue('hallmark');
  await expect(shown(app, '12 found')).toBeVisible();
  await button(app, 'Close search').tap();
  await expect(note(app, 23).getByTestId('match')).toBeInViewport();
});

test('the list follows the finger among long messages, while more load and others are dropped', async ({
  app,
  company,
}) => {
  const chat = await unevenChat(company, 170);
  await openLive(app, chat.path);
  const scrollBy = (distance: number) =>
    app.getByTestId('thread').evaluate((list, by) => list.scrollBy(0, by), distance);
  const expectToMove = async (distance: number, move: () => Promise<void>, slack: number) => {
    const number = await middleNote(app);
    const before = await topOf(app, number);
    await move();
    await app.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    await expect(app.locator('[aria-busy="true"]')).toHaveCount(0);
    expect(Math.abs((await topOf(app, number)) - before - distance)).toBeLessThanOrEqual(slack);
  };

  // A browser takes the first points of a drag to tell it from a tap, and a busy one may drop a step of 20.
  for (let drag = 0; drag < 6; drag++) await expectToMove(200, () => swipe(app, 200), 45);
  while ((await middleNote(app)) > 15) await expectToMove(600, () => scrollBy(-600), 1);
  expect(await app.getByTestId('bubble').count()).toBeLessThanOrEqual(120);
  while ((await middleNote(app)) < 155) await expectToMove(-600, () => scrollBy(600), 1);
});

test('messages count as read only once seen, and the day is always in view', async ({ app, company }) => {
  const chat = await unevenChat(company, 30);
  await chat.readUpTo(5);
  await app.clock.install({ time: Date.now() + 24 * 60 * 60 * 1000 });
  await openLive(app, chat.path);
  await expect(app.getByTestId('day-in-view')).toHaveText('Yesterday');
  await expect(button(app, 'Go to 25 unread')).toBeVisible();
  expect(await chat.thread()).toMatchObject({ unreadCount: 25 });

  await button(app, 'Go to 25 unread').tap();
  await expect(note(app, 6)).toBeInViewport();
  await expect.poll(async () => (await chat.thread()).lastReadSeq).toBeGreaterThan(5);
  expect((await chat.thread()).lastReadSeq).toBeLessThan(16);

  await expect(async () => {
    await swipe(app, -500);
    expect(await chat.thread()).toMatchObject({ unreadCount: 0 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test('150 messages that arrive in an outage move nothing, and are all counted', async ({ app, company }) => {
  const chat = await unevenChat(company, 40);
  await chat.readUpTo(40);
  await openLive(app, chat.path);
  for (let drag = 0; drag < 3; drag++) await swipe(app, 500);
  const number = await middleNote(app);
  const before = await topOf(app, number);

  await goOffline(app);
  await chat.sayNumbered(41, 190);
  await goOnline(app);
  await expect(button(app, 'Go to 150 new')).toBeVisible();
  expect(await topOf(app, number)).toBe(before);

  await button(app, 'Go to 150 new').tap();
  await expect(shown(app, 'Note 190')).toBeInViewport();
  await button(app, 'Mark all as read').tap();
  await expect.poll(chat.thread).toMatchObject({ unreadCount: 0 });
  await expect(button(app, /unread/)).toBeHidden();
});
