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
import { expectQuotations, quotationRow } from './support/lists.ts';

const LIST = '/app/quotations';

test('offline, the rows stay and other screens open; what was missed comes with the connection', async ({
  app,
  company,
}) => {
  const first = await company.submit();
  await openLive(app, LIST);
  await goOffline(app);
  await company.decide(first.id, 'approve');
  const second = await company.submit();

  await expectQuotations(app, [first]);
  await expect(quotationRow(app, first)).toContainText('Submitted');
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Filters' }).tap();
  await app.getByRole('button', { name: 'Cancel' }).tap();
  await app.getByRole('radio', { name: /^Approved/ }).tap();
  await expect(app.getByText('Nothing on this device matches.')).toBeVisible();

  await goOnline(app);
  await expectQuotations(app, [first]);
  await app.getByRole('radio', { name: 'All, 2' }).tap();
  await expectQuotations(app, [second, first]);
});

test('a cold start with no server shows the saved list, twice over, and recovers by itself', async ({
  app,
  company,
}) => {
  const first = await company.submit();
  await app.goto(LIST);
  await expectStored(app, first.ref);
  const unblock = await blockServer(app);
  const second = await company.submit();

  for (let start = 0; start < 2; start++) {
    await app.reload();
    await expect(offlineBanner(app)).toBeVisible();
    await expectQuotations(app, [first]);
    await app.waitForRequest('**/health');
  }

  unblock();
  await expect(offlineBanner(app)).toBeHidden();
  await expectQuotations(app, [second, first]);
});

test('a server restart shows as Offline, and live updates resume after it', async ({
  app,
  company,
  server,
}) => {
  const quotation = await company.submit();
  await openLive(app, LIST);

  await server.stop();
  await expect(offlineBanner(app)).toBeVisible();
  await server.start();
  await expect(offlineBanner(app)).toBeHidden();

  await company.decide(quotation.id, 'reject');
  await expect(quotationRow(app, quotation)).toContainText('Rejected');
});

test('what arrived during an outage waits behind the pill, so no row moves', async ({ app, company }) => {
  const first = await company.submit();
  await openLive(app, LIST);
  await goOffline(app);
  const second = await company.submit();
  await goOnline(app);
  const pill = app.getByRole('button', { name: /1 new/ });
  await expect(pill).toBeVisible();
  await expectQuotations(app, [first]);
  await pill.tap();
  await expectQuotations(app, [second, first]);
});

test('a first start asks for the list without waiting for the profile, and keeps it', async ({
  app,
  company,
}) => {
  const quotation = await company.submit();
  const listAnswered = app.waitForResponse((response) => new URL(response.url()).pathname === '/quotations');
  await app.route('**/me', async (route) => {
    await listAnswered;
    await route.continue();
  });
  // With no socket there is no catch-up, so what is stored is that first answer.
  await app.routeWebSocket(/socket\.io/, () => {});
  await app.goto(LIST);

  await expectQuotations(app, [quotation]);
  await expectStored(app, quotation.ref);
});
