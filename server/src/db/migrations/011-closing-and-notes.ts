import { sql } from 'kysely';
import {
  createIndex,
  createTable,
  ID,
  idOf,
  indexName,
  isPostgres,
  type Unmigrated,
} from './frozen/tables.ts';
import { makeAppendOnly } from './frozen/triggers.ts';

export async function up(db: Unmigrated): Promise<void> {
  const [text, integer] = isPostgres(db) ? ['text collate "C"', 'bigint'] : ['text', 'integer'];
  const columns = {
    closedAt: integer,
    closeReason: text,
    restartedFromId: text,
    restartedAsId: text,
    openedBy: text,
    openedAt: integer,
    tookNumbers: integer,
    firstItem: `${text} not null default ''`,
    lineCount: `${integer} not null default 0`,
    revisedAt: `${integer} not null default 0`,
  };
  for (const [name, type] of Object.entries(columns)) {
    await sql`alter table "quotations" add column ${sql.id(name)} ${sql.raw(type)}`.execute(db);
  }
  const currentLines = sql`from "lineItems"
    where "quotationId" = "quotations"."id" and "revision" = "quotations"."currentRevision"`;
  await sql`update "quotations" set
    "firstItem" = (select "description" ${currentLines} and "position" = 0),
    "lineCount" = (select count(*) ${currentLines}),
    "revisedAt" = (select "createdAt" from "revisions"
      where "quotationId" = "quotations"."id" and "number" = "quotations"."currentRevision")`.execute(db);

  // The review queue, in its order.
  await sql`create index ${sql.id(indexName('quotations', ['resubmitted', 'waitingSince']))} on "quotations"
    ("resubmitted" desc, "waitingSince", "serial", "id", "storeId", "type", "status")
    where "status" in ('submitted', 'under_review')`.execute(db);

  await db.schema.dropIndex(indexName('notifications', ['adminId', 'read'])).execute();
  await createIndex(db, 'notifications', ['adminId', 'read', 'subjectId']);

  await createTable(db, 'officeNotes', {
    id: ID,
    quotationId: idOf('quotations'),
    authorId: idOf('admins'),
    authorName: 'text',
    text: 'text',
    notifiedNames: 'text',
    createdAt: 'integer',
  });
  await createIndex(db, 'officeNotes', ['quotationId', 'createdAt', 'id']);
  await makeAppendOnly(db, 'officeNotes');
}
