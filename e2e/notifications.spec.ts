import type { Page } from '@playwright/test';

import { standInForAlerts } from './support/alerts.ts';
import {
  blockServer,
  expectAccessible,
  expectStored,
  goOffline,
  goOnline,
  offlineBanner,
  openLive,
} from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { refsTopDown } from './support/lists.ts';
import { breakPath, control } from './support/office.ts';
import { orderAt } from './support/orders.ts';

const rows = (page: Page) => page.getByTestId('inbox-row');
const unreadRows = (page: Page) => page.getByRole('button', { name: /^Unread/ });
const bell = (page: Page) => page.getByRole('button', { name: /^Notifications/ });

test('entries arrive live; a tap opens the subject and marks it read; Mark all read clears the rest', async ({
  app,
  company,
}) => {
  await openLive(app, '/app/');
  await bell(app).tap();
  await expect(app.getByText('No notifications yet.')).toBeVisible();
  await expect(control(app, 'Mark all read')).toBeDisabled();

  const order = await orderAt(company, 'confirmed');
  const quotation = await company.submit();
  // The order's quotation has two: its receipt, and its submission, which opening it marked read.
  await expect
    .poll(() => refsTopDown(rows(app)))
    .toEqual([quotation.ref, order.ref, order.quotationRef, order.quotationRef]);
  await expect(unreadRows(app)).toHaveCount(3);
  await expectAccessible(app);

  await rows(app).filter({ hasText: order.ref }).tap();
  await expect(app).toHaveURL(`/app/orders/${order.id}`);
  await control(app, 'Back').tap();
  await expect(unreadRows(app)).toHaveCount(2);
  await control(app, 'Back').tap();
  await control(app, 'Notifications, 2 unread').tap();

  await control(app, 'Mark all read').tap();
  await expect(unreadRows(app)).toHaveCount(0);
  await control(app, 'Back').tap();
  await expect(bell(app)).toHaveAccessibleName('Notifications');
  expect(await company.admin.get('/notifications/unread-count')).toEqual({ count: 0 });
});

test('entries are grouped by day', async ({ app, company }) => {
  const [older, newer] = [await company.submit(), await company.submit()];
  // The server's clock cannot be turned back, so its answer is.
  await app.route(
    ({ pathname }) => pathname === '/notifications',
    async (route) => {
      const json = await company.admin.get('/notifications');
      json.items[1].createdAt -= 24 * 60 * 60 * 1000;
      await route.fulfill({ json });
    },
  );
  await app.goto('/app/notifications');
  await expect(app.getByTestId('inbox')).toContainText(
    new RegExp(`Today.*${newer.ref}.*Yesterday.*${older.ref}`),
  );
});

test('the inbox fails in words, catches up after an outage, and shows offline', async ({ app, company }) => {
  await company.submit();
  const mend = await breakPath(app, '/notifications');
  await openLive(app, '/app/notifications');
  await expect(app.getByText('The database is busy')).toBeVisible();
  await mend();
  await control(app, 'Retry').tap();
  await expect(rows(app)).toHaveCount(1);

  await goOffline(app);
  await company.submit({ customerLabel: 'Kavya Menon' });
  await goOnline(app);
  await expect(rows(app)).toHaveCount(2);
  await control(app, 'Back').tap();
  await control(app, 'Notifications, 2 unread').tap();

  await expectStored(app, 'Kavya Menon');
  await blockServer(app);
  await app.reload();
  await expect(offlineBanner(app)).toBeVisible();
  await expect(rows(app)).toHaveCount(2);
  await expect(control(app, 'Mark all read')).toBeDisabled();
});

test('a silenced category raises no alert but is recorded, and a tapped alert opens its subject', async ({
  app,
  company,
}) => {
  const alerts = await standInForAlerts(app, 'default');
  const toggle = app.getByRole('switch', { name: 'New quotations' });
  await app.goto('/app/settings');
  await toggle.tap();
  await openLive(app, '/app/settings');
  await expect(toggle).not.toBeChecked();
  await control(app, 'Allow alerts').tap();
  await expect(control(app, 'Allow alerts')).toHaveCount(0);

  const order = await orderAt(company, 'confirmed');
  await company.submit();
  await control(app, 'Back').tap();
  await expect(bell(app)).toHaveAccessibleName('Notifications, 3 unread');
  // The receipt and the order raise alerts; neither submission does.
  await expect.poll(alerts.titles).toEqual([order.quotationRef, order.ref]);

  await alerts.tapLast();
  await expect(app).toHaveURL(`/app/orders/${order.id}`);
});

test('with the permission denied, Settings says so and the inbox still works', async ({ app, company }) => {
  const alerts = await standInForAlerts(app, 'denied');
  await openLive(app, '/app/settings');
  await expect(app.getByText('Notifications are turned off')).toBeVisible();
  await expectAccessible(app);

  const { ref } = await company.submit();
  await control(app, 'Back').tap();
  await control(app, 'Notifications, 1 unread').tap();
  await expect(rows(app)).toContainText(ref);
  expect(await alerts.titles()).toEqual([]);
});
