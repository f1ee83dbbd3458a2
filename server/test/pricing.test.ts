import { compareRevisions, isUnchanged } from '@rqa/domain/comparison';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CHAIN } from '../../domain/test/priced-samples.ts';
import { Client } from './support/client.ts';
import { freshDatabase } from './support/database.ts';
import { orderAt, withWorkshop } from './support/orders.ts';
import { scratchFolder, startProcess } from './support/process.ts';
import { approved, RING, submission, submitted, underReview } from './support/quotations.ts';
import { installRelease } from './support/releases.ts';

const company = withWorkshop();
const revise = ({ id, updatedAt }, lines) =>
  company.admin.post(`/quotations/${id}/revise`, { updatedAt, lines, note: 'See' });
const resubmit = ({ id, updatedAt }, lines) =>
  company.store.post(`/partner/quotations/${id}/resubmit`, { updatedAt, lines });
const submit = (fields) => company.store.send('POST', '/partner/quotations', submission(fields));
const keyless = ({ description, quantity, unitPrice, metal }) => ({
  description,
  quantity,
  unitPrice,
  metal,
});
const unchanged = ({ revisions }, from, to) =>
  isUnchanged(compareRevisions(revisions[from - 1], revisions[to - 1]));

describe('bases', () => {
  test('are priced, stored and revised without a unit price', async () => {
    const quotation = await underReview(company, { lines: CHAIN });
    expect(quotation).toMatchObject({
      total: '286065.32',
      lines: CHAIN.map(({ basis = null }) => ({ basis })),
    });
    const revised = await revise(
      quotation,
      CHAIN.with(0, { ...CHAIN[0], basis: { ...CHAIN[0].basis, rate: '13000' } }),
    );
    expect(revised.revisions.map(({ total }) => total)).toEqual(['286065.32', '290534.37']);
  });

  test('that cannot be used are refused at their field, unless a unit price stands in', async () => {
    const { status, body } = await submit({ lines: CHAIN.toReversed() });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['lines.0.basis.of', 'lines.2.basis.of']]);
    const { lines } = await submitted(company, { lines: [{ ...RING, basis: { kind: 'tola', rate: '5' } }] });
    expect(lines).toMatchObject([{ basis: null, lineTotal: '25000.00' }]);
  });

  test('outlast a tool that knows nothing of them, for as long as they give its prices', async () => {
    const answer = async (change) => {
      const asked = await revise(await underReview(company, { lines: CHAIN }), CHAIN);
      const { lines } = await resubmit(asked, change(asked.lines));
      return lines.map(({ basis, lineTotal }) => `${basis?.kind} ${lineTotal}`);
    };
    expect(await answer((lines) => lines.map(keyless))).toEqual([
      'weight 247936.00',
      'percent 29752.32',
      'undefined 45.00',
      'percent 8332.00',
    ]);
    expect(await answer((lines) => lines.with(1, { ...lines[1], unitPrice: '25000' }))).toEqual([
      'weight 247936.00',
      'undefined 25000.00',
      'undefined 45.00',
      'undefined 8332.00',
    ]);
    expect((await answer((lines) => lines.with(0, { ...lines[0], basis: null })))[0]).toBe(
      'undefined 247936.00',
    );
  });

  test('show a unit the grams, and no rate, price or percentage line', async () => {
    const { id } = await orderAt('assigned', company, { lines: CHAIN });
    const goods = { quantity: 1, stoneType: null, caratWeight: null };
    const answers = [
      await company.unit.get(`/partner/orders/${id}`),
      await company.unit.post(`/partner/orders/${id}/updates`, { stage: 'in_production', percent: 5 }),
    ];
    for (const { lines } of answers) {
      expect(lines).toEqual([
        { ...goods, key: 'gold', description: 'Rope chain', metal: '22K gold', grams: '19.37' },
        { ...goods, key: 'hallmark', description: 'Hallmarking', metal: null, grams: null },
      ]);
    }
    expect((await company.store.get(`/partner/orders/${id}`)).lines[3].basis).toEqual(CHAIN[3].basis);
  });

  test('that are only named in a plain line do not reach a unit either, unless the line is goods', async () => {
    const lines = [
      { description: 'Chain, 91.6% pure', unitPrice: '10000' },
      { description: 'Making 12%', unitPrice: '1200' },
      { description: 'Pendant, 75% gold', unitPrice: '7500', metal: '18K gold' },
      { description: 'GST 3%', unitPrice: '561' },
    ].map((line) => ({ quantity: 1, ...line }));
    const { id } = await orderAt('assigned', company, { lines });
    const order = await company.unit.get(`/partner/orders/${id}`);
    expect(order.lines).toMatchObject([
      { description: 'Chain, 91.6% pure' },
      { description: 'Pendant, 75% gold' },
    ]);
    expect((await company.unit.get('/partner/orders?q=gst')).items).toEqual([]);
  });

  test('may each be a percentage of all above, in the longest revision', async () => {
    const keys = Array.from({ length: 200 }, () => crypto.randomUUID());
    const lines = keys.map((key, index) =>
      index === 0
        ? { ...RING, key }
        : {
            key,
            description: 'Charge',
            quantity: 1,
            basis: { kind: 'percent', percent: '1', of: keys.slice(0, index) },
          },
    );
    const quotation = await underReview(company, { lines });
    expect((await revise(quotation, quotation.lines)).lines[199].basis.of).toHaveLength(199);
  });
});

