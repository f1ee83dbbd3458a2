import fc from 'fast-check';
import { expect, test } from 'vitest';

import { withKeys } from '../src/line-matching.ts';
import { priceLines } from '../src/lines.ts';
import { applyPercent, changeBetween, pricePerCarat, showChange, showMoney } from '../src/money.ts';

const RUPEE_JEWELLERY = { type: 'jewellery', currency: 'INR' };
const price = (pairs, terms = RUPEE_JEWELLERY) =>
  priceLines(
    pairs.map(([quantity, unitPrice]) => ({ description: 'Ring', quantity, unitPrice })),
    terms,
  );

test.each([
  [[[2, '150.00']], ['300.00'], '300.00'],
  [
    [
      [1, '1.005'],
      [1, '1.005'],
    ],
    ['1.01', '1.01'],
    '2.02',
  ],
  [
    [
      [3, '0.1'],
      [1, '0'],
    ],
    ['0.30', '0.00'],
    '0.30',
  ],
  [[[7, '12500000.5']], ['87500003.50'], '87500003.50'],
])('%j rounds each line, then adds', (pairs, lineTotals, total) => {
  const { value } = price(pairs);
  expect(value.lines.map((line) => line.lineTotal)).toEqual(lineTotals);
  expect(value.total).toBe(total);
});

test('totals agree with whole-number arithmetic', () => {
  const decimal = (units, places) =>
    `${units / 10n ** BigInt(places)}.${String(units % 10n ** BigInt(places)).padStart(places, '0')}`;
  const line = fc.tuple(fc.integer({ min: 1, max: 100_000 }), fc.bigInt(0n, 10n ** 10n));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 50 }), (lines) => {
      const hundredths = lines.reduce(
        (sum, [count, units]) => sum + (BigInt(count) * units + 50n) / 100n,
        0n,
      );
      const priced = price(lines.map(([count, units]) => [count, decimal(units, 4)]));
      expect(priced.value.total).toBe(decimal(hundredths, 2));
    }),
    { seed: 7 },
  );
});

test('each problem is reported at its field', () => {
  expect(
    price(
      [
        [1, '5'],
        [0, '-1'],
      ],
      { type: 'raw_stone', currency: 'INR' },
    ).fields,
  ).toEqual({
    'lines.0.caratWeight': 'Carat weight is required for raw stones',
    'lines.1.caratWeight': 'Carat weight is required for raw stones',
    'lines.1.quantity': 'Quantity must be at least 1',
    'lines.1.unitPrice': 'The price cannot be negative',
  });
});

test('line count, line total and total have limits', () => {
  expect(price([]).fields).toEqual({ lines: 'Add at least one line' });
  expect(price(Array(200).fill([1, '1'])).ok).toBe(true);
  expect(price(Array(201).fill([1, '1'])).fields.lines).toContain('200');
  expect(price([[1, '9999999999999.99']]).ok).toBe(true);
  expect(price([[1, '9999999999999.995']]).fields['lines.0.unitPrice']).toContain('line total');
  expect(price(Array(2).fill([1, '5000000000000'])).fields.lines).toContain('The total');
});

test('a line sent without a key inherits one by description, once', () => {
  const earlier = [
    { key: 'a', description: 'Gold ring' },
    { key: 'b', description: 'Chain' },
  ];
  const sent = [
    { description: 'GOLD  ring' },
    { description: 'Gold ring' },
    { description: 'Chain' },
    { key: 'b', description: 'Rope' },
  ];
  let made = 0;
  expect(withKeys(sent, earlier, () => `new${++made}`).map(({ key }) => key)).toEqual([
    'a',
    'new1',
    'new2',
    'b',
  ]);
});

test.each([
  ['87500003.50', 'INR', '₹8,75,00,003.50'],
  ['125000.5', 'INR', '₹1,25,000.50'],
  ['999', 'INR', '₹999.00'],
  ['1234567.1234', 'USD', '$1,234,567.1234'],
  ['1000', 'AED', 'AED\u00a01,000.00'],
])('%s %s shows as %s', (amount, currency, shown) => {
  expect(showMoney(amount, currency)).toBe(shown);
});

test('changes, percentages and prices per carat are exact', () => {
  expect(showChange(changeBetween('200000.00', '190000.00'), 'INR')).toBe('−₹10,000.00 (−5.0%)');
  expect(showChange(changeBetween('0.00', '0.10'), 'INR')).toBe('+₹0.10');
  expect(showChange(changeBetween('5.00', '5'), 'INR')).toBe('No change');
  expect(showChange(changeBetween('90000.00', '89999.00'), 'INR')).toBe('−₹1.00 (<0.1%)');
  expect(applyPercent('19.99', '-5')).toBe('18.99');
  expect(applyPercent('1.005', '10')).toBe('1.1055');
  expect(pricePerCarat({ lineTotal: '1000.00', caratWeight: '0.3' })).toBe('3333.33');
});
