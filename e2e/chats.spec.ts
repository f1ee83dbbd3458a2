import type { Page } from '@playwright/test';

import { fileForm } from '../server/test/support/files.ts';
import { say } from '../server/test/support/chat.ts';
import { standInForAlerts } from './support/alerts.ts';
import {
  blockServer,
  expectAccessible,
  expectStored,
  goOffline,
  goOnline,
  openLive,
} from './support/browser.ts';
import { attach, bubble, expectCopied, longPress, messageField, newChat, send } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { quotationRow, refsTopDown } from './support/lists.ts';
import { actOn, orderAt } from './support/orders.ts';
import { button, sheet, shown } from './support/review.ts';

const rows = (page: Page) => page.getByTestId('chat-row');
const chatsTab = (page: Page) => page.getByRole('tab', { name: 'Chats' });
const banner = (page: Page) => page.getByTestId('message-banner');
const pdf = (name: string, text = '%PDF-1.4') => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(text),
});

test('Chats and its badge follow new messages with no request, filter the unread, and show offline', async ({
  app,
  company,
}) => {
  const [first, second, third] = [await newChat(company), await newChat(company), await newChat(company)];
  await first.say('Any news?');
  await second.say('Rates attached', { by: company.admin });
  await openLive(app, '/app/chats');
  const refs = (...chats: (typeof first)[]) => chats.map(({ quotation }) => quotation.ref);
  await expect.poll(() => refsTopDown(rows(app))).toEqual(refs(second, first));

  const requests: string[] = [];
  app.on('request', (request) => request.url().includes('/threads') && requests.push(request.url()));
  await third.say('Hello');
  await first.say('The customer wants to cancel');
  await expect.poll(() => refsTopDown(rows(app))).toEqual(refs(first, third, second));
  await expect(rows(app).filter({ hasText: 'cancel' })).toContainText(/Zaveri Bazaar.*Meera Iyer.*2 unread/);
  await expect(chatsTab(app)).toHaveAccessibleName('Chats, 2 unread');
  await expectAccessible(app);
  // As on another of her devices.
  await company.admin.post(`/threads/${third.threadId}/read`, { seq: 1 });
  await expect(chatsTab(app)).toHaveAccessibleName('Chats, 1 unread');
  expect(requests).toEqual([]);

  await expectStored(app, JSON.stringify({ threadIds: [first.threadId] }));
  const unblock = await blockServer(app);
  await app.reload();
  await expect(rows(app)).toHaveCount(3);
  await app.getByRole('radio', { name: 'Unread' }).tap();
  await expect.poll(() => refsTopDown(rows(app))).toEqual(refs(first));

  unblock();
  await rows(app).tap();
  await expect(bubble(app, 'The customer wants to cancel')).toBeVisible();
  await button(app, 'Back').tap();
  await expect(shown(app, 'Nothing unread.')).toBeVisible();
  await expect(chatsTab(app)).toHaveAccessibleName('Chats');
});

test('a message raises a banner clear of the decisions, and an alert unless silenced; both lead to it', async ({
  app,
  company,
}) => {
  const alerts = await standInForAlerts(app, 'granted');
  const [chat, other] = [await newChat(company), await company.submit()];
  await openLive(app, `/app/quotations/${other.id}`);
  await chat.say('The customer wants to cancel');
  await expect(banner(app)).toContainText('Store desk: The customer wants to cancel');
  const { y, height } = (await banner(app).boundingBox())!;
  expect(y + height).toBeLessThan((await button(app, 'Approve').boundingBox())!.y);
  await banner(app).tap();
  await expect(bubble(app, 'The customer wants to cancel')).toBeVisible();

  await chat.say('While you look');
  await expect(bubble(app, 'While you look')).toBeVisible();
  await expect(banner(app)).toBeHidden();
  expect(await alerts.titles()).toEqual([`Zaveri Bazaar · ${chat.quotation.ref}`]);
  await button(app, 'Back').tap();
  await alerts.tapLast();
  await expect(app).toHaveURL(chat.path);

  await openLive(app, '/app/settings');
  await app.getByRole('switch', { name: 'Chat messages' }).tap();
  await chat.say('Quietly');
  await expect(banner(app)).toContainText('Quietly');
  expect(await alerts.titles()).toEqual([]);

  await goOffline(app);
  await say(chat.store, other.threadId, 'Sent in a tunnel');
  await goOnline(app);
  await expect(banner(app)).toContainText('Sent in a tunnel');
});

test("a chat's header follows its record and leads to it; an order leads to its quotation's chat", async ({
  app,
  company,
}) => {
  const order = await orderAt(company, 'confirmed');
  await openLive(app, `/app/threads/${order.threadId}`);
  await expect(button(app, `Open ${order.ref}: Meera Iyer, ₹1,25,000.50, Confirmed`)).toBeVisible();
  await actOn(company.admin, order, 'cancel', { reason: 'Withdrawn' });
  await button(app, /^Open .*Cancelled$/).tap();

  await say((await company.store()).api, order.quotationThreadId, 'About the old price');
  await button(app, /Quotation chat.*1 unread/).tap();
  await expect(bubble(app, 'About the old price')).toBeVisible();
  await button(app, 'Back').tap();
  await expect(button(app, /Quotation chat/)).not.toContainText('unread');
});

