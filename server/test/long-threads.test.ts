import { searchMatcher, searchText } from '@rqa/domain/search';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { searchMessages } from '../src/chat/search-messages.ts';
import { newId } from '../src/core/ids.ts';
import { type Db } from '../src/db/connection.ts';
import { insertRows } from '../src/db/inserts.ts';
import { MAX_READ_WHOLE } from '../src/db/message-index.ts';
import { migrate } from '../src/db/migrate.ts';
import { databaseAt, onPostgres } from './support/database.ts';
import { withCompany } from './support/server.ts';

const LENGTH = MAX_READ_WHOLE + 50;

/** Each term is spread differently: everywhere, at one end, in one spot, or too often to be candidates. */
function bodyOf(seq: number): string {
  const words = [
    seq % 7 === 0 && 'gold',
    seq < 5 && 'opening',
    seq > LENGTH - 5 && '100% "closing"',
    Math.abs(seq - 100) <= 1 && 'રસીદ',
    seq > 200 && 'lately',
  ];
  return [`no. ${seq}`, ...words.filter(Boolean)].join(' ');
}

async function storeThread(db: Db): Promise<string> {
  const [threadId, createdAt] = [newId(), Date.now()];
  const subject = { subjectType: 'quotation', subjectId: newId(), ref: 'Q', partyId: newId() } as const;
  await insertRows(db, 'threads', [
    { ...subject, id: threadId, audience: 'store', lastSeq: LENGTH, createdAt },
  ]);
  const author = { authorId: newId(), authorName: 'Counter', authorRole: 'store' } as const;
  const messages = Array.from({ length: LENGTH }, (_, index) => {
    const [seq, body] = [index + 1, bodyOf(index + 1)];
    return {
      ...author,
      id: newId(),
      clientId: newId(),
      threadId,
      seq,
      body,
      searchText: searchText([body]),
      createdAt,
    };
  });
  await insertRows(db, 'messages', messages);
  return threadId;
}

const company = withCompany();
let threadId: string;
beforeAll(async () => {
  threadId = await storeThread(company.server.context.db);
  await storeThread(company.server.context.db);
});

test.each(['gold', 'opening', '% "clo', 'રસીદ', 'lately', 'no. 10', '99', '% "', 'gold lately', 'silver'])(
  'a search of a long thread for %j finds what reading it all finds',
  async (q) => {
    const bound = fc.option(fc.integer({ min: 1, max: LENGTH }), { nil: undefined, freq: 2 });
    await fc.assert(
      fc.asyncProperty(bound, bound, async (afterSeq, beforeSeq) => {
        const oldestFirst = Array.from({ length: LENGTH }, (_, index) => index + 1).filter(
          (seq) => searchMatcher(q)([bodyOf(seq)]) && seq > (afterSeq ?? 0) && seq < (beforeSeq ?? Infinity),
        );
        const found = await company.admin.all(
          `/threads/${threadId}/messages?limit=50&q=${encodeURIComponent(q)}&afterSeq=${afterSeq ?? ''}&beforeSeq=${beforeSeq ?? ''}`,
        );
        expect(found.map(({ seq }) => seq)).toEqual(afterSeq ? oldestFirst : oldestFirst.reverse());
        expect(found.every((message) => message.threadId === threadId)).toBe(true);
      }),
      { seed: 3, numRuns: 6, examples: [[undefined, undefined]] },
    );
  },
);

test.runIf(onPostgres)(
  'PostgreSQL keeps no plan of a search, since it would not suit the next word',
  async () => {
    const { rows } = await company.server.context.db.connection().execute(async (db) => {
      await db.selectFrom('threads').select('id').where('id', '=', threadId).execute();
      await searchMessages({ db }, { q: 'gold', limit: 10 });
      return sql<{ statement: string }>`select "statement" from pg_prepared_statements`.execute(db);
    });
    expect(rows).not.toEqual([]);
    expect(rows.filter(({ statement }) => statement.includes('"matches"'))).toEqual([]);
  },
);

test('messages stored before there was an index are in it', async () => {
  const db = await databaseAt('006-socket-events');
  const older = await storeThread(db);
  await storeThread(db);

  await migrate(db);

  const { items } = await searchMessages({ db }, { q: 'રસીદ', limit: 10 });
  expect(items.map(({ seq }) => seq)).toEqual([101, 100, 99, 101, 100, 99]);
  expect(items.at(-1).threadId).toBe(older);
});
