import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculatePrice } from '../src/arithmetic.ts';
import { pricerFor, toFormLine } from '../src/form-lines.ts';
import { pricingText } from '../src/line-words.ts';
import { priceLines } from '../src/lines.ts';
import { CHAIN, JEWELLERY, PARCEL, revisionOf, STONES } from './priced-samples.ts';

const totalsOf = ({ lines, total }) => [...lines.map(({ lineTotal }) => lineTotal), total];
const priced = (lines, terms = JEWELLERY) =>
  priceLines(
    lines.map((line) => ({ description: 'Line', quantity: 1, ...line })),
    terms,
  );

function edited(lines, key, text, terms = JEWELLERY) {
  const form = revisionOf(lines, terms).lines.map(toFormLine);
  return pricerFor(terms)(form.map((line) => (line.key === key ? { ...line, ...text } : line))).result;
}

describe('a basis', () => {
  test('prices gold by weight, making on the gold, and tax on all three', () => {
    expect(totalsOf(revisionOf(CHAIN))).toEqual(['247936.00', '29752.32', '45.00', '8332.00', '286065.32']);
  });

  test.each([
    ['making', { percent: '11' }, ['247936.00', '27272.96', '45.00', '8257.62', '283511.58']],
    ['gold', { rate: '13000' }, ['251810.00', '30217.20', '45.00', '8462.17', '290534.37']],
    ['gold', { rate: '12,800 + 200' }, ['251810.00', '30217.20', '45.00', '8462.17', '290534.37']],
    ['hallmark', { removed: true }, ['247936.00', '29752.32', '8330.65', '286018.97']],
  ])('carries an edit of %s, %j, to all that depends on it', (key, text, totals) => {
    expect(totalsOf(edited(CHAIN, key, text).value)).toEqual(totals);
  });

  test('prices a parcel per carat, and keeps its rate when the weight is cut', () => {
    expect(revisionOf(PARCEL, STONES).lines).toMatchObject([
      { unitPrice: '37447.50', lineTotal: '262132.50' },
    ]);
    expect(edited(PARCEL, 'parcel', { caratWeight: '45' }, STONES).value.total).toBe('236250.00');
  });

  test('is kept beside the price that it gives, and dropped beside any other', () => {
    const lineAt = (unitPrice) => priced([{ ...CHAIN[0], unitPrice }]).value.lines[0];
    expect(lineAt('₹2,47,936').basis).toEqual(CHAIN[0].basis);
    expect(lineAt('240000')).toMatchObject({ basis: null, lineTotal: '240000.00' });
  });

  test('is read as people type it', () => {
    const basis = { kind: 'weight', grams: '१९.३७० g', rate: 'Rs. 12,800/-' };
    expect(priced([{ basis }]).value.lines[0].basis).toEqual(CHAIN[0].basis);
  });

  const percent = (of, figure = '3') => ({ kind: 'percent', percent: figure, of });
  test.each([
    [percent(['this']), 'basis.of'],
    [percent(['below']), 'basis.of'],
    [percent(['unknown']), 'basis.of'],
    [percent([]), 'basis.of'],
    [percent(['above'], '-3'), 'basis.percent'],
    [{ kind: 'carat', rate: '5' }, 'caratWeight'],
    [{ kind: 'weight', grams: '0', rate: '5' }, 'basis.grams'],
    [{ kind: 'weight', grams: '-1', rate: '5' }, 'basis.grams'],
    [{ kind: 'weight', grams: '1', rate: '-5' }, 'basis.rate'],
    [{ kind: 'weight', grams: '9999999', rate: '9999999' }, 'unitPrice'],
    [{ kind: 'tola' }, 'basis'],
    [null, 'unitPrice'],
  ])('%j is refused at %s without a unit price, and dropped with one', (basis, field) => {
    const among = (line) =>
      priced([{ key: 'above', unitPrice: '1' }, line, { key: 'below', unitPrice: '1' }]);
    expect(Object.keys(among({ key: 'this', basis }).fields)).toEqual([`lines.1.${field}`]);
    expect(among({ key: 'this', basis, unitPrice: '7' }).value.lines[1]).toMatchObject({
      basis: null,
      lineTotal: '7.00',
    });
  });

  test('of a raw stone can only be its carats', () => {
    expect(priced([{ ...CHAIN[0], caratWeight: '2' }], STONES).fields).toEqual({
      'lines.0.basis': 'Raw stones take only the carat basis',
    });
  });

  test('reports a mistake once, and not on the lines that depend on it', () => {
    expect(edited(CHAIN, 'gold', { rate: '12800 ×' }).fields).toEqual({
      'lines.0.rate': 'The calculation is unfinished',
    });
  });

  test('is checked again when a line above it becomes too large, or unreadable', () => {
    const price = pricerFor(JEWELLERY);
    const form = revisionOf(CHAIN).lines.map(toFormLine);
    form[1].percent = '900';
    const problemsAt = (rate) => price(form.with(0, { ...form[0], rate })).result.fields;
    expect(['12800', '100000000000', '', '12800'].map((rate) => Object.keys(problemsAt(rate) ?? {}))).toEqual(
      [[], ['lines.1.unitPrice'], ['lines.0.rate'], []],
    );
  });

  test('is put into words', () => {
    const [{ lines }, parcel] = [revisionOf(CHAIN), revisionOf(PARCEL, STONES).lines];
    expect([...lines, ...parcel].map((line) => pricingText(line, lines, 'INR'))).toEqual([
      '19.37 g × ₹12,800 a gram',
      '12% of line 1',
      '1 × ₹45.00',
      '3% of lines 1–3',
      '7 pieces · 49.93 ct × ₹5,250 a carat',
    ]);
  });
});

