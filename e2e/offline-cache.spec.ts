import {
  blockServer,
  expectAccessible,
  expectStored,
  goOffline,
  offlineBanner,
  openLive,
} from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { expectQuotations } from './support/lists.ts';
import { button, field, openRevision, shown, someLines } from './support/review.ts';

const LIST = '/app/quotations';
const chip = (page, name: RegExp) => page.getByRole('radio', { name });
const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');

/** Rewrites the saved cache before the app's next start. */
async function damageCache(page, edit: string): Promise<void> {
  await page.addInitScript(`if (!sessionStorage.damaged) {
    sessionStorage.damaged = true;
    const key = Object.keys(localStorage).find((key) => key.endsWith('/cache'));
    const cache = JSON.parse(localStorage[key]);
    const figures = cache.queries.find(({ queryKey }) => queryKey[0] === 'dashboard').state;
    ${edit};
    localStorage[key] = JSON.stringify(cache);
  }`);
}

test('offline, a new chip, search or sort works on the rows that the device has, and says so', async ({
  app,
  company,
}) => {
  const ring = await company.submit({ customerLabel: 'Meera Iyer' });
  const chain = await company.submit({ customerLabel: 'Anand Rao', lines: someLines(1) });
  await company.decide(chain.id, 'reject');
  await openLive(app, LIST);
  await expectStored(app, 'A solitaire ring');
  await goOffline(app);

  await button(app, /^Sort/).tap();
  await chip(app, /^Total/).tap();
  await expectQuotations(app, [ring, chain]);
  await expect(shown(app, 'Only matches on this device are shown.')).toBeVisible();
  await chip(app, /^Rejected/).tap();
  await expectQuotations(app, [chain]);
  await expectAccessible(app);
  await chip(app, /^All/).tap();
  for (const text of ['iyer meera', 'solitaire 18k']) {
    await app.getByLabel('Search quotations', { exact: true }).fill(text);
    await expectQuotations(app, [ring]);
  }
  await app.getByLabel('Search quotations', { exact: true }).fill('emerald');
  await expect(shown(app, 'Nothing on this device matches.')).toBeVisible();
});

test('while a new filter loads, no row or count of the old one shows under it', async ({ app, company }) => {
  const approved = await company.decide((await company.submit()).id, 'approve');
  await company.addStore({ code: 'S02', name: 'Johari Bazaar' });
  await openLive(app, LIST);
  await expectQuotations(app, [approved]);
  await app.route(
    ({ search }) => /status=rejected|storeId=/.test(search),
    () => {},
  );
  const loading = app.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true });

  await chip(app, /^Rejected/).tap();
  await expect(loading).toBeVisible();
  await expectQuotations(app, []);

  await app.getByRole('tab', { name: 'Dashboard' }).tap();
  await expect(shown(app, 'Awaiting documents')).toBeVisible();
  await button(app, /^Store:/).tap();
  await chip(app, /Johari Bazaar/).tap();
  await expect(shown(app, 'Showing one store.')).toBeVisible();
  await expect(loading.first()).toBeVisible();
  await expect(shown(app, 'Awaiting documents')).toHaveCount(0);
});

test('a quotation with a draft stays on the device after twenty long ones were scrolled past', async ({
  app,
  company,
}) => {
  const drafted = await company.submit({ lines: someLines(40) });
  await company.decide(drafted.id, 'revise');
  await company.resubmit(drafted.id);
  const others = [];
  for (let n = 0; n < 20; n++)
    others.unshift(await company.submit({ lines: someLines(60), requirements: `Long one ${n}.` }));
  await openRevision(app, drafted.id);
  await field(app, 'Unit price, line 1').fill('77');
  await button(app, 'Back').tap();
  await button(app, 'Back').tap();
  await expect(shown(app, others[0].ref)).toBeVisible();
  await app.mouse.move(195, 500);
  for (const n of [19, 15, 11, 7, 3, 0]) {
    await expectStored(app, `Long one ${n}.`);
    await app.mouse.wheel(0, 600);
  }

  await blockServer(app);
  await app.goto(`${LIST}/${drafted.id}/revise`);
  await expect(field(app, 'Unit price, line 1')).toHaveValue(/^77/);
});

for (const [what, edit] of [
  ['a page of HTML', `figures.data = '<html>Sign in to the Wi-Fi</html>'`],
  ['an answer of another shape', `figures.data = { status: 'ok' }`],
  ['the last release’s format', `cache.format = 1; delete cache.opened; figures.data = {}`],
]) {
  test.describe(() => {
    test.use({ expectsCrash: what === 'an answer of another shape' });
    test(`the dashboard starts although the cache holds ${what}`, async ({ app, company }) => {
      await company.submit();
      await app.goto('/app/');
      await expectStored(app, 'awaitingDocuments');
      await damageCache(app, edit);
      await app.reload();
      await expect(app.getByTestId('waiting')).toContainText('1');
    });
  });
}

test('a link that answers nothing shows as offline long before a request times out', async ({
  app,
  company,
}) => {
  const { id } = await company.submit();
  await app.goto(`${LIST}/${id}`);
  await expectStored(app, 'quotation.open');
  let silent = true;
  const timedOut: string[] = [];
  await app.route(isApi, (route) => (silent ? undefined : route.fallback()));
  await app.routeWebSocket(/socket\.io/, () => {});
  await app.reload();
  app.on('requestfailed', (request) => timedOut.push(request.url()));

  await expect(offlineBanner(app)).toBeVisible();
  await expect(button(app, 'Approve')).toBeDisabled();
  expect(timedOut.filter((url) => url.includes(id))).toEqual([]);
  silent = false;
  await expect(offlineBanner(app)).toBeHidden();
});

test('one slow request on a live link is not taken for an outage', async ({ app, company }) => {
  const { id } = await company.submit();
  await app.route(
    (url) => url.pathname === `/quotations/${id}`,
    async (route) => {
      for (let check = 0; check < 4; check++) await app.waitForResponse('**/health');
      await expect(offlineBanner(app)).toBeHidden();
      await route.continue();
    },
    { times: 1 },
  );
  await app.goto(`${LIST}/${id}`);
  await expect(app.getByTestId('overview')).toBeVisible({ timeout: 30_000 });
});
