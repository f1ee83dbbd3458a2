import { expect, test } from 'vitest';

import { compareRevisions, emptyRevisionProblem, storeAnswerIn, tookTheNumbers } from '../src/comparison.ts';
import { fieldChanges } from '../src/line-words.ts';
import { priceLines } from '../src/lines.ts';
import { CHAIN, PARCEL, revisionOf, STONES } from './priced-samples.ts';

function revision(lines, rest = {}) {
  const typed = lines.map((line) => ({ description: 'Ring', quantity: 1, unitPrice: '100', ...line }));
  const { value } = priceLines(typed, { type: 'jewellery', currency: 'INR' });
  return { ...value, requestedDate: '2027-03-31', requirements: 'Hallmarked', ...rest };
}

test('finds added, removed and changed lines, the date and the total', () => {
  const difference = compareRevisions(
    revision([{ key: 'a' }, { key: 'b' }, { key: 'c' }]),
    revision([{ key: 'c' }, { key: 'a', quantity: 2, metal: '22K' }, { key: 'd' }], {
      requestedDate: '2027-04-02',
    }),
  );
  expect(difference).toMatchObject({
    added: [{ key: 'd' }],
    removed: [{ key: 'b' }],
    changed: [{ before: { quantity: 1 }, after: { quantity: 2 }, fields: ['quantity', 'metal'] }],
    requestedDate: { before: '2027-03-31', after: '2027-04-02' },
    requirements: null,
    total: { amount: '100.00', percent: '33.3', direction: 'up' },
  });
});

test('the same price spelled another way is no change, so it needs a note', () => {
  const difference = compareRevisions(
    revision([{ key: 'a' }]),
    revision([{ key: 'a', unitPrice: '₹100.0000' }]),
  );
  expect(emptyRevisionProblem(difference, ' ')).toBe('Change something or write a note');
  expect(emptyRevisionProblem(difference, 'Please confirm the size')).toBeNull();
});

test('numbers that cancel out in the total are still not the admin’s numbers', () => {
  const asked = revision([{ key: 'a' }, { key: 'b' }]);
  const answer = (lines) => tookTheNumbers(compareRevisions(asked, revision(lines)));
  expect(answer([{ key: 'a', description: 'Gold ring' }, { key: 'b' }])).toBe(true);
  expect(
    answer([
      { key: 'a', unitPrice: '90' },
      { key: 'b', unitPrice: '110' },
    ]),
  ).toBe(false);
  expect(answer([{ key: 'a' }])).toBe(false);
});

test.each([
  [{ metal: '14K gold' }, 'other_goods'],
  [{ description: '14K rope chain' }, 'other_goods'],
  [{ description: 'Box chain' }, 'other_goods'],
  [{ stoneType: 'Ruby' }, 'other_goods'],
  [{ metal: 'Gold, 22 kt' }, 'took'],
  [{ basis: null, unitPrice: '247936' }, 'other_goods'],
  [{ basis: { kind: 'weight', grams: '15', rate: '12800' }, unitPrice: '247936' }, 'other_goods'],
  [{ basis: { kind: 'weight', grams: '15.496', rate: '16000' } }, 'other_numbers'],
])('at the same price, a store that sends %j answers with %s', (change, answer) => {
  const difference = compareRevisions(
    revisionOf(CHAIN),
    revisionOf(CHAIN.with(0, { ...CHAIN[0], ...change })),
  );
  expect([difference.total.direction, storeAnswerIn(difference)]).toEqual(['same', answer]);
});

test.each([
  [
    { basis: { kind: 'carat', rate: '5350' } },
    ['Rate: ₹5,250 → ₹5,350 a carat', 'Line total: ₹2,62,132.50 → ₹2,67,125.50'],
  ],
  [
    { unitPrice: '35000' },
    [
      'Unit price: ₹37,447.50 → ₹35,000.00',
      'Basis dropped: 49.93 ct × ₹5,250 a carat → a plain price',
      'Rate: ₹5,250 → ₹4,906.87 a carat',
    ],
  ],
])('the change %j is put into words', (change, words) => {
  const [earlier, later] = [revisionOf(PARCEL, STONES), revisionOf([{ ...PARCEL[0], ...change }], STONES)];
  const [line] = compareRevisions(earlier, later).changed;
  const changes = fieldChanges(line, { earlier: earlier.lines, later: later.lines }, STONES);
  expect(changes.map(({ label, before, after }) => `${label}: ${before} → ${after}`)).toEqual(words);
});
