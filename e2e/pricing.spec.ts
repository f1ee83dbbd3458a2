import { CHAIN, PARCEL, plainly, STONES } from '../domain/test/priced-samples.ts';
import { expectAccessible } from './support/browser';
import { expect, test } from './support/fixtures';
import { button, field, openForReview, openRevision, sheet, shown, someLines } from './support/review';

const total = (page) => page.getByTestId('running-total');
const editorLine = (page, number) => page.getByTestId(`editor-line-${number}`);
const stored = (company, id) => company.admin.get(`/quotations/${id}`);

async function sent(page) {
  await expect(page.getByTestId('outcome')).toContainText('Revision requested');
}

test('a new making percentage or gold rate carries through to the tax and the total', async ({
  app,
  company,
}) => {
  const { id } = await company.submit({ lines: CHAIN });
  await openRevision(app, id);
  await field(app, 'Percentage, line 2').fill('11');
  await expect(total(app)).toContainText('₹2,83,511.58');
  await expect(editorLine(app, 2)).toContainText(/Making 11%.*was 12%.*₹27,272\.96/s);
  await expectAccessible(app);
  await button(app, 'Reset line 2').tap();

  await button(app, 'New metal rate').tap();
  await field(app, '22K gold, rate a gram').fill('13,000');
  await expect(sheet(app)).toContainText('₹2,86,065.32→ ₹2,90,534.37');
  await expectAccessible(app);
  await button(app, 'Apply').tap();
  await expect(field(app, 'Unit price, line 1')).toHaveValue('251810.00');
  await total(app).tap();
  await expect(sheet(app)).toContainText('Rate₹12,800→ ₹13,000 a gram');
  await button(app, 'Send these changes').tap();
  await sent(app);
  expect(await stored(company, id)).toMatchObject({
    total: '290534.37',
    lines: [{ basis: { rate: '13000' } }, { description: 'Making 12%' }, {}, { basis: { percent: '3' } }],
  });
});

test('a plain line is given a basis, and a typed price takes it away', async ({ app, company }) => {
  await openRevision(app, (await company.submit({ lines: someLines(3) })).id);
  await button(app, 'Choose how to price line 1').tap();
  await editorLine(app, 1).getByRole('radio', { name: 'Gram' }).tap();
  await field(app, 'Grams, line 1').fill('2.5');
  await field(app, 'Rate a gram, line 1').fill('400');
  await button(app, 'Choose how to price line 3').tap();
  await editorLine(app, 3).getByRole('radio', { name: 'Percentage' }).tap();
  await field(app, 'Percentage, line 3').fill('10');
  await expect(total(app)).toContainText('₹1,210.00');

  await button(app, 'Percentage of, line 3: lines 1–2').tap();
  await app.getByRole('checkbox', { name: 'Bangle 2' }).tap();
  await expectAccessible(app);
  await button(app, 'Done').tap();
  await expect(total(app)).toContainText('₹1,200.00');
  await field(app, 'Unit price, line 1').fill('900');
  await expect(field(app, 'Grams, line 1')).toBeHidden();
  await expect(total(app)).toContainText('₹1,090.00');
});

test('a plain tax line that has gone stale is recalculated with one tap', async ({ app, company }) => {
  const { id } = await company.submit({ lines: plainly(CHAIN) });
  await openRevision(app, id);
  await button(app, 'Edit details of line 2').tap();
  await field(app, 'Description, line 2').fill('Making 11%');
  await field(app, 'Unit price, line 2').fill('2,47,936 x 11%');
  await button(app, 'Send revision').tap();
  await expect(sheet(app)).toContainText('It stands at ₹8,332.00, but 3% now comes to ₹8,257.62');
  await expectAccessible(app);
  await button(app, 'Use ₹8,257.62').tap();
  await button(app, 'Send these changes').tap();
  await sent(app);
  expect((await stored(company, id)).total).toBe('283511.58');
});

test('a plain parcel that is cut is offered at its old rate', async ({ app, company }) => {
  await openRevision(app, (await company.submit({ type: 'raw_stone', lines: plainly(PARCEL, STONES) })).id);
  await field(app, 'Carat weight, line 1').fill('45');
  await button(app, 'Send revision').tap();
  await expect(sheet(app)).toContainText('₹5,250→ ₹5,825.17 a carat');
  await button(app, 'Use ₹2,36,250.00').tap();
  await button(app, 'Keep editing').tap();
  await expect(field(app, 'Unit price, line 1')).toHaveValue('33750.00');
});

