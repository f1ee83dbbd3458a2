import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { selectDueSpan } from '../src/db/due-spans.ts';
import { openContext } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { everythingSeenBy } from './support/company-data.ts';
import { scratchFolder, startProcess } from './support/process.ts';

const RELEASES = join(import.meta.dirname, 'releases');

test.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))(
  'data stored by release %s opens whole',
  async (release) => {
    const DATA_DIR = scratchFolder();
    cpSync(join(RELEASES, release), DATA_DIR, { recursive: true });
    const { email, answers } = JSON.parse(readFileSync(join(DATA_DIR, 'answers.json'), 'utf8'));
    const admin = await (await startProcess({ DATA_DIR })).signIn(email);
    expect(await everythingSeenBy(admin)).toMatchObject(answers);
  },
);

test('records stored by release 0.1.0 lie within the due span of their own time', async () => {
  const DATA_DIR = scratchFolder();
  cpSync(join(RELEASES, '0.1.0'), DATA_DIR, { recursive: true });
  const { db } = await openContext(readSettings({ DATA_DIR }), { print: () => {} });
  onTestFinished(() => db.destroy());

  for (const [table, dueColumn] of [
    ['quotations', 'requestedDate'],
    ['orders', 'promisedDate'],
  ]) {
    const records = await db
      .selectFrom(table)
      .select(['createdAt', `${dueColumn} as due`])
      .execute();
    expect(records).not.toEqual([]);
    for (const { createdAt, due } of records) {
      const span = selectDueSpan(table, { createdFrom: createdAt, createdBefore: createdAt + 1 });
      const [{ earliest, latest }] = (await span.execute(db)).rows;
      expect(earliest <= due && due <= latest, `${due} in ${earliest} to ${latest}`).toBe(true);
    }
  }
});