test('a key press prices again only the lines that depend on it', () => {
  const price = pricerFor(JEWELLERY);
  const form = revisionOf(CHAIN).lines.map(toFormLine);
  const before = price(form).byKey;
  form[1].percent = '11';
  const after = price(form).byKey;
  expect([...after.keys()].filter((key) => after.get(key) !== before.get(key))).toEqual(['making', 'gst']);
});

test('after any edits, the form, the server and whole-number arithmetic agree to the paisa', () => {
  const decimal = (units, places) => (Number(units) / 10 ** places).toFixed(places);
  const rounded = (top, bottom) => (2n * top + bottom) / (2n * bottom);
  const figures = fc.record({
    basis: fc.constantFrom('', 'weight', 'carat', 'percent'),
    quantity: fc.bigInt(1n, 3000n),
    thousandths: fc.bigInt(1n, 500_000n),
    tenThousandths: fc.bigInt(0n, 200_000_000n),
    of: fc.subarray([1, 2, 3, 4]),
  });
  const edits = fc.array(fc.tuple(fc.nat(5), figures), { minLength: 1, maxLength: 6 });

  fc.assert(
    fc.property(fc.array(figures, { minLength: 6, maxLength: 6 }), edits, (lines, steps) => {
      const price = pricerFor(JEWELLERY);
      for (const [place, change] of steps) {
        lines = lines.with(place, change);
        const paise = [];
        const form = lines.map(({ quantity, thousandths, tenThousandths, ...line }, index) => {
          const basis = index === 0 && line.basis === 'percent' ? '' : line.basis;
          const of = [0, ...line.of].filter((above) => above < index);
          const share = thousandths % 40_000n;
          const amount =
            basis === 'percent'
              ? rounded(of.reduce((sum, above) => sum + paise[above], 0n) * share, 100_000n)
              : rounded(thousandths * tenThousandths, 100_000n);
          paise.push(rounded((basis ? rounded(amount * 100n, quantity) : tenThousandths) * quantity, 100n));
          const [weight, rate] = [decimal(thousandths, 3), decimal(tenThousandths, 4)];
          const text = {
            grams: weight,
            caratWeight: weight,
            rate,
            unitPrice: rate,
            percent: decimal(share, 3),
          };
          return {
            ...text,
            key: `${index}`,
            description: 'Line',
            quantity: `${quantity}`,
            basis,
            of: of.map(String),
          };
        });

        const shown = price(form).result.value;
        expect(shown.total).toBe(
          decimal(
            paise.reduce((sum, each) => sum + each),
            2,
          ),
        );
        expect(priceLines(shown.lines, JEWELLERY).value).toEqual(shown);
      }
    }),
    { seed: 11 },
  );
});

describe('arithmetic in a price', () => {
  test.each([
    ['19.37*12800', '247936'],
    ['19.37 × ₹12,800 + 45', '247981'],
    ['2,47,936 x 11%', '27272.96'],
    ['50000 - 2%', '49000'],
    ['1000/3', '333.33'],
    ['Rs. 4,500/-', '4500'],
    ['Rs. 4,500/- + Rs. 500/-', '5000'],
    ['100 + 2×50 + 3%', '206'],
    ['11% × 2000', '220'],
    ['१०००÷८−२५', '100'],
    ['1.0055', '1.0055'],
  ])('%s is %s', (text, value) => {
    expect(calculatePrice(text, 'INR')).toEqual({ ok: true, value });
  });

  test.each([
    ['100-200', 'below zero'],
    ['5/0', 'divide by zero'],
    ['11%', 'percentage of'],
    ['11% + 5', 'percentage of'],
    ['19.37 *', 'unfinished'],
    ['2 ** 3', 'unfinished'],
    ['-5', 'negative'],
    ['2 × $40', 'in INR'],
    ['9999999 × 9999999', 'must be below'],
    ['1+'.repeat(300), 'at most 500'],
  ])('%s is refused: %s', (text, cause) => {
    expect(calculatePrice(text, 'INR').message).toContain(cause);
  });

  test('leaves the x of a currency code alone', () => {
    expect(calculatePrice('MXN 40 x 2', 'MXN').value).toBe('80');
  });
});
