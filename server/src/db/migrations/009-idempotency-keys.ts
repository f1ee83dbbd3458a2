import { sql } from 'kysely';
import { createIndex, createTable, isPostgres, type Unmigrated } from './frozen/tables.ts';

/** Replaces each stored answer with the id of its record. An upload's id is the end of its address. */
export async function up(db: Unmigrated): Promise<void> {
  await createTable(db, 'idempotencyKeys', {
    keyHash: { type: 'text?', unique: true },
    requestHash: { type: 'text?', unique: true },
    recordId: 'text?',
    createdAt: 'integer',
  });
  await createIndex(db, 'idempotencyKeys', ['createdAt']);

  const answer = isPostgres(db) ? sql`"answer"::json` : sql`"answer"`;
  await sql`
    insert into "idempotencyKeys" ("requestHash", "recordId", "createdAt")
    select "retryKey", coalesce(${answer} ->> 'id', replace(${answer} ->> 'url', '/files/', '')), "createdAt"
    from "keptAnswers"`.execute(db);
  await db.schema.dropTable('keptAnswers').execute();
}
