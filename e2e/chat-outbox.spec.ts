import type { Page } from '@playwright/test';

import {
  blockServer,
  expectAccessible,
  expectStored,
  goOffline,
  goOnline,
  openLive,
  offlineBanner,
} from './support/browser.ts';
import {
  attach,
  bubble,
  drawnBodies,
  expectCopied,
  longPress,
  messageField,
  newChat,
  send,
} from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, field, sheet, shown } from './support/review.ts';
import { OWNER_EMAIL } from './support/server.ts';

const sending = (page: Page) => page.getByText('Sending…', { exact: true });

test('acceptance check 10: messages sent offline post exactly once, in order, on reconnecting', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  await goOffline(app);
  for (const text of ['First', 'Second', 'Second']) await send(app, text);
  await expect(sending(app)).toHaveCount(3);
  await expectAccessible(app);
  await chat.say('Meanwhile');

  await goOnline(app);
  await expect(sending(app)).toHaveCount(0);
  const expected = ['Meanwhile', 'First', 'Second', 'Second'];
  await expect.poll(() => drawnBodies(app)).toEqual(expected);
  await openLive(app, chat.path);
  expect(await chat.bodies()).toEqual(expected);
});

test('a message whose acknowledgement is lost is resent, and stored once', async ({ app, company }) => {
  const chat = await newChat(company);
  let lost = 0;
  let joined = false;
  await app.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    server.onMessage((frame) => {
      joined ||= String(frame).includes('lastSeq');
      if (!String(frame).includes('Only once')) return client.send(frame);
      lost += 1;
      void client.close();
    });
  });
  await app.goto(chat.path);
  await expect.poll(() => joined).toBe(true);
  const resent = app.waitForResponse(
    (response) => response.request().postData()?.includes('Only once') ?? false,
  );
  await send(app, 'Only once');
  await resent;

  await expect(sending(app)).toHaveCount(0);
  expect(lost).toBeGreaterThan(0);
  expect(await chat.bodies()).toEqual(['Only once']);
  expect(await drawnBodies(app)).toEqual(['Only once']);
});

test('the outbox, its attachment, the draft and recent messages survive a cold start with no server', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.say('Send the rate card');
  await openLive(app, chat.path);
  await expectStored(app, '"body":"Send the rate card"');
  const unblock = await blockServer(app);
  await app.reload();
  await expect(offlineBanner(app)).toBeVisible();
  await attach(app, 'File', {
    name: 'rates.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4 rates'),
  });
  await expect(button(app, 'Remove rates.pdf')).toBeVisible();
  await send(app, 'Here it is');
  await send(app, 'Any questions?');
  await messageField(app).fill('Half a thou');

  await app.reload();
  await expect(messageField(app)).toHaveValue('Half a thou');
  await expect.poll(() => drawnBodies(app)).toEqual(['Send the rate card', 'Here it is', 'Any questions?']);
  await expect(sending(app)).toHaveCount(2);

  // It is sent from whichever screen is open.
  await app.goto('/app/quotations');
  unblock();
  await expect
    .poll(chat.stored)
    .toMatchObject([
      { body: 'Send the rate card' },
      { body: 'Here it is', attachment: { name: 'rates.pdf', sizeBytes: 14 } },
      { body: 'Any questions?' },
    ]);
});

test('two tabs that share an outbox send its messages once', async ({ app, company }) => {
  const chat = await newChat(company);
  const other = await app.context().newPage();
  for (const page of [other, app]) await openLive(page, chat.path);
  await goOffline(app);
  for (const text of ['One', 'Two']) await send(app, text);
  await expect(sending(other)).toHaveCount(2);

  await goOnline(app);
  for (const page of [other, app]) await expect(sending(page)).toHaveCount(0);
  expect(await chat.bodies()).toEqual(['One', 'Two']);
});

test('a refused message says why, blocks nothing, and can be copied, retried and discarded', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  await attach(app, 'File', {
    name: 'fake.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });
  await expect(button(app, 'Remove fake.pdf')).toBeVisible();
  await send(app, 'The invoice');
  await send(app, 'Next in line');

  await expect(bubble(app, 'The invoice')).toContainText('Send a PDF');
  await expect.poll(chat.bodies).toEqual(['Next in line']);
  await expectAccessible(app);
  await longPress(bubble(app, 'The invoice').getByText('The invoice'));
  await sheet(app).getByRole('button', { name: 'Copy', exact: true }).tap();
  await expectCopied(app, 'The invoice');

  const retried = app.waitForResponse('**/files');
  await button(app, 'Retry').tap();
  expect((await retried).status()).toBe(415);
  await button(app, 'Discard').tap();
  await sheet(app).getByRole('button', { name: 'Discard' }).tap();
  await expect.poll(() => drawnBodies(app)).toEqual(['Next in line']);
  await app.reload();
  await expect.poll(() => drawnBodies(app)).toEqual(['Next in line']);
});

test('while uploads fail nothing overtakes a file, and a waiting message can be withdrawn', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, chat.path);
  let cuts = 0;
  await app.route('**/files', (route) => route.abort().then(() => cuts++));
  await send(app, 'First');
  await attach(app, 'File', {
    name: 'sketch.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await expect(button(app, 'Remove sketch.pdf')).toBeVisible();
  for (const text of ['The sketch', 'Like the sketch above', 'Wrong chat']) await send(app, text);

  await button(bubble(app, 'Wrong chat'), 'Withdraw').tap();
  await expect(messageField(app)).toHaveValue('Wrong chat');
  await expect.poll(() => cuts).toBeGreaterThan(2);
  expect(await chat.bodies()).toEqual(['First']);
  await app.unroute('**/files');
  await expect(sending(app)).toHaveCount(0, { timeout: 30_000 });
  expect(await chat.bodies()).toEqual(['First', 'The sketch', 'Like the sketch above']);
});

test('signing out with unsent messages asks first, and they go out at the next sign-in', async ({
  app,
  company,
  server,
}) => {
  const chat = await newChat(company);
  await app.goto(chat.path);
  await expect(shown(app, 'No messages yet')).toBeVisible();
  const unblock = await blockServer(app);
  await app.reload();
  await send(app, 'Before I go');
  await app.goto('/app/settings');

  await button(app, 'Sign out').tap();
  await expect(shown(app, '1 message not sent yet')).toBeVisible();
  await button(app, 'Sign out anyway').tap();
  await expect(field(app, 'Work e-mail')).toBeVisible();
  expect(await chat.bodies()).toEqual([]);

  unblock();
  await field(app, 'Work e-mail').fill(OWNER_EMAIL);
  await button(app, 'Send code').tap();
  await field(app, 'Code').fill(await server.program.nextCode(OWNER_EMAIL));
  await field(app, 'Code').press('Enter');
  await expect.poll(chat.bodies).toEqual(['Before I go']);
});

test('a reply from a phone whose clock is ten minutes slow still follows the question', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await chat.say('Question');
  await app.clock.install({ time: Date.now() - 600_000 });
  await openLive(app, chat.path);
  await goOffline(app);
  await send(app, 'Reply');
  await expect.poll(() => drawnBodies(app)).toEqual(['Question', 'Reply']);
  await goOnline(app);
  await expect(sending(app)).toHaveCount(0);
  expect(await drawnBodies(app)).toEqual(['Question', 'Reply']);
});