test('a new line is brought under the tax, and keeps its place over a restart', async ({ app, company }) => {
  const tax = { ...CHAIN[3], basis: { kind: 'percent', percent: '3', of: ['hallmark'] } };
  const { id } = await company.submit({ lines: [CHAIN[2], tax] });
  await openRevision(app, id);
  await button(app, 'Add a line').tap();
  await field(app, 'Description, line 3').fill('Clasp');
  await field(app, 'Unit price, line 3').fill('955');
  await button(app, 'Send revision').tap();
  await button(app, 'Include it').tap();
  await button(app, 'Keep editing').tap();
  await expect(field(app, 'Unit price, line 2')).toHaveValue('955');
  await app.reload();
  await expect(field(app, 'Description, line 2')).toHaveValue('Clasp');
  await button(app, 'Move up line 2').tap();
  await button(app, 'Send revision').tap();
  await sent(app);
  expect((await stored(company, id)).lines.map(({ lineTotal }) => lineTotal)).toEqual([
    '955.00',
    '45.00',
    '30.00',
  ]);
});

test('the operator keys type into a price without taking its focus', async ({ app, company }) => {
  await openRevision(app, (await company.submit({ lines: someLines(1) })).id);
  const price = field(app, 'Unit price, line 1');
  await price.tap();
  await button(app, 'Plus').tap();
  await button(app, 'Minus').tap();
  await app.keyboard.type('2');
  await button(app, 'Percent').tap();
  await expect(price).toHaveValue('100.00−2%');
  await expect(price).toBeFocused();
  await expect(total(app)).toContainText('₹98.00');
  await expectAccessible(app);
  await field(app, 'Quantity, line 1').tap();
  await expect(button(app, 'Plus')).toBeHidden();
});

test('± % moves the ticked lines, and names one that it cannot read', async ({ app, company }) => {
  await openRevision(app, (await company.submit({ lines: someLines(3) })).id);
  await field(app, 'Unit price, line 2').fill('1,2345');
  await button(app, 'Prices by a percentage').tap();
  await field(app, 'Percentage').fill('10');
  await app.getByRole('checkbox', { name: 'Bangle 3' }).tap();
  await expect(sheet(app).getByRole('status')).toContainText(/cannot be read.*Line 2: Bangle 2/);
  await button(app, 'Apply').tap();
  for (const [index, text] of ['110.00', '1,2345', '100.00'].entries()) {
    await expect(field(app, `Unit price, line ${index + 1}`)).toHaveValue(text);
  }
});

test('a store that swaps the metal at the same price raises a warning', async ({ app, company }) => {
  const { id } = await company.submit({ lines: CHAIN });
  await company.decide(id, 'revise', { lines: CHAIN, note: 'Agreed' });
  await company.resubmit(id, { lines: CHAIN.with(0, { ...CHAIN[0], metal: '14K gold' }) });
  await openForReview(app, id);
  await expect(app.getByTestId('resubmission')).toContainText(/but changed the goods.*22K gold→ 14K gold/);
});

test('a past price shows its weight and rate, and opens its quotation', async ({ app, company }) => {
  const past = await company.submit({ lines: CHAIN });
  await company.decide(past.id, 'approve');
  await openRevision(app, (await company.submit({ lines: [{ ...someLines(1)[0], metal: '22k' }] })).id);
  await field(app, 'Unit price, line 1').fill('91');
  await button(app, 'Past prices of line 1').tap();
  await button(app, /Rope chain.*19\.37 g × ₹12,800 a gram/).tap();
  await expect(shown(app, 'Validate documents')).toBeVisible();
  await button(app, 'Back').tap();
  await expect(field(app, 'Unit price, line 1')).toHaveValue('91');
});

/** As that release's web build stored it. */
const DRAFT_OF_0_1_0 =
  '{"base":1,"changed":[{"key":"a","text":{"unitPrice":"₹90"}}],"removed":["b"],"added":[{"key":"fc9174bb-5ae4-4f71-83e0-8ef0b4583a95","removed":false,"description":"Hallmarking","quantity":"1","unitPrice":"45","metal":"","stoneType":"","caratWeight":""}],"requestedDate":null,"note":"Gold rate has"}';

test('a draft that release 0.1.0 saved opens and is sent', async ({ app, company }) => {
  const lines = someLines(2).map((line, index) => ({ ...line, key: 'ab'[index] }));
  const { id } = await company.submit({ lines });
  const [admin] = (await company.admin.get('/staff')).items;
  await openForReview(app, id);
  await app.evaluate(
    ([key, draft]) => localStorage.setItem(key, draft),
    [`rqa/${admin.id}/drafts/v1/revision:${id}`, DRAFT_OF_0_1_0],
  );
  await app.reload();
  await button(app, 'Continue').tap();
  await expect(field(app, 'Unit price, line 1')).toHaveValue('₹90');
  await expect(field(app, 'Description, line 3')).toHaveValue('Hallmarking');
  await button(app, 'Send revision').tap();
  await expect(app.getByTestId('outcome')).toContainText('Gold rate has');
  expect((await stored(company, id)).total).toBe('135.00');
});
