import { plainImage } from '../server/test/support/images.ts';
import { expectAccessible } from './support/browser.ts';
import { daysFromToday } from './support/company.ts';
import { link, openDesk, pickFile, writeQuotation } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';
import { button, field, loseFirstReply } from './support/review.ts';

test('a store writes lines by weight and percentage, with a live total and a sketch', async ({
  page,
  company,
}) => {
  await openDesk(page, await company.store());
  await expect(page.getByText('No quotations yet.')).toBeVisible();
  await button(page, 'New quotation').click();
  await button(page, 'Submit quotation').click();
  await expect(field(page, 'Description, line 1')).toHaveAccessibleDescription('Description required');
  await expect(field(page, 'Description, line 1')).toBeFocused();

  await field(page, 'Description, line 1').fill('Gold bangle');
  await page.getByLabel('Priced by, line 1').selectOption('weight');
  await field(page, 'Grams in all, line 1').fill('19.37');
  await field(page, 'Rate a gram, line 1').fill('₹12,800');
  await button(page, 'Add line').click();
  await field(page, 'Description, line 2').fill('Making');
  await page.getByLabel('Priced by, line 2').selectOption('percent');
  await field(page, 'Percentage, line 2').fill('12');
  await expect(page.getByRole('status', { name: 'Total' })).toHaveText('₹2,77,688.32');
  await pickFile(page, 'Add a sketch', 'sketch.png', await plainImage(300, 200).png().toBuffer());
  await expect(button(page, 'Open sketch.png').locator('img')).toBeVisible();

  await button(page, 'Submit quotation').click();
  await expect(field(page, 'Customer')).toHaveAccessibleDescription('Customer label required');
  await expect(page.getByLabel('Requested date')).toHaveAccessibleDescription('Choose a date');
  await expectAccessible(page);
  await field(page, 'Customer').fill('<b>Asha</b> Rao');
  await page.getByLabel('Requested date').fill(daysFromToday(30));
  await page.reload();
  await button(page, 'Submit quotation').dblclick();

  await expect(page.getByRole('heading', { name: /^Q-\d{4}-00001$/ })).toBeVisible();
  await expect(page.getByText('<b>Asha</b> Rao')).toBeVisible();
  await expectAccessible(page);
  const { items } = await company.admin.get('/quotations');
  expect(items).toHaveLength(1);
  expect(await company.admin.get(`/quotations/${items[0].id}`)).toMatchObject({
    total: '277688.32',
    lines: [{ basis: { kind: 'weight', rate: '12800' } }, { basis: { kind: 'percent', percent: '12' } }],
    documents: [{ kind: 'design_sheet', name: 'sketch.png' }],
  });
  await page.goto('/desk/quotations/new');
  await expect(field(page, 'Customer')).toHaveValue('');
});

