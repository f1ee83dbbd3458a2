import {
  blockServer,
  expectStored,
  goOffline,
  goOnline,
  offlineBanner,
  openLive,
} from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { expect, test } from './support/fixtures.ts';
import { actOn, expectStage, orderAt } from './support/orders.ts';
import { button, CONFLICT, field, loseFirstReply } from './support/review.ts';

test('a 409 offers Reload and keeps the instruction', async ({ app, colleague, company }) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await openLive(app, `/app/orders/${order.id}`);
  await app.route(
    '**/instructions',
    async (route) => {
      await actOn(colleague.api, order, 'advance', { status: 'in_production' });
      await route.continue();
    },
    { times: 1 },
  );

  const sheet = app.getByRole('dialog');
  await button(app, 'Add instruction').tap();
  await sheet.getByRole('textbox').fill('Rhodium finish');
  await button(app, 'Send instruction').tap();
  await expect(sheet.getByRole('alert')).toContainText(`${CONFLICT}Ravi Shah advanced production`);
  await button(app, 'Reload').tap();
  await expect(sheet).toContainText('In production');
  await expect(sheet.getByRole('textbox')).toHaveValue('Rhodium finish');
  await button(app, 'Send instruction').tap();
  await expect(app.getByTestId('instructions')).toContainText('Rhodium finish');

  await button(app, 'Add instruction').tap();
  await expect(sheet.getByRole('textbox')).toHaveValue('');
});

test('a sheet does not confirm an order that has changed since it opened', async ({
  app,
  colleague,
  company,
}) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await openLive(app, `/app/orders/${order.id}`);
  await button(app, 'Advance to In production').tap();
  await actOn(colleague.api, order, 'advance', { status: 'in_production' });
  await expect(app.getByText(CONFLICT)).toBeVisible();
  await expect(button(app, 'Move to In production')).toBeDisabled();
  await button(app, 'Reload').tap();
  await expect(button(app, 'Move to Quality check')).toBeEnabled();

  await actOn(colleague.api, order, 'cancel', { reason: 'Duplicate' });
  await button(app, 'Reload').tap();
  await expect(app.getByText('Cannot advance this order: its status is Cancelled')).toBeVisible();
  await expect(button(app, 'Advance')).toBeDisabled();
});

test('saving one date after a reload leaves a colleague’s change to the other', async ({
  app,
  colleague,
  company,
}) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await openLive(app, `/app/orders/${order.id}`);
  await button(app, 'Change dates').tap();
  await app.getByLabel('Production due').fill(daysFromToday(25));
  await actOn(colleague.api, order, 'dates', { promisedDate: daysFromToday(40) });
  await button(app, 'Reload').tap();
  await button(app, 'Save dates').tap();
  await expect(app.getByRole('dialog')).toBeHidden();
  expect(await company.admin.get(`/orders/${order.id}`)).toMatchObject({
    productionDue: daysFromToday(25),
    promisedDate: daysFromToday(40),
  });
});

test('a unit deactivated meanwhile is refused at its field, and the rest of the form stays', async ({
  app,
  company,
}) => {
  const closing = await company.addUnit();
  await company.addUnit({ code: 'U02', name: 'Jaipur Setters' });
  const order = await orderAt(company, 'confirmed');
  await openLive(app, `/app/orders/${order.id}/assign`);
  await app.getByRole('radio', { name: 'Surat Works' }).tap();
  await app.getByLabel('Production due').fill(daysFromToday(10));
  await field(app, 'Instruction').fill('Size 12');
  await company.admin.patch(`/units/${closing.id}`, { updatedAt: closing.updatedAt, active: false });
  await button(app, 'Send to the unit').tap();

  await expect(app.getByRole('alert')).toContainText('Surat Works is deactivated');
  await expect(app.getByRole('radio')).toHaveText([/Jaipur Setters/]);
  await app.getByRole('radio').tap();
  await button(app, 'Send to the unit').tap();
  await expect(app.getByTestId('instructions')).toContainText('Size 12');
});

test('when the reply to an instruction is lost, the retry adds no second one', async ({ app, company }) => {
  const order = await orderAt(company, 'assigned', { unit: await company.addUnit() });
  await openLive(app, `/app/orders/${order.id}`);
  await loseFirstReply(app, '/instructions');
  await button(app, 'Add instruction').tap();
  await app.getByRole('textbox').fill('Engrave MI');
  await button(app, 'Send instruction').tap();
  await expect(app.getByRole('dialog')).toBeHidden();
  expect((await company.admin.get(`/orders/${order.id}`)).instructions).toMatchObject([
    { text: 'Engrave MI' },
  ]);
});

test('offline, actions are disabled, and the order and a half-typed form outlast a restart', async ({
  app,
  company,
}) => {
  const order = await orderAt(company, 'ready', { unit: await company.addUnit() });
  await openLive(app, `/app/orders/${order.id}`);
  await button(app, 'Mark dispatched').tap();
  await app.getByLabel('Carrier').fill('Blue Dart');
  await goOffline(app);
  await expect(button(app, 'Confirm dispatch')).toBeDisabled();
  await goOnline(app);
  await expect(button(app, 'Confirm dispatch')).toBeEnabled();

  await expectStored(app, 'Blue Dart');
  await expectStored(app, order.ref);
  const unblock = await blockServer(app);
  await app.reload();
  await expect(offlineBanner(app)).toBeVisible();
  await expectStage(app, 'ready');
  for (const name of ['Mark dispatched', 'Change dates', 'Add instruction', 'Cancel order']) {
    await expect(button(app, name)).toBeDisabled();
  }
  unblock();
  await button(app, 'Mark dispatched').tap();
  await expect(app.getByLabel('Carrier')).toHaveValue('Blue Dart');
});
