import { sql } from 'kysely';
import { createIndex, isPostgres, type Unmigrated } from './frozen/tables.ts';

export async function up(db: Unmigrated): Promise<void> {
  const integer = sql.raw(isPostgres(db) ? 'bigint' : 'integer');
  await sql`alter table "quotations" add column "decidedAt" ${integer}`.execute(db);
  await sql`update "quotations" set "decidedAt" = (
      select max("at") from "auditEvents"
      where "subjectId" = "quotations"."id" and "action" in ('quotation.approve', 'quotation.reject'))
    where "status" in ('approved', 'closed_approved', 'rejected', 'converted')`.execute(db);
  await createIndex(db, 'quotations', ['decidedAt', 'createdAt'], { where: sql`"decidedAt" is not null` });
}
