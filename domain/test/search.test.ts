import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchRanges, searchMatcher, searchTerms } from '../src/search.ts';
import { SEARCH_CASES } from './search-cases.ts';

describe.each(SEARCH_CASES)('$fields', ({ fields, finds, misses = [] }) => {
  test.each(finds)('is found by %j', (typed) => {
    expect(searchMatcher(typed)(fields)).toBe(true);
    expect(fields.flatMap((field) => matchRanges(field, typed))).not.toEqual([]);
  });
  for (const typed of misses) {
    test(`is not found by "${typed}"`, () => expect(searchMatcher(typed)(fields)).toBe(false));
  }
});

test('blank text is no search', () => {
  expect(searchTerms(' \u200b ')).toEqual([]);
  expect(searchMatcher('')([null])).toBe(true);
});

test.each([
  ['Ramesh Kumar Agarwal', 'aga RAM', ['Ram', 'Aga']],
  ['Can you do 1,20,000?', '120000', ['1,20,000']],
  ['Call 98200 12345 or 98200', '9820012345', ['98200 12345']],
  ["Maria D'Souza also", 'so', ['So']],
  ['See Q-2027-00042.', '42', ['00042']],
  ['🙏 Größe café', 'gross cafe', ['Größe', 'café']],
  ['rose gold', 'gold-rose', ['rose', 'gold']],
  ['banana', 'ana', ['anana']],
])('in %j, %j highlights %j', (text, typed, expected) => {
  expect(matchRanges(text, typed).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('any text finds itself, and highlights in order within its bounds', () => {
  const unit = fc.constantFrom(..."aBß0Qq1२.-, '\nकि़🙏é");
  fc.assert(
    fc.property(fc.string({ unit }), (rest) => {
      const text = `x${rest}`;
      expect(searchMatcher(text)([text])).toBe(true);
      const edges = matchRanges(text, text).flatMap(({ start, end }) => [start, end]);
      expect(edges[0]).toBe(0);
      expect(edges.every((edge, index) => edge > (edges[index - 1] ?? -1) && edge <= text.length)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
