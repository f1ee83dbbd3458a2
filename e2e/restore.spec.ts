import type { Page } from '@playwright/test';

import { expectAccessible, expectStored, offlineBanner, openLive } from './support/browser.ts';
import { bubble, drawnBodies, messageField, newChat, send } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, sheet, shown } from './support/review.ts';
import { OWNER_EMAIL, type TestServer } from './support/server.ts';

async function signIn(page: Page, server: TestServer) {
  await page.getByLabel('Work e-mail').fill(OWNER_EMAIL);
  await button(page, 'Send code').tap();
  await page.getByLabel('Code', { exact: true }).fill(await server.program.nextCode(OWNER_EMAIL));
  await button(page, 'Sign in').tap();
  await expect(page.getByLabel('Work e-mail')).toBeHidden();
}

test('after a restore the lost messages go, the new ones show, and unsent work is kept', async ({
  app,
  company,
  server,
}) => {
  const chat = await newChat(company);
  await chat.say('Before the backup');
  const backup = await server.backUp();
  for (const body of ['Lost 1', 'Lost 2', 'Lost 3']) await chat.say(body);
  await openLive(app, chat.path);
  await expectStored(app, 'Lost 3');

  await server.stop();
  await expect(offlineBanner(app)).toBeVisible();
  await send(app, 'Queued meanwhile');
  await messageField(app).fill('Half typed');
  await server.restore(backup);
  for (const body of ['New 1', 'New 2']) await chat.say(body);

  await expect(shown(app, 'The server was restored from a backup')).toBeVisible();
  await expect.poll(() => app.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain('Lost 3');
  const admin = await company.apiFor(OWNER_EMAIL);
  expect(await admin.get(`/threads/${chat.threadId}`)).toMatchObject({ unreadCount: 3 });

  await signIn(app, server);
  await app.goto(chat.path);
  await expect(bubble(app, 'New 2')).toBeVisible();
  await expect
    .poll(() => drawnBodies(app))
    .toEqual(['Before the backup', 'New 1', 'New 2', 'Queued meanwhile']);
  await expect(messageField(app)).toHaveValue('Half typed');
});

test('a super admin shuts out what a restore let back in, and confirms the rest', async ({
  page,
  company,
  server,
}) => {
  const [store] = [await company.store(), await company.addUnit(), await company.addAdmin()];
  await server.restore(await server.backUp());
  await page.goto('/app/');
  await signIn(page, server);
  await button(page, 'Check who has access').tap();
  await expect(shown(page, 'Surat Works')).toBeVisible();
  await expectAccessible(page);
  expect((await store.api.send('GET', '/partner/quotations')).status).toBe(200);

  await button(page, 'Revoke Store desk of Zaveri Bazaar').tap();
  await button(page, 'Revoke key').tap();
  await expect(button(page, 'Revoke Store desk of Zaveri Bazaar')).toBeHidden();
  expect((await store.api.send('GET', '/partner/quotations')).status).toBe(401);
  await button(page, /^Ravi Shah/).tap();
  await sheet(page).getByRole('switch').tap();
  await button(page, 'Save admin').tap();
  await expect(button(page, /^Ravi Shah/)).toBeHidden();

  await button(page, 'Confirm admins and keys').tap();
  await expect(shown(page, 'By status')).toBeVisible();
  await expect(shown(page, 'Restored from a backup')).toBeHidden();
  const [latest] = await (await company.apiFor(OWNER_EMAIL)).all('/audit');
  expect(latest).toMatchObject({ action: 'company.confirm_access', note: '1 key and 1 admin' });
});

test.describe('with no TIME_ZONE, on a UTC host', () => {
  test.use({ serverSettings: { TIME_ZONE: undefined, TZ: 'UTC' } });

  test("the zone comes from the first super admin's device, and a change reaches a colleague", async ({
    page,
    server,
    colleague,
  }) => {
    await openLive(colleague.page, '/app/settings');
    await page.goto('/app/settings');
    await signIn(page, server);
    await expect(shown(colleague.page, 'Asia/Kolkata')).toBeVisible();
    await expect(button(colleague.page, /^Time zone/)).toHaveCount(0);

    await button(page, /^Time zone/).tap();
    await sheet(page).getByRole('searchbox').fill('new york');
    await page.getByRole('radio', { name: 'America/New York' }).tap();
    await expectAccessible(page);
    await button(page, 'Save time zone').tap();
    await expect(sheet(page)).toBeHidden();
    for (const each of [page, colleague.page]) await expect(shown(each, 'America/New_York')).toBeVisible();
  });
});
