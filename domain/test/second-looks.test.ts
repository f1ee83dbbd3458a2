import { describe, expect, test } from 'vitest';

import { blankLine } from '../src/form-lines.ts';
import { metalsIn, withBasis, withPercentage, withPercentChange } from '../src/repricing.ts';
import { editsIn, valuesFor } from '../src/revision-edits.ts';
import { previewerFor } from '../src/revision-preview.ts';
import { secondLooksAt } from '../src/second-looks.ts';
import { CHAIN, JEWELLERY, PARCEL, plainly, revisionOf, STONES } from './priced-samples.ts';

/** A revision form that is edited step by step. */
function formOver(lines, terms = JEWELLERY) {
  const base = revisionOf(lines, terms);
  const values = valuesFor(base);
  const preview = () => previewerFor(base, terms)(values).value;
  const looks = () => secondLooksAt(base, preview(), terms, '2027-01-10');
  return {
    base,
    values,
    preview,
    looks,
    kinds: () => looks().map(({ kind, line }) => `${line?.key}: ${kind}`),
    type: (key, text) =>
      Object.assign(
        values.lines.find((line) => line.key === key),
        text,
      ),
    fixFirst: () => (values.lines = looks()[0].fix.apply(values.lines)),
  };
}

describe('a plain line', () => {
  test('whose weight is cut at the same price offers the price at its old rate', () => {
    const form = formOver(plainly(PARCEL, STONES), STONES);
    form.type('parcel', { caratWeight: '45' });
    expect(form.looks()).toMatchObject([
      { kind: 'weight_without_price', fix: { label: 'Use ₹2,36,250.00' } },
    ]);
    form.fixFirst();
    expect([form.preview().total, form.kinds()]).toEqual(['236250.00', []]);
  });

  test('of raw stones, whose quantity is cut and not its weight, offers the weight and then keeps its rate', () => {
    const form = formOver(plainly(PARCEL, STONES), STONES);
    form.type('parcel', { quantity: '6' });
    expect(form.looks()).toMatchObject([{ fix: { label: 'Use 42.797 ct' } }]);
    form.fixFirst();
    expect(form.kinds()).toEqual([]);
  });

  test('of jewellery, whose quantity changes and not its carats, offers the carats and keeps its price', () => {
    const form = formOver([
      { key: 'ring', description: 'Ring', quantity: 1, unitPrice: '900', caratWeight: '0.5' },
    ]);
    form.type('ring', { quantity: '3' });
    expect(form.looks()).toMatchObject([{ fix: { label: 'Use 1.5 ct' } }]);
    form.fixFirst();
    expect([form.preview().total, form.kinds()]).toEqual(['2700.00', []]);
  });

  test('that names its grams is treated alike', () => {
    const form = formOver([{ key: 'coin', description: 'Coin, 10 g', quantity: 2, unitPrice: '80000' }]);
    form.type('coin', { description: 'Coin, 8g' });
    form.fixFirst();
    expect(form.preview().total).toBe('128000.00');
  });

  test('that was exactly the percentage it names offers the new figure, and then follows', () => {
    const form = formOver(plainly(CHAIN));
    form.type('gold', { unitPrice: '251810' });
    expect(form.kinds()).toEqual(['making: stale_percentage', 'gst: stale_percentage']);
    form.fixFirst();
    expect(form.looks()).toMatchObject([{ fix: { label: 'Use ₹8,462.17' } }]);
    form.fixFirst();
    expect([form.preview().total, form.kinds()]).toEqual(['290534.37', []]);
  });

  test('is checked against the percentage that it names now, and against a figure typed by hand', () => {
    const form = formOver(plainly(CHAIN));
    form.type('making', { description: 'Making 11%', unitPrice: '247936 × 11%' });
    form.type('gst', { unitPrice: '8275.62' });
    expect(form.kinds()).toEqual(['gst: stale_percentage']);
    form.type('gst', { unitPrice: '8257.62' });
    expect(form.kinds()).toEqual([]);
  });

  test('may be a percentage of lines that are not neighbours', () => {
    const prices = { ring: '1000', stone: '777', chain: '3000', making: '400' };
    const form = formOver(
      Object.entries(prices).map(([key, unitPrice]) => ({
        key,
        description: `${key} 10%`,
        quantity: 1,
        unitPrice,
      })),
    );
    form.type('stone', { unitPrice: '700' });
    expect(form.kinds()).toEqual([]);
    form.type('ring', { unitPrice: '900' });
    expect(form.looks()).toMatchObject([{ fix: { label: 'Use ₹390.00' } }]);
  });

  test('whose percentage never matched is left alone', () => {
    const form = formOver(
      plainly(CHAIN).with(3, { key: 'gst', description: 'Silver 92.5%', quantity: 1, unitPrice: '8332' }),
    );
    form.type('hallmark', { unitPrice: '90' });
    expect(form.kinds()).toEqual([]);
  });

  test('can be given a basis that keeps its total', () => {
    const form = formOver(plainly(CHAIN.with(0, { ...CHAIN[0], description: 'Chain, 19.37 gm' })));
    for (const [index, kind] of ['weight', 'percent', '', 'percent'].entries()) {
      const { lines } = form.base;
      form.values.lines[index] = withBasis(form.values.lines[index], kind, {
        priced: lines[index],
        above: [],
        stored: lines,
      });
    }
    expect(form.preview().lines.map(({ basis }) => basis)).toEqual(CHAIN.map(({ basis }) => basis ?? null));
    expect([form.preview().total, form.kinds()]).toEqual(['286065.32', []]);
  });
});

