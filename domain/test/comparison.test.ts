import { expect, test } from 'vitest';

import { compareRevisions, emptyRevisionProblem, tookTheNumbers } from '../src/comparison.ts';
import { priceLines } from '../src/lines.ts';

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
