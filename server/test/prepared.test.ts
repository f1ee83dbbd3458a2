import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { identify } from '../src/auth/identify.ts';
import { prepared } from '../src/db/prepared.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

test('a prepared query is built once for each set of arguments, and bound anew each time', async () => {
  const build = vi.fn(
    (_db, { first, second }: { first: string; second?: string }) =>
      sql<{ text: string }>`select cast(${first} as text) || cast(${second ?? '-'} as text) as "text"`,
  );
  const query = prepared(build);
  const texts = [];
  for (const args of [{ first: 'a' }, { first: "'", second: 'b' }, { first: 'c', second: undefined }]) {
    texts.push((await query(company.server.context.db, args)).rows[0].text);
  }
  expect(texts).toEqual(['a-', "'b", 'c-']);
  expect(build).toHaveBeenCalledTimes(2);
});

test('a condition on an argument takes the branch of its value, whichever value came first', async () => {
  const query = prepared(
    (_db, { only }: { only: any }) =>
      sql<{ branch: string }>`select ${sql.lit(only ? 'yes' : 'no')} as "branch"`,
  );
  for (const only of [true, false, 'text', '', 1, 0, null, undefined, true]) {
    expect((await query(company.server.context.db, { only })).rows).toEqual([
      { branch: only ? 'yes' : 'no' },
    ]);
  }
});

test.each([
  ['in a template string', (term: any) => `%${term}%`],
  ['in a sum', (term: any) => term + 1],
  ['in a comparison', (term: any) => (term > 5 ? 'more' : 'less')],
  ['as JSON', (term: any) => JSON.stringify([term])],
])('a placeholder used %s throws', async (_, misuse) => {
  const query = prepared((_db, { term }: { term: any }) => sql`select ${misuse(term)}`);
  await expect(query(company.server.context.db, { term: 7 })).rejects.toThrow('"term" is a placeholder');
});

test('callers whose requests arrive together are each taken for themselves', async () => {
  const { admin, server } = company;
  const [colleague, leaver] = [await server.addAdmin(), await server.addAdmin()];
  const ids = [(await admin.get('/me')).id, (await colleague.get('/me')).id];
  const { id } = await leaver.get('/me');
  await server.context.db.updateTable('admins').set({ active: 0 }).where('id', '=', id).execute();

  const callers = [admin, leaver, colleague, admin].map(({ token }) => identify(server.context, token!));
  expect(await Promise.allSettled(callers)).toMatchObject([
    { value: { id: ids[0] } },
    { reason: { code: 'disabled' } },
    { value: { id: ids[1] } },
    { value: { id: ids[0] } },
  ]);
});
