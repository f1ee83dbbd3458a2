import { expectAccessible, openLive } from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { control, directoryRow, openFromMenu, textField } from './support/office.ts';
import { OWNER_EMAIL } from './support/server.ts';

test('an invitation keeps its text, refuses a known address, and lets the new admin in', async ({
  app,
  company,
}) => {
  await app.goto('/');
  await openFromMenu(app, 'Staff');
  await control(app, 'Invite admin').tap();
  await textField(app, 'Work e-mail').fill(OWNER_EMAIL.toUpperCase());
  await textField(app, 'Name').fill('Nisha Rao');
  await app.getByRole('radio', { name: /^Super admin/ }).tap();
  await control(app, 'Close').tap();

  await control(app, 'Invite admin').tap();
  await control(app, 'Send invitation').tap();
  await expect(textField(app, 'Work e-mail')).toHaveAccessibleDescription(
    'An admin with this e-mail already exists',
  );
  await expectAccessible(app);
  await textField(app, 'Work e-mail').fill(' Nisha@Example.com ');
  await control(app, 'Send invitation').tap();

  await expect(directoryRow(app, 'nisha@example.com')).toContainText('Super admin');
  await expectAccessible(app);
  const nisha = await company.apiFor('nisha@example.com');
  expect(await nisha.get('/me')).toMatchObject({ name: 'Nisha Rao', role: 'super_admin' });
  await control(app, 'Invite admin').tap();
  await expect(textField(app, 'Name')).toHaveValue('');
});

test('an admin has no Staff screen, by menu or link, until promoted; deactivation signs them out', async ({
  app,
  colleague,
}) => {
  const { page, email } = colleague;
  await page.goto('/');
  await control(page, 'Menu').tap();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Units' })).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Staff' })).toHaveCount(0);
  await openLive(page, '/app/staff');
  await expect(page.getByText('Only a super admin can open this screen.')).toBeVisible();

  await app.goto('/app/staff');
  await directoryRow(app, email).tap();
  await app.getByRole('radio', { name: /^Super admin/ }).tap();
  await expectAccessible(app);
  await control(app, 'Save admin').tap();
  await expect(directoryRow(page, OWNER_EMAIL)).toBeVisible();

  await directoryRow(app, email).tap();
  await app.getByRole('switch', { name: 'Active' }).tap();
  await control(app, 'Save admin').tap();
  await expect(directoryRow(app, email)).toContainText('Inactive');
  await expect(page.getByText('Access disabled')).toBeVisible();
});

test('the last super admin cannot step down', async ({ app }) => {
  await app.goto('/app/staff');
  await directoryRow(app, OWNER_EMAIL).tap();
  await app.getByRole('radio', { name: /^Admin/ }).tap();
  await expect(app.getByText('This is your own account.')).toBeVisible();
  await control(app, 'Save admin').tap();
  await expect(
    app.getByText('The last active super admin can be neither demoted nor deactivated'),
  ).toBeVisible();
});

test("a save after a conflict leaves the colleague's change standing", async ({ app, company }) => {
  const { id, email, updatedAt } = await company.addAdmin();
  await openLive(app, '/app/staff');
  await directoryRow(app, email).tap();
  await textField(app, 'Name').fill('Ravi K. Shah');
  await company.admin.patch(`/staff/${id}`, { updatedAt, active: false });

  await expect(app.getByText('Changed by someone else — reload')).toBeVisible();
  await control(app, 'Reload').tap();
  await expect(app.getByRole('switch', { name: 'Active' })).not.toBeChecked();
  await control(app, 'Save admin').tap();
  await expect(directoryRow(app, 'Ravi K. Shah')).toContainText('Inactive');
});

test('an admin who renames herself is called so at once', async ({ app }) => {
  await app.goto('/app/staff');
  await directoryRow(app, OWNER_EMAIL).tap();
  await textField(app, 'Name').fill('Meera Joshi');
  await control(app, 'Save admin').tap();
  await expect(directoryRow(app, 'Meera Joshi')).toBeVisible();
  await control(app, 'Back').tap();
  await openFromMenu(app, 'Settings');
  await expect(app.getByText('Meera Joshi').filter({ visible: true })).toBeVisible();
});

test("a super admin signs a colleague's lost phone out", async ({ app, colleague: { page, email } }) => {
  await openLive(page, '/app/quotations');
  await app.goto('/app/staff');
  await directoryRow(app, email).tap();
  await control(app, 'Sign out everywhere').tap();
  await expectAccessible(app);
  await control(app, 'Confirm sign-out').tap();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await expect(app.getByRole('dialog')).toHaveCount(0);
});