describe('a line with a basis', () => {
  test('whose quantity changes and not its weight offers the weight in proportion', () => {
    const form = formOver(CHAIN);
    form.type('gold', { quantity: '2' });
    expect(form.looks()).toMatchObject([{ kind: 'quantity_without_weight', fix: { label: 'Use 38.74 g' } }]);
    form.fixFirst();
    expect([form.preview().lines[0].lineTotal, form.kinds()]).toEqual(['495872.00', []]);
  });

  test('that has grams and carats is asked about each', () => {
    const form = formOver([{ ...CHAIN[0], caratWeight: '0.5' }]);
    form.type('gold', { quantity: '2' });
    for (const label of ['Use 38.74 g', 'Use 1 ct']) {
      expect(form.looks()).toMatchObject([{ fix: { label } }]);
      form.fixFirst();
    }
    expect(form.kinds()).toEqual([]);
  });

  test('that is given a price by hand is still held to the percentage it names', () => {
    const form = formOver(CHAIN);
    form.type('gst', { basis: '', unitPrice: '8323' });
    expect(form.looks()).toMatchObject([{ fix: { label: 'Use ₹8,332.00' } }]);
  });

  test('gets its rate back after a try at another way of pricing', () => {
    const { base, values } = formOver([
      { ...CHAIN[0], basis: { kind: 'weight', grams: '19.373', rate: '12801' } },
    ]);
    const back = ['carat', 'weight'].reduce(
      (line, kind) => withBasis(line, kind, { above: [], stored: base.lines }),
      values.lines[0],
    );
    expect(back).toEqual(values.lines[0]);
  });

  test('reports a slipped rate once, and an ordinary change not at all', () => {
    const form = formOver(CHAIN);
    form.type('gold', { rate: '13000', grams: '18' });
    expect(form.kinds()).toEqual([]);
    form.type('gold', { rate: '130000' });
    expect(form.kinds()).toEqual(['gold: tenfold_rate']);
  });

  test('keeps the percentage in its description true', () => {
    const { base, values } = formOver(CHAIN);
    const typed = ['', '1', '11.5'].reduce(
      (line, text) => withPercentage(line, text, base.lines[1]),
      values.lines[1],
    );
    expect(typed.description).toBe('Making 11.5%');
    expect(withPercentage({ ...typed, description: 'Was 12%' }, '9', base.lines[1]).description).toBe(
      'Was 12%',
    );
  });

  test('moves by its rate under ± %, while a percentage only follows', () => {
    const lines = formOver(CHAIN).values.lines.map((line) => withPercentChange(line, '-10', 'INR'));
    expect(lines).toMatchObject([
      { rate: '11520.00' },
      { percent: '12' },
      { unitPrice: '40.50' },
      { percent: '3' },
    ]);
  });
});

test.each([
  ['with bases', CHAIN],
  ['plain', plainly(CHAIN)],
])('a new line under the tax, %s, can be brought into it, also in the draft', (_, lines) => {
  const form = formOver(lines);
  form.values.lines.push({ ...blankLine('clasp'), description: 'Clasp', unitPrice: '1000' });
  expect(form.kinds()).toEqual(['clasp: outside_percentage']);
  form.fixFirst();
  expect(form.preview().lines.slice(3)).toMatchObject([
    { key: 'clasp' },
    { key: 'gst', lineTotal: '8362.00' },
  ]);
  expect(form.kinds()).toEqual([]);
  expect(valuesFor(form.base, editsIn(form.values, form.base))).toEqual(form.values);
});

test('a requested date that is moved into the past asks for a second look', () => {
  const form = formOver(CHAIN);
  form.values.requestedDate = '2027-01-10';
  expect(form.looks()).toEqual([]);
  form.values.requestedDate = '2027-01-09';
  expect(form.looks()).toMatchObject([{ message: '9 Jan 2027 has already passed.' }]);
});

test('the lines of a metal are found however it is spelled', () => {
  const metals = ['22K gold', 'Gold 22 kt', '22k', '18K gold', '18K white gold'];
  const { values } = formOver([
    ...metals.map((metal) => ({ ...CHAIN[0], key: metal, metal })),
    { ...CHAIN[2], metal: '22 KARAT' },
  ]);
  expect(
    metalsIn(values.lines).map(({ name, byWeight, plain }) => [name, byWeight.length, plain.length]),
  ).toEqual([
    ['22K gold', 3, 1],
    ['18K gold', 1, 0],
    ['18K white gold', 1, 0],
  ]);
});

describe('a draft on a later revision', () => {
  const carried = (from, to, text) => {
    const form = formOver(from);
    form.type('gold', text);
    return valuesFor(revisionOf(to), editsIn(form.values, form.base)).lines[0];
  };

  test('lays a new rate over a new weight', () => {
    const lighter = CHAIN.with(0, { ...CHAIN[0], basis: { ...CHAIN[0].basis, grams: '18' } });
    expect(carried(CHAIN, lighter, { rate: '13000' })).toMatchObject({
      basis: 'weight',
      grams: '18',
      rate: '13000',
    });
  });

  test('loses neither a price nor a rate when the basis has come or gone', () => {
    expect(carried(plainly(CHAIN), CHAIN, { unitPrice: '240000' })).toMatchObject({
      basis: '',
      unitPrice: '240000',
    });
    expect(carried(CHAIN, plainly(CHAIN), { rate: '13000' })).toMatchObject({
      basis: 'weight',
      rate: '13000',
    });
  });

  test('keeps a correction to an added line that has meanwhile been sent', () => {
    const added = [{ ...blankLine('hallmark'), description: 'Hallmarking', unitPrice: '54' }];
    const { lines } = valuesFor(revisionOf(CHAIN), { changed: [], removed: [], added });
    expect(lines.map(({ unitPrice }) => unitPrice)).toEqual(['', '', '54', '']);
  });
});
