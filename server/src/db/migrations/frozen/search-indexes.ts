import { sql } from 'kysely';
import { isPostgres, type Unmigrated } from './tables.ts';
import { createTrigger } from './triggers.ts';

const TRIGRAMS = sql`tokenize='trigram case_sensitive 1'`;

/** Indexes the trigrams of `searchText`, in a table whose key is `serial`. */
export async function createSearchIndex(db: Unmigrated, table: string): Promise<void> {
  const index = `${table}Search`;
  if (isPostgres(db)) {
    await sql`create extension if not exists pg_trgm`.execute(db);
    await sql`create index ${sql.id(index)} on ${sql.id(table)} using gin ("searchText" gin_trgm_ops)`.execute(
      db,
    );
    return;
  }

  await sql`create virtual table ${sql.id(index)} using fts5(
    "searchText", content=${sql.lit(table)}, content_rowid='serial', ${TRIGRAMS}
  )`.execute(db);
  const add = `insert into "${index}" (rowid, "searchText") values (new."serial", new."searchText")`;
  const drop = `insert into "${index}" ("${index}", rowid, "searchText") values ('delete', old."serial", old."searchText")`;
  await createTrigger(db, { name: `${index}_insert`, table, timing: 'after insert', statements: [add] });
  await createTrigger(db, {
    name: `${index}_update`,
    table,
    timing: 'after update of "searchText"',
    statements: [drop, add],
  });
}

/** Indexes the messages of each thread from the 101st on. */
export async function createMessageIndex(db: Unmigrated): Promise<void> {
  if (isPostgres(db)) {
    await sql`create index "messagesSearch" on "messages" using gin ("searchText" gin_trgm_ops)
      with (fastupdate = off) where "seq" > 100`.execute(db);
    return;
  }

  await sql`create virtual table "messagesSearch"
    using fts5("searchText", "threadId" unindexed, "seq" unindexed, ${TRIGRAMS})`.execute(db);
  await sql`insert into "messagesSearch"
    select "searchText", "threadId", "seq" from "messages" where "seq" > 100`.execute(db);
  await createTrigger(db, {
    name: 'messagesSearch_insert',
    table: 'messages',
    timing: 'after insert',
    when: 'new."seq" > 100',
    statements: ['insert into "messagesSearch" values (new."searchText", new."threadId", new."seq")'],
  });
}