describe('lines without keys', () => {
  const rings = ['100', '200', '300'].map((unitPrice) => ({ ...RING, unitPrice }));

  test('in another order are no change', async () => {
    const asked = await revise(
      await underReview(company, { lines: rings }),
      rings.with(0, { ...RING, unitPrice: '90' }),
    );
    expect(unchanged(await resubmit(asked, asked.lines.map(keyless).reverse()), 2, 3)).toBe(true);
  });

  test('that were removed and come back are the lines they were', async () => {
    const asked = await revise(await underReview(company, { lines: rings }), rings.slice(1));
    expect(unchanged(await resubmit(asked, rings), 1, 3)).toBe(true);
  });
});

describe('a submission', () => {
  test('may spell its type as people do, and leave out the requirements', async () => {
    expect((await submit({ type: 'Jewellery', requirements: undefined })).body).toMatchObject({
      type: 'jewellery',
      requirements: '',
    });
    expect((await submit({ type: ' Raw stone', lines: [{ ...RING, caratWeight: '2' }] })).body.type).toBe(
      'raw_stone',
    );
    expect((await submit({ type: 7 })).body.fields).toHaveProperty('type');
  });

  test('needs an ISO currency', async () => {
    expect((await submit({ currency: 'RUP' })).body.fields).toEqual({
      currency: expect.stringContaining('ISO 4217'),
    });
    expect((await submit({ currency: 'aed' })).body.currency).toBe('AED');
  });

  test('that was stored in another currency code still goes through review', async () => {
    const { id } = await underReview(company);
    await company.server.context.db
      .updateTable('quotations')
      .set({ currency: 'RUP' })
      .where('id', '=', id)
      .execute();
    const asked = await revise(await company.admin.get(`/quotations/${id}`), [
      { ...RING, unitPrice: 'RUP 90' },
    ]);
    expect(await resubmit(asked, asked.lines)).toMatchObject({ currency: 'RUP', total: '90.00' });
  });
});

test('past prices are of the same metal, closest first', async () => {
  const piece = (description, metal, grams) => ({
    currency: 'SGD',
    lines: [{ description, metal, quantity: 1, basis: { kind: 'weight', grams, rate: '100' } }],
  });
  for (const past of [
    ['Gold ring', '22K gold', '5'],
    ['Gold ring', '22 kt', '12'],
    ['Temple necklace', '22K gold', '40'],
    ['Gold ring', 'Silver 925', '5'],
    ['Gold ring', 'Platinum', '5'],
    ['Filigree bangle', 'Gold 22k', '20'],
  ]) {
    await approved(company, piece(...past));
  }
  const gramsLike = async (...line) => {
    const { id, lines } = await submitted(company, piece(...line));
    const { items } = await company.admin.get(`/quotations/${id}/past-prices?lineKey=${lines[0].key}`);
    return items.map(({ basis }) => basis.grams);
  };
  expect(await gramsLike('Gold ring', '22K', '6')).toEqual(['5', '12', '20', '40']);
  expect(await gramsLike('Bridal necklace', '22K gold', '30')).toEqual(['40', '20', '12', '5']);
});

test('lines that release 0.1.0 approved are past prices for other pieces of their metal', async () => {
  const database = await freshDatabase();
  onTestFinished(database.drop);
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
  const { email } = await installRelease('0.1.0-6b1fc55', settings);
  const admin = await (await startProcess(settings)).signIn(email);
  const [store] = (await admin.get('/stores')).items.filter(({ active }) => active);
  const { key } = await admin.post(`/stores/${store.id}/keys`, { label: 'Till' });

  const lines = [{ ...RING, key: 'pin', description: 'Nose pin', metal: 'Gold, 22 kt' }];
  const { id } = await submitted({ store: new Client(admin.url, key) }, { lines });
  const { items } = await admin.get(`/quotations/${id}/past-prices?lineKey=pin`);
  expect(new Set(items.map(({ metal }) => metal))).toEqual(new Set(['22K gold']));
});
