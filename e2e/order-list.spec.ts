import type { Page } from '@playwright/test';

import { expectAccessible, openLive } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { refsTopDown } from './support/lists.ts';
import { actOn, expectStage, orderAt } from './support/orders.ts';
import { button } from './support/review.ts';

const orderRow = (page: Page, { ref }: { ref: string }) =>
  page.getByTestId('order-row').filter({ hasText: ref });

async function expectOrders(page: Page, expected: { ref: string }[]) {
  await expect.poll(() => refsTopDown(page.getByTestId('order-row'))).toEqual(expected.map(({ ref }) => ref));
}

test('orders are marked, searched, and filtered by unit and by overdue', async ({ app, company }) => {
  const surat = await company.addUnit();
  const jaipur = await company.addUnit({ code: 'U02', name: 'Jaipur Setters' });
  const overdue = await orderAt(company, 'in_production', { unit: surat, productionDue: daysFromToday(-1) });
  const dueToday = await orderAt(company, 'qc', { unit: jaipur, productionDue: daysFromToday(0) });
  const unassigned = await orderAt(company, 'confirmed', { customerLabel: 'Kavita Rao' });

  await app.goto('/app/orders');
  await expectOrders(app, [unassigned, dueToday, overdue]);
  await expect(app.getByTestId('order-row').filter({ hasText: 'Overdue' })).toHaveText([
    new RegExp(overdue.ref),
  ]);
  await expect(app.getByTestId('order-row').filter({ hasText: 'Needs a unit' })).toHaveText([
    new RegExp(unassigned.ref),
  ]);
  await expectAccessible(app);

  await app.getByLabel('Search orders').fill(' KAVITA ');
  await expectOrders(app, [unassigned]);
  await app.getByLabel('Search orders').fill('');

  await app.getByRole('button', { name: /^Filter/ }).tap();
  await app.getByRole('switch', { name: 'Overdue only' }).tap();
  await expectAccessible(app);
  await button(app, 'Apply').tap();
  await expectOrders(app, [overdue]);

  await app.getByRole('button', { name: /^Filter/ }).tap();
  await app.getByRole('button', { name: /^Unit/ }).tap();
  await app.getByRole('radio', { name: 'Jaipur Setters' }).tap();
  await button(app, 'Apply').tap();
  await expect(app.getByText('No orders match.')).toBeVisible();
  await app.getByRole('button', { name: /Remove.*Overdue/ }).tap();
  await expectOrders(app, [dueToday]);
});

test('the first order and its changes appear live, and a row opens it', async ({ app, company }) => {
  const unit = await company.addUnit();
  await openLive(app, '/app/orders');
  await expect(app.getByText('No orders yet.')).toBeVisible();
  await expectAccessible(app);

  const order = await orderAt(company, 'confirmed');
  await expect(orderRow(app, order)).toContainText('Needs a unit');
  await actOn(company.admin, order, 'assign', { unitId: unit.id, productionDue: daysFromToday(9) });
  await expect(orderRow(app, order)).toContainText(/Assigned.*Surat Works/);

  await orderRow(app, order).tap();
  await button(app, 'Advance to In production').tap();
  await button(app, 'Move to In production').tap();
  await expectStage(app, 'in_production');
  await button(app, 'Back').tap();
  await expect(orderRow(app, order)).toContainText('In production');
});

test('a link to an order that does not exist says so', async ({ app }) => {
  await app.goto(`/app/orders/${crypto.randomUUID()}`);
  await expect(app.getByRole('alert')).toContainText('No such order');
  await expectAccessible(app);
});
