import { showDate } from '@rqa/domain/calendar';

import { expectAccessible, openLive } from './support/browser.ts';
import { bubble, expectCopied, longPress } from './support/chat.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { expectStage, orderAt } from './support/orders.ts';
import { button } from './support/review.ts';

test('check 9: a long press copies the exact text of a message in an order’s chat', async ({
  app,
  company,
}) => {
  const order = await orderAt(company, 'confirmed');
  const body = '  AWB 4471 sent — ₹1,25,000.50\n<b>રસીદ</b> 💍 ';
  await (
    await company.store()
  ).api.post(`/threads/${order.threadId}/messages`, { body, clientId: crypto.randomUUID() });

  await app.goto(`/app/orders/${order.id}`);
  await app.getByRole('button', { name: /Store chat.*1 unread/ }).tap();
  await longPress(bubble(app, body));
  await button(app, 'Copy').tap();
  await expectCopied(app, body);
});

test('check 11: dispatch is refused without a carrier; with one it is dispatched and notified', async ({
  app,
  colleague,
  company,
}) => {
  const order = await orderAt(company, 'ready', { unit: await company.addUnit() });
  await app.goto(`/app/orders/${order.id}`);
  await button(app, 'Mark dispatched').tap();
  await app.getByLabel('Carrier').fill('   ');
  await button(app, 'Confirm dispatch').tap();
  await expect(app.getByText('Carrier required')).toBeVisible();
  await expectAccessible(app);
  expect((await company.admin.get(`/orders/${order.id}`)).status).toBe('ready');

  await app.getByLabel('Carrier').fill('Blue Dart');
  await app.getByLabel('Tracking reference').fill('AWB 4471');
  await button(app, 'Confirm dispatch').tap();
  await expectStage(app, 'dispatched');
  await expect(app.getByTestId('order-overview')).toContainText(/Blue Dart.*AWB 4471/);
  await expect(button(app, 'Cancel order')).toBeHidden();
  expect((await colleague.api.get('/notifications')).items[0]).toMatchObject({
    category: 'dispatch',
    subjectId: order.id,
  });
});

test('an admin advances one stage at a time, and a unit’s reports and messages arrive live', async ({
  app,
  company,
}) => {
  const unit = await company.addUnit();
  const order = await orderAt(company, 'assigned', { unit });
  await openLive(app, `/app/orders/${order.id}`);
  await button(app, 'Advance to In production').tap();
  await button(app, 'Move to In production').tap();
  await expectStage(app, 'in_production');

  await unit.api.post(`/partner/orders/${order.id}/updates`, {
    stage: 'in_production',
    percent: 40,
    note: 'Casting done',
  });
  await expect(app.getByTestId('updates')).toContainText(/In production · 40%.*Casting done/);
  await unit.api.post(`/partner/orders/${order.id}/updates`, { stage: 'qc', percent: 90 });
  await expect(button(app, 'Advance to Ready')).toBeVisible();
  await expect(app.getByTestId('stages')).toContainText('Quality checkUnit desk');
  await expectAccessible(app);

  await unit.api.post(`/threads/${order.unitThreadId}/messages`, {
    body: 'Hallmark tomorrow',
    clientId: crypto.randomUUID(),
  });
  await app.getByRole('button', { name: /^Unit chat.*1 unread/ }).tap();
  await expect(app.getByText('Hallmark tomorrow')).toBeVisible();
  await button(app, 'Back').tap();
  await expect(app.getByRole('button', { name: /^Unit chat/ })).not.toContainText('unread');
});

test('changing the unit asks about a late date, and keeps the replaced unit’s chat', async ({
  app,
  company,
}) => {
  const first = await company.addUnit();
  const second = await company.addUnit({ code: 'U02', name: 'Jaipur Setters' });
  await orderAt(company, 'assigned', { unit: second });
  const order = await orderAt(company, 'in_production', { unit: first });
  await first.api.post(`/threads/${order.unitThreadId}/messages`, {
    body: 'Our furnace is down',
    clientId: crypto.randomUUID(),
  });

  await app.goto(`/app/orders/${order.id}`);
  await button(app, 'Change unit').tap();
  await expect(app.getByRole('radio')).toHaveText([/Jaipur Setters.*1 open order/]);
  await app.getByRole('radio').tap();
  await app.getByLabel('Production due').fill(daysFromToday(32));
  await expect(app.getByText('2 days after the promised date')).toBeVisible();
  await expect(button(app, 'Send to the unit')).toBeDisabled();
  await app.getByRole('switch', { name: 'Accept the late date' }).tap();
  await expectAccessible(app);

  // A yes to one date is no yes to another.
  await app.getByLabel('Production due').fill(daysFromToday(33));
  await expect(button(app, 'Send to the unit')).toBeDisabled();
  await app.getByRole('switch', { name: 'Accept the late date' }).tap();
  await button(app, 'Send to the unit').tap();

  await expect(app.getByTestId('production-plan')).toContainText('Jaipur Setters');
  await expect(app.getByTestId('timeline')).toContainText('accepted production after the promised date');
  await app.getByRole('button', { name: /^Earlier unit chat.*Surat Works/ }).tap();
  await expect(app.getByText('Our furnace is down')).toBeVisible();
});

test('dates can be changed, with a question when the promise would be broken', async ({ app, company }) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await app.goto(`/app/orders/${order.id}`);
  await button(app, 'Change dates').tap();
  await expect(button(app, 'Save dates')).toBeDisabled();
  await app.getByLabel('Production due').fill('');
  await button(app, 'Save dates').tap();
  await expect(app.getByText('Choose a date')).toBeVisible();
  await app.getByLabel('Production due').fill(daysFromToday(-1));
  await app.getByLabel('Promised date').fill(daysFromToday(-2));
  await expect(button(app, 'Save dates')).toBeDisabled();
  await app.getByLabel('Promised date').fill(daysFromToday(5));
  await app.getByRole('switch', { name: /anyway/ }).tap();
  await expectAccessible(app);
  await button(app, 'Save dates').tap();

  await expect(app.getByTestId('order-overview')).toContainText('Overdue');
  await expect(app.getByTestId('production-plan')).toContainText(showDate(daysFromToday(5)));
});

test('an order with no unit can have its promise moved, and be cancelled with a reason', async ({
  app,
  company,
}) => {
  const order = await orderAt(company, 'confirmed');
  await app.goto(`/app/orders/${order.id}`);
  await expect(app.getByTestId('order-overview')).toContainText('Needs a unit');
  await button(app, 'Change dates').tap();
  await app.getByLabel('Promised date').fill(daysFromToday(45));
  await button(app, 'Save dates').tap();
  await expect(app.getByTestId('production-plan')).toContainText(showDate(daysFromToday(45)));

  await button(app, 'Cancel order').tap();
  await button(app, 'Confirm cancellation').tap();
  await expect(app.getByText('Reason required')).toBeVisible();
  await app.getByLabel('Reason').fill('Customer withdrew');
  await button(app, 'Confirm cancellation').tap();
  await expectStage(app, 'cancelled');
  await expect(app.getByTestId('order-overview')).toContainText('Customer withdrew');
  await expect(
    app.getByRole('button', { name: /Assign unit|Change|Add instruction|Cancel order/ }),
  ).toHaveCount(0);
  await expectAccessible(app);
});
