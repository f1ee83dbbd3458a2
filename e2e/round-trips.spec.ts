import { openLive } from './support/browser.ts';
import { expect, test } from './support/fixtures.ts';
import { quotationRow } from './support/lists.ts';
import { button, field, sheet, shown, someLines } from './support/review.ts';

test('a decision and the move to the next quotation take four requests', async ({ app, company }) => {
  const [first, second, third] = [await company.submit(), await company.submit(), await company.submit()];
  const overview = app.getByTestId('overview');
  let events = '';
  app.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => (events += payload)));
  await openLive(app, `/app/quotations/${first.id}`);
  await expect(overview).toContainText('Under review');
  const sent: string[] = [];
  app.on('request', (request) => sent.push(new URL(request.url()).pathname));
  // The socket's event then comes before the reply, as it often does on a poor link.
  await app.route('**/approve', async (route) => {
    const response = await route.fetch();
    await expect.poll(() => events).toContain('"approved"');
    await route.fulfill({ response });
  });

  await button(app, 'Approve').tap();
  await button(app, 'Confirm approval').tap();
  await button(app, 'Next').tap();
  await expect(overview).toContainText(second.ref);
  await expect(overview).toContainText('Under review');

  // A busy machine adds health checks, and a long look loads the chat.
  const forQuotations = () => sent.filter((path) => !/^\/(health|threads\/[\da-f-]{36})/.test(path)).sort();
  // The list under the screen may have fetched the one after next already.
  const ahead = `/quotations/${third.id}`;
  await expect
    .poll(() => forQuotations().filter((path) => path !== ahead))
    .toEqual(
      [`${first.id}/approve`, `${second.id}/open`, 'queue'].map((path) => `/quotations/${path}`).sort(),
    );
  expect(forQuotations().length).toBeLessThanOrEqual(4);
});

test('a quotation opens and is approved before the lazy script and the opening have arrived', async ({
  app,
  company,
}) => {
  const [quotation] = [await company.submit(), await company.submit()];
  const gate = () => {
    let open = () => {};
    return { opened: new Promise<void>((resolve) => (open = resolve)), open: () => open() };
  };
  const [script, opening] = [gate(), gate()];
  await app.route(/lazyScreens/, (route) => script.opened.then(() => route.continue()));
  await app.route('**/open', (route) => opening.opened.then(() => route.continue()));
  await app.goto('/app/quotations');
  await quotationRow(app, quotation).tap();
  await button(app, 'Approve').tap();
  await button(app, 'Confirm approval').tap();
  opening.open();
  await expect(app.getByTestId('outcome')).toContainText('Approved');

  await button(app, 'Next').tap();
  await button(app, 'Reject').tap();
  await expect(sheet(app)).toContainText('Loading…');
  script.open();
  await expect(field(app, 'Reason')).toBeVisible();
});

test('an older revision of a long history loads when it is compared, and a failure offers Retry', async ({
  app,
  company,
}) => {
  const { id } = await company.submit({ lines: someLines(60) });
  await company.decide(id, 'revise', { lines: someLines(60, '90') });
  await company.resubmit(id);
  await app.route('**/revisions/1', (route) =>
    route.fulfill({ status: 429, json: { code: 'too_fast', message: 'Too many requests' } }),
  );
  await openLive(app, `/app/quotations/${id}/compare?from=1&to=3`);
  await expect(shown(app, 'Could not load the older revision')).toBeVisible();
  await app.unroute('**/revisions/1');
  await button(app, 'Retry').tap();
  await expect(app.getByTestId('changes')).toContainText('5,400.00');
});

test('the web build draws its icons from a small font', async ({ app }) => {
  const fonts: string[] = [];
  app.on(
    'request',
    (request) => request.resourceType() === 'font' && fonts.push(new URL(request.url()).pathname),
  );
  await openLive(app, '/app/quotations');
  await expect(button(app, 'Filters')).toHaveText(/\p{Private_Use}/u);
  expect(fonts).toEqual(['/app/icons.woff2']);
  expect((await (await app.request.get('/app/icons.woff2')).body()).length).toBeLessThan(25_000);
});
