import { randomUUID } from 'node:crypto';

import { plainImage } from '../server/test/support/images.ts';
import { expectAccessible } from './support/browser.ts';
import { link, openDesk, pickFile } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';
import { orderAt } from './support/orders.ts';
import { button, field, loseFirstReply, shown } from './support/review.ts';

test('the key leaves the address bar, stays until forgotten, and leaves the admin signed in', async ({
  app,
  company,
}) => {
  const store = await company.store();
  const requested: string[] = [];
  app.on('request', (request) => requested.push(request.url()));
  await app.goto('/desk');
  await expect(app.getByText('Open the link that head office sent')).toBeVisible();
  await openDesk(app, store);
  expect([app.url(), ...requested].join()).not.toContain(store.api.token);

  await app.goto('/desk/#key=rqa_cut-short');
  await expect(app.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await button(app, 'Use the earlier link').click();
  await expect(app.getByText('Zaveri Bazaar')).toBeVisible();

  await button(app, 'New quotation').click();
  await field(app, 'Customer').fill('Asha Rao');
  app.once('dialog', (dialog) => dialog.accept());
  await button(app, 'Forget this device').click();
  await expect(app.getByText('Open the link that head office sent')).toBeVisible();
  await expectAccessible(app);
  expect(await app.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Asha|desk\./);
  await app.goto('/app/');
  await expect(shown(app, 'No quotations yet.')).toBeVisible();
});

test('a revoked key says so at once', async ({ page, company }) => {
  const store = await company.store();
  await company.submit();
  await openDesk(page, store);
  await expect(page.getByText('Meera Iyer')).toBeVisible();
  const { items } = await company.admin.get(`/stores/${store.id}/keys`);
  await company.admin.post(`/keys/${items[0].id}/revoke`);
  await expect(page.getByRole('alert')).toContainText('revoked');
  await expect(page.getByText('Meera Iyer')).toBeHidden();
});

test('a unit sees no customer or price, and chats live with unread marks, files and Copy', async ({
  page,
  company,
}) => {
  const unit = await company.addUnit();
  const order = await orderAt(company, 'assigned', { unit });
  const messages = `/threads/${order.unitThreadId}/messages`;
  await openDesk(page, unit);
  await link(page, order.ref).click();
  await expect(page.getByText('Solitaire ring', { exact: true })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/Meera|₹/);
  await field(page, 'Percent done').fill('140');
  await button(page, 'Send report').click();
  await expect(field(page, 'Percent done')).toHaveAccessibleDescription(/0 to 100/);
  await expectAccessible(page);

  await link(page, 'Chat New message').click();
  await expect(link(page, /^Chats$/)).toBeVisible();
  await link(page, 'Orders').click();
  const body = '  <2ct & VS1\n\n"eye clean" ';
  await company.admin.post(messages, { body, clientId: randomUUID() });
  await link(page, 'Chats 1 unread').click();
  await link(page, /New message/).click();
  await button(page.getByRole('article').filter({ hasText: 'eye clean' }), 'Copy').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(body);

  await field(page, 'Message').fill('Cast today');
  await pickFile(page, 'Attach a file', 'cast.png', await plainImage(300, 200).png().toBuffer());
  await expect(button(page, 'Remove cast.png')).toBeVisible();
  await loseFirstReply(page, messages);
  await button(page, 'Send').click();
  await expect(page.getByRole('log')).toContainText('Cast today');
  await expect(field(page, 'Message')).toHaveValue('');
  await expectAccessible(page);
  const { items } = await company.admin.get(messages);
  expect(items.filter(({ authorRole }) => authorRole === 'unit')).toMatchObject([
    { body: 'Cast today', attachment: { name: 'cast.png' } },
  ]);

  const opening = page.context().waitForEvent('page');
  await button(page, 'Open cast.png').click();
  await expect((await opening).locator('img')).toBeVisible();
});

test('an order that moves to another unit leaves the first one’s screen at once', async ({
  page,
  company,
}) => {
  const unit = await company.addUnit();
  const { id, ref, updatedAt, productionDue } = await orderAt(company, 'assigned', { unit });
  const next = await company.addUnit({ code: 'U02' });
  const connected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await openDesk(page, unit);
  await connected;
  await link(page, ref).click();
  await expect(button(page, 'Send report')).toBeVisible();

  await company.admin.post(`/orders/${id}/assign`, { updatedAt, productionDue, unitId: next.id });
  await expect(button(page, 'Send report')).toBeHidden();
  await link(page, 'Chats 1 unread').click();
  await expect(link(page, /Please stop work/)).toBeVisible();
});
