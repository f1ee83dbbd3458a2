import { searchText } from '@rqa/domain/search';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { SEARCH_CASES } from '../../domain/test/search-cases.ts';
import { dataFolder } from '../src/data-folder.ts';
import { connect } from '../src/db/connection.ts';
import { migrate } from '../src/db/migrate.ts';
import { searchText as migratedText } from '../src/db/migrations/frozen/search-text.ts';
import { refreshSearchText } from '../src/lists/search-text.ts';
import { freshDatabase } from './support/database.ts';
import { scratchFolder } from './support/process.ts';
import { installRelease, RELEASES } from './support/releases.ts';

// When this fails, the rule has changed, and stored text needs a new migration.
test('the last migration of the search text follows the matching rule', () => {
  const piece = fc.oneof(
    fc.constantFrom(...SEARCH_CASES.flatMap(({ fields, finds }) => [...fields, ...finds])),
    fc.constantFrom(...' .-\n0aΣİ½२５'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const text = fc.array(piece).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(fc.array(text, { maxLength: 3 }), (fields) => {
      expect(migratedText(fields)).toBe(searchText(fields));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each(RELEASES)('records and messages stored by %s get the search text of new ones', async (release) => {
  const [{ url, drop }, DATA_DIR] = [await freshDatabase(), scratchFolder()];
  await installRelease(release, { DATA_DIR, DATABASE_URL: url });
  const { db } = connect(url ? { postgresUrl: url } : { sqlitePath: dataFolder(DATA_DIR).database });
  onTestFinished(() => db.destroy().then(drop));
  await migrate(db);

  for (const table of ['quotations', 'orders'] as const) {
    const stored = () => db.selectFrom(table).selectAll().orderBy('id').execute();
    const upgraded = await stored();
    expect(upgraded).not.toEqual([]);
    for (const { id } of upgraded) await refreshSearchText(db, table, id);
    expect(await stored()).toEqual(upgraded);
  }

  const messages = await db
    .selectFrom('messages')
    .leftJoin('files', 'files.id', 'fileId')
    .select(['body', 'name', 'searchText'])
    .execute();
  expect(messages.some(({ name }) => name)).toBe(true);
  for (const message of messages) expect(message.searchText).toBe(searchText([message.body, message.name]));
  await expect(db.updateTable('messages').set({ body: 'Changed' }).execute()).rejects.toThrow('append-only');
});
