import { wholeRevision } from '@rqa/domain/short-form';
import { expect, test } from 'vitest';
import type { Json } from './support/client.ts';
import { RING, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();
const SHORT = { prefer: 'short-form' };
const lineCounts = ({ revisions }: Json) => revisions.map(({ lines }: Json) => lines.length);

/** Under review at revision 5. */
async function haggledOver(lineCount: number): Promise<Json> {
  let quotation = await underReview(company, { lines: Array(lineCount).fill(RING) });
  const { id, lines } = quotation;
  for (const note of ['Lower', 'Lower still']) {
    const { updatedAt } = await company.admin.post(`/quotations/${id}/revise`, { ...quotation, note });
    await company.store.post(`/partner/quotations/${id}/resubmit`, { updatedAt, lines, note });
    quotation = await company.admin.post(`/quotations/${id}/open`);
  }
  return quotation;
}

test.each([
  [3, [3, 3, 3, 3, 0]],
  [30, [0, 0, 30, 30, 0]],
  [200, [0, 0, 0, 200, 0]],
])('with %i lines, a read and a decision answer in short only when asked to', async (lineCount, expected) => {
  const whole = await haggledOver(lineCount);
  const path = `/quotations/${whole.id}`;
  expect(lineCounts(await company.admin.get(path))).toEqual(Array(5).fill(lineCount));

  const { body: short } = await company.admin.send('GET', path, undefined, SHORT);
  expect(lineCounts(short)).toEqual(expected);
  expect(wholeRevision(short, 5)).toEqual(whole.revisions[4]);
  expect({ ...short, revisions: [] }).toEqual({ ...whole, revisions: [] });
  expect(lineCounts(await company.admin.post(`${path}/approve`, whole, SHORT))).toEqual(expected);
  expect(await company.admin.get(`${path}/revisions/1`)).toEqual(whole.revisions[0]);
});

test('a revision that does not exist is not found, and a bad number is refused', async () => {
  const { id } = await underReview(company);
  const statusOf = async (number: string) =>
    (await company.admin.send('GET', `/quotations/${id}/revisions/${number}`)).status;
  expect(await statusOf('2')).toBe(404);
  for (const number of ['0', 'first', '1.5', '99999999999'])
    expect([404, 422]).toContain(await statusOf(number));
});