test('a message that fails after leaving its chat is marked everywhere until it is dealt with', async ({
  app,
  company,
}) => {
  const chat = await newChat(company);
  await openLive(app, '/app/quotations');
  await quotationRow(app, chat.quotation).tap();
  await button(app, 'Chat').tap();
  await expect(shown(app, 'No messages yet')).toBeVisible();
  await goOffline(app);
  await attach(app, 'File', pdf('fake.pdf', 'plain text'));
  await expect(button(app, 'Remove fake.pdf')).toBeVisible();
  await send(app, 'The invoice');
  await button(app, 'Back').tap();
  await goOnline(app);

  await expect(banner(app)).toContainText(`Not sent to Zaveri Bazaar · ${chat.quotation.ref}`);
  await expect(shown(app, 'Message not sent')).toBeVisible();
  await app.goto('/app/quotations');
  await expect(quotationRow(app, chat.quotation)).toContainText('Message not sent');
  await chatsTab(app).tap();
  await button(app, 'Open chat').tap();
  await button(app, 'Discard').tap();
  await button(sheet(app), 'Discard').tap();
  await button(app, 'Back').tap();
  await expect(shown(app, 'No messages yet. Start')).toBeVisible();
  await expect(shown(app, 'Message not sent')).toHaveCount(0);
});

test('search in Chats opens at the hit, and a repeated search finds what has arrived since', async ({
  app,
  company,
}) => {
  const [chat, other] = [await newChat(company), await newChat(company)];
  await chat.say('Can you do 1,20,000?');
  await chat.sayNumbered(1, 45);
  await other.say('Nothing of note');
  await openLive(app, '/app/chats');
  await app.getByRole('searchbox').fill('120000');
  await expect(app.getByTestId('search-hit')).toContainText(chat.quotation.ref);
  await expectAccessible(app);
  await app.getByTestId('search-hit').tap();
  await expect(app.getByTestId('message-body').getByTestId('match')).toBeInViewport();
  await expectAccessible(app);

  await button(app, 'Search this chat').tap();
  await app.getByRole('searchbox', { name: 'Search this chat' }).fill('AWB');
  await expect(shown(app, 'Nothing matches')).toBeVisible();
  await button(app, 'Close search').tap();
  await chat.say('AWB 99887766');
  await button(app, 'Search this chat').tap();
  await expect(button(app, /AWB 99887766/)).toBeVisible();
});

test('each piece copies alone; a link opens on a tap, and holding it opens the menu', async ({
  app,
  company,
  baseURL,
}) => {
  const chat = await newChat(company);
  const link = `${baseURL}/health?awb=1`;
  await chat.say(
    `Paid ₹45,000, UTR:HDFC0012345. Call +91 98200 12345 or see ${link}, not javascript:alert(1)`,
  );
  await openLive(app, chat.path);

  for (const piece of ['₹45,000', 'HDFC0012345', '+91 98200 12345', link]) {
    await longPress(app.getByRole('link'));
    await button(app, `Copy ${piece}`).tap();
    await expectCopied(app, piece);
  }
  expect(app.context().pages()).toHaveLength(1);
  const opened = app.context().waitForEvent('page');
  await app.getByRole('link').tap();
  await expect(await opened).toHaveURL(link);
});

test("Forward puts a store's message and file into the unit's composer, and says what they replace", async ({
  app,
  company,
}) => {
  const unit = await company.addUnit();
  const order = await orderAt(company, 'assigned', { unit });
  const store = (await company.store()).api;
  const { url } = await store.post('/files', fileForm(undefined, 'sketch.pdf'));
  await say(store, order.threadId, 'Size 14', { attachmentUrl: url });
  await openLive(app, `/app/threads/${order.unitThreadId}`);
  await messageField(app).fill('From the store:');
  await attach(app, 'File', pdf('old.pdf'));
  await expect(button(app, 'Remove old.pdf')).toBeVisible();

  await openLive(app, `/app/threads/${order.threadId}`);
  await longPress(app.getByText('Size 14'));
  await button(app, 'Forward').tap();
  await expectAccessible(app);
  await button(sheet(app), /Surat Works/).tap();
  await expect(app).toHaveURL(`/app/threads/${order.unitThreadId}`);
  await expect(messageField(app)).toHaveValue('From the store:\n\nSize 14');
  await expect(shown(app, 'has replaced old.pdf')).toBeVisible();
  await button(app, 'Send').tap();

  await expect
    .poll(async () => (await unit.api.get(`/threads/${order.unitThreadId}/messages`)).items[0])
    .toMatchObject({ body: 'From the store:\n\nSize 14', attachmentUrl: url });
  expect((await unit.api.send('GET', `${url}/link`)).status).toBe(200);
});

test('the chat of a replaced unit says that it cannot answer', async ({ app, company }) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await openLive(app, `/app/threads/${order.unitThreadId}`);
  await expect(shown(app, 'cannot answer')).toBeHidden();
  const { id: unitId } = await company.addUnit({ code: 'U02', name: 'Jaipur Works' });
  await actOn(company.admin, order, 'assign', { unitId, productionDue: order.productionDue });
  await expect(shown(app, 'Surat Works no longer has this order')).toBeVisible();
});
