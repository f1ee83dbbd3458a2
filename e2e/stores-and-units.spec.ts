import type { Page } from '@playwright/test';

import { Client } from '../server/test/support/client.ts';
import { blockServer, expectAccessible, expectStored, offlineBanner, openLive } from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { breakPath, control, directoryRow, openFromMenu, textField } from './support/office.ts';

async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await textField(page, name).fill(text);
}

function requirement(page: Page, type: string, kind: string) {
  return page.getByRole('group', { name: type }).getByRole('checkbox', { name: kind });
}

test('check 1: a new store S01 and a raw-stone unit are listed as active', async ({ app, company }) => {
  await app.goto('/');
  await openFromMenu(app, 'Stores');
  await expect(app.getByText('No stores yet.')).toBeVisible();
  await control(app, 'Add store').tap();
  await fillIn(app, { Name: 'Zaveri Bazaar', Code: ' s01 ', City: 'Mumbai' });
  await expectAccessible(app);
  await control(app, 'Save store').tap();
  await expect(directoryRow(app, 'S01 · Mumbai').getByText('Active', { exact: true })).toBeVisible();
  await expectAccessible(app);

  await control(app, 'Back').tap();
  await openFromMenu(app, 'Units');
  await control(app, 'Add unit').tap();
  await fillIn(app, { Name: 'Surat Works', Code: 'U01' });
  await control(app, 'Save unit').tap();
  await expect(app.getByText('Choose at least one order type')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('checkbox', { name: 'Raw stone' }).tap();
  await control(app, 'Save unit').tap();
  await expect(directoryRow(app, 'U01').getByText('Active', { exact: true })).toBeVisible();
  await expect(directoryRow(app, 'U01')).toContainText('Raw stone');

  const receipt = ['sales_receipt'];
  expect((await company.admin.get('/stores')).items).toMatchObject([
    { code: 'S01', active: true, requiredDocuments: { jewellery: receipt, raw_stone: receipt } },
  ]);
  expect((await company.admin.get('/units')).items).toMatchObject([
    { active: true, capabilities: ['raw_stone'] },
  ]);
});

test('a blank field and a taken code are refused at their fields, and leaving asks first', async ({
  app,
  company,
}) => {
  await company.addStore();
  await app.goto('/app/stores/form');
  await fillIn(app, { Name: 'Karol Bagh', Code: 's01' });
  await control(app, 'Save store').tap();
  await expect(textField(app, 'City')).toHaveAccessibleDescription('City required');
  await fillIn(app, { City: 'Delhi' });
  await control(app, 'Save store').tap();
  await expect(textField(app, 'Code')).toHaveAccessibleDescription('Another store has this code');

  await control(app, 'Back').tap();
  await control(app, 'Keep editing').tap();
  await expect(textField(app, 'Name')).toHaveValue('Karol Bagh');
  await control(app, 'Back').tap();
  await control(app, 'Discard').tap();
  await expect(directoryRow(app, '')).toHaveText([/Zaveri Bazaar/]);
  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test("the browser's Back asks too, but not when nothing has changed", async ({ app, company }) => {
  await company.addStore();
  await app.goto('/app/stores');
  await directoryRow(app, 'S01').tap();
  await requirement(app, 'Jewellery', 'Other').tap();
  await requirement(app, 'Jewellery', 'Other').tap();
  await control(app, 'Back').tap();

  await directoryRow(app, 'S01').tap();
  await fillIn(app, { City: 'Thane' });
  await app.goBack();
  await control(app, 'Keep editing').tap();
  await control(app, 'Save store').tap();
  await expect(directoryRow(app, 'S01 · Thane')).toBeVisible();
  await expect(app).toHaveURL('/app/stores');
});

test('a deactivated store cannot submit until it is activated again', async ({ app, company }) => {
  await company.store();
  await app.goto('/app/stores');
  const switchOver = async (state: string) => {
    await directoryRow(app, 'S01').tap();
    await app.getByRole('switch', { name: 'Active' }).tap();
    await control(app, 'Save store').tap();
    await expect(directoryRow(app, 'S01').getByText(state, { exact: true })).toBeVisible();
  };

  await switchOver('Inactive');
  await expect(company.submit()).rejects.toThrow(/: 4\d\d /);
  await switchOver('Active');
  expect((await company.submit()).status).toBe('submitted');
});

test("after a conflict, Reload keeps both the admin's edits and the colleague's", async ({
  app,
  company,
}) => {
  const { id, updatedAt } = await company.addStore();
  await openLive(app, `/app/stores/form/${id}`);
  await fillIn(app, { Name: 'Zaveri Flagship' });
  await requirement(app, 'Jewellery', 'ID proof').tap();
  await company.admin.patch(`/stores/${id}`, {
    updatedAt,
    city: 'Thane',
    requiredDocuments: { jewellery: ['sales_receipt'], raw_stone: ['other'] },
  });

  await expect(app.getByText('Changed by someone else — reload')).toBeVisible();
  await control(app, 'Reload').tap();
  await expect(textField(app, 'City')).toHaveValue('Thane');
  await control(app, 'Back').tap();
  await control(app, 'Keep editing').tap();
  await control(app, 'Save store').tap();

  await expect(directoryRow(app, 'Zaveri Flagship')).toBeVisible();
  expect((await company.admin.get('/stores')).items).toMatchObject([
    { city: 'Thane', requiredDocuments: { jewellery: ['sales_receipt', 'id_proof'], raw_stone: ['other'] } },
  ]);
});

test("a colleague's stores reach the filter, and an untouched form follows them", async ({
  app,
  company,
}) => {
  await openLive(app, '/');
  const { id, updatedAt } = await company.addStore();
  await control(app, 'Store: All stores').tap();
  await expect(app.getByRole('dialog')).toContainText('Zaveri Bazaar');
  await control(app, 'Close').tap();
  await openFromMenu(app, 'Stores');
  await directoryRow(app, 'S01').tap();

  await company.admin.patch(`/stores/${id}`, { updatedAt, city: 'Thane' });
  await expect(textField(app, 'City')).toHaveValue('Thane');
  await fillIn(app, { Name: 'Zaveri Flagship' });
  await control(app, 'Save store').tap();
  await expect(directoryRow(app, 'Zaveri Flagship')).toContainText('Thane');
});

test('a key is shown once, is copied, works, and stops working when revoked', async ({
  app,
  company,
  server,
}) => {
  const { id } = await company.addUnit();
  await app.goto(`/app/units/form/${id}`);
  await control(app, 'Issue key').tap();
  await expect(textField(app, 'Key label')).toHaveAccessibleDescription('Label required');
  await fillIn(app, { 'Key label': 'Bench tablet' });
  await control(app, 'Issue key').tap();
  await expect(app.getByText('No other device can open this link')).toBeVisible();
  await control(app, 'Close').tap();
  await expect(app.getByText('Close without copying?')).toBeVisible();
  await control(app, 'Copy').tap();
  await expect(app.getByText('Key copied')).toBeVisible();
  const key = await app.evaluate(() => navigator.clipboard.readText());
  await expect(app.getByTestId('issued-key').getByText(key, { exact: true })).toBeVisible();
  await expectAccessible(app);
  await control(app, 'Share link').tap();
  await expect(app.getByText('Link copied')).toBeVisible();
  expect(await app.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/desk/#key=${key}`);
  const tablet = new Client(server.url, key);
  expect((await tablet.send('GET', '/partner/orders')).status).toBe(200);

  await control(app, 'Done').tap();
  await expect(app.getByText(key)).toHaveCount(0);
  await expect(textField(app, 'Key label')).toHaveValue('');
  await control(app, 'Revoke Bench tablet').tap();
  await control(app, 'Revoke key').tap();
  await expect(app.getByTestId('keys')).toContainText(/Bench tabletRevoked/);
  expect((await tablet.send('GET', '/partner/orders')).status).toBe(401);
  await expectStored(app, 'Bench tablet');
  expect(await app.evaluate(() => JSON.stringify(localStorage))).not.toContain(key);
});

test('a key that arrives after its form was left is still shown', async ({ app, company }) => {
  const { id } = await company.addStore();
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await app.goto(`/app/stores/form/${id}`);
  await expect(control(app, 'Revoke Store desk')).toBeVisible();
  await app.route(`**/stores/${id}/keys`, (route) => held.then(() => route.continue()));
  await fillIn(app, { 'Key label': 'Till' });
  await control(app, 'Issue key').tap();
  await control(app, 'Back').tap();
  await expect(directoryRow(app, 'S01')).toBeVisible();
  letThrough();
  await control(app, 'Done').tap();
  await control(app, 'Close anyway').tap();
  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test('an admin edits a store but is offered no keys', async ({ colleague: { page }, company }) => {
  const { id } = await company.addStore();
  await page.goto(`/app/stores/form/${id}`);
  await expect(textField(page, 'Code')).toHaveValue('S01');
  await expect(page.getByRole('heading', { name: 'Keys' })).toHaveCount(0);

  await page.goto('/app/stores/form/no-such-store');
  await expect(page.getByText('This store was not found.')).toBeVisible();
});

test('the list fails in words, is searched, and shows offline with saving disabled', async ({
  app,
  company,
}) => {
  await company.addUnit();
  await company.addUnit({ code: 'U02', name: 'Jaipur Lapidary', city: 'Jaipur' });
  const mend = await breakPath(app, '/units');
  await openLive(app, '/app/units');
  await expect(app.getByText('The database is busy').filter({ visible: true })).toBeVisible();
  await mend();
  await control(app, 'Retry').tap();

  const search = app.getByRole('searchbox', { name: 'Search units' });
  await search.fill(' u02');
  await expect(directoryRow(app, '')).toHaveText([/Jaipur Lapidary/]);
  await search.fill('Pune');
  await expect(app.getByText('No units match.')).toBeVisible();
  await control(app, 'Clear filters').tap();
  await expect(directoryRow(app, '')).toHaveCount(2);

  await expectStored(app, 'Jaipur Lapidary');
  await blockServer(app);
  await app.reload();
  await expect(offlineBanner(app)).toBeVisible();
  await directoryRow(app, 'U02').tap();
  await expect(control(app, 'Save unit')).toBeDisabled();
});
