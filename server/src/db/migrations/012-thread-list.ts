import { sql } from 'kysely';
import { createIndex, createTable, idOf, isPostgres, type Unmigrated } from './frozen/tables.ts';

export async function up(db: Unmigrated): Promise<void> {
  await db.schema
    .alterTable('threads')
    .addColumn('lastMessageAt', isPostgres(db) ? 'bigint' : 'integer', (column) =>
      column.notNull().defaultTo(0),
    )
    .execute();
  await sql`update "threads" set "lastMessageAt" = (
      select "createdAt" from "messages" where "threadId" = "threads"."id" and "seq" = "threads"."lastSeq"
    ) where "lastSeq" > 0`.execute(db);
  await createIndex(db, 'threads', ['lastMessageAt', 'id']);
  await createIndex(db, 'threads', ['partyId', 'lastMessageAt', 'id']);

  await createTable(
    db,
    'unreadThreads',
    { threadId: idOf('threads'), adminId: idOf('admins'), lastMessageAt: 'integer' },
    ['threadId', 'adminId'],
  );
  await sql`insert into "unreadThreads" ("threadId", "adminId", "lastMessageAt")
    select "threads"."id", "admins"."id", "lastMessageAt" from "threads" cross join "admins"
    where "lastMessageAt" > "admins"."createdAt" and exists (
      select 1 from "messages"
      where "threadId" = "threads"."id" and "authorId" <> "admins"."id" and "seq" > coalesce((
        select "readMarks"."seq" from "readMarks"
        where "readMarks"."threadId" = "threads"."id" and "adminId" = "admins"."id"
      ), 0)
    )`.execute(db);
  await createIndex(db, 'unreadThreads', ['adminId', 'lastMessageAt', 'threadId']);
}
