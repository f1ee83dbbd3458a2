import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { reusable } from '../src/db/reusable.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

test('a reusable query is built once for each set of arguments, and bound anew each time', async () => {
  const build = vi.fn(
    (_db, { first, second }: { first: string; second?: string }) =>
      sql<{ text: string }>`select cast(${first} as text) || cast(${second ?? '-'} as text) as "text"`,
  );
  const query = reusable(build);
  const texts = [];
  for (const args of [{ first: 'a' }, { first: "'", second: 'b' }, { first: 'c', second: undefined }]) {
    texts.push((await query(company.server.context.db, args)).rows[0].text);
  }
  expect(texts).toEqual(['a-', "'b", 'c-']);
  expect(build).toHaveBeenCalledTimes(2);
});
