import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../src/db/connection.ts';
import { databaseLocation } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

/** Another program locks a quotation: on PostgreSQL its row, and on SQLite the whole database. */
async function lockedQuotation() {
  const { id, updatedAt } = await underReview(company);
  const { db } = connect(databaseLocation(readSettings(company.server.environment)));
  onTestFinished(() => db.destroy());
  const held = await db.startTransaction().execute();
  await sql`update "quotations" set "updatedAt" = "updatedAt" where "id" = ${id}`.execute(held);
  const approve = () => company.admin.send('POST', `/quotations/${id}/approve`, { updatedAt });
  return { id, approve, release: () => held.rollback().execute() };
}

test("while writes wait for another program's lock, reads are answered, and the writes then go through", async () => {
  const { id, approve, release } = await lockedQuotation();
  let answered = 0;
  // More than there are connections.
  const writes = Array.from({ length: 20 }, () => approve().finally(() => answered++));
  for (let round = 0; round < 2; round++) {
    for (const path of ['/health', '/quotations', `/quotations/${id}`]) await company.admin.get(path);
  }
  expect(answered).toBe(0);
  await release();
  expect((await Promise.all(writes)).filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a write that waits too long answers 503 and saves nothing, and the next one works', async () => {
  const { approve, release } = await lockedQuotation();
  expect(await approve()).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await release();
  expect((await approve()).status).toBe(200);
});
