import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { padDecimals, showMoney } from '../src/money.ts';
import { readCaratWeight, readPercentChange, readPrice, readQuantity } from '../src/typed-numbers.ts';

const read = (value) => ({ ok: true, value });
const refused = (cause) => ({ ok: false, message: expect.stringContaining(cause) });

describe('a typed price', () => {
  test.each([
    ['150', '150'],
    [' 150.00 ', '150'],
    ['.5', '0.5'],
    ['150.', '150'],
    ['0', '0'],
    ['1.0055', '1.0055'],
    ['1,250', '1250'],
    ['1,25,000.50', '125000.5'],
    ['125,000.50', '125000.5'],
    ['1 25 000', '125000'],
    ['1\u202f250,50', '1250.5'],
    ['150,50', '150.5'],
    ['0,250', '0.25'],
    ['1.250,50', '1250.5'],
    ['1.250.000', '1250000'],
    ['₹ 4,500', '4500'],
    ['Rs. 4,500/-', '4500'],
    ['inr 4500', '4500'],
    ['4500 Rs', '4500'],
    ['१२५०', '1250'],
    ['૧૨૫.૫૦', '125.5'],
    ['\u200e４５０', '450'],
    ['9999999999999.9999', '9999999999999.9999'],
  ])('%j is %s', (typed, value) => {
    expect(readPrice(typed, 'INR')).toEqual(read(value));
  });

  test.each([
    ['', 'Enter the price'],
    ['-5', 'negative'],
    ['1e5', 'digits only'],
    ['12abc', 'digits only'],
    ['10²', 'digits only'],
    ['.', 'digits only'],
    ['1,2345', 'unclear'],
    ['1.2.3', 'unclear'],
    ['1,25,00', 'unclear'],
    ['12 5', 'unclear'],
    ['1.23456', 'at most 4 decimals'],
    ['$40', 'in INR'],
    ['USD 40', 'in INR'],
    ['10000000000000', 'below 10,000,000,000,000'],
    ['1'.repeat(100_000), 'too many digits'],
  ])('case %# is refused with its cause', (typed, cause) => {
    expect(readPrice(typed, 'INR')).toEqual(refused(cause));
  });

  test('reads back whatever the app shows', () => {
    const prices = fc.tuple(fc.bigInt(0n, 10n ** 13n - 1n), fc.stringMatching(/^\d{1,4}$/));
    fc.assert(
      fc.property(prices, fc.constantFrom('INR', 'USD', 'AED'), ([whole, fraction], currency) => {
        const reading = readPrice(showMoney(`${whole}.${fraction}`, currency), currency);
        expect(reading.ok && padDecimals(reading.value)).toBe(padDecimals(`${whole}.${fraction}`));
      }),
      { seed: 11 },
    );
  });
});

test.each([
  ['2', read(2)],
  ['1,00,000', read(100_000)],
  ['१२', read(12)],
  ['0', refused('at least 1')],
  ['1.5', refused('whole number')],
  ['1.000', refused('without a point')],
  ['100001', refused('100,000')],
])('quantity %j', (typed, expected) => {
  expect(readQuantity(typed)).toEqual(expected);
});

test.each([
  ['2.500 ct', read('2.5')],
  ['0,125', read('0.125')],
  ['1,250', refused('1.250 or 1250')],
  ['0', refused('greater than 0')],
  ['1.2345', refused('at most 3 decimals')],
])('carat weight %j', (typed, expected) => {
  expect(readCaratWeight(typed)).toEqual(expected);
});

test.each([
  ['-5', read('-5')],
  ['+2,5 %', read('2.5')],
  ['−100', read('-100')],
  ['-101', refused('100%')],
])('percentage %j', (typed, expected) => {
  expect(readPercentChange(typed)).toEqual(expected);
});
