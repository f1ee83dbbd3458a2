import { expect, onTestFinished, test } from 'vitest';
import { everythingSeenBy } from './support/company-data.ts';
import { freshDatabase } from './support/database.ts';
import { scratchFolder, startProcess } from './support/process.ts';
import { installRelease, RELEASES } from './support/releases.ts';

test.each(RELEASES)('data stored by release %s opens whole', async (release) => {
  const database = await freshDatabase();
  onTestFinished(database.drop);
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
  const { email, answers } = await installRelease(release, settings);
  const admin = await (await startProcess(settings)).signIn(email);
  expect(await everythingSeenBy(admin)).toMatchObject(answers);

  const decided = await admin.all('/quotations?decidedFrom=2000-01-01');
  expect(decided).toEqual(await admin.all('/quotations?status=approved,rejected,converted'));
  const { timeline, decidedAt } = await admin.get(`/quotations/${decided[0].id}`);
  expect(timeline.find(({ action }) => /^quotation\.(approve|reject)$/.test(action)).at).toBe(decidedAt);
});