test('a lost request keeps what was typed, and a lost reply makes one quotation', async ({
  page,
  company,
}) => {
  await openDesk(page, await company.store(), '/quotations/new');
  await writeQuotation(page);
  await page.route('**/partner/quotations', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit quotation').click();
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await expect(field(page, 'Unit price, line 1')).toHaveValue('62,500.25');
  expect((await company.admin.get('/quotations')).items).toEqual([]);

  await loseFirstReply(page, '/partner/quotations');
  await page.route('**/settle', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Join the Wi-Fi' }),
  );
  await button(page, 'Submit quotation').click();
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await expect(button(page, 'Submit quotation')).toBeDisabled();
  await page.unroute('**/settle');
  await expect(page.getByRole('heading', { name: /00001$/ })).toBeVisible();
  expect((await company.admin.get('/quotations')).items).toMatchObject([{ total: '125000.50' }]);
});

test('a reply that comes after its quotation was settled leaves the next one alone', async ({
  page,
  company,
}) => {
  await openDesk(page, await company.store(), '/quotations/new');
  await writeQuotation(page);
  let deliver = async () => {};
  await page.route(
    '**/partner/quotations',
    async (route) => {
      const response = await route.fetch();
      deliver = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await button(page, 'Submit quotation').click();
  await link(page, 'Quotations').click();
  await expect(page.getByText('Meera Iyer')).toBeVisible();
  await button(page, 'New quotation').click();
  await expect(page.getByRole('heading', { name: /00001$/ })).toBeVisible();
  await link(page, 'Quotations').click();
  await button(page, 'New quotation').click();
  await field(page, 'Customer').fill('Asha Rao');

  const reread = page.waitForResponse(/partner\/me/);
  await deliver();
  await reread;
  await expect(field(page, 'Customer')).toHaveValue('Asha Rao');
});

test('what needs an answer comes first, and a counter-offer outlasts an amendment', async ({
  page,
  company,
}) => {
  const { id, lines } = await company.submit({ customerLabel: "Maria D'Souza" });
  await company.submit({ customerLabel: 'Asha Rao' });
  await openDesk(page, await company.store());
  const rows = link(page, /^Q-/);
  await expect(rows).toHaveText([/Asha Rao/, /Maria/]);
  const revised = await company.decide(id, 'revise', { lines: [{ ...lines[0], unitPrice: '130000' }] });
  await expect(rows).toHaveText([/Maria/, /Asha Rao/]);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('dsouza');
  await expect(rows).toHaveText([/Maria/]);

  await rows.click();
  const changes = page.getByRole('region', { name: 'What head office changed' });
  await expect(changes).toContainText('₹1,25,000.50 → ₹1,30,000.00');
  await button(page, 'Make a counter-offer').click();
  await field(page, 'Quantity, line 1').fill('2');
  await field(page, 'Note').fill('She wants a pair');
  await company.admin.post(`/quotations/${id}/revise`, {
    updatedAt: revised.updatedAt,
    lines: [{ ...lines[0], unitPrice: '128000' }],
  });
  await expect(changes).toContainText('₹1,25,000.50 → ₹1,28,000.00');
  await button(page, 'Keep my changes and continue').click();
  await expectAccessible(page);
  await button(page, 'Send counter-offer').click();
  await expect(changes).toBeHidden();
  const { total, revisions } = await company.admin.get(`/quotations/${id}`);
  expect([total, revisions.at(-1).note]).toEqual(['256000.00', 'She wants a pair']);
});

test('a store reads why a document was rejected or a quotation closed', async ({ page, company }) => {
  const { id } = await company.submit();
  await company.decide(id, 'approve');
  await openDesk(page, await company.store(), `/quotations/${id}`);
  await expect(page.getByText('head office needs: Sales receipt')).toBeVisible();
  await pickFile(page, 'Add a document', 'notes.txt', Buffer.from('Not a receipt'));
  await expect(page.getByRole('alert')).toContainText(/Not attached.*PDF/);
  await pickFile(page, 'Add a document', 'રસીદ 1.pdf', Buffer.from('%PDF-1.4\n%%EOF\n'));
  await button(page, 'Send document').click();
  await expect(page.getByText('Not checked yet')).toBeVisible();

  const { documents, updatedAt } = await company.admin.get(`/quotations/${id}`);
  expect(documents).toMatchObject([{ kind: 'sales_receipt', name: 'રસીદ 1.pdf' }]);
  await company.admin.post(`/documents/${documents[0].id}/reject`, {
    updatedAt: documents[0].updatedAt,
    reason: 'The amount is cut off',
  });
  await expect(page.getByText('The amount is cut off')).toBeVisible();
  await company.admin.post(`/quotations/${id}/close`, { updatedAt, reason: 'The customer walked away' });
  await expect(page.getByText('The customer walked away')).toBeVisible();
  await expect(page.getByLabel('Add a document')).toHaveCount(0);
});

test('a tab takes over the write of another that was closed on its way', async ({
  page,
  context,
  company,
}) => {
  await page.clock.install();
  await openDesk(page, await company.store(), '/quotations/new');
  await writeQuotation(page);
  const other = await context.newPage();
  const saved = new Promise(
    (done) => void other.route('**/partner/quotations', (route) => route.fetch().then(done)),
  );
  await other.goto('/desk/quotations/new');
  await button(other, 'Submit quotation').click();
  await expect(button(page, 'Submit quotation')).toBeDisabled();
  await saved;
  await other.close();

  await page.clock.fastForward(25_000);
  await expect(page.getByRole('heading', { name: /00001$/ })).toBeVisible();
  expect((await company.admin.get('/quotations')).items).toHaveLength(1);
});
