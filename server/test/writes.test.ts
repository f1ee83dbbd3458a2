import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../src/core/durations.ts';
import { write } from '../src/core/write.ts';
import { isUniqueViolation } from '../src/db/faults.ts';
import { insertRows } from '../src/db/inserts.ts';
import { migrate } from '../src/db/migrate.ts';
import { remindOfWaiting } from '../src/quotations/queue.ts';
import { onPostgres } from './support/database.ts';
import { approved, submitted, underReview } from './support/quotations.ts';
import { startTestServer, withCompany } from './support/server.ts';

describe('the database', () => {
  const company = withCompany();

  test('of simultaneous writes, one that fails leaves nothing and takes no other with it', async () => {
    const { context } = company.server;
    const announced: string[] = [];
    const outcomes = await Promise.allSettled(
      ['A', 'B', 'C'].map((prefix) =>
        write(context, async (tx) => {
          await tx.db.insertInto('referenceCounters').values({ prefix, last: -1 }).execute();
          tx.afterCommit(() => announced.push(prefix));
          if (prefix === 'B')
            await tx.db.insertInto('referenceCounters').values({ prefix, last: -1 }).execute();
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(announced.sort()).toEqual(['A', 'C']);
    const stored = await context.db
      .selectFrom('referenceCounters')
      .select('prefix')
      .where('last', '=', -1)
      .execute();
    expect(stored.map(({ prefix }) => prefix).sort()).toEqual(['A', 'C']);
  });

  test('an awaited write fails at once, with its own cause, and undoes its transaction', async () => {
    const { context } = company.server;
    const [counter, announce, carryOn] = [{ prefix: 'D', last: 7 }, vi.fn(), vi.fn()];
    const writing = write(context, async (tx) => {
      tx.afterCommit(announce);
      await insertRows(tx.db, 'referenceCounters', [counter]);
      await insertRows(tx.db, 'referenceCounters', [counter]);
      carryOn();
    });
    await expect(writing).rejects.toSatisfy(isUniqueViolation);
    expect(carryOn).not.toHaveBeenCalled();
    expect(announce).not.toHaveBeenCalled();
    const stored = context.db.selectFrom('referenceCounters').selectAll().where('prefix', '=', 'D');
    expect(await stored.execute()).toEqual([]);
    await submitted(company);
  });

  test('text that looks like JSON, and a large number, are stored and read as given', async () => {
    const texts = ['null', '{"a": [1]}', '"quoted"', '1e3', '\\u0041 \\', "'; --", '🙏\t\u2028.'];
    const lines = texts.map((description) => ({ description, quantity: 100_000, unitPrice: '1.0001' }));
    const { id } = await submitted(company, { lines, requirements: texts.join('') });
    const stored = await company.admin.get(`/quotations/${id}`);
    expect(stored).toMatchObject({ lines, requirements: texts.join('') });
    expect(stored.timeline[0].at).toBe(stored.createdAt);
  });

  test('updatedAt rises even when the clock goes back', async () => {
    const { id, updatedAt } = await submitted(company);
    company.server.advanceClock(-MINUTE);
    expect((await company.admin.post(`/quotations/${id}/open`)).updatedAt).toBe(updatedAt + 1);
  });

  test.each([
    ['revisions', 'note'],
    ['lineItems', 'description'],
    ['auditEvents', 'note'],
    ['messages', 'body'],
  ])('refuses to change or delete %s', async (table, column) => {
    const { db } = company.server.context;
    const { id, threadId } = await approved(company);
    await company.admin.post(`/threads/${threadId}/messages`, { body: 'Hi', clientId: id });
    await expect(sql`update ${sql.table(table)} set ${sql.ref(column)} = 'x'`.execute(db)).rejects.toThrow(
      'append-only',
    );
    await expect(sql`delete from ${sql.table(table)}`.execute(db)).rejects.toThrow('append-only');
  });

  test('is refused when a newer program has migrated it', async () => {
    const { db } = company.server.context;
    await migrate(db);
    await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(db);
    await expect(migrate(db)).rejects.toThrow('newer version of the program');
  });
});

describe('the reminder', () => {
  const company = withCompany();

  test('is sent once, a day after the store last sent a quotation, whichever of two servers looks', async () => {
    const { server, admin, store } = company;
    // A SQLite file has one server, so there the same one looks twice at once.
    const second = onPostgres ? await startTestServer(server.environment) : server;
    if (onPostgres) onTestFinished(second.stop);
    const remindedAfter = async (wait: number) => {
      for (const each of new Set([server, second])) each.advanceClock(wait);
      await Promise.all([server, second].map(({ context }) => remindOfWaiting(context)));
      const sent = await server.context.db.selectFrom('notifications').selectAll().orderBy('ref').execute();
      return sent.filter(({ category }) => category === 'pending_approval').map(({ subjectId }) => subjectId);
    };
    const [waiting, opened, returned] = [
      await submitted(company),
      await underReview(company),
      await underReview(company),
    ];
    await approved(company);
    const revised = await admin.post(`/quotations/${returned.id}/revise`, { ...returned, note: 'Check' });

    expect(await remindedAfter(23 * HOUR)).toEqual([]);
    await store.post(`/partner/quotations/${revised.id}/resubmit`, revised);
    expect(await remindedAfter(0)).toEqual([revised.id]);
    expect(await remindedAfter(HOUR)).toEqual([waiting.id, opened.id, revised.id]);
    expect(await remindedAfter(23 * HOUR)).toEqual([waiting.id, opened.id, revised.id, revised.id]);
    expect(await remindedAfter(5 * DAY)).toHaveLength(4);
    expect((await store.get(`/partner/quotations/${opened.id}`)).updatedAt).toBe(opened.updatedAt);
  });
});
